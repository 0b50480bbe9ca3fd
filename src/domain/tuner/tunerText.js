import {formatSigned} from '../format/formatText';
import {getOctave, getPitchClassName, isSharpNote} from '../pitch/noteNames';

const STATUS_LABELS = {
  flat: 'Tune up',
  sharp: 'Tune down',
  settling: 'Hold it',
  inTune: 'In tune',
  stale: 'Play again',
};

/** Returns the name of `midi` without its octave, as the players of `tuning` spell it. */
export function spellPitchClass(midi, tuning) {
  return tuning.usesFlats && isSharpNote(midi)
    ? `${getPitchClassName(midi + 1)}♭`
    : getPitchClassName(midi);
}

/** Returns a name such as "D3" or "E♭2". */
export function spellNote(midi, tuning) {
  return `${spellPitchClass(midi, tuning)}${getOctave(midi)}`;
}

/** Returns "E A D G B E", or an empty string in chromatic mode. */
export function formatStrings(tuning) {
  return tuning.stringMidis
    .map(midi => spellPitchClass(midi, tuning))
    .join(' ');
}

export const formatHz = hz => `${hz.toFixed(1)} Hz`;

/** Returns "−13¢ · Tune up". */
export function formatDeviation({cents, status}) {
  return `${formatSigned(cents)}¢ · ${STATUS_LABELS[status]}`;
}

/** Returns "145.7 Hz · target 146.8 Hz", after the detected note if that is not the target. */
export function formatFrequencies(
  {hz, nearestMidi, targetMidi, targetHz},
  tuning,
) {
  const frequencies = `${formatHz(hz)} · target ${formatHz(targetHz)}`;
  return nearestMidi === targetMidi
    ? frequencies
    : `Hearing ${spellNote(nearestMidi, tuning)} · ${frequencies}`;
}

/** Returns "D3, Tune up": a summary that changes seldom enough to be announced. */
export function formatAnnouncement({targetMidi, status}, tuning) {
  return `${spellNote(targetMidi, tuning)}, ${STATUS_LABELS[status]}`;
}
