import {StackActions, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useStore} from '../../hooks/use_store';
import {getRouteForUrl} from '../../utils/github_links';

/**
 * Opens the screens that are requested from outside the app: a link, or a tap on the reminder.
 * It waits for the stored data, because a failure to read that closes every screen. Draws nothing.
 */
function ExternalNavigation() {
  const {services, config, isReady} = useStore();
  const container = useNavigation();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const pushScreen = (name, params) =>
      container.dispatch(StackActions.push(name, params));
    const unsubscribeFromLinks = services.links.subscribe(url => {
      const route = getRouteForUrl(url, config.githubWebUrl);
      if (route) {
        pushScreen(route.name, route.params);
      }
    });
    const unsubscribeFromTaps = services.notifier.subscribeToTaps(() =>
      pushScreen('Brief'),
    );
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromTaps();
    };
  }, [container, services, config, isReady]);

  return null;
}

export default observer(ExternalNavigation);
