const {addDays, addYears} = require('date-fns');
const {
  expect,
  launchApp,
  pressControl,
  setPreviewOption,
  test,
} = require('../support/app');
const {openProfile} = require('../support/profile');
const {captureState} = require('./support/captureState');

test('Profile and Settings of a new user', async ({page}) => {
  await openProfile(page, {permission: 'undetermined', links: 'missing'});
  await captureState(page, 'profile-free');
  await pressControl(page, 'Your feedback matters');
  await captureState(page, 'profile-no-mail-app');
  await pressControl(page, 'OK');

  await pressControl(page, 'Settings');
  await captureState(page, 'settings');
  await page.getByText(/^Pitchline \d/).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-microphone-undetermined');
  await setPreviewOption(page, 'permission', 'denied');
  await captureState(page, 'settings-microphone-denied');
  await pressControl(page, 'Privacy Policy');
  await captureState(page, 'privacy-policy');
});

test('Profile of a subscriber', async ({page}) => {
  await openProfile(page, {subscription: 'active', sampleData: 'typical'});
  await expect(page.getByText(/^Paid until/)).toBeVisible();
  await captureState(page, 'profile-premium');

  await page.clock.setSystemTime(addDays(addYears(new Date(), 1), 2));
  await openProfile(page, {billing: 'offline'});
  await captureState(page, 'profile-offline-grace');
});

test('Paywall', async ({page}) => {
  await openProfile(page, {billing: 'refuse'});
  await pressControl(page, /Premium/);
  await captureState(page, 'paywall');
  await pressControl(page, 'Subscribe');
  await captureState(page, 'paywall-refused');
  await setPreviewOption(page, 'billing', 'pending');
  await pressControl(page, 'Subscribe');
  await captureState(page, 'paywall-pending');
  await page.evaluate(() => window.preview.services.billing.approvePurchase());
  await captureState(page, 'profile-trial');
});

test('Paywall without the store', async ({page}) => {
  await launchApp(page, {billing: 'slow'});
  await pressControl(page, 'Library', 'tab');
  await pressControl(page, 'Import file');
  await captureState(page, 'paywall-loading');
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await captureState(page, 'paywall-unavailable');
});
