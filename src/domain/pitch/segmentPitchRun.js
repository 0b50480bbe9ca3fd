// Candidate pitches are a quarter of a semitone apart, so that a singer need not be tuned to A4.
const LEVELS_PER_SEMITONE = 4;
const LEVEL_COUNT = 128 * LEVELS_PER_SEMITONE;
// A larger deviation costs no more, so that a glide or an octave error cannot pull a segment.
const MAX_ERROR_SEMITONES = 1.25;
// In squared semitones, summed over frames. A half cycle of a wide vibrato saves less than this.
const SEGMENT_PENALTY = 7;

/**
 * Returns, for each frame, the start index of the last segment in the best segmentation that ends there.
 * The score is the error saved against the cap, so a frame changes only the levels near its pitch.
 */
function findLastSegmentStarts(midiValues) {
  const frameCount = midiValues.length;
  const maxError = MAX_ERROR_SEMITONES * MAX_ERROR_SEMITONES;
  const levelRadius = MAX_ERROR_SEMITONES * LEVELS_PER_SEMITONE;
  const levelScores = new Float64Array(LEVEL_COUNT).fill(-Infinity);
  const levelStarts = new Int32Array(LEVEL_COUNT);
  const lastSegmentStarts = new Int32Array(frameCount);
  let bestScore = 0;
  let bestStart = 0;

  for (let index = 0; index < frameCount; index++) {
    const position = midiValues[index] * LEVELS_PER_SEMITONE;
    const newSegmentScore = bestScore - SEGMENT_PENALTY;
    const maxLevel = position + levelRadius;
    let level = Math.ceil(position - levelRadius);
    for (; level < maxLevel; level++) {
      let score = levelScores[level];
      if (score < newSegmentScore) {
        score = newSegmentScore;
        levelStarts[level] = index;
      }
      const error = (position - level) / LEVELS_PER_SEMITONE;
      score += maxError - error * error;
      levelScores[level] = score;
      if (score > bestScore) {
        bestScore = score;
        bestStart = levelStarts[level];
      }
    }
    lastSegmentStarts[index] = bestStart;
  }
  return lastSegmentStarts;
}

/**
 * Divides a run of voiced frames into segments of constant pitch, by dynamic programming in linear
 * time. It minimizes the capped squared error plus a penalty per segment.
 * @param {number[]} midiValues Fractional MIDI numbers, one per frame.
 * @returns {{startIndex: number, endIndex: number}[]} In order, covering the run. `endIndex` is exclusive.
 */
export function segmentPitchRun(midiValues) {
  const lastSegmentStarts = findLastSegmentStarts(midiValues);
  const segments = [];
  let endIndex = midiValues.length;
  while (endIndex > 0) {
    const startIndex = lastSegmentStarts[endIndex - 1];
    segments.push({startIndex, endIndex});
    endIndex = startIndex;
  }
  return segments.reverse();
}
