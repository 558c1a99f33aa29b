import {useCallback, useMemo, useState} from 'react';
import {useIncrementalItems} from '../../hooks/use_incremental_items';
import {useStore} from '../../hooks/use_store';
import {generateDocumentRows} from '../../utils/markdown/document_rows';

const FIRST_SCREEN_ROW_COUNT = 20;
// A longer text is parsed only after the first render, which then stays short.
const MAX_EAGER_LENGTH = 20000;

/** Parses a document incrementally. Returns its `rows` so far, `isComplete` and the full `context`. */
export function useDocumentRows({source, html, context = {}, isComment}) {
  const webUrl = useStore().config.githubWebUrl;
  const {repoFullName, ref, path, url} = context;
  const fullContext = useMemo(
    () => ({webUrl, repoFullName, ref, path, url, isComment}),
    [webUrl, repoFullName, ref, path, url, isComment],
  );
  const createIterator = useCallback(
    () => generateDocumentRows({source, html}, fullContext),
    [source, html, fullContext],
  );
  const {items, isComplete} = useIncrementalItems(
    createIterator,
    (html ?? source)?.length > MAX_EAGER_LENGTH ? 0 : FIRST_SCREEN_ROW_COUNT,
  );
  return {rows: items, isComplete, context: fullContext};
}

/** Returns which `details` elements are open, and functions that change that. */
export function useFolds() {
  const [openStates, setOpenStates] = useState(() => new Map());
  return useMemo(
    () => ({
      isFoldOpen: fold => openStates.get(fold) ?? fold.isOpen,
      setFoldsOpen: (folds, isOpen) =>
        setOpenStates(
          new Map([...openStates, ...folds.map(fold => [fold, isOpen])]),
        ),
    }),
    [openStates],
  );
}
