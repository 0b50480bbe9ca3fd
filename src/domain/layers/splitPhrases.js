import {getNoteEndMs} from './layerRules';

const MIN_REST_MS = 350;
const MIN_PHRASE_NOTE_COUNT = 3;
const MIN_CLAUSE_LENGTH = 18;
const MAX_PHRASE_LENGTH = 40;
const MAX_WORDLESS_NOTE_COUNT = 10;
// Bounds a phrase in lyrics whose words never end.
const MAX_PHRASE_NOTE_COUNT = 32;

const CLAUSE_END_PATTERN = /[,.;:!?，。！？]["'”’]?$/;
// "I" is capitalized anywhere in a line.
const LINE_START_PATTERN = /^(?!I\b)\p{Lu}/u;

/** Returns whether `lyric` joins the next syllable. */
export const isWordContinued = lyric => lyric.length > 1 && lyric.endsWith('-');

/** Returns `lyric` as part of running text: without its joining hyphen, or followed by a space. */
export const formatSyllable = lyric =>
  isWordContinued(lyric) ? lyric.slice(0, -1) : `${lyric} `;

function isPhraseStart(note, {noteCount, textLength, lastLyric, endMs}) {
  const isAfterRest =
    note.startMs - endMs >= MIN_REST_MS && noteCount >= MIN_PHRASE_NOTE_COUNT;
  if (noteCount >= MAX_PHRASE_NOTE_COUNT) {
    return true;
  }
  if (lastLyric === null) {
    return isAfterRest || noteCount >= MAX_WORDLESS_NOTE_COUNT;
  }
  if (isWordContinued(lastLyric)) {
    return false;
  }
  if (isAfterRest || !note.lyric) {
    return isAfterRest;
  }
  const isClauseEnd =
    CLAUSE_END_PATTERN.test(lastLyric) || LINE_START_PATTERN.test(note.lyric);
  return textLength >= (isClauseEnd ? MIN_CLAUSE_LENGTH : MAX_PHRASE_LENGTH);
}

/**
 * Splits a melody at rests, at the ends of clauses in its lyrics, and where a line grows too long.
 * @param {import('./layerRules').LayerNote[]} notes
 * @returns {{startIndex: number, endIndex: number, startMs: number, endMs: number}[]} `endIndex` is exclusive.
 */
export function splitPhrases(notes) {
  const phrases = [];
  let state = null;
  notes.forEach((note, index) => {
    if (state === null || isPhraseStart(note, state)) {
      phrases.push({startIndex: index, startMs: note.startMs});
      state = {noteCount: 0, textLength: 0, lastLyric: null, endMs: 0};
    }
    state.noteCount += 1;
    state.endMs = getNoteEndMs(note);
    if (note.lyric) {
      state.textLength += formatSyllable(note.lyric).length;
      state.lastLyric = note.lyric;
    }
    Object.assign(phrases[phrases.length - 1], {
      endIndex: index + 1,
      endMs: state.endMs,
    });
  });
  return phrases;
}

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
