import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildSummary} from '../../support/feed_fixtures';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

function buildBrief(date, title, overrides) {
  const items = [{kind: 'leader', title, repoFullName: 'acme/pagefold'}];
  return {date, previousDate: null, nextDate: null, items, ...overrides};
}

async function renderDiscoverWatching(repository) {
  const app = await renderApp(servers);
  await act(() => app.store.watchlist.watch(repository));
  await app.navigate('DiscoverTab');
  return app;
}

beforeEach(() => {
  const {feed} = servers;
  feed.setFixture(
    '/brief',
    buildBrief('2027-01-10', 'pagefold leads', {previousDate: '2027-01-09'}),
  );
  feed.setFixture('/languages', {
    startDate: '2027-01-04',
    endDate: '2027-01-10',
    items: [{language: 'Rust', count: 12, change: 3, hasList: true}],
  });
  feed.setFixture('/picks', {collections: []});
  feed.setFixture('/summaries', {items: [buildSummary()]});
});

test('an earlier brief can be opened', async () => {
  servers.feed.setFixture(
    '/brief?date=2027-01-09',
    buildBrief('2027-01-09', 'pagefold returns'),
  );
  await renderApp(servers, {route: 'DiscoverTab'});

  fireEvent.press(await screen.findByRole('button', {name: 'Earlier days'}));

  expect(await screen.findByText('pagefold returns')).toBeOnTheScreen();
});

test('the headlines after the fourth are one tap away', async () => {
  const items = ['a', 'b', 'c', 'd', 'e'].map(name => ({
    kind: 'debut',
    title: `${name} enters the list`,
    repoFullName: `acme/${name}`,
  }));
  servers.feed.setFixture('/brief', buildBrief('2027-01-10', '', {items}));
  await renderApp(servers, {route: 'DiscoverTab'});

  fireEvent.press(await screen.findByRole('button', {name: 'All 5 headlines'}));

  expect(await screen.findByText('e enters the list')).toBeOnTheScreen();
});

test('tapping a language filters Trending', async () => {
  await renderApp(servers, {route: 'DiscoverTab'});

  fireEvent.press(
    await screen.findByLabelText(
      'Rust, 12 appearances, up 3 on the week before',
    ),
  );

  expect(await screen.findByLabelText('Language: Rust')).toBeOnTheScreen();
});

test('a failed section leaves the others', async () => {
  servers.feed.setHandler('/picks', (_, response) => response.sendStatus(503));

  await renderApp(servers, {route: 'DiscoverTab'});

  await screen.findByText('No data yet; connect to load trends');
  expect(await screen.findByText('pagefold leads')).toBeOnTheScreen();
});

test('with no section loaded there is one empty state', async () => {
  for (const path of ['/brief', '/languages', '/picks']) {
    servers.feed.setHandler(path, (_, response) => response.sendStatus(503));
  }

  await renderApp(servers, {route: 'DiscoverTab'});

  await waitFor(() =>
    expect(screen.queryByText('Picks')).not.toBeOnTheScreen(),
  );
  expect(
    screen.getByText('No data yet; connect to load trends'),
  ).toBeOnTheScreen();
});

test('the watchlist shows rank and score changes', async () => {
  await renderDiscoverWatching(buildSummary({currentRank: 3, totalScore: 9.1}));

  expect(await screen.findByLabelText('up 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('down 0.3')).toBeOnTheScreen();
});

test('a change is no longer highlighted once the user has looked', async () => {
  const {navigate} = await renderDiscoverWatching(
    buildSummary({currentRank: 3}),
  );
  await screen.findByText('1 changed');

  await navigate('TrendingTab');
  await navigate('DiscoverTab');

  await waitFor(() =>
    expect(screen.queryByText('1 changed')).not.toBeOnTheScreen(),
  );
});

test('a watched name never reaches the feed', async () => {
  await renderDiscoverWatching({repoFullName: 'sample-dev/private-notes'});

  await screen.findByText('Has not trended in 180 days');
  expect(JSON.stringify(servers.feed.requests)).not.toContain('private-notes');
});
