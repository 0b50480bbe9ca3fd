const {
  launchApp,
  pressControl,
  setPreviewOption,
  test,
} = require('../support/app');
const {captureState} = require('./support/captureState');

async function openDiscover(page, options) {
  await launchApp(page, options);
  await pressControl(page, 'Discover', 'tab');
}

async function measureOctaveRange(page) {
  await pressControl(page, /^Find your range/);
  await pressControl(page, 'Start the test');
  await pressControl(page, 'Use A2');
  await setPreviewOption(page, 'toneHz', 220);
  await pressControl(page, 'Use A3');
  await pressControl(page, 'Done');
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
  await openDiscover(page, {sampleData: 'typical', input: 'tone', toneHz: 110});
  await measureOctaveRange(page);
  await captureState(page, 'discover-fitted');
  await page.getByText('Hold one steady pitch').scrollIntoViewIfNeeded();
  await captureState(page, 'discover-collections');
  await pressControl(page, 'See all: Carols');
  await captureState(page, 'song-list');
});
