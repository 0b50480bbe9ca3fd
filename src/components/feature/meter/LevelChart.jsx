import {createValueAxis} from '../charts/chartAxis';
import LineChart from '../charts/LineChart';

// The axis covers at least this range, so that it does not rescale with every small change.
const BASE_RANGE_DB = {min: 40, max: 80};
const AXIS_STEP_DB = 10;

/**
 * @param {object} props Other props go to LineChart.
 * @param {string} props.title Starts the accessible summary.
 * @param {(number | null)[]} props.levelsDb
 */
export default function LevelChart({title, levelsDb, ...props}) {
  const presentLevelsDb = levelsDb.filter(levelDb => levelDb !== null);
  const minDb = Math.min(...presentLevelsDb);
  const maxDb = Math.max(...presentLevelsDb);
  const rangeText =
    presentLevelsDb.length > 0
      ? `from ${Math.round(minDb)} to ${Math.round(maxDb)} dB`
      : 'nothing measured yet';

  return (
    <LineChart
      {...props}
      {...createValueAxis(
        Math.min(minDb, BASE_RANGE_DB.min),
        Math.max(maxDb, BASE_RANGE_DB.max),
        AXIS_STEP_DB,
      )}
      summary={`${title}: ${rangeText}`}
      series={[{values: levelsDb, color: 'inTune'}]}
    />
  );
}
