const {
  expect,
  pressControl,
  setPreviewOption,
  test,
} = require('../support/app');
const {openVocalRange} = require('../support/tools');
const {captureState} = require('./support/captureState');

test('Vocal range test', async ({page}) => {
  await openVocalRange(page, {toneHz: 116.54});
  await captureState(page, 'range-introduction');
  await pressControl(page, 'Start the test');
  await captureState(page, 'range-listening');
  await setPreviewOption(page, 'input', 'tone');
  await pressControl(page, /^Use A.2/);
  await setPreviewOption(page, 'toneHz', 415.3);
  await expect(page.getByText(/^Use G.4/)).toBeVisible();
  await captureState(page, 'range-highest');
  await page.evaluate(() => window.preview.services.audioSession.interrupt());
  await captureState(page, 'range-interrupted');
  await pressControl(page, /^Use G.4/);
  await captureState(page, 'range-result');
});
