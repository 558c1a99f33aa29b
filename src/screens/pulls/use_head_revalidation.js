import {useEffect, useRef} from 'react';

/** Reloads `resource` when `headSha` changes, as it can during a poll. */
export function useHeadRevalidation(resource, headSha) {
  const loadedSha = useRef(headSha);
  useEffect(() => {
    if (loadedSha.current !== headSha) {
      loadedSha.current = headSha;
      resource.load();
    }
  }, [resource, headSha]);
}
