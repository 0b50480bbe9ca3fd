import {useState} from 'react';
import {showToast} from '../../components/common/Toast/showToast';
import {
  createHistory,
  getMergeBase,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../../domain/editor/editHistory';
import {enterLyric} from '../../domain/editor/lyricEdits';
import {changeTempo, getTempoRange} from '../../domain/editor/tempoEdits';
import {formatCount} from '../../domain/format/formatText';
import {getNoRoomMessage} from './editorText';

/** The melody being edited, with its undo history. */
export function useMelodyEditor({notes, tempoBpm}) {
  const [history, setHistory] = useState(() =>
    createHistory({notes, tempoBpm, selectedIndex: null}),
  );
  const melody = history.present;

  /** @param {import('../../domain/editor/noteEdits').Melody | null} editedMelody Null for a refused edit. */
  function commitEdit(editedMelody, mergeKey) {
    if (editedMelody) {
      setHistory(current => recordEdit(current, editedMelody, mergeKey));
    } else {
      showToast(getNoRoomMessage(melody.notes));
    }
  }

  function setLyric(text) {
    const result = enterLyric(melody, text);
    commitEdit(
      result.melody,
      result.isPaste ? null : `lyric:${melody.selectedIndex}`,
    );
    if (result.unusedCount > 0) {
      const syllables = formatCount(result.unusedCount, 'syllable');
      showToast(`${syllables} didn’t fit. Draw more notes for the rest.`);
    }
  }

  // Each step of the slider rescales the same notes, so rounding errors do not accumulate.
  const tempoBase = getMergeBase(history, 'tempo');

  return {
    melody,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    commitEdit,
    setLyric,
    getTempoRange: () => getTempoRange(tempoBase),
    setTempo: bpm => commitEdit(changeTempo(tempoBase, bpm), 'tempo'),
    undo: () => setHistory(undoEdit),
    redo: () => setHistory(redoEdit),
  };
}
