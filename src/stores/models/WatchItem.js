import {types} from 'mobx-state-tree';

/** The format of a stored item. `lastRank` and `lastScore` are what the user last saw. */
const WatchItem = types.model('WatchItem', {
  repoFullName: types.refinement(types.string, name =>
    /^[^/\s]+\/[^/\s]+$/.test(name),
  ),
  repoId: types.maybeNull(types.integer),
  addedAt: types.refinement(
    types.string,
    time => !Number.isNaN(Date.parse(time)),
  ),
  lastRank: types.maybeNull(types.integer),
  lastScore: types.maybeNull(types.number),
});

export default WatchItem;
