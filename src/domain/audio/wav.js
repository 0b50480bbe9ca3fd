import {SAMPLE_RATE_HZ} from './audioFormat';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

const PCM_FORMAT_TAG = 1;
const INT16_MAX = 32767;

/**
 * Encodes the header of a 16-bit mono PCM WAV file.
 * @param {number} sampleCount Number of samples that follow the header.
 * @returns {Uint8Array}
 */
export function encodeWavHeader(sampleCount) {
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const writeTag = (offset, tag) =>
    header.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the fmt chunk.
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeTag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Returns the number of complete samples in a WAV file of `sizeBytes`. */
export function countWavSamples(sizeBytes) {
  const dataBytes = Math.max(0, sizeBytes - WAV_HEADER_BYTES);
  return Math.floor(dataBytes / BYTES_PER_SAMPLE);
}

/**
 * @param {Float32Array} samples Values outside [-1, 1] are clamped.
 * @returns {Uint8Array} 16-bit PCM in the CPU's byte order, which is little-endian on all phones.
 */
export function encodePcm(samples) {
  const sampleCount = samples.length;
  const pcm = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    pcm[index] = (sample > 1 ? 1 : sample < -1 ? -1 : sample) * INT16_MAX;
  }
  return new Uint8Array(pcm.buffer);
}

/**
 * @param {Uint8Array} bytes 16-bit PCM, starting at an even `byteOffset`.
 * @returns {Float32Array}
 */
export function decodePcm(bytes) {
  const sampleCount = Math.floor(bytes.length / BYTES_PER_SAMPLE);
  const pcm = new Int16Array(bytes.buffer, bytes.byteOffset, sampleCount);
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = pcm[index] / INT16_MAX;
  }
  return samples;
}
