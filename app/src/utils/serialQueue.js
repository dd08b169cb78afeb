/** Returns `enqueueTask(task)`, which runs async tasks one at a time and returns each result. */
export function createSerialQueue() {
  let previousTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = previousTask.then(task);
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
