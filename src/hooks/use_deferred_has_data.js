import {useDeferredValue} from 'react';

/**
 * Returns `resource.hasData`, which turns true only in a later, interruptible render. Reading a
 * large response and drawing it are then separate short tasks. The caller must be an `observer`.
 */
export function useDeferredHasData(resource) {
  return useDeferredValue(resource.hasData) && resource.hasData;
}
