import {convertHzToMidi} from './pitchConversion';
import {FRAME_INTERVAL_MS} from './pitchFrame';

/**
 * Pitch as fractional MIDI numbers on a regular grid: index `i` is at `i * FRAME_INTERVAL_MS`, and 0
 * means unvoiced.
 * @typedef {number[]} PitchCurve
 */

/** Returns the index of the first frame at or after `timeMs`. */
export function getFrameIndex(timeMs) {
  return Math.max(0, Math.ceil(timeMs / FRAME_INTERVAL_MS));
}

/**
 * Appends frames to `curve`, moving them earlier by the latency.
 * @param {PitchCurve} curve
 * @param {import('./pitchFrame').PitchFrame[]} frames Consecutive, and following those in `curve`.
 * @param {{a4Hz: number, latencyMs: number}} options
 */
export function appendFrames(curve, frames, {a4Hz, latencyMs}) {
  const firstFrameMs = latencyMs - FRAME_INTERVAL_MS / 2;
  const frameCount = frames.length;
  for (let index = 0; index < frameCount; index++) {
    const {tMs, hz} = frames[index];
    if (tMs >= firstFrameMs) {
      curve.push(hz > 0 ? convertHzToMidi(hz, a4Hz) : 0);
    }
  }
}

/** @returns {PitchCurve} */
export function createPitchCurve(frames, options) {
  const curve = [];
  appendFrames(curve, frames, options);
  return curve;
}
