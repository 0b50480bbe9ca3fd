import {synthesizePitchFrames} from '../../../dev/signals/synthesizePitchFrames';
import {createPitchCurve} from '../pitch/createPitchCurve';
import {measureHeldNote} from './measureHeldNote';

const createCurve = segments =>
  createPitchCurve(synthesizePitchFrames(segments), {a4Hz: 440, latencyMs: 0});

/** Returns the distinct notes that count as held at any time during `segments`. */
function findHeldMidis(segments) {
  const curve = createCurve(segments);
  const heldMidis = curve
    .map((_, index) => measureHeldNote(curve.slice(0, index + 1)))
    .filter(note => note?.heldFraction === 1)
    .map(({midi}) => midi);
  return [...new Set(heldMidis)];
}

test.each([
  [750, 0.5],
  [1500, 1],
])('a note of %i ms has a heldFraction of %f', (durationMs, heldFraction) => {
  expect(measureHeldNote(createCurve([[45.3, durationMs]]))).toEqual({
    midi: 45,
    heldFraction,
  });
});

test('returns null after the singing stops', () => {
  expect(
    measureHeldNote(
      createCurve([
        [45, 2000],
        [0, 300],
      ]),
    ),
  ).toBeNull();
});

test.each([
  [
    'an octave error in every fifth frame',
    [[ms => (ms % 50 === 0 ? 33 : 45), 3000]],
  ],
  [
    '400 ms an octave low',
    [
      [45, 1000],
      [33, 400],
      [45, 1000],
    ],
  ],
  [
    'a release an octave high',
    [
      [45, 2000],
      [57, 800],
    ],
  ],
  ['a vibrato of ±80 cents', [[ms => 45 + 0.8 * Math.sin(ms / 29), 3000]]],
  [
    'a glide down to it',
    [
      [ms => 57 - ms / 250, 3000],
      [45, 2000],
    ],
  ],
])('counts only the held note despite %s', (name, segments) => {
  expect(findHeldMidis(segments)).toEqual([45]);
});

test('counts no note in a glide of 2 semitones per second', () => {
  expect(findHeldMidis([[ms => 60 - ms / 500, 5000]])).toEqual([]);
});

test('limits the note to the pitch range of a layer', () => {
  expect(findHeldMidis([[35.2, 1500]])).toEqual([36]);
});
