import {startOfDay} from 'date-fns';
import {useSyncExternalStore} from 'react';

// Polling also notices a change of time zone and time spent in the background.
const POLL_INTERVAL_MS = 1000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

const getDayStartMs = () => startOfDay(Date.now()).getTime();

/** Returns the start of the local day, and renders again when the day changes. */
export function useToday() {
  return new Date(useSyncExternalStore(subscribeToClock, getDayStartMs));
}
