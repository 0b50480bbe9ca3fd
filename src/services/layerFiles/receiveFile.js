import {BYTES_PER_MB} from '../../constants/limits';
import {AppError} from '../../domain/errors/AppError';
import {hasLayerFileHeader} from '../../domain/layerFile/layerFileEnvelope';
import {detectMelodyFormat} from '../../domain/melodyImport/detectMelodyFormat';

const MAX_IMPORT_SIZE_BYTES = 10 * BYTES_PER_MB;

const IMPORT_DIRECTORY = 'cache/imports';

function assertImportSize(sizeBytes) {
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
    throw new AppError(
      'fileTooLarge',
      `sizeBytes is ${sizeBytes}, expected at most ${MAX_IMPORT_SIZE_BYTES}`,
    );
  }
}

async function copyAndRead(files, incomingFile, path) {
  assertImportSize(incomingFile.sizeBytes ?? 0);
  await incomingFile.copyTo(path);
  // The system does not report the size of every file, so the copy is measured too.
  assertImportSize(await files.getSize(path));
  return files.readBytes(path);
}

/**
 * Identifies a picked or opened file by its content. A melody file is left at `path` for the caller
 * to remove; in every other case the temporary copy is removed.
 * @param {import('../serviceTypes').Files} files
 * @param {import('../serviceTypes').IncomingFile} incomingFile
 * @param {string} importId Unique to this import.
 * @returns {Promise<{kind: 'layer', bytes: Uint8Array} | {kind: 'melody', path: string}>} Rejects
 *   with the code 'fileTooLarge' or 'fileDamaged', or with the error of the file system.
 */
export async function receiveFile(files, incomingFile, importId) {
  const path = `${IMPORT_DIRECTORY}/${importId}`;
  let isMelody = false;
  try {
    const bytes = await copyAndRead(files, incomingFile, path);
    if (hasLayerFileHeader(bytes)) {
      return {kind: 'layer', bytes};
    }
    isMelody = detectMelodyFormat(bytes) !== null;
    if (!isMelody) {
      throw new AppError('fileDamaged', 'The file has no known format');
    }
    return {kind: 'melody', path};
  } finally {
    if (!isMelody) {
      await files.remove(path);
    }
  }
}

/** Removes the copies that a terminated process left. Call it before the first import. */
export function removeReceivedFiles(files) {
  return files.remove(IMPORT_DIRECTORY);
}
