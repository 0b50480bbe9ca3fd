import {resetModulesForPlatform} from '../../../dev/testing/resetModulesForPlatform';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/libraryFakes/fileSystem'),
);
jest.mock('react-native-share', () =>
  require('../../../dev/libraryFakes/share'),
);

let share;
let fakeShareSheet;

beforeEach(() => {
  resetModulesForPlatform('android');
  ({fakeShareSheet} = require('react-native-share'));
  ({share} = require('./share'));
});

test.each(['Song.wav', 'Für Elise.wav', 'Take #2 at 50%?.wav', '桜.wav'])(
  'shares %s from the cache directory',
  async fileName => {
    await share.shareFile({path: `cache/${fileName}`, mimeType: 'audio/wav'});
    expect(fakeShareSheet.sharedFiles).toEqual([
      {path: `/app/Caches/cache/${fileName}`, type: 'audio/wav'},
    ]);
  },
);

test('resolves when the user cancels', async () => {
  fakeShareSheet.isCancelled = true;
  await expect(
    share.shareFile({path: 'cache/Song.wav', mimeType: 'audio/wav'}),
  ).resolves.toBeUndefined();
});
