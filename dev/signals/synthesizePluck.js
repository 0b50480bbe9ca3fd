import {
  convertMsToSamples,
  SAMPLE_RATE_HZ,
} from '../../src/domain/audio/audioFormat';

const STRING_HARMONICS = [1, 0.8, 0.5, 0.35, 0.2, 0.12];

/**
 * Synthesizes a plucked string as a sum of exponentially decaying partials.
 * @param {object} options
 * @param {number} options.hz The frequency of the first partial.
 * @param {number} options.durationMs
 * @param {number} [options.amplitude]
 * @param {number[]} [options.harmonics] Relative amplitudes, starting with the fundamental.
 * @param {number} [options.inharmonicity] The stiffness coefficient B: partial n is at n √(1 + B n²).
 * @param {(order: number) => number} [options.getDecayDbPerS] Takes a partial's order, from 1.
 * @returns {Float32Array}
 */
export function synthesizePluck({
  hz,
  durationMs,
  amplitude = 0.15,
  harmonics = STRING_HARMONICS,
  inharmonicity = 0,
  getDecayDbPerS = order => 5 + 2 * order,
}) {
  const sampleCount = convertMsToSamples(durationMs);
  const samples = new Float32Array(sampleCount);
  harmonics.forEach((relativeAmplitude, harmonicIndex) => {
    const order = harmonicIndex + 1;
    const stretch = Math.sqrt(
      (1 + inharmonicity * order * order) / (1 + inharmonicity),
    );
    const phaseStep = (2 * Math.PI * hz * order * stretch) / SAMPLE_RATE_HZ;
    const gainStep = 10 ** (-getDecayDbPerS(order) / 20 / SAMPLE_RATE_HZ);
    let gain = amplitude * relativeAmplitude;
    for (let index = 0; index < sampleCount; index++) {
      samples[index] += gain * Math.sin(phaseStep * index);
      gain *= gainStep;
    }
  });
  return samples;
}
