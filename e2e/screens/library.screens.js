const {readFileSync} = require('node:fs');
const {expect, pressControl, test} = require('../support/app');
const {
  fillField,
  importFile,
  openLibrary,
  V1_FILE_PATH,
} = require('../support/library');
const {captureState} = require('./support/captureState');

test('Library on first use', async ({page}) => {
  await openLibrary(page);
  await captureState(page, 'library-empty');
  await importFile(page, []);
  await captureState(page, 'library-damaged-file');
  await pressControl(page, 'OK');
  await importFile(page, readFileSync(V1_FILE_PATH));
  await expect(page.getByText(/^Added/)).toBeVisible();
  await captureState(page, 'library-imported');
  await importFile(page, readFileSync(V1_FILE_PATH));
  await captureState(page, 'library-already-imported');
  await pressControl(page, 'Not now');
  await pressControl(page, 'Presets', 'radio');
  await captureState(page, 'library-presets');
  await fillField(page, 'Search title or author', 'zzz');
  await captureState(page, 'library-nothing-found');
});

test('Library at the free limit', async ({page}) => {
  await openLibrary(page, {sampleData: 'typical', subscription: 'none'});
  await captureState(page, 'library-free-limit');
  await pressControl(page, 'Actions for Alto line, bars 1–16');
  await captureState(page, 'library-locked-menu');
  await pressControl(page, 'Delete');
  await captureState(page, 'library-delete');
});

test('Library with 200 layers', async ({page}) => {
  await openLibrary(page, {sampleData: 'heavy', subscription: 'active'});
  await captureState(page, 'library-heavy');
  await pressControl(page, /^Actions for The whole oratorio/);
  await captureState(page, 'library-menu');
  await pressControl(page, 'Edit');
  await captureState(page, 'editor-heavy');
});
