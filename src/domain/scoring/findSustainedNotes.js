import {FRAME_INTERVAL_MS} from '../pitch/pitchFrame';
import {computeCenterPitch} from './scoreNote';

// At least one vibrato period, so that vibrato averages out of the comparison.
const MEAN_FRAME_COUNT = 25;
const MIN_SIDE_FRAME_COUNT = 15;
const MIN_STEP_SEMITONES = 0.7;
const MIN_NOTE_FRAME_COUNT = 20;

/** @returns {{start: number, end: number}[]} The index ranges of consecutive voiced frames. */
function findVoicedRuns(curve) {
  const frameCount = curve.length;
  const runs = [];
  let start = 0;
  for (let index = 0; index <= frameCount; index++) {
    if (index === frameCount || curve[index] === 0) {
      if (index - start >= MIN_NOTE_FRAME_COUNT) {
        runs.push({start, end: index});
      }
      start = index + 1;
    }
  }
  return runs;
}

/** Returns, for each index of `midiValues`, how far the mean pitch after it is from the mean before it. */
function measureSteps(midiValues) {
  const count = midiValues.length;
  const prefixSums = [0];
  midiValues.forEach((midi, index) =>
    prefixSums.push(prefixSums[index] + midi),
  );
  const getMean = (start, end) =>
    (prefixSums[end] - prefixSums[start]) / (end - start);

  return midiValues.map((_, index) =>
    index < MIN_SIDE_FRAME_COUNT || count - index < MIN_SIDE_FRAME_COUNT
      ? 0
      : Math.abs(
          getMean(index, Math.min(count, index + MEAN_FRAME_COUNT)) -
            getMean(Math.max(0, index - MEAN_FRAME_COUNT), index),
        ),
  );
}

/** Returns the indices at which the notes of a voiced run start, followed by its length. */
function findBoundaries(midiValues) {
  const steps = measureSteps(midiValues);
  const boundaries = [0];
  steps.forEach((step, index) => {
    if (
      step < MIN_STEP_SEMITONES ||
      step < steps[index - 1] ||
      step <= steps[index + 1]
    ) {
      return;
    }
    const previous = boundaries[boundaries.length - 1];
    if (index - previous >= MIN_NOTE_FRAME_COUNT || previous === 0) {
      boundaries.push(index);
    } else if (step > steps[previous]) {
      boundaries[boundaries.length - 1] = index;
    }
  });
  return [...boundaries, midiValues.length];
}

/**
 * Segments a free-mode curve into held notes, each targeting its nearest semitone. Unlike
 * transcription, it keeps a note with a wide vibrato whole and leaves out short notes.
 * @param {import('../pitch/createPitchCurve').PitchCurve} curve
 * @returns {Generator<import('../sessions/createTimeline').TargetNote>}
 */
export function* findSustainedNotes(curve) {
  let noteIndex = 0;
  for (const run of findVoicedRuns(curve)) {
    const midiValues = curve.slice(run.start, run.end);
    const boundaries = findBoundaries(midiValues);
    for (let index = 1; index < boundaries.length; index++) {
      const start = boundaries[index - 1];
      const end = boundaries[index];
      if (end - start >= MIN_NOTE_FRAME_COUNT) {
        yield {
          startMs: (run.start + start) * FRAME_INTERVAL_MS,
          durationMs: (end - start) * FRAME_INTERVAL_MS,
          midi: Math.round(computeCenterPitch(midiValues.slice(start, end))),
          lyric: null,
          noteIndex: noteIndex++,
          loopIteration: 0,
        };
      }
    }
  }
}
