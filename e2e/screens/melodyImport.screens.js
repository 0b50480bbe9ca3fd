const {
  createMidiFile,
  createNameEvent,
  createNoteEvents,
  createTextEvents,
  createUltraStarFile,
} = require('../../dev/testing/melodyFiles');
const {expect, pressControl, test} = require('../support/app');
const {fillField, importFile, openLibrary} = require('../support/library');
const {captureState} = require('./support/captureState');

const CHOIR_FILE = createMidiFile([
  [
    createNameEvent('Soprano'),
    ...createNoteEvents([64, 64, 65, 67, 67, 65, 64, 62], {startTick: 3840}),
    ...createTextEvents(
      'lyrics',
      ['Joy', 'ful, ', 'joy', 'ful, ', 'we ', 'a', 'dore ', 'thee '],
      3840,
    ),
  ],
  [createNameEvent('Alto and tenor, in unison'), ...createNoteEvents([55, 57])],
  [createNameEvent('Bass'), ...createNoteEvents([48, 43])],
]);
const LONG_FILE = createUltraStarFile(
  Array.from({length: 2100}, (_, beat) => `: ${beat} 1 ${40 + (beat % 5)} la`),
);
const DRUM_FILE = createMidiFile([createNoteEvents([36], {channel: 9})]);

test('Melody import', async ({page}) => {
  await openLibrary(page);
  await importFile(page, CHOIR_FILE, 'ode-to-joy.mid');
  await expect(page.getByText('Likely melody')).toBeVisible();
  await captureState(page, 'import-tracks');
  await fillField(page, 'Title', '');
  await captureState(page, 'import-title-error');
  await pressControl(page, 'Close');

  await importFile(page, DRUM_FILE, 'drums.mid');
  await captureState(page, 'import-error');
  await pressControl(page, 'Go back');

  await importFile(page, LONG_FILE, 'long.txt');
  await expect(page.getByText(/^Left out the last/)).toBeVisible();
  await captureState(page, 'import-adjustments');
  await pressControl(page, 'Import');
  await captureState(page, 'import-cut');
});

test('Melody import in progress', async ({page}) => {
  await openLibrary(page);
  // The Library reads the file first; the screen's own read never finishes.
  await page.evaluate(() => {
    const {files} = window.preview.services;
    const {readBytes} = files;
    files.readBytes = path => {
      files.readBytes = () => new Promise(() => {});
      return readBytes(path);
    };
  });
  await importFile(page, CHOIR_FILE, 'ode-to-joy.mid');
  await captureState(page, 'import-progress');
});
