import {LAYER_LIMITS} from '../../domain/layers/layerRules';
import {formatCount} from '../../domain/format/formatText';
import {formatNoteName} from '../../domain/pitch/noteNames';

const MAX_MINUTES = LAYER_LIMITS.maxDurationMs / 60_000;
const MAX_NOTES = formatCount(LAYER_LIMITS.maxNoteCount, 'note');

/** By `LayerViolation.code`. "This note" is the one that the editor selects and shows. */
export const VIOLATION_MESSAGES = {
  titleEmpty: 'Give your melody a title.',
  titleTooLong: `Keep the title to ${LAYER_LIMITS.maxTitleLength} characters.`,
  authorTooLong: `Keep the name to ${LAYER_LIMITS.maxAuthorLength} characters.`,
  tempoOutOfRange: `Choose a tempo from ${LAYER_LIMITS.minTempoBpm} to ${LAYER_LIMITS.maxTempoBpm} BPM.`,
  noNotes: 'Draw at least one note before saving.',
  tooManyNotes: `A layer holds up to ${MAX_NOTES}.`,
  noteTooShort: 'This note is too short. Lengthen it or delete it.',
  noteOutOfRange: 'This note is too high or too low. Move it or delete it.',
  notesOverlap: 'This note overlaps the one before it. Move it or delete it.',
  lyricTooLong: `Keep this note’s lyric to ${LAYER_LIMITS.maxLyricLength} characters.`,
  layerTooLong: `A layer can last up to ${MAX_MINUTES} minutes.`,
};

export const SAVE_FAILED_MESSAGE =
  'Couldn’t save. Your work is still here: free up some space and try again.';

export function getNoRoomMessage(notes) {
  return notes.length >= LAYER_LIMITS.maxNoteCount
    ? VIOLATION_MESSAGES.tooManyNotes
    : `There’s no room for a note here. Notes can’t overlap or go past ${MAX_MINUTES} minutes.`;
}

/** Returns "1 beat" or "1.25 beats". */
export function formatBeats(beatCount) {
  const rounded = Number(beatCount.toFixed(2));
  return `${rounded} ${rounded === 1 ? 'beat' : 'beats'}`;
}

/** The canvas as a screen reader says it. */
export function describeSelection({notes, selectedIndex}) {
  const note = notes[selectedIndex];
  if (!note) {
    return formatCount(notes.length, 'note');
  }
  const parts = [
    `Note ${selectedIndex + 1} of ${notes.length}`,
    formatNoteName(note.midi),
    `${Number((note.durationMs / 1000).toFixed(2))} s`,
    note.lyric,
  ];
  return parts.filter(Boolean).join(', ');
}
