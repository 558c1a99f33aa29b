import {nativeModules} from './support/native_modules';
import {
  act,
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppRegistry, DeviceEventEmitter, Linking} from 'react-native';
// Compiled up front: on a cold cache that takes longer than a query waits.
import '../../src/screens/repository/Repository';
import {buildTrending} from '../support/feed_fixtures';
import {setUpTestServers} from '../support/test_servers';

// Its timer would outlive the test, and Jest has no `requestIdleCallback`.
jest.mock('../../src/components/markdown/warm_up');

configure({asyncUtilTimeout: 20000});

const PRESS_EVENT_TYPE = 1;
const servers = setUpTestServers();
let registeredName;
let RootComponent;

beforeAll(() => {
  process.env.STARWAKE_FEED_URL = servers.config.feedUrl;
  process.env.STARWAKE_GITHUB_API_URL = servers.config.githubApiUrl;
  process.env.STARWAKE_GITHUB_WEB_URL = servers.config.githubWebUrl;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getComponent] = registerComponent.mock.lastCall;
  registeredName = name;
  RootComponent = getComponent();
});

async function launchApp() {
  servers.feed.setFixture('/trending', buildTrending());
  render(<RootComponent />);
  await screen.findByRole('button', {name: /^Rank 1/});
}

test('the entry registers the component that the native projects start', () => {
  expect(registeredName).toBe('Starwake');
});

test('the entry shows Trending from the configured feed', async () => {
  await launchApp();

  expect(screen.getByText(/^Converts PDF and Office/)).toBeOnTheScreen();
});

test('the entry asks the store for purchases at launch', async () => {
  await launchApp();

  expect(nativeModules.StoreBilling.getPurchases).toHaveBeenCalledTimes(1);
});

test('a tap on the reminder opens the daily brief', async () => {
  await launchApp();

  await act(async () =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: PRESS_EVENT_TYPE,
      detail: {notification: {id: 'daily-brief-1'}},
    }),
  );

  await waitFor(() =>
    expect(servers.feed.requests.map(({url}) => url)).toContain('/brief'),
  );
});

test('a repository link that launches the app opens the repository', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(
    'starwake://github.com/acme/pagefold',
  );

  render(<RootComponent />);

  expect(await screen.findByRole('tab', {name: /Commits/})).toBeOnTheScreen();
});
