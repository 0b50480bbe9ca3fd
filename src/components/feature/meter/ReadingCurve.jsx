import {formatDuration} from '../../../domain/format/formatText';
import {downsampleCurve} from '../../../domain/meter/downsampleCurve';
import {createColumnTicks} from '../charts/chartAxis';
import LevelChart from './LevelChart';
import styles from './style';

const MAX_POINT_COUNT = 150;
const MAX_TICK_COUNT = 5;

/** @param {{curve: number[]}} props One level per second. */
export default function ReadingCurve({curve}) {
  const levelsDb = downsampleCurve(curve, MAX_POINT_COUNT);
  const pointDurationMs = (1000 * curve.length) / levelsDb.length;
  return (
    <LevelChart
      title="Level over time"
      levelsDb={levelsDb}
      xTicks={createColumnTicks(levelsDb.length, MAX_TICK_COUNT, index =>
        formatDuration((index + 1) * pointDurationMs),
      )}
      style={styles.curve}
    />
  );
}
