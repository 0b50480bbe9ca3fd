import {keepAwake} from './keepAwake';

// The library has one flag and no reference count.
let mockIsAwake = false;
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsAwake = true),
  deactivateKeepAwake: () => (mockIsAwake = false),
}));

test.each([true, false])('setEnabled(%p) sets the flag', isEnabled => {
  mockIsAwake = !isEnabled;
  keepAwake.setEnabled(isEnabled);
  expect(mockIsAwake).toBe(isEnabled);
});
