import {strFromU8} from 'fflate';
import {parseMidi} from 'midi-file';
import {
  assertNoteCount,
  callParser,
  createDamagedFileError,
} from '../importErrors';

const CHUNK_HEADER_BYTE_COUNT = 8;
const MAX_WRAPPER_BYTE_COUNT = 64;
// Room for more notes than the limit, at the usual 6 to 10 bytes a note.
const PROBE_BYTE_COUNT = 1_100_000;

/** Splits a file into its chunks, starting after the RIFF wrapper if it has one. */
function splitChunks(bytes) {
  const readAscii = (start, length) =>
    strFromU8(bytes.subarray(start, start + length), true);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const chunks = [];
  let start = readAscii(0, MAX_WRAPPER_BYTE_COUNT).indexOf('MThd');
  while (start >= 0 && start + CHUNK_HEADER_BYTE_COUNT <= bytes.length) {
    const id = readAscii(start, 4);
    if (!/^[ -~]{4}$/.test(id)) {
      // Padding after the last chunk.
      break;
    }
    const end = start + CHUNK_HEADER_BYTE_COUNT + view.getUint32(start + 4);
    chunks.push({
      id,
      bytes: bytes.subarray(start, end),
      isTruncated: end > bytes.length,
    });
    start = end;
  }
  return chunks;
}

/**
 * midi-file reads an oversized event length as negative, seeks backwards and never returns. It
 * accepts any array-like input with `slice`, so this one rejects a negative length.
 */
function guardSlices(bytes) {
  return Object.assign(bytes, {
    slice(start, end) {
      if (end < start) {
        throw new RangeError(`Slice end ${end} precedes start ${start}`);
      }
      return guardSlices(bytes.subarray(start, end));
    },
  });
}

function parseChunks(headerBytes, trackBytes = []) {
  const bytes = new Uint8Array(headerBytes.length + trackBytes.length);
  bytes.set(headerBytes);
  bytes.set(trackBytes, headerBytes.length);
  return callParser(() => parseMidi(guardSlices(bytes)));
}

const countNotes = events =>
  events.filter(event => event.type === 'noteOn').length;

function parseTrack(headerChunk, chunk) {
  const parseEvents = bytes =>
    parseChunks(headerChunk.bytes, bytes).tracks[0] ?? [];
  if (chunk.bytes.length > PROBE_BYTE_COUNT) {
    // A track cannot be parsed in steps, so an excess of notes is found from its beginning.
    const head = chunk.bytes.subarray(0, PROBE_BYTE_COUNT);
    assertNoteCount(countNotes(parseEvents(head)));
  }
  const events = parseEvents(chunk.bytes);
  if (chunk.isTruncated && events.at(-1)?.type !== 'endOfTrack') {
    throw createDamagedFileError('The last track is truncated');
  }
  let tick = 0;
  for (const event of events) {
    tick += event.deltaTime;
    event.tick = tick;
  }
  return events;
}

/**
 * Parses a Standard MIDI File track by track, skipping chunks of unknown types. The header and the
 * events are midi-file's; each event also has its absolute `tick`.
 * @returns {import('../melodyTypes').ImportTask<{header: object, tracks: object[][]}>}
 */
export function* parseMidiTracks(bytes) {
  const [headerChunk, ...chunks] = splitChunks(bytes);
  const trackChunks = chunks.filter(chunk => chunk.id === 'MTrk');
  if (trackChunks.length === 0) {
    throw createDamagedFileError('The file has no MTrk chunk');
  }
  const {header} = parseChunks(headerChunk.bytes);
  const tracks = [];
  let noteCount = 0;
  for (const chunk of trackChunks.slice(0, header.numTracks)) {
    yield tracks.length / trackChunks.length;
    const events = parseTrack(headerChunk, chunk);
    noteCount += countNotes(events);
    assertNoteCount(noteCount);
    tracks.push(events);
  }
  if (tracks.length === 0) {
    throw createDamagedFileError('The header declares no track');
  }
  return {header, tracks};
}
