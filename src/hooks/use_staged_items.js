import {useEffect, useMemo, useState} from 'react';

/**
 * Returns a leading part of `items` that grows by `stepSize` after each render, so that
 * mounting is spread over several tasks. After `stepCount` steps it returns them all.
 */
export function useStagedItems(items, {stepSize, stepCount = Infinity}) {
  const [stepIndex, setStepIndex] = useState(0);
  const count = stepIndex < stepCount ? (stepIndex + 1) * stepSize : Infinity;
  const hasMore = count < items.length;

  useEffect(() => {
    const timer = hasMore && setTimeout(() => setStepIndex(stepIndex + 1));
    return () => clearTimeout(timer);
  }, [hasMore, stepIndex]);

  return useMemo(
    () => (hasMore ? items.slice(0, count) : items),
    [items, count, hasMore],
  );
}
