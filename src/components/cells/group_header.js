import {View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {formatNumber} from '../../utils/numbers';
import Text from '../text';

/** The filled band above a group of list rows. */
export default function GroupHeader({title, count}) {
  const styles = useStyles();
  return (
    <View accessible role="heading" style={styles.header}>
      <Text variant="meta" weight="semibold" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="meta" color="muted">
          {formatNumber(count)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    backgroundColor: colors.fill,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: {flexShrink: 1},
}));
