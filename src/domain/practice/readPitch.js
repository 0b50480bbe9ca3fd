import {computeMedian} from '../math/statistics';
import {computeCents} from '../pitch/pitchConversion';
import {FRAME_INTERVAL_MS} from '../pitch/pitchFrame';

// The readout holds the last pitch across a consonant.
const HOLD_FRAME_COUNT = 20;
const MEDIAN_FRAME_COUNT = 7;

/**
 * @typedef {object} PitchReading
 * @property {number} midi The nearest semitone to the sung pitch.
 * @property {number} targetMidi The reference note that is due, or else `midi`.
 * @property {number} cents Rounded deviation from `targetMidi`.
 * @property {boolean} isInTune
 */

/**
 * Reads the pitch at the end of a curve.
 * @param {import('../pianoRoll/buildCurvePaths').CurveSource} source
 * @returns {PitchReading | null} Null if nothing is being sung.
 */
export function readPitch({curve, timeline, toleranceCents}) {
  const recentMidi = curve
    .slice(-HOLD_FRAME_COUNT)
    .filter(midi => midi > 0)
    .slice(-MEDIAN_FRAME_COUNT);
  if (recentMidi.length < MEDIAN_FRAME_COUNT) {
    return null;
  }
  const sungMidi = computeMedian(recentMidi);
  const timeMs = (curve.length - MEDIAN_FRAME_COUNT / 2) * FRAME_INTERVAL_MS;
  const midi = Math.round(sungMidi);
  const targetMidi = timeline?.getNotes(timeMs, timeMs + 1)[0]?.midi ?? midi;
  const cents = Math.round(computeCents(sungMidi, targetMidi));
  return {midi, targetMidi, cents, isInTune: Math.abs(cents) <= toleranceCents};
}
