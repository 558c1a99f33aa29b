import {useEffect, useState} from 'react';
import {useStore} from '../../hooks/use_store';
import {normalizeAnchor} from '../../utils/markdown/links';

const TOP_ANCHORS = ['', 'top', 'readme'];
// FlashList holds its first visible row still, so the row above must be wholly out of view.
const VIEW_OFFSET = 1;

/** FlashList ignores size changes during a jump, such as an image loading, so this corrects for them. */
async function scrollToRow(list, index) {
  await list.scrollToIndex({index, viewOffset: VIEW_OFFSET, animated: false});
  const layout = list.getLayout(index);
  if (layout) {
    const offset = list.getFirstItemOffset() + layout.y + VIEW_OFFSET;
    list.scrollToOffset({offset, animated: false});
  }
}

/**
 * Scrolls the list to `anchor`, and returns a function that scrolls to another.
 * The target may not be parsed yet, or may be inside a closed `details`.
 */
export function useAnchorScroll({
  listRef,
  anchor,
  canScroll,
  parsedDocument: {rows, isComplete},
  visibleRows,
  folds,
}) {
  const {messages} = useStore();
  const [pendingAnchor, setPendingAnchor] = useState(null);

  useEffect(() => setPendingAnchor(anchor ?? null), [anchor]);

  useEffect(() => {
    if (pendingAnchor === null || !canScroll) {
      return;
    }
    const name = normalizeAnchor(pendingAnchor);
    const target = rows.find(row => row.anchors.includes(name));
    if (target && !visibleRows.includes(target)) {
      folds.setFoldsOpen(target.folds, true);
    } else if (target || isComplete) {
      setPendingAnchor(null);
      if (target || TOP_ANCHORS.includes(name)) {
        scrollToRow(listRef.current, target ? visibleRows.indexOf(target) : 0);
      } else {
        messages.showToast({text: 'This document has no such section'});
      }
    }
  }, [
    pendingAnchor,
    canScroll,
    listRef,
    rows,
    visibleRows,
    isComplete,
    folds,
    messages,
  ]);

  return setPendingAnchor;
}
