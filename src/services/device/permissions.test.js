import {resetModulesForPlatform} from '../../../dev/testing/resetModulesForPlatform';

jest.mock('react-native-permissions', () =>
  require('../../../dev/libraryFakes/permissions'),
);

let permissions;
let fakePermissionSystem;

function loadAdapter(os) {
  resetModulesForPlatform(os);
  ({fakePermissionSystem} = require('react-native-permissions'));
  ({permissions} = require('./permissions'));
}

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => loadAdapter(os));

  test('the microphone is requestable at first', async () => {
    expect(await permissions.checkMicrophone()).toBe('requestable');
  });

  test('an allowed request grants the microphone', async () => {
    expect(await permissions.requestMicrophone()).toBe('granted');
    expect(await permissions.checkMicrophone()).toBe('granted');
  });
});

test.each([
  ['ios', ['blocked', 'blocked']],
  ['android', ['requestable', 'blocked']],
])('on %s, two refusals give %j', async (os, expectedResults) => {
  loadAdapter(os);
  fakePermissionSystem.isUserAllowing = false;
  expect([
    await permissions.requestMicrophone(),
    await permissions.requestMicrophone(),
  ]).toEqual(expectedResults);
});

test("openSettings opens the app's page and ignores a press event", async () => {
  loadAdapter('android');
  await permissions.openSettings({nativeEvent: {}});
  expect(fakePermissionSystem.openedSettingsPages).toEqual(['application']);
});
