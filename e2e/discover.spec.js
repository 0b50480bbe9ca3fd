const {expect, launchApp, pressControl, test} = require('./support/app');

const POSITION_FROM_3_SECONDS = /^0:(0[3-9]|[1-5]\d)$/;

test('a song from Discover opens in Practice', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Discover', 'tab');

  await pressControl(page, 'See all: Carols');
  await pressControl(page, /^O Christmas Tree/);

  await expect(
    page.getByRole('button', {name: 'Song: O Christmas Tree'}),
  ).toBeVisible();
});

test('a tip leads to a warm-up that is sung and scored without a range test', async ({
  page,
}) => {
  await launchApp(page, {input: 'singer', singer: 'accurate'});
  await pressControl(page, 'Discover', 'tab');
  await pressControl(page, /Why long notes drift flat/);
  await pressControl(page, 'Sing: Long notes');

  await pressControl(page, 'Record');
  await expect(page.getByText(POSITION_FROM_3_SECONDS)).toBeVisible();
  await pressControl(page, 'Stop');

  await expect(page.getByRole('heading', {name: 'Long notes'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^Accuracy, ([7-9]\d|100)%/}),
  ).toBeVisible();
});
