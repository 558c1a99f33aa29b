import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import Text from '../text';

/**
 * A one- or two-line row. It starts with `icon` or `leading`, and ends with
 * `value`, then `trailing` or, when it can be pressed, a chevron.
 */
export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  trailing,
  titleColor,
  onPress,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <Icon name={icon} size={18} color={iconColor} /> : leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="rowTitle" color={titleColor}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="meta" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="muted" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable {...touchableProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  body: {
    alignItems: 'center',
    columnGap: 12,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  // A value that would leave less than this, as with large text, moves below.
  text: {flexGrow: 1, width: '55%'},
  value: {maxWidth: '100%'},
});
