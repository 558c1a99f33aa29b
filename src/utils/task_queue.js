/** Returns a function that runs async tasks one at a time, in order, and settles as its task does. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
