import {normalizeText} from './normalizeText';

// Slashes start a line or a paragraph in karaoke text.
const LINE_MARKERS = /[/\\]/g;
// A tilde or an underscore continues the previous syllable.
const CONTINUATION_MARKERS = /[~_]/g;

/**
 * Converts karaoke text, in which white space separates words, to layer lyrics, in which a trailing
 * hyphen joins a word.
 * @param {string[]} fragments The text at each note, with its white space; empty for none.
 * @returns {(string | null)[]} The lyric of each note.
 */
export function joinSyllables(fragments) {
  const lyrics = fragments.map(() => null);
  let openWordIndex = null;

  fragments.forEach((fragment, index) => {
    const text = fragment
      .replace(LINE_MARKERS, ' ')
      .replace(CONTINUATION_MARKERS, '');
    const syllable = normalizeText(text).replace(/^-+/, '');
    if (syllable !== '') {
      if (openWordIndex !== null && !/^\s/.test(text)) {
        lyrics[openWordIndex] += '-';
      }
      lyrics[index] = syllable;
      openWordIndex = /[-,.;:!?]$/.test(syllable) ? null : index;
    }
    if (/\s$/.test(text)) {
      openWordIndex = null;
    }
  });
  return lyrics;
}
