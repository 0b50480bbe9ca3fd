const {pressControl, test} = require('../support/app');
const {openProfile} = require('../support/profile');
const {captureState} = require('./support/captureState');

async function openProgress(page, options) {
  await openProfile(page, options);
  await pressControl(page, 'Progress');
}

test('Progress of a new user', async ({page}) => {
  await openProgress(page);
  await captureState(page, 'progress-empty');
});

test('Progress of a free user', async ({page}) => {
  await openProgress(page, {sampleData: 'typical'});
  await captureState(page, 'progress');
  await page.getByText('Fastest tempo').scrollIntoViewIfNeeded();
  await captureState(page, 'progress-notes');
});

test('Progress over years', async ({page}) => {
  await openProgress(page, {sampleData: 'heavy', subscription: 'active'});
  await pressControl(page, '30 days', 'radio');
  await captureState(page, 'progress-30-days');
  await pressControl(page, 'All time', 'radio');
  await captureState(page, 'progress-all-time');
});
