// A fake of @react-native-documents/picker 12. Tests control it through `fakePickerDialog`.

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  NULL_PRESENTER: 'NULL_PRESENTER',
};

export const types = {allFiles: '*/*'};

export const fakePickerDialog = {
  /** @type {{uri: string, name: string | null, size: number | null} | null} */
  document: null,
  errorCode: null,
};

export const isErrorWithCode = error =>
  typeof error === 'object' && error !== null && 'code' in error;

export function pick({type}) {
  // A filter by extension matches no file, so the user can only cancel.
  const code = type.includes(types.allFiles)
    ? fakePickerDialog.errorCode
    : errorCodes.OPERATION_CANCELED;
  // On iOS the rejection value is not an Error.
  return code
    ? Promise.reject({code})
    : Promise.resolve([fakePickerDialog.document]);
}
