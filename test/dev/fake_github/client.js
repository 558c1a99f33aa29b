const {startFakeGitHub} = require('../../../dev/github');
const {TEST_TOKENS} = require('../../../dev/test_logins');

const PAGEFOLD = 'acme/pagefold';
const PAGEFOLD_PATH = `/repos/${PAGEFOLD}`;

/** Starts a fake GitHub for the calling test file, and resets it before each test. */
function setUpClient(options) {
  const client = {
    github: null,
    /** Sends a request such as 'GET /user'. A null `token` is signed out. */
    async send(route, {body, token = TEST_TOKENS.main, headers, signal} = {}) {
      const [method, path] = route.split(' ');
      const response = await fetch(new URL(path, client.github.apiUrl), {
        method,
        signal,
        redirect: 'manual',
        body: JSON.stringify(body),
        headers: {
          'Content-Type': 'application/json',
          ...(token && {Authorization: `Bearer ${token}`}),
          ...headers,
        },
      });
      const text = await response.text();
      const isJson =
        text &&
        response.headers.get('Content-Type')?.includes('application/json');
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? JSON.parse(text) : text,
      };
    },
    async sendGraphql(query, {variables, token} = {}) {
      return (
        await client.send('POST /graphql', {body: {query, variables}, token})
      ).body;
    },
  };
  beforeAll(async () => {
    client.github = await startFakeGitHub(options);
  });
  beforeEach(() => client.github.reset());
  afterAll(() => client.github.stop());
  return client;
}

function encodeText(text) {
  return Buffer.from(text).toString('base64');
}

module.exports = {PAGEFOLD, PAGEFOLD_PATH, encodeText, setUpClient};
