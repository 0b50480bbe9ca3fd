import {createMelody} from '../../../dev/testing/melodyFixtures';
import {enterLyric} from './lyricEdits';

const createPhrase = (lyric, selectedIndex = 0) =>
  createMelody(
    [
      [0, 500, 60, lyric],
      [500, 500],
      [1000, 500],
      [1500, 500, 60, 'old'],
    ],
    {selectedIndex},
  );
const listLyrics = ({melody}) => melody.notes.map(note => note.lyric);

test.each([
  [
    'a pasted line is split at spaces and after hyphens',
    null,
    'A-ma-zing\ngrace,',
    ['A-', 'ma-', 'zing', 'grace,'],
  ],
  [
    'an underscore in a pasted line leaves a note without a lyric',
    null,
    'Oh _ say',
    ['Oh', null, 'say', 'old'],
  ],
  [
    'a line pasted over a longer lyric is split too',
    'hallelujah',
    'I do so',
    ['I', 'do', 'so', 'old'],
  ],
  [
    'a second word typed letter by letter stays on the note',
    'to ',
    'to a',
    ['to a', null, null, 'old'],
  ],
  ['an emptied field removes the lyric', 'a', '', [null, null, null, 'old']],
])('%s', (title, lyric, text, expectedLyrics) => {
  expect(listLyrics(enterLyric(createPhrase(lyric), text))).toEqual(
    expectedLyrics,
  );
});

test('a paste selects the last note that it fills', () => {
  expect(
    enterLyric(createPhrase(null), 'how sweet the').melody.selectedIndex,
  ).toBe(2);
});

test('syllables beyond the last note are counted', () => {
  expect(
    enterLyric(createPhrase(null, 2), 'that saved a wretch like').unusedCount,
  ).toBe(3);
});
