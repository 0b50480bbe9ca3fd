import {findLayerViolation} from '../layers/layerRules';
import {getMidiRange} from '../layers/noteQueries';
import {fitTransposition} from '../practice/fitTransposition';
import {DEFAULT_VOCAL_RANGE, generateWarmUps} from './generateWarmUps';

const BASS_RANGE = {minMidi: 40, maxMidi: 64};
const SOPRANO_RANGE = {minMidi: 60, maxMidi: 81};

function generateNotes(name, vocalRange) {
  return generateWarmUps(vocalRange).find(({id}) => id === `warmUp:${name}`)
    .notes;
}

test('includes the six basic exercises', () => {
  expect(generateWarmUps(DEFAULT_VOCAL_RANGE).map(({id}) => id)).toEqual(
    expect.arrayContaining(
      [
        'long-notes',
        'five-note-scale',
        'arpeggio',
        'intervals',
        'octave-leaps',
        'vibrato-hold',
      ].map(name => `warmUp:${name}`),
    ),
  );
});

test('every note has a syllable', () => {
  const notes = generateWarmUps(BASS_RANGE).flatMap(layer => layer.notes);

  expect(notes.filter(({lyric}) => !lyric)).toEqual([]);
});

test.each([
  ['a bass', BASS_RANGE],
  ['a soprano', SOPRANO_RANGE],
  ['the default range', DEFAULT_VOCAL_RANGE],
])('every warm-up spans exactly the range of %s', (name, vocalRange) => {
  for (const {notes} of generateWarmUps(vocalRange)) {
    expect(getMidiRange(notes)).toEqual(vocalRange);
  }
});

test('the five-note scale repeats a major scale a semitone higher', () => {
  const notes = generateNotes('five-note-scale', {minMidi: 60, maxMidi: 72});

  expect(notes.slice(0, 18).map(({midi}) => midi)).toEqual([
    ...[60, 62, 64, 65, 67, 65, 64, 62, 60],
    ...[61, 63, 65, 66, 68, 66, 65, 63, 61],
  ]);
});

test('a pattern wider than the range is centred, so that Practice does not transpose it', () => {
  const vocalRange = {minMidi: 60, maxMidi: 66};

  const melodyRange = getMidiRange(generateNotes('octave-leaps', vocalRange));

  expect(melodyRange).toEqual({minMidi: 57, maxMidi: 69});
  expect(fitTransposition(melodyRange, vocalRange)).toBe(0);
});

test('every range from midi 30 to 100 gives valid layers', () => {
  const failures = [];
  for (let minMidi = 30; minMidi <= 100; minMidi++) {
    for (let maxMidi = minMidi; maxMidi <= 100; maxMidi++) {
      const invalidLayers = generateWarmUps({minMidi, maxMidi}).filter(
        findLayerViolation,
      );
      failures.push(...invalidLayers.map(({id}) => ({id, minMidi, maxMidi})));
    }
  }

  expect(failures).toEqual([]);
});
