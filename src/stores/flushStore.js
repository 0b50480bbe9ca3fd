/**
 * Writes the state to storage now. A failure is shown to the user, and the write is retried at the
 * next flush.
 * @returns {Promise<boolean>} Whether the state is stored.
 */
export const flushStore =
  () =>
  (dispatch, getState, {flush, onWriteError}) =>
    flush().then(
      () => true,
      error => {
        onWriteError(error);
        return false;
      },
    );
