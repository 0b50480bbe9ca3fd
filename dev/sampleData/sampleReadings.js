import {addMinutes, startOfDay, subDays} from 'date-fns';
import {convertPowerToDb} from '../../src/domain/audio/level';
import {computeMean} from '../../src/domain/math/statistics';
import {upsertLevelReading} from '../../src/stores/slices/levelReadings';
import {getCurveKey} from '../../src/stores/slices/levelReadings/thunks';
import {createRandom} from '../signals/createRandom';

const READING_COUNTS = {typical: 11, heavy: 1000};
const READINGS_PER_DAY = 3;

function createCurve(getRandom) {
  const baseDb = 38 + 40 * getRandom();
  let driftDb = 0;
  return Array.from({length: 10 + Math.floor(170 * getRandom())}, () => {
    driftDb = 0.9 * driftDb + 8 * (getRandom() - 0.5);
    return Math.round(10 * (baseDb + driftDb)) / 10;
  });
}

/** Index 0 is the newest. Readings start yesterday, so that none lies in the future. */
function createSampleResult(index, getRandom) {
  const curve = createCurve(getRandom);
  const day = subDays(Date.now(), 1 + Math.floor(index / READINGS_PER_DAY));
  const hour = 19 - 5 * (index % READINGS_PER_DAY) + getRandom();
  const reading = {
    id: `sample-reading-${index}`,
    startedAt: addMinutes(startOfDay(day), Math.round(60 * hour)).toISOString(),
    durationMs: 1000 * curve.length,
    minDb: Math.min(...curve) - 2,
    avgDb: convertPowerToDb(computeMean(curve.map(db => 10 ** (db / 10)))),
    maxDb: Math.max(...curve) + 3,
    isClipped: index === 4,
    isCalibrated: index < 8,
  };
  return {reading, curve};
}

/** @param {'typical' | 'heavy'} profile */
export function createReadingActions(profile) {
  const getRandom = createRandom(7);
  const results = Array.from({length: READING_COUNTS[profile]}, (_, index) =>
    createSampleResult(index, getRandom),
  );

  // `saveLevelReading` would write the whole slice once per reading.
  async function storeReadings(dispatch, getState, {chunkedStorage}) {
    await Promise.all(
      results.map(({reading, curve}) =>
        chunkedStorage.setItem(getCurveKey(reading.id), JSON.stringify(curve)),
      ),
    );
    results.forEach(({reading}) => dispatch(upsertLevelReading(reading)));
  }

  return [storeReadings];
}
