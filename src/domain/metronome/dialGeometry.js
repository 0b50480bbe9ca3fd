import {clamp} from '../math/clamp';
import {BPM_RANGE} from './metronomeSetup';

const SWEEP_DEGREES = 280;
const SPAN_BPM = BPM_RANGE.max - BPM_RANGE.min;

/** Returns the dial's angle for `bpm`, in degrees clockwise from the top. */
export function convertBpmToDegrees(bpm) {
  return ((bpm - BPM_RANGE.min) / SPAN_BPM - 0.5) * SWEEP_DEGREES;
}

/** Returns the tempo at a point relative to the dial's centre, with `y` increasing downwards. */
export function convertPointToBpm({x, y}) {
  const degrees = (Math.atan2(x, -y) * 180) / Math.PI;
  const fraction = clamp(degrees / SWEEP_DEGREES + 0.5, 0, 1);
  return Math.round(BPM_RANGE.min + fraction * SPAN_BPM);
}

/** Returns the tempo for a drag to `point`. A drag across the dial's gap stays at its end. */
export function getDraggedBpm(point, previousBpm) {
  const bpm = convertPointToBpm(point);
  if (Math.abs(bpm - previousBpm) <= SPAN_BPM / 2) {
    return bpm;
  }
  return bpm > previousBpm ? BPM_RANGE.min : BPM_RANGE.max;
}
