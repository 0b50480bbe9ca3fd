import {describeOctaveShift} from '../../domain/coaching/describeOctaveShift';
import {formatCount, formatSigned} from '../../domain/format/formatText';
import {findWordAt} from '../../domain/layers/splitPhrases';
import {formatNoteName} from '../../domain/pitch/noteNames';
import {
  CENTS_PER_SEMITONE,
  DEFAULT_A4_HZ,
} from '../../domain/pitch/pitchConversion';

const ACCURACY_HEADLINES = [
  [85, 'Beautifully in tune'],
  [65, 'Mostly in tune'],
  [40, 'Getting there'],
  [0, 'Keep practising'],
];
const CLOSE_TO_BEST_PCT = 3;

/** @param {ReturnType<import('../../domain/coaching/compareWithEarlier').compareWithEarlier>} comparison */
export function getHeadline(session, comparison) {
  if (session.scoredFrameCount === 0) {
    return 'No singing detected';
  }
  if (session.octaveShiftSemitones !== 0) {
    return 'Right tune, other octave';
  }
  if (comparison?.standing === 'first') {
    return 'Your first score';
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

/** Returns the one sentence under the headline. */
export function getAdvice(session, diagnosis, snapshot) {
  const isFreeMode = session.layerId === null;
  if (session.scoredFrameCount === 0) {
    return isFreeMode
      ? 'Pitchline heard no clear pitch. Move closer and hold each note.'
      : 'Pitchline heard no pitch during the notes. Move closer and sing after the count-in.';
  }
  if (session.octaveShiftSemitones !== 0) {
    return `You sang ${describeOctaveShift(session.octaveShiftSemitones)} than the melody, which is why the score is low.`;
  }
  if (isFreeMode) {
    return 'Free practice is scored against the nearest note, which is easier than a melody.';
  }
  return diagnosis
    ? describeDiagnosis(diagnosis, snapshot)
    : `You were within ${session.toleranceCents} cents of the melody for ${Math.round(session.accuracyPct)}% of your singing.`;
}

export function describeChange(changePct) {
  return changePct === 0
    ? 'Same as last time'
    : `${changePct > 0 ? 'Up' : 'Down'} ${Math.abs(changePct)} since last time`;
}

/** Lists what the session was scored against, leaving out the defaults. */
export function describeConditions(snapshot) {
  return [
    `±${snapshot.toleranceCents} cents`,
    snapshot.speedPct !== 100 && `${snapshot.speedPct / 100}× speed`,
    snapshot.transposeSemitones !== 0 &&
      `Key ${formatSigned(snapshot.transposeSemitones)}`,
    snapshot.loop && 'Loop',
    snapshot.a4Hz !== DEFAULT_A4_HZ && `A4 ${snapshot.a4Hz} Hz`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns "+8¢", "58¢ flat" or "Not sung". */
export function describeNoteDeviation({cents, isHit}) {
  if (cents === null) {
    return 'Not sung';
  }
  return isHit
    ? `${formatSigned(cents)}¢`
    : `${Math.round(Math.abs(cents))}¢ ${cents < 0 ? 'flat' : 'sharp'}`;
}

/** Returns one sentence for each figure of the result. */
export function listExplanations(session, missedOnsetCount) {
  const {toleranceCents} = session;
  const isFreeMode = session.layerId === null;
  const misses =
    missedOnsetCount > 0
      ? `; ${formatCount(missedOnsetCount, 'note')} took longer and counted as missed`
      : '';
  return [
    {
      icon: 'bullseye-arrow',
      title: 'Accuracy',
      subtitle: isFreeMode
        ? `The share of your singing within ${toleranceCents} cents of the nearest note, where even random pitch scores ${2 * toleranceCents}%.`
        : `The share of your singing that was within ${toleranceCents} cents of the melody, where 100 cents is one semitone.`,
    },
    {
      icon: 'sine-wave',
      title: 'Vibrato',
      subtitle:
        'How many times a second, and how far, your pitch swings on notes held for 0.6 seconds or more.',
    },
    {
      icon: 'timer-outline',
      title: 'Onset',
      subtitle: isFreeMode
        ? 'How quickly you reach each note, which needs a melody to measure.'
        : `The average time you took to reach a note, up to half a second${misses}.`,
    },
    {
      icon: 'check-circle-outline',
      title: 'Notes hit',
      subtitle:
        'The notes whose centre was in tune, out of all the notes in this take.',
    },
  ];
}
