import {useId} from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

const WIDTH = 310;
const HEIGHT = 84;

const GAUGE = {centerY: 132, radius: 126, degreesPerTick: 2.8};
const GAUGE_TICK_OFFSETS = Array.from({length: 41}, (_, index) => index - 20);
const BEAT_CENTERS_X = [122, 190, 258];
const BAND_HEIGHTS = [
  19, 25, 25, 33, 40, 42, 48, 60, 61, 57, 59, 62, 72, 58, 59, 59, 63, 52, 48,
  39, 36, 29, 25, 22, 20, 17, 15, 13, 13, 12, 12,
];

function Canvas({children}) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {children}
    </Svg>
  );
}

function GaugeLine({tickOffset, length, color, width}) {
  const topY = GAUGE.centerY - GAUGE.radius;
  const degrees = tickOffset * GAUGE.degreesPerTick;
  return (
    <Line
      x1={WIDTH / 2}
      x2={WIDTH / 2}
      y1={topY}
      y2={topY + length}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      transform={`rotate(${degrees} ${WIDTH / 2} ${GAUGE.centerY})`}
    />
  );
}

export function TunerIllustration() {
  const {colors} = useTheme();

  function getTickStyle(tickOffset) {
    if (Math.abs(tickOffset) <= 2) {
      return {length: 9, color: colors.inTune, width: 2};
    }
    return tickOffset % 4 === 0
      ? {length: 15, color: colors.mutedText, width: 1.5}
      : {length: 8, color: colors.track, width: 1};
  }

  return (
    <Canvas>
      {GAUGE_TICK_OFFSETS.map(offset => (
        <GaugeLine key={offset} tickOffset={offset} {...getTickStyle(offset)} />
      ))}
      <GaugeLine tickOffset={0} length={75} color={colors.inTune} width={3} />
    </Canvas>
  );
}

export function MetronomeIllustration() {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Canvas>
      <Defs>
        <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={colors.gradient[0]} />
          <Stop offset="1" stopColor={colors.gradient[1]} />
        </LinearGradient>
      </Defs>
      <Circle cx={54} cy={HEIGHT / 2} r={30} fill={`url(#${gradientId})`} />
      {BEAT_CENTERS_X.map(centerX => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={HEIGHT / 2}
          r={23}
          fill={colors.track}
          opacity={0.6}
        />
      ))}
    </Canvas>
  );
}

export function MeterIllustration() {
  const {colors} = useTheme();
  const bandWidth = WIDTH / BAND_HEIGHTS.length;
  return (
    <Canvas>
      {BAND_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={index * bandWidth + 1.5}
          y={HEIGHT - height}
          width={bandWidth - 3}
          height={height}
          rx={2.5}
          fill={colors.button}
        />
      ))}
    </Canvas>
  );
}
