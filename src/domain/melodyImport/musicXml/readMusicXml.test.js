import {strToU8} from 'fflate';
import {
  expectImportError,
  parseLyrics,
  parsePitches,
  parseTimes,
  parseTrackNames,
} from '../../../../dev/testing/melodyAssertions';
import {
  createScoreFile,
  createXmlLyric,
  createXmlNote,
} from '../../../../dev/testing/melodyFiles';
import {parseMelodyFile} from '../parseMelodyFile';

const C4 = createXmlNote('C4');
const D4 = createXmlNote('D4');
const createVoiceFile = (...measures) => createScoreFile({Voice: measures});
const createRest = duration =>
  `<note><rest/><duration>${duration}</duration></note>`;

describe('pitch', () => {
  test('an alteration changes the pitch', () => {
    const flat = D4.replace('</step>', '</step><alter>-1</alter>');
    expect(parsePitches(createVoiceFile(flat))).toEqual([61]);
  });

  test('a transposing part gives its sounding pitch', () => {
    const transpose =
      '<attributes><transpose><chromatic>-2</chromatic><octave-change>-1</octave-change></transpose></attributes>';
    expect(parsePitches(createVoiceFile(transpose + D4, D4))).toEqual([48, 48]);
  });

  test('a chord gives its top note with the lyric of any of its notes', () => {
    const chord =
      createXmlNote('C4', createXmlLyric('la')) +
      createXmlNote('G4', '<chord/>');
    expect(parseMelodyFile(createVoiceFile(chord)).tracks[0].notes).toEqual([
      {startMs: 0, durationMs: 500, midi: 67, lyric: 'la'},
    ]);
  });

  test.each(['<grace/>', '<cue/>'])('a note with %s is left out', element => {
    expect(
      parsePitches(createVoiceFile(createXmlNote('A4', element) + C4)),
    ).toEqual([60]);
  });
});

describe('timing', () => {
  test('tied notes merge across a barline', () => {
    const bytes = createVoiceFile(
      createXmlNote('C4', '<tie type="start"/>'),
      createXmlNote('C4', '<tie type="stop"/>') + C4,
    );
    expect(parseTimes(bytes)).toEqual([
      [0, 1000],
      [1000, 500],
    ]);
  });

  test('divisions may change inside a measure', () => {
    const bytes = createVoiceFile(
      `${C4}<attributes><divisions>4</divisions></attributes>${D4}`,
    );
    expect(parseTimes(bytes)).toEqual([
      [0, 500],
      [500, 125],
    ]);
  });

  test('a pickup is not padded by a whole-measure rest in another part', () => {
    const bytes = createScoreFile({
      Voice: [C4, D4],
      Piano: [createRest(4), C4],
    });
    expect(parseTimes(bytes)[1]).toEqual([500, 500]);
  });

  test('an empty measure lasts as long as the meter says', () => {
    const meter =
      '<attributes><time><beats>6</beats><beat-type>8</beat-type></time></attributes>';
    expect(parseTimes(createVoiceFile(meter, C4))).toEqual([[1500, 500]]);
  });

  test('a tempo in another part applies to the melody', () => {
    const bytes = createScoreFile({
      Voice: [C4],
      Piano: [`<sound tempo="60"/>${C4}`],
    });
    expect(parseTimes(bytes)).toEqual([[0, 1000]]);
  });

  test('a printed metronome mark is converted to quarter notes', () => {
    const mark =
      '<direction><direction-type><metronome><beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>c. 60</per-minute></metronome></direction-type></direction>';
    expect(parseMelodyFile(createVoiceFile(mark + C4)).tempoBpm).toBe(90);
  });

  test('a repeat restores the tempo of its first measure', () => {
    const slowEnd = `<sound tempo="60"/>${D4}<barline><repeat direction="backward"/></barline>`;
    const durations = parseTimes(createVoiceFile(C4, slowEnd)).map(
      ([, durationMs]) => durationMs,
    );
    expect(durations).toEqual([500, 1000, 500, 1000]);
  });
});

describe('lyrics', () => {
  test.each([
    ['a syllable that begins a word', createXmlLyric('Rös', 'begin'), 'Rös-'],
    ['a verse number', createXmlLyric('1. Sah'), 'Sah'],
    ['character references', createXmlLyric('Knab&#8217; &amp;'), 'Knab’ &'],
    [
      'an elision',
      '<lyric><text>da</text><elision/><text>a</text></lyric>',
      'da a',
    ],
    [
      'two verses',
      createXmlLyric('two', 'single', 2) + createXmlLyric('one'),
      'one',
    ],
    ['only a second verse', createXmlLyric('two', 'single', 2), 'two'],
  ])('a note with %s', (_, lyricXml, expectedLyric) => {
    expect(parseLyrics(createVoiceFile(createXmlNote('C4', lyricXml)))).toEqual(
      [expectedLyric],
    );
  });

  test('the part with lyrics is suggested over a higher one', () => {
    const bytes = createScoreFile({
      Flute: [createXmlNote('C6')],
      Clarinet: [createXmlNote('C4', createXmlLyric('la'))],
    });
    expect(parsePitches(bytes)).toEqual([60]);
  });
});

describe('structure', () => {
  test('each voice of a part is a track', () => {
    const alto = createXmlNote('A3', '<voice>2</voice>');
    const bytes = createScoreFile({
      Women: [`${C4}<backup><duration>1</duration></backup>${alto}`],
    });
    expect(parseTrackNames(bytes)).toEqual(['Women', 'Women (2)']);
  });

  test('a timewise score is read', () => {
    const measures = [C4, D4].map(
      note => `<measure><part id="P1">${note}</part></measure>`,
    );
    expect(
      parsePitches(
        strToU8(`<score-timewise>${measures.join('')}</score-timewise>`),
      ),
    ).toEqual([60, 62]);
  });

  test('a measure inside a comment is ignored', () => {
    const bytes = createVoiceFile(`${C4}<!-- </measure><measure>${D4} -->`);
    expect(parsePitches(bytes)).toEqual([60]);
  });

  test('a self-closing measure is a rest', () => {
    const xml = `<score-partwise><part id="P1"><measure number="1"/><measure>${C4}</measure></part></score-partwise>`;
    expect(parseTimes(strToU8(xml))).toEqual([[2000, 500]]);
  });

  test('the movement title and the composer name the melody', () => {
    const header =
      '<work><work-title>Op. 3</work-title></work><movement-title>Heidenröslein</movement-title><identification><creator type="lyricist">Goethe</creator><creator type="composer">Schubert</creator></identification>';
    expect(
      parseMelodyFile(createScoreFile({Voice: [C4]}, header)),
    ).toMatchObject({title: 'Heidenröslein', author: 'Schubert'});
  });
});

test.each([
  ['only rests', 'noPitchedNotes', createVoiceFile(createRest(4))],
  [
    'only percussion',
    'drumsOnly',
    createVoiceFile('<note><unpitched/><duration>1</duration></note>'),
  ],
  ['a missing end', 'fileDamaged', createVoiceFile(C4, D4).subarray(0, -30)],
])('a score with %s gives %s', (_, code, bytes) => {
  expectImportError(bytes, code);
});
