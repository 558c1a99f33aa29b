import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

/** The frame of a thread, or with `isUnsent` of a comment that only this device has. */
export default function AnnotationCard({isUnsent, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isUnsent && styles.unsent, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    marginHorizontal: 12,
    marginVertical: 8,
    paddingHorizontal: 12,
  },
  unsent: {backgroundColor: colors.note, paddingBottom: 12},
}));
