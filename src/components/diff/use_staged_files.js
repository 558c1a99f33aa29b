import {useEffect, useMemo, useState} from 'react';

const FIRST_STAGE_LENGTH = 10000;
const STAGE_LENGTH = 200000;

function findStageEnd(files, startIndex, maxLength) {
  let endIndex = startIndex;
  for (let length = 0; endIndex < files.length && length < maxLength;) {
    length += files[endIndex].patch?.length ?? 0;
    endIndex += 1;
  }
  return endIndex;
}

/**
 * Returns a growing start of `files`, so that no one task parses and lays out every patch.
 * It starts empty, because the first task mounts the screen around the diff.
 */
export function useStagedFiles(files) {
  const [stagedCount, setStagedCount] = useState(0);
  useEffect(() => {
    if (stagedCount >= files.length) {
      return undefined;
    }
    const length = stagedCount === 0 ? FIRST_STAGE_LENGTH : STAGE_LENGTH;
    const frame = requestAnimationFrame(() =>
      setStagedCount(findStageEnd(files, stagedCount, length)),
    );
    return () => cancelAnimationFrame(frame);
  }, [files, stagedCount]);
  return useMemo(() => files.slice(0, stagedCount), [files, stagedCount]);
}
