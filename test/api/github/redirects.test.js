import axios from 'axios';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {createGitHubRequest} from '../../../src/api/requests';
import {createTestStore} from '../../support/create_test_store';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const defaultAdapter = axios.defaults.adapter;

/** Follows redirects as React Native does: iOS drops the request's headers, and Android keeps them. */
function setPlatformAdapter(platform) {
  axios.defaults.adapter = async config => {
    const {url, data: body} = config;
    const method = config.method.toUpperCase();
    const headers = config.headers.toJSON();
    let response = await fetch(url, {
      method,
      headers,
      body,
      redirect: 'manual',
    });
    const location = response.headers.get('location');
    if ([301, 307].includes(response.status)) {
      response = await fetch(location, {
        method,
        headers: platform === 'ios' ? {} : headers,
        body,
      });
    }
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      data: await response.text(),
      request: {responseURL: response.url},
    };
  };
}

afterEach(() => {
  axios.defaults.adapter = defaultAdapter;
});

describe.each(['ios', 'android'])('on %s', platform => {
  let store;

  function createIssue() {
    return store.api.write({
      method: 'POST',
      path: '/repos/sample-dev/private-notes/issues',
      body: {title: 'After the rename'},
    });
  }

  beforeEach(async () => {
    setPlatformAdapter(platform);
    store = await createTestStore(servers, {token: TEST_TOKENS.main});
    servers.github.renameRepository(
      'sample-dev/private-notes',
      'sample-dev/journal',
    );
  });

  test('a private repository is read under its former name', async () => {
    const request = createGitHubRequest('/repos/sample-dev/private-notes');

    const repository = await store.api.fetchBody(request);

    expect(repository.full_name).toBe('sample-dev/journal');
  });

  test('a write under a former name is applied once', async () => {
    await createIssue();

    expect(servers.github.listIssues('sample-dev/journal')).toMatchObject([
      {title: 'After the rename'},
    ]);
  });

  test('a write under a former name does not sign the user out', async () => {
    servers.github.renameRepository('acme/pagefold', 'acme/fold');

    await store.api.write({
      method: 'PATCH',
      path: '/repos/acme/pagefold/issues/477',
      body: {state: 'closed'},
    });

    expect(store.session.isSignedIn).toBe(true);
  });
});
