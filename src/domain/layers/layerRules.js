/**
 * @typedef {object} LayerNote
 * @property {number} startMs Integer.
 * @property {number} durationMs Integer.
 * @property {number} midi Integer.
 * @property {string | null} lyric A trailing hyphen joins it to the next syllable.
 *
 * @typedef {object} Layer
 * @property {string} id
 * @property {string} title
 * @property {string} author
 * @property {'mine' | 'preset' | 'imported'} origin
 * @property {boolean} locked
 * @property {number} tempoBpm
 * @property {string} [createdAt] ISO 8601. Absent on presets.
 * @property {string} [updatedAt] ISO 8601. Absent on presets.
 * @property {LayerNote[]} notes Sorted by `startMs`.
 *
 * @typedef {object} LayerViolation
 * @property {'titleEmpty' | 'titleTooLong' | 'authorTooLong' | 'tempoOutOfRange' | 'noNotes' | 'tooManyNotes'
 *   | 'noteTooShort' | 'noteOutOfRange' | 'notesOverlap' | 'lyricTooLong' | 'layerTooLong'} code
 * @property {number} [noteIndex] Present if the violation concerns one note.
 */

export const LAYER_LIMITS = {
  maxTitleLength: 60,
  maxAuthorLength: 60,
  maxLyricLength: 40,
  maxNoteCount: 2000,
  minNoteDurationMs: 50,
  maxDurationMs: 60 * 60_000,
  minMidi: 36,
  maxMidi: 96,
  minTempoBpm: 20,
  maxTempoBpm: 300,
};

/** Counts code points, so that an emoji is not two characters. */
export const countCharacters = text => Array.from(text).length;

export const getNoteEndMs = note => note.startMs + note.durationMs;

function findNoteViolationCode(note, previousEndMs) {
  if (note.durationMs < LAYER_LIMITS.minNoteDurationMs) {
    return 'noteTooShort';
  }
  if (note.midi < LAYER_LIMITS.minMidi || note.midi > LAYER_LIMITS.maxMidi) {
    return 'noteOutOfRange';
  }
  if (note.startMs < previousEndMs) {
    return 'notesOverlap';
  }
  if (note.lyric && countCharacters(note.lyric) > LAYER_LIMITS.maxLyricLength) {
    return 'lyricTooLong';
  }
  return getNoteEndMs(note) > LAYER_LIMITS.maxDurationMs
    ? 'layerTooLong'
    : null;
}

function findHeaderViolationCode({title, author, tempoBpm, notes}) {
  if (title.trim() === '') {
    return 'titleEmpty';
  }
  if (countCharacters(title) > LAYER_LIMITS.maxTitleLength) {
    return 'titleTooLong';
  }
  if (countCharacters(author) > LAYER_LIMITS.maxAuthorLength) {
    return 'authorTooLong';
  }
  if (
    tempoBpm < LAYER_LIMITS.minTempoBpm ||
    tempoBpm > LAYER_LIMITS.maxTempoBpm
  ) {
    return 'tempoOutOfRange';
  }
  if (notes.length === 0) {
    return 'noNotes';
  }
  return notes.length > LAYER_LIMITS.maxNoteCount ? 'tooManyNotes' : null;
}

/**
 * @param {Pick<Layer, 'title' | 'author' | 'tempoBpm' | 'notes'>} layer
 * @returns {LayerViolation | null} The first violation of the layer rules, or null if it is valid.
 */
export function findLayerViolation(layer) {
  const headerCode = findHeaderViolationCode(layer);
  if (headerCode) {
    return {code: headerCode};
  }
  let previousEndMs = 0;
  for (let noteIndex = 0; noteIndex < layer.notes.length; noteIndex++) {
    const note = layer.notes[noteIndex];
    const code = findNoteViolationCode(note, previousEndMs);
    if (code) {
      return {code, noteIndex};
    }
    previousEndMs = getNoteEndMs(note);
  }
  return null;
}
