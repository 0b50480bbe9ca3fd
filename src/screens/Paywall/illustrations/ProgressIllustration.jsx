import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';

const POINTS = [96, 82, 86, 68, 72, 52, 44, 40, 18].map((y, index) => [
  14 + index * 34,
  y,
]);
const LINE_PATH = `M${POINTS.join('L')}`;

export default function ProgressIllustration() {
  const {colors} = useTheme();
  return (
    <G>
      <Path d="M4 12h292M4 62h292M4 112h292" stroke={colors.track} />
      <Path
        d={`${LINE_PATH}V112H14z`}
        fill={colors.inTune}
        fillOpacity={0.14}
      />
      <Path d={LINE_PATH} fill="none" stroke={colors.inTune} strokeWidth={3} />
      {POINTS.map(([x, y], index) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={index === POINTS.length - 1 ? 6.5 : 3.5}
          fill={colors.inTune}
        />
      ))}
    </G>
  );
}
