import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useTheme} from '../../context/ThemeContext';
import {clamp} from '../../domain/math/clamp';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import {
  createGaugeGeometry,
  DEGREES_PER_CENT,
  GAUGE_RANGE_CENTS,
} from './gaugeGeometry';
import GaugeScale from './GaugeScale';
import {STATUS_COLORS} from './statusColors';
import createStyles from './Tuner.style';

// Critically damped: an overshoot would show a deviation that was not measured.
const NEEDLE_SPRING = {mass: 1, stiffness: 400, damping: 40};
const NEEDLE_OVERHANG = 4;
const NEEDLE_LENGTHS = {regular: 116, compact: 62};
const NEEDLE_BOTTOM_MARGIN = 12;

const convertCentsToDegrees = cents =>
  DEGREES_PER_CENT * clamp(cents, -GAUGE_RANGE_CENTS, GAUGE_RANGE_CENTS);

function Needle({tunerState, geometry: {centerX, centerY, radius}, length}) {
  const styles = useStyles(createStyles);
  const {colors} = useTheme();
  const status = useObservable(tunerState, ({reading}) => reading?.status);
  const degrees = useSharedValue(0);

  useEffect(
    () =>
      tunerState.subscribe(({reading}) => {
        if (reading) {
          degrees.set(
            withSpring(convertCentsToDegrees(reading.cents), NEEDLE_SPRING),
          );
        }
      }),
    [degrees, tunerState],
  );
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${degrees.get()}deg`}],
  }));

  // The arm is centred on the gauge's centre, about which it rotates.
  const armRadius = radius + NEEDLE_OVERHANG;
  const armStyle = {
    left: centerX,
    top: centerY - armRadius,
    height: 2 * armRadius,
  };
  // Without a reading the needle is hidden, because at rest it could read as in tune.
  const backgroundColor = colors[STATUS_COLORS[status] ?? 'transparent'];
  return (
    <Animated.View
      testID="needle"
      style={[styles.needleArm, armStyle, rotationStyle]}>
      <View style={[styles.needle, {height: length, backgroundColor}]} />
    </Animated.View>
  );
}

/** The ±50-cent scale and its needle. The readout below gives the same figures as text. */
export default function Gauge({tunerState, isCompact}) {
  const styles = useStyles(createStyles);
  const [{width}, handleLayout] = useLayoutSize();
  const geometry = createGaugeGeometry(width);
  const length = isCompact ? NEEDLE_LENGTHS.compact : NEEDLE_LENGTHS.regular;

  // The ends of the arc may hang beside the note name.
  return (
    <View
      aria-hidden
      style={{height: length + NEEDLE_BOTTOM_MARGIN}}
      onLayout={handleLayout}>
      {width > 0 && (
        <View style={styles.gauge}>
          <GaugeScale geometry={geometry} />
          <Needle tunerState={tunerState} geometry={geometry} length={length} />
        </View>
      )}
    </View>
  );
}
