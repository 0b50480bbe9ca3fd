// Combining marks and apostrophes. An iOS keyboard types a curly apostrophe, Android a straight one.
const IGNORED_CHARACTERS = /[\u0300-\u036f'‘’]/g;

const normalizeText = text =>
  text.normalize('NFD').replace(IGNORED_CHARACTERS, '').toLowerCase();

/**
 * Returns the layers whose title or author contains every word of `query`, ignoring case, accents
 * and apostrophes.
 * @param {import('./summarizeLayer').LayerSummary[]} layers
 * @param {string} query
 */
export function searchLayers(layers, query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return layers;
  }
  return layers.filter(({title, author}) => {
    const text = normalizeText(`${title} ${author}`);
    return words.every(word => text.includes(word));
  });
}
