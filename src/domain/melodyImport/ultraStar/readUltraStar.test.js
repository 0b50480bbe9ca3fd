import {
  expectImportError,
  parseLyrics,
  parseMelody,
  parsePitches,
  parseTimes,
} from '../../../../dev/testing/melodyAssertions';
import {createUltraStarFile} from '../../../../dev/testing/melodyFiles';
import {parseMelodyFile} from '../parseMelodyFile';

const NOTE_LINE = ': 0 2 0 la';

describe('timing', () => {
  test('BPM and GAP may have a decimal comma', () => {
    const bytes = createUltraStarFile([': 3 6 9 la'], {
      BPM: '187,5',
      GAP: '1000,6',
    });
    expect(parseMelody(bytes)).toEqual([
      {startMs: 1241, durationMs: 480, midi: 69, lyric: 'la'},
    ]);
  });

  test('in relative mode, each line break moves the origin', () => {
    const lines = [NOTE_LINE, '- 3 10', ': 1 2 0 la', '- 4 5', NOTE_LINE];
    expect(parseTimes(createUltraStarFile(lines, {RELATIVE: 'YES'}))).toEqual([
      [0, 200],
      [1100, 200],
      [1500, 200],
    ]);
  });

  test('a B line changes the tempo', () => {
    expect(parseTimes(createUltraStarFile(['B 10 75', ': 11 1 0 la']))).toEqual(
      [[1200, 200]],
    );
  });

  test('an inflated BPM header is halved to a musical tempo', () => {
    expect(
      parseMelodyFile(createUltraStarFile([NOTE_LINE], {BPM: 400})).tempoBpm,
    ).toBe(100);
  });
});

test('freestyle, rap and zero-length notes, and lines after E, are left out', () => {
  const lines = [
    'F 0 1 1 a',
    'R 1 1 2 b',
    'G 2 1 3 c',
    ': 3 0 4 d',
    '* 4 1 -5 e',
    'E',
    ': 6 1 6 f',
  ];
  expect(parsePitches(createUltraStarFile(lines))).toEqual([55]);
});

describe('duets', () => {
  const lines = ['P1', ': 0 1 0 a', 'P 2', ': 2 1 2 b'];

  test('each singer is a named track', () => {
    const {tracks} = parseMelodyFile(
      createUltraStarFile(lines, {P1: 'Ann', P2: 'Bo'}),
    );
    expect(tracks).toMatchObject([
      {name: 'Ann', notes: [{midi: 60}]},
      {name: 'Bo', notes: [{midi: 62}]},
    ]);
  });

  test('an unnamed P3 is sung by both', () => {
    const {tracks} = parseMelodyFile(
      createUltraStarFile([...lines, 'P3', ': 4 1 4 c']),
    );
    expect(tracks.map(({notes}) => notes.map(note => note.midi))).toEqual([
      [60, 64],
      [62, 64],
    ]);
  });
});

describe('lyrics', () => {
  const createSong = texts =>
    createUltraStarFile(texts.map((text, beat) => `: ${beat} 1 0 ${text}`));

  test.each([
    ['leading spaces', ['a', '~', 'way', ' home']],
    ['trailing spaces', ['a', '~', 'way ', 'home ']],
    ['leading spaces and padded lines', ['a  ', '~  ', 'way  ', ' home  ']],
    ['hyphens only', ['a-', '~', 'way', 'home']],
  ])('words delimited by %s get joining hyphens', (_, texts) => {
    expect(parseLyrics(createSong(texts))).toEqual(['a-', null, 'way', 'home']);
  });

  test.each([
    ['first', 'F:::', ['Remem-', 'ber', 'me']],
    ['middle', ':F::', ['Remem-', 'ber', 'me']],
    ['last', '::F:', ['Re-', 'member', 'me']],
  ])('a word keeps its spoken %s syllable', (_, noteTypes, expectedLyrics) => {
    const lines = ['Re', 'mem', 'ber', ' me'].map(
      (text, beat) => `${noteTypes[beat]} ${beat} 1 0 ${text}`,
    );
    expect(parseLyrics(createUltraStarFile(lines))).toEqual(expectedLyrics);
  });

  test('a line break ends a word', () => {
    const lines = [': 0 1 0 far', ': 1 1 0  off', '- 2', ': 3 1 0 now'];
    expect(parseLyrics(createUltraStarFile(lines))).toEqual([
      'far',
      'off',
      'now',
    ]);
  });
});

test.each([
  ['only spoken notes', 'noPitchedNotes', ['F 0 2 0 hey'], {}],
  ['a BPM of 0', 'fileDamaged', [NOTE_LINE], {BPM: 0}],
  ['a malformed note', 'fileDamaged', [NOTE_LINE, ': 4 x 0 la'], {}],
  ['a newer version', 'fileDamaged', [NOTE_LINE], {VERSION: '2.0.0'}],
  ['100,001 notes', 'tooManyNotes', Array(100_001).fill(NOTE_LINE), {}],
])('a song with %s gives %s', (_, code, lines, headers) => {
  expectImportError(createUltraStarFile(lines, headers), code);
});
