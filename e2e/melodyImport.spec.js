const {
  compressScore,
  createScoreFile,
  createXmlLyric,
  createXmlNote,
} = require('../dev/testing/melodyFiles');
const {expect, pressControl, test} = require('./support/app');
const {importFile, openLibrary} = require('./support/library');

const SCORE = createScoreFile(
  {
    Piano: [createXmlNote('C5', '', 4)],
    Alto: [
      createXmlNote('C4', createXmlLyric('Rös', 'begin'), 2) +
        createXmlNote('G4', createXmlLyric('lein', 'end'), 2),
    ],
  },
  '<movement-title>Little Rose</movement-title>',
);

test('the sung part of a compressed score becomes a layer that survives a relaunch', async ({
  page,
}) => {
  await openLibrary(page);
  await importFile(page, compressScore(SCORE), 'rose.mxl');

  await expect(page.getByRole('radio', {name: /^Alto/})).toBeChecked();
  await expect(page.getByText('Röslein')).toBeVisible();
  await pressControl(page, 'Import');
  await expect(page.getByText('Added “Little Rose”')).toBeVisible();

  await openLibrary(page);
  await expect(page.getByText('Little Rose')).toBeVisible();
  await expect(page.getByText(/0:02 · C4–G4/)).toBeVisible();
});
