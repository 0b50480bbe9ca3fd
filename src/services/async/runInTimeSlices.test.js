import {runInTimeSlices} from './runInTimeSlices';

/** Four steps of 20 ms each, of which a slice holds two. */
function* runSlowTask() {
  for (let stepCount = 1; stepCount <= 4; stepCount++) {
    jest.setSystemTime(Date.now() + 20);
    yield stepCount / 4;
  }
  return 'result';
}

test('progress is reported after each slice, and then the result', async () => {
  const onProgress = jest.fn();
  const {signal} = new AbortController();
  const result = runInTimeSlices(runSlowTask(), {signal, onProgress});
  await jest.runAllTimersAsync();
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  expect(await result).toBe('result');
});

test('no slice runs after an abort', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const result = runInTimeSlices(runSlowTask(), {
    signal: controller.signal,
    onProgress,
  });
  await jest.runAllTimersAsync();
  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(await result).toBeNull();
});
