import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/render_app';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();

test('a screen loads by itself once its rate limit has reset', async () => {
  servers.github.injectFault({
    path: '/users/acme',
    fault: 'secondary_rate_limit',
    retryAfter: 2,
  });

  await renderApp(servers, {
    route: 'User',
    params: {login: 'acme'},
  });

  expect(
    await screen.findByText('Tools for documents and data.'),
  ).toBeOnTheScreen();
});
