import {LAYER_LIMITS} from '../../layers/layerRules';
import {getMelodyDurationMs} from '../../layers/noteQueries';
import {clamp} from '../../math/clamp';
import {fitPitchRange} from './fitPitchRange';
import {fitShortNotes} from './fitShortNotes';

/**
 * What fitting changed. Each number is 0 and each flag false if nothing did.
 * @typedef {object} Adjustments
 * @property {number} trimmedSilenceMs
 * @property {boolean} isDurationCut
 * @property {number} excessNoteCount Notes left out after the maximum count.
 * @property {number} octaveShift Of the whole melody.
 * @property {number} foldedCount Notes moved by octaves on their own.
 * @property {number} lengthenedCount
 * @property {number} removedCount Notes that were too short to keep.
 * @property {number} shortenedLyricCount
 * @property {boolean} isTitleShortened
 * @property {boolean} isAuthorShortened
 * @property {boolean} isTempoChanged
 */

const {maxDurationMs, maxNoteCount, minTempoBpm, maxTempoBpm} = LAYER_LIMITS;
// Leaves room to delay and lengthen the last note.
const MAX_START_MS = maxDurationMs - 2 * LAYER_LIMITS.minNoteDurationMs;

function truncateText(text, maxLength) {
  // A code point is at most two UTF-16 units.
  const characters = Array.from(text.slice(0, 2 * maxLength + 1));
  return characters.length <= maxLength
    ? text
    : `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}

/** Halving or doubling keeps the notes on the editor's grid. */
function foldTempo(tempoBpm) {
  const doublingCount = Math.ceil(Math.log2(minTempoBpm / tempoBpm));
  const halvingCount = Math.ceil(Math.log2(tempoBpm / maxTempoBpm));
  const exponent = Math.max(0, doublingCount) - Math.max(0, halvingCount);
  return clamp(Math.round(tempoBpm * 2 ** exponent), minTempoBpm, maxTempoBpm);
}

function fitLength(sourceNotes) {
  const originMs = sourceNotes[0].startMs;
  const timelyNotes = sourceNotes.filter(
    note => note.startMs - originMs <= MAX_START_MS,
  );
  const notes = timelyNotes.slice(0, maxNoteCount).map(note => {
    const startMs = note.startMs - originMs;
    const durationMs = Math.min(note.durationMs, maxDurationMs - startMs);
    return {...note, startMs, durationMs};
  });
  const excessNoteCount = timelyNotes.length - notes.length;
  return {
    notes,
    trimmedSilenceMs: Math.max(0, originMs),
    excessNoteCount,
    isDurationCut:
      excessNoteCount === 0 &&
      getMelodyDurationMs(sourceNotes) - originMs > getMelodyDurationMs(notes),
  };
}

function fitLyrics(sourceNotes) {
  const notes = sourceNotes.map(note => ({
    ...note,
    lyric: note.lyric && truncateText(note.lyric, LAYER_LIMITS.maxLyricLength),
  }));
  const shortenedLyricCount = notes.filter(
    (note, index) => note.lyric !== sourceNotes[index].lyric,
  ).length;
  return {notes, shortenedLyricCount};
}

/**
 * Fits one track of a melody file to the layer rules.
 * @param {import('../melodyTypes').MelodyFile} file
 * @param {number} trackIndex
 * @param {string} defaultTitle Used if the file has no title. Must not be blank.
 * @returns {{draft: Pick<import('../../layers/layerRules').Layer, 'title' | 'author' | 'tempoBpm' | 'notes'>, adjustments: Adjustments}}
 */
export function fitTrack(file, trackIndex, defaultTitle) {
  let {notes} = file.tracks[trackIndex];
  const noteAdjustments = {};
  for (const fitNotes of [fitLength, fitShortNotes, fitPitchRange, fitLyrics]) {
    const {notes: fittedNotes, ...changes} = fitNotes(notes);
    notes = fittedNotes;
    Object.assign(noteAdjustments, changes);
  }

  const fullTitle = file.title || defaultTitle;
  const title = truncateText(fullTitle, LAYER_LIMITS.maxTitleLength);
  const author = truncateText(file.author, LAYER_LIMITS.maxAuthorLength);
  const tempoBpm = foldTempo(file.tempoBpm);
  return {
    draft: {title, author, tempoBpm, notes},
    adjustments: {
      ...noteAdjustments,
      isTitleShortened: title !== fullTitle,
      isAuthorShortened: author !== file.author,
      isTempoChanged: tempoBpm !== Math.round(file.tempoBpm),
    },
  };
}
