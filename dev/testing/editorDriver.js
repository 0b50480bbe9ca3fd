import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  BEAT_WIDTH_RANGE,
  BLANK_CENTER_MIDI,
  ROW_HEIGHT,
} from '../../src/domain/editor/editorViewport';
import {
  PLOT_LEFT,
  RULER_HEIGHT,
} from '../../src/screens/LayerEditor/canvas/canvasGeometry';
import {loadStore} from '../../src/stores/loadStore';
import {loadLayer, saveLayer} from '../../src/stores/slices/layers/thunks';
import {advanceTime, layOutViews, pressControl, renderApp} from './renderApp';

export const CANVAS_LAYOUT = {x: 0, y: 0, width: 358, height: 500};

async function layOutEditor() {
  layOutViews(CANVAS_LAYOUT);
  await advanceTime(50);
}

/** Launches the app and opens a blank layer from the Library. */
export async function openBlankEditor(options) {
  const services = await renderApp(options);
  await pressControl('Library', 'tab');
  await pressControl('New layer');
  await layOutEditor();
  return services;
}

/** Opens a layer that the Library shows, with the menu item "Edit" or "View". */
export async function openLibraryLayer(title, menuItem) {
  await pressControl(`Actions for ${title}`);
  await pressControl(menuItem);
  await layOutEditor();
}

/** Launches the app with one stored layer and opens it. */
export async function openStoredLayer(layer, menuItem = 'Edit') {
  const services = await renderApp({actions: [saveLayer(layer)]});
  await pressControl('Library', 'tab');
  await openLibraryLayer(layer.title, menuItem);
  return services;
}

/** Returns the canvas coordinates of a beat and a pitch, before any scrolling or zooming. */
export function locateCell(beat, midi, centerMidi = BLANK_CENTER_MIDI) {
  return {
    x: PLOT_LEFT + beat * BEAT_WIDTH_RANGE.initial,
    y:
      (CANVAS_LAYOUT.height + RULER_HEIGHT) / 2 +
      (centerMidi - midi) * ROW_HEIGHT,
  };
}

export async function fireGesture(
  testId,
  from,
  to = from,
  finalState = State.END,
) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      {state: State.BEGAN, ...from},
      {state: State.ACTIVE, ...from},
      ...(to === from ? [] : [{state: State.ACTIVE, ...to}]),
      {state: finalState, ...to},
    ]),
  );
  await advanceTime(0);
  await advanceTime(250);
}

export const tapCanvas = point => fireGesture('canvas-tap', point);

export const dragCanvas = (from, to, finalState) =>
  fireGesture('canvas-pan', from, to, finalState);

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export const queryNoteGrid = () =>
  screen.queryByRole('slider', {name: 'Note grid'});

/** Resolves with the state and the first layer that a relaunch would read from storage. */
export async function readStoredData(services) {
  const store = await loadStore(services, {onWriteError() {}});
  const state = store.getState();
  const [summary] = state.layers.summaries;
  return {
    state,
    layer: summary && (await store.dispatch(loadLayer(summary.id))),
  };
}
