import {useEffect, useMemo, useReducer} from 'react';

const STEP_DURATION_MS = 16;
const PUBLISH_INTERVAL_MS = 150;

function advanceTask(task, minimumCount = 0) {
  const deadline = Date.now() + STEP_DURATION_MS;
  do {
    const {value, done} = task.iterator.next();
    task.isComplete = done;
    if (!done) {
      task.items.push(value);
    }
  } while (
    !task.isComplete &&
    (task.items.length < minimumCount || Date.now() < deadline)
  );
}

function publishItems(task) {
  task.snapshot = {items: [...task.items], isComplete: task.isComplete};
  task.publishedAt = Date.now();
}

/**
 * Collects the values of an iterator in short steps, so that input and drawing go on.
 *
 * @param {() => Iterator} createIterator Memoized; a new function starts over.
 * @param {number} minimumCount The first render has this many items, if they exist.
 * @returns {{items: Array, isComplete: boolean}}
 */
export function useIncrementalItems(createIterator, minimumCount) {
  const [, rerender] = useReducer(count => count + 1, 0);
  const task = useMemo(() => {
    const newTask = {iterator: createIterator(), items: []};
    advanceTask(newTask, minimumCount);
    publishItems(newTask);
    return newTask;
  }, [createIterator, minimumCount]);

  useEffect(() => {
    let timer;
    function scheduleStep() {
      timer = task.isComplete ? undefined : setTimeout(runStep);
    }
    function runStep() {
      advanceTask(task);
      const isDue = Date.now() - task.publishedAt > PUBLISH_INTERVAL_MS;
      if (task.isComplete || isDue) {
        publishItems(task);
        rerender();
      }
      scheduleStep();
    }
    scheduleStep();
    return () => clearTimeout(timer);
  }, [task]);

  return task.snapshot;
}
