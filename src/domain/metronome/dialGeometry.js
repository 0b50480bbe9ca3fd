import {clamp} from '../math/clamp';
import {BPM_RANGE} from './metronomeSetup';

/** The radius of the face inside the scale, as a fraction of the dial's. */
export const FACE_RADIUS_RATIO = 0.71;

const SWEEP_DEGREES = 280;
// The knob extends this far past each end of the scale.
const KNOB_OVERHANG_DEGREES = 12;
const SPAN_BPM = BPM_RANGE.max - BPM_RANGE.min;

/** Returns the dial's angle for `bpm`, in degrees clockwise from the top. */
export function convertBpmToDegrees(bpm) {
  return ((bpm - BPM_RANGE.min) / SPAN_BPM - 0.5) * SWEEP_DEGREES;
}

const getDegrees = ({x, y}) => (Math.atan2(x, -y) * 180) / Math.PI;

/**
 * @typedef {{x: number, y: number}} DialPoint Relative to the dial's centre, in dial radii, with `y`
 *   increasing downwards.
 */

/** @param {DialPoint} point */
export function convertPointToBpm(point) {
  const fraction = clamp(getDegrees(point) / SWEEP_DEGREES + 0.5, 0, 1);
  return Math.round(BPM_RANGE.min + fraction * SPAN_BPM);
}

/** @param {DialPoint} point */
export function isOnScale(point) {
  return (
    Math.hypot(point.x, point.y) >= FACE_RADIUS_RATIO &&
    Math.abs(getDegrees(point)) <= SWEEP_DEGREES / 2 + KNOB_OVERHANG_DEGREES
  );
}
