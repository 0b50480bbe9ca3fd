import {findFirstIndex} from '../math/findFirstIndex';
import {getNoteEndMs} from './layerRules';

// Every function takes notes that are sorted by `startMs` and do not overlap.

/** Returns the index of the note that sounds at `timeMs`, else of the next one, else `notes.length`. */
export function findNoteIndexFrom(notes, timeMs) {
  return findFirstIndex(notes, note => getNoteEndMs(note) > timeMs);
}

/** Returns the notes that overlap the interval from `fromMs` to `toMs`. */
export function findNotesBetween(notes, fromMs, toMs) {
  return notes.slice(
    findNoteIndexFrom(notes, fromMs),
    findFirstIndex(notes, note => note.startMs >= toMs),
  );
}

/** Returns the end of the last note, or 0 if there is none. */
export function getMelodyDurationMs(notes) {
  return notes.length === 0 ? 0 : getNoteEndMs(notes[notes.length - 1]);
}

/** @returns {{minMidi: number, maxMidi: number}} `notes` must not be empty. */
export function getMidiRange(notes) {
  const midiValues = notes.map(note => note.midi);
  return {minMidi: Math.min(...midiValues), maxMidi: Math.max(...midiValues)};
}
