import {types} from 'mobx-state-tree';

const Watchlist = types.model('Watchlist').actions(() => ({hydrate() {}}));

export default Watchlist;
