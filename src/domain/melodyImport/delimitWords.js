// Below this share of texts next to a space, spaces do not delimit the words.
const MIN_SPACED_RATIO = 0.1;

/**
 * Makes white space separate exactly the words, as `joinSyllables` expects. Some files have no spaces:
 * each text is a word unless a hyphen or a tilde joins it to its neighbour. Others start words with a
 * space and also pad the end of every text.
 * @template {{text: string}} T
 * @param {T[]} items
 * @returns {T[]}
 */
export function delimitWords(items) {
  const isCommon = pattern =>
    items.filter(({text}) => pattern.test(text)).length >=
    MIN_SPACED_RATIO * items.length;
  const mapTexts = transform =>
    items.map(item => ({...item, text: transform(item.text)}));

  if (!isCommon(/^ | $/)) {
    return mapTexts(text => (/^[-~]/.test(text) ? text : ` ${text}`));
  }
  const isPadded =
    isCommon(/^ +\S/) && items.every(({text}) => /[ \t]$/.test(text));
  return isPadded ? mapTexts(text => text.trimEnd()) : items;
}
