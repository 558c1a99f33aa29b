import {StyleSheet, View} from 'react-native';
import Icon from '../../components/icon';
import Text from '../../components/text';

/** A coloured icon with its meaning in words. */
export default function StatusLabel({icon, color, label}) {
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="meta" color="muted" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6},
  label: {flexShrink: 1},
});
