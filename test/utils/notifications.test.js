import {
  buildInboxRows,
  getThreadDestination,
} from '../../src/utils/notifications';

const repoFullName = 'a/b';

test.each([
  ['Issue', '7', {name: 'Issue', params: {repoFullName, number: 7}}],
  [
    'PullRequest',
    '7',
    {name: 'PullRequest', params: {repoFullName, number: 7}},
  ],
  ['Commit', 'abc', {name: 'Commit', params: {repoFullName, sha: 'abc'}}],
  ['Release', '9', {name: 'Release', params: {repoFullName, releaseId: 9}}],
  ['Issue', null, {name: 'Repository', params: {repoFullName}}],
  ['Discussion', '3', {webPath: '/a/b/discussions/3'}],
  ['Discussion', null, {webPath: '/a/b/discussions'}],
  ['CheckSuite', null, {webPath: '/a/b/actions'}],
  ['WorkflowRun', null, {webPath: '/a/b/actions'}],
  ['RepositoryInvitation', null, {webPath: '/a/b/invitations'}],
  ['RepositoryAdvisory', null, {webPath: '/a/b/security/advisories'}],
  ['RepositoryVulnerabilityAlert', 'b', {webPath: '/a/b/security/dependabot'}],
  ['AgentSessionThread', null, {name: 'Repository', params: {repoFullName}}],
])('a %s with the subject id %s opens %j', (type, subjectId, expected) => {
  expect(getThreadDestination({type, subjectId, repoFullName})).toEqual(
    expected,
  );
});

test('sections are ordered by urgency, with unknown reasons last', () => {
  const reasons = ['new_reason', 'subscribed', 'team_mention', 'mention'];

  const rows = buildInboxRows(reasons.map(reason => ({reason})));

  expect(rows.filter(row => row.title)).toEqual([
    {title: 'Mentioned', count: 2},
    {title: 'Subscribed', count: 1},
    {title: 'Other', count: 1},
  ]);
});
