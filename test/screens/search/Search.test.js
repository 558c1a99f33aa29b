import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

const getField = () => screen.getByLabelText('Search or paste a link');
const chooseScope = name => fireEvent.press(screen.getByRole('tab', {name}));

function openSearch(params, token = TEST_TOKENS.main) {
  return renderApp(servers, {token, route: 'Search', params});
}

async function submitQuery(query) {
  fireEvent.changeText(getField(), query);
  await act(async () => fireEvent(getField(), 'submitEditing'));
}

function listQueries() {
  return servers.github.requests
    .filter(({path}) => path.startsWith('/search/'))
    .map(({query}) => query.q);
}

test('only a submitted query is sent', async () => {
  await openSearch();
  fireEvent.changeText(getField(), 'page');
  await submitQuery(' pagefold ');
  await screen.findByText('2 repositories');
  expect(listQueries()).toEqual(['pagefold']);
});

test('each scope is searched once, when it is first viewed', async () => {
  await openSearch({query: 'header', scope: 'issues'});
  await screen.findByText('Tables lose their header row');
  chooseScope('PRs');
  await screen.findByText(/pull requests?( found)?$/);
  chooseScope('Issues');
  expect(screen.getByText('Tables lose their header row')).toBeOnTheScreen();
  expect(listQueries()).toEqual(['header is:issue', 'header is:pull-request']);
});

test.each([
  ['acme/pagefold', 'Repository'],
  ['https://github.com/acme/pagefold/issues/477', 'Issue'],
])('%s opens directly', async (query, name) => {
  const {navigation} = await openSearch();
  await submitQuery(query);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name,
    params: {repoFullName: 'acme/pagefold'},
  });
  expect(listQueries()).toEqual([]);
});

test('a query past 256 characters is refused without a request', async () => {
  await openSearch();
  await submitQuery('a'.repeat(257));
  expect(screen.getByText(/up to 256 characters/)).toBeOnTheScreen();
  expect(listQueries()).toEqual([]);
});

test('code search asks for a sign-in', async () => {
  await openSearch({query: 'font', scope: 'code'}, null);
  expect(await screen.findByText('Sign in to search code')).toBeOnTheScreen();
});

test('incomplete results are marked', async () => {
  servers.github.injectFault({path: /search/, fault: 'incomplete_results'});
  await openSearch({query: 'pagefold'});
  expect(await screen.findByText(/results may be missing/)).toBeOnTheScreen();
});

test('the end of a capped list states the limit', async () => {
  servers.github.injectFault({
    path: /search/,
    fault: 'reply',
    status: 200,
    body: {total_count: 4200, items: []},
  });
  await openSearch({query: 'pagefold'});
  expect(await screen.findByText(/only the first 1,000/)).toBeOnTheScreen();
});

test('recent searches belong to the account', async () => {
  const {store} = await openSearch();
  await submitQuery('pagefold');
  fireEvent.changeText(getField(), '');
  await screen.findByLabelText('Remove pagefold');
  await act(() => store.session.signInWithToken(TEST_TOKENS.second));
  expect(store.recentSearches.items).toEqual([]);
});

test('a repeated search is listed once, first', async () => {
  const {store} = await openSearch();
  for (const query of ['pagefold', 'quill', 'Pagefold']) {
    await submitQuery(query);
  }
  await waitFor(() =>
    expect(store.recentSearches.items.map(({query}) => query)).toEqual([
      'Pagefold',
      'quill',
    ]),
  );
});
