import {BYTES_PER_MB} from '../../constants/limits';
import {AppError} from '../errors/AppError';

/**
 * @typedef {'fileDamaged' | 'drumsOnly' | 'noPitchedNotes' | 'archiveTooLarge' | 'tooManyNotes'
 *   | 'tooManyRepeats'} ImportErrorCode
 */

export const IMPORT_LIMITS = {
  maxInflatedBytes: 30 * BYTES_PER_MB,
  /** Over all tracks, after repeats are expanded. */
  maxNoteCount: 100_000,
};

export function createDamagedFileError(message, cause) {
  return new AppError('fileDamaged', message, {cause});
}

/** Calls a library parser, and reports its rejection of the input with the code 'fileDamaged'. */
export function callParser(parseInput) {
  try {
    return parseInput();
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : createDamagedFileError(`The parser threw: ${cause}`, cause);
  }
}

export function assertNoteCount(noteCount) {
  if (noteCount > IMPORT_LIMITS.maxNoteCount) {
    throw new AppError(
      'tooManyNotes',
      `noteCount ${noteCount} exceeds ${IMPORT_LIMITS.maxNoteCount}`,
    );
  }
}
