export default [
  {
    name: 'SignIn',
    title: 'Sign in',
    hidesTabBar: true,
    getComponent: () => require('./SignIn').default,
  },
];
