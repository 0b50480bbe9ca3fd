import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {PRESET_LAYERS} from '../presets/presetLayers';
import {findWordAt} from './lyrics';
import {splitPhrases} from './splitPhrases';

const createNotes = text =>
  createTestLayer(
    text.split(' ').map(lyric => [60, 300, lyric === '_' ? null : lyric]),
  ).notes;

const listStartIndices = notes =>
  splitPhrases(notes).map(({startIndex}) => startIndex);

test.each([
  [
    'at a capital after a comma',
    'see the morn- ing light, Hear the riv- er',
    [0, 5],
  ],
  [
    'not at a capital inside a clause',
    'we wish you a mer- ry Christ- mas and more',
    [0],
  ],
  ['not after a short exclamation', 'Oh! Su- san- na, do not cry', [0]],
  [
    'a long line at its clause',
    'it rained all night the day I left, the weath- er it was dry',
    [0, 8],
  ],
  [
    'a long line without clauses at a central word',
    'aaaaa bbbbb ccccc ddddd eeeee fffff ggggg hhhhh iiiii jjjjj',
    [0, 5],
  ],
])('splits %s', (name, text, expectedIndices) => {
  expect(listStartIndices(createNotes(text))).toEqual(expectedIndices);
});

test('splits lyrics whose word never ends into phrases of at most 32 notes', () => {
  const notes = createNotes(new Array(64).fill('a-').join(' '));

  expect(listStartIndices(notes)).toEqual([0, 32]);
});

test('every phrase of a preset ends with punctuation', () => {
  const lastLyrics = PRESET_LAYERS.flatMap(({notes}) =>
    splitPhrases(notes).map(
      ({endIndex}) =>
        notes.slice(0, endIndex).findLast(note => note.lyric).lyric,
    ),
  );

  expect(lastLyrics.filter(lyric => !/[,.;!?]$/.test(lyric))).toEqual([]);
});

test('keeps a melisma with its syllable', () => {
  expect(
    listStartIndices(
      createNotes('the river runs to the sea. _ _ And then it sleeps'),
    ),
  ).toEqual([0, 8]);
});

test('splits at a rest', () => {
  const notes = createNotes('la la la la la').map((note, index) => ({
    ...note,
    startMs: note.startMs + (index >= 3 ? 400 : 0),
  }));

  expect(listStartIndices(notes)).toEqual([0, 3]);
});

test('splits a melody without lyrics or rests every 10 notes', () => {
  expect(
    listStartIndices(createNotes(new Array(25).fill('_').join(' '))),
  ).toEqual([0, 10, 20]);
});

test.each([
  [1, 'Amazing'],
  [3, 'Amazing'],
  [4, 'grace'],
])('the word at note %i is "%s"', (noteIndex, word) => {
  expect(findWordAt(createNotes('A- ma- zing _ grace, how'), noteIndex)).toBe(
    word,
  );
});
