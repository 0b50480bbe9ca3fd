import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import ChartFrame from './ChartFrame';
import {
  buildAreaPath,
  buildLinePath,
  findIsolatedIndexes,
} from './chartGeometry';

// In narrower columns the dots would touch, so only isolated values get one.
const MIN_DOTTED_COLUMN_WIDTH = 16;

/**
 * @typedef {object} LineSeries
 * @property {(number | null)[]} values Null is a gap. All series have the same length.
 * @property {string} color The name of a theme colour, unique within the chart.
 * @property {boolean} [hasArea]
 * @property {boolean} [isDashed] Also draws the dots hollow.
 */

function SeriesMarks({values, color, hasArea, isDashed, plot, selectedIndex}) {
  const {colors} = useTheme();
  const isSparse = plot.columnWidth >= MIN_DOTTED_COLUMN_WIDTH;
  const dotIndexes = isSparse
    ? [...values.keys()]
    : findIsolatedIndexes(values);

  const renderDot = (index, radius) =>
    values[index] !== null && (
      <Circle
        key={index}
        cx={plot.getX(index)}
        cy={plot.getY(values[index])}
        r={radius}
        fill={isDashed ? colors.surface : colors[color]}
        stroke={colors[color]}
        strokeWidth={1.5}
      />
    );

  return (
    <G>
      {hasArea && (
        <Path
          d={buildAreaPath(values, plot)}
          fill={colors[color]}
          fillOpacity={0.13}
        />
      )}
      <Path
        d={buildLinePath(values, plot)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={isSparse && !isDashed ? 2.5 : 1.75}
        strokeDasharray={isDashed ? [3, 4] : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {dotIndexes.map(index => renderDot(index, isSparse ? 2.5 : 1.5))}
      {selectedIndex !== undefined && renderDot(selectedIndex, 4.5)}
    </G>
  );
}

/** @param {import('./ChartFrame').ChartProps & {series: LineSeries[]}} props */
export default function LineChart({series, ...props}) {
  return (
    <ChartFrame
      {...props}
      valueCount={series[0].values.length}
      renderMarks={plot =>
        series.map(item => (
          <SeriesMarks
            key={item.color}
            {...item}
            plot={plot}
            selectedIndex={props.selection?.index}
          />
        ))
      }
    />
  );
}
