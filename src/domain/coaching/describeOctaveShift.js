import {SEMITONES_PER_OCTAVE} from '../pitch/pitchConversion';

/** Returns "an octave lower" or "2 octaves higher". */
export function describeOctaveShift(shiftSemitones) {
  const octaveCount = Math.abs(shiftSemitones) / SEMITONES_PER_OCTAVE;
  const distance = octaveCount === 1 ? 'an octave' : `${octaveCount} octaves`;
  return `${distance} ${shiftSemitones < 0 ? 'lower' : 'higher'}`;
}
