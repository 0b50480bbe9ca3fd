import {SAMPLE_RATE_HZ} from '../../src/domain/audio/audioFormat';

let context = null;

/** Returns the page's AudioContext. A browser keeps it suspended until the first user gesture. */
export async function getAudioContext() {
  if (context === null) {
    context = new AudioContext({sampleRate: SAMPLE_RATE_HZ});
    document.addEventListener('pointerdown', () => context.resume());
  }
  // Before a gesture the promise stays pending, and the simulated inputs must not wait for it.
  if (navigator.userActivation.hasBeenActive) {
    await context.resume();
  }
  return context;
}
