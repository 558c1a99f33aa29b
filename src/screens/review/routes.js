export default [
  {
    name: 'LineComment',
    title: 'Comment',
    hidesTabBar: true,
    getComponent: () => require('./LineComment').default,
  },
  {
    name: 'ThreadComment',
    title: 'Conversation',
    hidesTabBar: true,
    getComponent: () => require('./ThreadComment').default,
  },
  {
    name: 'SubmitReview',
    title: 'Review',
    hidesTabBar: true,
    getComponent: () => require('./SubmitReview').default,
  },
];
