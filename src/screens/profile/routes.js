export default [
  {
    name: 'Profile',
    title: 'Profile',
    getComponent: () => require('./Profile').default,
  },
  {
    name: 'User',
    title: 'Profile',
    getComponent: () => require('./User').default,
  },
  {
    name: 'RelatedUsers',
    title: 'People',
    getComponent: () => require('./RelatedUsers').default,
  },
];
