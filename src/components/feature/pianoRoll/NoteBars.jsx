import {memo} from 'react';
import {View} from 'react-native';
import {clamp} from '../../../domain/math/clamp';
import {useObservable} from '../../../hooks/useObservable';
import {useStyles} from '../../../hooks/useStyles';
import {getPitchY, PIXELS_PER_MS} from './rollGeometry';
import createStyles from './style';

const NOTE_GAP = 2;
const MIN_BAR_WIDTH = 3;

const NoteBar = memo(function NoteBar({
  startMs,
  durationMs,
  midi,
  rowHeight,
  time,
}) {
  const styles = useStyles(createStyles);
  const isActive = useObservable(
    time,
    timeMs => startMs <= timeMs && timeMs < startMs + durationMs,
  );
  const height = clamp(rowHeight - NOTE_GAP, 5, 20);
  const frame = {
    left: startMs * PIXELS_PER_MS,
    top: getPitchY(midi, rowHeight) - height / 2,
    width: Math.max(MIN_BAR_WIDTH, durationMs * PIXELS_PER_MS - NOTE_GAP),
    height,
  };
  return (
    <View
      testID="reference-note"
      style={[styles.note, isActive && styles.activeNote, frame]}
    />
  );
});

/** The reference notes. The one that contains the observable `time` is outlined. */
export default function NoteBars({notes, rowHeight, time}) {
  return notes.map(({startMs, durationMs, midi}) => (
    <NoteBar
      key={startMs}
      startMs={startMs}
      durationMs={durationMs}
      midi={midi}
      rowHeight={rowHeight}
      time={time}
    />
  ));
}
