import {computeMedian} from '../math/statistics';
import {MAX_ONSET_MS} from '../scoring/scoreNote';

const MIN_NOTE_COUNT = 8;
const MIN_SUBSET_NOTE_COUNT = 4;
const MIN_AGREEING_SHARE = 0.7;
const MIN_BIAS_CENTS = 15;
const MIN_DRIFT_CENTS = 18;
const MIN_LEAP_SEMITONES = 4;
const MIN_LATE_ONSET_MS = 180;
const MIN_LEAP_CENTS = 20;
const MIN_DISTANT_CENTS = 80;
// A note further from its target is another note, which says nothing about intonation.
const MAX_INTONATION_CENTS = 100;
const MIN_WRONG_NOTE_SHARE = 0.5;

/**
 * @typedef {object} Diagnosis
 * @property {'distantPitch' | 'wrongNotes' | 'flatOnLeaps' | 'drift' | 'bias' | 'lateOnset'} errorPattern
 * @property {number} amount The median in signed cents, but milliseconds for 'lateOnset' and a note
 *   count for 'wrongNotes'.
 * @property {number} [noteIndex] The layer note that shows the pattern most clearly.
 */

/** Returns the median of `values` if enough of them reach `threshold` in its direction, else null. */
function findConsistentMedian(values, threshold, minCount) {
  if (values.length < minCount) {
    return null;
  }
  const median = computeMedian(values);
  const agreeingCount = values.filter(
    value => value * Math.sign(median) >= threshold / 2,
  ).length;
  return Math.abs(median) >= threshold &&
    agreeingCount >= MIN_AGREEING_SHARE * values.length
    ? median
    : null;
}

const listCents = notes => notes.map(({cents}) => cents);
const isNearTarget = ({cents}) => Math.abs(cents) <= MAX_INTONATION_CENTS;

function findLowestNote(notes, getValue) {
  return notes.reduce((lowest, note) =>
    getValue(note) < getValue(lowest) ? note : lowest,
  );
}

function detectDistantPitch(sungNotes) {
  const amount = computeMedian(listCents(sungNotes));
  const agreeingCount = sungNotes.filter(
    ({cents}) => Math.abs(cents - amount) < MAX_INTONATION_CENTS,
  ).length;
  const isSupported =
    agreeingCount >= MIN_SUBSET_NOTE_COUNT &&
    agreeingCount >= MIN_AGREEING_SHARE * sungNotes.length &&
    Math.abs(amount) >= MIN_DISTANT_CENTS;
  return isSupported && {errorPattern: 'distantPitch', amount};
}

function detectWrongNotes(sungNotes) {
  const amount = sungNotes.filter(note => !isNearTarget(note)).length;
  const isSupported =
    amount >= MIN_SUBSET_NOTE_COUNT &&
    amount >= MIN_WRONG_NOTE_SHARE * sungNotes.length;
  return isSupported && {errorPattern: 'wrongNotes', amount};
}

function detectFlatLeaps(sungNotes) {
  const leaps = sungNotes.filter(
    note => note.intervalSemitones >= MIN_LEAP_SEMITONES,
  );
  const others = sungNotes.filter(
    note => note.intervalSemitones < MIN_LEAP_SEMITONES,
  );
  const amount = findConsistentMedian(
    listCents(leaps),
    MIN_LEAP_CENTS,
    MIN_SUBSET_NOTE_COUNT,
  );
  const isSpecificToLeaps =
    amount < 0 && amount <= computeMedian(listCents(others)) - MIN_BIAS_CENTS;
  return (
    isSpecificToLeaps && {
      errorPattern: 'flatOnLeaps',
      amount,
      noteIndex: findLowestNote(leaps, note => note.cents).noteIndex,
    }
  );
}

function detectDrift(sungNotes) {
  const longNotes = sungNotes.filter(note => note.driftCents !== null);
  const drifts = longNotes.map(note => note.driftCents);
  const amount = findConsistentMedian(
    drifts,
    MIN_DRIFT_CENTS,
    MIN_SUBSET_NOTE_COUNT,
  );
  return (
    amount && {
      errorPattern: 'drift',
      amount,
      noteIndex: findLowestNote(
        longNotes,
        note => -Math.sign(amount) * note.driftCents,
      ).noteIndex,
    }
  );
}

function detectBias(sungNotes) {
  const amount = findConsistentMedian(
    listCents(sungNotes),
    MIN_BIAS_CENTS,
    MIN_NOTE_COUNT,
  );
  return amount && {errorPattern: 'bias', amount};
}

function detectLateOnsets(sungNotes) {
  // A note that was never in tune has a pitch error, not a late onset.
  const onsetsMs = sungNotes
    .filter(note => note.isHit)
    .map(note => note.onsetMs ?? MAX_ONSET_MS);
  const amount = findConsistentMedian(
    onsetsMs,
    MIN_LATE_ONSET_MS,
    MIN_NOTE_COUNT,
  );
  return amount && {errorPattern: 'lateOnset', amount};
}

// A pattern precedes those that it can cause: drift lowers long notes, which leaps often reach.
const INTONATION_DETECTORS = [
  detectDrift,
  detectFlatLeaps,
  detectBias,
  detectLateOnsets,
];

/**
 * Finds the one error pattern that enough notes of a melody session support.
 * @param {import('../scoring/scoreNote').NoteScore[]} noteScores
 * @returns {Diagnosis | null}
 */
export function diagnoseSession(noteScores) {
  const sungNotes = noteScores
    .map((note, index) => ({
      ...note,
      intervalSemitones: note.midi - (noteScores[index - 1] ?? note).midi,
    }))
    .filter(({cents}) => cents !== null);
  const nearNotes = sungNotes.filter(isNearTarget);
  const diagnoses = [
    detectDistantPitch(sungNotes),
    detectWrongNotes(sungNotes),
    ...INTONATION_DETECTORS.map(detect => detect(nearNotes)),
  ];
  return diagnoses.find(Boolean) ?? null;
}
