import {bytesToHex} from '@noble/hashes/utils.js';
import {getEnv, types} from 'mobx-state-tree';
import {
  cleanGroupName,
  getGroupNameError,
  getGroupNameKey,
  isSameGroupName,
} from '../utils/star_rules';
import {createAccountCollection} from './models/AccountCollection';

const ID_BYTE_COUNT = 8;

const StarGroup = types.model('StarGroup', {
  accountId: types.integer,
  id: types.string,
  name: types.string,
  order: types.integer,
});

function sortGroups(groups) {
  return [...groups].sort((first, second) => first.order - second.order);
}

function assertValidName(name, otherGroups) {
  const otherNames = otherGroups.map(group => group.name);
  const message = getGroupNameError(name, otherNames);
  if (message) {
    throw new Error(message);
  }
}

/**
 * The groups of stars. Deleting one (`removeRecord`) is a single write, because
 * a note whose `groupId` matches no group counts as ungrouped.
 */
const StarGroups = createAccountCollection({
  name: 'starGroups',
  type: StarGroup,
  label: 'group',
  idField: 'id',
})
  .named('StarGroups')
  .views(self => ({
    get items() {
      return sortGroups(self.records);
    },

    findByName(name) {
      return self.records.find(group => isSameGroupName(group.name, name));
    },
  }))
  .actions(self => {
    const {random} = getEnv(self).services;

    function buildGroups(names, groups) {
      const lastOrder = Math.max(-1, ...groups.map(group => group.order));
      return names.map((name, index) => ({
        id: bytesToHex(random.getBytes(ID_BYTE_COUNT)),
        name: cleanGroupName(name),
        order: lastOrder + 1 + index,
      }));
    }

    return {
      /** Resolves with the new group. Rejects for an invalid or duplicate `name`. */
      async createGroup(name) {
        const [group] = await self.saveRecords(groups => {
          assertValidName(name, groups);
          return buildGroups([name], groups);
        });
        return group;
      },

      /** Appends those of the distinct, valid `names` that no group has, and resolves with them. */
      addMissingGroups(names) {
        return self.saveRecords(groups => {
          const keys = new Set(groups.map(({name}) => getGroupNameKey(name)));
          const newNames = names.filter(
            name => !keys.has(getGroupNameKey(name)),
          );
          return buildGroups(newNames, groups);
        });
      },

      renameGroup(id, name) {
        return self.saveRecords(groups => {
          assertValidName(
            name,
            groups.filter(group => group.id !== id),
          );
          return groups
            .filter(group => group.id === id)
            .map(group => ({...group, name: cleanGroupName(name)}));
        });
      },

      /** @param {-1 | 1} offset */
      moveGroup(id, offset) {
        return self.saveRecords(groups => {
          const sortedGroups = sortGroups(groups);
          const index = sortedGroups.findIndex(group => group.id === id);
          if (index === -1 || !sortedGroups[index + offset]) {
            return [];
          }
          const [movedGroup] = sortedGroups.splice(index, 1);
          sortedGroups.splice(index + offset, 0, movedGroup);
          return sortedGroups.map((group, order) => ({...group, order}));
        });
      },
    };
  });

export default StarGroups;
