const {expect, pressControl} = require('./app');

/** Records in free mode until the timer shows `seconds`, then stops. */
async function recordFreeSession(page, seconds) {
  await pressControl(page, 'Record');
  await page.waitForFunction(
    text => document.body.innerText.includes(text),
    `0:0${seconds}`,
  );
  await pressControl(page, 'Stop');
}

/** Records the selected layer until its progress indicator has passed `seconds`, then stops. */
async function recordLayerSession(page, seconds) {
  await pressControl(page, 'Record');
  await expect
    .poll(
      async () =>
        Number(
          (await page.getByTestId('layer-position').innerText()).split(':')[1],
        ),
      {
        intervals: [100],
        timeout: 45_000,
      },
    )
    .toBeGreaterThanOrEqual(seconds);
  await pressControl(page, 'Stop');
}

async function pickSong(page, title) {
  await pressControl(page, /^Song:/);
  await pressControl(page, title, 'radio');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function readAccuracyPct(page) {
  const label = await page
    .getByRole('button', {name: /^Accuracy, /})
    .getAttribute('aria-label');
  return Number(label.match(/\d+/)[0]);
}

module.exports = {
  pickSong,
  readAccuracyPct,
  recordFreeSession,
  recordLayerSession,
};
