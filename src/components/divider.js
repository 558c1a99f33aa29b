import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../theme/tokens';
import {createThemedStyles} from '../theme/use_theme';

/** A hairline that starts at the gutter, or at the edge with `isFullWidth`. */
export default function Divider({isFullWidth}) {
  const styles = useStyles();
  return <View style={[styles.line, !isFullWidth && styles.inset]} />;
}

const useStyles = createThemedStyles(colors => ({
  line: {backgroundColor: colors.border, height: StyleSheet.hairlineWidth},
  inset: {marginLeft: GUTTER},
}));
