import {View} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {useStyles} from '../../../hooks/useStyles';
import {scrollToBeat} from './cameraMotion';
import {PLOT_PADDING} from './canvasGeometry';
import createStyles from './style';

const FOLLOW_WIDTH_RATIO = 0.4;
// The share of the distance that the view covers in a frame, when the playhead is ahead of it.
const FOLLOW_GAIN = 0.2;

/** The playback position. The view follows it while `isPlaying`. */
export default function Playhead({camera, playheadMs, isPlaying}) {
  const styles = useStyles(createStyles);
  // A reaction that captured `camera` would also run on each scroll, including its own.
  const {beatMs} = camera;

  useAnimatedReaction(
    () => playheadMs.get() / beatMs,
    beat => {
      if (!isPlaying) {
        return;
      }
      const scrollBeat = camera.scrollBeat.get();
      const visibleBeats = camera.plotWidth / camera.beatWidth.get();
      const target = beat - FOLLOW_WIDTH_RATIO * visibleBeats;
      if (beat < scrollBeat || beat > scrollBeat + visibleBeats) {
        scrollToBeat(camera, target);
      } else if (target > scrollBeat) {
        scrollToBeat(camera, scrollBeat + FOLLOW_GAIN * (target - scrollBeat));
      }
    },
  );
  const animatedStyle = useAnimatedStyle(() => {
    const beat = playheadMs.get() / beatMs - camera.scrollBeat.get();
    const translateX = PLOT_PADDING + beat * camera.beatWidth.get();
    return {transform: [{translateX}]};
  });

  return (
    <View style={styles.playheadArea}>
      <Animated.View
        style={[
          styles.playhead,
          !isPlaying && styles.pausedPlayhead,
          animatedStyle,
        ]}>
        <View style={styles.playheadKnob} />
      </Animated.View>
    </View>
  );
}
