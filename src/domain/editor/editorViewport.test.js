import {
  getMountedRange,
  getRevealingCenterMidi,
  getRevealingScrollBeat,
  getStepsPerBeat,
  ROW_HEIGHT,
} from './editorViewport';

test.each([
  [56, 4],
  [224, 16],
])(
  'a beat %i points wide snaps in %i steps',
  (beatWidth, expectedStepCount) => {
    expect(getStepsPerBeat(beatWidth)).toBe(expectedStepCount);
  },
);

test.each([14, 56, 448])(
  'at a beat width of %i, the mounted range covers the view and under four widths',
  beatWidth => {
    const scrollBeat = 1000.9;
    const visibleBeats = 300 / beatWidth;

    const {firstBeat, endBeat} = getMountedRange(scrollBeat, beatWidth, 300);

    expect(firstBeat).toBeLessThan(scrollBeat);
    expect(endBeat).toBeGreaterThan(scrollBeat + visibleBeats);
    expect(endBeat - firstBeat).toBeLessThan(4 * visibleBeats);
  },
);

test.each([
  [
    'a visible note does not scroll',
    {startBeat: 16, endBeat: 18, isLast: false},
    10,
  ],
  [
    'a later note scrolls to a quarter of the width',
    {startBeat: 30, endBeat: 31, isLast: false},
    28,
  ],
  [
    'an earlier note scrolls to a quarter of the width',
    {startBeat: 5, endBeat: 6, isLast: false},
    3,
  ],
  [
    'a last note at the right edge scrolls its end to the centre',
    {startBeat: 16, endBeat: 18, isLast: true},
    14,
  ],
])('with beats 10 to 18 in view, %s', (title, note, expectedBeat) => {
  expect(getRevealingScrollBeat(10, 8, note)).toBe(expectedBeat);
});

test('revealing the highest pitch shows no row above it', () => {
  expect(getRevealingCenterMidi(60, 11 * ROW_HEIGHT, 96)).toBe(91);
});
