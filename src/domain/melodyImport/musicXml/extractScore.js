import {Unzip, UnzipInflate} from 'fflate';
import {AppError} from '../../errors/AppError';
import {decodeText} from '../decodeText';
import {
  callParser,
  createDamagedFileError,
  IMPORT_LIMITS,
} from '../importErrors';
import {listArchiveEntries} from './listArchiveEntries';
import {findChild, parseXml} from './xmlElements';

const CONTAINER_NAME = 'META-INF/container.xml';
const MAX_CONTAINER_BYTE_COUNT = 65_536;
const SCORE_NAME = /^(?!META-INF\/|__MACOSX\/).*\.(musicxml|xml)$/i;
// Deflate expands at most 1,032 times, so one step inflates about 2 MB at most.
const BYTES_PER_STEP = 2048;

/** The declared size bounds the output, so an archive that understates it cannot exhaust memory. */
function* inflateEntry(archiveBytes, {name, originalSize}) {
  if (originalSize > IMPORT_LIMITS.maxInflatedBytes) {
    throw new AppError(
      'archiveTooLarge',
      `Entry size ${originalSize} exceeds ${IMPORT_LIMITS.maxInflatedBytes}`,
    );
  }
  const output = new Uint8Array(originalSize);
  let byteCount = 0;
  const unzip = new Unzip(file => {
    if (file.name === name) {
      file.ondata = (error, chunk) => {
        if (error) {
          throw error;
        }
        output.set(chunk, byteCount);
        byteCount += chunk.length;
      };
      file.start();
    }
  });
  unzip.register(UnzipInflate);

  for (let start = 0; byteCount < originalSize; start += BYTES_PER_STEP) {
    if (start >= archiveBytes.length) {
      throw createDamagedFileError(`Entry ${name} ends at byte ${byteCount}`);
    }
    const end = start + BYTES_PER_STEP;
    const chunk = archiveBytes.subarray(start, end);
    callParser(() => unzip.push(chunk, end >= archiveBytes.length));
    yield 0;
  }
  return output;
}

function* readRootPath(archiveBytes, entries) {
  const entry = entries.find(({name}) => name === CONTAINER_NAME);
  if (!entry || entry.originalSize > MAX_CONTAINER_BYTE_COUNT) {
    return undefined;
  }
  const bytes = yield* inflateEntry(archiveBytes, entry);
  const document = parseXml(callParser(() => decodeText(bytes)));
  const rootFiles = findChild(findChild(document, 'container'), 'rootfiles');
  return findChild(rootFiles, 'rootfile')?.attributes['full-path'];
}

/**
 * Returns the score in a compressed MusicXML (.mxl) file.
 * @returns {import('../melodyTypes').ImportTask<Uint8Array>}
 */
export function* extractScore(archiveBytes) {
  const entries = callParser(() => listArchiveEntries(archiveBytes));
  const rootPath = yield* readRootPath(archiveBytes, entries);
  // Archivers that omit the UTF-8 flag garble a non-ASCII entry name.
  const entry =
    entries.find(({name}) => name === rootPath) ??
    entries.find(({name}) => SCORE_NAME.test(name));
  if (!entry) {
    throw createDamagedFileError('The archive has no score entry');
  }
  return yield* inflateEntry(archiveBytes, entry);
}
