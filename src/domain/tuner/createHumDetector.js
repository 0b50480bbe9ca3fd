import {createLevelMeter} from '../pitch/createLevelMeter';

// The first three harmonics of 50 Hz and 60 Hz mains.
const HUM_FREQUENCIES_HZ = [50, 100, 150, 60, 120, 180];
// The drift of a power grid plus the tracker's error in noise: about 9 cents.
const MAX_HUM_FREQUENCY_ERROR = 0.005;
// About half a semitone.
const MAX_NOTE_FREQUENCY_ERROR = 0.03;

// 100 ms holds whole periods of both mains frequencies, so the level of hum has no ripple.
const LEVEL_HOP_COUNT = 10;
const HISTORY_FRAME_COUNT = 50;
const MAX_HUM_LEVEL_RANGE_DB = 0.5;

const isNear = (hz, otherHz, maxError) =>
  Math.abs(hz - otherHz) <= maxError * otherHz;

const isHumFrequency = hz =>
  HUM_FREQUENCIES_HZ.some(humHz => isNear(hz, humHz, MAX_HUM_FREQUENCY_ERROR));

const isConstant = levelsDb =>
  Math.max(...levelsDb) - Math.min(...levelsDb) < MAX_HUM_LEVEL_RANGE_DB;

/**
 * Distinguishes mains hum from a string at the same pitch: the level of a plucked or bowed string
 * decays or fluctuates, and that of hum is constant.
 * @returns {{appendHop: (hop: Float32Array) => void, detectHum: (hz: number) => boolean}}
 *   `detectHum` takes each frame's smoothed frequency, or 0 if there is none.
 */
export function createHumDetector() {
  const measureLevel = createLevelMeter(LEVEL_HOP_COUNT);
  let levelDb = -Infinity;
  let previousHz = 0;
  let noteLevelsDb = [];

  return {
    appendHop(hop) {
      levelDb = measureLevel(hop);
    },
    detectHum(hz) {
      if (!isNear(hz, previousHz, MAX_NOTE_FREQUENCY_ERROR)) {
        noteLevelsDb = [];
      }
      previousHz = hz;
      noteLevelsDb.push(levelDb);
      if (noteLevelsDb.length > HISTORY_FRAME_COUNT) {
        noteLevelsDb.shift();
      }
      return isHumFrequency(hz) && isConstant(noteLevelsDb);
    },
  };
}
