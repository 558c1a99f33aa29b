import {StyleSheet, View} from 'react-native';
import {useStore} from '../../hooks/use_store';
import {TARGET_SIZE} from '../../theme/tokens';
import Icon from '../icon';

/**
 * The platform's menu. Its trigger is `children`, or else a "more" icon.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {({title: string, onPress: Function, isDestructive?: boolean, isDisabled?: boolean} | false)[]} props.actions
 *   Falsy entries are left out.
 * @param {boolean} [props.opensOnLongPress]
 */
export default function ActionMenu({
  label,
  actions,
  opensOnLongPress = false,
  color = 'muted',
  children,
}) {
  const {Menu} = useStore().services;
  return (
    <Menu
      label={label}
      actions={actions.filter(Boolean)}
      opensOnLongPress={opensOnLongPress}>
      {children ?? (
        <View style={styles.trigger}>
          <Icon name="kebab-horizontal" size={18} color={color} />
        </View>
      )}
    </Menu>
  );
}

const styles = StyleSheet.create({
  trigger: {
    alignItems: 'center',
    height: TARGET_SIZE,
    justifyContent: 'center',
    width: TARGET_SIZE,
  },
});
