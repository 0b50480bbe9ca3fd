import {
  parseLyrics,
  parsePitches,
} from '../../../../dev/testing/melodyAssertions';
import {
  createMidiFile,
  createNoteEvents,
  createTextEvents,
} from '../../../../dev/testing/melodyFiles';
import {parseMelodyFile} from '../parseMelodyFile';

const MELODY = createNoteEvents([60, 62, 64]);

const createSong = (type, texts) =>
  createMidiFile([[...createTextEvents(type, texts), ...MELODY]]);

test.each([
  ['trailing spaces', ['Twin', 'kle ', 'star ']],
  ['leading spaces', ['Twin', 'kle', ' star']],
  ['hyphens only', ['Twin-', 'kle', 'star']],
  ['line breaks', ['Twin', 'kle\r', 'star ']],
])('words delimited by %s get joining hyphens', (_, texts) => {
  expect(parseLyrics(createSong('lyrics', texts))).toEqual([
    'Twin-',
    'kle',
    'star',
  ]);
});

test('text events are lyrics in a karaoke file', () => {
  const headers = ['@KMIDI KARAOKE FILE', '@TStar', '@TJane Taylor'].map(
    text => ({type: 'text', text, tick: 0}),
  );
  const words = createTextEvents('text', ['\\Twin', 'kle', '/star ']);
  const file = parseMelodyFile(
    createMidiFile([[...headers, ...words], MELODY]),
  );
  expect(file).toMatchObject({
    title: 'Star',
    author: 'Jane Taylor',
    tracks: [{notes: [{lyric: 'Twin-'}, {lyric: 'kle'}, {lyric: 'star'}]}],
  });
});

test('text events are comments in any other file', () => {
  expect(parseLyrics(createSong('text', ['Source: a hymnal']))).toEqual([
    null,
    null,
    null,
  ]);
});

test.each([
  ['UTF-8', ['sch\xc3\xb6', 'ne ', 'Gr\xc3\xbc\xc3\x9fe ']],
  ['Windows-1252', ['sch\xf6', 'ne ', 'Gr\xfc\xdfe ']],
])('%s lyrics are decoded', (_, texts) => {
  expect(parseLyrics(createSong('lyrics', texts))).toEqual([
    'schö-',
    'ne',
    'Grüße',
  ]);
});

test('a lyrics-only track goes to the track with its rhythm, not to a busier or higher one', () => {
  const arpeggio = createNoteEvents([80, 84, 80, 84, 80, 84], {
    tickCount: 240,
  });
  const words = createTextEvents('lyrics', ['one ', 'two ', 'three ']);
  expect(parsePitches(createMidiFile([words, arpeggio, MELODY]))).toEqual([
    60, 62, 64,
  ]);
});

test('lyrics that run 125 ms ahead of the notes still reach them', () => {
  const words = createTextEvents('lyrics', ['one ', 'two '], 360);
  const bytes = createMidiFile([words, createNoteEvents([null, 60, 62])]);
  expect(parseLyrics(bytes)).toEqual(['one', 'two']);
});
