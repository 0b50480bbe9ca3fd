import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import GradientFill from '../../components/common/GradientFill';
import Text from '../../components/common/Text';
import Touchable from '../../components/common/Touchable';
import {useStyles} from '../../hooks/useStyles';
import createStyles, {SUBDIVISION_SPACING} from './BeatDots.style';

const PULSE_DURATION_MS = 180;
const PULSE_SCALE = 0.3;
const UNACCENTED_SIZE_RATIO = 0.82;
const INACTIVE_INDEX = -1;

/** One beat, which toggles its accent. It follows `heardClick` without rendering again. */
export default function BeatDot({
  beatIndex,
  isAccented,
  subdivision,
  size,
  width,
  heardClick,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const subdivisionIndex = useSharedValue(INACTIVE_INDEX);
  const pulse = useSharedValue(0);

  useEffect(
    () =>
      heardClick.subscribe(click => {
        const index =
          click?.beatIndex === beatIndex
            ? click.subdivisionIndex
            : INACTIVE_INDEX;
        subdivisionIndex.set(index);
        if (index === 0) {
          pulse.set(
            withSequence(
              withTiming(1, {duration: 0}),
              withTiming(0, {duration: PULSE_DURATION_MS}),
            ),
          );
        }
      }),
    [beatIndex, heardClick, pulse, subdivisionIndex],
  );

  const haloStyle = useAnimatedStyle(() => ({
    opacity: subdivisionIndex.get() === INACTIVE_INDEX ? 0 : 0.25,
    transform: [{scale: 1.1 + PULSE_SCALE * pulse.get()}],
  }));
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: subdivisionIndex.get() === INACTIVE_INDEX ? 0 : 1,
  }));
  const markerStyle = useAnimatedStyle(() => {
    const index = subdivisionIndex.get();
    return {
      opacity: index === INACTIVE_INDEX || index >= subdivision ? 0 : 1,
      transform: [{translateX: index * SUBDIVISION_SPACING}],
    };
  });

  const dotSize = isAccented ? size : Math.round(size * UNACCENTED_SIZE_RATIO);
  const renderNumber = color => (
    <Text variant="strong" color={color} maxFontSizeMultiplier={1.1}>
      {beatIndex + 1}
    </Text>
  );

  return (
    <Touchable
      role="checkbox"
      aria-label={`Accent on beat ${beatIndex + 1}`}
      aria-checked={isAccented}
      onPress={onPress}
      style={[styles.beat, {width}]}>
      <View style={[styles.centered, {width: size, height: size}]}>
        <Animated.View style={[styles.overlay, styles.halo, haloStyle]} />
        <View
          style={[
            styles.dot,
            isAccented && styles.accentedDot,
            {width: dotSize, height: dotSize},
          ]}>
          {renderNumber(isAccented ? 'accent' : 'text')}
        </View>
        <Animated.View aria-hidden style={[styles.overlay, highlightStyle]}>
          <GradientFill />
          {renderNumber('onAccent')}
        </Animated.View>
      </View>
      {subdivision > 1 && (
        <View style={styles.subdivisions}>
          {Array.from({length: subdivision}, (_, index) => (
            <View key={index} style={styles.subdivision} />
          ))}
          <Animated.View
            style={[styles.subdivision, styles.marker, markerStyle]}
          />
        </View>
      )}
    </Touchable>
  );
}
