import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/createFakeServices';
import {seedStore} from '../../dev/seedStore';
import {advanceTime, renderApp} from '../../dev/testing/renderApp';
import {loadStore} from './loadStore';
import {recordLaunch, requestRatingIfDue} from './ratingThunks';
import {updateSettings} from './slices/settings';

async function launchStore(services) {
  const store = await loadStore(services, {onWriteError() {}});
  await store.dispatch(requestRatingIfDue());
  await store.dispatch(recordLaunch());
  return services.review.requestCount;
}

async function createServicesAfterSixLaunches() {
  const services = createFakeServices();
  await seedStore(services, [updateSettings({launchCount: 6})]);
  return services;
}

test('requests the rating prompt on the 7th launch only', async () => {
  const services = createFakeServices();
  const requestCounts = [];
  for (let index = 0; index < 9; index++) {
    requestCounts.push(await launchStore(services));
  }
  expect(requestCounts).toEqual([0, 0, 0, 0, 0, 0, 1, 1, 1]);
});

test('defers the prompt if the 7th launch ends in the background', async () => {
  const services = await createServicesAfterSixLaunches();
  services.appLifecycle.setForeground(false);
  expect(await launchStore(services)).toBe(0);
  services.appLifecycle.setForeground(true);
  expect(await launchStore(services)).toBe(1);
});

test('requests no prompt while ratingPromptShown cannot be stored', async () => {
  const services = await createServicesAfterSixLaunches();
  services.storage.failsToWrite = true;
  expect(await launchStore(services)).toBe(0);
});

describe('on the 7th launch, Record', () => {
  const queryRecordButton = () =>
    screen.queryByRole('button', {name: 'Record'});

  async function launchWithPendingReview() {
    const services = await createServicesAfterSixLaunches();
    let resolveReview;
    services.review.requestReview = () =>
      new Promise(resolve => (resolveReview = resolve));
    await renderApp({services});
    return resolveReview;
  }

  test('appears only when the review request has ended', async () => {
    const resolveReview = await launchWithPendingReview();
    expect(queryRecordButton()).toBeNull();
    resolveReview();
    await advanceTime(0);
    expect(queryRecordButton()).toBeOnTheScreen();
  });

  test('appears after 5 s if the review request never ends', async () => {
    await launchWithPendingReview();
    await advanceTime(5000);
    expect(queryRecordButton()).toBeOnTheScreen();
  });
});
