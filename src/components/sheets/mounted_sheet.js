import {useNavigation} from '@react-navigation/native';
import {useEffect, useLayoutEffect, useReducer, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import IconButton from '../controls/icon_button';
import Text from '../text';
import {SheetScrollView} from './scrollables';

export default function MountedSheet({
  isOpen,
  onClose,
  title,
  hasOwnList,
  footer,
  children,
}) {
  const styles = useStyles();
  const sheetRef = useRef(null);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // ActionSheet positions itself only when its own layout changes, so each new
  // size of the window, as after a rotation, changes the padding by one point.
  const [paddingTop, togglePadding] = useReducer(padding => 1 - padding, 0);
  // After a swipe, ActionSheet calls the `onClose` of its first render.
  const latestOnClose = useRef(onClose);

  useLayoutEffect(() => {
    latestOnClose.current = onClose;
  });

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.show();
      return navigation.addListener('blur', () => sheetRef.current?.hide());
    }
    if (sheetRef.current.isOpen()) {
      sheetRef.current.hide();
    }
    return undefined;
  }, [isOpen, navigation]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      onClose={() => latestOnClose.current()}
      defaultOverlayOpacity={0.45}
      backdropProps={{accessible: false}}
      ExtraOverlayComponent={
        <View
          style={[StyleSheet.absoluteFill, styles.overlay]}
          onLayout={togglePadding}
        />
      }
      containerStyle={[
        styles.sheet,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}
      indicatorStyle={styles.indicator}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={() => sheetRef.current.hide()}
        // A Form around the sheet must not scroll to the sheet's fields.
        onFocus={event => event.stopPropagation()}
        style={[styles.body, {paddingTop}]}>
        <View style={styles.header}>
          <Text variant="section" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="x"
            label="Close"
            color="muted"
            onPress={() => sheetRef.current.hide()}
          />
        </View>
        {hasOwnList ? (
          children
        ) : (
          <SheetScrollView
            style={styles.body}
            contentContainerStyle={styles.content}>
            {children}
          </SheetScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    backgroundColor: colors.bar,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  overlay: {pointerEvents: 'none'},
  indicator: {backgroundColor: colors.border, height: 4, width: 36},
  body: {flexShrink: 1},
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
  title: {flex: 1},
  content: {gap: 16, padding: GUTTER, paddingTop: 8},
  footer: {gap: 8, paddingBottom: 16, paddingHorizontal: GUTTER, paddingTop: 8},
}));
