import {resetModulesForPlatform} from '../../../dev/testing/resetModulesForPlatform';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/libraryFakes/fileSystem'),
);
jest.mock('@react-native-documents/picker', () =>
  require('../../../dev/libraryFakes/documentPicker'),
);

const INBOX_PATH = '/app/Documents/Inbox/Für Elise.pitchline';
const INBOX_URI = 'file:///app/Documents/Inbox/F%C3%BCr%20Elise.pitchline';
const CONTENT_URI = 'content://documents/primary%3A42';
const DESTINATION = '/app/Caches/cache/imports/1';

let picker;
let fakeDisk;
let fakePickerDialog;
let Linking;

function loadAdapter(os) {
  resetModulesForPlatform(os);
  ({Linking} = require('react-native'));
  ({fakeDisk} = require('@dr.pogodin/react-native-fs'));
  ({fakePickerDialog} = require('@react-native-documents/picker'));
  picker = require('./picker').createPicker();
}

function pickDocument(uri) {
  fakePickerDialog.document = {uri, name: 'Song.mid', size: 3};
  return picker.pickFile();
}

/** Subscribes, and returns the list to which opened files are added. */
async function collectOpenedFiles() {
  const openedFiles = [];
  picker.subscribeToOpenedFiles(file => openedFiles.push(file));
  await jest.advanceTimersByTimeAsync(0);
  return openedFiles;
}

function emitUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({url});
}

beforeEach(() => loadAdapter('ios'));

describe('pickFile', () => {
  test('returns the name and size of the document', async () => {
    expect(await pickDocument(INBOX_URI)).toMatchObject({
      name: 'Song.mid',
      sizeBytes: 3,
    });
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'returns null for the error code %s',
    async errorCode => {
      fakePickerDialog.errorCode = errorCode;
      expect(await picker.pickFile()).toBeNull();
    },
  );

  test('rejects for any other error code', async () => {
    fakePickerDialog.errorCode = 'NULL_PRESENTER';
    await expect(picker.pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});

describe('copyTo', () => {
  test('on iOS, moves the percent-encoded file out of the Inbox', async () => {
    fakeDisk.files.set(INBOX_PATH, Buffer.from('abc'));
    await (await pickDocument(INBOX_URI)).copyTo('cache/imports/1');
    expect([...fakeDisk.files]).toEqual([[DESTINATION, Buffer.from('abc')]]);
  });

  test.each(['abc', ''])(
    'on Android, copies the content %j and keeps the original',
    async text => {
      loadAdapter('android');
      const content = Buffer.from(text);
      fakeDisk.files.set(CONTENT_URI, content);
      await (await pickDocument(CONTENT_URI)).copyTo('cache/imports/1');
      expect([...fakeDisk.files]).toEqual([
        [CONTENT_URI, content],
        [DESTINATION, content],
      ]);
    },
  );

  test('rejects if the file is unreadable', async () => {
    const file = await pickDocument(INBOX_URI);
    await expect(file.copyTo('cache/imports/1')).rejects.toThrow('ENOENT');
  });
});

describe('subscribeToOpenedFiles', () => {
  test('reports the launching file only to the first subscription', async () => {
    Linking.getInitialURL.mockResolvedValue(INBOX_URI);
    expect(await collectOpenedFiles()).toHaveLength(1);
    expect(await collectOpenedFiles()).toHaveLength(0);
  });

  test('reports nothing after a launch without a file', async () => {
    Linking.getInitialURL.mockResolvedValue(null);
    expect(await collectOpenedFiles()).toEqual([]);
  });

  test.each([
    ['ios', INBOX_URI, 'Für Elise.pitchline'],
    ['android', CONTENT_URI, null],
  ])('on %s, reports %s with the name %p', async (os, url, name) => {
    loadAdapter(os);
    const openedFiles = await collectOpenedFiles();
    emitUrl(url);
    expect(openedFiles).toMatchObject([{name, sizeBytes: null}]);
  });

  test.each([
    ['ios', 'mailto:singer@pitchline.example'],
    ['android', 'file:///app/Documents/recordings/1/audio.wav'],
  ])('on %s, ignores %s', async (os, url) => {
    loadAdapter(os);
    const openedFiles = await collectOpenedFiles();
    emitUrl(url);
    expect(openedFiles).toEqual([]);
  });

  test('unsubscribing removes the listener', () => {
    picker.subscribeToOpenedFiles(jest.fn())();
    const subscription = Linking.addEventListener.mock.results[0].value;
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
