import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useServices} from '../context/ServicesContext';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive() {
  const {appLifecycle} = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.isForeground,
  );
  return isFocused && isForeground;
}
