import {types} from 'mobx-state-tree';

const Reminder = types.model('Reminder').actions(() => ({hydrate() {}}));

export default Reminder;
