/**
 * Moves each spoken syllable to a pitched note of the same word, so that the word stays whole when the
 * spoken notes are removed.
 * @param {(string | null)[]} lyrics A trailing hyphen joins a word.
 * @param {{isPitched: boolean}[]} noteLines One for each lyric.
 * @returns {(string | null)[]}
 */
export function mergeSpokenSyllables(lyrics, noteLines) {
  const merged = lyrics.map(() => null);
  // The spoken start of the current word, and the last pitched note in that word.
  let prefix = '';
  let pitchedIndex = null;

  lyrics.forEach((lyric, index) => {
    if (lyric === null) {
      return;
    }
    if (noteLines[index].isPitched) {
      merged[index] = prefix + lyric;
      prefix = '';
      pitchedIndex = index;
    } else if (pitchedIndex === null) {
      prefix += lyric.slice(0, -1);
    } else {
      merged[pitchedIndex] = merged[pitchedIndex].slice(0, -1) + lyric;
    }
    if (!lyric.endsWith('-')) {
      prefix = '';
      pitchedIndex = null;
    }
  });
  return merged;
}
