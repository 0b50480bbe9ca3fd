import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {findWordAt, splitPhrases} from './splitPhrases';

const createNotes = text =>
  createTestLayer(
    text.split(' ').map(lyric => [60, 300, lyric === '_' ? null : lyric]),
  ).notes;

const listStartIndices = notes =>
  splitPhrases(notes).map(({startIndex}) => startIndex);

test('splits at the end of a clause, but not of a very short one', () => {
  const notes = createNotes(
    'A- ma- zing grace, how sweet the sound, that saved',
  );

  expect(listStartIndices(notes)).toEqual([0, 8]);
});

test('keeps a melisma with its syllable', () => {
  expect(
    listStartIndices(createNotes('the river runs to the sea. _ _ And then')),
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
