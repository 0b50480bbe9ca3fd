import {useEffect, useEffectEvent} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {
  BEAT_WIDTH_RANGE,
  getInitialScroll,
  getRevealingCenterMidi,
  getRevealingScrollBeat,
  getScrollableBeats,
} from '../../../domain/editor/editorViewport';
import {getBeatMs} from '../../../domain/editor/snapGrid';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {PLOT_LEFT, RULER_HEIGHT} from './canvasGeometry';

const REVEAL_TIMING = {duration: 180};

/**
 * The scroll position and zoom of the canvas. It contains only shared values and numbers, so a
 * worklet can capture it.
 * @typedef {object} Camera
 * @property {import('react-native-reanimated').SharedValue<number>} scrollBeat The first visible beat.
 * @property {import('react-native-reanimated').SharedValue<number>} centerMidi
 * @property {import('react-native-reanimated').SharedValue<number>} beatWidth
 * @property {number} plotWidth
 * @property {number} plotHeight
 * @property {number} scrollableBeats
 * @property {number} beatMs
 */

/** Owns the Camera, and keeps the selected note in view. */
export function useCanvasViewport(melody) {
  const [size, handleLayout] = useLayoutSize();
  const initialScroll = getInitialScroll(melody);
  const scrollBeat = useSharedValue(initialScroll.scrollBeat);
  const centerMidi = useSharedValue(initialScroll.centerMidi);
  const beatWidth = useSharedValue(BEAT_WIDTH_RANGE.initial);
  const plotWidth = Math.max(0, size.width - PLOT_LEFT);
  const plotHeight = Math.max(0, size.height - RULER_HEIGHT);
  const scrollableBeats = getScrollableBeats(melody);
  const beatMs = getBeatMs(melody.tempoBpm);

  function revealPitch(midi) {
    const target = getRevealingCenterMidi(centerMidi.get(), plotHeight, midi);
    if (target !== centerMidi.get()) {
      centerMidi.set(withTiming(target, REVEAL_TIMING));
    }
  }

  function revealNote(index) {
    const {startMs, durationMs, midi} = melody.notes[index];
    const target = getRevealingScrollBeat(
      scrollBeat.get(),
      plotWidth / beatWidth.get(),
      {
        startBeat: startMs / beatMs,
        endBeat: (startMs + durationMs) / beatMs,
        isLast: index === melody.notes.length - 1,
      },
    );
    scrollBeat.set(withTiming(target, REVEAL_TIMING));
    revealPitch(midi);
  }

  const selectedNote = melody.notes[melody.selectedIndex];
  const revealSelection = useEffectEvent(() =>
    revealNote(melody.selectedIndex),
  );
  useEffect(() => {
    if (selectedNote && plotHeight > 0) {
      revealSelection();
    }
  }, [selectedNote, plotHeight]);

  const camera = {
    scrollBeat,
    centerMidi,
    beatWidth,
    plotWidth,
    plotHeight,
    scrollableBeats,
    beatMs,
  };
  return {camera, handleLayout, revealNote, revealPitch};
}
