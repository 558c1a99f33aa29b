const {MAIN_LOGIN} = require('../test_logins');
const {createRange, sortBy} = require('./collections');
const {findCommitEntry, listCommits} = require('./git/commits');
const {listEntries, readBlob} = require('./git/trees');
const {injectFault} = require('./middleware/faults');
const {getQuota} = require('./middleware/rate_limits');
const accounts = require('./model/accounts');
const {addNotification} = require('./model/notifications');
const {addRelease} = require('./model/releases');
const repositories = require('./model/repositories');
const {setStar} = require('./model/stars');
const {HOUR_MS} = require('./time');

/** Returns the methods with which tests arrange and inspect `github.state`. */
function createTestMethods(github) {
  function getRepository(fullName) {
    const repository = repositories.findRepository(github.state, fullName);
    if (!repository) {
      throw new Error(`The fake GitHub has no repository "${fullName}"`);
    }
    return repository;
  }

  function getAccount(login = MAIN_LOGIN) {
    return accounts.findAccount(github.state, login);
  }

  function getSha(fullName, ref) {
    const sha = repositories.resolveRef(getRepository(fullName), ref);
    if (!sha) {
      throw new Error(`Repository "${fullName}" has no ref "${ref ?? 'HEAD'}"`);
    }
    return sha;
  }

  function getEntry(fullName, path, ref) {
    return (
      findCommitEntry(github.state.git, getSha(fullName, ref), path) ?? null
    );
  }

  return {
    injectFault: options => injectFault(github.state, options),
    clearFaults() {
      github.state.faults = [];
    },
    setRobotsTxt(text) {
      github.state.robotsTxt = text;
    },
    setTrendingList({period = 'daily', language = null, rows}) {
      github.state.trendingLists.set(`${period}:${language}`, rows);
    },
    setRateLimit({login = MAIN_LOGIN, resource = 'core', remaining}) {
      const quota = getQuota(github.state, login, resource);
      quota.used = quota.limit - remaining;
    },

    getAccount,
    addAccount: fields => accounts.addAccount(github.state, fields),
    addToken: fields =>
      accounts.addToken(github.state, {login: MAIN_LOGIN, ...fields}).value,
    revokeToken(value) {
      github.state.tokens.delete(value);
    },
    expireToken(value) {
      github.state.tokens.get(value).expiresAt = 0;
    },

    getRepository,
    addRepository: fields =>
      repositories.addRepository(github.state, {
        collaborators: fields.fullName.startsWith(`${MAIN_LOGIN}/`)
          ? {}
          : {[MAIN_LOGIN]: 'admin'},
        ...fields,
      }),
    forkRepository: (fullName, login) =>
      repositories.forkRepository(github.state, getRepository(fullName), login),
    renameRepository: (fullName, newFullName) =>
      repositories.renameRepository(
        github.state,
        getRepository(fullName),
        newFullName,
      ),
    deleteRepository: fullName =>
      repositories.deleteRepository(github.state, getRepository(fullName)),
    addRelease: (fullName, fields) =>
      addRelease(github.state, getRepository(fullName), fields),

    getSha,
    getEntry,
    commitFiles: (fullName, options) =>
      repositories.commitFiles(getRepository(fullName), options),
    createBranch: (fullName, branch, from) =>
      repositories.updateRef(
        getRepository(fullName),
        `heads/${branch}`,
        getSha(fullName, from),
      ),
    readFile(fullName, path, ref) {
      const entry = getEntry(fullName, path, ref);
      return entry && readBlob(github.state.git, entry.sha);
    },
    listFiles: (fullName, ref) =>
      listEntries(github.state.git, getEntry(fullName, '', ref).sha, {
        isRecursive: true,
      })
        .filter(entry => entry.type !== 'tree')
        .map(entry => entry.path),
    listCommits: (fullName, ref) =>
      listCommits(github.state.git, getSha(fullName, ref)),
    listBranches: fullName =>
      repositories
        .listRefs(getRepository(fullName), 'heads')
        .map(ref => ref.name),

    addStar: (fullName, {login, starredAt} = {}) =>
      setStar(getAccount(login), getRepository(fullName), true, starredAt),
    removeStar: (fullName, {login} = {}) =>
      setStar(getAccount(login), getRepository(fullName), false),
    addStars(count, {login} = {}) {
      const account = getAccount(login);
      const firstIndex = account.stars.size;
      return createRange(count).map(offset => {
        const index = firstIndex + offset;
        const repository = repositories.addRepository(github.state, {
          fullName: `bulk-${index % 50}/project-${index}`,
          description: `Generated project number ${index}`,
          language: 'Go',
        });
        setStar(
          account,
          repository,
          true,
          Date.now() - (10000 + index) * HOUR_MS,
        );
        return repository.fullName;
      });
    },
    clearStars(login) {
      getAccount(login).stars.clear();
    },
    listStars: login =>
      sortBy(getAccount(login).stars, ([, starredAt]) => starredAt, 'desc').map(
        ([repository]) => repository.fullName,
      ),
    isStarred: (fullName, login) =>
      getAccount(login).stars.has(getRepository(fullName)),

    addNotification: ({login, fullName = 'acme/pagefold', ...fields} = {}) =>
      addNotification(
        github.state,
        getAccount(login),
        getRepository(fullName),
        fields,
      ),
    clearNotifications(login) {
      getAccount(login).notifications = [];
    },
    listNotifications: login => getAccount(login).notifications,
  };
}

module.exports = {createTestMethods};
