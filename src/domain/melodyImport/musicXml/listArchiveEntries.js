import {unzipSync} from 'fflate';

/**
 * Reads a ZIP archive's directory without inflating anything. Throws if it is unreadable.
 * @returns {{name: string, originalSize: number}[]}
 */
export function listArchiveEntries(archiveBytes) {
  const entries = [];
  unzipSync(archiveBytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}
