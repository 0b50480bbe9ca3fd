import {useState} from 'react';
import Text from '../../components/common/Text';
import BarChart from '../../components/feature/charts/BarChart';
import {createColumnTicks} from '../../components/feature/charts/chartAxis';
import {formatCount, formatSigned} from '../../domain/format/formatText';
import {formatNoteName} from '../../domain/pitch/noteNames';
import {describeTendencies} from '../../domain/progress/describeTendencies';
import styles from './Progress.style';
import ProgressCard from './ProgressCard';

const MAX_TICK_COUNT = 9;
const MIN_AXIS_CENTS = 20;
const AXIS_STEP_CENTS = 10;
const BAR_COLORS = [
  {color: 'mutedText', directions: [null]},
  {color: 'inTune', directions: ['centered']},
  {color: 'offPitch', directions: ['flat', 'sharp']},
];

function describeNote({midi, noteCount, meanCents}) {
  const cents = Math.round(Math.abs(meanCents));
  const deviationText =
    cents === 0
      ? 'right on pitch'
      : `${formatCount(cents, 'cent')} ${meanCents < 0 ? 'flat' : 'sharp'}`;
  return `${formatNoteName(midi)}: ${deviationText} on average, sung ${formatCount(noteCount, 'time')}`;
}

/** @param {{tendencies: import('../../domain/progress/computeNoteTendencies').NoteTendency[]}} props */
export default function NotesCard({tendencies}) {
  const [selectedIndex, setSelectedIndex] = useState(null);
  const subtitle =
    describeTendencies(tendencies) ??
    'Sing more melodies to learn which notes lean flat or sharp.';
  if (tendencies.length === 0) {
    return <ProgressCard title="Your notes" subtitle={subtitle} />;
  }

  const distances = tendencies.map(({meanCents}) => Math.abs(meanCents));
  const maxDistance = Math.max(...distances);
  const axisCents = Math.max(
    MIN_AXIS_CENTS,
    AXIS_STEP_CENTS * Math.ceil(maxDistance / AXIS_STEP_CENTS),
  );
  const index = selectedIndex ?? distances.indexOf(maxDistance);
  const valueText = describeNote(tendencies[index]);

  return (
    <ProgressCard title="Your notes" subtitle={subtitle}>
      <BarChart
        summary="Chart of how flat or sharp you sing each note"
        series={BAR_COLORS.map(({color, directions}) => ({
          color,
          values: tendencies.map(({direction, meanCents}) =>
            directions.includes(direction) ? meanCents : null,
          ),
        }))}
        baseline={0}
        yDomain={[-axisCents, axisCents]}
        yTicks={[
          {value: axisCents, label: formatSigned(axisCents)},
          {value: 0, label: '0'},
          {value: -axisCents, label: formatSigned(-axisCents)},
        ]}
        xTicks={createColumnTicks(tendencies.length, MAX_TICK_COUNT, column =>
          formatNoteName(tendencies[column].midi),
        )}
        selection={{index, valueText, onChange: setSelectedIndex}}
        style={styles.chart}
      />
      <Text variant="detail" color="mutedText">
        {valueText}
      </Text>
    </ProgressCard>
  );
}
