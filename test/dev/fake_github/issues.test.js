/** @jest-environment node */
const {TEST_TOKENS} = require('../../../dev/test_logins');
const {PAGEFOLD, PAGEFOLD_PATH, setUpClient} = require('./client');

const client = setUpClient();
const {send} = client;

test.each([
  ['main', ['bug']],
  ['second', []],
])(
  'a new issue from the %s account keeps the labels %j',
  async (name, labels) => {
    const {body} = await send(`POST ${PAGEFOLD_PATH}/issues`, {
      token: TEST_TOKENS[name],
      body: {title: 'Title', labels: ['bug']},
    });
    expect(body.labels.map(label => label.name)).toEqual(labels);
  },
);

test('the issue list includes pull requests', async () => {
  const {body} = await send(`GET ${PAGEFOLD_PATH}/issues?labels=enhancement`);
  expect(body.map(issue => [issue.number, 'pull_request' in issue])).toEqual([
    [482, true],
    [471, false],
  ]);
});

test('an edit adds its events to the timeline', async () => {
  await send(`PATCH ${PAGEFOLD_PATH}/issues/483`, {
    body: {state: 'closed', state_reason: 'not_planned', labels: ['bug']},
  });
  expect(
    (await send(`GET ${PAGEFOLD_PATH}/issues/483/timeline`)).body,
  ).toMatchObject([
    {event: 'closed', state_reason: 'not_planned'},
    {event: 'unlabeled', label: {name: 'performance'}},
  ]);
});

test.each([
  [
    "an edit of someone else's issue",
    `PATCH ${PAGEFOLD_PATH}/issues/477`,
    {title: 'Title'},
    403,
  ],
  [
    'a comment on a locked issue',
    `POST ${PAGEFOLD_PATH}/issues/455/comments`,
    {body: 'Text'},
    403,
  ],
  [
    'a blank comment',
    `POST ${PAGEFOLD_PATH}/issues/477/comments`,
    {body: ' '},
    422,
  ],
  [
    'an issue where issues are off',
    'POST /repos/sample-dev/no-readme/issues',
    {title: 'Title'},
    410,
  ],
])('%s is refused', async (_, route, body, status) => {
  expect((await send(route, {body, token: TEST_TOKENS.second})).status).toBe(
    status,
  );
});

test('a repeated reaction counts once', async () => {
  await send(`POST ${PAGEFOLD_PATH}/issues/477/reactions`, {
    body: {content: 'eyes'},
  });
  expect(
    (await send(`GET ${PAGEFOLD_PATH}/issues/477`)).body.reactions.eyes,
  ).toBe(1);
});

test('issue search needs a type', async () => {
  expect((await send('GET /search/issues?q=tables')).status).toBe(422);
});

test('marking all read stops at last_read_at', async () => {
  client.github.addNotification({fullName: PAGEFOLD, title: 'Newer'});
  await send('PUT /notifications', {
    body: {last_read_at: new Date(Date.now() - 60000)},
  });
  expect(
    (await send('GET /notifications')).body.map(thread => thread.subject.title),
  ).toEqual(['Newer']);
});

test("createIssue applies a template's labels for an outsider", async () => {
  const input = {
    repositoryId: (await send(`GET ${PAGEFOLD_PATH}`)).body.node_id,
    title: 'Title',
    issueTemplate: 'Feature request',
  };
  const {data} = await client.sendGraphql(
    'mutation($input:CreateIssueInput!){createIssue(input:$input){issue{labels(first:5){nodes{name}}}}}',
    {variables: {input}, token: TEST_TOKENS.second},
  );
  expect(data.createIssue.issue.labels.nodes).toEqual([{name: 'enhancement'}]);
});
