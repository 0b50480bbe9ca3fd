import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import styles from './style';

const FILL_DURATION_MS = 700;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function FillingArc({fraction, circumference, ...props}) {
  const filledFraction = useSharedValue(0);
  useEffect(() => {
    filledFraction.set(withTiming(fraction, {duration: FILL_DURATION_MS}));
  }, [filledFraction, fraction]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));
  return <AnimatedCircle {...props} animatedProps={animatedProps} />;
}

/**
 * A ring filled to `fraction` (0 to 1), around `children`.
 * @param {{fraction: number, size: number, strokeWidth: number, color?: string, isAnimated?: boolean}} props
 */
export default function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'inTune',
  isAnimated = false,
  children,
}) {
  const {colors} = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  const arc = {
    ...circle,
    stroke: colors[color],
    strokeLinecap: 'round',
    strokeDasharray: [circumference, circumference],
  };

  return (
    <View style={[styles.container, {width: size, height: size}]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.raised} />
          {fraction > 0 && isAnimated && (
            <FillingArc
              {...arc}
              fraction={fraction}
              circumference={circumference}
            />
          )}
          {fraction > 0 && !isAnimated && (
            <Circle
              {...arc}
              strokeDashoffset={circumference * (1 - fraction)}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
