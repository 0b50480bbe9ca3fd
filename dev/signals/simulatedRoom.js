import {convertMsToSamples} from '../../src/domain/audio/audioFormat';
import {createRandom} from './createRandom';

const CLAP_DURATION_MS = 80;
const CLAP_DECAY_MS = 12;

/** Returns a burst of decaying noise. */
export function synthesizeClap(amplitude) {
  const getRandom = createRandom();
  const decaySampleCount = convertMsToSamples(CLAP_DECAY_MS);
  return Float32Array.from(
    {length: convertMsToSamples(CLAP_DURATION_MS)},
    (_, index) =>
      amplitude * Math.exp(-index / decaySampleCount) * (2 * getRandom() - 1),
  );
}

/**
 * Mixes sounds over background noise.
 * @param {() => {timeMs: number, samples: Float32Array}[]} getSounds Called for every chunk.
 *   `timeMs` is from the source's first sample.
 * @param {number} [noiseAmplitude]
 * @returns {import('./signalSources').SignalSource}
 */
export function createRoomSource(getSounds, noiseAmplitude = 0.001) {
  const getRandom = createRandom(2);
  let position = 0;

  return function generateRoom(sampleCount) {
    const output = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      output[index] = noiseAmplitude * (2 * getRandom() - 1);
    }
    for (const {timeMs, samples} of getSounds()) {
      const offset = convertMsToSamples(timeMs) - position;
      const endIndex = Math.min(sampleCount, offset + samples.length);
      for (let index = Math.max(0, offset); index < endIndex; index++) {
        output[index] += samples[index - offset];
      }
    }
    position += sampleCount;
    return output;
  };
}
