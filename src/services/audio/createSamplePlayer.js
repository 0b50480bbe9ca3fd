import {SAMPLE_RATE_HZ} from '../../domain/audio/audioFormat';
import {createSourcePool} from './createSourcePool';

/**
 * Plays short sounds at exact times.
 * @param {AudioContext} context
 * @param {Record<string, Float32Array>} samplesByName Mono, at SAMPLE_RATE_HZ.
 * @returns {{play: (name: string, startS: number) => void, stopAll: () => void}}
 */
export function createSamplePlayer(context, samplesByName) {
  const pool = createSourcePool(context);
  const buffersByName = {};
  for (const [name, samples] of Object.entries(samplesByName)) {
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
    buffer.getChannelData(0).set(samples);
    buffersByName[name] = buffer;
  }

  return {
    play(name, startS) {
      const buffer = buffersByName[name];
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.connect(pool.output);
      pool.play(source, startS, startS + buffer.duration);
    },
    stopAll: pool.stopAll,
  };
}
