import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {useIsScreenActive} from './useIsScreenActive';

/** @returns {import('../services/serviceTypes').OutputRoute} Kept current while the screen is in front. */
export function useOutputRoute() {
  const {audioSession} = useServices();
  const isScreenActive = useIsScreenActive();
  const [outputRoute, setOutputRoute] = useState('speaker');

  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    const refreshRoute = () =>
      audioSession
        .getOutputRoute()
        .then(setOutputRoute, () => setOutputRoute('unknown'));
    refreshRoute();
    return audioSession.subscribe(refreshRoute);
  }, [audioSession, isScreenActive]);

  return outputRoute;
}
