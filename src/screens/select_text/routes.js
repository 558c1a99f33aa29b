export default [
  {
    name: 'SelectText',
    title: 'Select text',
    hidesTabBar: true,
    getComponent: () => require('./SelectText').default,
  },
];
