export default [
  {
    name: 'Path',
    title: 'Files',
    getComponent: () => require('./Path').default,
  },
  {
    name: 'FileHistory',
    title: 'History',
    getComponent: () => require('./FileHistory').default,
  },
  {
    name: 'Blame',
    title: 'Blame',
    getComponent: () => require('./Blame').default,
  },
];
