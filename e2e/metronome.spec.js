const {expect, pressControl, test} = require('./support/app');
const {recordOutputOnsets} = require('./support/recordOutputOnsets');
const {openTool, pressRepeatedly} = require('./support/tools');

const MAX_ERROR_MS = 2;
// A busy machine stalls the page, and the metronome then drops clicks by design.
const MIN_HEARD_FRACTION = 0.8;

async function openMetronome(page) {
  await openTool(page, 'Metronome');
  return recordOutputOnsets(page);
}

/** Waits for the clicks that `intervalsMs` describes, and checks their rendered times. */
async function expectClickIntervals(readOnsets, intervalsMs) {
  let endMs = 0;
  const expectedMs = [0, ...intervalsMs.map(value => (endMs += value))];
  await expect
    .poll(async () => (await readOnsets()).pop() ?? 0, {
      intervals: [200],
      timeout: 60_000,
    })
    .toBeGreaterThan(endMs - MAX_ERROR_MS);

  const errorsMs = (await readOnsets())
    .filter(timeMs => timeMs < endMs + MAX_ERROR_MS)
    .map(timeMs => Math.min(...expectedMs.map(ms => Math.abs(ms - timeMs))));
  expect(Math.max(...errorsMs)).toBeLessThan(MAX_ERROR_MS);
  expect(errorsMs.length).toBeGreaterThan(
    MIN_HEARD_FRACTION * expectedMs.length,
  );
}

test('acceptance check 5: the trainer reaches 80 BPM after 4 bars and holds', async ({
  page,
}) => {
  const readOnsets = await openMetronome(page);
  await pressControl(page, /^Edit tempo trainer/);
  await pressRepeatedly(page, 'Decrease start tempo', 30);
  await pressRepeatedly(page, 'Decrease end tempo', 50);
  await pressRepeatedly(page, 'Decrease bars per step', 2);
  await pressControl(page, 'Use trainer');
  await expect(page.getByText('60 → 80 BPM · +10 every 2 bars')).toBeVisible();

  await pressControl(page, 'Start');

  // The last beat belongs to the bar in which a further step would start.
  const beatTempos = [...[60, 70, 80].flatMap(bpm => Array(8).fill(bpm)), 80];
  await expectClickIntervals(
    readOnsets,
    beatTempos.map(bpm => 60_000 / bpm),
  );
  await expect(
    page.getByRole('slider', {name: 'Tempo', exact: true}),
  ).toHaveAttribute('aria-valuenow', '80');
});

test('rendered sixteenths at 137 BPM are spaced within 2 ms', async ({
  page,
}) => {
  const readOnsets = await openMetronome(page);
  await pressRepeatedly(page, 'Faster', 47);
  await pressControl(page, '16ths', 'radio');

  await pressControl(page, 'Start');

  await expectClickIntervals(readOnsets, Array(16).fill(60_000 / 137 / 4));
});

test('dragging from the left of the dial to its top sets 160 BPM', async ({
  page,
}) => {
  await openTool(page, 'Metronome');
  const readout = page.getByRole('slider', {name: 'Tempo', exact: true});
  await readout.hover();
  const {x, y, width, height} = await page
    .getByTestId('tempo-dial')
    .boundingBox();

  await page.mouse.move(x + 0.05 * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 0.05 * height, {steps: 10});
  await page.mouse.up();

  await expect(readout).toHaveAttribute('aria-valuenow', '160');
});
