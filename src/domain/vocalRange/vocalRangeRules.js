import {formatCount} from '../format/formatText';
import {SEMITONES_PER_OCTAVE} from '../pitch/pitchConversion';

// A perfect fourth. A narrower result is a mistake, and no melody or warm-up would fit it.
const MIN_SPAN_SEMITONES = 5;

/** The conventional ranges, from E2-E4 to C4-C6. */
const VOICE_TYPES = [
  {name: 'Bass', minMidi: 40, maxMidi: 64},
  {name: 'Baritone', minMidi: 45, maxMidi: 69},
  {name: 'Tenor', minMidi: 48, maxMidi: 72},
  {name: 'Alto', minMidi: 53, maxMidi: 77},
  {name: 'Mezzo', minMidi: 57, maxMidi: 81},
  {name: 'Soprano', minMidi: 60, maxMidi: 84},
];

const getCenterMidi = ({minMidi, maxMidi}) => (minMidi + maxMidi) / 2;

/** @param {import('../practice/fitTransposition').MidiRange} range */
export function isValidVocalRange({minMidi, maxMidi}) {
  return maxMidi - minMidi >= MIN_SPAN_SEMITONES;
}

/** Returns the name of the voice type whose centre is nearest to that of `range`. */
export function findNearestVoiceType(range) {
  const getDistance = type =>
    Math.abs(getCenterMidi(type) - getCenterMidi(range));
  return VOICE_TYPES.reduce((nearestType, type) =>
    getDistance(type) < getDistance(nearestType) ? type : nearestType,
  ).name;
}

/** Returns "2 octaves", "9 semitones" or "1 octave and 4 semitones". */
export function formatSpan({minMidi, maxMidi}) {
  const octaveCount = Math.floor((maxMidi - minMidi) / SEMITONES_PER_OCTAVE);
  const semitoneCount = (maxMidi - minMidi) % SEMITONES_PER_OCTAVE;
  return [
    octaveCount > 0 && formatCount(octaveCount, 'octave'),
    semitoneCount > 0 && formatCount(semitoneCount, 'semitone'),
  ]
    .filter(Boolean)
    .join(' and ');
}
