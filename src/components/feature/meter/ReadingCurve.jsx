import {formatDuration} from '../../../domain/format/formatText';
import {downsampleCurve} from '../../../domain/meter/downsampleCurve';
import LevelChart from './LevelChart';
import styles from './style';

const MAX_POINT_COUNT = 150;
const MAX_TICK_COUNT = 5;
const TICK_INTERVALS_S = [
  1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200,
];

/** Returns ticks at round times. The start of the reading is the left edge of column 0. */
function createTimeTicks(durationS, pointCount) {
  const intervalS = TICK_INTERVALS_S.find(
    candidate => durationS / candidate <= MAX_TICK_COUNT,
  );
  return Array.from(
    {length: Math.ceil(durationS / intervalS)},
    (_, tickIndex) => ({
      index: (pointCount * tickIndex * intervalS) / durationS - 0.5,
      label: formatDuration(1000 * tickIndex * intervalS),
    }),
  );
}

/** @param {{curve: number[]}} props One level per second. */
export default function ReadingCurve({curve}) {
  const levelsDb = downsampleCurve(curve, MAX_POINT_COUNT);
  return (
    <LevelChart
      title="Level over time"
      levelsDb={levelsDb}
      xTicks={createTimeTicks(curve.length, levelsDb.length)}
      style={styles.curve}
    />
  );
}
