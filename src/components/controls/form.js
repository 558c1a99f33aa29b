import {ScrollView, StyleSheet, View} from 'react-native';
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
  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}>
        {children}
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
