import {View} from 'react-native';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {describeOutcome} from './pro_texts';

const ICONS = {
  cancelled: 'info',
  nothingToRestore: 'info',
  paused: 'info',
  pending: 'hourglass',
  purchaseFailed: 'alert',
  restoreFailed: 'alert',
};

/** Explains a purchase, restore or check that did not unlock Pro. Draws nothing for any other `outcome`. */
export default function OutcomeNotice({outcome}) {
  const styles = useStyles();
  const {storeName} = useStore().services.billing;
  const icon = ICONS[outcome];
  if (!icon) {
    return null;
  }
  const isFailure = icon === 'alert';
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, isFailure && styles.failure]}>
      <Icon name={icon} color={isFailure ? 'danger' : 'muted'} />
      <Text variant="summary" style={styles.text}>
        {describeOutcome(outcome, storeName)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: 8,
    padding: 12,
  },
  failure: {backgroundColor: colors.removedLine},
  text: {flex: 1},
}));
