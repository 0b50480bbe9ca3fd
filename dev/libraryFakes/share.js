// A fake of react-native-share 12. Tests control it through `fakeShareSheet`.
import {CachesDirectoryPath} from './fileSystem';

export const fakeShareSheet = {
  /** @type {{path: string, type: string}[]} What the recipient received. */
  sharedFiles: [],
  isCancelled: false,
};

export default {
  async open({url, type, failOnCancel = true}) {
    if (fakeShareSheet.isCancelled) {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true};
    }
    const path = decodeURIComponent(new URL(url).pathname);
    // Android's file provider covers only the cache directory, and reports no error for the rest.
    if (path.startsWith(`${CachesDirectoryPath}/`)) {
      fakeShareSheet.sharedFiles.push({path, type});
    }
    return {success: true};
  },
};
