import {addDays, startOfDay} from 'date-fns';
import {useEffect, useState} from 'react';
import {useIsScreenActive} from './useIsScreenActive';

/** Returns the current Date, renewed when the screen comes to the front and at local midnight. */
export function useNow() {
  const isScreenActive = useIsScreenActive();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    let timeoutId;
    function updateNow() {
      const date = new Date();
      setNow(date);
      timeoutId = setTimeout(updateNow, startOfDay(addDays(date, 1)) - date);
    }
    if (isScreenActive) {
      updateNow();
    }
    return () => clearTimeout(timeoutId);
  }, [isScreenActive]);

  return now;
}
