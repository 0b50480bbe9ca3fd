import {parseMelodyFile} from '../../src/domain/melodyImport/parseMelodyFile';

/** Returns the notes of the track that the importer suggests. */
export function parseMelody(bytes) {
  const {tracks, suggestedTrackIndex} = parseMelodyFile(bytes);
  return tracks[suggestedTrackIndex].notes;
}

export const parsePitches = bytes => parseMelody(bytes).map(note => note.midi);

export const parseLyrics = bytes => parseMelody(bytes).map(note => note.lyric);

/** Returns `[startMs, durationMs]` for each note. */
export const parseTimes = bytes =>
  parseMelody(bytes).map(note => [note.startMs, note.durationMs]);

export const parseTrackNames = bytes =>
  parseMelodyFile(bytes).tracks.map(track => track.name);

export function expectImportError(bytes, code) {
  expect(() => parseMelodyFile(bytes)).toThrow(expect.objectContaining({code}));
}
