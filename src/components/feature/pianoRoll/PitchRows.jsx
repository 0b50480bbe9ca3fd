import {View} from 'react-native';
import {formatNoteName, isSharpNote} from '../../../domain/pitch/noteNames';
import {SEMITONES_PER_OCTAVE} from '../../../domain/pitch/pitchConversion';
import {useStyles} from '../../../hooks/useStyles';
import Text from '../../common/Text';
import {BOTTOM_MIDI, getPitchY, TOP_MIDI} from './rollGeometry';
import createStyles, {LABEL_HEIGHT} from './style';

// Rows beyond the viewport are mounted so that they can scroll into it.
const SPARE_ROW_COUNT = 12;
const MIN_ROW_HEIGHT_FOR_ALL_LABELS = 10;
const MIN_ROW_HEIGHT_FOR_TRIAD_LABELS = 5;
const TRIAD_PITCH_CLASSES = [0, 4, 7];

function listRows({centerMidi, spanSemitones}) {
  const radius = Math.ceil(spanSemitones / 2) + SPARE_ROW_COUNT;
  const minMidi = Math.max(BOTTOM_MIDI, Math.round(centerMidi) - radius);
  const maxMidi = Math.min(TOP_MIDI, Math.round(centerMidi) + radius);
  return Array.from(
    {length: maxMidi - minMidi + 1},
    (_, index) => minMidi + index,
  );
}

function hasLabel(midi, rowHeight) {
  const pitchClass = midi % SEMITONES_PER_OCTAVE;
  if (rowHeight >= MIN_ROW_HEIGHT_FOR_ALL_LABELS) {
    return !isSharpNote(midi);
  }
  return rowHeight >= MIN_ROW_HEIGHT_FOR_TRIAD_LABELS
    ? TRIAD_PITCH_CLASSES.includes(pitchClass)
    : pitchClass === 0;
}

export function SharpRows({viewport, rowHeight}) {
  const styles = useStyles(createStyles);
  return listRows(viewport)
    .filter(isSharpNote)
    .map(midi => (
      <View
        key={midi}
        style={[
          styles.sharpRow,
          {top: getPitchY(midi + 0.5, rowHeight), height: rowHeight},
        ]}
      />
    ));
}

export function RowLabels({viewport, rowHeight}) {
  const styles = useStyles(createStyles);
  return listRows(viewport)
    .filter(midi => hasLabel(midi, rowHeight))
    .map(midi => (
      <Text
        key={midi}
        variant="axis"
        color={midi % SEMITONES_PER_OCTAVE === 0 ? 'text' : 'mutedText'}
        allowFontScaling={false}
        style={[
          styles.rowLabel,
          {top: getPitchY(midi, rowHeight) - LABEL_HEIGHT / 2},
        ]}>
        {formatNoteName(midi)}
      </Text>
    ));
}
