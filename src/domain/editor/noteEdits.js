import {getNoteEndMs, LAYER_LIMITS} from '../layers/layerRules';
import {findNoteIndexFrom} from '../layers/noteQueries';
import {clamp} from '../math/clamp';
import {snapTime} from './snapGrid';

/**
 * The part of a layer that undo restores. Every edit keeps the notes sorted, valid and free of
 * overlaps, and returns the same `notes` array if it changes none of them.
 * @typedef {object} Melody
 * @property {import('../layers/layerRules').LayerNote[]} notes
 * @property {number} tempoBpm
 * @property {number | null} selectedIndex
 */

const {maxDurationMs, maxMidi, maxNoteCount, minMidi, minNoteDurationMs} =
  LAYER_LIMITS;

const snapPitch = pitch => clamp(Math.round(pitch), minMidi, maxMidi);

function spliceNotes(notes, index, deleteCount, ...insertedNotes) {
  const copy = notes.slice();
  copy.splice(index, deleteCount, ...insertedNotes);
  return copy;
}

function resizeNote(note, startMs, endMs) {
  return {...note, startMs, durationMs: endMs - startMs};
}

/** Returns the silent interval before the note at `index`, which may be `notes.length`. */
export function getGapBefore(notes, index) {
  return {
    fromMs: index > 0 ? getNoteEndMs(notes[index - 1]) : 0,
    toMs: notes[index]?.startMs ?? maxDurationMs,
  };
}

export function selectNote(melody, selectedIndex) {
  return melody.selectedIndex === selectedIndex
    ? melody
    : {...melody, selectedIndex};
}

/**
 * Adds a note between two times in either order, limited to the gap that contains `anchorMs`.
 * @returns {Melody | null} Null if the gap is too short or the layer is full.
 */
export function drawNote(melody, grid, {anchorMs, targetMs, pitch}) {
  const index = findNoteIndexFrom(melody.notes, anchorMs);
  const {fromMs, toMs} = getGapBefore(melody.notes, index);
  if (
    melody.notes.length >= maxNoteCount ||
    toMs - fromMs < minNoteDurationMs
  ) {
    return null;
  }
  const minDurationMs = Math.min(grid.minDurationMs, toMs - fromMs);
  const startMs = clamp(
    snapTime(grid, Math.min(anchorMs, targetMs)),
    fromMs,
    toMs - minDurationMs,
  );
  const endMs = clamp(
    snapTime(grid, Math.max(anchorMs, targetMs, startMs + minDurationMs)),
    startMs + minDurationMs,
    toMs,
  );
  const note = {
    startMs,
    durationMs: endMs - startMs,
    midi: snapPitch(pitch),
    lyric: null,
  };
  return {
    ...melody,
    notes: spliceNotes(melody.notes, index, 0, note),
    selectedIndex: index,
  };
}

/**
 * Adds a one-beat note after the one at `index`, or at the start for -1, and delays the later notes
 * as far as it needs.
 * @returns {Melody | null} Null if the layer would exceed its note count or duration.
 */
export function insertNoteAfter(melody, grid, {index, pitch}) {
  const {fromMs, toMs} = getGapBefore(melody.notes, index + 1);
  const durationMs = snapTime(grid, fromMs + grid.beatMs) - fromMs;
  const delayMs = Math.max(0, fromMs + durationMs - toMs);
  const notes = [
    ...melody.notes.slice(0, index + 1),
    {startMs: fromMs, durationMs, midi: snapPitch(pitch), lyric: null},
    ...melody.notes
      .slice(index + 1)
      .map(note => ({...note, startMs: note.startMs + delayMs})),
  ];
  const isOverLimit =
    notes.length > maxNoteCount || getNoteEndMs(notes.at(-1)) > maxDurationMs;
  return isOverLimit ? null : {...melody, notes, selectedIndex: index + 1};
}

/**
 * Moves a note to the gap under its new centre or, if it does not fit there, as far as its own gap
 * allows. A `deltaMs` under half a step keeps its timing, so a pitch change does not snap it.
 */
export function moveNote(melody, grid, {index, deltaMs, pitch}) {
  const note = melody.notes[index];
  const otherNotes = spliceNotes(melody.notes, index, 1);
  const targetMs =
    Math.abs(deltaMs) < grid.stepMs / 2
      ? note.startMs
      : snapTime(grid, note.startMs + deltaMs);
  const targetIndex = findNoteIndexFrom(
    otherNotes,
    targetMs + note.durationMs / 2,
  );
  const targetGap = getGapBefore(otherNotes, targetIndex);
  const newIndex =
    targetGap.toMs - targetGap.fromMs >= note.durationMs ? targetIndex : index;
  const {fromMs, toMs} = getGapBefore(otherNotes, newIndex);
  const startMs = clamp(targetMs, fromMs, toMs - note.durationMs);
  const midi = snapPitch(pitch);
  if (startMs === note.startMs && midi === note.midi) {
    return selectNote(melody, index);
  }
  return {
    ...melody,
    notes: spliceNotes(otherNotes, newIndex, 0, {...note, startMs, midi}),
    selectedIndex: newIndex,
  };
}

/** Returns how much of its duration a note can lose. */
function getSlackMs(note, grid) {
  return Math.max(0, note.durationMs - grid.minDurationMs);
}

/** Moves the start of a note. The previous note is shortened to make room, but never removed. */
export function resizeNoteStart(melody, grid, {index, deltaMs}) {
  const note = melody.notes[index];
  const previous = melody.notes[index - 1];
  const startMs = clamp(
    snapTime(grid, note.startMs + deltaMs),
    previous ? getNoteEndMs(previous) - getSlackMs(previous, grid) : 0,
    note.startMs + getSlackMs(note, grid),
  );
  if (startMs === note.startMs) {
    return selectNote(melody, index);
  }
  const notes = melody.notes.slice();
  notes[index] = resizeNote(note, startMs, getNoteEndMs(note));
  if (previous && getNoteEndMs(previous) > startMs) {
    notes[index - 1] = resizeNote(previous, previous.startMs, startMs);
  }
  return {...melody, notes, selectedIndex: index};
}

/** Moves the end of a note. The next note is shortened to make room, but never removed. */
export function resizeNoteEnd(melody, grid, {index, deltaMs}) {
  const note = melody.notes[index];
  const next = melody.notes[index + 1];
  const endMs = clamp(
    snapTime(grid, getNoteEndMs(note) + deltaMs),
    getNoteEndMs(note) - getSlackMs(note, grid),
    next ? next.startMs + getSlackMs(next, grid) : maxDurationMs,
  );
  if (endMs === getNoteEndMs(note)) {
    return selectNote(melody, index);
  }
  const notes = melody.notes.slice();
  notes[index] = resizeNote(note, note.startMs, endMs);
  if (next && next.startMs < endMs) {
    notes[index + 1] = resizeNote(next, endMs, getNoteEndMs(next));
  }
  return {...melody, notes, selectedIndex: index};
}

/** Removes `erasedNotes`, which are elements of `melody.notes`, and clears the selection. */
export function eraseNotes(melody, erasedNotes) {
  if (erasedNotes.length === 0) {
    return melody;
  }
  const notes = melody.notes.filter(note => !erasedNotes.includes(note));
  return {...melody, notes, selectedIndex: null};
}
