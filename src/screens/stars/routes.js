export default [
  {
    name: 'Stars',
    title: 'Stars',
    getComponent: () => require('./Stars').default,
  },
];
