import {useState} from 'react';
import {createValueAxis} from '../../components/feature/charts/chartAxis';
import LineChart from '../../components/feature/charts/LineChart';
import {
  formatMinutes,
  formatPointLabel,
} from '../../domain/progress/progressLabels';
import styles from './Progress.style';
import ProgressCard from './ProgressCard';

const AXIS_STEP_MINUTES = 5;

export default function MinutesCard({title, points, xTicks, now}) {
  const [index, setIndex] = useState(points.length - 1);
  const values = points.map(({minutes}) => minutes);
  const maxMinutes = Math.max(...values);
  const pointLabel = formatPointLabel(points[index], now);
  const minutesText = formatMinutes(values[index]);

  return (
    <ProgressCard
      title={title}
      subtitle={pointLabel}
      figures={[{label: 'min', value: minutesText}]}>
      <LineChart
        {...createValueAxis(0, maxMinutes, AXIS_STEP_MINUTES)}
        summary={`${title} chart, at most ${formatMinutes(maxMinutes)} min`}
        series={[{values, color: 'accent', hasArea: true}]}
        xTicks={xTicks}
        selection={{
          index,
          valueText: `${pointLabel}: ${minutesText} min`,
          onChange: setIndex,
        }}
        style={styles.chart}
      />
    </ProgressCard>
  );
}
