/**
 * Runs a generator without a pause and returns its result.
 * @template T
 * @param {Generator<unknown, T>} task
 * @returns {T}
 */
export function runToCompletion(task) {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
