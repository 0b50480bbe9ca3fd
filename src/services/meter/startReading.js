import {createReadingAccumulator} from '../../domain/meter/createReadingAccumulator';
import {
  CHECKPOINT_INTERVAL_MS,
  MAX_READING_DURATION_MS,
  MIN_READING_DURATION_MS,
} from '../../domain/meter/readingLimits';

/**
 * @typedef {object} ReadingResult
 * @property {import('../../domain/meter/createReadingAccumulator').LevelReading} reading
 * @property {number[]} curve
 */

/**
 * Collects the monitor's blocks until `stop` is called or the duration limit is reached.
 * @param {ReturnType<import('./createLevelMonitor').createLevelMonitor>} monitor
 * @param {object} options
 * @param {string} options.id
 * @param {() => {meterOffsetDb: number, isMeterCalibrated: boolean}} options.getCalibration
 * @param {(summary: import('../../domain/meter/createReadingAccumulator').ReadingSummary) => void} options.onProgress
 * @param {(result: ReadingResult) => void} options.onCheckpoint
 * @param {() => void} options.onLimit No further block is collected.
 * @returns {{stop: () => ReadingResult | null}} Null if the reading is too short to save.
 */
export function startReading(
  monitor,
  {id, getCalibration, onProgress, onCheckpoint, onLimit},
) {
  const accumulator = createReadingAccumulator();
  const startedAt = new Date().toISOString();

  function createResult() {
    const {meterOffsetDb, isMeterCalibrated} = getCalibration();
    return {
      reading: {
        id,
        startedAt,
        ...accumulator.getSummary(meterOffsetDb),
        isCalibrated: isMeterCalibrated,
      },
      curve: accumulator.getCurve(meterOffsetDb),
    };
  }

  const unsubscribe = monitor.subscribeToBlocks(block => {
    accumulator.addBlock(block);
    const summary = accumulator.getSummary(getCalibration().meterOffsetDb);
    onProgress(summary);
    if (summary.durationMs >= MAX_READING_DURATION_MS) {
      unsubscribe();
      onLimit();
    } else if (summary.durationMs % CHECKPOINT_INTERVAL_MS === 0) {
      onCheckpoint(createResult());
    }
  });

  return {
    stop() {
      unsubscribe();
      const result = createResult();
      return result.reading.durationMs >= MIN_READING_DURATION_MS
        ? result
        : null;
    },
  };
}
