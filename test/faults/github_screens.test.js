import {screen} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../dev/test_logins';
import {createTestStore} from '../support/create_test_store';
import {GITHUB_SCREENS} from '../support/remote_screens';
import {renderApp} from '../support/render_app';
import {shortenRequestTimeout} from '../support/request_timeout';
import {expectText} from '../support/screen_actions';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();

let services;

function injectLastingFault(fault) {
  servers.github.injectFault({fault, times: Infinity});
}

beforeEach(async () => {
  ({services} = await createTestStore(servers, {token: TEST_TOKENS.main}));
});

describe.each(GITHUB_SCREENS)('$title', ({route, params, text}) => {
  const renderScreen = () => renderApp(servers, {services, route, params});

  test.each([
    ['drop_connection', 'Connect to load this page'],
    ['server_error', 'GitHub is unavailable'],
    ['rate_limit', 'It resets at'],
    ['secondary_rate_limit', 'It resets at'],
    ['malformed_json', 'The reply could not be read'],
    ['unauthorized', 'GitHub ended your sign-in'],
  ])('under %s it says "%s"', async (fault, message) => {
    injectLastingFault(fault);

    await renderScreen();

    await expectText(message);
  });

  test('under a timeout it says so', async () => {
    injectLastingFault('timeout');
    shortenRequestTimeout();

    await renderScreen();

    await expectText('took too long to answer');
  });

  test('after an offline restart it shows the cached content', async () => {
    const {store} = await renderScreen();
    await expectText(text);
    screen.unmount();
    await store.api.cache.trim();
    injectLastingFault('drop_connection');
    services.network.setOnline(false);

    await renderScreen();

    await expectText(text);
    await expectText('Offline · ');
  });
});
