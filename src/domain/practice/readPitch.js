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
  const firstIndex = Math.max(0, curve.length - HOLD_FRAME_COUNT);
  const voicedIndices = curve
    .slice(firstIndex)
    .map((_, offset) => firstIndex + offset)
    .filter(index => curve[index] > 0)
    .slice(-MEDIAN_FRAME_COUNT);
  if (voicedIndices.length < MEDIAN_FRAME_COUNT) {
    return null;
  }
  const sungMidi = computeMedian(voicedIndices.map(index => curve[index]));
  // A held pitch is compared with the note that was due when it was sung.
  const timeMs = computeMedian(voicedIndices) * FRAME_INTERVAL_MS;
  const midi = Math.round(sungMidi);
  const targetMidi = timeline?.getNotes(timeMs, timeMs + 1)[0]?.midi ?? midi;
  const cents = Math.round(computeCents(sungMidi, targetMidi));
  return {midi, targetMidi, cents, isInTune: Math.abs(cents) <= toleranceCents};
}
