/** Accounts and tokens that only the fake GitHub accepts. */
const MAIN_LOGIN = 'sample-dev';
const SECOND_LOGIN = 'sample-guest';

const TEST_TOKENS = {
  main: 'ghp_sampleMain',
  publicRepo: 'ghp_samplePublicRepo',
  noScopes: 'ghp_sampleNoScopes',
  fineGrained: 'github_pat_sampleFineGrained',
  second: 'ghp_sampleSecond',
  worker: 'ghp_sampleWorker',
};

module.exports = {MAIN_LOGIN, SECOND_LOGIN, TEST_TOKENS};
