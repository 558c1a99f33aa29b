import {useDeferredValue, useMemo, useState} from 'react';
import {findMatches, splitLines} from '../../utils/code/lines';

/** Returns the find state of `text`, to pass as `find` to both FindBar and CodeView. */
export function useCodeFind(text, initialQuery = '') {
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => (deferredQuery ? findMatches(splitLines(text), deferredQuery) : []),
    [text, deferredQuery],
  );
  const [selection, setSelection] = useState({});
  const matchIndex = selection.matches === matches ? selection.index : 0;

  function moveSelection(step) {
    if (matches.length > 0) {
      const index = (matchIndex + step + matches.length) % matches.length;
      setSelection({matches, index});
    }
  }

  return {
    query,
    setQuery,
    matches,
    matchIndex,
    selectNext: () => moveSelection(1),
    selectPrevious: () => moveSelection(-1),
  };
}
