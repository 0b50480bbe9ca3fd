const {
  expect,
  launchApp,
  pressControl,
  setPreviewOption,
  test,
} = require('../support/app');
const {openTool} = require('../support/tools');
const {captureState} = require('./support/captureState');

test('Tools', async ({page}) => {
  await launchApp(page, {sampleData: 'typical'});
  await pressControl(page, 'Tools', 'tab');
  await captureState(page, 'tools');
});

test('Tuner with a guitar', async ({page}) => {
  await openTool(page, 'Tuner', {toneHz: 110});
  await captureState(page, 'tuner-idle');
  await pressControl(page, /^Instrument/);
  await captureState(page, 'tuner-tunings');
  await pressControl(page, 'Guitar, Standard', 'radio');
  await setPreviewOption(page, 'input', 'tone');
  await expect(page.getByText('In tune')).toBeVisible();
  await captureState(page, 'tuner-in-tune');
  await setPreviewOption(page, 'toneHz', 134.65);
  await pressControl(page, /^String 4/);
  await expect(page.getByText('Tune up')).toBeVisible();
  await captureState(page, 'tuner-locked');
  await page.evaluate(() => window.preview.services.audioSession.interrupt());
  await captureState(page, 'tuner-interrupted');
});

test('Tuner without the microphone', async ({page}) => {
  await openTool(page, 'Tuner', {permission: 'undetermined'});
  await captureState(page, 'tuner-undetermined');
  await setPreviewOption(page, 'permission', 'denied');
  await captureState(page, 'tuner-denied');
});
