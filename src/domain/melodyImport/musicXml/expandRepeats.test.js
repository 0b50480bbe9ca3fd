import {
  expectImportError,
  parsePitches,
} from '../../../../dev/testing/melodyAssertions';
import {
  createScoreFile,
  createXmlNote,
} from '../../../../dev/testing/melodyFiles';

const LETTERS_BY_MIDI = {69: 'A', 71: 'B', 60: 'C', 62: 'D', 64: 'E'};

const createBarline = content => `<barline>${content}</barline>`;
const createDirection = content =>
  `<direction><direction-type>${content}</direction-type></direction>`;
const createWords = text => createDirection(`<words>${text}</words>`);
const createRepeatEnd = times =>
  createBarline(`<repeat direction="backward" times="${times}"/>`);
const createEnding = number =>
  createBarline(`<ending type="start" number="${number}"/>`);

const START = createBarline('<repeat direction="forward"/>');
const END = createBarline('<repeat direction="backward"/>');
const DA_CAPO = '<sound dacapo="yes"/>';
const CODA_SIGN = createDirection('<coda/>');

/** Measure 1 holds the note A, measure 2 the note B, and so on, each with its marks. */
function createMarkedScore(marksByMeasure) {
  const measures = marksByMeasure.map(
    (marks, index) => createXmlNote(`${'ABCDE'[index]}4`) + marks,
  );
  return createScoreFile({Voice: measures});
}

test.each([
  ['a repeat from the beginning', 'ABABC', ['', END, '']],
  [
    'a repeat played three times',
    'ABBBC',
    ['', START + createRepeatEnd(3), ''],
  ],
  ['two repeats without start marks', 'AABB', [END, END]],
  [
    'first and second endings',
    'ABACD',
    ['', createEnding(1) + END, createEnding(2), ''],
  ],
  [
    'an ending for two passes',
    'ABABAC',
    ['', createEnding('1, 2') + END, createEnding(3)],
  ],
  [
    'an ending of two measures',
    'ABCAD',
    ['', createEnding(1), END, createEnding(2)],
  ],
  ['a first ending without a second', 'ABAC', ['', createEnding(1) + END, '']],
  [
    'a repeat after endings',
    'ABACDD',
    ['', createEnding(1) + END, createEnding(2), END],
  ],
  ['da capo al fine', 'ABCA', ['<sound fine="yes"/>', '', DA_CAPO]],
  ['da capo, which skips repeats', 'AABAB', [END, DA_CAPO]],
  [
    'da capo, which takes the last ending',
    'ABACDACD',
    ['', createEnding(1) + END, createEnding(2), DA_CAPO],
  ],
  [
    'dal segno al coda',
    'ABCDBCE',
    [
      '',
      '<sound segno="s"/>',
      '<sound tocoda="c"/>',
      '<sound dalsegno="s"/>',
      '<sound coda="c"/>',
    ],
  ],
  [
    'a repeat inside the coda',
    'ABACC',
    ['<sound tocoda="c"/>', DA_CAPO, `<sound coda="c"/>${END}`],
  ],
  [
    'a printed D.S. al Fine',
    'ABCB',
    [
      '',
      createDirection('<segno/>') + createWords('Fine'),
      createWords('D.S. al Fine'),
    ],
  ],
  [
    'a printed D.C. with two coda signs',
    'ABAC',
    [CODA_SIGN, createWords('D.C. al Coda'), CODA_SIGN],
  ],
])('%s plays as %s', (_, expectedOrder, marksByMeasure) => {
  const pitches = parsePitches(createMarkedScore(marksByMeasure));
  expect(pitches.map(midi => LETTERS_BY_MIDI[midi]).join('')).toBe(
    expectedOrder,
  );
});

test('repeats may expand to 100,000 notes', () => {
  expect(
    parsePitches(createMarkedScore([createRepeatEnd(100_000)])),
  ).toHaveLength(100_000);
});

test.each([
  ['100,001 notes', createMarkedScore([createRepeatEnd(100_001)])],
  ['endless silence', createScoreFile({Voice: [createRepeatEnd(1e12)]})],
])('repeats that expand to %s give tooManyRepeats', (_, bytes) => {
  expectImportError(bytes, 'tooManyRepeats');
});
