import {createObservable} from '../src/services/async/createObservable';

/** @returns {import('../src/services/serviceTypes').AppLifecycle} With `setForeground`. */
export function createFakeAppLifecycle() {
  const {get, set, subscribe} = createObservable(true);
  return {isForeground: get, setForeground: set, subscribe};
}
