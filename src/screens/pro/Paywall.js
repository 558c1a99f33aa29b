import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/controls/button';
import Form from '../../components/controls/form';
import Divider from '../../components/divider';
import EmptyState from '../../components/states/empty_state';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import OutcomeNotice from './outcome_notice';
import PaywallLinks from './paywall_links';
import PlanOptions, {PlanOptionsSkeleton} from './plan_options';
import ProBenefits from './pro_benefits';
import {PRO_ACTIVE_TEXT, describeSubscription} from './pro_texts';
import {useManageSubscription} from './use_manage_subscription';
import {useProducts} from './use_products';

const ActiveSubscription = observer(function ActiveSubscription() {
  const {pro, services} = useStore();
  const manageSubscription = useManageSubscription();
  return (
    <Form>
      <ProBenefits title="You have Starwake Pro" />
      <Divider isFullWidth />
      <Text weight="semibold" style={styles.centered}>
        {describeSubscription(pro, services.billing.storeName)}
      </Text>
      <Button label="Manage subscription" onPress={manageSubscription} />
      <PaywallLinks />
    </Form>
  );
});

function getPersistentOutcome({isPurchasePending, isPaused}) {
  if (isPurchasePending) {
    return 'pending';
  }
  return isPaused ? 'paused' : null;
}

const Offer = observer(function Offer({title}) {
  const {pro, services} = useStore();
  const {storeName} = services.billing;
  const {products, hasFailed, load} = useProducts();
  const [selectedId, setSelectedId] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const product = products?.find(({id}) => id === selectedId) ?? products?.[0];

  async function reportOutcome(request, failureOutcome) {
    setOutcome(null);
    setOutcome(await request.catch(() => failureOutcome));
  }
  const purchasing = useWrite(() =>
    reportOutcome(pro.purchase(product.id), 'purchaseFailed'),
  );
  const restoring = useWrite(() =>
    reportOutcome(pro.restore(), 'restoreFailed'),
  );

  function retryStore() {
    load();
    pro.verifyEntitlement();
  }

  const footer = (
    <>
      <OutcomeNotice outcome={outcome ?? getPersistentOutcome(pro)} />
      {hasFailed ? (
        <Button variant="primary" label="Retry" onPress={retryStore} />
      ) : (
        <Button
          variant="primary"
          label={
            product
              ? `Subscribe for ${product.price} a ${product.period}`
              : 'Subscribe'
          }
          isPending={purchasing.isPending}
          isDisabled={!product || restoring.isPending}
          onPress={purchasing.run}
        />
      )}
    </>
  );
  return (
    <Form footer={footer}>
      <ProBenefits title={title} />
      {product && (
        <PlanOptions
          products={products}
          selectedId={product.id}
          onSelect={setSelectedId}
        />
      )}
      {!product && !hasFailed && <PlanOptionsSkeleton />}
      {hasFailed && (
        <EmptyState
          isCompact
          title="Prices are not available"
          message={`Could not load the plans from ${storeName}. Check your connection.`}
        />
      )}
      <View>
        {product && (
          <Text variant="meta" color="muted" style={styles.centered}>
            Renews automatically at {product.price} a {product.period} unless
            you cancel in {storeName} 24 hours or more before the renewal.
          </Text>
        )}
        <Button
          variant="link"
          label="Restore purchases"
          isPending={restoring.isPending}
          isDisabled={purchasing.isPending}
          onPress={restoring.run}
        />
        <PaywallLinks showsManageLink />
      </View>
    </Form>
  );
});

/** Once Pro is unlocked, opens `params.next` (`{name, params}`), or else goes back. */
function Paywall({navigation, route}) {
  const {messages, pro} = useStore();
  const isFocused = useIsFocused();
  const [hadPro] = useState(pro.isPro);
  const next = route.params?.next;
  const shouldContinue = isFocused && pro.isPro && !hadPro;

  useEffect(() => {
    if (!shouldContinue) {
      return;
    }
    messages.showToast({text: PRO_ACTIVE_TEXT});
    if (next) {
      navigation.replace(next.name, next.params);
    } else {
      navigation.goBack();
    }
  }, [shouldContinue, messages, navigation, next]);

  const title =
    next?.name === 'DeepDive'
      ? 'Today’s free deep dives are used'
      : 'See the whole story';
  return pro.isPro ? <ActiveSubscription /> : <Offer title={title} />;
}

const styles = StyleSheet.create({centered: {textAlign: 'center'}});

export default observer(Paywall);
