/** The lists of accounts that a profile links to. */
export const RELATIONS = {
  followers: {
    title: 'Followers',
    icon: 'people',
    emptyTitle: 'No followers yet',
  },
  following: {
    title: 'Following',
    icon: 'person',
    emptyTitle: 'Not following anyone',
  },
  organizations: {
    title: 'Organizations',
    icon: 'organization',
    emptyTitle: 'No organizations to show',
  },
  members: {
    title: 'Members',
    icon: 'organization',
    emptyTitle: 'No public members',
  },
};
