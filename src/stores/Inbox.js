import {types} from 'mobx-state-tree';

const Inbox = types.model('Inbox').actions(() => ({hydrate() {}}));

export default Inbox;
