const {expect, pressControl, test} = require('./support/app');
const {emitTone, openTool, swipeLeft} = require('./support/tools');

async function takeTenSecondReading(page) {
  await expect(page.getByLabel('Sound level, 74 dB')).toBeVisible();
  await pressControl(page, 'Start reading');
  await emitTone(page, 10);
  await pressControl(page, /^Stop and save/);
  await expect(page.getByRole('dialog', {name: 'Reading saved'})).toBeVisible();
  await pressControl(page, 'Done');
}

test('acceptance check 8: a denied microphone is explained in the Sound Meter and listed in Settings', async ({
  page,
}) => {
  await openTool(page, 'Sound Meter', {permission: 'denied'});

  await expect(
    page.getByText('Pitchline needs the microphone to measure sound'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Open Settings'})).toBeVisible();
  await expect(page.getByText('For reference only')).toBeVisible();

  await pressControl(page, 'Back');
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Settings');
  await expect(page.getByText('Denied', {exact: true})).toBeVisible();
});

test('acceptance check 9: readings on two days form two groups that collapse and expand', async ({
  page,
}) => {
  const options = {input: 'tone', toneHz: 1000, subscription: 'active'};
  await page.clock.setSystemTime(new Date(2027, 0, 10, 18));
  await openTool(page, 'Sound Meter', options);
  await takeTenSecondReading(page);
  await page.clock.setSystemTime(new Date(2027, 0, 11, 9));
  await openTool(page, 'Sound Meter', options);
  await takeTenSecondReading(page);

  await pressControl(page, 'Reading history');

  const rows = page.getByRole('button', {name: /^Reading at .* average 74 dB/});
  await expect(rows).toHaveCount(2);
  await pressControl(page, 'Today, 1 reading');
  await expect(rows).toHaveAccessibleName(/^Reading at 18:/);
  await pressControl(page, 'Yesterday, 1 reading');
  await expect(rows).toHaveCount(0);
  await pressControl(page, 'Today, 1 reading');
  await expect(rows).toHaveAccessibleName(/^Reading at 9:/);
  await pressControl(page, 'Yesterday, 1 reading');
  await expect(rows).toHaveCount(2);
});

test('a swipe deletes a reading', async ({page}) => {
  await openTool(page, 'Sound Meter', {
    sampleData: 'typical',
    subscription: 'active',
  });
  await pressControl(page, 'Reading history');

  await swipeLeft(
    page,
    page.getByRole('button', {name: /^Reading at/}).first(),
  );
  await pressControl(page, 'Delete');
  await pressControl(page, 'Delete reading');

  await expect(
    page.getByRole('button', {name: 'Yesterday, 2 readings'}),
  ).toBeVisible();
});
