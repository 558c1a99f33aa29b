import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {createTestStore} from '../../support/create_test_store';
import {buildSummary} from '../../support/feed_fixtures';
import {renderApp} from '../../support/render_app';
import {starWithReason} from '../../support/star_helpers';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const NAME = 'sample-dev/atlas';
const NEW_NAME = 'acme/globe';
const README_TEXT = 'Maps for everyone.';

function openRepository(params, options) {
  return renderApp(servers, {
    route: 'Repository',
    params: {repoFullName: NAME, ...params},
    ...options,
  });
}

function listApiPaths() {
  return servers.github.requests
    .filter(({host, method}) => host === 'api' && method === 'GET')
    .map(request => request.path);
}

beforeEach(() => {
  servers.github.addRepository({
    fullName: NAME,
    language: 'Go',
    files: {'README.md': README_TEXT, 'src/main.go': 'package main\n'},
  });
});

test('a first visit signed out takes three API requests', async () => {
  await openRepository();
  await screen.findByText(README_TEXT);
  await screen.findByText('Go 100%');

  expect(listApiPaths().sort()).toEqual([
    `/repos/${NAME}`,
    `/repos/${NAME}/languages`,
    `/repos/${NAME}/readme`,
  ]);
});

test.each(['readme', 'languages'])(
  'the %s request does not wait for the repository',
  async route => {
    servers.github.injectFault({path: `/repos/${NAME}`, fault: 'timeout'});

    await openRepository();

    await waitFor(() =>
      expect(listApiPaths()).toContain(`/repos/${NAME}/${route}`),
    );
  },
);

test('the Code tab does not request the README', async () => {
  await openRepository({tab: 'code'});
  await screen.findByText('src');

  expect(listApiPaths()).not.toContain(`/repos/${NAME}/readme`);
});

test.each([
  ['sample-dev/no-readme', 'No README'],
  ['sample-dev/empty', 'This repository is empty'],
  ['acme/legacy-converter', /Use pagefold instead/],
  ['sample-dev/private-notes', 'Not found'],
])('%s shows %s', async (repoFullName, text) => {
  await openRepository({repoFullName});

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('an unknown ref is not reported as a missing README', async () => {
  await openRepository({ref: 'deleted-branch'});

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('a failed README request shows its error', async () => {
  servers.github.injectFault({path: /readme/, fault: 'server_error'});

  await openRepository();

  expect(await screen.findByText('GitHub is unavailable')).toBeOnTheScreen();
});

test.each([
  ['code', 'This repository is empty'],
  ['commits', 'No commits yet'],
  ['releases', 'No releases yet'],
])('the %s tab of an empty repository says so', async (tab, text) => {
  await openRepository({repoFullName: 'sample-dev/empty', tab});

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('Insight opens for a repository that the feed knows', async () => {
  const repoId = servers.github.getRepository(NAME).id;
  servers.feed.setFixture('/summaries', {
    items: [buildSummary({repoId, repoFullName: NAME})],
  });
  const {navigation} = await openRepository();

  fireEvent.press(await screen.findByLabelText('Insight'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Insight',
    params: {repoFullName: NAME},
  });
});

test('a private repository’s name does not reach the feed', async () => {
  await openRepository(
    {repoFullName: 'sample-dev/private-notes'},
    {token: TEST_TOKENS.main},
  );
  await screen.findByText('Private');
  const getFeedRequests = () => JSON.stringify(servers.feed.requests);
  await waitFor(() => expect(getFeedRequests()).toContain('/summaries'));

  expect(getFeedRequests()).not.toContain('private-notes');
});

test('a renamed repository renames its watchlist item', async () => {
  const {store, navigate} = await renderApp(servers);
  const repoId = servers.github.getRepository(NAME).id;
  await act(() => store.watchlist.watch({repoFullName: NAME, repoId}));
  servers.github.renameRepository(NAME, NEW_NAME);

  await navigate('Repository', {repoFullName: NAME});

  await waitFor(() =>
    expect(store.watchlist.items).toMatchObject([{repoFullName: NEW_NAME}]),
  );
});

test('a renamed repository renames its note', async () => {
  const firstStore = await createTestStore(servers, {token: TEST_TOKENS.main});
  await starWithReason(servers.github, firstStore, NAME, {reason: 'tiles'});
  servers.github.renameRepository(NAME, NEW_NAME);

  const {store} = await openRepository({}, {services: firstStore.services});

  await waitFor(() =>
    expect(store.stars.notes.items).toMatchObject([
      {repoFullName: NEW_NAME, reason: 'tiles'},
    ]),
  );
});

test('the ref picker switches the README to another branch', async () => {
  const branch = 'docs/中文#1';
  servers.github.createBranch(NAME, branch);
  servers.github.commitFiles(NAME, {branch, files: {'README.md': '地图'}});
  await openRepository();
  await screen.findByText(README_TEXT);

  fireEvent.press(screen.getByLabelText('Branch or tag: main'));
  fireEvent.press(await screen.findByText(branch));

  expect(await screen.findByText('地图')).toBeOnTheScreen();
});

test('the menu shares the repository’s page', async () => {
  const {services} = await openRepository();

  fireEvent.press(await screen.findByLabelText('Repository actions'));
  fireEvent.press(screen.getByRole('menuitem', {name: 'Share'}));

  expect(services.share.shareUrl).toHaveBeenCalledWith(
    `${servers.github.webUrl}/${NAME}`,
  );
});
