import {strToU8} from 'fflate';
import {
  expectImportError,
  parseMelody,
  parsePitches,
  parseTimes,
  parseTrackNames,
} from '../../../../dev/testing/melodyAssertions';
import {
  createMidiFile,
  createNameEvent,
  createNoteEvents,
  TICKS_PER_BEAT,
} from '../../../../dev/testing/melodyFiles';
import {parseMelodyFile} from '../parseMelodyFile';

const HEADER_BYTE_COUNT = 14;
const MELODY = createNoteEvents([60, 62, 64]);
const MELODY_FILE = createMidiFile([MELODY]);

const createTempoEvent = (bpm, tick) => ({
  type: 'setTempo',
  microsecondsPerBeat: 60e6 / bpm,
  tick,
});
const joinBytes = (...parts) =>
  new Uint8Array(Buffer.concat(parts.map(part => Buffer.from(part))));

function createRawFile(trackBytes) {
  const lengthBytes = Buffer.alloc(4);
  lengthBytes.writeUInt32BE(trackBytes.length);
  return joinBytes(
    MELODY_FILE.subarray(0, HEADER_BYTE_COUNT),
    strToU8('MTrk'),
    lengthBytes,
    trackBytes,
  );
}

describe('timing', () => {
  test('tempo changes in the first track time the notes of the others', () => {
    const tempos = [
      createTempoEvent(60, 0),
      createTempoEvent(120, TICKS_PER_BEAT),
    ];
    expect(parseTimes(createMidiFile([tempos, MELODY]))).toEqual([
      [0, 1000],
      [1000, 500],
      [1500, 500],
    ]);
  });

  test('the tempo is the one at the first note', () => {
    const tempos = [createTempoEvent(200, 0), createTempoEvent(75, 100)];
    const bytes = createMidiFile([tempos, createNoteEvents([null, 60])]);
    expect(parseMelodyFile(bytes).tempoBpm).toBe(75);
  });

  test('SMPTE time ignores the tempo', () => {
    const header = {format: 0, framesPerSecond: 25, ticksPerFrame: 40};
    const bytes = createMidiFile([[createTempoEvent(30, 0), ...MELODY]], {
      header,
    });
    expect(parseTimes(bytes)[1]).toEqual([480, 480]);
  });

  test('in a type 2 file, the tempo of one track does not affect another', () => {
    const header = {format: 2, ticksPerBeat: TICKS_PER_BEAT};
    const bytes = createMidiFile([[createTempoEvent(30, 0)], MELODY], {header});
    expect(parseTimes(bytes)[0]).toEqual([0, 500]);
  });
});

describe('notes', () => {
  test('a chord spread over less than 30 ms gives its top note', () => {
    const top = createNoteEvents([67], {startTick: 20});
    expect(parsePitches(createMidiFile([[...MELODY, ...top]]))).toEqual([
      67, 62, 64,
    ]);
  });

  test('an overlapping note is cut at the next start', () => {
    const events = [
      ...createNoteEvents([60], {tickCount: 900}),
      ...createNoteEvents([null, 62]),
    ];
    expect(parseTimes(createMidiFile([events]))).toEqual([
      [0, 500],
      [500, 500],
    ]);
  });

  test('a note without a note-off lasts until the next note', () => {
    const events = MELODY.filter((_, index) => index !== 1);
    expect(parseTimes(createMidiFile([events]))[0]).toEqual([0, 500]);
  });

  test('a type 0 file is split by channel, without the drums', () => {
    const events = [0, 3, 9].flatMap(channel =>
      createNoteEvents([60], {channel}),
    );
    expect(parseTrackNames(createMidiFile([events]))).toEqual([
      'Channel 1',
      'Channel 4',
    ]);
  });
});

describe('containers', () => {
  const alienChunk = joinBytes(strToU8('XFIH'), [0, 0, 0, 2, 7, 7]);
  const writerOptions = {running: true, useByte9ForNoteOff: true};

  test.each([
    [
      'running status and zero-velocity note-offs',
      createMidiFile([MELODY], {writerOptions}),
    ],
    ['a RIFF wrapper', joinBytes(strToU8('RIFF....RMIDdata....'), MELODY_FILE)],
    ['trailing padding', joinBytes(MELODY_FILE, Array(100).fill(0x1a))],
    [
      'an unknown chunk',
      joinBytes(
        MELODY_FILE.subarray(0, HEADER_BYTE_COUNT),
        alienChunk,
        MELODY_FILE.subarray(HEADER_BYTE_COUNT),
      ),
    ],
  ])('a file with %s reads like a plain one', (_, bytes) => {
    expect(parseMelody(bytes)).toEqual(parseMelody(MELODY_FILE));
  });
});

describe('names', () => {
  test.each([
    ['Evening Song', 'Evening Song'],
    ['control track', ''],
  ])('the sequence name "%s" gives the title "%s"', (name, title) => {
    expect(
      parseMelodyFile(createMidiFile([[createNameEvent(name)], MELODY])).title,
    ).toBe(title);
  });

  test('a track named as the vocal is suggested over a higher one', () => {
    const bytes = createMidiFile([
      createNoteEvents([90, 91, 92]),
      [createNameEvent('Lead Vocal'), ...MELODY],
    ]);
    expect(parsePitches(bytes)).toEqual([60, 62, 64]);
  });

  test('otherwise the top voice is suggested, unless it is only a fill', () => {
    const bytes = createMidiFile([
      createNoteEvents([40, 41, 42]),
      createNoteEvents([95], {tickCount: 100}),
      MELODY,
    ]);
    expect(parsePitches(bytes)).toEqual([60, 62, 64]);
  });
});

describe('errors', () => {
  // A text event whose 5-byte length overflows to -8, which points back at the event's start.
  const negativeLengthEvent = [0, 0xff, 1, 0x8f, 0xff, 0xff, 0xff, 0x78];

  test.each([
    [
      'only drums',
      'drumsOnly',
      createMidiFile([createNoteEvents([36, 38], {channel: 9})]),
    ],
    [
      'no notes',
      'noPitchedNotes',
      createMidiFile([[createNameEvent('Empty')]]),
    ],
    ['a truncated track', 'fileDamaged', MELODY_FILE.subarray(0, -10)],
    [
      'a negative event length',
      'fileDamaged',
      createRawFile(negativeLengthEvent),
    ],
  ])('a file with %s gives %s', (_, code, bytes) => {
    expectImportError(bytes, code);
  });

  // Written as bytes, because midi-file's writer takes quadratic time.
  const noteBytes = Buffer.from([0, 0x90, 60, 80, 100, 60, 0]);
  const createLongFile = noteCount =>
    createRawFile(Buffer.alloc(noteCount * noteBytes.length, noteBytes));

  test('100,000 notes are read', () => {
    expect(parseMelody(createLongFile(100_000))).toHaveLength(100_000);
  });

  test('100,001 notes give tooManyNotes', () => {
    expectImportError(createLongFile(100_001), 'tooManyNotes');
  });
});
