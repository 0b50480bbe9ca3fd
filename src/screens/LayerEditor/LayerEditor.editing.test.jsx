import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {createSampleLayer} from '../../../dev/sampleData/sampleLayers';
import {
  CANVAS_LAYOUT,
  dragCanvas,
  enterText,
  fireGesture,
  locateCell,
  openBlankEditor,
  openStoredLayer,
  queryNoteGrid,
  tapCanvas,
} from '../../../dev/testing/editorDriver';
import {advanceTime, pressControl} from '../../../dev/testing/renderApp';

const HIDDEN = {includeHiddenElements: true};

const expectGridText = text =>
  expect(queryNoteGrid()).toHaveAccessibilityValue({text});
const listPlayedHz = ({audioContext}) =>
  audioContext.sources.map(source => Math.round(source.frequency.value));

async function drawTwoSecondA4(finalState) {
  await dragCanvas(locateCell(0, 69), locateCell(4, 69), finalState);
}

test('the hint shows until a note is drawn', async () => {
  await openBlankEditor();
  expect(screen.getByText('Draw your first note')).toBeOnTheScreen();

  await tapCanvas(locateCell(0, 69));

  expect(screen.queryByText('Draw your first note')).toBeNull();
});

test('a drawn note is heard', async () => {
  const services = await openBlankEditor();

  await drawTwoSecondA4();

  expect(listPlayedHz(services)).toEqual([440]);
});

test('a stroke that the system cancels draws nothing', async () => {
  await openBlankEditor();

  await drawTwoSecondA4(State.CANCELLED);

  expectGridText('0 notes');
});

test('a whole drag is one undo step', async () => {
  await openBlankEditor();
  await drawTwoSecondA4();
  await dragCanvas(locateCell(4, 69), locateCell(2, 69));
  expectGridText('Note 1 of 1, A4, 1 s');

  await pressControl('Undo');

  expectGridText('Note 1 of 1, A4, 2 s');
});

test('a note can be added and adjusted with buttons alone', async () => {
  await openBlankEditor();

  await pressControl('Add note');
  await pressControl(/Adjust note/);
  await pressControl('Increase pitch');
  await pressControl('Increase pitch');
  await pressControl('Decrease length');
  await pressControl('Close');

  expectGridText('Note 1 of 1, A4, 0.38 s');
});

test('submitting a lyric moves to the next note', async () => {
  await openStoredLayer(createSampleLayer());
  await pressControl('Lyrics');

  fireEvent(screen.getByLabelText('Lyric'), 'submitEditing');

  expectGridText('Note 2 of 4, D4, 0.6 s, le');
});

test('a pasted line that is longer than the melody says what was left', async () => {
  await openStoredLayer(createSampleLayer());
  await pressControl('Lyrics');

  enterText('Lyric', 'A-ma-zing grace, how sweet');
  await advanceTime(100);

  expect(screen.getByText(/2 syllables didn’t fit/)).toBeOnTheScreen();
});

test('the tools make room for the keyboard', async () => {
  await openStoredLayer(createSampleLayer());
  await pressControl('Lyrics');

  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 400, height: 300},
    }),
  );

  expect(screen.queryByRole('radio', {name: 'Draw'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Finish typing'})).toBeOnTheScreen();
});

test('Play sounds each note once and then releases the audio', async () => {
  const services = await openStoredLayer(
    createSampleLayer({phraseMidi: [57, 69]}),
  );

  await pressControl('Play');
  await advanceTime(1500);
  await advanceTime(0);

  expect(listPlayedHz(services)).toEqual([220, 440]);
  expect(services.keepAwake.isEnabled).toBe(false);
});

test('Play starts from a tap on the ruler', async () => {
  const services = await openStoredLayer(
    createSampleLayer({phraseMidi: [57, 69]}),
  );
  await tapCanvas({x: locateCell(1, 69).x, y: 10});

  await pressControl('Play');

  expect(listPlayedHz(services)).toEqual([440]);
});

test('a 2,000-note layer mounts only the notes around the view', async () => {
  const layer = createSampleLayer({noteCount: 2000});
  layer.notes[1999].lyric = 'Amen';
  await openStoredLayer(layer);

  await fireGesture(
    'overview-pan',
    {x: 0},
    {x: (CANVAS_LAYOUT.width * 1999) / 2008},
  );

  expect(screen.getByText('Amen', HIDDEN)).toBeOnTheScreen();
  expect(screen.getAllByTestId('editor-note', HIDDEN).length).toBeLessThan(16);
});
