import fc from 'fast-check';
import {strFromU8, strToU8, zipSync} from 'fflate';
import {
  expectImportError,
  parseLyrics,
} from '../../../dev/testing/melodyAssertions';
import {
  compressScore,
  createMidiFile,
  createNameEvent,
  createNoteEvents,
  createScoreFile,
  createScoreXml,
  createTextEvents,
  createUltraStarFile,
  createUltraStarText,
  createXmlLyric,
  createXmlNote,
} from '../../../dev/testing/melodyFiles';
import {findLayerViolation} from '../layers/layerRules';
import {detectMelodyFormat} from './detectMelodyFormat';
import {fitTrack} from './fitting/fitTrack';
import {parseMelodyFile} from './parseMelodyFile';

describe('files of other kinds', () => {
  test.each([
    ['an empty file', new Uint8Array(0)],
    ['a photo', strToU8('\xff\xd8\xff\xe0\0\x10JFIF\0\x01', true)],
    ['a PDF', strToU8('%PDF-1.7\n1 0 obj')],
    ['an MP3', strToU8('ID3\x04\0\0\0\0\0\0\xff\xfb\x90\x64', true)],
    ['a WAV file', strToU8('RIFF....WAVEfmt ')],
    ['a Word document', zipSync({'word/document.xml': strToU8('<w/>')})],
    ['plain lyrics', strToU8('#TITLE:Song\nTwinkle, twinkle')],
  ])('%s has no format and gives fileDamaged', (_, bytes) => {
    expect(detectMelodyFormat(bytes)).toBeNull();
    expectImportError(bytes, 'fileDamaged');
  });
});

describe.each([
  [
    'UltraStar',
    createUltraStarText([': 0 1 0 Süße'], {COMMENT: 'and the '.repeat(700)}),
  ],
  [
    'MusicXML',
    createScoreXml({
      Voice: [' '.repeat(20_000) + createXmlNote('C4', createXmlLyric('Süße'))],
    }),
  ],
])('%s whose only non-ASCII text comes late', (_, text) => {
  test.each([
    ['UTF-8', Buffer.from(text)],
    [
      'UTF-8 with a byte order mark and CRLF',
      Buffer.from(`\ufeff${text.replace(/\n/g, '\r\n')}`),
    ],
    ['Windows-1252', Buffer.from(text, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ])('is decoded from %s', (__, bytes) => {
    expect(parseLyrics(Uint8Array.from(bytes))).toEqual(['Süße']);
  });
});

describe('mutated files', () => {
  const KNOWN_OUTCOMES = [
    'validLayers',
    'fileDamaged',
    'drumsOnly',
    'noPitchedNotes',
    'archiveTooLarge',
    'tooManyNotes',
    'tooManyRepeats',
  ];
  const PROPERTY_OPTIONS = {seed: 4, numRuns: 300};

  const MIDI = createMidiFile([
    [
      createNameEvent('Song'),
      {type: 'setTempo', microsecondsPerBeat: 400_000, tick: 0},
    ],
    [
      ...createTextEvents('lyrics', ['la ', 'di', 'da ']),
      ...createNoteEvents([60, 62, 64]),
    ],
    createNoteEvents([40, 41], {channel: 1}),
  ]);
  const SCORE = createScoreFile({
    Voice: [
      '<attributes><divisions>2</divisions><time><beats>3</beats><beat-type>4</beat-type></time><transpose><chromatic>2</chromatic></transpose></attributes><sound tempo="90" segno="s"/>' +
        createXmlNote('C4', `<tie type="start"/>${createXmlLyric('la')}`),
      `<barline><ending type="start" number="1"/><repeat direction="backward" times="2"/></barline>${createXmlNote('C4')}`,
      `<barline><ending type="start" number="2"/></barline>${createXmlNote('E4')}<backup><duration>1</duration></backup>${createXmlNote('G3', '<voice>2</voice>')}<sound dalsegno="s"/>`,
    ],
  });
  const SONG = createUltraStarFile(
    ['P1', ': 0 2 0 la', '- 3 4', 'B 1 90', '* 1 1 5  di', 'P2', ': 0 2 7 da'],
    {GAP: 100, RELATIVE: 'yes'},
  );

  /** Returns 'validLayers', the first layer violation, or the code or message of the error. */
  function importAllTracks(bytes) {
    try {
      const file = parseMelodyFile(bytes);
      const drafts = file.tracks.map(
        (_, index) => fitTrack(file, index, 'Song').draft,
      );
      const numbers = drafts.flatMap(({tempoBpm, notes}) => [
        tempoBpm,
        ...notes.flatMap(note => [note.startMs, note.durationMs, note.midi]),
      ]);
      if (!numbers.every(Number.isInteger)) {
        return 'nonIntegerValue';
      }
      return drafts.map(findLayerViolation).find(Boolean) ?? 'validLayers';
    } catch (error) {
      return error.code ?? error.stack;
    }
  }

  const byteEdit = fc.record({
    index: fc.nat(),
    deleteCount: fc.constantFrom(0, 1, 1, 1, 4, 10_000),
    insertedBytes: fc.oneof(
      fc.uint8Array({minLength: 1, maxLength: 1}),
      fc.uint8Array({maxLength: 8}),
    ),
  });

  test.each([
    ['MIDI', MIDI],
    ['MusicXML', SCORE],
    ['compressed MusicXML', compressScore(SCORE)],
    ['UltraStar', SONG],
  ])(
    '%s with edited bytes gives valid layers or a known error',
    (_, source) => {
      const property = fc.property(
        fc.array(byteEdit, {minLength: 1, maxLength: 3}),
        edits => {
          const bytes = [...source];
          for (const {index, deleteCount, insertedBytes} of edits) {
            bytes.splice(index % source.length, deleteCount, ...insertedBytes);
          }
          expect(KNOWN_OUTCOMES).toContain(
            importAllTracks(Uint8Array.from(bytes)),
          );
        },
      );
      fc.assert(property, PROPERTY_OPTIONS);
    },
  );

  const extremeNumber = fc.constantFrom(
    '',
    '0',
    '-1',
    '0.0001',
    '1e-320',
    '1e308',
    '999999',
    '9'.repeat(15),
    '9'.repeat(400),
  );

  test.each([
    ['MusicXML', SCORE],
    ['UltraStar', SONG],
  ])(
    '%s with extreme numbers gives valid layers or a known error',
    (_, source) => {
      const text = strFromU8(source);
      const numberCount = text.match(/\d+/g).length;
      const replacements = fc.array(
        fc.tuple(fc.nat(numberCount - 1), extremeNumber),
        {minLength: 1, maxLength: 4},
      );
      const property = fc.property(replacements, entries => {
        const numbersByIndex = new Map(entries);
        let index = 0;
        const mutated = text.replace(
          /\d+/g,
          number => numbersByIndex.get(index++) ?? number,
        );
        expect(KNOWN_OUTCOMES).toContain(importAllTracks(strToU8(mutated)));
      });
      fc.assert(property, PROPERTY_OPTIONS);
    },
  );
});
