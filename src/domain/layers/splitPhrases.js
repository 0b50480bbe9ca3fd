import {getNoteEndMs} from './layerRules';
import {formatSyllable, isClauseEnd, isWordContinued} from './lyrics';

const MIN_REST_MS = 350;
const MIN_NOTES_BEFORE_REST = 3;
const MIN_NOTES_AFTER_REST = 2;
const MAX_NOTE_COUNT = 32;
const MIN_TEXT_LENGTH = 12;
const MAX_TEXT_LENGTH = 50;
const WORDLESS_NOTE_COUNT = 10;

// How clearly a phrase ends before a note.
const STRENGTH = {none: 0, word: 1, capital: 2, clause: 3, line: 4, rest: 5};

const SENTENCE_END_PATTERN = /[.;!?。！？]["'”’]?$/;
// "I" is capitalized anywhere in a line.
const CAPITAL_PATTERN = /^["'“’]?(?!I\b)\p{Lu}/u;

function getBoundaryStrength(previousLyric, lyric, restMs) {
  if (previousLyric !== null && isWordContinued(previousLyric)) {
    return STRENGTH.none;
  }
  if (restMs >= MIN_REST_MS) {
    return STRENGTH.rest;
  }
  if (previousLyric === null || !lyric) {
    return STRENGTH.none;
  }
  const hasCapital = CAPITAL_PATTERN.test(lyric);
  if (!isClauseEnd(previousLyric)) {
    return hasCapital ? STRENGTH.capital : STRENGTH.word;
  }
  return hasCapital || SENTENCE_END_PATTERN.test(previousLyric)
    ? STRENGTH.line
    : STRENGTH.clause;
}

/** @returns {{strength: number, textOffset: number}[]} The boundary before each note, and the end. */
function listBoundaries(notes) {
  const boundaries = [{strength: STRENGTH.none, textOffset: 0}];
  let previousLyric = null;
  let textOffset = 0;
  notes.forEach((note, index) => {
    if (note.lyric) {
      previousLyric = note.lyric;
      textOffset += formatSyllable(note.lyric).length;
    }
    const {lyric, startMs} = notes[index + 1] ?? note;
    const restMs = startMs - getNoteEndMs(note);
    boundaries.push({
      strength: getBoundaryStrength(previousLyric, lyric, restMs),
      textOffset,
    });
  });
  return boundaries;
}

const measureText = (boundaries, startIndex, endIndex) =>
  boundaries[endIndex].textOffset - boundaries[startIndex].textOffset;

/** Finds the strongest boundary that leaves no fragment, and of equal ones the most central. */
function findBestBoundary(boundaries, startIndex, endIndex) {
  const centerIndex = (startIndex + endIndex) / 2;
  let best = {index: Math.floor(centerIndex), strength: STRENGTH.none};
  for (let index = startIndex + 1; index < endIndex; index++) {
    const {strength} = boundaries[index];
    const hasRoom =
      strength === STRENGTH.rest
        ? index - startIndex >= MIN_NOTES_BEFORE_REST &&
          endIndex - index >= MIN_NOTES_AFTER_REST
        : measureText(boundaries, startIndex, index) >= MIN_TEXT_LENGTH &&
          measureText(boundaries, index, endIndex) >= MIN_TEXT_LENGTH;
    const isMoreCentral =
      Math.abs(index - centerIndex) < Math.abs(best.index - centerIndex);
    if (
      hasRoom &&
      (strength > best.strength ||
        (strength === best.strength && isMoreCentral))
    ) {
      best = {index, strength};
    }
  }
  return best;
}

/** Returns the index at which to split a range of notes, or null if it is one phrase. */
function findSplitIndex(boundaries, startIndex, endIndex) {
  const {index, strength} = findBestBoundary(boundaries, startIndex, endIndex);
  const noteCount = endIndex - startIndex;
  const textLength = measureText(boundaries, startIndex, endIndex);
  if (strength >= STRENGTH.line) {
    return index;
  }
  if (textLength === 0) {
    return noteCount > WORDLESS_NOTE_COUNT
      ? startIndex + WORDLESS_NOTE_COUNT
      : null;
  }
  const isTooLong = textLength > MAX_TEXT_LENGTH || noteCount > MAX_NOTE_COUNT;
  return isTooLong && noteCount > 1 ? index : null;
}

/**
 * Splits a melody at its rests and at the ends of its lyrics' lines. A line that is still too long
 * is split at a clause or else a word.
 * @param {import('./layerRules').LayerNote[]} notes
 * @returns {{startIndex: number, endIndex: number, startMs: number, endMs: number}[]} `endIndex` is exclusive.
 */
export function splitPhrases(notes) {
  const boundaries = listBoundaries(notes);

  function splitRange(startIndex, endIndex) {
    const index = findSplitIndex(boundaries, startIndex, endIndex);
    if (index !== null) {
      return [...splitRange(startIndex, index), ...splitRange(index, endIndex)];
    }
    const {startMs} = notes[startIndex];
    const endMs = getNoteEndMs(notes[endIndex - 1]);
    return [{startIndex, endIndex, startMs, endMs}];
  }

  return notes.length === 0 ? [] : splitRange(0, notes.length);
}
