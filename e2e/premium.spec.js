const {
  expect,
  launchApp,
  pressControl,
  setPreviewOption,
  test,
} = require('./support/app');

const getHeading = (page, name) =>
  page.getByRole('heading', {name, exact: true});

async function purchaseFromProfile(page) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Try Premium free for 3 days');
  await pressControl(page, 'Subscribe');
  await expect(getHeading(page, 'Premium trial')).toBeVisible();
}

/** Waits until the preview's storage holds `launchCount`, so that a reload cannot lose it. */
function waitForLaunchCount(page, launchCount) {
  const readSettings = () =>
    page.evaluate(
      async key => (await window.preview.services.storage.getMany([key]))[key],
      'slice:settings#0',
    );
  return expect.poll(readSettings).toContain(`"launchCount":"${launchCount}"`);
}

test('acceptance check 10: the rating prompt appears on the 7th launch only', async ({
  page,
}) => {
  const requestCounts = [];
  for (let launchCount = 1; launchCount <= 8; launchCount++) {
    await launchApp(page);
    await waitForLaunchCount(page, launchCount);
    requestCounts.push(
      await page.evaluate(() => window.preview.services.review.requestCount),
    );
  }
  expect(requestCounts).toEqual([0, 0, 0, 0, 0, 0, 1, 0]);
});

test('acceptance check 12: a subscriber who relaunches offline keeps the premium features', async ({
  page,
}) => {
  await launchApp(page);
  await purchaseFromProfile(page);

  await launchApp(page, {billing: 'offline'});
  await pressControl(page, 'Profile', 'tab');
  await expect(
    page.getByText('The store is out of reach. Premium stays on.'),
  ).toBeVisible();

  await pressControl(page, 'Library', 'tab');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Import file');
  await fileChooser;
  await expect(getHeading(page, 'Pitchline Premium')).toBeHidden();
});

test('a refused purchase can be retried, and the gated action then continues', async ({
  page,
}) => {
  await launchApp(page, {billing: 'refuse'});
  await pressControl(page, 'Library', 'tab');
  await pressControl(page, 'Import file');
  await pressControl(page, 'Subscribe');
  await expect(page.getByText('The purchase did not go through')).toBeVisible();

  await setPreviewOption(page, 'billing', 'normal');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Subscribe');

  await fileChooser;
  await expect(getHeading(page, 'Pitchline Premium')).toBeHidden();
});

test('the paywall rotates through its highlights', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'Library', 'tab');
  await pressControl(page, 'Import file');

  await expect(page.getByText('Take your voice with you')).toBeInViewport({
    ratio: 1,
  });
});
