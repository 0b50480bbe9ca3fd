import {
  BLOCK_DURATION_MS,
  BLOCKS_PER_SECOND,
  computeMeanPower,
} from './measureBlock';
import {convertPowerToLevelDb} from './soundLevel';

/**
 * @typedef {object} ReadingSummary
 * @property {number} durationMs
 * @property {number} minDb The lowest 125 ms block.
 * @property {number} avgDb The energy average (Leq).
 * @property {number} maxDb The highest 125 ms block.
 * @property {boolean} isClipped
 *
 * @typedef {ReadingSummary & {id: string, startedAt: string, isCalibrated: boolean}} LevelReading
 *   `startedAt` is ISO 8601 in UTC. The curve, one level per second, is stored apart.
 */

function convertPowerToStoredDb(power, offsetDb) {
  return Math.round(10 * convertPowerToLevelDb(power, offsetDb)) / 10;
}

/**
 * Collects the blocks of one reading. It keeps powers and applies the offset on output, so that a
 * calibration during the reading applies to all of it.
 */
export function createReadingAccumulator() {
  const secondPowers = [];
  let pendingBlocks = [];
  let blockCount = 0;
  let measuredCount = 0;
  let powerSum = 0;
  let minPower = Infinity;
  let maxPower = 0;
  let isClipped = false;

  function addPower(power) {
    measuredCount += 1;
    powerSum += power;
    minPower = Math.min(minPower, power);
    maxPower = Math.max(maxPower, power);
  }

  function finishSecond() {
    // After start-up, a whole second of dropouts is real silence, such as that of a noise gate.
    if (
      measuredCount > 0 &&
      pendingBlocks.every(({hasDropout}) => hasDropout)
    ) {
      pendingBlocks.forEach(() => addPower(0));
    }
    secondPowers.push(computeMeanPower(pendingBlocks));
    pendingBlocks = [];
  }

  return {
    /** @param {import('./measureBlock').LevelBlock} block */
    addBlock(block) {
      blockCount += 1;
      isClipped ||= block.isClipped;
      if (!block.hasDropout) {
        addPower(block.power);
      }
      pendingBlocks.push(block);
      if (pendingBlocks.length === BLOCKS_PER_SECOND) {
        finishSecond();
      }
    },

    /** @returns {ReadingSummary} */
    getSummary(offsetDb) {
      const convertPower = power =>
        convertPowerToStoredDb(measuredCount > 0 ? power : 0, offsetDb);
      return {
        durationMs: blockCount * BLOCK_DURATION_MS,
        minDb: convertPower(minPower),
        avgDb: convertPower(powerSum / measuredCount),
        maxDb: convertPower(maxPower),
        isClipped,
      };
    },

    /** Returns the energy average of each whole second, in dB. */
    getCurve(offsetDb) {
      return secondPowers.map(power => convertPowerToStoredDb(power, offsetDb));
    },
  };
}
