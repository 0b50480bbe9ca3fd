/**
 * Writes the state to storage now. A failed write is retried at the next flush.
 * @param {{isSilent?: boolean}} [options] Unless `isSilent`, a failure is shown to the user.
 * @returns {Promise<boolean>} Whether the state is stored.
 */
export const flushStore =
  ({isSilent = false} = {}) =>
  (dispatch, getState, {flush, onWriteError}) =>
    flush().then(
      () => true,
      error => {
        if (!isSilent) {
          onWriteError(error);
        }
        return false;
      },
    );
