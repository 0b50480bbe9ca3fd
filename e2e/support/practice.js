const {expect, pressControl} = require('./app');

/**
 * Records until the time in the element `testId` reaches `seconds`. The page itself presses Stop, so
 * that a slow test runner cannot lengthen the session.
 */
async function recordUntil(page, testId, seconds) {
  await pressControl(page, 'Record');
  await page.waitForFunction(
    ([selector, minSeconds]) => {
      const time = document.querySelector(selector)?.innerText ?? '0:00';
      const stopButton = document.querySelector('[aria-label=Stop]');
      const isDue = stopButton && Number(time.split(':')[1]) >= minSeconds;
      if (isDue) {
        stopButton.click();
      }
      return Boolean(isDue);
    },
    [`[data-testid=${testId}]`, seconds],
  );
}

const recordFreeSession = (page, seconds) =>
  recordUntil(page, 'elapsed-time', seconds);

/** Records the selected layer until its progress indicator reaches `seconds`. */
const recordLayerSession = (page, seconds) =>
  recordUntil(page, 'layer-position', seconds);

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
