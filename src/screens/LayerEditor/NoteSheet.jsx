import Button from '../../components/common/Button';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import Stepper from '../../components/common/Stepper';
import {getBeatMs} from '../../domain/editor/snapGrid';
import {LAYER_LIMITS} from '../../domain/layers/layerRules';
import {formatNoteName} from '../../domain/pitch/noteNames';
import {formatBeats} from './editorText';

/** A stepper that reports -1 or 1; the edit itself stops at a neighbour or a limit. */
function GridStepper({label, valueText, onStep}) {
  return (
    <Stepper
      label={label}
      value={0}
      min={-1}
      max={1}
      valueText={valueText}
      onChange={onStep}
    />
  );
}

function NoteSteppers({note, beatMs, commands}) {
  const startBeat = Number((1 + note.startMs / beatMs).toFixed(2));
  return (
    <ListGroup>
      <ListRow
        title="Pitch"
        trailing={
          <Stepper
            label="pitch"
            value={note.midi}
            min={LAYER_LIMITS.minMidi}
            max={LAYER_LIMITS.maxMidi}
            valueText={formatNoteName(note.midi)}
            onChange={commands.setPitch}
          />
        }
      />
      <ListRow
        title="Starts on beat"
        trailing={
          <GridStepper
            label="start"
            valueText={String(startBeat)}
            onStep={commands.moveBySteps}
          />
        }
      />
      <ListRow
        title="Length"
        subtitle={formatBeats(note.durationMs / beatMs)}
        trailing={
          <GridStepper
            label="length"
            valueText={`${(note.durationMs / 1000).toFixed(2)} s`}
            onStep={commands.resizeBySteps}
          />
        }
      />
    </ListGroup>
  );
}

/** Buttons for every change that a drag can make to the selected note. */
export default function NoteSheet({isVisible, melody, commands, onClose}) {
  const {notes, selectedIndex, tempoBpm} = melody;
  const note = notes[selectedIndex];
  return (
    <Sheet
      isVisible={isVisible}
      title={note ? `Note ${selectedIndex + 1} of ${notes.length}` : 'Note'}
      onClose={onClose}>
      {note && (
        <NoteSteppers
          note={note}
          beatMs={getBeatMs(tempoBpm)}
          commands={commands}
        />
      )}
      <Button
        label="Insert a note after this one"
        icon="plus"
        variant="secondary"
        isCompact
        onPress={commands.addNote}
      />
    </Sheet>
  );
}
