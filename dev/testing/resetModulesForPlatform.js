/**
 * Resets the module registry, and with it the state of each library fake. Modules required
 * afterwards run as on `os`.
 * @param {'ios' | 'android'} os
 */
export function resetModulesForPlatform(os) {
  jest.resetModules();
  const {Platform} = require('react-native');
  Platform.OS = os;
  Platform.select = options => options[os];
}
