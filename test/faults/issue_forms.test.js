import {MAIN_LOGIN} from '../../dev/test_logins';
import {BLANK_TEMPLATE} from '../../src/utils/issue_templates';
import {typeInto} from '../support/screen_actions';
import {setUpTestServers} from '../support/test_servers';
import {defineFormFaultTests} from '../support/write_faults';

const servers = setUpTestServers();
const repoFullName = 'acme/pagefold';
const ISSUE = {repoFullName, number: 477, title: 'Tables'};
const ISSUES_PATH = '/repos/acme/pagefold/issues';
const input = 'Wide tables overflow';

function countComments(github) {
  return github
    .getIssue(repoFullName, ISSUE.number)
    .comments.filter(({body}) => body === input).length;
}

describe('New issue', () => {
  defineFormFaultTests(servers, {
    route: 'IssueForm',
    params: {repoFullName, template: BLANK_TEMPLATE},
    fillForm: () => typeInto('Title', input),
    input,
    submitLabel: 'Create issue',
    request: {method: 'POST', path: ISSUES_PATH},
    countResults: github =>
      github.listIssues(repoFullName).filter(({title}) => title === input)
        .length,
  });
});

describe('Edit issue', () => {
  defineFormFaultTests(servers, {
    route: 'EditIssue',
    params: ISSUE,
    fillForm: () => typeInto('Description', input),
    input,
    submitLabel: 'Save changes',
    request: {method: 'PATCH', path: `${ISSUES_PATH}/477`},
    isIdempotent: true,
    countResults: github =>
      github.listIssues(repoFullName).filter(({body}) => body === input).length,
  });
});

describe('New comment', () => {
  defineFormFaultTests(servers, {
    route: 'Comment',
    params: ISSUE,
    fillForm: () => typeInto('Your comment', input),
    input,
    submitLabel: 'Post comment',
    request: {method: 'POST', path: `${ISSUES_PATH}/477/comments`},
    countResults: countComments,
  });
});

describe('Edit comment', () => {
  const params = {...ISSUE, body: 'Tables overflow'};

  beforeEach(() => {
    params.commentId = servers.github.addComment(repoFullName, ISSUE.number, {
      author: MAIN_LOGIN,
      body: params.body,
    }).id;
  });

  defineFormFaultTests(servers, {
    route: 'Comment',
    params,
    fillForm: () => typeInto('Your comment', input),
    input,
    submitLabel: 'Save comment',
    request: {method: 'PATCH', path: /issues\/comments/},
    isIdempotent: true,
    countResults: countComments,
  });
});
