/** Sample rate of every capture, recording and audio context. */
export const SAMPLE_RATE_HZ = 44100;

export function convertSamplesToMs(sampleCount) {
  return (sampleCount * 1000) / SAMPLE_RATE_HZ;
}

export function convertMsToSamples(durationMs) {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}
