import {synthesizePitchFrames} from '../../../dev/signals/synthesizePitchFrames';
import {transcribeNotes} from './transcribeNotes';

const transcribeSegments = (segments, a4Hz = 440) =>
  transcribeNotes(synthesizePitchFrames(segments), {a4Hz});

test('divides a legato phrase at each change of pitch', () => {
  const notes = transcribeSegments([
    [0, 200],
    [60, 300],
    [61, 300],
    [67, 500],
  ]);

  expect(notes).toEqual([
    {startMs: 200, durationMs: 300, midi: 60},
    {startMs: 500, durationMs: 300, midi: 61},
    {startMs: 800, durationMs: 500, midi: 67},
  ]);
});

test('keeps repeated notes apart if a consonant separates them', () => {
  const notes = transcribeSegments([
    [60, 300],
    [0, 40],
    [60, 300],
  ]);

  expect(notes.map(({startMs}) => startMs)).toEqual([0, 340]);
});

test.each([
  [
    'a vibrato of ±90 cents',
    ms => 64 + 0.9 * Math.sin((2 * Math.PI * ms) / 180),
  ],
  ['a drift from 45 cents sharp to 45 flat', ms => 64.45 - (0.9 * ms) / 2000],
  ['an octave error of 30 ms', ms => (ms >= 900 && ms < 930 ? 76 : 64)],
  ['a scoop', ms => 64 - 2 * Math.exp(-ms / 30)],
])('reads a note with %s as one note', (name, getMidi) => {
  expect(transcribeSegments([[getMidi, 2000]])).toEqual([
    {startMs: 0, durationMs: 2000, midi: 64},
  ]);
});

test('omits a sound shorter than 50 ms', () => {
  expect(
    transcribeSegments([
      [0, 100],
      [60, 40],
      [0, 100],
    ]),
  ).toEqual([]);
});

test('names notes relative to a4Hz', () => {
  // 440 Hz is 1.01 semitones above 415 Hz.
  expect(transcribeSegments([[69, 300]], 415)[0].midi).toBe(70);
});
