const {expect, launchApp, pressControl, test} = require('./support/app');
const {
  pickSong,
  readAccuracyPct,
  recordFreeSession,
  recordLayerSession,
} = require('./support/practice');

test('a singer an octave low is offered the move and is then scored in tune', async ({
  page,
}) => {
  await launchApp(page, {input: 'singer', singer: 'octaveLow'});
  await pickSong(page, 'Twinkle, Twinkle, Little Star');
  await recordLayerSession(page, 3);
  expect(await readAccuracyPct(page)).toBe(0);

  await page.getByRole('button', {name: 'Move melody'}).last().click();

  await expect.poll(() => readAccuracyPct(page)).toBeGreaterThan(75);
});

test('a flat singer is told so, and the hard part opens as a slower loop', async ({
  page,
}) => {
  await launchApp(page, {input: 'singer', singer: 'flat'});
  await pickSong(page, 'Twinkle, Twinkle, Little Star');
  await recordLayerSession(page, 8);
  await expect(page.getByText(/cents flat overall/)).toBeVisible();

  await pressControl(page, 'Practise the hard part');

  await expect(page.getByRole('switch', {name: 'Loop'})).toBeChecked();
  await expect(page.getByRole('button', {name: 'Speed, 75%'})).toBeVisible();
});

test('a free take becomes a layer in the editor', async ({page}) => {
  await launchApp(page, {input: 'singer', singer: 'accurate'});
  await recordFreeSession(page, 4);

  await pressControl(page, 'Make a layer from this take');

  await expect(page.getByText(/^[4-7] notes · /)).toBeVisible();
});
