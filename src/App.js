import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {when} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {ScrollView, StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import EmptyState from './components/states/empty_state';
import MessageHost from './components/states/message_host';
import {StoreContext, useStore} from './hooks/use_store';
import InboxPoller from './screens/inbox/inbox_poller';
import ExternalNavigation from './screens/stacks/external_navigation';
import TabNavigator from './screens/stacks/TabNavigator';
import {createRootStore} from './stores/Root';
import {THEMES} from './theme/themes';
import {ThemeContext} from './theme/use_theme';

/** Does not wait for an effect, so that the device reads its storage while the navigators render. */
function startRootStore(environment) {
  const store = createRootStore(environment);
  store.start();
  return store;
}

function StorageFailure({onRetry}) {
  return (
    <SafeAreaView style={styles.root}>
      <ScrollView>
        <EmptyState
          icon="database"
          title="Your saved data could not be opened"
          message="Nothing was changed. Unlock the device, free some storage and try again."
          action={{label: 'Try again', onPress: onRetry}}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

function Navigation({theme, onReady}) {
  const store = useStore();
  const navigation = useNavigationContainerRef();

  useEffect(
    () =>
      when(
        () => store.isReady,
        () => onReady?.({store, navigation}),
      ),
    [store, navigation, onReady],
  );

  return (
    <NavigationContainer ref={navigation} theme={theme.navigation}>
      <TabNavigator />
      <MessageHost />
      <InboxPoller />
      <ExternalNavigation />
    </NavigationContainer>
  );
}

/**
 * @param {object} props
 * @param {object} props.services The device's capabilities; see docs/architecture.md.
 * @param {{feedUrl: string, githubApiUrl: string, githubWebUrl: string, oauthRedirectUri: string, privacyUrl: string, termsUrl: string}} props.config
 * @param {(app: {store: object, navigation: object}) => void} [props.onReady]
 */
function App({services, config, onReady}) {
  const [store] = useState(() => startRootStore({services, config}));
  const themeSetting = store.settings.theme;
  const systemScheme = useColorScheme();
  const theme =
    THEMES[themeSetting === 'system' ? systemScheme : themeSetting] ??
    THEMES.light;

  useEffect(() => {
    services.appearance.setTheme(themeSetting);
  }, [services, themeSetting]);

  const background = {backgroundColor: theme.colors.background};
  return (
    <GestureHandlerRootView style={[styles.root, background]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreContext value={store}>
          <ThemeContext value={theme}>
            <PaperProvider theme={theme.paper}>
              <StatusBar
                barStyle={theme.isDark ? 'light-content' : 'dark-content'}
              />
              {store.hasFailed ? (
                <StorageFailure onRetry={store.start} />
              ) : (
                <Navigation theme={theme} onReady={onReady} />
              )}
            </PaperProvider>
          </ThemeContext>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});

export default observer(App);
