import {createObservable} from '../src/services/async/createObservable';

/**
 * @param {import('../src/services/serviceTypes').Files} files
 * @returns {import('../src/services/serviceTypes').Picker} With `nextFile`, which `pickFile` returns,
 *   and `openFile`, which simulates "Open with". Both take `{name, bytes}`.
 */
export function createFakePicker(files) {
  const openedFiles = createObservable(null);
  const createIncomingFile = ({name, bytes}) => ({
    name,
    sizeBytes: bytes.length,
    copyTo: path => files.writeBytes(path, bytes),
  });

  const picker = {
    nextFile: null,
    openFile: file => openedFiles.set(createIncomingFile(file)),
    pickFile: async () =>
      picker.nextFile && createIncomingFile(picker.nextFile),
    subscribeToOpenedFiles: openedFiles.subscribe,
  };
  return picker;
}
