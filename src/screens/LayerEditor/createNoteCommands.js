import {
  eraseNotes,
  insertNoteAfter,
  moveNote,
  resizeNoteEnd,
  selectNote,
} from '../../domain/editor/noteEdits';
import {
  createSnapGrid,
  DEFAULT_STEPS_PER_BEAT,
} from '../../domain/editor/snapGrid';
import {clamp} from '../../domain/math/clamp';

// G4, the natural note nearest to the centre of a blank canvas.
const FIRST_NOTE_MIDI = 67;

/**
 * The edits that buttons and accessibility actions make to the selected note.
 * @param {import('../../domain/editor/noteEdits').Melody} melody
 * @param {(melody: import('../../domain/editor/noteEdits').Melody | null) => void} onEdit
 */
export function createNoteCommands(melody, onEdit) {
  const {notes, selectedIndex: index} = melody;
  const grid = createSnapGrid(melody.tempoBpm, DEFAULT_STEPS_PER_BEAT);

  function selectIndex(targetIndex) {
    if (notes.length > 0) {
      onEdit(selectNote(melody, clamp(targetIndex, 0, notes.length - 1)));
    }
  }

  function addNote() {
    const previousIndex = index ?? notes.length - 1;
    const pitch = notes[previousIndex]?.midi ?? FIRST_NOTE_MIDI;
    onEdit(insertNoteAfter(melody, grid, {index: previousIndex, pitch}));
  }

  function moveSelectedNote(stepCount, pitch) {
    const deltaMs = stepCount * grid.stepMs;
    onEdit(moveNote(melody, grid, {index, deltaMs, pitch}));
  }

  return {
    addNote,
    selectIndex,
    selectNext: () => selectIndex((index ?? -1) + 1),
    selectPrevious: () => selectIndex((index ?? 1) - 1),
    deleteNote: () => onEdit(eraseNotes(melody, [notes[index]])),
    setPitch: midi => moveSelectedNote(0, midi),
    moveBySteps: stepCount => moveSelectedNote(stepCount, notes[index].midi),
    resizeBySteps: stepCount =>
      onEdit(
        resizeNoteEnd(melody, grid, {index, deltaMs: stepCount * grid.stepMs}),
      ),
  };
}
