import {MenuView} from '@react-native-menu/menu';
import {cloneElement, useRef} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/use_theme';

function toMenuAction({title, isDestructive, isDisabled}, index) {
  return {
    id: String(index),
    title,
    attributes: {
      destructive: Boolean(isDestructive),
      disabled: Boolean(isDisabled),
    },
  };
}

/**
 * The platform's menu. With `opensOnLongPress`, `children` is one pressable.
 * It is given an `onLongPress`, without which it would report the release as a tap.
 */
export default function Menu({label, actions, opensOnLongPress, children}) {
  const {isDark} = useTheme();
  const menuRef = useRef(null);
  const menuProps = {
    actions: actions.map(toMenuAction),
    themeVariant: isDark ? 'dark' : 'light',
    onPressAction: ({nativeEvent}) =>
      actions[Number(nativeEvent.event)]?.onPress(),
  };

  if (!opensOnLongPress) {
    return (
      <MenuView {...menuProps}>
        <View accessible role="button" aria-label={label}>
          {children}
        </View>
      </MenuView>
    );
  }
  if (Platform.OS === 'ios') {
    return (
      <MenuView {...menuProps} shouldOpenOnLongPress>
        {cloneElement(children, {onLongPress: () => {}})}
      </MenuView>
    );
  }
  // Android's menu view intercepts the touches of its children, so it is only an anchor.
  return (
    <View>
      {cloneElement(children, {onLongPress: () => menuRef.current.show()})}
      <View aria-hidden style={styles.anchor}>
        <MenuView {...menuProps} ref={menuRef} style={styles.point} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    left: '50%',
    pointerEvents: 'none',
    position: 'absolute',
    top: '50%',
  },
  point: {height: 1, width: 1},
});
