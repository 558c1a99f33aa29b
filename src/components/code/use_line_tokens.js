import {useCallback} from 'react';
import {useIncrementalItems} from '../../hooks/use_incremental_items';
import {generateLineTokens} from '../../utils/code/highlighter';

const FIRST_SCREEN_LINE_COUNT = 60;

/** Returns the tokens of each of the memoized `lines`. The array grows as slices are highlighted. */
export function useLineTokens(lines, language) {
  const createIterator = useCallback(
    () => generateLineTokens(lines, language),
    [lines, language],
  );
  return useIncrementalItems(createIterator, FIRST_SCREEN_LINE_COUNT).items;
}
