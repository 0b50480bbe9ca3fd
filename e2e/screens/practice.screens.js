const {expect, launchApp, pressControl, test} = require('../support/app');
const {pickSong} = require('../support/practice');
const {captureState} = require('./support/captureState');

test('Practice with a song', async ({page}) => {
  await launchApp(page, {input: 'singer'});
  await pickSong(page, 'Amazing Grace');
  await pressControl(page, 'Record');
  await expect(page.getByTestId('layer-position')).toHaveText(/0:0[2-9]/);
  await captureState(page, 'practice-recording');
  await pressControl(page, 'Stop');
  await expect(page.getByText('Note by note')).toBeVisible();
  await captureState(page, 'result');
});
