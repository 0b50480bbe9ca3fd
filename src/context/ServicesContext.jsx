import {createContext, useContext, useState} from 'react';
import {createAudioEngine} from '../services/audio/createAudioEngine';

const ServicesContext = createContext(null);

export function ServicesProvider({services, children}) {
  const [value] = useState(() => ({
    ...services,
    audioEngine: createAudioEngine(services),
  }));
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

/** @returns {import('../services/serviceTypes').Services & {audioEngine: ReturnType<typeof createAudioEngine>}} */
export function useServices() {
  return useContext(ServicesContext);
}
