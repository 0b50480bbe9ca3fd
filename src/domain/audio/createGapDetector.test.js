import {createGapDetector} from './createGapDetector';

const CHUNK_SAMPLE_COUNT = 441;

/** Returns the padding in milliseconds for 10 ms chunks that arrive at `getArrivalMs(dueMs)`. */
function measurePaddingMs(getArrivalMs, durationMs = 5000) {
  const detectGap = createGapDetector();
  let sampleCount = 0;
  for (let dueMs = 10; dueMs <= durationMs; dueMs += 10) {
    sampleCount += detectGap(CHUNK_SAMPLE_COUNT, getArrivalMs(dueMs));
  }
  return sampleCount / 44.1;
}

test('pads dropped audio with silence of the same length', () => {
  expect(measurePaddingMs(dueMs => (dueMs > 2000 ? dueMs + 300 : dueMs))).toBe(
    300,
  );
});

test('does not pad after a JavaScript stall, when the queued chunks arrive together', () => {
  expect(
    measurePaddingMs(dueMs => (dueMs > 2000 ? Math.max(dueMs, 3500) : dueMs)),
  ).toBe(0);
});

test('does not pad while a backlog drains slowly', () => {
  const getArrivalMs = dueMs =>
    dueMs > 2000 ? Math.max(dueMs, 2400 + 0.9 * (dueMs - 2000)) : dueMs;

  expect(measurePaddingMs(getArrivalMs, 10_000)).toBe(0);
});

test('does not pad bursty delivery', () => {
  expect(measurePaddingMs(dueMs => Math.ceil(dueMs / 60) * 60)).toBe(0);
});

test('does not pad the drift between two clocks over 30 minutes', () => {
  expect(measurePaddingMs(dueMs => dueMs * 1.0002, 30 * 60_000)).toBe(0);
});
