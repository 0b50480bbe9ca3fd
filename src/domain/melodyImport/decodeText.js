import {TextDecoder} from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

// chardet takes 10 ms per kB on Hermes, so it gets a sample. Only non-ASCII bytes are informative.
const SAMPLE_BYTE_COUNT = 4096;
const SAMPLE_ALIGNMENT = 256;

function selectSample(bytes) {
  const firstNonAsciiIndex = bytes.findIndex(byte => byte > 0x7f);
  const index = Math.max(0, firstNonAsciiIndex);
  const start = index - (index % SAMPLE_ALIGNMENT);
  return bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
}

export const decodeText = bytes =>
  new TextDecoder(chardet.detect(selectSample(bytes))).decode(bytes);
