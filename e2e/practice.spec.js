const {readFileSync} = require('node:fs');
const {expect, launchApp, pressControl, test} = require('./support/app');
const {
  pickSong,
  readAccuracyPct,
  recordFreeSession,
  recordLayerSession,
} = require('./support/practice');
const {decodeInBrowser} = require('./support/wavFiles');

test('acceptance check 4: a 2 s session is discarded with a toast', async ({
  page,
}) => {
  await launchApp(page, {input: 'tone'});

  await recordFreeSession(page, 2);

  await expect(page.getByRole('alert')).toContainText(
    'Takes shorter than 3 seconds are not saved.',
  );
  await pressControl(page, 'History');
  await expect(page.getByText('No takes yet')).toBeVisible();
});

test('acceptance check 11: WAV export opens the paywall, and after a purchase writes a playable file', async ({
  page,
}) => {
  await launchApp(page, {input: 'tone', toneHz: 330});
  await recordFreeSession(page, 4);
  const downloadPromise = page.waitForEvent('download');

  await pressControl(page, 'Export WAV');
  await pressControl(page, /^Subscribe/);

  const bytes = readFileSync(await (await downloadPromise).path());
  const audio = await decodeInBrowser(page, bytes);
  expect([
    audio.channelCount,
    bytes.readUInt32LE(24),
    bytes.readUInt16LE(34),
  ]).toEqual([1, 44_100, 16]);
  expect(audio.hz).toBeCloseTo(330, 0);
  await expect(
    page.getByText(`/ 0:0${Math.floor(audio.durationS)}`),
  ).toBeVisible();
});

test('a song is scored, played back, and found in History after a relaunch', async ({
  page,
}) => {
  await launchApp(page, {input: 'singer', singer: 'accurate'});
  await pickSong(page, 'Twinkle, Twinkle, Little Star');
  await recordLayerSession(page, 4);
  expect(await readAccuracyPct(page)).toBeGreaterThan(75);

  await launchApp(page);
  await pressControl(page, 'History');
  await pressControl(page, /^Twinkle/);
  await pressControl(page, 'Play');

  await expect(
    page.getByRole('slider', {name: 'Playback position'}),
  ).toHaveAttribute('aria-valuenow', /[4-9]/);
});

test('a session is recovered when the app is closed while recording', async ({
  page,
}) => {
  await launchApp(page, {input: 'tone'});
  await pressControl(page, 'Record');
  await expect(page.getByTestId('elapsed-time')).toHaveText(
    /^0:(0[5-9]|[1-5])/,
  );

  await launchApp(page);
  await pressControl(page, 'History');

  await expect(
    page.getByRole('button', {name: /^Free practice.*Accuracy, 100%/}),
  ).toBeVisible();
});
