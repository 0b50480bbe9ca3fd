import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Linking} from 'react-native';
import {createParentDirectory, resolvePath} from './files';

const DISMISSAL_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
const FILE_URI_PATTERN = /^(file|content):/;

/** @returns {import('../serviceTypes').IncomingFile} */
function createIncomingFile({uri, name = null, size = null}) {
  async function copyTo(path) {
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: 'incoming'}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const localPath = decodeURIComponent(copy.localUri.replace('file://', ''));
    await createParentDirectory(path);
    await fs.moveFile(localPath, resolvePath(path));
  }
  return {name, sizeBytes: size, copyTo};
}

/** @returns {import('../serviceTypes').Picker} */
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
        if (url && FILE_URI_PATTERN.test(url)) {
          listener(createIncomingFile({uri: url}));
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
