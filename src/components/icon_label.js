import {StyleSheet, View} from 'react-native';
import Icon from './icon';
import Text from './text';

/** A small muted fact: an icon and its text. */
export default function IconLabel({icon, iconColor, children}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={iconColor} />
      <Text variant="meta" color="muted" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 5},
  text: {flexShrink: 1},
});
