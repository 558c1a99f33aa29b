import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';
import {createTestServices} from '../../support/test_services';

const servers = setUpTestServers();
const BYTES_PER_MB = 1024 * 1024;

test('the chosen theme applies after a restart', async () => {
  const {services} = await renderApp(servers, {route: 'Settings'});
  fireEvent.press(screen.getByRole('tab', {name: 'Dark'}));
  screen.unmount();

  await renderApp(servers, {services});

  expect(services.appearance.setTheme).toHaveBeenLastCalledWith('dark');
});

test('lowering the cache limit removes the oldest files', async () => {
  const services = createTestServices();
  jest.spyOn(services.cacheFiles, 'remove');
  jest.spyOn(services.cacheFiles, 'list').mockResolvedValue([
    {name: 'newer', sizeBytes: 40 * BYTES_PER_MB, modifiedAt: 2},
    {name: 'older', sizeBytes: 30 * BYTES_PER_MB, modifiedAt: 1},
  ]);
  await renderApp(servers, {services, route: 'Settings'});
  await screen.findByText('70 MB');
  fireEvent.press(screen.getByText('Cache limit'));

  fireEvent.press(await screen.findByText('50 MB'));

  expect(await screen.findByText('40 MB')).toBeOnTheScreen();
  expect(services.cacheFiles.remove).toHaveBeenLastCalledWith('older');
});

test('a confirmed sign-out deletes the token', async () => {
  const {services} = await renderApp(servers, {
    token: TEST_TOKENS.main,
    route: 'Settings',
  });
  fireEvent.press(screen.getByText('Sign out'));

  fireEvent.press(await screen.findByText('Sign out now'));

  await waitFor(async () =>
    expect(await services.tokenStorage.load()).toBeNull(),
  );
});

test('the privacy policy opens in the browser', async () => {
  const config = {...servers.config, privacyUrl: 'https://example.com/privacy'};
  const {services} = await renderApp({config}, {route: 'Settings'});

  fireEvent.press(screen.getByText('Privacy policy'));

  expect(services.browser.openUrl).toHaveBeenCalledWith(config.privacyUrl);
});
