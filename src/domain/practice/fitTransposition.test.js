import {PRESET_SUMMARIES} from '../presets/presetLayers';
import {canFitRange, fitTransposition} from './fitTransposition';

const BASS = {minMidi: 40, maxMidi: 64};
const SOPRANO = {minMidi: 60, maxMidi: 81};

function measureMargins(melody, range) {
  const semitones = fitTransposition(melody, range);
  return {
    low: melody.minMidi + semitones - range.minMidi,
    high: range.maxMidi - melody.maxMidi - semitones,
  };
}

test.each([
  ['a bass', BASS],
  ['a soprano', SOPRANO],
])('puts every preset inside the range of %s', (name, range) => {
  const margins = PRESET_SUMMARIES.flatMap(preset =>
    Object.values(measureMargins(preset, range)),
  );

  expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
});

test('centres a melody that is wider than the range', () => {
  expect(
    measureMargins({minMidi: 60, maxMidi: 74}, {minMidi: 48, maxMidi: 58}),
  ).toEqual({low: -2, high: -2});
});

test('keeps the key of a melody that is already inside the range', () => {
  expect(fitTransposition({minMidi: 60, maxMidi: 67}, SOPRANO)).toBe(0);
});

test('a melody as wide as the range can fit', () => {
  expect(canFitRange({minMidi: 50, maxMidi: 71}, SOPRANO)).toBe(true);
});
