import {View} from 'react-native';
import Svg from 'react-native-svg';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useStyles} from '../../../hooks/useStyles';
import ChartAxes from './ChartAxes';
import {createPlot} from './chartGeometry';
import ChartScrubber from './ChartScrubber';
import createStyles from './style';

/**
 * @typedef {object} ChartProps
 * @property {string} summary The accessible name, which describes the data.
 * @property {[number, number]} yDomain
 * @property {{value: number, label: string}[]} [yTicks]
 * @property {{index: number, label: string}[]} [xTicks] `index` may be fractional.
 * @property {{index: number, valueText: string, onChange: (index: number) => void}} [selection]
 *   Makes the chart respond to touch.
 * @property {object} [style] Must give the chart a height.
 */

/**
 * The axes, layout and accessibility that all charts share.
 * @param {ChartProps & {valueCount: number, renderMarks: (plot: import('./chartGeometry').Plot) => React.ReactNode}} props
 */
export default function ChartFrame({
  summary,
  valueCount,
  yDomain,
  yTicks,
  xTicks,
  selection,
  renderMarks,
  style,
}) {
  const styles = useStyles(createStyles);
  const [{width, height}, handleLayout] = useLayoutSize();
  const plot = createPlot({width, height, valueCount, yDomain});

  return (
    <View
      {...(!selection && {
        accessible: true,
        role: 'img',
        'aria-label': summary,
      })}
      style={[
        yTicks && styles.yAxisGutter,
        xTicks && styles.xAxisGutter,
        style,
      ]}>
      <View onLayout={handleLayout} style={styles.plot}>
        {width > 0 && (
          <View aria-hidden style={styles.layer}>
            <ChartAxes plot={plot} xTicks={xTicks} yTicks={yTicks} />
            {selection && (
              <View
                style={[styles.cursor, {left: plot.getX(selection.index)}]}
              />
            )}
            <View style={styles.layer}>
              <Svg width={width} height={height}>
                {renderMarks(plot)}
              </Svg>
            </View>
          </View>
        )}
        {selection && (
          <ChartScrubber
            label={summary}
            plot={plot}
            valueCount={valueCount}
            {...selection}
          />
        )}
      </View>
    </View>
  );
}
