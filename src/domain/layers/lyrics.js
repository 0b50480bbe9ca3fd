const CLAUSE_END_PATTERN = /[,.;:!?，。！？]["'”’]?$/;

/** Returns whether `lyric` joins the next syllable. */
export const isWordContinued = lyric => lyric.length > 1 && lyric.endsWith('-');

export const isClauseEnd = lyric => CLAUSE_END_PATTERN.test(lyric);

/** Returns `lyric` as part of running text: without its joining hyphen, or followed by a space. */
export const formatSyllable = lyric =>
  isWordContinued(lyric) ? lyric.slice(0, -1) : `${lyric} `;

/** Returns the whole word that the note at `noteIndex` belongs to, without punctuation, or null. */
export function findWordAt(notes, noteIndex) {
  let word = '';
  for (let index = 0; index < notes.length; index++) {
    const {lyric} = notes[index];
    if (lyric && word.endsWith(' ')) {
      if (index > noteIndex) {
        break;
      }
      word = '';
    }
    word += lyric ? formatSyllable(lyric) : '';
  }
  return word.trim().replace(CLAUSE_END_PATTERN, '') || null;
}
