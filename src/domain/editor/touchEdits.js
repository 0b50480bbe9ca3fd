import {getNoteEndMs} from '../layers/layerRules';
import {findNoteIndexFrom, findNotesBetween} from '../layers/noteQueries';
import {
  drawNote,
  eraseNotes,
  getGapBefore,
  moveNote,
  resizeNoteEnd,
  resizeNoteStart,
  selectNote,
} from './noteEdits';

/**
 * @typedef {'draw' | 'move' | 'erase'} Tool
 *
 * @typedef {object} TouchPoint
 * @property {number} timeMs
 * @property {number} pitch A fractional midi number; a row is centred on each integer.
 * @property {number} slopMs The duration under half a fingertip at the current zoom.
 *
 * @typedef {object} Drag
 * @property {'draw' | 'move' | 'resizeStart' | 'resizeEnd' | 'erase'} kind
 * @property {TouchPoint} origin
 * @property {number} [index] The dragged note.
 * @property {number} [midi] The note's pitch while the touch is at `origin`.
 */

const PITCH_SLOP_SEMITONES = 0.65;

const isOnRow = (note, {pitch}) =>
  Math.abs(note.midi - pitch) <= PITCH_SLOP_SEMITONES;

/** Returns the index of the note that sounds at `timeMs`, or null. */
function findSoundingIndex(notes, timeMs) {
  const index = findNoteIndexFrom(notes, timeMs);
  return notes[index]?.startMs <= timeMs ? index : null;
}

/** Returns the index of the touched note, or null. A narrow note is as wide as a fingertip. */
function findTouchedIndex(notes, point) {
  const nextIndex = findNoteIndexFrom(notes, point.timeMs);
  const touchedIndex = [nextIndex, nextIndex - 1, nextIndex + 1].find(index => {
    const note = notes[index];
    if (!note || !isOnRow(note, point)) {
      return false;
    }
    const radiusMs = note.durationMs / 2;
    const distanceMs = Math.abs(point.timeMs - note.startMs - radiusMs);
    return distanceMs <= Math.max(radiusMs, point.slopMs);
  });
  return touchedIndex ?? null;
}

/** The middle half of a note is never a handle, so that a short note can still be moved. */
function findHandleKind(note, point) {
  if (!note || !isOnRow(note, point)) {
    return null;
  }
  const innerMs = Math.min(point.slopMs, note.durationMs / 4);
  const isOnHandle = outwardMs =>
    outwardMs >= -innerMs && outwardMs <= point.slopMs;
  if (isOnHandle(point.timeMs - getNoteEndMs(note))) {
    return 'resizeEnd';
  }
  return isOnHandle(note.startMs - point.timeMs) ? 'resizeStart' : null;
}

/** @returns {Drag | null} What a drag from `origin` does, or null if it scrolls. */
export function createDrag({notes, selectedIndex}, tool, origin) {
  if (tool === 'erase') {
    return {kind: 'erase', origin};
  }
  const touchedIndex = findTouchedIndex(notes, origin);
  for (const index of [selectedIndex, touchedIndex]) {
    const kind = findHandleKind(notes[index], origin);
    if (kind) {
      return {kind, origin, index};
    }
  }
  if (touchedIndex !== null) {
    const {midi} = notes[touchedIndex];
    return {kind: 'move', origin, index: touchedIndex, midi};
  }
  if (tool === 'move') {
    return null;
  }
  const index = findSoundingIndex(notes, origin.timeMs);
  const midi = Math.round(origin.pitch);
  return index === null
    ? {kind: 'draw', origin, midi}
    : {kind: 'move', origin, index, midi};
}

/** Erases the notes in the rectangle that two consecutive points of a drag span. */
export function eraseBetween(melody, fromPoint, toPoint) {
  const minPitch = Math.min(fromPoint.pitch, toPoint.pitch);
  const maxPitch = Math.max(fromPoint.pitch, toPoint.pitch);
  const erasedNotes = findNotesBetween(
    melody.notes,
    Math.min(fromPoint.timeMs, toPoint.timeMs),
    Math.max(fromPoint.timeMs, toPoint.timeMs),
  ).filter(
    ({midi}) =>
      midi >= minPitch - PITCH_SLOP_SEMITONES &&
      midi <= maxPitch + PITCH_SLOP_SEMITONES,
  );
  return eraseNotes(melody, erasedNotes);
}

/**
 * Applies any drag but 'erase' to the melody as it was when the drag began.
 * @returns {import('./noteEdits').Melody | null} Null if there is no room to draw.
 */
export function applyDrag(melody, grid, {kind, origin, index, midi}, point) {
  const deltaMs = point.timeMs - origin.timeMs;
  const deltaPitch = point.pitch - origin.pitch;
  switch (kind) {
    case 'draw':
      return drawNote(melody, grid, {
        anchorMs: origin.timeMs,
        targetMs: point.timeMs,
        // A finger drifts while it draws, so the pitch changes only after a whole row.
        pitch: midi + Math.trunc(deltaPitch),
      });
    case 'move':
      return moveNote(melody, grid, {index, deltaMs, pitch: midi + deltaPitch});
    case 'resizeStart':
      return resizeNoteStart(melody, grid, {index, deltaMs});
    default:
      return resizeNoteEnd(melody, grid, {index, deltaMs});
  }
}

/** A tapped note is as long as the selected one, up to a beat, and joins a note just before it. */
function drawTappedNote(melody, grid, {timeMs, pitch}) {
  const {notes, selectedIndex} = melody;
  const durationMs = Math.min(
    grid.beatMs,
    notes[selectedIndex]?.durationMs ?? Infinity,
  );
  const {fromMs} = getGapBefore(notes, findNoteIndexFrom(notes, timeMs));
  const anchorMs =
    timeMs - fromMs < durationMs
      ? fromMs
      : Math.max(fromMs, timeMs - grid.stepMs / 2);
  return drawNote(melody, grid, {
    anchorMs,
    targetMs: anchorMs + durationMs,
    pitch,
  });
}

/**
 * Selects or erases the touched note. Elsewhere the Draw tool adds a note or, since a melody has one
 * pitch at a time, moves the note of that time to the tapped row.
 * @returns {import('./noteEdits').Melody | null} Null if there is no room to draw.
 */
export function applyTap(melody, grid, tool, point) {
  const touchedIndex = findTouchedIndex(melody.notes, point);
  if (tool === 'erase' && touchedIndex !== null) {
    return eraseNotes(melody, [melody.notes[touchedIndex]]);
  }
  if (tool !== 'draw' || touchedIndex !== null) {
    return selectNote(melody, touchedIndex);
  }
  const index = findSoundingIndex(melody.notes, point.timeMs);
  return index === null
    ? drawTappedNote(melody, grid, point)
    : moveNote(melody, grid, {index, deltaMs: 0, pitch: point.pitch});
}
