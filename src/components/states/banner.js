import {View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import Button from '../controls/button';
import Icon from '../icon';
import Text from '../text';

/** A full-width notice. `action` is `{label, onPress}`. */
export default function Banner({icon = 'info', text, action}) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name={icon} color="accentText" />
      <Text
        variant="meta"
        weight="medium"
        color="accentText"
        style={styles.text}>
        {text}
      </Text>
      {action && <Button {...action} variant="link" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: GUTTER,
    paddingRight: 12,
  },
  // An action that would leave less than this, as with large text, moves below.
  text: {flexGrow: 1, paddingVertical: 8, width: '50%'},
}));
