import {flushStore} from './flushStore';
import {selectSettings, updateSettings} from './slices/settings';

const RATING_PROMPT_LAUNCH_COUNT = 7;

/**
 * Counts a cold start, and requests the rating prompt once the count is reached. It runs only at
 * launch, before a recording can have started.
 */
export const recordLaunch =
  () =>
  async (dispatch, getState, {services}) => {
    const settings = selectSettings(getState());
    const launchCount = settings.launchCount + 1;
    const isPromptDue =
      launchCount >= RATING_PROMPT_LAUNCH_COUNT &&
      !settings.ratingPromptShown &&
      services.appLifecycle.isForeground();
    dispatch(
      updateSettings({
        launchCount,
        ratingPromptShown: settings.ratingPromptShown || isPromptDue,
      }),
    );
    // Without the stored flag, the prompt would be requested again at the next launch.
    const isStored = await dispatch(flushStore());
    if (isPromptDue && isStored) {
      await services.review.requestReview();
    }
  };
