import {View} from 'react-native';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import {formatDuration} from '../../domain/format/formatText';
import {getNoteEndMs} from '../../domain/layers/layerRules';
import {formatNoteName} from '../../domain/pitch/noteNames';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import {describeNoteDeviation} from './resultText';
import createStyles, {DEVIATION_WIDTH} from './SessionResult.style';

const FULL_SCALE_CENTS = 70;
const MIN_BAR_WIDTH = 4;

function DeviationBar({cents, isHit}) {
  const styles = useStyles(createStyles);
  const centerX = DEVIATION_WIDTH / 2;
  const width = Math.max(
    MIN_BAR_WIDTH,
    centerX * Math.min(1, Math.abs(cents) / FULL_SCALE_CENTS),
  );
  const frame = {width, left: cents < 0 ? centerX - width : centerX};
  return (
    <View style={styles.deviation}>
      <View style={styles.deviationTrack} />
      <View style={styles.deviationCenter} />
      {cents !== null && (
        <View style={[styles.deviationBar, isHit && styles.hitBar, frame]} />
      )}
    </View>
  );
}

/** One note's deviation. It is highlighted while the observable `time` is inside the note. */
export default function NoteRow({note, time, onPress}) {
  const styles = useStyles(createStyles);
  const isCurrent = useObservable(
    time,
    timeMs => note.startMs <= timeMs && timeMs < getNoteEndMs(note),
  );
  const name = formatNoteName(note.midi);
  const caption = note.lyric ?? formatDuration(note.startMs);
  const deviation = describeNoteDeviation(note);
  const missColor = note.cents === null ? 'mutedText' : 'offPitch';

  return (
    <Touchable
      aria-label={`${name}, ${caption}, ${deviation}`}
      accessibilityHint="Plays this note"
      onPress={() => onPress(note)}
      style={[styles.noteRow, isCurrent && styles.currentNoteRow]}>
      <Text
        variant="strong"
        maxFontSizeMultiplier={1.15}
        style={styles.noteName}>
        {name}
      </Text>
      <Text
        variant="detail"
        color="mutedText"
        numberOfLines={1}
        style={styles.noteCaption}>
        {caption}
      </Text>
      <DeviationBar cents={note.cents} isHit={note.isHit} />
      <Text
        variant="label"
        color={note.isHit ? 'inTune' : missColor}
        maxFontSizeMultiplier={1.15}
        style={styles.noteCents}>
        {deviation}
      </Text>
    </Touchable>
  );
}
