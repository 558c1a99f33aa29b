export default [
  {
    name: 'Paywall',
    title: 'Starwake Pro',
    hidesTabBar: true,
    getComponent: () => require('./Paywall').default,
  },
];
