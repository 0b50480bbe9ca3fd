import {LAYER_LIMITS} from '../layers/layerRules';

export const BEATS_PER_BAR = 4;
export const DEFAULT_STEPS_PER_BEAT = 4;
export const FINE_STEPS_PER_BEAT = 16;

/**
 * @typedef {object} SnapGrid
 * @property {number} beatMs
 * @property {number} stepMs Not rounded, so that the error does not accumulate along a layer.
 * @property {number} minDurationMs The fewest whole steps that make a valid note.
 */

export const getBeatMs = tempoBpm => 60_000 / tempoBpm;

/** @returns {SnapGrid} */
export function createSnapGrid(tempoBpm, stepsPerBeat) {
  const beatMs = getBeatMs(tempoBpm);
  const stepMs = beatMs / stepsPerBeat;
  const minStepCount = Math.ceil(LAYER_LIMITS.minNoteDurationMs / stepMs);
  const minDurationMs = Math.max(
    LAYER_LIMITS.minNoteDurationMs,
    Math.floor(minStepCount * stepMs),
  );
  return {beatMs, stepMs, minDurationMs};
}

/** Returns the grid point nearest to `timeMs`, in whole milliseconds. */
export function snapTime({stepMs}, timeMs) {
  return Math.round(Math.round(timeMs / stepMs) * stepMs);
}
