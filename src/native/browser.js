import {Linking} from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';

const BROWSER_OPTIONS = {
  animated: true,
  dismissButtonStyle: 'done',
  enableDefaultShare: true,
  modalEnabled: true,
  showTitle: true,
};

// On Android the consent page must survive a switch to an authenticator app.
const AUTH_OPTIONS = {forceCloseOnRedirection: false, showInRecents: true};

export const browser = {
  /** The in-app browser takes web pages only, and some Android devices have none. */
  async openUrl(url) {
    if (/^https?:/i.test(url) && (await InAppBrowser.isAvailable())) {
      await InAppBrowser.open(url, BROWSER_OPTIONS);
    } else {
      await Linking.openURL(url);
    }
  },

  async openAuthSession(url, redirectUri) {
    const result = await InAppBrowser.openAuth(url, redirectUri, AUTH_OPTIONS);
    return result.type === 'success' ? result.url : null;
  },
};
