import {FRAME_INTERVAL_MS} from '../pitch/pitchFrame';

export const IN_TUNE_CENTS = 5;
const IN_TUNE_DURATION_MS = 300;

// Wider and longer than the in-tune rule, because a hard pluck starts sharp.
const OUT_OF_TUNE_CENTS = 10;
const OUT_OF_TUNE_DURATION_MS = 600;

/**
 * @typedef {object} InTuneState
 * @property {boolean} isInTune The deviation has been within IN_TUNE_CENTS for the last 300 ms.
 * @property {number[]} tunedMidis The targets that were in tune and have not since been heard clearly
 *   out of tune. The array is replaced when it changes.
 * @property {number} confirmationCount Increases when a note comes into tune, but not again while it
 *   wavers around the limit.
 */

/**
 * @returns {{
 *   addFrame: (pitch: {targetMidi: number, cents: number} | null) => void,
 *   getState: () => InTuneState,
 * }} `pitch` is null for a frame without a signal.
 */
export function createInTuneDetector() {
  let targetMidi = null;
  let inTuneMs = 0;
  let outOfTuneMs = 0;
  let isConfirmed = false;
  let confirmationCount = 0;
  let tunedMidis = [];

  function confirmTarget() {
    isConfirmed = true;
    confirmationCount += 1;
    if (!tunedMidis.includes(targetMidi)) {
      tunedMidis = [...tunedMidis, targetMidi];
    }
  }

  function revokeTarget() {
    isConfirmed = false;
    tunedMidis = tunedMidis.filter(midi => midi !== targetMidi);
  }

  function addFrame(pitch) {
    if (pitch?.targetMidi !== targetMidi) {
      targetMidi = pitch?.targetMidi ?? null;
      inTuneMs = 0;
      outOfTuneMs = 0;
      isConfirmed = false;
    }
    if (pitch === null) {
      return;
    }
    const distanceCents = Math.abs(pitch.cents);
    inTuneMs =
      distanceCents <= IN_TUNE_CENTS ? inTuneMs + FRAME_INTERVAL_MS : 0;
    outOfTuneMs =
      distanceCents > OUT_OF_TUNE_CENTS ? outOfTuneMs + FRAME_INTERVAL_MS : 0;
    if (inTuneMs === IN_TUNE_DURATION_MS && !isConfirmed) {
      confirmTarget();
    } else if (outOfTuneMs === OUT_OF_TUNE_DURATION_MS) {
      revokeTarget();
    }
  }

  return {
    addFrame,
    getState: () => ({
      isInTune: inTuneMs >= IN_TUNE_DURATION_MS,
      tunedMidis,
      confirmationCount,
    }),
  };
}
