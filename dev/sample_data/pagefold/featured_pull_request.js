const {addComment, addEvent} = require('../../github/model/issues');
const {addCheck, addPullRequest} = require('../../github/model/pull_requests');
const {commitFiles} = require('../../github/model/repositories');
const {addReply, addThread} = require('../../github/model/reviews');
const {MAIN_LOGIN} = require('../../test_logins');
const {getPastTimestamp} = require('../clock');
const {UPLOAD, createLockFile} = require('./sources');

const RETRYING_UPLOAD = UPLOAD.replace(
  '  return post("/files", file);\n',
  '  const maxAttempts = 10;\n  return retry(maxAttempts, () =>\n    post("/files", file),\n  );\n',
);

const RETRY = `const BASE_DELAY_MS = 250;

function sleep(milliseconds) {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Calls action until it succeeds, at most maxAttempts times. */
export async function retry(maxAttempts, action) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await action();
    } catch (error) {
      if (attempt === maxAttempts) {
        throw error;
      }
      await sleep(BASE_DELAY_MS * 2 ** attempt);
    }
  }
}
`;

const DESCRIPTION = `Uploads from the web demo fail on flaky connections, and the user has to pick the file again.

This retries them with **exponential backoff**.

## Checklist

- [x] Tests pass
- [ ] The changelog is updated`;

/** Adds #482, which awaits the main account's review and has a suggestion on line 18. */
function addFeaturedPullRequest(state, repository) {
  const headRef = 'retry-uploads';
  const createdAt = getPastTimestamp({hours: 6});
  const pull = addPullRequest(state, repository, {
    number: 482,
    title: 'Retry failed uploads',
    body: DESCRIPTION,
    headRef,
    createdAt,
    labels: ['enhancement'],
    milestone: 1,
    requestedReviewers: [MAIN_LOGIN],
    files: {
      'src/upload.js': RETRYING_UPLOAD,
      'src/utils/retry.js': RETRY.replace(
        'BASE_DELAY_MS * 2 ** attempt',
        'BASE_DELAY_MS',
      ),
    },
  });
  const outdatedThread = addThread(state, pull, {
    path: 'src/utils/retry.js',
    line: 16,
    body: 'A fixed delay will hammer a server that is already struggling.',
    createdAt: getPastTimestamp({hours: 5}),
  });
  commitFiles(repository, {
    branch: headRef,
    author: 'contributor',
    message: 'Back off exponentially',
    date: getPastTimestamp({hours: 4}),
    files: {
      'src/utils/retry.js': RETRY,
      'package-lock.json': createLockFile(['vite', 'vitest', 'tinyspy']),
    },
  });
  addReply(state, outdatedThread, {
    author: 'contributor',
    body: 'It doubles on each attempt now.',
    createdAt: getPastTimestamp({hours: 3.5}),
  });
  addThread(state, pull, {
    path: 'src/utils/retry.js',
    line: 1,
    author: 'maintainer',
    body: 'Is this in milliseconds?',
    resolvedBy: 'contributor',
    createdAt: getPastTimestamp({hours: 3}),
  });
  addThread(state, pull, {
    path: 'src/upload.js',
    line: 18,
    body: 'Three attempts is enough here.\n\n```suggestion\n  const maxAttempts = 3;\n```',
    createdAt: getPastTimestamp({hours: 2}),
  });
  addComment(state, pull, {
    author: 'maintainer',
    body: 'Tried it on a throttled connection, and all ten uploads went through.',
    createdAt: getPastTimestamp({hours: 1}),
  });
  addEvent(state, pull, {
    event: 'review_requested',
    actor: 'contributor',
    review_requester: 'contributor',
    requested_reviewer: MAIN_LOGIN,
    createdAt: getPastTimestamp({minutes: 12}),
  });
  for (const name of ['lint', 'test (ubuntu)', 'test (windows)', 'coverage']) {
    addCheck(state, repository, {
      sha: pull.headSha,
      name,
      isStatus: name === 'coverage',
      startedAt: getPastTimestamp({hours: 4}),
    });
  }
}

module.exports = {addFeaturedPullRequest};
