/** @jest-environment node */
const {TEST_TOKENS} = require('../../../dev/test_logins');
const {PAGEFOLD, PAGEFOLD_PATH, setUpClient} = require('./client');

const client = setUpClient();
const {send, sendGraphql} = client;

describe('authentication', () => {
  test('a revoked token gets 401', async () => {
    client.github.revokeToken(TEST_TOKENS.main);
    expect((await send('GET /user')).status).toBe(401);
  });

  test.each([
    ['publicRepo', 'public_repo'],
    ['noScopes', ''],
    ['fineGrained', null],
  ])('the %s token reports the scopes %p', async (name, scopes) => {
    const {headers} = await send('GET /user', {token: TEST_TOKENS[name]});
    expect(headers.get('X-OAuth-Scopes')).toBe(scopes);
  });

  test.each([
    ['main', 200],
    ['publicRepo', 404],
    ['second', 404],
  ])(
    'a private repository answers the %s token with %i',
    async (name, status) => {
      expect(
        (
          await send('GET /repos/sample-dev/private-notes', {
            token: TEST_TOKENS[name],
          })
        ).status,
      ).toBe(status);
    },
  );

  test('the inbox refuses a fine-grained token', async () => {
    expect(
      (await send('GET /notifications', {token: TEST_TOKENS.fineGrained}))
        .status,
    ).toBe(403);
  });
});

describe('caching and paging', () => {
  test('a matching ETag gets 304 despite no-cache', async () => {
    const {headers} = await send('GET /user');
    const reply = await send('GET /user', {
      headers: {
        'If-None-Match': headers.get('ETag'),
        'Cache-Control': 'no-cache',
      },
    });
    expect(reply.status).toBe(304);
  });

  test('a 304 costs no quota', async () => {
    const {headers} = await send('GET /user');
    await send('GET /user', {headers: {'If-None-Match': headers.get('ETag')}});
    expect((await send('GET /rate_limit')).body.resources.core.used).toBe(1);
  });

  test('the next link names the repository by id and leads to the next page', async () => {
    const {headers} = await send(`GET ${PAGEFOLD_PATH}/commits?per_page=2`);
    const nextUrl = headers.get('Link').match(/<([^>]+)>; rel="next"/)[1];
    expect(nextUrl).toContain(
      `/repositories/${client.github.getRepository(PAGEFOLD).id}/commits`,
    );
    expect((await send(`GET ${nextUrl}`)).body[0].sha).toBe(
      client.github.listCommits(PAGEFOLD)[2].sha,
    );
  });

  test.each([
    ['GET', 301],
    ['POST', 307],
  ])('a %s to a former name gets %i', async (method, status) => {
    client.github.renameRepository(PAGEFOLD, 'acme/folio');
    const reply = await send(`${method} ${PAGEFOLD_PATH}/issues`);
    expect([reply.status, reply.headers.get('Location')]).toEqual([
      status,
      `${client.github.apiUrl}/repositories/${client.github.getRepository('acme/folio').id}/issues`,
    ]);
  });
});

describe('rate limits', () => {
  test('a spent search quota blocks only search', async () => {
    client.github.setRateLimit({resource: 'search', remaining: 0});
    expect((await send('GET /search/repositories?q=pdf')).status).toBe(403);
    expect((await send('GET /user')).status).toBe(200);
  });

  test('GraphQL reports its limit under HTTP 200', async () => {
    client.github.setRateLimit({resource: 'graphql', remaining: 0});
    expect(
      await send('POST /graphql', {body: {query: '{viewer{login}}'}}),
    ).toMatchObject({status: 200, body: {errors: [{type: 'RATE_LIMITED'}]}});
  });
});

describe('faults', () => {
  test('a fault follows `skip` requests and lasts for `times`', async () => {
    client.github.injectFault({
      path: '/user',
      fault: 'server_error',
      skip: 1,
      times: 2,
    });
    for (let index = 0; index < 4; index++) {
      await send('GET /user');
    }
    expect(client.github.requests.map(request => request.status)).toEqual([
      200, 503, 503, 200,
    ]);
  });

  test('a secondary limit leaves quota remaining', async () => {
    client.github.injectFault({fault: 'secondary_rate_limit', retryAfter: 5});
    const {headers} = await send('GET /user');
    expect(headers.get('Retry-After')).toBe('5');
    expect(Number(headers.get('X-RateLimit-Remaining'))).toBeGreaterThan(0);
  });

  test('apply_then_drop keeps the write and loses the reply', async () => {
    client.github.injectFault({method: 'PUT', fault: 'apply_then_drop'});
    await expect(send(`PUT /user/starred/${PAGEFOLD}`)).rejects.toThrow(
      'fetch failed',
    );
    expect(client.github.isStarred(PAGEFOLD)).toBe(true);
  });

  test('truncated_html cuts the page', async () => {
    const wholePage = (await send(`GET ${client.github.webUrl}/trending`)).body;
    client.github.injectFault({path: '/trending', fault: 'truncated_html'});
    const {body} = await send(`GET ${client.github.webUrl}/trending`);
    expect(body.length).toBeLessThan(wholePage.length);
    expect(wholePage.startsWith(body)).toBe(true);
  });

  test('an unknown fault is refused by name', () => {
    expect(() => client.github.injectFault({fault: 'typo'})).toThrow(
      'Unknown fault "typo"',
    );
  });
});

describe('GraphQL', () => {
  test('a field outside the schema is refused', async () => {
    expect(
      (await sendGraphql('{viewer{trending}}')).errors[0].message,
    ).toContain('Cannot query field "trending"');
  });

  test('a missing repository is null beside the others', async () => {
    const reply = await sendGraphql(
      '{r0:repository(owner:"acme",name:"pagefold"){name} r1:repository(owner:"acme",name:"missing"){name}}',
    );
    expect(reply).toMatchObject({
      data: {r0: {name: 'pagefold'}, r1: null},
      errors: [{type: 'NOT_FOUND', path: ['r1']}],
    });
  });
});

test('reset undoes commits and stars', () => {
  const {github} = client;
  const sampleSha = github.getSha(PAGEFOLD);
  github.commitFiles(PAGEFOLD, {files: {'new.txt': 'text'}});
  github.addStar(PAGEFOLD);
  github.reset();
  expect([github.getSha(PAGEFOLD), github.isStarred(PAGEFOLD)]).toEqual([
    sampleSha,
    false,
  ]);
});
