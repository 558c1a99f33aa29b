import {useEffect, useMemo, useState} from 'react';

const FIRST_STAGE_LENGTH = 10000;
const STAGE_LENGTH = 400000;

function findStageEnd(files, startIndex, maxLength) {
  let endIndex = startIndex;
  for (let length = 0; endIndex < files.length && length < maxLength;) {
    length += files[endIndex].patch?.length ?? 0;
    endIndex += 1;
  }
  return endIndex;
}

/** Returns a growing start of `files`, so that no one task parses and lays out every patch. */
export function useStagedFiles(files) {
  const [stagedCount, setStagedCount] = useState(0);
  const fileCount = Math.max(
    stagedCount,
    findStageEnd(files, 0, FIRST_STAGE_LENGTH),
  );
  useEffect(() => {
    if (fileCount >= files.length) {
      // Remembered, so that a reload with longer patches does not shorten the list.
      setStagedCount(fileCount);
      return undefined;
    }
    const frame = requestAnimationFrame(() =>
      setStagedCount(findStageEnd(files, fileCount, STAGE_LENGTH)),
    );
    return () => cancelAnimationFrame(frame);
  }, [files, fileCount]);
  return useMemo(() => files.slice(0, fileCount), [files, fileCount]);
}
