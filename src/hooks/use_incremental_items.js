import {useEffect, useMemo, useReducer} from 'react';

const STEP_DURATION_MS = 16;
const PUBLISH_INTERVAL_MS = 150;
const DRAW_DELAY_MS = 32;

function readItems(task, shouldContinue) {
  while (!task.isComplete && shouldContinue()) {
    const {value, done} = task.iterator.next();
    task.isComplete = done;
    if (!done) {
      task.items.push(value);
    }
  }
}

function publishItems(task) {
  task.snapshot = {items: [...task.items], isComplete: task.isComplete};
  task.publishedAt = task.items.length > 0 ? Date.now() : 0;
}

/**
 * Collects the values of an iterator in short steps, so that input and drawing go on.
 * An error in a step is thrown during render, where the screen's error boundary contains it.
 *
 * @param {() => Iterator} createIterator Memoized; a new function starts over.
 * @param {number} initialCount The first render has this many items, if they exist.
 * @returns {{items: Array, isComplete: boolean}}
 */
export function useIncrementalItems(createIterator, initialCount) {
  const [, rerender] = useReducer(count => count + 1, 0);
  const task = useMemo(() => {
    const newTask = {iterator: createIterator(), items: [], isComplete: false};
    readItems(newTask, () => newTask.items.length < initialCount);
    publishItems(newTask);
    return newTask;
  }, [createIterator, initialCount]);

  const {snapshot} = task;

  // The steps pause from each publication until it is drawn.
  useEffect(() => {
    let timer;
    function runStep() {
      const deadline = Date.now() + STEP_DURATION_MS;
      try {
        readItems(task, () => Date.now() < deadline);
      } catch (error) {
        Object.assign(task, {error, isComplete: true});
      }
      const isDue = Date.now() - task.publishedAt > PUBLISH_INTERVAL_MS;
      if (task.isComplete || isDue) {
        publishItems(task);
        rerender();
      } else {
        timer = setTimeout(runStep);
      }
    }
    if (!task.isComplete) {
      timer = setTimeout(
        runStep,
        snapshot.items.length > 0 ? DRAW_DELAY_MS : 0,
      );
    }
    return () => clearTimeout(timer);
  }, [task, snapshot]);

  if (task.error) {
    throw task.error;
  }
  return snapshot;
}
