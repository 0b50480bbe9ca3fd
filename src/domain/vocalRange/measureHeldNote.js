import {LAYER_LIMITS} from '../layers/layerRules';
import {clamp} from '../math/clamp';
import {computeMedian} from '../math/statistics';

// A note is held if it fills 1.5 of the last 2 seconds. The rest may be breaths and octave errors.
const WINDOW_FRAME_COUNT = 200;
const REQUIRED_FRAME_COUNT = 150;
const CURRENT_PITCH_FRAME_COUNT = 50;
// Wide enough for vibrato, and too narrow for a glide to fill the window.
const MAX_DEVIATION_SEMITONES = 1;

/**
 * Measures the note that is being sung at the end of a curve.
 * @param {import('../pitch/createPitchCurve').PitchCurve} curve
 * @returns {{midi: number, heldFraction: number} | null} `midi` is an integer in a layer's pitch
 *   range, and `heldFraction` reaches 1 when the note counts. Null if nothing is being sung.
 */
export function measureHeldNote(curve) {
  const recentMidis = curve
    .slice(-CURRENT_PITCH_FRAME_COUNT)
    .filter(midi => midi > 0);
  if (recentMidis.length < CURRENT_PITCH_FRAME_COUNT / 2) {
    return null;
  }
  const currentMidi = computeMedian(recentMidis);
  const heldMidis = curve
    .slice(-WINDOW_FRAME_COUNT)
    .filter(midi => Math.abs(midi - currentMidi) <= MAX_DEVIATION_SEMITONES);
  if (heldMidis.length === 0) {
    return null;
  }
  const {minMidi, maxMidi} = LAYER_LIMITS;
  return {
    midi: clamp(Math.round(computeMedian(heldMidis)), minMidi, maxMidi),
    heldFraction: Math.min(1, heldMidis.length / REQUIRED_FRAME_COUNT),
  };
}
