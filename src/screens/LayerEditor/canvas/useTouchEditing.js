import {useRef, useState} from 'react';
import {useServices} from '../../../context/ServicesContext';
import {getStepsPerBeat} from '../../../domain/editor/editorViewport';
import {createSnapGrid, snapTime} from '../../../domain/editor/snapGrid';
import {
  applyDrag,
  applyTap,
  createDrag,
  eraseBetween,
} from '../../../domain/editor/touchEdits';
import {LAYER_LIMITS} from '../../../domain/layers/layerRules';
import {clamp} from '../../../domain/math/clamp';

const getSelectedNote = melody => melody?.notes[melody.selectedIndex];

function isSameNote(first, second) {
  return ['startMs', 'durationMs', 'midi'].every(
    key => first?.[key] === second?.[key],
  );
}

/**
 * Turns touches into edits. A drag changes only `preview` until it ends, so it is one undo step and
 * can be cancelled.
 * @param {object} options
 * @param {import('../../../domain/editor/touchEdits').Tool | null} options.tool Null if read-only.
 */
export function useTouchEditing({melody, tool, audio, onEdit}) {
  const {haptics} = useServices();
  const [preview, setPreview] = useState(null);
  // {drag, lastPoint, result} while a drag edits.
  const dragRef = useRef(null);

  const createGrid = ({beatWidth}) =>
    createSnapGrid(melody.tempoBpm, getStepsPerBeat(beatWidth));

  function playPitch(midi) {
    audio.playPitch(midi);
    haptics.trigger('selection');
  }

  function handleTap(region, point) {
    if (region === 'ruler') {
      audio.seek(snapTime(createGrid(point), point.timeMs));
      return;
    }
    if (region === 'labels') {
      const {minMidi, maxMidi} = LAYER_LIMITS;
      playPitch(clamp(Math.round(point.pitch), minMidi, maxMidi));
      return;
    }
    const result = applyTap(melody, createGrid(point), tool ?? 'move', point);
    onEdit(result);
    const note = getSelectedNote(result);
    if (note) {
      playPitch(note.midi);
    }
  }

  /** Returns whether the drag edits; otherwise it scrolls. */
  function startDrag(origin) {
    const drag = createDrag(melody, tool, origin);
    dragRef.current = drag && {drag, lastPoint: origin, result: undefined};
    return drag !== null;
  }

  function updateDrag(point) {
    if (!dragRef.current) {
      return;
    }
    const {drag, lastPoint, result: previous} = dragRef.current;
    const result =
      drag.kind === 'erase'
        ? eraseBetween(previous ?? melody, lastPoint, point)
        : applyDrag(melody, createGrid(point), drag, point);
    dragRef.current = {drag, lastPoint: point, result};

    const note = getSelectedNote(result);
    const previousNote = getSelectedNote(previous);
    // Most touch events stay within one grid cell, and need no render.
    if (drag.kind === 'erase' || !isSameNote(note, previousNote)) {
      setPreview(result);
    }
    if (drag.kind !== 'erase' && note && note.midi !== previousNote?.midi) {
      playPitch(note.midi);
    }
  }

  function finishDrag(isCommitted) {
    const result = dragRef.current?.result;
    dragRef.current = null;
    setPreview(null);
    if (isCommitted && result !== undefined) {
      onEdit(result);
    }
  }

  return {preview, handleTap, startDrag, updateDrag, finishDrag};
}
