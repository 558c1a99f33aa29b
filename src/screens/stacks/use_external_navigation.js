import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from '../../hooks/use_store';
import {getRouteForUrl} from '../../utils/github_links';

/**
 * Opens the screens that are requested from outside the app: a link, or a tap on the reminder.
 * Call it in the container's parent, whose effects run once the navigators have mounted.
 */
export function useExternalNavigation(navigationRef) {
  const {services, config} = useStore();

  useEffect(() => {
    const pushScreen = (name, params) =>
      navigationRef.dispatch(StackActions.push(name, params));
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
  }, [navigationRef, services, config]);
}
