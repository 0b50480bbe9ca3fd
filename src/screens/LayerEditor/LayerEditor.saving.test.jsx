import {fireEvent, screen} from '@testing-library/react-native';
import {createSampleLayer} from '../../../dev/sampleData/sampleLayers';
import {
  enterText,
  locateCell,
  openBlankEditor,
  openLibraryLayer,
  openStoredLayer,
  queryNoteGrid,
  readStoredData,
  tapCanvas,
} from '../../../dev/testing/editorDriver';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {PRESET_SUMMARIES} from '../../domain/presets/presetLayers';
import {updateSettings} from '../../stores/slices/settings';

async function openTitledLayer(options) {
  const services = await openBlankEditor(options);
  await tapCanvas(locateCell(0, 69));
  await pressControl('Layer details');
  enterText('Title', 'Hymn');
  return services;
}

describe('saving', () => {
  test('stores the layer, confirms it and closes the editor', async () => {
    const services = await openTitledLayer();

    await pressControl('Save layer');

    expect((await readStoredData(services)).layer).toMatchObject({
      title: 'Hymn',
      origin: 'mine',
      notes: [{startMs: 0, durationMs: 500, midi: 69, lyric: null}],
    });
    expect(screen.getByText('Saved “Hymn”')).toBeOnTheScreen();
    expect(queryNoteGrid()).toBeNull();
  });

  test('a double tap stores one layer', async () => {
    const services = await openTitledLayer();

    fireEvent.press(screen.getByRole('button', {name: 'Save and practise'}));
    await pressControl('Save and practise');

    expect(
      (await readStoredData(services)).state.layers.summaries,
    ).toHaveLength(1);
  });

  test('Save and practise selects the layer in Practice', async () => {
    const services = await openTitledLayer();

    await pressControl('Save and practise');

    const {state, layer} = await readStoredData(services);
    expect(state.settings.selectedLayerId).toBe(layer.id);
    expect(screen.getByRole('tab', {name: 'Practice'})).toBeSelected();
  });

  test('the author starts as the remembered name, and a new one replaces it', async () => {
    const services = await openTitledLayer({
      actions: [updateSettings({authorName: 'Ana'})],
    });
    expect(screen.getByLabelText('Author')).toHaveDisplayValue('Ana');

    enterText('Author', 'Ana Silva');
    await pressControl('Save layer');

    expect((await readStoredData(services)).state.settings.authorName).toBe(
      'Ana Silva',
    );
  });

  test('a failed save keeps the edits for another attempt', async () => {
    const services = await openStoredLayer(createSampleLayer());
    await pressControl('Add note');
    services.storage.failsToWrite = true;
    await pressControl('Save');
    expect(screen.getByText(/Your work is still here/)).toBeOnTheScreen();

    services.storage.failsToWrite = false;
    await pressControl('Save');

    expect((await readStoredData(services)).layer.notes).toHaveLength(5);
  });
});

describe('validation', () => {
  test('a blank canvas asks for a note', async () => {
    await openBlankEditor();

    await pressControl('Save');

    expect(screen.getByText(/Draw at least one note/)).toBeOnTheScreen();
  });

  test.each([
    ['', 'Give your melody a title.'],
    ['x'.repeat(61), 'Keep the title to 60 characters.'],
  ])(
    'the title "%s" opens the details with its error',
    async (title, expectedError) => {
      await openTitledLayer();
      enterText('Title', title);
      await pressControl('Close');

      await pressControl('Save');

      expect(
        screen.getByRole('alert', {name: expectedError}),
      ).toBeOnTheScreen();
    },
  );

  test('a lyric over 40 characters selects its note', async () => {
    await openStoredLayer(createSampleLayer());
    await pressControl('Lyrics');
    enterText('Lyric', 'x'.repeat(41));
    await pressControl('Next note');

    await pressControl('Save');

    expect(queryNoteGrid()).toHaveAccessibilityValue({text: /^Note 1 of 4/});
  });
});

describe('closing', () => {
  test('an unchanged layer closes without a prompt', async () => {
    await openStoredLayer(createSampleLayer());

    await pressControl('Close editor');

    expect(queryNoteGrid()).toBeNull();
  });

  test.each([
    ['Keep editing', true],
    ['Discard', false],
  ])(
    'after a change, "%s" decides whether the editor stays open',
    async (answer, isOpen) => {
      await openStoredLayer(createSampleLayer());
      await pressControl('Add note');

      await pressControl('Close editor');
      await pressControl(answer);
      await advanceTime(300);

      expect(queryNoteGrid() !== null).toBe(isOpen);
    },
  );
});

describe('restrictions', () => {
  const importedFields = {origin: 'imported', author: 'Riverside Choir'};

  test('a locked imported layer names its author and offers no changes', async () => {
    await openStoredLayer(
      createSampleLayer({...importedFields, locked: true}),
      'View',
    );

    expect(
      screen.getByText(/Duplicate not allowed. Riverside Choir locked/),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /^(Save|Layer details|Unlock)$/}),
    ).toBeNull();
  });

  test('a tap draws nothing on a read-only layer', async () => {
    await openStoredLayer(
      createSampleLayer({...importedFields, locked: true}),
      'View',
    );

    await tapCanvas(locateCell(5, 69));

    expect(queryNoteGrid()).toHaveAccessibilityValue({text: '4 notes'});
  });

  test('an unlocked imported layer has no lock switch', async () => {
    await openStoredLayer(createSampleLayer(importedFields));

    await pressControl('Layer details');

    expect(screen.getByText('By Riverside Choir')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('the author can lock a layer', async () => {
    const services = await openTitledLayer();

    await pressControl('Prohibit editing', 'switch');
    await pressControl('Save layer');

    expect((await readStoredData(services)).layer.locked).toBe(true);
  });

  test('the author’s locked layer is read-only until it is unlocked', async () => {
    const services = await openStoredLayer(
      createSampleLayer({locked: true}),
      'View',
    );
    expect(screen.queryByRole('radio', {name: 'Draw'})).toBeNull();

    await pressControl('Unlock');
    await pressControl('Save');

    expect((await readStoredData(services)).layer.locked).toBe(false);
  });

  test('a preset is edited as a copy in My', async () => {
    const services = await renderApp();
    await pressControl('Library', 'tab');
    await pressControl('Presets', 'radio');
    enterText('Search title or author', 'Amazing');
    await openLibraryLayer('Amazing Grace', 'View');

    await pressControl('Edit a copy');
    await pressControl('Save');

    expect((await readStoredData(services)).layer).toMatchObject({
      title: 'Amazing Grace (copy)',
      author: PRESET_SUMMARIES.find(({title}) => title === 'Amazing Grace')
        .author,
      origin: 'mine',
    });
  });
});

test('a layer whose notes cannot be read opens after a retry', async () => {
  const {storage} = await openStoredLayer(createSampleLayer());
  await pressControl('Close editor');
  storage.failsToRead = true;
  await openLibraryLayer('Scale', 'Edit');

  storage.failsToRead = false;
  await pressControl('Try again');

  expect(queryNoteGrid()).toHaveAccessibilityValue({text: '4 notes'});
});
