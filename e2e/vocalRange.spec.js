const {expect, pressControl, setPreviewOption, test} = require('./support/app');
const {openVocalRange} = require('./support/tools');

test('the range test measures two held notes and shows them in Profile', async ({
  page,
}) => {
  await openVocalRange(page, {input: 'tone', toneHz: 110});
  await pressControl(page, 'Start the test');

  await pressControl(page, 'Use A2');
  await setPreviewOption(page, 'toneHz', 392);
  await pressControl(page, 'Use G4');
  await expect(
    page.getByRole('img', {name: 'Keyboard with A2–G4 marked'}),
  ).toBeVisible();
  await pressControl(page, 'Done');

  await expect(page.getByRole('button', {name: 'Range, A2–G4'})).toBeVisible();
});
