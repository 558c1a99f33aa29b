import {StyleSheet, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';
import {useTheme} from '../theme/use_theme';
import Text from './text';

/** "up 2", "down 0.3" or "unchanged" */
export function describeChange(change) {
  if (!change) {
    return 'unchanged';
  }
  return `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}

/** A triangle and the size of `change`. Draws nothing for 0 or null. */
export default function RankChange({change}) {
  const {colors} = useTheme();
  if (!change) {
    return null;
  }
  const color = change > 0 ? 'success' : 'danger';
  return (
    <View aria-label={describeChange(change)} style={styles.row}>
      <Svg width={9} height={8}>
        <Polygon
          points={change > 0 ? '4.5,0 9,8 0,8' : '0,0 9,0 4.5,8'}
          fill={colors[color]}
        />
      </Svg>
      <Text variant="caption" weight="semibold" color={color}>
        {Math.abs(change)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 3},
});
