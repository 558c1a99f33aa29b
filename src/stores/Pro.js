import {flow, getEnv, types} from 'mobx-state-tree';

const Pro = types.model('Pro', {isPro: false}).actions(self => ({
  hydrate: flow(function* () {
    self.isPro = (yield getEnv(self).services.billing.entitlement()).pro;
  }),
}));

export default Pro;
