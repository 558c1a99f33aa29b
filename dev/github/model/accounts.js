const {randomBytes} = require('node:crypto');
const {formatTimestamp} = require('../time');
const {createId} = require('./state');

const EMAIL_DOMAIN = 'users.noreply.github.com';
const TOKEN_PREFIXES = {
  classic: 'ghp_',
  oauth: 'gho_',
  'fine-grained': 'github_pat_',
};

/** Adds a user, or an organization when `type` is 'Organization'. */
function addAccount(state, fields) {
  const account = {
    id: createId(state),
    type: 'User',
    name: null,
    bio: null,
    company: null,
    location: null,
    blog: '',
    createdAt: '2019-03-14T09:00:00Z',
    following: [],
    members: [],
    teams: [],
    issueTypes: [],
    stars: new Map(),
    notifications: [],
    ...fields,
  };
  state.accounts.set(account.login.toLowerCase(), account);
  return account;
}

function findAccount(state, login) {
  return state.accounts.get(login?.toLowerCase());
}

function findOrAddAccount(state, login, type = 'User') {
  return findAccount(state, login) ?? addAccount(state, {login, type});
}

function findAccountByEmail(state, email) {
  const [localPart, domain] = email.split('@');
  return domain === EMAIL_DOMAIN
    ? findAccount(state, localPart.split('+').pop())
    : undefined;
}

function listFollowers(state, account) {
  return Array.from(state.accounts.values()).filter(other =>
    other.following.includes(account.login),
  );
}

function createSignature(login, date) {
  return {
    name: login,
    email: `${login}@${EMAIL_DOMAIN}`,
    date: formatTimestamp(date),
  };
}

/**
 * Adds a token. A fine-grained one has no `scopes`: it may write to the repositories
 * of `resourceOwner` under the names in `permissions`.
 */
function addToken(state, {kind = 'classic', ...fields}) {
  const token = {
    value: TOKEN_PREFIXES[kind] + randomBytes(18).toString('hex'),
    kind,
    scopes: [],
    resourceOwner: fields.login,
    permissions: [
      'administration',
      'contents',
      'followers',
      'issues',
      'pull_requests',
      'starring',
    ],
    expiresAt: Infinity,
    ...fields,
  };
  findOrAddAccount(state, token.login);
  state.tokens.set(token.value, token);
  return token;
}

module.exports = {
  addAccount,
  addToken,
  createSignature,
  findAccount,
  findAccountByEmail,
  findOrAddAccount,
  listFollowers,
};
