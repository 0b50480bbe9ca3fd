const {expect, pressControl, test} = require('../support/app');
const {
  fillField,
  openLibrary,
  pressLayerAction,
} = require('../support/library');
const {captureState} = require('./support/captureState');

test('Layer Editor with a new layer', async ({page}) => {
  await openLibrary(page);
  await pressControl(page, 'New layer');
  await captureState(page, 'editor-blank');
  await pressControl(page, 'Add note');
  await captureState(page, 'editor-first-note');
  await pressControl(page, /^Adjust note/);
  await captureState(page, 'editor-note-sheet');
  await pressControl(page, 'Close');
  await pressControl(page, 'Save');
  await captureState(page, 'editor-details-error');
  await pressControl(page, 'Close');
  await pressControl(page, 'Close editor');
  await captureState(page, 'editor-discard');
});

test('Layer Editor with a preset and its copy', async ({page}) => {
  await openLibrary(page);
  await pressControl(page, 'Presets', 'radio');
  await fillField(page, 'Search title or author', 'Amazing');
  await pressLayerAction(page, 'Amazing Grace', 'View');
  await captureState(page, 'editor-preset');
  await pressControl(page, 'Edit a copy');
  await pressControl(page, 'Lyrics');
  await pressControl(page, 'Next note');
  await captureState(page, 'editor-selection');
  await fillField(page, 'Lyric', 'la'.repeat(21));
  await captureState(page, 'editor-lyric-error');
});

test('Layer Editor with stored layers', async ({page}) => {
  await openLibrary(page, {sampleData: 'typical'});
  await pressLayerAction(page, 'Alto line, bars 1–16', 'View');
  await captureState(page, 'editor-locked');
  await pressControl(page, 'Close editor');
  await page.evaluate(() => {
    window.preview.services.storage.getMany = () =>
      new Promise((resolve, reject) => (window.rejectRead = reject));
  });
  await pressLayerAction(page, 'Fifths drill', 'Edit');
  await captureState(page, 'editor-loading');
  await page.evaluate(() => window.rejectRead(new Error('Read failed')));
  await expect(page.getByText('Couldn’t open this layer')).toBeVisible();
  await captureState(page, 'editor-load-error');
});
