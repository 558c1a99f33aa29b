import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

/** A `commentId` that stands for the last row of the timeline. */
export const LATEST_ITEM = 'latest';

function findTargetIndex(commentId, items, timeline) {
  if (commentId === LATEST_ITEM) {
    return timeline.hasMore ? -1 : items.length - 1;
  }
  return items.findIndex(item => item.comment?.id === commentId);
}

/**
 * Loads pages until the route's `commentId` is among `items`, scrolls to it, and
 * clears the param. The calling component must be an `observer`.
 */
export function useTimelineScroll(items, timeline, showsItems) {
  const navigation = useNavigation();
  const commentId = useRoute().params?.commentId;
  const listRef = useRef(null);
  const [highlightedId, setHighlightedId] = useState(null);
  const [isListReady, setIsListReady] = useState(false);
  const canScroll = isListReady && showsItems;
  const index = commentId ? findTargetIndex(commentId, items, timeline) : -1;
  const needsNextPage =
    Boolean(commentId) &&
    index < 0 &&
    timeline.hasMore &&
    !timeline.isFetching &&
    !timeline.error;

  useEffect(() => {
    if (needsNextPage) {
      timeline.loadMore();
    }
  }, [timeline, needsNextPage, items]);

  useEffect(() => {
    if (index >= 0 && canScroll) {
      listRef.current.scrollToIndex({index, animated: false, viewOffset: -12});
      setHighlightedId(commentId);
      navigation.setParams({commentId: undefined});
    }
  }, [navigation, commentId, index, canScroll]);

  return {listRef, highlightedId, onLoad: () => setIsListReady(true)};
}
