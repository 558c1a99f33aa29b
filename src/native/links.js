import {Linking} from 'react-native';

// The scheme also carries the OAuth callback, which only the auth session may read.
const REPOSITORY_LINK = /^starwake:\/\/github\.com\//i;

export const links = {
  subscribe(listener) {
    let isSubscribed = true;
    function reportUrl(url) {
      if (isSubscribed && REPOSITORY_LINK.test(url)) {
        listener(url);
      }
    }
    Linking.getInitialURL().then(reportUrl);
    const subscription = Linking.addEventListener('url', ({url}) =>
      reportUrl(url),
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
