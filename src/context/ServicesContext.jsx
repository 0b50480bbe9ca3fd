import {createContext, useContext, useState} from 'react';
import {createAudioEngine} from '../services/audio/createAudioEngine';
import {createBillingService} from '../services/billing/createBillingService';

const ServicesContext = createContext(null);

export function ServicesProvider({services, children}) {
  const [value] = useState(() => ({
    ...services,
    audioEngine: createAudioEngine(services),
    billingService: createBillingService(services),
  }));
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

/**
 * @returns {import('../services/serviceTypes').Services & {
 *   audioEngine: ReturnType<typeof createAudioEngine>,
 *   billingService: ReturnType<typeof createBillingService>,
 * }}
 */
export function useServices() {
  return useContext(ServicesContext);
}
