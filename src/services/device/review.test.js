import {AppState} from 'react-native';
import InAppReview from 'react-native-in-app-review';
import {review} from './review';

jest.mock('react-native-in-app-review', () => ({
  RequestInAppReview: jest.fn(),
}));

beforeEach(() => {
  InAppReview.RequestInAppReview.mockReset();
  AppState.currentState = 'active';
});

test('waits until the app is active', async () => {
  AppState.currentState = 'inactive';
  const request = review.requestReview();
  await jest.advanceTimersByTimeAsync(0);
  expect(InAppReview.RequestInAppReview).not.toHaveBeenCalled();

  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange('active');
  await request;

  expect(InAppReview.RequestInAppReview).toHaveBeenCalledTimes(1);
});

test.each([
  ['rejects', () => Promise.reject(new Error('No Play services'))],
  [
    'throws',
    () => {
      throw new Error('No native module');
    },
  ],
])('resolves when the library %s', async (title, failRequest) => {
  InAppReview.RequestInAppReview.mockImplementation(failRequest);
  await expect(review.requestReview()).resolves.toBeUndefined();
});
