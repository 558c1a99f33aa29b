import {types} from 'mobx-state-tree';

const ViewedFiles = types.model('ViewedFiles').actions(() => ({hydrate() {}}));

export default ViewedFiles;
