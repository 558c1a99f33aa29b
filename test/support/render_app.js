import {NavigationContainer, StackActions} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, configure, render, waitFor} from '@testing-library/react-native';
import {PaperProvider} from 'react-native-paper';
import App from '../../src/App';
import {StoreContext} from '../../src/hooks/use_store';
import {THEMES} from '../../src/theme/themes';
import {ThemeContext} from '../../src/theme/use_theme';
import {createTestStore} from './create_test_store';
import {createTestServices} from './test_services';

// The screens wait for real HTTP and git, which a loaded machine slows down.
configure({asyncUtilTimeout: 20000});

// Replies arrive over real sockets at any moment, so no act() scope can hold
// every update. Tests wait for what they assert instead.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

const Stack = createNativeStackNavigator();

/** Renders the whole app without waiting for it to start. */
export function launchApp(servers, props) {
  render(<App config={servers.config} {...props} />);
}

/**
 * Renders the whole app, and opens the screen or tab `route` when it is given.
 * Resolves with `{store, services, navigation, navigate}`.
 */
export async function renderApp(
  servers,
  {token, route, params, isPro, services = createTestServices({isPro})} = {},
) {
  const onReady = jest.fn();
  launchApp(servers, {services, onReady});
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  const [{store, navigation}] = onReady.mock.calls[0];
  const navigate = (name, routeParams) =>
    act(async () =>
      name.endsWith('Tab')
        ? navigation.navigate(name)
        : navigation.dispatch(StackActions.push(name, routeParams)),
    );
  if (token) {
    await act(() => store.session.signInWithToken(token));
  }
  if (route) {
    await navigate(route, params);
  }
  return {store, services, navigation, navigate};
}

/** Renders one component as a screen of its own. Resolves with `{store, services}`. */
export async function renderComponent(
  servers,
  element,
  {theme = 'light', ...storeOptions} = {},
) {
  const store = await createTestStore(servers, storeOptions);
  render(
    <StoreContext value={store}>
      <ThemeContext value={THEMES[theme]}>
        <PaperProvider theme={THEMES[theme].paper}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Test">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </PaperProvider>
      </ThemeContext>
    </StoreContext>,
  );
  return {store, services: store.services};
}
