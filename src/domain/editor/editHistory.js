export const MAX_UNDO_COUNT = 200;

/**
 * @typedef {object} EditHistory
 * @property {import('./noteEdits').Melody[]} past Oldest first.
 * @property {import('./noteEdits').Melody} present
 * @property {import('./noteEdits').Melody[]} future Next first.
 * @property {string | null} mergeKey Consecutive edits with the same key are one undo step.
 */

/** @returns {EditHistory} */
export function createHistory(present) {
  return {past: [], present, future: [], mergeKey: null};
}

/** Returns the melody as it was before the current run of edits with `mergeKey`. */
export function getMergeBase(history, mergeKey) {
  return mergeKey !== null && mergeKey === history.mergeKey
    ? history.past.at(-1)
    : history.present;
}

/** Makes `melody` the present. A change of the selection alone is not an undo step. */
export function recordEdit(history, melody, mergeKey = null) {
  const base = getMergeBase(history, mergeKey);
  const past =
    base === history.present ? history.past : history.past.slice(0, -1);
  if (melody.notes === base.notes) {
    return {...history, past, present: melody, mergeKey: null};
  }
  return {
    past: [...past, base].slice(-MAX_UNDO_COUNT),
    present: melody,
    future: [],
    mergeKey,
  };
}

export function undoEdit(history) {
  const {past, present, future} = history;
  if (past.length === 0) {
    return history;
  }
  return {
    past: past.slice(0, -1),
    present: past.at(-1),
    future: [present, ...future],
    mergeKey: null,
  };
}

export function redoEdit(history) {
  const {past, present, future} = history;
  if (future.length === 0) {
    return history;
  }
  return {
    past: [...past, present],
    present: future[0],
    future: future.slice(1),
    mergeKey: null,
  };
}
