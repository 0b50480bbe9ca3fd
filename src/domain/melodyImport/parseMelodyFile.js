import {readMelodyFile} from './readMelodyFile';

/**
 * Runs `readMelodyFile` to completion without pausing.
 * @param {Uint8Array} bytes
 * @returns {import('./melodyTypes').MelodyFile}
 */
export function parseMelodyFile(bytes) {
  const task = readMelodyFile(bytes);
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
