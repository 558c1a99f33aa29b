import {useRef} from 'react';

// Leaves room for the hint or error below a field.
const FIELD_MARGIN = 32;

/**
 * Keeps the focused field in view when the keyboard shrinks a ScrollView, which
 * iOS does not do. `contentProps` go to the one View inside the ScrollView.
 */
export function useFocusedFieldScroll(scrollRef) {
  const contentRef = useRef(null);
  const focusedField = useRef(null);
  const scrollOffset = useRef(0);

  function revealFocusedField({nativeEvent: {layout}}) {
    focusedField.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + FIELD_MARGIN - layout.height);
        if (y > scrollOffset.current) {
          scrollRef.current?.scrollTo({y});
        }
      },
    );
  }

  return {
    scrollProps: {
      onLayout: revealFocusedField,
      onScroll: ({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      },
      scrollEventThrottle: 16,
    },
    contentProps: {
      ref: contentRef,
      collapsable: false,
      onFocus: ({target}) => {
        focusedField.current = target?.measureLayout ? target : null;
      },
      onBlur: () => {
        focusedField.current = null;
      },
    },
  };
}
