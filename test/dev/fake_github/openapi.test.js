/** @jest-environment node */
const fs = require('node:fs');
const path = require('node:path');
const Ajv = require('ajv');
const addFormats = require('ajv-formats');
const {PAGEFOLD, PAGEFOLD_PATH, encodeText, setUpClient} = require('./client');

const DESCRIPTION_PATH = path.resolve(
  process.env.SAMPLE_DATA_DIR ?? '../shared/data',
  'github_openapi.json',
);
const API_VERSIONS = ['2022-11-28', '2026-03-10'];
const REMOVED_FIELDS = [
  'assignee',
  'merge_commit_sha',
  'has_downloads',
  'rate',
];
// GitHub sends null for these, although its description does not say so.
const NULLABLE_FIELDS = [
  'user',
  'repo',
  'actor',
  'latest_comment_url',
  'line',
  'original_line',
];

const READ_PATHS = [
  ...[
    'user',
    'user/orgs',
    'user/repos',
    'user/starred',
    'user/followers',
    'user/following',
    'users/reviewer',
    'users/reviewer/repos',
    'orgs/acme',
    'orgs/litware',
    'orgs/acme/repos',
    'orgs/acme/members',
    'orgs/acme/teams',
    'notifications?all=true',
    'rate_limit',
    'repos/newcomer/pagefold',
    'search/repositories?q=markdown',
    'search/code?q=convert',
    'search/issues?q=is:issue',
    'search/issues?q=is:pr',
  ].map(suffix => `/${suffix}`),
  ...[
    '',
    '/languages',
    '/topics',
    '/readme',
    '/contents/docs',
    '/contents/LICENSE',
    '/contents/docs%2Ffixtures',
    '/contents/vendor%2Focr',
    '/git/trees/main?recursive=1',
    '/git/ref/heads%2Fmain',
    '/branches',
    '/branches/main',
    '/tags',
    '/commits?per_page=100',
    '/commits/v3.0.0',
    '/compare/main...reorganize',
    '/releases',
    '/releases/latest',
    '/forks',
    '/stargazers/history',
    '/assignees',
    '/collaborators',
    '/labels',
    '/milestones',
    '/issues?state=all',
    '/issues/477',
    '/issues/477/comments',
    '/issues/477/reactions',
    '/issues/477/timeline',
    '/issues/471/timeline',
    '/issues/469/timeline',
    '/issues/482/timeline',
    '/pulls?state=all',
    '/pulls/482',
    '/pulls/469',
    '/pulls/473',
    '/pulls/466',
    '/pulls/480/files',
    '/pulls/482/commits',
    '/pulls/482/comments',
    '/pulls/479/comments',
    '/pulls/482/reviews',
    '/pulls/482/requested_reviewers',
    '/commits/retry-uploads/check-runs',
    '/commits/retry-uploads/status',
    '/commits/retry-uploads/statuses',
  ].map(suffix => PAGEFOLD_PATH + suffix),
];

const client = setUpClient();

function listWrites() {
  const [{sha, tree}] = client.github.listCommits(PAGEFOLD);
  return [
    ['POST /user/repos', {name: 'new', auto_init: true}],
    [`POST ${PAGEFOLD_PATH}/forks`, {}],
    [
      `PUT ${PAGEFOLD_PATH}/contents/new.txt`,
      {message: 'Add', content: encodeText('text')},
    ],
    [
      `DELETE ${PAGEFOLD_PATH}/contents/LICENSE`,
      {message: 'Delete', sha: client.github.getEntry(PAGEFOLD, 'LICENSE').sha},
    ],
    [`POST ${PAGEFOLD_PATH}/git/blobs`, {content: 'text'}],
    [
      `POST ${PAGEFOLD_PATH}/git/trees`,
      {tree: [{path: 'a', mode: '100644', content: 'text'}]},
    ],
    [
      `POST ${PAGEFOLD_PATH}/git/commits`,
      {message: 'Empty', tree, parents: [sha]},
    ],
    [`POST ${PAGEFOLD_PATH}/git/refs`, {ref: 'refs/heads/new', sha}],
    [
      `POST ${PAGEFOLD_PATH}/issues`,
      {title: 'Title', labels: ['new'], assignees: ['reviewer'], milestone: 1},
    ],
    [
      `PATCH ${PAGEFOLD_PATH}/issues/477`,
      {
        title: 'Title',
        state: 'closed',
        labels: [],
        assignees: [],
        milestone: null,
      },
    ],
    [`GET ${PAGEFOLD_PATH}/issues/477/timeline`],
    [`POST ${PAGEFOLD_PATH}/issues/477/comments`, {body: 'Text'}],
    [
      `POST ${PAGEFOLD_PATH}/pulls`,
      {title: 'Title', base: 'main', head: 'tabs'},
    ],
    [
      `POST ${PAGEFOLD_PATH}/pulls/482/requested_reviewers`,
      {reviewers: ['reviewer'], team_reviewers: ['core']},
    ],
    [`POST ${PAGEFOLD_PATH}/pulls/482/reviews`, {event: 'APPROVE'}],
    [`PUT ${PAGEFOLD_PATH}/pulls/482/merge`, {}],
    [`GET ${PAGEFOLD_PATH}/issues/482/timeline`],
    [`PUT ${PAGEFOLD_PATH}/pulls/479/merge-async`, {}],
  ];
}

function allowNull(schema) {
  return {anyOf: [schema, {type: 'null'}]};
}

/** Converts OpenAPI 3.0 schemas to JSON Schema, allowing for GitHub's known differences. */
function loadDescription(apiVersion) {
  return JSON.parse(fs.readFileSync(DESCRIPTION_PATH, 'utf8'), (_, value) => {
    if (value?.constructor !== Object) {
      return value;
    }
    const {nullable, discriminator, ...schema} = value;
    if (Array.isArray(schema.required) && apiVersion !== API_VERSIONS[0]) {
      schema.required = schema.required.filter(
        name => !REMOVED_FIELDS.includes(name),
      );
    }
    const nullableNames = schema.properties?.latest_comment_url
      ? [...NULLABLE_FIELDS, 'url']
      : NULLABLE_FIELDS;
    for (const name of nullableNames.filter(
      candidate => schema.properties?.[candidate],
    )) {
      schema.properties[name] = allowNull(schema.properties[name]);
    }
    return nullable === true ? allowNull(schema) : schema;
  });
}

function createValidator(apiVersion) {
  const {paths, components} = loadDescription(apiVersion);
  const ajv = addFormats(
    new Ajv({
      strict: false,
      logger: false,
      validateSchema: false,
      inlineRefs: false,
      code: {optimize: false},
    }),
  );
  ajv.addSchema({paths, components}, 'github');
  const templates = Object.keys(paths).sort(
    (first, second) => first.split('{').length - second.split('{').length,
  );
  return async (route, body) => {
    const [method, url] = route.split(' ');
    const reply = await client.send(route, {
      body,
      headers: {'X-GitHub-Api-Version': apiVersion},
    });
    const template = templates.find(candidate =>
      new RegExp(`^${candidate.replace(/{[^}]+}/g, '[^/]+')}$`).test(
        url.split('?')[0],
      ),
    );
    if (reply.status >= 300) {
      return {route, errors: reply.body};
    }
    const pointer = [
      'paths',
      template,
      method.toLowerCase(),
      'responses',
      String(reply.status),
      'content',
      'application/json',
      'schema',
    ].map(part => encodeURIComponent(part.replaceAll('/', '~1')));
    const validate = ajv.getSchema(`github#/${pointer.join('/')}`);
    return {
      route,
      errors: validate(reply.body) ? null : ajv.errorsText(validate.errors),
    };
  };
}

test.each(READ_PATHS)('GET %s succeeds', async readPath => {
  expect((await client.send(`GET ${readPath}`)).status).toBe(200);
});

if (fs.existsSync(DESCRIPTION_PATH)) {
  test.each(API_VERSIONS)(
    "replies for version %s match GitHub's OpenAPI description",
    async apiVersion => {
      const validateReply = createValidator(apiVersion);
      const results = [];
      for (const [route, body] of [
        ...READ_PATHS.map(readPath => [`GET ${readPath}`]),
        ...listWrites(),
      ]) {
        results.push(await validateReply(route, body));
      }
      expect(results.filter(result => result.errors)).toEqual([]);
    },
  );
}
