export default [
  {
    name: 'EditFile',
    title: 'Edit file',
    hidesTabBar: true,
    getComponent: () => require('./EditFile').default,
  },
  {
    name: 'NewFile',
    title: 'New file',
    hidesTabBar: true,
    getComponent: () => require('./NewFile').default,
  },
  {
    name: 'RenameFile',
    title: 'Rename file',
    hidesTabBar: true,
    getComponent: () => require('./RenameFile').default,
  },
  {
    name: 'DeleteFile',
    title: 'Delete file',
    hidesTabBar: true,
    getComponent: () => require('./DeleteFile').default,
  },
  {
    name: 'NewBranch',
    title: 'New branch',
    hidesTabBar: true,
    getComponent: () => require('./NewBranch').default,
  },
  {
    name: 'NewRepository',
    title: 'New repository',
    hidesTabBar: true,
    getComponent: () => require('./NewRepository').default,
  },
];
