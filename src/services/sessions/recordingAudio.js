import {convertMsToSamples} from '../../domain/audio/audioFormat';
import {computeLevelDb} from '../../domain/audio/level';
import {
  BYTES_PER_SAMPLE,
  decodePcm,
  WAV_HEADER_BYTES,
} from '../../domain/audio/wav';

const OVERVIEW_BAR_COUNT = 44;
const OVERVIEW_WINDOW_MS = 80;

/** Reads `sampleCount` samples of a recording. `startSample` must be inside the file. */
export async function readSamples(files, filePath, startSample, sampleCount) {
  const bytes = await files.readBytes(filePath, {
    position: WAV_HEADER_BYTES + startSample * BYTES_PER_SAMPLE,
    length: sampleCount * BYTES_PER_SAMPLE,
  });
  return decodePcm(bytes);
}

/**
 * Measures evenly spaced windows of a recording, so that the cost does not depend on its length.
 * @returns {Promise<number[]>} Levels in dBFS.
 */
export function readOverviewLevels(files, {filePath, durationMs}) {
  const measureBar = async (_, index) => {
    const startSample = convertMsToSamples(
      ((index + 0.5) * durationMs) / OVERVIEW_BAR_COUNT,
    );
    const sampleCount = convertMsToSamples(OVERVIEW_WINDOW_MS);
    return computeLevelDb(
      await readSamples(files, filePath, startSample, sampleCount),
    );
  };
  return Promise.all(Array.from({length: OVERVIEW_BAR_COUNT}, measureBar));
}
