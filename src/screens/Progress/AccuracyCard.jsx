import {useState} from 'react';
import Text from '../../components/common/Text';
import {createPercentAxis} from '../../components/feature/charts/chartAxis';
import LineChart from '../../components/feature/charts/LineChart';
import {
  describeAccuracyChange,
  formatPointLabel,
} from '../../domain/progress/progressLabels';
import styles from './Progress.style';
import ProgressCard from './ProgressCard';

const SERIES = [
  {
    field: 'freeModeAccuracyPct',
    label: 'Free mode',
    icon: 'circle-outline',
    color: 'mutedText',
    isDashed: true,
  },
  {
    field: 'melodyAccuracyPct',
    label: 'Melodies',
    icon: 'circle',
    color: 'inTune',
    hasArea: true,
  },
];

const isPresent = value => value !== null;

/** Returns the series that have a value. */
function buildSeries(points) {
  return SERIES.map(({field, ...appearance}) => ({
    ...appearance,
    values: points.map(point => point[field]),
  })).filter(({values}) => values.some(isPresent));
}

function describeReadout(pointLabel, series, index) {
  const scores = series
    .filter(({values}) => isPresent(values[index]))
    .map(({label, values}) => `${label} ${Math.round(values[index])}%`);
  return `${pointLabel}: ${scores.join(', ') || 'no score'}`;
}

export default function AccuracyCard({points, xTicks, now}) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const series = buildSeries(points);
  if (series.length === 0) {
    return (
      <ProgressCard
        title="Accuracy"
        subtitle="Record yourself in Practice to see how close you get each day."
      />
    );
  }

  const mainSeries = series[series.length - 1];
  const index =
    selectedIndex ?? mainSeries.values.map(isPresent).lastIndexOf(true);
  const pointLabel = formatPointLabel(points[index], now);
  const changeText = describeAccuracyChange(mainSeries.values);
  const allValues = series.flatMap(({values}) => values.filter(isPresent));

  return (
    <ProgressCard
      title="Accuracy"
      subtitle={pointLabel}
      figures={series.map(({values, ...legend}) => ({
        ...legend,
        value: isPresent(values[index]) ? `${Math.round(values[index])}%` : '–',
      }))}>
      <LineChart
        {...createPercentAxis(Math.min(...allValues))}
        summary={`Accuracy chart${changeText ? `, ${changeText}` : ''}`}
        series={series}
        xTicks={xTicks}
        selection={{
          index,
          valueText: describeReadout(pointLabel, series, index),
          onChange: setSelectedIndex,
        }}
        style={styles.chart}
      />
      {changeText && (
        <Text variant="detail" color="mutedText">
          {mainSeries.label}: {changeText}
        </Text>
      )}
    </ProgressCard>
  );
}
