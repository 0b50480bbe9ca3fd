/**
 * A value with change listeners, for state that changes too often for Redux.
 * @template T
 * @param {T} initialValue
 * @returns {{get: () => T, set: (value: T) => void, subscribe: (listener: (value: T) => void) => () => void}}
 */
export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener(nextValue));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
