import {Platform} from 'react-native';
import {FREE_ENTITLEMENT, PLANS, findPlan} from '../utils/pro_rules';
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
 * Both stores list purchases from a local cache, even offline. Loading the
 * products proves that the store is reachable, and so that the list is current.
 */
async function assertStoreReachable() {
  await NativeStoreBilling.getProducts(PRODUCT_IDS);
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
    const result = await NativeStoreBilling.purchase(productId);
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
