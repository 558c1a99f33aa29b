import {act, fireEvent, screen} from '@testing-library/react-native';
import {MAIN_LOGIN, TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

function renderUser(login, token) {
  return renderApp(servers, {token, route: 'User', params: {login}});
}

test('the profile lists private repositories too', async () => {
  await renderApp(servers, {token: TEST_TOKENS.main, route: 'ProfileTab'});

  expect(await screen.findByText('private-notes')).toBeOnTheScreen();
});

test('an organization opens from the profile', async () => {
  await renderApp(servers, {token: TEST_TOKENS.main, route: 'ProfileTab'});
  fireEvent.press(await screen.findByText('Organizations'));

  fireEvent.press(await screen.findByText('acme'));

  expect(await screen.findByText('Members')).toBeOnTheScreen();
});

test('an organization shows its repositories signed out', async () => {
  await renderUser('acme');

  expect(await screen.findByText('pagefold')).toBeOnTheScreen();
});

test('Follow follows on GitHub', async () => {
  servers.github.addAccount({login: 'stranger'});
  await renderUser('stranger', TEST_TOKENS.main);

  fireEvent.press(await screen.findByLabelText('Follow stranger'));

  await screen.findByLabelText('Unfollow stranger');
  expect(servers.github.getAccount(MAIN_LOGIN).following).toContain('stranger');
});

test('Follow without its scope offers a new sign-in', async () => {
  servers.github.addAccount({login: 'stranger'});
  await renderUser('stranger', TEST_TOKENS.publicRepo);

  fireEvent.press(await screen.findByLabelText('Follow stranger'));

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
});

test('an unknown account is reported as not found', async () => {
  await renderUser('nobody-here');

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('offline, a profile whose repositories never loaded says how old it is', async () => {
  servers.github.injectFault({path: '/orgs/acme/repos', fault: 'server_error'});
  const {services} = await renderUser('acme');
  await screen.findByText('GitHub is unavailable');

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText(/^Offline · updated/)).toBeOnTheScreen();
});
