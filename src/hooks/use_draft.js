import {useEffect} from 'react';
import {useStore} from './use_store';

/**
 * Like `useState`, for JSON input that survives Back, a failure and a restart.
 * The calling component must be an `observer`.
 */
export function useDraft(key, initialValue) {
  const {drafts} = useStore();
  const savedValue = drafts.getDraft(key);

  useEffect(
    () => () => {
      drafts.flush();
    },
    [drafts],
  );

  return {
    value: savedValue ?? initialValue,
    hasDraft: savedValue !== undefined,
    setValue: value => drafts.setDraft(key, value),
    clear: () => drafts.clearDraft(key),
    /** Clears the draft unless it was edited after this render. */
    clearIfUnchanged: () => {
      if (drafts.getDraft(key) === savedValue) {
        drafts.clearDraft(key);
      }
    },
  };
}
