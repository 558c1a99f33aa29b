import {getIssuePermissions} from '../../src/utils/issue_permissions';

const USER = {login: 'user'};
const WRITER = {permissions: {push: true, triage: true}};

test.each([
  ['a reader', {}, {}, 'canComment canReact'],
  ['a reader of a locked issue', {}, {locked: true}, ''],
  ['the author', {}, {user: USER}, 'canComment canReact canEdit canClose'],
  [
    'the author who closed it',
    {},
    {user: USER, closed_by: USER},
    'canComment canReact canEdit canClose canReopen',
  ],
  [
    'a triager',
    {permissions: {triage: true}},
    {},
    'canComment canReact canEditMetadata canClose canReopen',
  ],
  [
    'a writer of a locked issue',
    WRITER,
    {locked: true},
    'canComment canEdit canEditMetadata canClose canReopen',
  ],
  ['a writer of an archive', {...WRITER, archived: true}, {user: USER}, ''],
])('%s has its permissions', (_, repository, issue, expectedNames) => {
  const permissions = getIssuePermissions({repository, issue, login: 'user'});

  expect(
    Object.keys(permissions)
      .filter(name => permissions[name])
      .join(' '),
  ).toBe(expectedNames);
});

test('a signed-out user is not the author of a deleted user’s issue', () => {
  const permissions = getIssuePermissions({
    repository: {},
    issue: {user: null},
  });

  expect(Object.values(permissions)).not.toContain(true);
});
