const {pressControl, test} = require('../support/app');
const {openTool, pressRepeatedly} = require('../support/tools');
const {captureState} = require('./support/captureState');

test('Metronome with the trainer', async ({page}) => {
  await openTool(page, 'Metronome');
  await pressControl(page, '8ths', 'radio');
  await pressControl(page, /^Edit tempo trainer/);
  await captureState(page, 'metronome-trainer');
  await pressControl(page, 'Use trainer');
  await pressControl(page, 'Start');
  await captureState(page, 'metronome-running');
  await page.evaluate(() =>
    window.preview.services.audioSession.interrupt('routeChange'),
  );
  await captureState(page, 'metronome-interrupted');
});

test('Metronome with 16 beats', async ({page}) => {
  await openTool(page, 'Metronome');
  await pressControl(page, '16ths', 'radio');
  await pressControl(page, /^Time signature/);
  await pressRepeatedly(page, 'Increase beats per bar', 12);
  await captureState(page, 'metronome-time-signature');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await captureState(page, 'metronome-16-beats');
});

test('Saved metronome setups', async ({page}) => {
  await openTool(page, 'Metronome');
  await pressControl(page, 'Saved setups');
  await captureState(page, 'metronome-setups-empty');
  for (const name of ['Scales', 'Cello Suite No. 1 in G major, Prélude']) {
    await page.getByRole('textbox').fill(name);
    await pressControl(page, 'Save');
  }
  await captureState(page, 'metronome-setups');
  await pressControl(page, /^Delete Cello/);
  await captureState(page, 'metronome-setups-delete');
});
