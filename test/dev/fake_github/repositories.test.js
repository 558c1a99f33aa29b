/** @jest-environment node */
const {TEST_TOKENS} = require('../../../dev/test_logins');
const {PAGEFOLD, PAGEFOLD_PATH, encodeText, setUpClient} = require('./client');

const client = setUpClient();
const {send, sendGraphql} = client;

function putFile(
  path,
  {repositoryPath = PAGEFOLD_PATH, token, ...fields} = {},
) {
  return send(`PUT ${repositoryPath}/contents/${path}`, {
    token,
    body: {message: 'Edit', content: encodeText('text\n'), ...fields},
  });
}

async function post(path, body) {
  return (await send(`POST ${PAGEFOLD_PATH}/${path}`, {body})).body;
}

describe('reading', () => {
  test.each([
    ['docs/index.md', {type: 'file', path: 'docs/guide.md'}],
    ['docs/fixtures', {type: 'symlink', target: '../tests/fixtures'}],
    [
      'vendor/ocr',
      {
        type: 'submodule',
        submodule_git_url: 'https://git.example.com/acme/ocr.git',
      },
    ],
    ['tests/fixtures/100%25%20done%20%231.txt', {name: '100% done #1.txt'}],
  ])('%s reads as %j', async (path, expected) => {
    expect(
      (await send(`GET ${PAGEFOLD_PATH}/contents/${path}`)).body,
    ).toMatchObject(expected);
  });

  test('a file over 1 MB has no inline content', async () => {
    expect(
      (
        await send(
          'GET /repos/sample-dev/large-files/contents/measurements.csv',
        )
      ).body,
    ).toMatchObject({content: '', encoding: 'none'});
  });

  test('a directory listing stops at 1,000 entries', async () => {
    expect(
      (await send('GET /repos/sample-dev/large-files/contents/records')).body,
    ).toHaveLength(1000);
  });

  test.each([
    ['commits', 409],
    ['git/trees/main', 409],
    ['contents', 404],
    ['readme', 404],
  ])('an empty repository answers %s with %i', async (path, status) => {
    expect((await send(`GET /repos/sample-dev/empty/${path}`)).status).toBe(
      status,
    );
  });

  test('download_url serves a file from a branch with a slash and a hash', async () => {
    const {body} = await send(
      `GET ${PAGEFOLD_PATH}/contents/README.zh.md?ref=${encodeURIComponent('docs/中文#1')}`,
    );
    expect((await send(`GET ${body.download_url}`)).body).toContain('转换为');
  });

  test('rendered HTML pairs a proxied image with its source', async () => {
    const {body} = await send(`GET ${PAGEFOLD_PATH}/readme`, {
      headers: {Accept: 'application/vnd.github.html+json'},
    });
    expect(body).toMatch(
      /src="[^"]+\/camo\/[^"]+" data-canonical-src="https:\/\/badges.example.com\/build-passing.svg"/,
    );
  });

  test('blame names the commit that changed a line', async () => {
    const sha = client.github.commitFiles(PAGEFOLD, {
      files: {'CONTRIBUTING.md': '# Contributing\n\nChanged.\n'},
    });
    const {data} = await sendGraphql(
      '{repository(owner:"acme",name:"pagefold"){object(expression:"main"){...on Commit{blame(path:"CONTRIBUTING.md"){ranges{startingLine endingLine commit{oid}}}}}}}',
    );
    expect(data.repository.object.blame.ranges).toMatchObject([
      {startingLine: 1, endingLine: 2},
      {startingLine: 3, endingLine: 3, commit: {oid: sha}},
    ]);
  });

  test('code search marks each match inside its fragment', async () => {
    const {body} = await send(
      'GET /search/code?q=uploadFile+repo:acme/pagefold',
      {headers: {Accept: 'application/vnd.github.text-match+json'}},
    );
    const [{fragment, matches}] = body.items[0].text_matches;
    expect(fragment.slice(...matches[0].indices)).toBe('uploadFile');
  });
});

describe('writing', () => {
  test('a commit stores the exact bytes', async () => {
    await putFile('new.txt', {content: encodeText('\ufeffa\r\n☕')});
    expect(client.github.readFile(PAGEFOLD, 'new.txt').toString()).toBe(
      '\ufeffa\r\n☕',
    );
  });

  test.each([
    ['a stale sha', 'README.md', {sha: '0'.repeat(40)}, 409],
    ['a missing sha', 'README.md', {}, 422],
    ['a protected branch', 'new.txt', {branch: 'release/3.1'}, 409],
    ['a missing branch', 'new.txt', {branch: 'missing'}, 404],
    ['a path below a file', 'README.md/new.txt', {}, 422],
    ['a token without scopes', 'new.txt', {token: TEST_TOKENS.noScopes}, 404],
    [
      "another owner's fine-grained token",
      'new.txt',
      {token: TEST_TOKENS.fineGrained},
      403,
    ],
    ['a reader', 'new.txt', {token: TEST_TOKENS.second}, 404],
    [
      'a workflow without its scope',
      '.github/workflows/new.yml',
      {token: TEST_TOKENS.publicRepo},
      404,
    ],
    [
      'an archived repository',
      'new.txt',
      {repositoryPath: '/repos/acme/legacy-converter'},
      403,
    ],
  ])('%s is refused', async (_, path, options, status) => {
    expect((await putFile(path, options)).status).toBe(status);
  });

  test('the first file initializes an empty repository', async () => {
    await putFile('README.md', {repositoryPath: '/repos/sample-dev/empty'});
    expect(client.github.listBranches('sample-dev/empty')).toEqual(['main']);
  });

  test('git data renames a file in one commit', async () => {
    const {github} = client;
    const [parent] = github.listCommits(PAGEFOLD);
    const {mode, sha} = github.getEntry(PAGEFOLD, 'scripts/release.sh');
    const tree = await post('git/trees', {
      base_tree: parent.tree,
      tree: [
        {path: 'scripts/release.sh', mode, sha: null},
        {path: 'bin/release', mode, sha},
      ],
    });
    const commit = await post('git/commits', {
      message: 'Rename',
      tree: tree.sha,
      parents: [parent.sha],
    });
    await send(`PATCH ${PAGEFOLD_PATH}/git/refs/heads/main`, {
      body: {sha: commit.sha},
    });
    expect(
      (await send(`GET ${PAGEFOLD_PATH}/commits/main`)).body.files,
    ).toMatchObject([
      {
        status: 'renamed',
        filename: 'bin/release',
        previous_filename: 'scripts/release.sh',
      },
    ]);
    expect(github.getEntry(PAGEFOLD, 'bin/release').mode).toBe('100755');
  });

  test('a ref does not move backwards without force', async () => {
    const reply = await send(`PATCH ${PAGEFOLD_PATH}/git/refs/heads/main`, {
      body: {sha: client.github.getSha(PAGEFOLD, 'v2.0.0')},
    });
    expect(reply.body.message).toBe('Update is not a fast forward');
  });

  test.each([
    ['main', 'Reference already exists'],
    ['a b', 'refs/heads/a b is not a valid ref name.'],
    ['release', 'Reference update failed'],
  ])('the branch name %p is refused', async (name, message) => {
    expect(
      (
        await post('git/refs', {
          ref: `refs/heads/${name}`,
          sha: client.github.getSha(PAGEFOLD),
        })
      ).message,
    ).toBe(message);
  });

  test('createCommitOnBranch refuses a moved head', async () => {
    const input = {
      branch: {repositoryNameWithOwner: PAGEFOLD, branchName: 'main'},
      expectedHeadOid: '0'.repeat(40),
      message: {headline: 'Edit'},
    };
    const {errors} = await sendGraphql(
      'mutation($input:CreateCommitOnBranchInput!){createCommitOnBranch(input:$input){commit{oid}}}',
      {variables: {input}},
    );
    expect(errors[0].type).toBe('STALE_DATA');
  });

  test('a repository name is taken regardless of case', async () => {
    expect(
      (await send('POST /user/repos', {body: {name: 'DotFiles'}})).body
        .errors[0].message,
    ).toBe('name already exists on this account');
  });
});
