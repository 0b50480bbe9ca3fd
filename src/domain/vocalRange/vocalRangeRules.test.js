import {
  findNearestVoiceType,
  formatSpan,
  isValidVocalRange,
} from './vocalRangeRules';

test.each([
  [60, 65, true],
  [60, 64, false],
  [60, 48, false],
])('midi %i to %i is a valid range: %s', (minMidi, maxMidi, isValid) => {
  expect(isValidVocalRange({minMidi, maxMidi})).toBe(isValid);
});

test.each([
  [40, 64, 'Bass'],
  [55, 74, 'Alto'],
  [60, 84, 'Soprano'],
])('midi %i to %i is nearest to %s', (minMidi, maxMidi, name) => {
  expect(findNearestVoiceType({minMidi, maxMidi})).toBe(name);
});

test.each([
  [9, '9 semitones'],
  [13, '1 octave and 1 semitone'],
  [24, '2 octaves'],
])('formats a span of %i semitones as "%s"', (semitoneCount, text) => {
  expect(formatSpan({minMidi: 40, maxMidi: 40 + semitoneCount})).toBe(text);
});
