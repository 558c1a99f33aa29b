import {StyleSheet, View} from 'react-native';
import Text from '../text';

const DEFAULT_COLOR = '9CA3AF';

function getHexColor({color}) {
  return `#${/^[0-9a-f]{6}$/i.test(color) ? color : DEFAULT_COLOR}`;
}

export function LabelDot({label}) {
  return <View style={[styles.dot, {backgroundColor: getHexColor(label)}]} />;
}

/** A label's colour only tints the pill, so that any colour keeps the name readable. */
export default function LabelTag({label}) {
  const color = getHexColor(label);
  const tint = {backgroundColor: `${color}2E`, borderColor: `${color}99`};
  return (
    <View style={[styles.tag, tint]}>
      <Text weight="medium" numberOfLines={1} style={styles.name}>
        {label.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    borderColor: `#${DEFAULT_COLOR}66`,
    borderRadius: 7,
    borderWidth: 1,
    height: 14,
    width: 14,
  },
  tag: {
    borderRadius: 12,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: 8,
  },
  name: {fontSize: 12, lineHeight: 20},
});
