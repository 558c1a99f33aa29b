export default [
  {
    name: 'Profile',
    title: 'Profile',
    getComponent: () => require('./Profile').default,
  },
];
