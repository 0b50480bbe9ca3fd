const {
  expect,
  pressControl,
  setPreviewOption,
  test,
} = require('../support/app');
const {simulateClaps} = require('../support/simulateClaps');
const {openTimingCalibration} = require('../support/tools');
const {captureState} = require('./support/captureState');

test('Timing calibration', async ({page}) => {
  await openTimingCalibration(page);
  await captureState(page, 'timing-introduction');
  await page.evaluate(simulateClaps, 180);
  await pressControl(page, 'Start');
  await expect(page.getByText('Clap on each click')).toBeVisible();
  await captureState(page, 'timing-running');
  await expect(page.getByText(/^Delay set to/)).toBeVisible();
  await captureState(page, 'timing-measured');
});

test('Timing calibration with faults', async ({page}) => {
  await openTimingCalibration(page, {input: 'failing', output: 'bluetooth'});
  await pressControl(page, 'Start');
  await captureState(page, 'timing-failure');
  await setPreviewOption(page, 'permission', 'denied');
  await captureState(page, 'timing-denied');
});
