import {computeMedian} from '../math/statistics';

// A frame further than this from the smoothed pitch is an outlier or the start of another note.
const MAX_DEVIATION_SEMITONES = 0.5;
const CONFIRMATION_FRAME_COUNT = 5;
const AVERAGED_FRAME_COUNT = 16;
const MAX_GAP_FRAME_COUNT = 8;

const isNear = (midi, otherMidi) =>
  Math.abs(midi - otherMidi) <= MAX_DEVIATION_SEMITONES;

/**
 * Steadies the needle with an exponential average. A new note is adopted at once when 5 consecutive
 * frames agree on it, and shorter outliers and dropouts are bridged.
 * @returns {(midi: number) => number} Takes each frame's fractional MIDI number and returns the
 *   smoothed one. Both are 0 if there is no pitch.
 */
export function createPitchSmoother() {
  let smoothedMidi = 0;
  let averagedCount = 0;
  let gapFrameCount = 0;
  let candidateMidis = [];

  function addCandidate(midi) {
    const isConsistent = midi > 0 && isNear(midi, candidateMidis[0]);
    candidateMidis = isConsistent ? [...candidateMidis, midi] : [midi];
    if (candidateMidis.length === CONFIRMATION_FRAME_COUNT) {
      smoothedMidi = computeMedian(candidateMidis);
      // The frames of the attack are the least accurate, so together they weigh as one.
      averagedCount = 1;
      gapFrameCount = 0;
    }
  }

  return function smoothPitch(midi) {
    if (smoothedMidi > 0 && isNear(midi, smoothedMidi)) {
      averagedCount = Math.min(averagedCount + 1, AVERAGED_FRAME_COUNT);
      smoothedMidi += (midi - smoothedMidi) / averagedCount;
      gapFrameCount = 0;
      candidateMidis = [];
      return smoothedMidi;
    }
    gapFrameCount += 1;
    addCandidate(midi);
    if (gapFrameCount > MAX_GAP_FRAME_COUNT) {
      smoothedMidi = 0;
    }
    return smoothedMidi;
  };
}
