const {launchApp, pressControl} = require('./app');

/** Launches the app with the preview's `options` and opens a tool from the Tools tab. */
async function openTool(page, toolName, options) {
  await launchApp(page, options);
  await pressControl(page, 'Tools', 'tab');
  await pressControl(page, new RegExp(`^${toolName}`));
}

async function openVocalRange(page, options) {
  await launchApp(page, options);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, /^Vocal range/);
}

async function openTimingCalibration(page, options) {
  await launchApp(page, options);
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, /^Settings/);
  await pressControl(page, /^Timing calibration/);
}

function pressRepeatedly(page, name, clickCount) {
  return page.getByRole('button', {name, exact: true}).click({clickCount});
}

/** Delivers `durationS` of a 1 kHz tone at -20 dBFS RMS at once, ahead of real time. */
function emitTone(page, durationS) {
  return page.evaluate(sampleCount => {
    const phaseStep = (2 * Math.PI * 1000) / 44100;
    window.preview.services.microphone.emitSamples(
      Float32Array.from(
        {length: sampleCount},
        (_, index) => 0.1 * Math.SQRT2 * Math.sin(phaseStep * index),
      ),
    );
  }, durationS * 44100);
}

async function swipeLeft(page, locator) {
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 8, y + height / 2, {steps: 10});
  await page.mouse.up();
}

module.exports = {
  emitTone,
  openTimingCalibration,
  openTool,
  openVocalRange,
  pressRepeatedly,
  swipeLeft,
};
