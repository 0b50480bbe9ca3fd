import {Gesture} from 'react-native-gesture-handler';
import {cancelAnimation, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {LABEL_COLUMN_WIDTH} from '../../../components/feature/pianoRoll/rollGeometry';
import {flingCamera, locateTouch, panCamera, zoomCamera} from './cameraMotion';
import {RULER_HEIGHT} from './canvasGeometry';
import {useEdgeScroll} from './useEdgeScroll';

const DRAG_THRESHOLD = 6;
const MAX_TAP_DURATION_MS = 2000;

function findRegion({x, y}) {
  'worklet';
  if (y < RULER_HEIGHT) {
    return 'ruler';
  }
  return x < LABEL_COLUMN_WIDTH ? 'labels' : 'plot';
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

  const setEdgeScrollEnabled = useEdgeScroll(camera, pointer, updateDrag);

  function handleEditStart(origin) {
    if (startDrag(origin)) {
      setEdgeScrollEnabled(true);
    } else {
      isEditing.set(false);
    }
  }

  function handleEditEnd(isCommitted) {
    setEdgeScrollEnabled(false);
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
