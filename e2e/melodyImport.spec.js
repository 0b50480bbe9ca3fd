const {
  compressScore,
  createScoreFile,
  createXmlLyric,
  createXmlNote,
} = require('../dev/testing/melodyFiles');
const {expect, launchApp, pressControl, test} = require('./support/app');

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
  await launchApp(page, {subscription: 'active'});
  await pressControl(page, 'Library', 'tab');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Import file');
  await (
    await fileChooser
  ).setFiles({
    name: 'rose.mxl',
    mimeType: 'application/zip',
    buffer: Buffer.from(compressScore(SCORE)),
  });

  await expect(page.getByRole('radio', {name: /^Alto/})).toBeChecked();
  await expect(page.getByText('Röslein')).toBeVisible();
  await pressControl(page, 'Import');
  await expect(page.getByText('Added “Little Rose”')).toBeVisible();

  await launchApp(page);
  await pressControl(page, 'Library', 'tab');
  await expect(page.getByText('Little Rose')).toBeVisible();
  await expect(page.getByText(/0:02 · C4–G4/)).toBeVisible();
});
