import {memo} from 'react';
import {View} from 'react-native';
import Text from '../../../components/common/Text';
import {getPitchY} from '../../../components/feature/pianoRoll/rollGeometry';
import {ROW_HEIGHT} from '../../../domain/editor/editorViewport';
import {findNotesBetween} from '../../../domain/layers/noteQueries';
import {useStyles} from '../../../hooks/useStyles';
import {convertBeatsToPercent} from './canvasGeometry';
import createStyles from './style';

const NoteBlock = memo(function NoteBlock({
  note,
  beatMs,
  isSelected,
  hasHandles,
}) {
  const styles = useStyles(createStyles);
  const frame = {
    left: convertBeatsToPercent(note.startMs / beatMs),
    width: convertBeatsToPercent(note.durationMs / beatMs),
    top: getPitchY(note.midi + 0.5, ROW_HEIGHT),
  };
  return (
    <View
      testID="editor-note"
      style={[styles.noteFrame, isSelected && styles.selectedFrame, frame]}>
      <View style={[styles.note, isSelected && styles.selectedNote]}>
        {note.lyric ? (
          <Text
            variant="axis"
            color={isSelected ? 'onAccent' : 'text'}
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1.3}
            style={hasHandles ? styles.lyricAfterHandle : styles.lyric}>
            {note.lyric}
          </Text>
        ) : null}
      </View>
      {hasHandles && <View style={styles.startHandle} />}
      {hasHandles && <View style={styles.endHandle} />}
    </View>
  );
});

/** The notes in the mounted range. */
export default function NoteBlocks({melody, range, beatMs, canResize}) {
  const selectedNote = melody.notes[melody.selectedIndex];
  return findNotesBetween(
    melody.notes,
    range.firstBeat * beatMs,
    range.endBeat * beatMs,
  ).map(note => (
    <NoteBlock
      key={note.startMs}
      note={note}
      beatMs={beatMs}
      isSelected={note === selectedNote}
      hasHandles={canResize && note === selectedNote}
    />
  ));
}
