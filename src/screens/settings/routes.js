export default [
  {
    name: 'Settings',
    title: 'Settings',
    getComponent: () => require('./Settings').default,
  },
];
