import {StyleSheet, View} from 'react-native';
import Chip from '../../components/controls/chip';
import Text from '../../components/text';

/** A labelled value that opens a picker. */
export default function PickerField({label, icon, value, onPress}) {
  return (
    <View style={styles.field}>
      <Text variant="meta" weight="semibold">
        {label}
      </Text>
      <Chip
        opensPicker
        icon={icon}
        label={value}
        accessibilityLabel={`${label}: ${value}`}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({field: {alignItems: 'flex-start', gap: 2}});
