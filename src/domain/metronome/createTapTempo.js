import {clamp} from '../math/clamp';
import {computeMean} from '../math/statistics';
import {BPM_RANGE} from './metronomeSetup';

const MAX_INTERVAL_COUNT = 6;
// Slightly over one beat at the minimum tempo.
const TIMEOUT_MS = 3300;
// An interval that differs from the mean by more than this factor starts a new series.
const MAX_INTERVAL_RATIO = 1.5;

/**
 * @returns {(timeMs: number) => number | null} Takes the time of each tap and returns the mean
 *   tempo of the recent taps, or null for the first tap of a series.
 */
export function createTapTempo() {
  let previousTapMs = -Infinity;
  let intervalsMs = [];

  return function registerTap(timeMs) {
    const intervalMs = timeMs - previousTapMs;
    const ratio = intervalMs / (computeMean(intervalsMs) ?? intervalMs);
    previousTapMs = timeMs;
    if (intervalMs > TIMEOUT_MS || ratio > MAX_INTERVAL_RATIO) {
      intervalsMs = [];
      return null;
    }
    intervalsMs =
      ratio < 1 / MAX_INTERVAL_RATIO
        ? [intervalMs]
        : [...intervalsMs, intervalMs].slice(-MAX_INTERVAL_COUNT);
    const bpm = Math.round(60_000 / computeMean(intervalsMs));
    return clamp(bpm, BPM_RANGE.min, BPM_RANGE.max);
  };
}
