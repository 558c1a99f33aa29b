import {types} from 'mobx-state-tree';

const DeepDives = types.model('DeepDives').actions(() => ({hydrate() {}}));

export default DeepDives;
