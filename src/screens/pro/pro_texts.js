import {formatShortDate} from '../../utils/dates';
import {findPlan} from '../../utils/pro_rules';

export const PRO_ACTIVE_TEXT = 'Starwake Pro is active';

/** One line on the state of the `pro` store. */
export function describeSubscription(pro, storeName) {
  const {entitlement} = pro;
  if (!pro.isPro && pro.isPurchasePending) {
    return `Your purchase is pending with ${storeName}`;
  }
  if (!pro.isPro) {
    return pro.isPaused
      ? `Paused until ${storeName} can be reached`
      : 'You are on the Free plan';
  }
  const planText = findPlan(entitlement.productId).title;
  if (!pro.isStoreReachable) {
    return `${planText} · last confirmed ${formatShortDate(entitlement.lastVerifiedAt)}`;
  }
  return Date.parse(entitlement.expiresAt) > Date.now()
    ? `${planText} · through ${formatShortDate(entitlement.expiresAt)}`
    : `${planText} plan`;
}

/** What the user is told after a purchase, restore or check ends with `outcome`. */
export function describeOutcome(outcome, storeName) {
  return {
    cancelled: 'Cancelled. You were not charged.',
    paused: `Your Pro is paused until ${storeName} can be reached. You do not need to subscribe again.`,
    pending: `Your purchase is waiting for approval or payment. Pro starts as soon as ${storeName} confirms it.`,
    purchaseFailed:
      'The purchase did not complete. Check your connection and payment method.',
    restored: PRO_ACTIVE_TEXT,
    nothingToRestore: `Nothing to restore. This account has no active Pro subscription in ${storeName}.`,
    restoreFailed: `Could not reach ${storeName}. Check your connection and try again.`,
  }[outcome];
}
