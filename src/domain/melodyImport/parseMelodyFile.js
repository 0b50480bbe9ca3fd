import {runToCompletion} from '../tasks/runToCompletion';
import {readMelodyFile} from './readMelodyFile';

/**
 * Reads a melody file without pausing.
 * @param {Uint8Array} bytes
 * @returns {import('./melodyTypes').MelodyFile}
 */
export function parseMelodyFile(bytes) {
  return runToCompletion(readMelodyFile(bytes));
}
