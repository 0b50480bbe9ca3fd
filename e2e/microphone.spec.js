const {mkdtempSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const {join} = require('node:path');
const {expect, launchApp, test} = require('./support/app');
const {launchOptions} = require('./support/chromium');
const {encodeToneWav} = require('./support/wavFiles');

const tonePath = join(mkdtempSync(join(tmpdir(), 'pitchline-')), 'tone.wav');
writeFileSync(tonePath, encodeToneWav(440, 10));

// Chromium plays the file as its microphone, so this covers the browser's real capture path.
test.use({
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${tonePath}`,
    ],
  },
});

test('acceptance check 1: a 440 Hz tone reads A4 within 3 cents and draws the curve', async ({
  page,
}) => {
  await launchApp(page, {input: 'microphone'});

  await expect(page.getByLabel(/^A4, [+-][0-3] cents$/)).toBeVisible();
  await expect(page.getByTestId('pitch-curve').last()).toBeInViewport();
});
