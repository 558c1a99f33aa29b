import {Platform} from 'react-native';
import {FREE_ENTITLEMENT, PLANS, findPlan} from '../utils/pro_rules';
import {fetchIsOnline} from './network';
import NativeStoreBilling from './specs/NativeStoreBilling';

const PRODUCT_IDS = PLANS.map(plan => plan.id);

function toEntitlement(purchases) {
  const planPurchases = purchases.filter(({productId}) => findPlan(productId));
  const activePurchase = planPurchases.find(({isPending}) => !isPending);
  if (!activePurchase) {
    return {...FREE_ENTITLEMENT, isPending: planPurchases.length > 0};
  }
  const {productId, expiresAt} = activePurchase;
  return {
    pro: true,
    productId,
    expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
  };
}

/**
 * Both stores list purchases from a local cache, even offline, and may cache the
 * products too. The list counts as current only if the products load while online.
 */
async function assertStoreReachable() {
  if (!(await fetchIsOnline())) {
    throw new Error('The device is offline');
  }
  await NativeStoreBilling.getProducts(PRODUCT_IDS);
}

/** Google Play treats the plans as unrelated, and would charge the owner of one for the other too. */
async function purchaseUnlessOwned(productId) {
  const purchases = await NativeStoreBilling.getPurchases();
  const {pro, isPending} = toEntitlement(purchases);
  return pro || isPending
    ? {isCancelled: false, purchases}
    : NativeStoreBilling.purchase(productId);
}

export const billing = {
  storeName: Platform.OS === 'ios' ? 'the App Store' : 'Google Play',

  async products() {
    const storeProducts = await NativeStoreBilling.getProducts(PRODUCT_IDS);
    const products = PLANS.flatMap(plan =>
      storeProducts
        .filter(({id}) => id === plan.id)
        .map(storeProduct => ({...plan, ...storeProduct})),
    );
    if (products.length === 0) {
      throw new Error(`The store sells none of ${PRODUCT_IDS.join(', ')}`);
    }
    return products;
  },

  async purchase(productId) {
    const result = await purchaseUnlessOwned(productId);
    if (result.isCancelled) {
      return {status: 'cancelled'};
    }
    const entitlement = toEntitlement(result.purchases);
    if (entitlement.pro) {
      return {status: 'purchased', entitlement};
    }
    if (entitlement.isPending) {
      return {status: 'pending'};
    }
    throw new Error(`The store reported no purchase of ${productId}`);
  },

  async restore() {
    await assertStoreReachable();
    const result = await NativeStoreBilling.restorePurchases();
    return result.isCancelled ? null : toEntitlement(result.purchases);
  },

  async entitlement() {
    const [purchases] = await Promise.all([
      NativeStoreBilling.getPurchases(),
      assertStoreReachable(),
    ]);
    return toEntitlement(purchases);
  },

  manageSubscription: () => NativeStoreBilling.showSubscriptions(),

  subscribe(listener) {
    const subscription = NativeStoreBilling.onPurchasesChanged(listener);
    return () => subscription.remove();
  },
};
