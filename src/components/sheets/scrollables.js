/**
 * The scrolling views for a Sheet's content. ActionSheet's own pass
 * `simultaneousHandlers` to Gesture Handler 3's components, which ignore it, so
 * the sheet's pan gesture would take every drag. The legacy components accept it.
 */
import {useImperativeHandle} from 'react';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyFlatList, LegacyScrollView} from 'react-native-gesture-handler';

function useSheetScrollProps({ref, onScroll, onLayout, ...props}) {
  const handlers = useScrollHandlers();
  useImperativeHandle(ref, () => handlers.ref.current);
  return {
    ...props,
    ...handlers,
    bounces: false,
    keyboardShouldPersistTaps: 'handled',
    onScroll: event => {
      handlers.onScroll(event);
      onScroll?.(event);
    },
    onLayout: event => {
      handlers.onLayout();
      onLayout?.(event);
    },
  };
}

export function SheetScrollView(props) {
  return <LegacyScrollView {...useSheetScrollProps(props)} />;
}

export function SheetFlatList(props) {
  return <LegacyFlatList {...useSheetScrollProps(props)} />;
}
