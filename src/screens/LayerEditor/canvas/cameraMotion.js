import {withDecay} from 'react-native-reanimated';
import {
  BEAT_WIDTH_RANGE,
  getCenterMidiBounds,
  ROW_HEIGHT,
} from '../../../domain/editor/editorViewport';
import {clamp} from '../../../domain/math/clamp';
import {PLOT_LEFT, RULER_HEIGHT} from './canvasGeometry';

// Worklets that read and move a Camera. Coordinates are relative to the canvas.

const FINGER_RADIUS = 16;

function getMaxScrollBeat(camera) {
  'worklet';
  const visibleBeats = camera.plotWidth / camera.beatWidth.get();
  return Math.max(0, camera.scrollableBeats - visibleBeats);
}

export function scrollToBeat(camera, beat) {
  'worklet';
  camera.scrollBeat.set(clamp(beat, 0, getMaxScrollBeat(camera)));
}

/** Moves the content by `deltaX` and `deltaY`, as a finger does. */
export function panCamera(camera, deltaX, deltaY) {
  'worklet';
  const {scrollBeat, centerMidi, beatWidth, plotHeight} = camera;
  const [minMidi, maxMidi] = getCenterMidiBounds(plotHeight);
  scrollToBeat(camera, scrollBeat.get() - deltaX / beatWidth.get());
  centerMidi.set(
    clamp(centerMidi.get() + deltaY / ROW_HEIGHT, minMidi, maxMidi),
  );
}

export function flingCamera(camera, velocityX, velocityY) {
  'worklet';
  camera.scrollBeat.set(
    withDecay({
      velocity: -velocityX / camera.beatWidth.get(),
      clamp: [0, getMaxScrollBeat(camera)],
    }),
  );
  camera.centerMidi.set(
    withDecay({
      velocity: velocityY / ROW_HEIGHT,
      clamp: getCenterMidiBounds(camera.plotHeight),
      deceleration: 0.99,
    }),
  );
}

/** Scales the time axis, keeping the beat at `focalX` in position. */
export function zoomCamera(camera, factor, focalX) {
  'worklet';
  const offset = focalX - PLOT_LEFT;
  const focalBeat = camera.scrollBeat.get() + offset / camera.beatWidth.get();
  const beatWidth = clamp(
    camera.beatWidth.get() * factor,
    BEAT_WIDTH_RANGE.min,
    BEAT_WIDTH_RANGE.max,
  );
  camera.beatWidth.set(beatWidth);
  scrollToBeat(camera, focalBeat - offset / beatWidth);
}

/** @returns {import('../../../domain/editor/touchEdits').TouchPoint & {beatWidth: number}} */
export function locateTouch(camera, {x, y}) {
  'worklet';
  const beatWidth = camera.beatWidth.get();
  const beat = camera.scrollBeat.get() + (x - PLOT_LEFT) / beatWidth;
  const centerY = RULER_HEIGHT + camera.plotHeight / 2;
  return {
    timeMs: Math.max(0, beat * camera.beatMs),
    pitch: camera.centerMidi.get() + (centerY - y) / ROW_HEIGHT,
    slopMs: (FINGER_RADIUS / beatWidth) * camera.beatMs,
    beatWidth,
  };
}
