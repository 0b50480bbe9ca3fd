import {AppError} from '../errors/AppError';
import {decodeText} from './decodeText';
import {detectMelodyFormat} from './detectMelodyFormat';
import {callParser, createDamagedFileError} from './importErrors';
import {readMidi} from './midi/readMidi';
import {extractScore} from './musicXml/extractScore';
import {readMusicXml} from './musicXml/readMusicXml';
import {normalizeText} from './normalizeText';
import {suggestTrackIndex} from './suggestTrackIndex';
import {readUltraStar} from './ultraStar/readUltraStar';

const readText = bytes => callParser(() => decodeText(bytes));

function* readContent(bytes) {
  switch (detectMelodyFormat(bytes)) {
    case 'midi':
      return yield* readMidi(bytes);
    case 'musicXml':
      return yield* readMusicXml(readText(bytes));
    case 'compressedMusicXml':
      return yield* readMusicXml(readText(yield* extractScore(bytes)));
    case 'ultraStar':
      return yield* readUltraStar(readText(bytes));
    default:
      throw createDamagedFileError('The bytes match no melody format');
  }
}

/**
 * Reads a melody file in steps. Throws an AppError whose code is an ImportErrorCode.
 * @param {Uint8Array} bytes
 * @returns {import('./melodyTypes').ImportTask<import('./melodyTypes').MelodyFile>}
 */
export function* readMelodyFile(bytes) {
  const content = yield* readContent(bytes);
  const tracks = content.tracks
    .filter(({notes}) => notes.length > 0)
    .map(({name, notes}) => ({name: normalizeText(name), notes}));
  if (tracks.length === 0) {
    throw new AppError(
      content.hasDrums ? 'drumsOnly' : 'noPitchedNotes',
      'No track has a pitched note',
    );
  }
  return {
    title: normalizeText(content.title),
    author: normalizeText(content.author),
    tempoBpm: content.tempoBpm,
    tracks,
    suggestedTrackIndex: suggestTrackIndex(tracks),
  };
}
