// A rise of this much within the onset window is a new pluck or bow stroke.
const MIN_ONSET_RISE_DB = 4;
const ONSET_FRAME_COUNT = 6;
const MIN_DECAY_DB = 3;
// 2 dB per second, slower than a string decays, so that a softer sustained note ends the decay.
const PEAK_RELEASE_DB_PER_FRAME = 0.02;

/**
 * @returns {(levelDb: number) => boolean} Takes each frame's level and returns whether the note is
 *   decaying: it is well below its peak, with no onset since.
 */
export function createDecayDetector() {
  const recentLevelsDb = new Array(ONSET_FRAME_COUNT).fill(-Infinity);
  let peakDb = -Infinity;

  return function detectDecay(levelDb) {
    recentLevelsDb.push(levelDb);
    const isOnset = levelDb > recentLevelsDb.shift() + MIN_ONSET_RISE_DB;
    peakDb = isOnset
      ? levelDb
      : Math.max(levelDb, peakDb - PEAK_RELEASE_DB_PER_FRAME);
    return levelDb < peakDb - MIN_DECAY_DB;
  };
}
