import {useRef, useState} from 'react';

/**
 * Wraps an asynchronous action so that a second tap is ignored until the first has finished.
 * @returns {[(...args: any[]) => Promise<void>, boolean]} The wrapped action, and whether it is running.
 */
export function useExclusiveAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function setRunning(value) {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  async function runAction(...args) {
    if (!isRunningRef.current) {
      setRunning(true);
      const startAction = async () => action(...args);
      await startAction().finally(() => setRunning(false));
    }
  }

  return [runAction, isRunning];
}
