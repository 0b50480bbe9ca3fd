const {
  expect,
  pressControl,
  setPreviewOption,
  test,
} = require('../support/app');
const {emitTone, openTool, swipeLeft} = require('../support/tools');
const {captureState} = require('./support/captureState');

test('Sound Meter with a reading', async ({page}) => {
  await openTool(page, 'Sound Meter', {input: 'singer'});
  await captureState(page, 'meter-uncalibrated');
  await pressControl(page, 'Calibrate');
  await pressControl(page, 'Match my meter');
  await captureState(page, 'meter-calibration');
  await pressControl(page, /^No meter/);
  await pressControl(page, 'Start reading');
  await expect(page.getByText(/^Stop and save/)).toBeVisible();
  await captureState(page, 'meter-reading');
  await pressControl(page, /^Stop and save/);
  await captureState(page, 'meter-saved');
});

test('Sound Meter with clipping and full storage', async ({page}) => {
  await openTool(page, 'Sound Meter', {input: 'tone', toneDb: 0});
  await pressControl(page, 'Start reading');
  await emitTone(page, 5);
  await page.evaluate(() => {
    window.preview.services.storage.setMany = () =>
      Promise.reject(new Error('database or disk is full'));
  });
  await pressControl(page, /^Stop and save/);
  await captureState(page, 'meter-not-saved');
});

test('Sound Meter without the microphone', async ({page}) => {
  await openTool(page, 'Sound Meter');
  await setPreviewOption(page, 'input', 'failing');
  await captureState(page, 'meter-failure');
  await setPreviewOption(page, 'permission', 'denied');
  await captureState(page, 'meter-denied');
});

test('Empty reading history', async ({page}) => {
  await openTool(page, 'Sound Meter', {subscription: 'active'});
  await pressControl(page, 'Reading history');
  await captureState(page, 'meter-history-empty');
  await setPreviewOption(page, 'subscription', 'refunded');
  await captureState(page, 'meter-history-locked');
});

test('Reading history with 1,000 readings', async ({page}) => {
  await openTool(page, 'Sound Meter', {
    sampleData: 'heavy',
    subscription: 'active',
  });
  await pressControl(page, 'Reading history');
  const rows = page.getByRole('button', {name: /^Reading at/});
  await swipeLeft(page, rows.first());
  await captureState(page, 'meter-history');
  await rows.nth(1).click();
  await captureState(page, 'meter-history-reading');
});
