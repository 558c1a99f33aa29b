/** Returns an empty state. `git` is the object store, which outlives resets. */
function createState(git) {
  return {
    git,
    lastId: 1000,
    accounts: new Map(),
    tokens: new Map(),
    repositories: new Map(),
    formerRepositoryNames: new Map(),
    oauth: {
      codes: new Map(),
      login: null,
      expiresTokens: true,
      grantableScopes: null,
      isSuspended: false,
    },
    rateLimits: new Map(),
    faults: [],
    trendingLists: new Map(),
    robotsTxt: 'User-agent: *\nDisallow: /*/blame/\nDisallow: /search$\n',
    pollInterval: 60,
    pendingMergePollCount: 0,
  };
}

function createId(state) {
  state.lastId += 1;
  return state.lastId;
}

module.exports = {createId, createState};
