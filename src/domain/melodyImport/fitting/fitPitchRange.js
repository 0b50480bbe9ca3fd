import {LAYER_LIMITS} from '../../layers/layerRules';
import {SEMITONES_PER_OCTAVE} from '../../pitch/pitchConversion';

const {minMidi, maxMidi} = LAYER_LIMITS;
// The smallest shift that fits the most notes wins.
const OCTAVE_SHIFTS = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5, -6, 6];

function foldIntoRange(midi) {
  const countOctaves = semitones =>
    Math.max(0, Math.ceil(semitones / SEMITONES_PER_OCTAVE));
  const octaves = countOctaves(minMidi - midi) - countOctaves(midi - maxMidi);
  return midi + octaves * SEMITONES_PER_OCTAVE;
}

const shiftMidi = (midi, octaves) => midi + octaves * SEMITONES_PER_OCTAVE;

function countOutliers(notes, octaves) {
  return notes.filter(note => {
    const midi = shiftMidi(note.midi, octaves);
    return midi < minMidi || midi > maxMidi;
  }).length;
}

/**
 * Moves the whole melody by octaves, which keeps its shape, and then the notes that still lie outside
 * the layer range.
 * @returns {{notes: object[], octaveShift: number, foldedCount: number}}
 */
export function fitPitchRange(notes) {
  const outlierCounts = OCTAVE_SHIFTS.map(shift => countOutliers(notes, shift));
  const foldedCount = Math.min(...outlierCounts);
  const octaveShift = OCTAVE_SHIFTS[outlierCounts.indexOf(foldedCount)];
  return {
    notes: notes.map(note => ({
      ...note,
      midi: foldIntoRange(shiftMidi(note.midi, octaveShift)),
    })),
    octaveShift,
    foldedCount,
  };
}
