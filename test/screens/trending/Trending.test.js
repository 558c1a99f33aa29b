import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {buildTrending, buildTrendingItem} from '../../support/feed_fixtures';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const SUMMARY = 'Converts PDF and Office files to clean Markdown.';
const QUILL = buildTrendingItem({
  repoFullName: 'northwind/quill',
  summary: 'A terminal editor.',
  rank: 2,
});

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

async function restartApp(services) {
  screen.unmount();
  return renderApp(servers, {services});
}

beforeEach(() => servers.feed.setFixture('/trending', buildTrending()));
afterEach(() => jest.restoreAllMocks());

test('a row announces its rank, change, summary, score and stars', async () => {
  await renderApp(servers);

  expect(
    await screen.findByLabelText(
      `Rank 1, acme/pagefold, up 2, ${SUMMARY}, score 8.8, Python, 2,841 stars today`,
    ),
  ).toBeOnTheScreen();
});

test('choosing a period shows its list', async () => {
  servers.feed.setFixture(
    '/trending?period=weekly',
    buildTrending({period: 'weekly', items: [QUILL]}),
  );
  await renderApp(servers);

  fireEvent.press(screen.getByRole('tab', {name: 'Week'}));

  expect(await screen.findByText('A terminal editor.')).toBeOnTheScreen();
});

test('the language search ignores letter case and stray spaces', async () => {
  await renderApp(servers);
  await screen.findByText(SUMMARY);
  fireEvent.press(screen.getByLabelText('Language: All languages'));

  fireEvent.changeText(
    await screen.findByLabelText('Search languages'),
    ' c# ',
  );

  expect(screen.getByText('C#')).toBeOnTheScreen();
  expect(screen.queryByText('Rust')).toBeNull();
});

test('the language filter is remembered after a restart', async () => {
  servers.feed.setFixture(
    '/trending?period=daily&language=C%23',
    buildTrending({language: 'C#', items: [QUILL]}),
  );
  const {services} = await renderApp(servers);
  await screen.findByText(SUMMARY);
  fireEvent.press(screen.getByLabelText('Language: All languages'));
  fireEvent.press(await screen.findByText('C#'));

  await restartApp(services);

  expect(await screen.findByText('A terminal editor.')).toBeOnTheScreen();
});

test('pull to refresh shows the new list', async () => {
  await renderApp(servers);
  await screen.findByText(SUMMARY);
  servers.feed.setFixture('/trending', buildTrending({items: [QUILL]}));

  pullToRefresh();

  expect(await screen.findByText('A terminal editor.')).toBeOnTheScreen();
});

test('repositories that the last visit lacked are marked', async () => {
  const {services} = await renderApp(servers);
  await screen.findByText(SUMMARY);
  const items = [buildTrendingItem(), QUILL];
  servers.feed.setFixture('/trending', buildTrending({items}));
  const realNow = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 3600 * 1000);

  await restartApp(services);

  expect(
    await screen.findByLabelText(/quill, .*new since your last visit/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/1 new since your last visit/)).toBeOnTheScreen();
});

test('a computed list says that Starwake ranked it', async () => {
  servers.feed.setFixture(
    '/trending',
    buildTrending({rankingSource: 'computed'}),
  );

  await renderApp(servers);

  expect(await screen.findByText(/Ranked by Starwake/)).toBeOnTheScreen();
});

test('a 5xx response shows the cached list with the offline banner', async () => {
  const {services} = await renderApp(servers);
  await screen.findByText(SUMMARY);
  servers.feed.setHandler('/trending', (_, response) =>
    response.sendStatus(503),
  );

  await restartApp(services);

  expect(
    await screen.findByText(/^Offline · updated \d+:\d\d$/),
  ).toBeOnTheScreen();
  expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
});

test('a 5xx response without a cache shows the empty state', async () => {
  servers.feed.setHandler('/trending', (_, response) =>
    response.sendStatus(503),
  );

  await renderApp(servers);

  expect(
    await screen.findByText('No data yet; connect to load trends'),
  ).toBeOnTheScreen();
});

test('the list loads by itself when the network returns', async () => {
  servers.feed.setHandler('/trending', request => request.socket.destroy());
  const {services} = await renderApp(servers);
  await screen.findByText('No data yet; connect to load trends');
  act(() => services.network.setOnline(false));
  servers.feed.setFixture('/trending', buildTrending());

  act(() => services.network.setOnline(true));

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
});
