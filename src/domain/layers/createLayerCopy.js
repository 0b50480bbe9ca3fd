import {LAYER_LIMITS} from './layerRules';

const COPY_SUFFIX = ' (copy)';

/**
 * Returns an unsaved, editable copy of `layer`. Its title is truncated to make room for a suffix.
 * @param {import('./layerRules').Layer} layer
 */
export function createLayerCopy({title, author, tempoBpm, notes}) {
  const stem = Array.from(title)
    .slice(0, LAYER_LIMITS.maxTitleLength - COPY_SUFFIX.length)
    .join('');
  return {
    title: `${stem.trimEnd()}${COPY_SUFFIX}`,
    author,
    origin: 'mine',
    locked: false,
    tempoBpm,
    notes,
  };
}
