import {computeMedian} from '../math/statistics';
import {convertHzToMidi} from './pitchConversion';
import {FRAME_INTERVAL_MS} from './pitchFrame';
import {segmentPitchRun} from './segmentPitchRun';

// 50 ms, the shortest note of a layer. Shorter segments are consonants and glides.
const MIN_NOTE_FRAME_COUNT = 5;
// The median of a long note is taken over evenly spaced frames, which bounds the cost of sorting.
const MAX_MEDIAN_FRAME_COUNT = 25;

/**
 * @typedef {object} TranscribedNote
 * @property {number} startMs On the frames' clock.
 * @property {number} durationMs At least 50.
 * @property {number} midi Integer.
 */

/** @returns {{startMs: number, midiValues: number[]}[]} The runs of consecutive voiced frames. */
function findVoicedRuns(frames, a4Hz) {
  const frameCount = frames.length;
  const runs = [];
  let midiValues = null;
  for (let index = 0; index < frameCount; index++) {
    const {tMs, hz} = frames[index];
    if (hz === 0) {
      midiValues = null;
      continue;
    }
    if (midiValues === null) {
      midiValues = [];
      runs.push({startMs: tMs, midiValues});
    }
    midiValues.push(convertHzToMidi(hz, a4Hz));
  }
  return runs;
}

function findSegmentMidi(midiValues, {startIndex, endIndex}) {
  const stride = Math.ceil((endIndex - startIndex) / MAX_MEDIAN_FRAME_COUNT);
  const sampledValues = [];
  for (let index = startIndex; index < endIndex; index += stride) {
    sampledValues.push(midiValues[index]);
  }
  return Math.round(computeMedian(sampledValues));
}

function transcribeRun({startMs, midiValues}) {
  const notes = [];
  // A note includes the glide that leads to it.
  let nextStartMs = startMs;
  segmentPitchRun(midiValues)
    .filter(
      ({startIndex, endIndex}) => endIndex - startIndex >= MIN_NOTE_FRAME_COUNT,
    )
    .forEach(segment => {
      const midi = findSegmentMidi(midiValues, segment);
      // Adjacent segments that round to one semitone are a single drifting note.
      if (notes[notes.length - 1]?.midi !== midi) {
        notes.push({startMs: nextStartMs, durationMs: 0, midi});
      }
      const note = notes[notes.length - 1];
      nextStartMs = startMs + segment.endIndex * FRAME_INTERVAL_MS;
      note.durationMs = nextStartMs - note.startMs;
    });
  return notes;
}

/**
 * Transcribes monophonic singing, in time linear in the number of frames.
 * @param {import('./pitchFrame').PitchFrame[]} frames Consecutive.
 * @param {{a4Hz: number}} options
 * @returns {TranscribedNote[]} Sorted, and not overlapping.
 */
export function transcribeNotes(frames, {a4Hz}) {
  return findVoicedRuns(frames, a4Hz)
    .filter(({midiValues}) => midiValues.length >= MIN_NOTE_FRAME_COUNT)
    .flatMap(transcribeRun);
}
