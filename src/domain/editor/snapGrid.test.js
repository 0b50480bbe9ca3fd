import {createSnapGrid, snapTime} from './snapGrid';

test.each([
  [120, 4, 190, 250],
  [120, 16, 190, 188],
  [90, 4, 600_050, 600_000],
])(
  'at %i BPM and %i steps per beat, %i ms snaps to %i ms',
  (tempoBpm, stepsPerBeat, timeMs, expectedMs) => {
    expect(snapTime(createSnapGrid(tempoBpm, stepsPerBeat), timeMs)).toBe(
      expectedMs,
    );
  },
);

test('the shortest note spans several steps when one step is under 50 ms', () => {
  // A step is 31.25 ms.
  expect(createSnapGrid(120, 16).minDurationMs).toBe(62);
});
