import {Gesture} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {LABEL_COLUMN_WIDTH} from '../../../components/feature/pianoRoll/rollGeometry';
import {clamp} from '../../../domain/math/clamp';
import {flingCamera, locateTouch, panCamera, zoomCamera} from './cameraMotion';
import {PLOT_LEFT, RULER_HEIGHT} from './canvasGeometry';

const DRAG_THRESHOLD = 6;
const MAX_TAP_DURATION_MS = 2000;
// The screen margin leaves little room beyond the right edge.
const RIGHT_EDGE_INSET = 12;
const MAX_OVERSHOOT = 24;
const EDGE_SCROLL_TIME_CONSTANT_MS = 90;

function findRegion({x, y}) {
  'worklet';
  if (y < RULER_HEIGHT) {
    return 'ruler';
  }
  return x < LABEL_COLUMN_WIDTH ? 'labels' : 'plot';
}

/** Returns how far `value` is outside an interval, negative below it. */
function getOvershoot(value, min, max) {
  'worklet';
  return clamp(value - clamp(value, min, max), -MAX_OVERSHOOT, MAX_OVERSHOOT);
}

/**
 * One finger edits on the plot and scrolls elsewhere; two fingers always scroll and zoom. Scrolling
 * runs on the UI thread, and only edits reach JavaScript.
 * @param {import('./useCanvasViewport').Camera} camera
 * @param {ReturnType<import('./useTouchEditing').useTouchEditing>} editing
 */
export function useCanvasGesture(camera, editing, {canEdit, onDragStart}) {
  const {handleTap, startDrag, updateDrag, finishDrag} = editing;
  const isEditing = useSharedValue(false);
  const isMultiTouch = useSharedValue(false);
  const pointer = useSharedValue({x: 0, y: 0});

  // Scrolls while a note is held beyond an edge.
  const edgeScroll = useFrameCallback(({timeSincePreviousFrame}) => {
    'worklet';
    const {x, y} = pointer.get();
    const right = PLOT_LEFT + camera.plotWidth - RIGHT_EDGE_INSET;
    const bottom = RULER_HEIGHT + camera.plotHeight;
    const overshootX = getOvershoot(x, LABEL_COLUMN_WIDTH, right);
    const overshootY = getOvershoot(y, RULER_HEIGHT, bottom);
    if (isEditing.get() && (overshootX !== 0 || overshootY !== 0)) {
      const gain = (timeSincePreviousFrame ?? 0) / EDGE_SCROLL_TIME_CONSTANT_MS;
      panCamera(camera, -overshootX * gain, -overshootY * gain);
      scheduleOnRN(updateDrag, locateTouch(camera, {x, y}));
    }
  }, false);

  function handleEditStart(origin) {
    if (startDrag(origin)) {
      edgeScroll.setActive(true);
    } else {
      isEditing.set(false);
    }
  }

  function handleEditEnd(isCommitted) {
    edgeScroll.setActive(false);
    finishDrag(isCommitted);
  }

  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onTouchesDown(({numberOfTouches}) => {
      'worklet';
      isMultiTouch.set(numberOfTouches > 1);
    })
    .onBegin(({x, y}) => {
      'worklet';
      cancelAnimation(camera.scrollBeat);
      cancelAnimation(camera.centerMidi);
      pointer.set({x, y});
    })
    .onStart(({x, y}) => {
      'worklet';
      const origin = pointer.get();
      const isEdit =
        canEdit && !isMultiTouch.get() && findRegion(origin) === 'plot';
      isEditing.set(isEdit);
      scheduleOnRN(onDragStart);
      if (isEdit) {
        scheduleOnRN(handleEditStart, locateTouch(camera, origin));
        scheduleOnRN(updateDrag, locateTouch(camera, {x, y}));
      }
    })
    .onChange(({x, y, changeX, changeY}) => {
      'worklet';
      if (isEditing.get() && isMultiTouch.get()) {
        isEditing.set(false);
        scheduleOnRN(handleEditEnd, false);
      }
      if (isEditing.get()) {
        pointer.set({x, y});
        scheduleOnRN(updateDrag, locateTouch(camera, {x, y}));
      } else {
        panCamera(camera, changeX, changeY);
      }
    })
    .onEnd(({velocityX, velocityY}, isCompleted) => {
      'worklet';
      if (isEditing.get()) {
        isEditing.set(false);
        scheduleOnRN(handleEditEnd, isCompleted && !isMultiTouch.get());
      } else if (!isMultiTouch.get()) {
        flingCamera(camera, velocityX, velocityY);
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .onChange(({scaleChange, focalX}) => {
      'worklet';
      zoomCamera(camera, scaleChange, focalX);
    });

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((event, isCompleted) => {
      'worklet';
      if (isCompleted && !isMultiTouch.get()) {
        scheduleOnRN(handleTap, findRegion(event), locateTouch(camera, event));
      }
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
