import {View} from 'react-native';
import {createThemedStyles} from '../theme/use_theme';
import Text from './text';

/** The user's reason for a star, as a yellow note. Draws nothing without one. */
export default function StarReason({reason}) {
  const styles = useStyles();
  return reason ? (
    <View style={styles.note}>
      <Text variant="summary">{reason}</Text>
    </View>
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  note: {
    backgroundColor: colors.note,
    borderRadius: 8,
    paddingHorizontal: 10,
    paddingVertical: 7,
  },
}));
