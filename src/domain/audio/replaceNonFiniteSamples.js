/** Replaces NaN and infinite samples with 0 in place, since they would persist in filter state. */
export function replaceNonFiniteSamples(samples) {
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    // The product is 0 for a finite sample and NaN otherwise; a call per sample is slow on Hermes.
    if (samples[index] * 0 !== 0) {
      samples[index] = 0;
    }
  }
}
