import {G, Rect} from 'react-native-svg';
import GradientRect from '../../../components/common/GradientFill/GradientRect';
import {useTheme} from '../../../context/ThemeContext';

const SIZE = 80;

/**
 * A layer's cover, centred on `x` and `y`.
 * @param {{noteRows: number[]}} props Four rows from 0 (highest) to 4.
 */
export default function LayerTile({
  x,
  y,
  scale = 1,
  rotationDeg = 0,
  gradientIndex,
  noteRows,
}) {
  const {colors} = useTheme();

  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale}) translate(${-SIZE / 2} ${-SIZE / 2})`}>
      <GradientRect
        colors={colors.coverGradients[gradientIndex]}
        width={SIZE}
        height={SIZE}
        rx={14}
        stroke={colors.surface}
        strokeWidth={2}
      />
      {noteRows.map((row, index) => (
        <Rect
          key={index}
          x={10 + index * 15.5}
          y={17 + row * 10}
          width={14}
          height={6}
          rx={3}
          fill={colors.coverNote}
        />
      ))}
    </G>
  );
}
