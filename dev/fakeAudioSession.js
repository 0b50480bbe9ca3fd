import {createObservable} from '../src/services/async/createObservable';

/**
 * @param {() => Promise<AudioContext>} getContext
 * @returns {import('../src/services/serviceTypes').AudioSession} With `mode` (null while inactive), a
 *   writable `outputRoute`, and `interrupt(reason)`.
 */
export function createFakeAudioSession(getContext) {
  const interruptions = createObservable(null);
  const session = {
    mode: null,
    outputRoute: 'speaker',
    interrupt: (reason = 'interruption') => interruptions.set(reason),

    async activate(mode) {
      session.mode = mode;
      return getContext();
    },
    async deactivate() {
      session.mode = null;
    },
    getOutputRoute: async () => session.outputRoute,
    subscribe: interruptions.subscribe,
  };
  return session;
}
