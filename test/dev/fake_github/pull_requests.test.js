/** @jest-environment node */
const {TEST_TOKENS} = require('../../../dev/test_logins');
const {PAGEFOLD, PAGEFOLD_PATH, encodeText, setUpClient} = require('./client');

const PULLS_PATH = `${PAGEFOLD_PATH}/pulls`;

const client = setUpClient();
const {send, sendGraphql} = client;

function postLineComment(fields) {
  const {headSha} = client.github.getPullRequest(PAGEFOLD, 482);
  return send(`POST ${PULLS_PATH}/482/comments`, {
    body: {
      body: 'Text',
      commit_id: headSha,
      path: 'src/upload.js',
      side: 'RIGHT',
      ...fields,
    },
  });
}

function getSuggestionThread() {
  return client.github
    .listReviewThreads(PAGEFOLD, 482)
    .find(thread => thread.path === 'src/upload.js');
}

function editUpload(editText) {
  const text = client.github
    .readFile(PAGEFOLD, 'src/upload.js', 'retry-uploads')
    .toString();
  client.github.commitFiles(PAGEFOLD, {
    branch: 'retry-uploads',
    files: {'src/upload.js': editText(text)},
  });
}

describe('review comments', () => {
  test('the diff hunk ends at the commented line', async () => {
    const {body} = await postLineComment({line: 18, side: 'LEFT'});
    expect(body.diff_hunk.split('\n').pop()).toBe(
      '-  return post("/files", file);',
    );
  });

  test.each([
    ['outside the diff', {line: 2}],
    ['on an unchanged file', {line: 1, path: 'README.md'}],
    ['on a reversed range', {start_line: 20, line: 18}],
    ['on a foreign commit', {line: 18, commit_id: '0'.repeat(40)}],
  ])('a comment %s is refused', async (_, fields) => {
    expect((await postLineComment(fields)).status).toBe(422);
  });

  test('a reply to a reply is refused', async () => {
    const postReply = id =>
      send(`POST ${PULLS_PATH}/482/comments/${id}/replies`, {
        body: {body: 'Text'},
      });
    const {body: reply} = await postReply(getSuggestionThread().comments[0].id);
    expect((await postReply(reply.id)).status).toBe(422);
  });

  test('a thread follows its line when lines are added above', () => {
    editUpload(text => `// One\n// Two\n${text}`);
    expect(getSuggestionThread()).toMatchObject({line: 20, isOutdated: false});
  });

  test('a thread is outdated once its line changes', () => {
    editUpload(text => text.replace('= 10', '= 3'));
    expect(getSuggestionThread()).toMatchObject({line: null, isOutdated: true});
  });

  test.each([
    ['main', true],
    ['second', false],
  ])(
    'resolving as the %s account leaves isResolved %p',
    async (name, isResolved) => {
      await sendGraphql(
        'mutation($id:ID!){resolveReviewThread(input:{threadId:$id}){thread{isResolved}}}',
        {variables: {id: getSuggestionThread().id}, token: TEST_TOKENS[name]},
      );
      expect(getSuggestionThread().isResolved).toBe(isResolved);
    },
  );
});

describe('reviews', () => {
  test('pending comments appear once the review is submitted', async () => {
    const listComments = async () =>
      (await send(`GET ${PULLS_PATH}/466/comments`)).body;
    const {body: review} = await send(`POST ${PULLS_PATH}/466/reviews`, {
      body: {comments: [{path: 'Dockerfile', line: 1, body: 'Text'}]},
    });
    expect(await listComments()).toEqual([]);
    await send(`POST ${PULLS_PATH}/466/reviews/${review.id}/events`, {
      body: {event: 'COMMENT'},
    });
    expect(await listComments()).toMatchObject([{body: 'Text'}]);
  });

  test('authors cannot approve their own pull request', async () => {
    expect(
      (await send(`POST ${PULLS_PATH}/474/reviews`, {body: {event: 'APPROVE'}}))
        .status,
    ).toBe(422);
  });

  test.each(['contributor', 'newcomer'])(
    'a review cannot be requested from %s',
    async login => {
      expect(
        (
          await send(`POST ${PULLS_PATH}/482/requested_reviewers`, {
            body: {reviewers: [login]},
          })
        ).status,
      ).toBe(422);
    },
  );

  test('an approval unblocks a protected branch', async () => {
    await send(`POST ${PULLS_PATH}/476/reviews`, {body: {event: 'APPROVE'}});
    expect((await send(`GET ${PULLS_PATH}/476`)).body.mergeable_state).toBe(
      'clean',
    );
  });
});

describe('merging', () => {
  test.each([
    ['merge', 3],
    ['squash', 1],
    ['rebase', 2],
  ])(
    'the %s method adds %i commits and keeps both sides',
    async (method, addedCount) => {
      const {github} = client;
      github.commitFiles(PAGEFOLD, {files: {'base.txt': 'text'}});
      const commitCount = github.listCommits(PAGEFOLD).length;
      await send(`PUT ${PULLS_PATH}/482/merge`, {body: {merge_method: method}});
      expect(github.listCommits(PAGEFOLD)).toHaveLength(
        commitCount + addedCount,
      );
      expect(github.listFiles(PAGEFOLD)).toEqual(
        expect.arrayContaining(['base.txt', 'src/utils/retry.js']),
      );
    },
  );

  test('a merged pull request keeps its diff', async () => {
    await send(`PUT ${PULLS_PATH}/482/merge`);
    expect((await send(`GET ${PULLS_PATH}/482`)).body).toMatchObject({
      merged: true,
      state: 'closed',
      changed_files: 3,
      commits: 2,
    });
  });

  test('a moved head gets 409', async () => {
    const sha = client.github.getSha(PAGEFOLD, 'retry-uploads');
    editUpload(text => `${text}\n`);
    expect(
      (await send(`PUT ${PULLS_PATH}/482/merge`, {body: {sha}})).status,
    ).toBe(409);
  });

  test.each([
    [475, 'dirty'],
    [476, 'blocked'],
    [478, 'draft'],
    [472, 'unknown'],
  ])('pull request %i is %s and gets 405', async (number, state) => {
    expect(
      (await send(`GET ${PULLS_PATH}/${number}`)).body.mergeable_state,
    ).toBe(state);
    expect((await send(`PUT ${PULLS_PATH}/${number}/merge`)).status).toBe(405);
  });

  test.each([
    [`${PULLS_PATH}/482`, 'merged'],
    [`${PULLS_PATH}/475`, 'failed'],
    ['/repos/acme/queuelite/pulls/31', 'enqueued'],
  ])('an asynchronous merge of %s ends as %s', async (path, status) => {
    const {body} = await send(`PUT ${path}/merge-async`);
    expect(
      (await send(`GET ${path}/merge-async/${body.details.uuid}`)).body.status,
    ).toBe(status);
  });
});

describe('branches', () => {
  test.each([
    ['retry-uploads', 'A pull request already exists for acme:retry-uploads.'],
    ['release/3.1', 'No commits between main and release/3.1'],
  ])('a pull request from %s is refused', async (head, message) => {
    expect(
      (
        await send(`POST ${PULLS_PATH}`, {
          body: {title: 'Title', base: 'main', head},
        })
      ).body.errors[0].message,
    ).toBe(message);
  });

  test.each([
    ['cache-fonts', 201],
    ['main', 404],
  ])(
    "a maintainer's commit to %s in a fork gets %i",
    async (branch, status) => {
      const reply = await send(
        'PUT /repos/newcomer/pagefold/contents/new.txt',
        {body: {branch, message: 'Add', content: encodeText('text')}},
      );
      expect(reply.status).toBe(status);
    },
  );

  test('a deleted fork leaves the diff and a null head repository', async () => {
    expect((await send(`GET ${PULLS_PATH}/473`)).body).toMatchObject({
      head: {repo: null},
      changed_files: 1,
    });
  });
});
