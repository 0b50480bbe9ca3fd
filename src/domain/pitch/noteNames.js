import {SEMITONES_PER_OCTAVE} from './pitchConversion';

const PITCH_CLASS_NAMES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');

/** Returns the name of an integer `midi` without its octave, such as "F♯". */
export function getPitchClassName(midi) {
  return PITCH_CLASS_NAMES[midi % SEMITONES_PER_OCTAVE];
}

/** Returns the octave in scientific pitch notation, where midi 60 is in octave 4. */
export function getOctave(midi) {
  return Math.floor(midi / SEMITONES_PER_OCTAVE) - 1;
}

export function isSharpNote(midi) {
  return getPitchClassName(midi).endsWith('♯');
}

/** Returns a name such as "A4" or "F♯3". */
export function formatNoteName(midi) {
  return `${getPitchClassName(midi)}${getOctave(midi)}`;
}

/** Returns a range such as "C4–G4". */
export function formatNoteRange(minMidi, maxMidi) {
  return minMidi === maxMidi
    ? formatNoteName(minMidi)
    : `${formatNoteName(minMidi)}–${formatNoteName(maxMidi)}`;
}
