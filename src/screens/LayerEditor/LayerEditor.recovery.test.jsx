import {act, screen} from '@testing-library/react-native';
import {
  createLayerActions,
  createSampleLayer,
} from '../../../dev/sampleData/sampleLayers';
import {
  enterText,
  openBlankEditor,
  openStoredLayer,
  queryNoteGrid,
  readStoredData,
} from '../../../dev/testing/editorDriver';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {setEditorBackup} from '../../stores/slices/layers';

async function setForeground({appLifecycle}, isForeground) {
  act(() => appLifecycle.setForeground(isForeground));
  await advanceTime(100);
}

async function relaunchFromBackground(services) {
  await setForeground(services, false);
  screen.unmount();
  await setForeground(services, true);
  await renderApp({services});
}

test('an unsaved layer reopens with its notes and title', async () => {
  const services = await openBlankEditor();
  await pressControl('Add note');
  await pressControl('Layer details');
  enterText('Title', 'Hymn');

  await relaunchFromBackground(services);

  expect(screen.getByRole('heading', {name: 'Hymn'})).toBeOnTheScreen();
  expect(queryNoteGrid()).toHaveAccessibilityValue({text: '1 note'});
});

test('saving recovered changes replaces their layer', async () => {
  const services = await openStoredLayer(createSampleLayer());
  await pressControl('Add note');
  await relaunchFromBackground(services);

  await pressControl('Save');

  const {state} = await readStoredData(services);
  expect(state.layers.summaries).toMatchObject([{noteCount: 5}]);
});

test('a recovered layer with an unsaved lock is still editable', async () => {
  await renderApp({
    actions: [setEditorBackup(createSampleLayer({locked: true}))],
  });

  expect(screen.getByRole('radio', {name: 'Draw'})).toBeOnTheScreen();
});

test('discarded changes are not recovered again', async () => {
  const services = await renderApp({
    actions: [setEditorBackup(createSampleLayer())],
  });
  await pressControl('Close editor');
  await pressControl('Discard');
  await advanceTime(300);

  await relaunchFromBackground(services);

  expect(queryNoteGrid()).toBeNull();
});

test('an unchanged layer is not reopened', async () => {
  const services = await openStoredLayer(createSampleLayer());

  await relaunchFromBackground(services);

  expect(queryNoteGrid()).toBeNull();
});

test('returning to the foreground removes the backup', async () => {
  const services = await openBlankEditor();
  await pressControl('Add note');
  await setForeground(services, false);

  await setForeground(services, true);

  const {state} = await readStoredData(services);
  expect(state.layers.editorBackup).toBeNull();
});

test('an invalid backup is ignored', async () => {
  await renderApp({actions: [setEditorBackup({notes: 'invalid'})]});

  expect(screen.getByRole('tab', {name: 'Practice'})).toBeSelected();
});

test('a fourth layer is saved only after a free user subscribes', async () => {
  const services = await renderApp({
    actions: [
      ...createLayerActions('typical'),
      setEditorBackup(createSampleLayer()),
    ],
  });
  const countLayers = async () =>
    (await readStoredData(services)).state.layers.summaries.length;
  await pressControl('Save');
  expect(await countLayers()).toBe(3);

  await pressControl('Subscribe');
  await advanceTime(3000);

  expect(await countLayers()).toBe(4);
});
