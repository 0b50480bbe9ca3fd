import {convertMsToSamples, convertSamplesToMs} from './audioFormat';

const WINDOW_MS = 500;
const MAX_JITTER_MS = 80;
const MAX_LAG_CHANGE_MS = 10;
const MIN_GAP_MS = 100;

/**
 * Detects dropped input by comparing the sample count with a monotonic clock. A busy JavaScript
 * thread also makes the count lag, but only until its queue drains, so a lag counts as a gap only
 * after it has been the same for two windows.
 * @returns {(sampleCount: number, nowMs: number) => number} Takes each chunk's length and arrival
 *   time, and returns the number of silent samples to insert before it.
 */
export function createGapDetector() {
  let deliveredMs = 0;
  let baselineLagMs = null;
  let windowStartMs = null;
  let previousMinLagMs = Infinity;
  let minLagMs = Infinity;
  let maxLagMs = -Infinity;

  return function detectGap(sampleCount, nowMs) {
    deliveredMs += convertSamplesToMs(sampleCount);
    const lagMs = nowMs - deliveredMs;
    windowStartMs ??= nowMs;
    minLagMs = Math.min(minLagMs, lagMs);
    maxLagMs = Math.max(maxLagMs, lagMs);
    if (nowMs - windowStartMs < WINDOW_MS) {
      return 0;
    }

    let gapMs = 0;
    const isSteady = Math.abs(minLagMs - previousMinLagMs) <= MAX_LAG_CHANGE_MS;
    if (isSteady && maxLagMs - minLagMs <= MAX_JITTER_MS) {
      gapMs = minLagMs - (baselineLagMs ?? minLagMs);
      // Updating the baseline also absorbs the slow drift between the two clocks.
      baselineLagMs = minLagMs;
    }
    previousMinLagMs = minLagMs;
    windowStartMs = null;
    minLagMs = Infinity;
    maxLagMs = -Infinity;
    return gapMs >= MIN_GAP_MS ? convertMsToSamples(gapMs) : 0;
  };
}
