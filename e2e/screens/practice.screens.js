const {
  expect,
  launchApp,
  pressControl,
  setPreviewOption,
  test,
} = require('../support/app');
const {pickSong} = require('../support/practice');
const {captureState} = require('./support/captureState');

async function closeSheet(page) {
  await pressControl(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('Practice without the microphone', async ({page}) => {
  await launchApp(page, {permission: 'undetermined'});
  await captureState(page, 'practice-undetermined');
  await launchApp(page, {permission: 'denied'});
  await captureState(page, 'practice-denied');
  await launchApp(page, {input: 'failing'});
  await expect(page.getByText(/not responding/)).toBeVisible();
  await captureState(page, 'practice-microphone-failure');
});

test('Practice in free mode', async ({page}) => {
  await launchApp(page, {input: 'singer', disk: 'full'});
  await captureState(page, 'practice-free');
  await pressControl(page, 'Record');
  await captureState(page, 'practice-low-space');
});

test('Practice with a song', async ({page}) => {
  await launchApp(page, {input: 'singer'});
  await pickSong(page, 'Oh! Susanna');
  await pressControl(page, 'Loop', 'switch');
  await captureState(page, 'practice-loop');
  await pickSong(page, 'Amazing Grace');
  await pressControl(page, 'Record');
  await expect(page.getByTestId('layer-position')).toHaveText(/0:0[2-9]/);
  await captureState(page, 'practice-recording');
});

test('Practice sheets and dialogs', async ({page}) => {
  await launchApp(page);
  await pickSong(page, 'Amazing Grace');
  await pressControl(page, /^Song:/);
  await captureState(page, 'practice-picker');
  await closeSheet(page);
  await pressControl(page, /^Speed/);
  await captureState(page, 'practice-speed');
  await closeSheet(page);
  await pressControl(page, /^Key/);
  await captureState(page, 'practice-key');
  await closeSheet(page);
  await setPreviewOption(page, 'output', 'bluetooth');
  await pressControl(page, 'Guide off');
  await captureState(page, 'practice-headphones');
});
