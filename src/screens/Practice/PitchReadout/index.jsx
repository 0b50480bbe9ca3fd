import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Text from '../../../components/common/Text';
import {formatSigned} from '../../../domain/format/formatText';
import {clamp} from '../../../domain/math/clamp';
import {
  formatNoteName,
  getOctave,
  getPitchClassName,
} from '../../../domain/pitch/noteNames';
import {useObservable} from '../../../hooks/useObservable';
import {useStyles} from '../../../hooks/useStyles';
import createStyles, {GAUGE_WIDTH} from './style';

const GAUGE_RANGE_CENTS = 50;
const TICK_CENTS = [-50, -40, -30, -20, -10, 0, 10, 20, 30, 40, 50];
const NEEDLE_DURATION_MS = 90;

const selectReading = ({reading}) => reading;
const selectIsTooQuiet = ({isTooQuiet}) => isTooQuiet;

function describeReading({midi, targetMidi, cents, isInTune}) {
  if (isInTune) {
    return 'In tune';
  }
  if (midi !== targetMidi) {
    return `${cents > 0 ? 'Down' : 'Up'} to ${formatNoteName(targetMidi)}`;
  }
  return cents > 0 ? 'Sharp' : 'Flat';
}

function Ticks({toleranceCents}) {
  const styles = useStyles(createStyles);
  return TICK_CENTS.map(cents => (
    <View
      key={cents}
      style={[
        styles.tick,
        Math.abs(cents) <= toleranceCents && styles.innerTick,
        cents === 0 && styles.centerTick,
      ]}
    />
  ));
}

function Needle({cents, isInTune}) {
  const styles = useStyles(createStyles);
  const targetX = clamp(cents / GAUGE_RANGE_CENTS, -1, 1) * (GAUGE_WIDTH / 2);
  const x = useSharedValue(targetX);
  useEffect(
    () => x.set(withTiming(targetX, {duration: NEEDLE_DURATION_MS})),
    [x, targetX],
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: x.get()}],
  }));
  return (
    <Animated.View
      style={[styles.needle, isInTune && styles.inTuneNeedle, positionStyle]}
    />
  );
}

/**
 * The sung note and its deviation, as a figure, a needle and words.
 * @param {{mutedText: string | null}} props `mutedText` says why the microphone is closed.
 */
export default function PitchReadout({monitor, mutedText}) {
  const styles = useStyles(createStyles);
  const reading = useObservable(monitor.readout, selectReading);
  const isTooQuiet = useObservable(monitor.readout, selectIsTooQuiet);
  const listeningText = isTooQuiet ? 'Move closer' : 'Sing a note';
  const idleText = mutedText ?? listeningText;
  const label = reading
    ? `${formatNoteName(reading.midi)}, ${reading.cents >= 0 ? '+' : ''}${reading.cents} cents`
    : idleText;

  return (
    <View accessible role="group" aria-label={label} style={styles.readout}>
      <View style={styles.note}>
        <Text
          variant="title"
          color={reading ? 'text' : 'mutedText'}
          allowFontScaling={false}
          style={styles.noteName}>
          {reading ? getPitchClassName(reading.midi) : '–'}
        </Text>
        <Text variant="heading" color="mutedText" allowFontScaling={false}>
          {reading ? getOctave(reading.midi) : ''}
        </Text>
      </View>
      <View style={styles.gauge}>
        <Ticks toleranceCents={monitor.source.toleranceCents} />
        {reading && (
          <Needle cents={reading.cents} isInTune={reading.isInTune} />
        )}
      </View>
      <View style={styles.deviation}>
        {reading && (
          <Text
            variant="figure"
            color={reading.isInTune ? 'inTune' : 'offPitch'}
            isTabular
            allowFontScaling={false}
            style={styles.cents}>
            {formatSigned(reading.cents)}¢
          </Text>
        )}
        <Text
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}>
          {reading ? describeReading(reading) : idleText}
        </Text>
      </View>
    </View>
  );
}
