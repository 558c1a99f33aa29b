import {types} from 'mobx-state-tree';

const Stars = types.model('Stars').actions(() => ({hydrate() {}}));

export default Stars;
