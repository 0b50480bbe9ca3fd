/**
 * Runs asynchronous tasks one at a time, in order. A rejected task does not block later ones.
 * @returns {<T>(task: () => Promise<T>) => Promise<T>}
 */
export function createTaskQueue() {
  let tail = Promise.resolve();

  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
