import {View} from 'react-native';
import {createThemedStyles} from '../../theme/use_theme';
import Button from '../controls/button';
import Icon from '../icon';
import Text from '../text';

/**
 * Says what belongs in an empty area and what to do next.
 *
 * @param {{action?: {label: string, onPress: Function, variant?: string}, isCompact?: boolean}} props
 *   `isCompact` suits one section of a page.
 */
export default function EmptyState({icon, title, message, action, isCompact}) {
  const styles = useStyles();
  return (
    <View style={[styles.state, isCompact && styles.compact]}>
      {!isCompact && (
        <View style={styles.badge}>
          <Icon name={icon} size={28} color="accentText" />
        </View>
      )}
      <Text
        variant={isCompact ? 'body' : 'section'}
        weight="semibold"
        style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="summary" color="muted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  state: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 32,
    paddingVertical: 72,
  },
  compact: {paddingVertical: 16},
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: 20,
    height: 64,
    justifyContent: 'center',
    marginBottom: 10,
    width: 64,
  },
  text: {textAlign: 'center'},
  action: {marginTop: 12, minWidth: 128},
}));
