import {getCommitAuthor, splitCommitMessage} from '../../src/utils/commits';

test.each([
  ['Fix', {subject: 'Fix', body: ''}],
  ['Fix\r\n\r\nOne\r\nTwo\r\n', {subject: 'Fix', body: 'One\nTwo'}],
  ['', {subject: 'No message', body: ''}],
])('the message %j splits into subject and body', (message, expected) => {
  expect(splitCommitMessage(message)).toEqual(expected);
});

test.each([
  [{login: 'maintainer'}, {name: 'git-name'}, 'maintainer'],
  [null, {name: 'git-name'}, 'git-name'],
  [{}, {name: 'git-name'}, 'git-name'],
  [null, null, 'ghost'],
])('account %j with signature %j is named %s', (author, signature, name) => {
  const commit = {author, commit: {author: signature}};

  expect(getCommitAuthor(commit).name).toBe(name);
});
