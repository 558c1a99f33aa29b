import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {ActivityIndicator} from 'react-native';
import ListRow from '../../components/cells/list_row';
import Divider from '../../components/divider';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {useTheme} from '../../theme/use_theme';
import {describeOutcome, describeSubscription} from './pro_texts';
import {useManageSubscription} from './use_manage_subscription';

/** The subscription's rows of Settings. */
function ProSettings() {
  const {messages, pro, services} = useStore();
  const {storeName} = services.billing;
  const {colors} = useTheme();
  const navigation = useNavigation();
  const manageSubscription = useManageSubscription();
  const restoring = useWrite(async () => {
    const outcome = await pro.restore().catch(() => 'restoreFailed');
    messages.showToast({text: describeOutcome(outcome, storeName)});
  });

  return (
    <>
      <ListRow
        icon="rocket"
        iconColor="accentText"
        title="Starwake Pro"
        subtitle={describeSubscription(pro, storeName)}
        value={pro.isPro ? 'Active' : undefined}
        onPress={() => navigation.push('Paywall')}
      />
      {pro.isPro && (
        <>
          <Divider />
          <ListRow
            icon="credit-card"
            title="Manage subscription"
            onPress={manageSubscription}
          />
        </>
      )}
      <Divider />
      <ListRow
        icon="sync"
        title="Restore purchases"
        disabled={restoring.isPending}
        trailing={
          restoring.isPending && <ActivityIndicator color={colors.muted} />
        }
        onPress={restoring.run}
      />
    </>
  );
}

export default observer(ProSettings);
