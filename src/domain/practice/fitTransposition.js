import {TRANSPOSE_RANGE_SEMITONES} from '../../constants/limits';
import {clamp} from '../math/clamp';

/** @typedef {{minMidi: number, maxMidi: number}} MidiRange */

/** Returns whether some transposition puts the whole melody inside the vocal range. */
export function canFitRange(melody, vocalRange) {
  return (
    melody.maxMidi - melody.minMidi <= vocalRange.maxMidi - vocalRange.minMidi
  );
}

/**
 * Returns 0 if the melody is already inside the vocal range, and otherwise the number of semitones
 * that centres it there.
 * @param {MidiRange} melody
 * @param {MidiRange | null} vocalRange
 */
export function fitTransposition(melody, vocalRange) {
  if (
    vocalRange === null ||
    (melody.minMidi >= vocalRange.minMidi &&
      melody.maxMidi <= vocalRange.maxMidi)
  ) {
    return 0;
  }
  const centerDistance =
    (vocalRange.minMidi +
      vocalRange.maxMidi -
      melody.minMidi -
      melody.maxMidi) /
    2;
  const {min, max} = TRANSPOSE_RANGE_SEMITONES;
  return clamp(Math.floor(centerDistance), min, max);
}
