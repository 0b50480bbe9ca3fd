import {describeOctaveShift} from '../../domain/coaching/describeOctaveShift';
import {formatCount} from '../../domain/format/formatText';
import {findWordAt} from '../../domain/layers/lyrics';
import {formatNoteName} from '../../domain/pitch/noteNames';
import {CENTS_PER_SEMITONE} from '../../domain/pitch/pitchConversion';

const ACCURACY_HEADLINES = [
  [85, 'Beautifully in tune'],
  [65, 'Mostly in tune'],
  [40, 'Getting there'],
  [0, 'Keep practising'],
];
const CLOSE_TO_BEST_PCT = 3;

const COVERAGE_HEADLINES = {
  silent: 'No singing detected',
  brief: 'A very short take',
  sparse: 'Most notes were not heard',
};

/**
 * @typedef {object} Coaching
 * @property {ReturnType<import('../../domain/coaching/assessCoverage').assessCoverage>} coverage
 * @property {ReturnType<import('../../domain/coaching/compareWithEarlier').compareWithEarlier>} comparison
 * @property {import('../../domain/coaching/diagnoseSession').Diagnosis | null} diagnosis
 */

/** @param {Coaching} coaching */
export function getHeadline(session, {coverage, comparison}) {
  if (session.octaveShiftSemitones !== 0) {
    return 'Right tune, other octave';
  }
  if (coverage.level !== 'sufficient') {
    return COVERAGE_HEADLINES[coverage.level];
  }
  if (comparison?.standing === 'first') {
    return 'Your score to beat';
  }
  if (comparison?.standing === 'best') {
    return 'Your best take yet';
  }
  if (
    comparison &&
    comparison.bestPct - Math.round(session.accuracyPct) <= CLOSE_TO_BEST_PCT
  ) {
    return 'Close to your best';
  }
  if (comparison?.changePct > 0) {
    return 'Better than last time';
  }
  return ACCURACY_HEADLINES.find(
    ([minPct]) => session.accuracyPct >= minPct,
  )[1];
}

function describeDiagnosis(
  {errorPattern, amount, noteIndex},
  {notes, transposeSemitones},
) {
  const size = Math.round(Math.abs(amount));
  const direction = amount < 0 ? 'flat' : 'sharp';
  const nameNote = () => {
    const word = findWordAt(notes, noteIndex);
    return word
      ? `“${word}”`
      : formatNoteName(notes[noteIndex].midi + transposeSemitones);
  };

  switch (errorPattern) {
    case 'distantPitch':
      return `You sang about ${formatCount(Math.round(size / CENTS_PER_SEMITONE), 'semitone')} ${amount < 0 ? 'below' : 'above'} the melody. Listen to it first, or change the key.`;
    case 'wrongNotes':
      return `${formatCount(size, 'note')} were over a semitone from the melody. Listen to it first, then try it slower.`;
    case 'flatOnLeaps':
      return `You land flat on leaps up. Aim a touch higher on ${nameNote()}.`;
    case 'drift':
      return `Your long notes drift ${direction}. Keep the breath steady to the end of ${nameNote()}.`;
    case 'bias':
      return `You were about ${size} cents ${direction} overall. Aim a little ${amount < 0 ? 'higher' : 'lower'}.`;
    default:
      return `You reach notes about ${size} ms late. Breathe earlier, and think the pitch before it is due.`;
  }
}

/**
 * Returns the advice under the headline.
 * @param {Coaching} coaching
 */
export function getAdvice(session, {coverage, diagnosis}, snapshot) {
  const isFreeMode = session.layerId === null;
  if (coverage.level === 'silent') {
    return isFreeMode
      ? 'Pitchline heard no clear pitch. Move closer and hold each note.'
      : 'Pitchline heard no pitch during the notes. Move closer and sing after the count-in.';
  }
  if (session.octaveShiftSemitones !== 0) {
    return `You sang ${describeOctaveShift(session.octaveShiftSemitones)} than the melody, which is why the score is low.`;
  }
  if (coverage.level === 'brief') {
    return 'The score rests on less than a second of singing. Sing for longer to get a fair one.';
  }
  if (coverage.level === 'sparse') {
    return `The score covers only the ${coverage.sungNoteCount} of ${session.noteCount} notes that Pitchline heard. Move closer and sing each one.`;
  }
  if (isFreeMode) {
    return 'Free practice is scored against the nearest note, which is easier than a melody.';
  }
  return diagnosis
    ? describeDiagnosis(diagnosis, snapshot)
    : `You were within ${session.toleranceCents} cents of the melody for ${Math.round(session.accuracyPct)}% of your singing.`;
}

/** Says why a melody session with singing is not compared with earlier ones. */
export function describeIneligibility({speedPct}) {
  return speedPct < 100
    ? 'Slower takes do not set a best'
    : 'Sing half the song to set a best';
}

export function describeChange(changePct) {
  return changePct === 0
    ? 'Same as last time'
    : `${changePct > 0 ? 'Up' : 'Down'} ${Math.abs(changePct)} since last time`;
}
