import {useId} from 'react';
import {Defs, G, LinearGradient, Rect, Stop} from 'react-native-svg';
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
  const gradientId = useId();
  const [startColor, endColor] = colors.coverGradients[gradientIndex];

  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale}) translate(${-SIZE / 2} ${-SIZE / 2})`}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Rect
        width={SIZE}
        height={SIZE}
        rx={14}
        fill={`url(#${gradientId})`}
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
