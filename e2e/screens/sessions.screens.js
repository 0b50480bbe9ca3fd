const {expect, launchApp, pressControl, test} = require('../support/app');
const {
  pickSong,
  recordFreeSession,
  recordLayerSession,
} = require('../support/practice');
const {captureState} = require('./support/captureState');

const waitForResult = page =>
  expect(page.getByRole('button', {name: /^Notes hit/})).toBeVisible();

/** Writes `value` into the preview's database, or empties the object store without a `key`. */
function editDatabase(page, storeName, key, value) {
  return page.evaluate(
    edit =>
      new Promise(resolve => {
        window.indexedDB.open('pitchline').onsuccess = ({target}) => {
          const store = target.result
            .transaction(edit.storeName, 'readwrite')
            .objectStore(edit.storeName);
          store.transaction.oncomplete = () => resolve();
          if (edit.key) {
            store.put(edit.value, edit.key);
          } else {
            store.clear();
          }
        };
      }),
    {storeName, key, value},
  );
}

async function openSession(page, name) {
  await page.getByRole('button', {name}).first().click();
  await waitForResult(page);
}

test('Session Result of a song', async ({page}) => {
  await launchApp(page, {sampleData: 'typical'});
  await pressControl(page, 'History');
  await openSession(page, /^Amazing Grace/);
  await captureState(page, 'result');
  await page.getByRole('button', {name: /^D4, /}).first().click();
  await captureState(page, 'result-notes');
  await pressControl(page, /^Onset/);
  await captureState(page, 'result-explanations');
});

test('History with 5,000 sessions', async ({page}) => {
  await launchApp(page, {sampleData: 'heavy'});
  await pressControl(page, 'History');
  await captureState(page, 'history');
  await pressControl(page, 'Select');
  await pressControl(page, 'Select all');
  await captureState(page, 'history-selection');
  await pressControl(page, /^Delete \d/);
  await captureState(page, 'history-delete');
});

test('History without sessions, and a silent session', async ({page}) => {
  await launchApp(page);
  await pressControl(page, 'History');
  await captureState(page, 'history-empty');
  await pressControl(page, 'Start singing');
  await recordFreeSession(page, 4);
  await waitForResult(page);
  await captureState(page, 'result-silent');
});

test('Session Result in free mode', async ({page}) => {
  await launchApp(page, {input: 'singer'});
  await recordFreeSession(page, 6);
  await waitForResult(page);
  await captureState(page, 'result-free');
  await editDatabase(page, 'files');
  await launchApp(page);
  await pressControl(page, 'History');
  await openSession(page, /^Free practice/);
  await captureState(page, 'result-missing-files');
});

test('Session Result an octave away', async ({page}) => {
  await launchApp(page, {input: 'singer', singer: 'octaveLow'});
  await pickSong(page, 'Twinkle, Twinkle, Little Star');
  await recordLayerSession(page, 3);
  await waitForResult(page);
  await captureState(page, 'result-octave');
  await pressControl(page, 'Sing again');
  await captureState(page, 'practice-octave');
});

test('Launch with corrupt data', async ({page}) => {
  await launchApp(page, {sampleData: 'typical'});
  await editDatabase(page, 'storage', 'slice:sessions#0', '{');
  await page.goto('/?input=silence');
  await expect(page.getByText('Some data is damaged')).toBeVisible();
  await captureState(page, 'launch-corrupt');
});
