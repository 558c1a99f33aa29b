export default [
  {
    name: 'Stars',
    title: 'Stars',
    getComponent: () => require('./Stars').default,
  },
  {
    name: 'StarGroups',
    title: 'Groups',
    getComponent: () => require('./StarGroups').default,
  },
];
