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

function describeNote({midi, noteCount, meanCents, direction}) {
  const cents = Math.round(Math.abs(meanCents));
  const deviationText =
    cents === 0
      ? 'right on pitch'
      : `${formatCount(cents, 'cent')} ${meanCents < 0 ? 'flat' : 'sharp'}`;
  const countText = formatCount(noteCount, 'time');
  return direction === null
    ? `${formatNoteName(midi)}: ${deviationText} so far, sung only ${countText}`
    : `${formatNoteName(midi)}: ${deviationText} on average, sung ${countText}`;
}

/** Returns the index of the largest deviation that enough notes support, or else 0. */
function findInitialIndex(tendencies) {
  const distances = tendencies.map(({direction, meanCents}) =>
    direction === null ? -1 : Math.abs(meanCents),
  );
  return distances.indexOf(Math.max(...distances));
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

  const maxDistance = Math.max(
    ...tendencies.map(({meanCents}) => Math.abs(meanCents)),
  );
  const axisCents = Math.max(
    MIN_AXIS_CENTS,
    AXIS_STEP_CENTS * Math.ceil(maxDistance / AXIS_STEP_CENTS),
  );
  const index = selectedIndex ?? findInitialIndex(tendencies);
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
