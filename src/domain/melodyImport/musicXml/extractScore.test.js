import {strToU8, zipSync} from 'fflate';
import {
  expectImportError,
  parsePitches,
} from '../../../../dev/testing/melodyAssertions';
import {
  compressScore,
  createScoreFile,
  createXmlNote,
} from '../../../../dev/testing/melodyFiles';

// Of the uncompressed size in a central directory record, relative to the entry's name.
const SIZE_FIELD_OFFSET = -22;

const SCORE = createScoreFile({Voice: [createXmlNote('C4')]});
// fflate rejects a deflated entry whose declared size is impossible, so this one is stored.
const STORED_ARCHIVE = zipSync({'score.musicxml': SCORE}, {level: 0});

function declareScoreSize(archiveBytes, sizeBytes) {
  const bytes = Buffer.from(archiveBytes);
  bytes.writeUInt32LE(
    sizeBytes,
    bytes.lastIndexOf('score.') + SIZE_FIELD_OFFSET,
  );
  return Uint8Array.from(bytes);
}

test('the container selects the score among the entries', () => {
  const otherScore = createScoreFile({Voice: [createXmlNote('A4')]});
  expect(parsePitches(compressScore(SCORE, {'part.xml': otherScore}))).toEqual([
    60,
  ]);
});

test('an archive without a container is read from its .musicxml entry', () => {
  expect(parsePitches(zipSync({'song.musicxml': SCORE}))).toEqual([60]);
});

test('a score of 30 MB and one byte gives archiveTooLarge', () => {
  expectImportError(
    declareScoreSize(STORED_ARCHIVE, 30_000_001),
    'archiveTooLarge',
  );
});

test.each([
  [
    'understates the size of its score',
    declareScoreSize(compressScore(SCORE), 10),
  ],
  [
    'overstates the size of its score',
    declareScoreSize(STORED_ARCHIVE, 30_000_000),
  ],
  ['is truncated', compressScore(SCORE).subarray(0, 200)],
  ['holds another kind of XML', compressScore(strToU8('<html></html>'))],
])('an archive that %s gives fileDamaged', (_, bytes) => {
  expectImportError(bytes, 'fileDamaged');
});
