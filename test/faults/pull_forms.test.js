import {MAIN_LOGIN} from '../../dev/test_logins';
import {typeInto} from '../support/screen_actions';
import {setUpTestServers} from '../support/test_servers';
import {defineFormFaultTests} from '../support/write_faults';

const servers = setUpTestServers();
const repoFullName = 'acme/pagefold';
const PULL = {repoFullName, number: 482};
const PULLS_PATH = '/repos/acme/pagefold/pulls';
const LINE = {path: 'src/upload.js', side: 'RIGHT', line: 19};
const input = 'Retry three times';

function getPull() {
  return servers.github.getPullRequest(repoFullName, PULL.number);
}

function countReviewComments() {
  return getPull()
    .threads.flatMap(thread => thread.comments)
    .filter(({body}) => body === input).length;
}

function addOwnComment() {
  const {comments} = servers.github.addReviewThread(repoFullName, PULL.number, {
    ...LINE,
    author: MAIN_LOGIN,
    body: 'How often?',
  });
  return comments[0];
}

describe('New pull request', () => {
  defineFormFaultTests(servers, {
    route: 'NewPullRequest',
    params: {repoFullName, head: 'docs/中文#1'},
    fillForm: () => typeInto('Title', input),
    input,
    submitLabel: 'Create pull request',
    request: {method: 'POST', path: PULLS_PATH},
    countResults: github =>
      github.listPullRequests(repoFullName).filter(({title}) => title === input)
        .length,
  });
});

describe('Merge', () => {
  const params = {...PULL};

  beforeEach(() => {
    params.headSha = getPull().headSha;
  });

  defineFormFaultTests(servers, {
    route: 'MergePullRequest',
    params,
    fillForm: () => typeInto('Commit title', input),
    input,
    submitLabel: 'Confirm merge',
    request: {method: 'PUT', path: `${PULLS_PATH}/482/merge-async`},
    isIdempotent: true,
    countResults: () => getPull().asyncMerges.length,
  });
});

describe('Line comment', () => {
  const params = {...PULL, startedAt: Date.now()};

  beforeEach(() => {
    params.anchor = {...LINE, commitSha: getPull().headSha, excerpt: []};
  });

  defineFormFaultTests(servers, {
    route: 'LineComment',
    params,
    fillForm: () => typeInto('Your comment', input),
    input,
    submitLabel: 'Comment now',
    request: {method: 'POST', path: `${PULLS_PATH}/482/comments`},
    countResults: countReviewComments,
  });
});

describe('Thread reply', () => {
  const params = {...PULL, path: LINE.path, draftKey: 'reply'};

  beforeEach(() => {
    params.firstCommentId = addOwnComment().id;
  });

  defineFormFaultTests(servers, {
    route: 'ThreadComment',
    params,
    fillForm: () => typeInto('Your reply', input),
    input,
    submitLabel: 'Post reply',
    request: {method: 'POST', path: /replies$/},
    countResults: countReviewComments,
  });
});

describe('Submit review', () => {
  const params = {...PULL};

  beforeEach(() => {
    params.headSha = getPull().headSha;
  });

  defineFormFaultTests(servers, {
    route: 'SubmitReview',
    params,
    fillForm: () => typeInto('Summary', input),
    input,
    submitLabel: 'Submit review',
    request: {method: 'POST', path: `${PULLS_PATH}/482/reviews`},
    countResults: () =>
      getPull().reviews.filter(({body}) => body === input).length,
  });
});
