import {reaction} from 'mobx';
import {addDisposer, flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {isEntitlementValid} from '../utils/pro_rules';
import {createRecordStorage} from './create_record_storage';

const RECORD_ID = 'current';

const Entitlement = types.model('Entitlement', {
  pro: false,
  productId: types.maybeNull(types.string),
  expiresAt: types.maybeNull(types.string),
  lastVerifiedAt: types.maybeNull(types.string),
});

/** The subscription. It belongs to the phone's store account, not to the GitHub sign-in. */
const Pro = types
  .model('Pro', {entitlement: types.optional(Entitlement, {})})
  .volatile(() => ({
    isPro: false,
    isStoreReachable: true,
    /** A purchase awaits approval or payment. */
    isPurchasePending: false,
  }))
  .views(self => ({
    /** The store last reported Pro, but too long ago. */
    get isPaused() {
      return self.entitlement.pro && !self.isPro;
    },
  }))
  .actions(self => {
    const {billing} = getEnv(self).services;
    const records = createRecordStorage(self, {
      name: 'entitlement',
      type: Entitlement,
      label: 'subscription record',
    });
    // A check is discarded if a later check, purchase or restore has superseded it.
    let revision = 0;

    async function saveEntitlement() {
      try {
        await records.save(RECORD_ID, self.entitlement.toJSON());
      } catch (error) {
        getRoot(self).messages.showError(error);
      }
    }

    async function applyEntitlement({pro, productId, expiresAt, isPending}) {
      const hadPro = self.entitlement.pro;
      const lastVerifiedAt = new Date().toISOString();
      revision += 1;
      self.entitlement = {pro, productId, expiresAt, lastVerifiedAt};
      self.isPro = pro;
      self.isStoreReachable = true;
      self.isPurchasePending = !pro && Boolean(isPending);
      if (pro || hadPro) {
        await saveEntitlement();
      }
    }

    /** Once the grace period has ended, only the store restores Pro: setting the clock back does not. */
    function applyGracePeriod() {
      const {entitlement} = self;
      self.isPro = isEntitlementValid(entitlement);
      if (entitlement.pro && !self.isPro && entitlement.lastVerifiedAt) {
        entitlement.lastVerifiedAt = null;
        saveEntitlement();
      }
    }

    return {
      afterAttach() {
        const {connection} = getRoot(self);
        addDisposer(self, billing.subscribe(self.verifyEntitlement));
        addDisposer(
          self,
          reaction(() => connection.resumeCount, self.verifyEntitlement),
        );
      },

      hydrate: flow(function* () {
        self.entitlement = (yield records.loadAll())[RECORD_ID] ?? {};
        self.verifyEntitlement();
      }),

      /** Asks the store. If it is unreachable, its last answer stands for the grace period. */
      verifyEntitlement: flow(function* () {
        revision += 1;
        const checkRevision = revision;
        applyGracePeriod();
        let entitlement;
        try {
          entitlement = yield billing.entitlement();
        } catch {
          entitlement = null;
        }
        if (checkRevision !== revision) {
          return;
        }
        if (entitlement) {
          yield applyEntitlement(entitlement);
        } else {
          self.isStoreReachable = false;
        }
      }),

      /** Resolves with "purchased", "pending" or "cancelled". Rejects if the store refuses. */
      purchase: flow(function* (productId) {
        const {status, entitlement} = yield billing.purchase(productId);
        if (status === 'purchased') {
          yield applyEntitlement(entitlement);
        } else if (status === 'pending') {
          self.isPurchasePending = true;
        }
        return status;
      }),

      /** Resolves with "restored", "pending", "nothingToRestore" or "cancelled". Rejects if the store is unreachable. */
      restore: flow(function* () {
        const entitlement = yield billing.restore();
        if (entitlement === null) {
          return 'cancelled';
        }
        yield applyEntitlement(entitlement);
        if (self.isPurchasePending) {
          return 'pending';
        }
        return entitlement.pro ? 'restored' : 'nothingToRestore';
      }),
    };
  });

export default Pro;
