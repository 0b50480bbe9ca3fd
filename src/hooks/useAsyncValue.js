import {useEffect, useEffectEvent, useState} from 'react';

/**
 * Loads a value whenever `key` changes. A null `key` loads nothing.
 * @template T
 * @param {string | null} key
 * @param {() => Promise<T>} loadValue
 * @returns {{value: T | null, error: Error | null, isLoading: boolean, reload: () => void}}
 */
export function useAsyncValue(key, loadValue) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);
  const requestId = key === null ? null : `${key}:${attemptCount}`;
  const startLoading = useEffectEvent(() => loadValue());

  useEffect(() => {
    if (requestId === null) {
      return undefined;
    }
    let isCurrent = true;
    startLoading().then(
      value => isCurrent && setResult({requestId, value}),
      error => isCurrent && setResult({requestId, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestId]);

  const current = result?.requestId === requestId ? result : null;
  return {
    value: current?.value ?? null,
    error: current?.error ?? null,
    isLoading: requestId !== null && current === null,
    reload: () => setAttemptCount(count => count + 1),
  };
}
