import {
  convertMsToSamples,
  convertSamplesToMs,
  SAMPLE_RATE_HZ,
} from '../../domain/audio/audioFormat';
import {createSourcePool} from '../audio/createSourcePool';
import {readSamples} from './recordingAudio';

const TICK_INTERVAL_MS = 70;
const BUFFER_SAMPLE_COUNT = convertMsToSamples(500);
const LOOK_AHEAD_SAMPLE_COUNT = convertMsToSamples(1500);
const START_DELAY_SAMPLE_COUNT = convertMsToSamples(40);

/**
 * Streams part of a recording from its file as consecutive short buffers.
 * @param {AudioContext} context
 * @param {import('../serviceTypes').Files} files
 * @param {object} options
 * @param {string} options.filePath
 * @param {number} options.startMs
 * @param {number} options.endMs At most the recording's duration.
 * @param {(positionMs: number) => void} options.onPosition
 * @param {() => void} options.onEnd Must call the stop function, as must `onError`.
 * @param {(error: Error) => void} options.onError
 * @returns {() => void} The function that stops playback.
 */
export function startRecordingPlayback(
  context,
  files,
  {filePath, startMs, endMs, onPosition, onEnd, onError},
) {
  const pool = createSourcePool(context);
  const startSample = convertMsToSamples(startMs);
  const endSample = convertMsToSamples(endMs);
  const getContextSample = () =>
    Math.round(context.currentTime * SAMPLE_RATE_HZ);
  // The context sample at which the file's sample 0 is due. Whole samples make buffers join exactly.
  let originSample = null;
  let nextSample = startSample;
  let isReading = false;
  let isStopped = false;

  function getPositionSample() {
    return originSample === null
      ? startSample
      : Math.min(
          nextSample,
          Math.max(startSample, getContextSample() - originSample),
        );
  }

  function scheduleBuffer(samples) {
    // The first buffer, or one that was read too late, sets the origin.
    if (
      originSample === null ||
      originSample + nextSample < getContextSample()
    ) {
      originSample = getContextSample() + START_DELAY_SAMPLE_COUNT - nextSample;
    }
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
    buffer.getChannelData(0).set(samples);
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(pool.output);
    const startS = (originSample + nextSample) / SAMPLE_RATE_HZ;
    nextSample += samples.length;
    pool.play(source, startS, (originSample + nextSample + 1) / SAMPLE_RATE_HZ);
  }

  async function fillQueue() {
    isReading = true;
    while (
      nextSample <
      Math.min(endSample, getPositionSample() + LOOK_AHEAD_SAMPLE_COUNT)
    ) {
      const sampleCount = Math.min(BUFFER_SAMPLE_COUNT, endSample - nextSample);
      const samples = await readSamples(
        files,
        filePath,
        nextSample,
        sampleCount,
      );
      if (isStopped) {
        return;
      }
      scheduleBuffer(samples);
    }
    isReading = false;
  }

  function handleTick() {
    if (!isReading) {
      fillQueue().catch(error => isStopped || onError(error));
    }
    onPosition(convertSamplesToMs(getPositionSample()));
    if (getPositionSample() >= endSample) {
      onEnd();
    }
  }

  const intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
  handleTick();

  return function stopPlayback() {
    isStopped = true;
    clearInterval(intervalId);
    pool.stopAll();
  };
}
