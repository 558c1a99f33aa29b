const DAY_MS = 24 * 60 * 60 * 1000;
const MONTHS_PER_YEAR = 12;

const OFFLINE_GRACE_DAYS = 7;
// Allows for a correction of the device's clock after the store answered.
const CLOCK_CORRECTION_MS = 60 * 60 * 1000;

/** The subscriptions, as named in both stores, in the order the Paywall shows them. */
export const PLANS = [
  {id: 'starwake.pro.yearly', title: 'Yearly', period: 'year'},
  {id: 'starwake.pro.monthly', title: 'Monthly', period: 'month'},
];

export const FREE_ENTITLEMENT = {pro: false, productId: null, expiresAt: null};

export function findPlan(productId) {
  return PLANS.find(plan => plan.id === productId);
}

/**
 * Whether the store's last answer still grants Pro. `expiresAt` is not
 * consulted, because the subscription may have renewed since that answer.
 * An answer dated in the future does not count, so a clock that is set back cannot add days.
 */
export function isEntitlementValid({pro, lastVerifiedAt}, now = Date.now()) {
  const ageMs = now - Date.parse(lastVerifiedAt);
  return (
    pro && ageMs >= -CLOCK_CORRECTION_MS && ageMs <= OFFLINE_GRACE_DAYS * DAY_MS
  );
}

/** What the yearly plan saves over twelve months, in whole percent rounded down; 0 if nothing. */
export function getYearlySavingPercent(products) {
  const getAmount = period =>
    products.find(product => product.period === period)?.amount;
  const ratio = getAmount('year') / (getAmount('month') * MONTHS_PER_YEAR);
  return ratio < 1 ? Math.floor(100 - ratio * 100) : 0;
}
