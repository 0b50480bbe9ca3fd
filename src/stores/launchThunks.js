import {removeExports} from '../services/export/shareExport';
import {flushStore} from './flushStore';
import {recordLaunch, requestRatingIfDue} from './ratingThunks';
import {loadCachedEntitlement, observeEntitlement} from './slices/entitlement';
import {refreshMicrophonePermission} from './slices/permissions';

/** Does the work that must finish before the first screen is shown. */
export const prepareLaunch =
  () =>
  (dispatch, getState, {services}) =>
    // The app is usable without any of these, so one failure must not block it.
    Promise.allSettled([
      dispatch(loadCachedEntitlement()),
      dispatch(refreshMicrophonePermission()),
      dispatch(requestRatingIfDue()),
      removeExports(services.files),
    ]);

/**
 * Counts the launch once the first screen is shown, and keeps the store in step with the app's
 * lifecycle. Returns the unsubscribe function.
 */
export const observeLifecycle =
  () =>
  (dispatch, getState, {services}) => {
    dispatch(recordLaunch());
    const unsubscribers = [
      dispatch(observeEntitlement()),
      services.appLifecycle.subscribe(isForeground => {
        dispatch(isForeground ? refreshMicrophonePermission() : flushStore());
      }),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };
