// Synthesizes small melody files for the tests and benchmarks.
import {strToU8, zipSync} from 'fflate';
import {writeMidi} from 'midi-file';

export const TICKS_PER_BEAT = 480;

/**
 * Returns MIDI events, each with an absolute `tick`, for consecutive notes.
 * @param {(number | null)[]} midiValues Null is a rest.
 */
export function createNoteEvents(
  midiValues,
  {channel = 0, startTick = 0, tickCount = TICKS_PER_BEAT} = {},
) {
  return midiValues.flatMap((noteNumber, index) => {
    const tick = startTick + index * tickCount;
    const note = {channel, noteNumber};
    return noteNumber === null
      ? []
      : [
          {...note, type: 'noteOn', velocity: 80, tick},
          {...note, type: 'noteOff', velocity: 0, tick: tick + tickCount},
        ];
  });
}

/** Returns one text event per beat. Each character of a text is written as one byte. */
export function createTextEvents(type, texts, startTick = 0) {
  return texts.map((text, index) => ({
    type,
    text,
    tick: startTick + index * TICKS_PER_BEAT,
  }));
}

export const createNameEvent = text => ({type: 'trackName', text, tick: 0});

/**
 * @param {object[][]} tracks midi-file events with an absolute `tick`, in any order.
 * @param {{header?: object, writerOptions?: object}} [options] For midi-file's writer.
 */
export function createMidiFile(tracks, {header, writerOptions} = {}) {
  const encodeTrack = events =>
    [...events]
      .sort((left, right) => left.tick - right.tick)
      .map((event, index, sorted) => ({
        ...event,
        deltaTime: event.tick - (sorted[index - 1]?.tick ?? 0),
      }))
      .concat({type: 'endOfTrack', deltaTime: 0});
  const file = {
    header: header ?? {format: 1, ticksPerBeat: TICKS_PER_BEAT},
    tracks: tracks.map(encodeTrack),
  };
  return Uint8Array.from(writeMidi(file, writerOptions));
}

/** Returns a MusicXML note for a name such as "C4". `content` adds elements to it. */
export function createXmlNote([step, octave], content = '', duration = 1) {
  return `<note><pitch><step>${step}</step><octave>${octave}</octave></pitch><duration>${duration}</duration>${content}</note>`;
}

export function createXmlLyric(text, syllabic = 'single', verse = 1) {
  return `<lyric number="${verse}"><syllabic>${syllabic}</syllabic><text>${text}</text></lyric>`;
}

/**
 * Returns a partwise score. Without a divisions element, a duration of 1 is a quarter note.
 * @param {Record<string, string[]>} parts The content of each measure, by part name.
 */
export function createScoreXml(parts, headerXml = '') {
  const names = Object.keys(parts);
  const partList = names.map(
    (name, index) =>
      `<score-part id="P${index}"><part-name>${name}</part-name></score-part>`,
  );
  const partElements = names.map((name, index) => {
    const measures = parts[name].map(
      (content, number) => `<measure number="${number}">${content}</measure>`,
    );
    return `<part id="P${index}">${measures.join('\n')}</part>`;
  });
  return `<?xml version="1.0"?>\n<score-partwise version="4.0">${headerXml}<part-list>${partList.join('')}</part-list>${partElements.join('')}</score-partwise>`;
}

export const createScoreFile = (parts, headerXml) =>
  strToU8(createScoreXml(parts, headerXml));

/** Returns an .mxl archive. `otherEntries` come before the score. */
export function compressScore(scoreBytes, otherEntries = {}) {
  const container =
    '<container><rootfiles><rootfile full-path="score.xml"/></rootfiles></container>';
  return zipSync(
    {
      'META-INF/container.xml': strToU8(container),
      ...otherEntries,
      'score.xml': scoreBytes,
    },
    {mtime: '2020-01-01'},
  );
}

/** Returns an UltraStar song. At the default BPM, a beat lasts 100 ms. */
export function createUltraStarText(lines, headers = {}) {
  const headerLines = Object.entries({TITLE: 'Song', BPM: 150, ...headers}).map(
    ([key, value]) => `#${key}:${value}`,
  );
  return [...headerLines, ...lines, 'E'].join('\n');
}

export const createUltraStarFile = (lines, headers) =>
  strToU8(createUltraStarText(lines, headers));
