import {act} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();

let app;

function getRouteNames(tabName) {
  const {routes: tabs} = app.navigation.getRootState();
  const {state} = tabs.find(tab => tab.name === tabName);
  return state.routes.map(route => route.name);
}

function signIn(token) {
  return act(() => app.store.session.signInWithToken(token));
}

function signOut() {
  return act(() => app.store.session.signOut());
}

beforeEach(async () => {
  app = await renderApp(servers, {
    token: TEST_TOKENS.main,
    route: 'User',
    params: {login: 'acme'},
  });
});

test('signing out closes the screens of the other tabs', async () => {
  await app.navigate('ProfileTab');

  await signOut();

  expect(getRouteNames('TrendingTab')).toEqual(['Trending']);
});

test('the same account returns to the screen that it was on', async () => {
  await signOut();

  await signIn(TEST_TOKENS.main);

  expect(getRouteNames('TrendingTab')).toEqual(['Trending', 'User']);
});

test('another account keeps only the screens opened since the sign-out', async () => {
  await signOut();
  await app.navigate('Brief');

  await signIn(TEST_TOKENS.second);

  expect(getRouteNames('TrendingTab')).toEqual(['Trending', 'Brief']);
});

test('switching accounts directly closes the screens of the first', async () => {
  await app.navigate('SignIn');

  await signIn(TEST_TOKENS.second);

  expect(getRouteNames('TrendingTab')).toEqual(['Trending', 'SignIn']);
});
