const {addAccount, addToken} = require('../github/model/accounts');
const {MAIN_LOGIN, SECOND_LOGIN, TEST_TOKENS} = require('../test_logins');

const ALL_SCOPES = ['read:org', 'repo', 'user:follow', 'workflow'];

const USERS = [
  {
    login: MAIN_LOGIN,
    name: 'Sample Developer',
    bio: 'Maintains pagefold. Collects small, sharp tools.',
    company: '@acme',
    location: 'Remote',
    blog: 'https://example.com',
    following: ['reviewer', 'maintainer', 'docs-writer'],
    avatarColor: '#0e7490',
  },
  {login: SECOND_LOGIN, name: 'Sample Guest', following: [MAIN_LOGIN]},
  {
    login: 'maintainer',
    name: 'Sample Maintainer',
    bio: 'Cuts the releases.',
    following: [MAIN_LOGIN],
  },
  {
    login: 'reviewer',
    name: 'Sample Reviewer',
    bio: 'Reads every diff twice.',
    following: [MAIN_LOGIN, 'maintainer'],
    avatarColor: '#7c3aed',
  },
  {login: 'contributor', name: 'Sample Contributor', following: [MAIN_LOGIN]},
  {login: 'docs-writer'},
  {login: 'newcomer', following: [MAIN_LOGIN]},
  {login: 'sample-worker'},
];

const ORGANIZATIONS = [
  {
    login: 'acme',
    name: 'Acme',
    bio: 'Tools for documents and data.',
    blog: 'https://acme.example.com',
    location: 'Remote',
    members: [
      MAIN_LOGIN,
      'maintainer',
      'reviewer',
      'contributor',
      'docs-writer',
    ],
    teams: ['core', 'docs'],
    avatarColor: '#2563eb',
  },
  {
    login: 'northwind',
    name: 'Northwind',
    bio: 'Fast tools for the terminal.',
    members: [MAIN_LOGIN, 'maintainer'],
    avatarColor: '#7c3aed',
  },
  {
    login: 'contoso',
    name: 'Contoso',
    members: ['maintainer'],
    avatarColor: '#059669',
  },
  {
    login: 'fabrikam',
    name: 'Fabrikam',
    members: ['maintainer'],
    avatarColor: '#db2777',
  },
  {login: 'litware', name: 'Litware', avatarColor: '#475569'},
  {login: 'adatum', name: 'Adatum', avatarColor: '#b45309'},
];

const TOKENS = [
  {value: TEST_TOKENS.main, login: MAIN_LOGIN, scopes: ALL_SCOPES},
  {value: TEST_TOKENS.publicRepo, login: MAIN_LOGIN, scopes: ['public_repo']},
  {value: TEST_TOKENS.noScopes, login: MAIN_LOGIN},
  {value: TEST_TOKENS.fineGrained, login: MAIN_LOGIN, kind: 'fine-grained'},
  {value: TEST_TOKENS.second, login: SECOND_LOGIN, scopes: ALL_SCOPES},
  {value: TEST_TOKENS.worker, login: 'sample-worker'},
];

function addAccounts(state) {
  USERS.forEach(user => addAccount(state, structuredClone(user)));
  ORGANIZATIONS.forEach(organization =>
    addAccount(state, {type: 'Organization', ...structuredClone(organization)}),
  );
  TOKENS.forEach(token => addToken(state, structuredClone(token)));
  state.oauth.login = MAIN_LOGIN;
}

module.exports = {addAccounts};
