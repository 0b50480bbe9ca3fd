const {launchApp, pressControl, test} = require('../support/app');
const {captureState} = require('./support/captureState');

async function openDiscover(page, options) {
  await launchApp(page, options);
  await pressControl(page, 'Discover', 'tab');
}

test('Discover without a vocal range', async ({page}) => {
  await openDiscover(page);
  await captureState(page, 'discover');
  await pressControl(page, 'See all: Warm-ups');
  await captureState(page, 'warm-up-list');
  await pressControl(page, 'Back');
  await pressControl(page, 'See all: Practice tips');
  await captureState(page, 'tip-list');
  await pressControl(page, /^Practise the hard bar/);
  await captureState(page, 'tip');
});

test('Discover with a vocal range', async ({page}) => {
  await openDiscover(page, {sampleData: 'typical'});
  await page.getByText('Gentle hum').last().scrollIntoViewIfNeeded();
  await captureState(page, 'discover-collections');
  await pressControl(page, 'See all: Carols');
  await captureState(page, 'song-list');
});
