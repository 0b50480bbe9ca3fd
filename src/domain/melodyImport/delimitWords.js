// Below this share of texts next to a space, spaces do not delimit the words.
const MIN_SPACED_RATIO = 0.1;

/**
 * Some files have no spaces at all: each text is a whole word unless a hyphen or a tilde joins it to
 * its neighbour. This adds the spaces that `joinSyllables` expects.
 * @template {{text: string}} T
 * @param {T[]} items
 * @returns {T[]}
 */
export function delimitWords(items) {
  const spacedCount = items.filter(({text}) => /^ | $/.test(text)).length;
  return spacedCount >= MIN_SPACED_RATIO * items.length
    ? items
    : items.map(item =>
        /^[-~]/.test(item.text) ? item : {...item, text: ` ${item.text}`},
      );
}
