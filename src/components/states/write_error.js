import {View} from 'react-native';
import {useErrorAction} from '../../hooks/use_error_action';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {getErrorText} from '../../utils/error_descriptions';
import Button from '../controls/button';
import Icon from '../icon';
import Text from '../text';

/** Draws the failure of `write`, from `useWrite`, or says that it is disabled offline. */
export default function WriteError({write}) {
  const styles = useStyles();
  const action = useErrorAction(write.error);
  if (write.isDisabled) {
    return (
      <Text variant="meta" color="muted" style={styles.offline}>
        Offline · connect to send this
      </Text>
    );
  }
  if (!write.error) {
    return null;
  }
  return (
    <View role="alert" style={styles.box}>
      <View style={styles.message}>
        <Icon name="alert" color="danger" />
        <Text variant="summary" style={styles.text}>
          {getErrorText(write.error)}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    backgroundColor: colors.removedLine,
    borderRadius: RADIUS.control,
    gap: 10,
    padding: 12,
  },
  message: {alignItems: 'center', flexDirection: 'row', gap: 8},
  text: {flex: 1},
  offline: {textAlign: 'center'},
}));
