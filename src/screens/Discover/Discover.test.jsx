import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../../../dev/testing/renderApp';
import {updateSettings} from '../../stores/slices/settings';

const DAILY_CARD_NAME = /^Today’s warm-up/;
// Ode to Joy spans 12 semitones and Twinkle, Twinkle 9.
const NARROW_RANGE = {minMidi: 48, maxMidi: 58};

async function openDiscover(vocalRange = null) {
  await renderApp({actions: [updateSettings({vocalRange})]});
  await pressControl('Discover', 'tab');
}

const queryButton = name => screen.queryByRole('button', {name});

test('a song card opens its song in Practice', async () => {
  await openDiscover();

  await pressControl(/^Amazing Grace/);

  expect(queryButton('Song: Amazing Grace')).toBeVisible();
});

test('the daily warm-up opens without a range test', async () => {
  await openDiscover();
  const {accessibilityLabel} = queryButton(DAILY_CARD_NAME).props;
  const [, title] = /: (.+?),/.exec(accessibilityLabel);

  await pressControl(DAILY_CARD_NAME);

  expect(queryButton(`Song: ${title}`)).toBeVisible();
});

test('the daily warm-up changes on returning the next day', async () => {
  jest.setSystemTime(new Date(2026, 4, 1, 20));
  await openDiscover();
  const firstLabel = queryButton(DAILY_CARD_NAME).props.accessibilityLabel;
  await pressControl('Tools', 'tab');

  jest.setSystemTime(new Date(2026, 4, 2, 8));
  await pressControl('Discover', 'tab');

  expect(queryButton(DAILY_CARD_NAME)).not.toHaveAccessibleName(firstLabel);
});

test('without a range, offers the range test and marks no song', async () => {
  await openDiscover();

  expect(queryButton(/Find your range/)).toBeVisible();
  expect(screen.queryByText('Fits your range')).toBeNull();
});

test('with a range, no longer offers the range test', async () => {
  await openDiscover(NARROW_RANGE);

  expect(queryButton(/Find your range/)).toBeNull();
});

test('marks only the cards of songs that can fit the range', async () => {
  await openDiscover(NARROW_RANGE);

  expect(queryButton(/^Twinkle/)).toHaveAccessibleName(/Fits your range/);
  expect(queryButton(/^Ode to Joy/)).not.toHaveAccessibleName(
    /Fits your range/,
  );
});

test('See all lists the rest of a collection, with its marks', async () => {
  await openDiscover(NARROW_RANGE);

  await pressControl('See all: Easy first songs');

  expect(queryButton(/^London Bridge/)).toHaveAccessibleName(/Fits your range/);
});

test('a tip in the full list opens its own page', async () => {
  await openDiscover();
  await pressControl('See all: Practice tips');

  await pressControl(/Look after your voice/);

  expect(screen.getByText(/Singing should never hurt/)).toBeVisible();
});

test('a tip opens its warm-up in Practice', async () => {
  await openDiscover();
  await pressControl(/Why long notes drift flat/);

  await pressControl('Sing: Long notes');

  expect(queryButton('Song: Long notes')).toBeVisible();
});
