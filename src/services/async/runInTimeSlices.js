const TIME_SLICE_MS = 30;

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Runs a generator in short slices, between which the UI can render and handle touches.
 * @template T
 * @param {Generator<number, T>} task Yields its progress.
 * @param {{signal: AbortSignal, onProgress: (progress: number) => void}} options
 * @returns {Promise<T | null>} Null if `signal` was aborted first.
 */
export async function runInTimeSlices(task, {signal, onProgress}) {
  await yieldToEventLoop();
  while (!signal.aborted) {
    const deadlineMs = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadlineMs) {
      step = task.next();
    }
    if (step.done) {
      return step.value;
    }
    onProgress(step.value);
    await yieldToEventLoop();
  }
  return null;
}
