import {useEffect} from 'react';
import {showToast} from '../../components/common/Toast/showToast';
import {useServices} from '../../context/ServicesContext';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {observeLifecycle, prepareLaunch} from '../../stores/launchThunks';
import {loadStore, quarantineSlices} from '../../stores/loadStore';

// A slower launch shows a progress indicator in place of the splash screen.
const MAX_SPLASH_DURATION_MS = 3000;

function showWriteError() {
  showToast(
    'Your latest changes are not saved yet. Free up some space on this phone and Pitchline will try again.',
    'error',
  );
}

async function launchStore(services) {
  const store = await loadStore(services, {onWriteError: showWriteError});
  await store.dispatch(prepareLaunch());
  return store;
}

/** Loads the store, and hides the splash screen when there is something to show. */
export function useAppStore() {
  const services = useServices();
  const {
    value: store,
    error,
    isLoading,
    reload,
  } = useAsyncValue('store', () => launchStore(services));

  useEffect(() => store?.dispatch(observeLifecycle()), [store]);

  useEffect(() => {
    const timeoutId = setTimeout(
      services.splashScreen.hide,
      isLoading ? MAX_SPLASH_DURATION_MS : 0,
    );
    return () => clearTimeout(timeoutId);
  }, [services, isLoading]);

  function quarantineCorruptSlices() {
    quarantineSlices(services, error?.sliceNames).then(reload, showWriteError);
  }

  return {store, error, reload, quarantineCorruptSlices};
}
