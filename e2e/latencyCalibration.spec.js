const {expect, pressControl, test} = require('./support/app');
const {simulateClaps} = require('./support/simulateClaps');
const {openTimingCalibration} = require('./support/tools');

test('clapping with a delay of 180 ms calibrates to within 15 ms', async ({
  page,
}) => {
  await openTimingCalibration(page);
  await page.evaluate(simulateClaps, 180);

  await pressControl(page, 'Start');

  const title = await page.getByText(/^Delay set to/).textContent();
  const latencyMs = Number(title.match(/\d+/)[0]);
  expect(Math.abs(latencyMs - 180)).toBeLessThanOrEqual(15);
});
