const SYLLABLE_PATTERN = /[^\s-]+-?/g;
const MELISMA_MARK = '_';

/** Splits at white space and after hyphens. An underscore gives null, a note without a lyric. */
function splitSyllables(text) {
  return (text.match(SYLLABLE_PATTERN) ?? []).map(syllable =>
    syllable === MELISMA_MARK ? null : syllable,
  );
}

/**
 * Applies the lyric field's new text to the selected note. Several syllables that arrive at once
 * were pasted; they go to consecutive notes, and the selection moves to the last of these.
 * @param {import('./noteEdits').Melody} melody
 * @returns {{melody: import('./noteEdits').Melody, isPaste: boolean, unusedCount: number}}
 *   `unusedCount` is the number of syllables beyond the last note.
 */
export function enterLyric(melody, text) {
  const {selectedIndex} = melody;
  const previousText = melody.notes[selectedIndex].lyric ?? '';
  const syllables = splitSyllables(text);
  const isPaste =
    syllables.length > splitSyllables(previousText).length + 1 ||
    (syllables.length > 1 && text.length > previousText.length + 1);
  const lyrics = isPaste ? syllables : [text || null];
  const usedLyrics = lyrics.slice(0, melody.notes.length - selectedIndex);

  const notes = melody.notes.slice();
  usedLyrics.forEach((lyric, offset) => {
    notes[selectedIndex + offset] = {...notes[selectedIndex + offset], lyric};
  });
  return {
    melody: {
      ...melody,
      notes,
      selectedIndex: selectedIndex + usedLyrics.length - 1,
    },
    isPaste,
    unusedCount: lyrics.length - usedLyrics.length,
  };
}
