import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import Icon from '../../../components/common/Icon';
import Notice from '../../../components/common/Notice';
import Text from '../../../components/common/Text';
import {getPitchY} from '../../../components/feature/pianoRoll/rollGeometry';
import {findOffScreenDirection} from '../../../domain/pianoRoll/pitchViewport';
import {formatNoteName} from '../../../domain/pitch/noteNames';
import {LEAD_IN_MS} from '../../../domain/sessions/sessionSnapshot';
import {useObservable} from '../../../hooks/useObservable';
import {useStyles} from '../../../hooks/useStyles';
import createStyles from './style';

const COUNTDOWN_STEP_COUNT = 3;

const selectIsInTune = ({reading}) => reading?.isInTune ?? null;
const selectSungMidi = ({reading}) => reading?.midi ?? null;
const selectCountdown = ({timeMs}) =>
  Math.max(0, Math.ceil(COUNTDOWN_STEP_COUNT * (1 - timeMs / LEAD_IN_MS)));

/** A dot on the playhead at the newest pitch. */
export function VoiceMarker({monitor, rowHeight, playheadX}) {
  const styles = useStyles(createStyles);
  const isInTune = useObservable(monitor.readout, selectIsInTune);
  const midi = useSharedValue(0);

  useEffect(
    () =>
      monitor.frameCount.subscribe(count =>
        midi.set(monitor.source.curve[count - 1] || midi.get()),
      ),
    [monitor, midi],
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: playheadX},
      {translateY: getPitchY(midi.get(), rowHeight)},
    ],
  }));
  const colorStyle = isInTune ? styles.inTune : styles.offPitch;

  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      {isInTune !== null && <View style={[styles.markerHalo, colorStyle]} />}
      {isInTune !== null && <View style={[styles.markerDot, colorStyle]} />}
    </Animated.View>
  );
}

/** Names the sung note when it is above or below the visible rows. */
export function OffScreenPointer({monitor, viewport}) {
  const styles = useStyles(createStyles);
  const midi = useObservable(monitor.readout, selectSungMidi);
  const direction =
    midi === null ? null : findOffScreenDirection(viewport, midi);
  if (direction === null) {
    return null;
  }
  return (
    <View style={[styles.pointer, styles[direction]]}>
      <Icon
        name={direction === 'above' ? 'arrow-up' : 'arrow-down'}
        size={16}
        color="offPitch"
      />
      <Text variant="label">You are on {formatNoteName(midi)}</Text>
    </View>
  );
}

export function LeadInCountdown({monitor}) {
  const styles = useStyles(createStyles);
  const count = useObservable(monitor.readout, selectCountdown);
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.countdown}>
      <Text variant="title" color="accentText" allowFontScaling={false}>
        {count}
      </Text>
      <Text variant="caption" color="accentText" allowFontScaling={false}>
        Get ready
      </Text>
    </View>
  );
}

/** Recording continues past the last note, so this says how to end it. */
export function MelodyEndNotice({monitor}) {
  const hasEnded = useObservable(
    monitor.readout,
    ({timeMs}) => timeMs >= monitor.source.timeline?.endMs,
  );
  return (
    hasEnded && (
      <Notice
        icon="flag-checkered"
        message="That was the last note. Tap Stop for your score."
      />
    )
  );
}
