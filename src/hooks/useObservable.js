import {useSyncExternalStore} from 'react';

const selectWholeValue = value => value;

/**
 * Subscribes to an observable, and renders again only when the selected value changes.
 * @param {(value: any) => any} [selectValue] Must return a primitive or a stable reference.
 */
export function useObservable(observable, selectValue = selectWholeValue) {
  return useSyncExternalStore(observable.subscribe, () =>
    selectValue(observable.get()),
  );
}
