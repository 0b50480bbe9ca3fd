import {LATENCY_RANGE_MS} from '../../constants/limits';
import {clamp} from '../math/clamp';
import {computeMedian} from '../math/statistics';
import {CALIBRATION_CLICKS, CLICK_INTERVAL_MS} from './calibrationClicks';

/**
 * @typedef {'tooFewClaps' | 'tooNoisy' | 'inconsistent' | 'outOfRange'} CalibrationFailure
 * @typedef {{latencyMs: number} | {failure: CalibrationFailure}} CalibrationResult
 */

// A clap belongs to a click from this long before it until this long before the next.
const MAX_EARLY_MS = 150;
const MIN_CONSISTENT_CLAP_COUNT = 6;
const MAX_DEVIATION_MS = 40;
const MAX_EXTRA_SOUND_COUNT = 3;
// People clap slightly ahead of a beat, so a median this far out of range is clamped, not refused.
const RANGE_MARGIN_MS = 60;

const MEASURED_CLICKS = CALIBRATION_CLICKS.filter(
  ({kind}) => kind === 'measured',
);

/** The end of the last click's interval, from the first click. */
export const CALIBRATION_DURATION_MS =
  CALIBRATION_CLICKS.length * CLICK_INTERVAL_MS - MAX_EARLY_MS;

/**
 * @param {number[]} clapTimesMs From the scheduled time of the first click, in ascending order.
 * @returns {number[][]} For each measured click, the delays of the claps that belong to it.
 */
export function groupClapDelays(clapTimesMs) {
  return MEASURED_CLICKS.map(click =>
    clapTimesMs
      .map(timeMs => timeMs - click.timeMs)
      .filter(
        delayMs =>
          delayMs >= -MAX_EARLY_MS &&
          delayMs < CLICK_INTERVAL_MS - MAX_EARLY_MS,
      ),
  );
}

/**
 * Returns the median delay of each click's first clap, or the reason to refuse the run.
 * @param {number[]} clapTimesMs As for `groupClapDelays`.
 * @returns {CalibrationResult}
 */
export function estimateLatency(clapTimesMs) {
  const groups = groupClapDelays(clapTimesMs).filter(group => group.length > 0);
  if (groups.length < MIN_CONSISTENT_CLAP_COUNT) {
    return {failure: 'tooFewClaps'};
  }
  if (groups.flat().length - groups.length > MAX_EXTRA_SOUND_COUNT) {
    return {failure: 'tooNoisy'};
  }

  const delaysMs = groups.map(([firstDelayMs]) => firstDelayMs);
  const medianMs = computeMedian(delaysMs);
  const consistentDelaysMs = delaysMs.filter(
    delayMs => Math.abs(delayMs - medianMs) <= MAX_DEVIATION_MS,
  );
  if (consistentDelaysMs.length < MIN_CONSISTENT_CLAP_COUNT) {
    return {failure: 'inconsistent'};
  }

  const latencyMs = clamp(medianMs, LATENCY_RANGE_MS.min, LATENCY_RANGE_MS.max);
  return Math.abs(medianMs - latencyMs) > RANGE_MARGIN_MS
    ? {failure: 'outOfRange'}
    : {latencyMs: Math.round(latencyMs)};
}
