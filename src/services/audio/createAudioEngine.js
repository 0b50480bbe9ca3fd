import {createTaskQueue} from '../async/createTaskQueue';
import {startCapture} from './startCapture';

// Deactivating suspends the context, which would otherwise resume in the middle of a fade.
const FADE_OUT_MS = 30;

/**
 * @typedef {'interruption' | 'routeChange' | 'background' | 'failure' | 'replaced'} StopReason
 *
 * @typedef {object} AudioRequest
 * @property {import('../serviceTypes').AudioMode} mode The microphone opens unless it is 'playback'.
 * @property {(samples: Float32Array) => void} [onSamples]
 * @property {(context: AudioContext) => void} [onStart] Called once sound can be scheduled.
 * @property {(reason: StopReason) => void} [onStop] Called at most once, and never after `close`.
 */

/**
 * The single owner of the audio session, the microphone and the keep-awake flag. One request is
 * served at a time: opening another stops the current one with the reason 'replaced'.
 * @param {import('../serviceTypes').Services} services
 * @returns {{open: (request: AudioRequest) => {close: () => void}}}
 */
export function createAudioEngine({
  appLifecycle,
  audioSession,
  keepAwake,
  microphone,
}) {
  // Native start and stop calls must not overlap.
  const enqueueTask = createTaskQueue();
  let currentRequest = null;
  let cleanupTasks = [];

  async function releaseResources() {
    const tasks = cleanupTasks;
    cleanupTasks = [];
    // A failed release must not prevent the others; the system may already have revoked it.
    await Promise.allSettled(tasks.map(async task => task()));
  }

  function endRequest(request, reason) {
    if (currentRequest !== request) {
      return;
    }
    currentRequest = null;
    enqueueTask(async () => {
      await releaseResources();
      if (currentRequest === null) {
        keepAwake.setEnabled(false);
        // Android stops timers in the background.
        if (appLifecycle.isForeground()) {
          await new Promise(resolve => setTimeout(resolve, FADE_OUT_MS));
        }
        await audioSession.deactivate();
      }
    }).catch(() => {});
    if (reason) {
      request.onStop?.(reason);
    }
  }

  async function acquireResources(request) {
    const isCurrent = () => currentRequest === request;
    const stopRequest = reason => endRequest(request, reason);
    if (!isCurrent()) {
      return;
    }
    keepAwake.setEnabled(true);
    cleanupTasks.push(
      audioSession.subscribe(stopRequest),
      appLifecycle.subscribe(
        isForeground => isForeground || stopRequest('background'),
      ),
    );
    const context = await audioSession.activate(request.mode);
    if (isCurrent() && request.mode !== 'playback') {
      const stopCapture = await startCapture(microphone, {
        onSamples: samples => isCurrent() && request.onSamples(samples),
        onFailure: () => stopRequest('failure'),
      });
      cleanupTasks.push(stopCapture);
    }
    if (isCurrent()) {
      request.onStart?.(context);
    }
  }

  return {
    open(options) {
      const request = {...options};
      if (currentRequest) {
        endRequest(currentRequest, 'replaced');
      }
      currentRequest = request;
      enqueueTask(() => acquireResources(request)).catch(() =>
        endRequest(request, 'failure'),
      );
      return {close: () => endRequest(request)};
    },
  };
}
