import {screen} from '@testing-library/react-native';
import {buildDeepDive} from '../../support/feed_fixtures';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const DEEP_DIVE_URL = '/deepdive/acme/pagefold';

function renderDeepDive() {
  const params = {repoFullName: 'acme/pagefold'};
  return renderApp(servers, {route: 'DeepDive', params});
}

test('a deep dive with content uses one of the three', async () => {
  servers.feed.setFixture(DEEP_DIVE_URL, buildDeepDive());

  await renderDeepDive();

  expect(
    await screen.findByText('2 of 3 free deep dives left today'),
  ).toBeOnTheScreen();
});

test('missing use cases are stated', async () => {
  servers.feed.setFixture(DEEP_DIVE_URL, buildDeepDive({useCases: []}));

  await renderDeepDive();

  expect(
    await screen.findByText('Its README names no use cases.'),
  ).toBeOnTheScreen();
});

test('an empty deep dive costs nothing', async () => {
  servers.feed.setFixture(
    DEEP_DIVE_URL,
    buildDeepDive({coreFeatures: [], useCases: []}),
  );

  const {store} = await renderDeepDive();

  await screen.findByText('This did not use a free deep dive.');
  expect(store.deepDives.getRemainingCount()).toBe(3);
});

test('a failed deep dive costs nothing', async () => {
  servers.feed.setHandler(DEEP_DIVE_URL, (_, response) =>
    response.sendStatus(503),
  );

  const {store} = await renderDeepDive();

  await screen.findByText('No data yet; connect to load trends');
  expect(store.deepDives.getRemainingCount()).toBe(3);
});
