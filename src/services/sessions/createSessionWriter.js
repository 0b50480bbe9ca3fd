import {convertMsToSamples} from '../../domain/audio/audioFormat';
import {encodePcm} from '../../domain/audio/wav';
import {encodeFrames} from '../../domain/pitch/pitchFrame';
import {createTaskQueue} from '../async/createTaskQueue';
import {getAudioPath, getFramesPath} from './sessionFiles';

// A kill loses at most this much. A larger batch would also block the thread for longer.
const BATCH_SAMPLE_COUNT = convertMsToSamples(500);

/**
 * Appends a session's audio and frames to its files in batches, so that memory use is constant.
 * @param {import('../serviceTypes').Files} files
 * @param {string} sessionId
 * @param {() => void} onError Called at the first failed write. Nothing is written after it.
 */
export function createSessionWriter(files, sessionId, onError) {
  const enqueueTask = createTaskQueue();
  let chunks = [];
  let frames = [];
  let sampleCount = 0;
  let hasFailed = false;

  function joinChunks() {
    const samples = new Float32Array(sampleCount);
    let offset = 0;
    for (const chunk of chunks) {
      samples.set(chunk, offset);
      offset += chunk.length;
    }
    return samples;
  }

  function writeBatch() {
    const frameBytes = encodeFrames(frames);
    const audioBytes = encodePcm(joinChunks());
    chunks = [];
    frames = [];
    sampleCount = 0;

    return enqueueTask(async () => {
      if (!hasFailed && audioBytes.length > 0) {
        // Frames go first, so that stored audio always has its curve.
        await files.appendBytes(getFramesPath(sessionId), frameBytes);
        await files.appendBytes(getAudioPath(sessionId), audioBytes);
      }
    }).catch(() => {
      hasFailed = true;
      onError();
    });
  }

  return {
    append(samples, newFrames) {
      chunks.push(samples);
      frames.push(...newFrames);
      sampleCount += samples.length;
      if (sampleCount >= BATCH_SAMPLE_COUNT) {
        writeBatch();
      }
    },
    /** Writes the remainder. Resolves when every write has finished or failed. */
    close: writeBatch,
  };
}
