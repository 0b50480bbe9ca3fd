import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {Linking, Platform} from 'react-native';
import {createParentDirectory, resolvePath} from './files';

const DISMISSAL_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
const FILE_SCHEME = 'file://';
// On Android, another app could name one of this app's private files in a file URI.
const OPENED_FILE_SCHEME = Platform.OS === 'ios' ? FILE_SCHEME : 'content://';

// The file library does not percent-decode URIs.
const convertUriToPath = uri =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length));

/** @returns {import('../serviceTypes').IncomingFile} */
function createIncomingFile({uri, name, size = null}) {
  // The picker's keepLocalCopy fails for an empty file on Android, and leaves a directory per call.
  async function copyTo(path) {
    await createParentDirectory(path);
    if (Platform.OS === 'ios') {
      // iOS passes a copy in an Inbox directory, which the app must remove.
      await fs.moveFile(convertUriToPath(uri), resolvePath(path));
    } else {
      await fs.copyFile(uri, resolvePath(path));
    }
  }
  return {name, sizeBytes: size, copyTo};
}

// The last segment of a content URI is an id, not a name.
const getFileName = uri =>
  uri.startsWith(FILE_SCHEME) ? convertUriToPath(uri).split('/').pop() : null;

/**
 * Create one per root view: on Android the JavaScript runtime outlives an activity, and each new
 * activity has its own initial URL.
 * @returns {import('../serviceTypes').Picker}
 */
export function createPicker() {
  // getInitialURL() returns the same URL on every call.
  let isInitialUrlConsumed = false;

  return {
    async pickFile() {
      try {
        // The picker cannot filter by extension, so the content identifies the format.
        const [document] = await pick({type: [types.allFiles]});
        return createIncomingFile(document);
      } catch (error) {
        if (isErrorWithCode(error) && DISMISSAL_CODES.includes(error.code)) {
          return null;
        }
        throw error;
      }
    },

    subscribeToOpenedFiles(listener) {
      function handleUrl(url) {
        if (url?.startsWith(OPENED_FILE_SCHEME)) {
          listener(createIncomingFile({uri: url, name: getFileName(url)}));
        }
      }
      if (!isInitialUrlConsumed) {
        isInitialUrlConsumed = true;
        Linking.getInitialURL().then(handleUrl);
      }
      const subscription = Linking.addEventListener('url', ({url}) =>
        handleUrl(url),
      );
      return () => subscription.remove();
    },
  };
}
