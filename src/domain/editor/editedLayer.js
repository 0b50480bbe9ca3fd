import {findLayerViolation} from '../layers/layerRules';

const DEFAULT_TEMPO_BPM = 120;

/** @typedef {{title: string, author: string, locked: boolean}} LayerDetails */

/**
 * Returns a layer that has no `id` yet.
 * @param {{title?: string, author?: string, tempoBpm?: number, notes?: object[]}} [draft]
 */
export function createUnsavedLayer(defaultAuthor, draft = {}) {
  const {
    title = '',
    author = defaultAuthor,
    tempoBpm = DEFAULT_TEMPO_BPM,
    notes = [],
  } = draft;
  return {title, author, origin: 'mine', locked: false, tempoBpm, notes};
}

/**
 * Only the author names themself and sets the lock. A lock on an imported layer is permanent, so
 * setting it would lock the user out.
 */
export const isOwnLayer = layer => layer.origin === 'mine';

function trimLyric(note) {
  const lyric = note.lyric?.trim() || null;
  return lyric === note.lyric ? note : {...note, lyric};
}

/**
 * Returns the layer to save, with the `id` and `origin` of `original`.
 * @param {LayerDetails} details
 * @param {import('./noteEdits').Melody} melody
 */
export function buildEditedLayer(original, details, melody) {
  const {author, locked} = isOwnLayer(original) ? details : original;
  return {
    ...original,
    title: details.title.trim(),
    author: author.trim(),
    locked,
    tempoBpm: melody.tempoBpm,
    notes: melody.notes.map(trimLyric),
  };
}

export function hasUnsavedChanges(original, details, melody) {
  const hasNoteChanges = original.id
    ? melody.notes !== original.notes
    : melody.notes.length > 0;
  return (
    hasNoteChanges ||
    details.title !== original.title ||
    details.author !== original.author ||
    details.locked !== original.locked
  );
}

/** Like `findLayerViolation`, but a blank canvas is reported before a missing title. */
export function findSaveViolation(layer) {
  return layer.notes.length === 0
    ? {code: 'noNotes'}
    : findLayerViolation(layer);
}
