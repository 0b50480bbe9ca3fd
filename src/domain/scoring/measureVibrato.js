import {computeMean, computeMedian} from '../math/statistics';
import {CENTS_PER_SEMITONE} from '../pitch/pitchConversion';
import {FRAME_INTERVAL_MS} from '../pitch/pitchFrame';
import {findExtrema} from './findExtrema';

const MIN_VIBRATO_NOTE_MS = 600;

const ATTACK_FRAME_COUNT = 8;
const RATE_RANGE_HZ = {min: 3, max: 9};
const EXTENT_RANGE_CENTS = {min: 10, max: 200};
// A turn of the curve smaller than this is jitter.
const MIN_SWING_CENTS = 10;
const MAX_HALF_CYCLE_RATIO = 2;
// Two overlapping cycles have four extrema, which about two periods of signal contain.
const MIN_CYCLE_COUNT = 2;
const MIN_COVERED_FRACTION = 0.25;
// A larger step between frames is a change of note or a detection error.
const MAX_STEP_SEMITONES = 1.5;
// The tracker averages the pitch over this time, which reduces the extent that it reports.
const TRACKER_INTEGRATION_S = 0.03;

/** Returns the longest run of voiced frames without a jump. */
function findLongestRun(midiValues) {
  let longest = {start: 0, end: 0};
  let start = 0;
  for (let index = 0; index < midiValues.length; index++) {
    if (midiValues[index] === 0) {
      start = index + 1;
    } else if (
      index > start &&
      Math.abs(midiValues[index] - midiValues[index - 1]) > MAX_STEP_SEMITONES
    ) {
      start = index;
    } else if (index + 1 - start > longest.end - longest.start) {
      longest = {start, end: index + 1};
    }
  }
  return midiValues.slice(longest.start, longest.end);
}

/** Returns the deviations in cents from the least-squares line through `midiValues`. */
function removeTrend(midiValues) {
  const count = midiValues.length;
  const centerIndex = (count - 1) / 2;
  const meanMidi = computeMean(midiValues);
  let covariance = 0;
  for (let index = 0; index < count; index++) {
    covariance += (index - centerIndex) * (midiValues[index] - meanMidi);
  }
  const slope = covariance / ((count * (count * count - 1)) / 12);
  return midiValues.map(
    (midi, index) =>
      CENTS_PER_SEMITONE * (midi - meanMidi - slope * (index - centerIndex)),
  );
}

/** Measures the cycle through three consecutive extrema. Returns null if it is not vibrato. */
function measureCycle(first, middle, last) {
  const rateHz = 1000 / ((last.position - first.position) * FRAME_INTERVAL_MS);
  const halfCycleRatio =
    (middle.position - first.position) / (last.position - middle.position);
  const phase = Math.PI * rateHz * TRACKER_INTEGRATION_S;
  // The mean of the outer extrema cancels any slope that is left.
  const peakToPeakCents = Math.abs(
    middle.value - (first.value + last.value) / 2,
  );
  const extentCents = peakToPeakCents / 2 / (Math.sin(phase) / phase);

  const isVibrato =
    rateHz >= RATE_RANGE_HZ.min &&
    rateHz <= RATE_RANGE_HZ.max &&
    extentCents >= EXTENT_RANGE_CENTS.min &&
    extentCents <= EXTENT_RANGE_CENTS.max &&
    Math.max(halfCycleRatio, 1 / halfCycleRatio) <= MAX_HALF_CYCLE_RATIO;
  return isVibrato ? {rateHz, extentCents} : null;
}

function findLongestCycleSequence(extrema) {
  let longest = [];
  let current = [];
  for (let index = 2; index < extrema.length; index++) {
    const cycle = measureCycle(
      extrema[index - 2],
      extrema[index - 1],
      extrema[index],
    );
    if (cycle === null) {
      current = [];
    } else if (current.push(cycle) > longest.length) {
      longest = current;
    }
  }
  return longest;
}

/**
 * @typedef {{rateHz: number, extentCents: number}} Vibrato `extentCents` is half the peak-to-peak value.
 */

/** @returns {Vibrato | null} The median rate and extent, or null if `vibratos` is empty. */
export function combineVibratos(vibratos) {
  return vibratos.length === 0
    ? null
    : {
        rateHz: computeMedian(vibratos.map(({rateHz}) => rateHz)),
        extentCents: computeMedian(
          vibratos.map(({extentCents}) => extentCents),
        ),
      };
}

/**
 * @param {import('../pitch/createPitchCurve').PitchCurve} midiValues The frames of one note.
 * @returns {Vibrato | null} Null if the note is too short or has no regular oscillation.
 */
export function measureVibrato(midiValues) {
  if (midiValues.length * FRAME_INTERVAL_MS < MIN_VIBRATO_NOTE_MS) {
    return null;
  }
  const sustain = findLongestRun(midiValues).slice(ATTACK_FRAME_COUNT);
  const cycles = findLongestCycleSequence(
    findExtrema(removeTrend(sustain), MIN_SWING_CENTS),
  );
  if (cycles.length < MIN_CYCLE_COUNT) {
    return null;
  }
  const vibrato = combineVibratos(cycles);
  const oscillationMs = (1000 * (cycles.length + 2)) / 2 / vibrato.rateHz;
  return oscillationMs >=
    MIN_COVERED_FRACTION * sustain.length * FRAME_INTERVAL_MS
    ? vibrato
    : null;
}
