import FFT from 'fft.js';
import {SAMPLE_RATE_HZ} from '../audio/audioFormat';

/** The nominal centres of the 31 third-octave bands. */
export const BAND_CENTERS_HZ = [
  20, 25, 31.5, 40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630,
  800, 1000, 1250, 1600, 2000, 2500, 3150, 4000, 5000, 6300, 8000, 10000, 12500,
  16000, 20000,
];

// The smallest power of two at which every band holds a bin.
const FFT_SIZE = 8192;
const REFERENCE_HZ = 1000;
const REFERENCE_BAND_INDEX = BAND_CENTERS_HZ.indexOf(REFERENCE_HZ);
const HANN_MEAN_SQUARE = 3 / 8;
// Makes the sum over the one-sided spectrum equal to the signal's mean square.
const POWER_SCALE = 2 / (FFT_SIZE ** 2 * HANN_MEAN_SQUARE);

/** Returns the first bin at or above the lower edge of a band. There are ten bands per decade. */
function getFirstBin(bandIndex) {
  const edgeHz =
    REFERENCE_HZ * 10 ** ((bandIndex - REFERENCE_BAND_INDEX - 0.5) / 10);
  return Math.min(
    FFT_SIZE / 2,
    Math.ceil((edgeHz * FFT_SIZE) / SAMPLE_RATE_HZ),
  );
}

function sumBinPowers(spectrum, startBin, endBin) {
  let power = 0;
  for (let bin = startBin; bin < endBin; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    power += real * real + imaginary * imaginary;
  }
  return power * POWER_SCALE;
}

/**
 * @returns {(samples: Float32Array) => number[]} Takes at most 8192 new samples and returns the mean
 *   square in each band of BAND_CENTERS_HZ, over the last 8192 samples.
 */
export function createSpectrumAnalyzer() {
  const fft = new FFT(FFT_SIZE);
  const hannWindow = Float32Array.from(
    {length: FFT_SIZE},
    (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 2,
  );
  const recentSamples = new Float32Array(FFT_SIZE);
  const windowedSamples = new Array(FFT_SIZE).fill(0);
  const spectrum = fft.createComplexArray();

  return function computeBandPowers(samples) {
    recentSamples.copyWithin(0, samples.length);
    recentSamples.set(samples, FFT_SIZE - samples.length);
    for (let index = 0; index < FFT_SIZE; index++) {
      windowedSamples[index] = recentSamples[index] * hannWindow[index];
    }
    fft.realTransform(spectrum, windowedSamples);
    return BAND_CENTERS_HZ.map((_, bandIndex) =>
      sumBinPowers(
        spectrum,
        getFirstBin(bandIndex),
        getFirstBin(bandIndex + 1),
      ),
    );
  };
}
