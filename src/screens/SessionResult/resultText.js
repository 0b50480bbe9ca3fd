import {formatCount, formatSigned} from '../../domain/format/formatText';
import {formatNoteName} from '../../domain/pitch/noteNames';
import {
  CENTS_PER_SEMITONE,
  DEFAULT_A4_HZ,
} from '../../domain/pitch/pitchConversion';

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

/** Returns "+8¢", "58¢ flat", "Sang C3" or "Not sung". */
export function describeNoteDeviation({midi, cents, isHit}) {
  if (cents === null) {
    return 'Not sung';
  }
  if (Math.abs(cents) >= CENTS_PER_SEMITONE) {
    return `Sang ${formatNoteName(midi + Math.round(cents / CENTS_PER_SEMITONE))}`;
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
