import {withTimeout} from '../services/async/withTimeout';
import {flushStore} from './flushStore';
import {selectSettings, updateSettings} from './slices/settings';

const RATING_PROMPT_LAUNCH_COUNT = 7;
const REVIEW_TIMEOUT_MS = 5000;

/** Counts a cold start. */
export const recordLaunch = () => (dispatch, getState) => {
  const {launchCount} = selectSettings(getState());
  dispatch(updateSettings({launchCount: launchCount + 1}));
  return dispatch(flushStore());
};

/**
 * Requests the rating prompt once, on the 7th launch. Dispatch it before `recordLaunch`, and await
 * it before the first screen: Google Play shows the prompt after a network request, during which a
 * recording could otherwise start. Rejects after REVIEW_TIMEOUT_MS.
 */
export const requestRatingIfDue =
  () =>
  async (dispatch, getState, {services}) => {
    const {launchCount, ratingPromptShown} = selectSettings(getState());
    const isDue =
      launchCount + 1 >= RATING_PROMPT_LAUNCH_COUNT &&
      !ratingPromptShown &&
      services.appLifecycle.isForeground();
    if (!isDue) {
      return;
    }
    dispatch(updateSettings({ratingPromptShown: true}));
    // Without the stored flag, the prompt would be requested again at the next launch.
    if (await dispatch(flushStore({isSilent: true}))) {
      await withTimeout(services.review.requestReview(), REVIEW_TIMEOUT_MS);
    }
  };
