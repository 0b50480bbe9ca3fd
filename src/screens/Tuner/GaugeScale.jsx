import Svg, {Line, Text as SvgText} from 'react-native-svg';
import {TYPOGRAPHY} from '../../constants/theme';
import {useTheme} from '../../context/ThemeContext';
import {formatSigned} from '../../domain/format/formatText';
import {IN_TUNE_CENTS} from '../../domain/tuner/createInTuneDetector';
import {GAUGE_RANGE_CENTS} from './gaugeGeometry';

const TICK_INTERVAL_CENTS = 2;
const MAJOR_TICK_INTERVAL_CENTS = 10;
const TICK_CENTS = Array.from(
  {length: (2 * GAUGE_RANGE_CENTS) / TICK_INTERVAL_CENTS + 1},
  (_, index) => index * TICK_INTERVAL_CENTS - GAUGE_RANGE_CENTS,
);
const LABEL_CENTS = [-50, -25, 0, 25, 50];
const LABEL_INSET = 40;

function Tick({geometry, cents}) {
  const {colors} = useTheme();
  const isMajor = cents % MAJOR_TICK_INTERVAL_CENTS === 0;
  const isInTune = Math.abs(cents) <= IN_TUNE_CENTS;
  const start = geometry.getPoint(cents, 0);
  const end = geometry.getPoint(cents, isMajor ? 23 : 14);
  const color = isMajor ? colors.mutedText : colors.track;
  return (
    <Line
      x1={start.x}
      y1={start.y}
      x2={end.x}
      y2={end.y}
      stroke={isInTune ? colors.inTune : color}
      strokeWidth={isInTune ? 3 : 2}
      strokeLinecap="round"
    />
  );
}

export default function GaugeScale({geometry}) {
  const {colors} = useTheme();
  const {fontFamily, fontSize} = TYPOGRAPHY.axis;
  return (
    <Svg width={2 * geometry.centerX} height={geometry.height}>
      {TICK_CENTS.map(cents => (
        <Tick key={cents} geometry={geometry} cents={cents} />
      ))}
      {LABEL_CENTS.map(cents => {
        const {x, y} = geometry.getPoint(cents, LABEL_INSET);
        return (
          <SvgText
            key={cents}
            x={x}
            y={y + fontSize / 4}
            fill={colors.mutedText}
            fontFamily={fontFamily}
            fontSize={fontSize}
            textAnchor="middle">
            {formatSigned(cents)}
          </SvgText>
        );
      })}
    </Svg>
  );
}
