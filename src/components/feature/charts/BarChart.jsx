import {Path} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import ChartFrame from './ChartFrame';
import {BAR_RADIUS, buildBarsPath} from './chartGeometry';

/**
 * Bars that grow from `baseline`. Each series is one path, so a live chart updates few nodes.
 * @param {import('./ChartFrame').ChartProps & {
 *   series: {values: (number | null)[], color: string}[],
 *   baseline?: number,
 * }} props `color` is the name of a theme colour, unique within the chart.
 */
export default function BarChart({series, baseline, ...props}) {
  const {colors} = useTheme();
  return (
    <ChartFrame
      {...props}
      valueCount={series[0].values.length}
      renderMarks={plot =>
        series.map(({values, color}) => (
          <Path
            key={color}
            d={buildBarsPath(values, baseline ?? props.yDomain[0], plot)}
            fill={colors[color]}
            stroke={colors[color]}
            strokeWidth={2 * BAR_RADIUS}
            strokeLinejoin="round"
          />
        ))
      }
    />
  );
}
