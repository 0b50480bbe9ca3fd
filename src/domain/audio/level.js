/** Returns the sum of squares of `samples`. */
export function computeEnergy(samples) {
  const sampleCount = samples.length;
  let energy = 0;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return energy;
}

/** Converts a mean square to dBFS. Zero power gives -Infinity. */
export function convertPowerToDb(power) {
  return 10 * Math.log10(power);
}

/** Returns the RMS level of `samples` in dBFS, or -Infinity if they are empty or all zero. */
export function computeLevelDb(samples) {
  return convertPowerToDb(computeEnergy(samples) / (samples.length || 1));
}
