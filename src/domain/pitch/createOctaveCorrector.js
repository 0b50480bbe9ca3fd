import {computeMedian} from '../math/statistics';

const LOOK_AHEAD_FRAME_COUNT = 3;
const CONTEXT_FRAME_COUNT = 2 * LOOK_AHEAD_FRAME_COUNT + 1;
// About 9 semitones: no voice moves this far and back within the context.
const MAX_FREQUENCY_RATIO = 1.7;

function isJump(hz, otherHz) {
  return (
    otherHz > 0 &&
    (hz > otherHz * MAX_FREQUENCY_RATIO || otherHz > hz * MAX_FREQUENCY_RATIO)
  );
}

function correctFrequency(hz, contextHz) {
  if (hz === 0 || !contextHz.some(otherHz => isJump(hz, otherHz))) {
    return hz;
  }
  const voicedHz = contextHz.filter(otherHz => otherHz > 0);
  // An odd count makes the median a measured value, not the mean of two octaves.
  const medianHz = computeMedian(
    voicedHz.length % 2 === 1 ? voicedHz : [...voicedHz, hz],
  );
  return isJump(hz, medianHz) ? medianHz : hz;
}

/**
 * Replaces isolated octave jumps with the local median. Other frames pass unchanged, because
 * smoothing them would reduce vibrato.
 * @returns {(hz: number) => number | null} Takes each frame's frequency and returns the corrected
 *   frequency of the frame 3 calls earlier, or null for the first 3 calls.
 */
export function createOctaveCorrector() {
  const contextHz = new Array(LOOK_AHEAD_FRAME_COUNT).fill(0);

  return function correctOctave(hz) {
    contextHz.push(hz);
    if (contextHz.length < CONTEXT_FRAME_COUNT) {
      return null;
    }
    const correctedHz = correctFrequency(
      contextHz[LOOK_AHEAD_FRAME_COUNT],
      contextHz,
    );
    contextHz.shift();
    return correctedHz;
  };
}
