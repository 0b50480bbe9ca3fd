import {parsePreset} from './parsePreset';

const parseNotes = (...lines) =>
  parsePreset({id: 'song', tempoBpm: 120, lines}).notes;

test('a pitch name gives its midi number', () => {
  const notes = parseNotes(['A4 F#4 Bb3', 'la la la']);

  expect(notes.map(({midi}) => midi)).toEqual([69, 66, 58]);
});

test('a length is one beat, a decimal or a fraction', () => {
  const notes = parseNotes(['C4 C4:1.5 C4:1/4', 'la la la']);

  expect(notes.map(({durationMs}) => durationMs)).toEqual([500, 750, 125]);
});

test('a rest delays the next line and takes no syllable', () => {
  const notes = parseNotes(['C4 r:2', 'one'], ['D4', 'two']);

  expect(notes[1]).toMatchObject({startMs: 1500, lyric: 'two'});
});

test('an underscore continues the previous syllable', () => {
  expect(parseNotes(['C4 D4', 'la _'])[1].lyric).toBeNull();
});

test.each([
  [['C4 H4', 'la la'], 'Invalid note token "H4"'],
  [['C4 D4', 'la'], 'has 1 syllables, expected 2'],
])('the line %j is rejected', (line, message) => {
  expect(() => parseNotes(line)).toThrow(message);
});
