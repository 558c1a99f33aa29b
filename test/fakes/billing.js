import {FREE_ENTITLEMENT, PLANS} from '../../src/utils/pro_rules';
import {createEventSource} from './event_source';

const DAY_MS = 24 * 60 * 60 * 1000;
const STORAGE_KEY = 'starwake-fake-subscription';
const OFFERS = {
  year: {price: '$19.99', amount: 19.99, dayCount: 365},
  month: {price: '$2.99', amount: 2.99, dayCount: 30},
};

function createMemoryStore() {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, text) => values.set(key, text),
  };
}

/**
 * A store with canned products. Set `purchaseOutcome` to "cancelled", "pending"
 * or "failed", and `isReachable` to false, to simulate those cases.
 *
 * @param {object} [options]
 * @param {boolean} [options.isPro] Starts with the yearly plan, unless `backingStore` has a state.
 * @param {Storage} [options.backingStore] Keeps the subscription across reloads.
 */
export function createFakeBilling({
  isPro = false,
  backingStore = createMemoryStore(),
} = {}) {
  const updates = createEventSource();
  const readEntitlement = () => JSON.parse(backingStore.getItem(STORAGE_KEY));
  const writeEntitlement = entitlement =>
    backingStore.setItem(STORAGE_KEY, JSON.stringify(entitlement));

  function startSubscription(productId) {
    const {period} = PLANS.find(plan => plan.id === productId);
    const expiresAt = new Date(Date.now() + OFFERS[period].dayCount * DAY_MS);
    writeEntitlement({pro: true, productId, expiresAt});
  }

  function assertReachable() {
    if (!billing.isReachable) {
      throw new Error('The store is unreachable');
    }
  }

  const billing = {
    storeName: 'the App Store',
    isReachable: true,
    purchaseOutcome: 'purchased',
    manageCount: 0,

    async products() {
      assertReachable();
      return PLANS.map(plan => {
        const {price, amount} = OFFERS[plan.period];
        return {...plan, price, amount};
      });
    },
    async purchase(productId) {
      assertReachable();
      const status = billing.purchaseOutcome;
      if (status === 'failed') {
        throw new Error('The payment was declined');
      }
      if (status !== 'purchased') {
        return {status};
      }
      startSubscription(productId);
      return {status, entitlement: readEntitlement()};
    },
    async entitlement() {
      assertReachable();
      const entitlement = readEntitlement();
      return Date.parse(entitlement?.expiresAt) > Date.now()
        ? entitlement
        : FREE_ENTITLEMENT;
    },
    restore: () => billing.entitlement(),
    async manageSubscription() {
      billing.manageCount += 1;
    },
    subscribe: updates.subscribe,

    /** A purchase on another device, which the app finds only by asking. */
    addSubscription: (productId = PLANS[0].id) => startSubscription(productId),
    /** An approved or externally completed purchase, which the store announces. */
    completePurchase(productId) {
      billing.addSubscription(productId);
      updates.emit();
    },
    expire: () => writeEntitlement(FREE_ENTITLEMENT),
  };

  if (isPro && readEntitlement() === null) {
    billing.addSubscription();
  }
  return billing;
}
