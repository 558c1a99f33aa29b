import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {buildInsight, buildTrendingItem} from '../../support/feed_fixtures';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const INSIGHT_URL = '/insight/acme/pagefold';

function renderInsight({item, ...options} = {}) {
  const params = {repoFullName: 'acme/pagefold', item};
  return renderApp(servers, {route: 'Insight', params, ...options});
}

beforeEach(() => servers.feed.setFixture(INSIGHT_URL, buildInsight()));

test('the radar is drawn from the row before the insight arrives', async () => {
  servers.feed.setHandler(INSIGHT_URL, () => {});

  await renderInsight({item: buildTrendingItem()});

  expect(
    screen.getByLabelText(
      'Scores out of 10: Pain point 8, Clarity 9, Value 9, Momentum 10, Activity 8, Freshness 9',
    ),
  ).toBeOnTheScreen();
});

test('the best rank names its language list', async () => {
  servers.feed.setFixture(
    INSIGHT_URL,
    buildInsight({bestRank: 4, rankListLanguage: 'Rust'}),
  );

  await renderInsight();

  expect(await screen.findByLabelText('Best in Rust: #4')).toBeOnTheScreen();
});

test.each([1, null])(
  'the star’s reason is shown when the feed’s repoId is %s',
  async repoId => {
    servers.feed.setFixture(INSIGHT_URL, buildInsight({repoId}));
    const {store} = await renderInsight({token: TEST_TOKENS.main});

    await store.stars.saveNote(buildInsight(), {
      reason: 'for invoices',
      groupId: null,
    });

    expect(await screen.findByText('for invoices')).toBeOnTheScreen();
  },
);

test('provisional scores are labelled', async () => {
  servers.feed.setFixture(INSIGHT_URL, buildInsight({isProvisional: true}));

  await renderInsight();

  expect(await screen.findByText('Provisional')).toBeOnTheScreen();
});

test('"Why these scores" shows the evidence', async () => {
  await renderInsight();

  fireEvent.press(
    await screen.findByRole('button', {name: 'Why these scores'}),
  );

  expect(
    await screen.findByText('98 commits in the last 30 days'),
  ).toBeOnTheScreen();
});

test('with Pro the timeline has a text equivalent', async () => {
  servers.feed.setFixture('/ranks/acme/pagefold', {
    repoFullName: 'acme/pagefold',
    rankListLanguage: null,
    items: [
      {date: '2025-01-01', rank: 2},
      {date: '2025-01-02', rank: null},
      {date: '2025-01-03', rank: 5},
    ],
  });

  await renderInsight({isPro: true});

  expect(
    await screen.findByLabelText(
      'Rank history. Listed on 2 days, best #2 on Jan 1, 2025',
    ),
  ).toBeOnTheScreen();
});

test('a timeline without a ranked day is a sentence, not an empty chart', async () => {
  servers.feed.setFixture('/ranks/acme/pagefold', {
    repoFullName: 'acme/pagefold',
    rankListLanguage: null,
    items: [{date: '2025-01-01', rank: null}],
  });

  await renderInsight({isPro: true});

  await screen.findByText(/^Not on this list/);
  expect(screen.queryByLabelText(/^Rank history/)).not.toBeOnTheScreen();
});

test('Watch stores the current rank and score', async () => {
  const {store} = await renderInsight();

  fireEvent.press(await screen.findByLabelText('Watch'));

  await screen.findByLabelText('Unwatch');
  expect(store.watchlist.items).toMatchObject([{lastRank: 1, lastScore: 8.8}]);
});

test('the share card is previewed, then shared as an image', async () => {
  const {services} = await renderInsight();
  fireEvent.press(await screen.findByLabelText('Share card'));

  fireEvent.press(await screen.findByRole('button', {name: 'Share image'}));

  await waitFor(() =>
    expect(services.share.shareImage).toHaveBeenCalledWith(
      expect.objectContaining({fileName: 'acme-pagefold.png'}),
    ),
  );
});

test('a render error is contained to its screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  servers.feed.setHandler(INSIGHT_URL, (_, response) => response.json({}));

  await renderInsight();

  expect(
    await screen.findByText('This screen could not be shown'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Discover')).toBeOnTheScreen();
  console.error.mockRestore();
});
