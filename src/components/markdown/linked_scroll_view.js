import {useCallback, useLayoutEffect, useRef} from 'react';
import {ScrollView} from 'react-native';

const statesByGroup = new WeakMap();

function getGroupState(group) {
  if (!statesByGroup.has(group)) {
    statesByGroup.set(group, {x: 0, views: new Set(), leader: null});
  }
  return statesByGroup.get(group);
}

/** Scrolls horizontally together with the others of `group`: the rows of one table or code block. */
export default function LinkedScrollView({group, ...props}) {
  const ref = useRef(null);
  const state = getGroupState(group);

  const offsetRef = useRef(0);

  // A recycled view may still have the offset of another group.
  const restoreOffset = useCallback(() => {
    if (offsetRef.current !== state.x) {
      ref.current?.scrollTo({x: state.x, animated: false});
    }
  }, [state]);

  useLayoutEffect(() => {
    const view = ref.current;
    state.views.add(view);
    restoreOffset();
    return () => {
      state.views.delete(view);
      state.leader = state.leader === view ? null : state.leader;
    };
  }, [state, restoreOffset]);

  // Only the touched view leads. The late scroll events of the others would make it jitter.
  function shareOffset({nativeEvent: {contentOffset}}) {
    offsetRef.current = contentOffset.x;
    const isLeader = (state.leader ?? ref.current) === ref.current;
    if (isLeader && contentOffset.x !== state.x) {
      state.x = contentOffset.x;
      state.views.forEach(view => {
        if (view !== ref.current) {
          view.scrollTo({x: state.x, animated: false});
        }
      });
    }
  }

  return (
    <ScrollView
      ref={ref}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onTouchStart={() => (state.leader = ref.current)}
      onScroll={shareOffset}
      onContentSizeChange={restoreOffset}
      {...props}
    />
  );
}
