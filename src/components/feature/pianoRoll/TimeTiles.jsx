import {useState} from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStyles} from '../../../hooks/useStyles';
import {PIXELS_PER_MS, TILE_DURATION_MS, TILE_WIDTH} from './rollGeometry';
import createStyles from './style';

/**
 * Scrolls its content so that `clock` is at `playheadX`, and mounts only the tiles in view.
 * @param {object} props
 * @param {import('react-native-reanimated').SharedValue<number>} props.clock In milliseconds.
 * @param {(firstIndex: number, endIndex: number) => React.ReactNode} props.renderTiles
 */
export default function TimeTiles({clock, playheadX, width, renderTiles}) {
  const styles = useStyles(createStyles);
  const [currentIndex, setCurrentIndex] = useState(0);

  useAnimatedReaction(
    () => Math.floor(clock.get() / TILE_DURATION_MS),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setCurrentIndex, index);
      }
    },
  );
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateX: playheadX - clock.get() * PIXELS_PER_MS}],
  }));

  // One spare tile on each side covers the time that a render takes.
  const firstIndex = currentIndex - Math.ceil(playheadX / TILE_WIDTH) - 1;
  const endIndex =
    currentIndex + Math.ceil((width - playheadX) / TILE_WIDTH) + 2;

  return (
    <Animated.View style={[styles.layer, scrollStyle]}>
      {renderTiles(firstIndex, endIndex)}
    </Animated.View>
  );
}
