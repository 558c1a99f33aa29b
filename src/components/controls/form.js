import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useFocusedFieldScroll} from '../../hooks/use_focused_field_scroll';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

/** A bar of actions fixed to the bottom of a screen, above the keyboard. */
export function ActionBar({children, style}) {
  const styles = useStyles();
  return <View style={[styles.actionBar, style]}>{children}</View>;
}

/** Scrolling fields, with `footer` (the submit button and its error) always in view. */
export default function Form({footer, children, scrollRef}) {
  const styles = useStyles();
  const ownRef = useRef(null);
  const ref = scrollRef ?? ownRef;
  const {scrollProps, contentProps} = useFocusedFieldScroll(ref);
  return (
    <>
      <ScrollView
        {...scrollProps}
        ref={ref}
        keyboardShouldPersistTaps="handled">
        <View {...contentProps} style={styles.fields}>
          {children}
        </View>
      </ScrollView>
      {footer && <ActionBar>{footer}</ActionBar>}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  fields: {gap: 16, padding: GUTTER},
  actionBar: {
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
}));
