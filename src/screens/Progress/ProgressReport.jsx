import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import StatRow from '../../components/common/StatRow';
import Text from '../../components/common/Text';
import {createColumnTicks} from '../../components/feature/charts/chartAxis';
import {
  formatAxisLabel,
  formatPracticeTime,
  formatStreak,
} from '../../domain/progress/progressLabels';
import AccuracyCard from './AccuracyCard';
import MinutesCard from './MinutesCard';
import NotesCard from './NotesCard';

const WEEKDAY_TICK_COUNT = 7;
const DATE_TICK_COUNT = 4;

/** @param {{progress: import('../../domain/progress/buildProgress').Progress, now: Date}} props */
export default function ProgressReport({progress, now}) {
  const {points, daysPerPoint, streakDays, bpmMax} = progress;
  const xTicks = createColumnTicks(
    points.length,
    points.length === WEEKDAY_TICK_COUNT ? WEEKDAY_TICK_COUNT : DATE_TICK_COUNT,
    index => formatAxisLabel(points, index),
  );

  return (
    <>
      <StatRow
        stats={[
          {label: 'Streak', ...formatStreak(streakDays)},
          {label: 'Practice', ...formatPracticeTime(progress.totalMinutes)},
          {label: 'Sessions', value: progress.sessionCount},
        ]}
      />
      <AccuracyCard points={points} xTicks={xTicks} now={now} />
      <MinutesCard
        title={daysPerPoint === 1 ? 'Practice minutes' : 'Minutes a day'}
        points={points}
        xTicks={xTicks}
        now={now}
      />
      <NotesCard tendencies={progress.noteTendencies} />
      {bpmMax !== null && (
        <ListGroup>
          <ListRow
            icon="metronome"
            title="Fastest tempo"
            subtitle="Metronome"
            trailing={<Text variant="heading">{bpmMax} BPM</Text>}
          />
        </ListGroup>
      )}
    </>
  );
}
