import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {getRouteForUrl} from '../utils/github_links';
import {useStore} from './use_store';

/** Returns a function that opens an http(s) or mailto URL outside the app. Other schemes are ignored. */
export function useOpenInBrowser() {
  const {services, messages} = useStore();
  return useCallback(
    url => {
      if (/^(https?:\/\/|mailto:)/i.test(url)) {
        services.browser
          .openUrl(url)
          .catch(() => messages.showToast({text: 'Could not open the link'}));
      }
    },
    [services, messages],
  );
}

/** Returns a function that opens a URL on its own screen if it has one, or else in the browser. */
export function useOpenUrl() {
  const {config} = useStore();
  const navigation = useNavigation();
  const openInBrowser = useOpenInBrowser();
  return useCallback(
    url => {
      const route = getRouteForUrl(url, config.githubWebUrl);
      if (route) {
        navigation.push(route.name, route.params);
      } else {
        openInBrowser(url);
      }
    },
    [config, navigation, openInBrowser],
  );
}
