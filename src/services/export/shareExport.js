import {BYTES_PER_MB} from '../../constants/limits';
import {AppError} from '../../domain/errors/AppError';

const EXPORT_DIRECTORY = 'cache/exports';
// Android's free space includes reserved blocks that an app cannot use.
const FREE_SPACE_MARGIN_BYTES = 50 * BYTES_PER_MB;

/**
 * Writes a temporary file and opens the share sheet for it. A failed write leaves no file and
 * rejects with the code 'diskFull' or 'exportFailed'.
 * @param {import('../serviceTypes').Services} services
 * @param {{fileName: string, mimeType: string, sizeBytes: number, writeFile: (path: string) => Promise<void>}} file
 */
export async function shareExport(
  {files, share},
  {fileName, mimeType, sizeBytes, writeFile},
) {
  // A directory per export keeps an earlier file intact while another app is still reading it.
  const directory = `${EXPORT_DIRECTORY}/${Date.now()}`;
  const path = `${directory}/${fileName}`;
  try {
    await writeFile(path);
  } catch (cause) {
    await files.remove(directory);
    // The file library has no error code for a full disk.
    const isDiskFull =
      (await files.getFreeSpace()) < sizeBytes + FREE_SPACE_MARGIN_BYTES;
    throw new AppError(
      isDiskFull ? 'diskFull' : 'exportFailed',
      `Writing ${path} failed: ${cause.message}`,
      {cause},
    );
  }
  await share.shareFile({path, mimeType});
}

/** Removes earlier exports. Call it at launch, when no other app is reading them. */
export function removeExports(files) {
  return files.remove(EXPORT_DIRECTORY);
}
