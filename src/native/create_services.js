import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Appearance} from 'react-native';
import 'react-native-get-random-values';
import {captureRef} from 'react-native-view-shot';
import {billing} from './billing';
import {browser} from './browser';
import {cacheFiles, filePicker} from './files';
import {links} from './links';
import Menu from './menu';
import {network} from './network';
import {createNotifier} from './notifier';
import {share} from './share';
import TimePicker from './time_picker';
import {tokenStorage} from './token_storage';
import WebView from './web_view';

/** The phone's implementation of each service in docs/architecture.md. */
export function createServices() {
  return {
    appearance: {
      setTheme: theme =>
        Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    },
    billing,
    browser,
    cacheFiles,
    clipboard: {setText: text => Clipboard.setString(text)},
    filePicker,
    links,
    network,
    notifier: createNotifier(),
    random: {
      getBytes: count => global.crypto.getRandomValues(new Uint8Array(count)),
    },
    share,
    // Android's backup rules name this database's directory.
    storage: createAsyncStorage('starwake'),
    tokenStorage,
    viewCapture: {
      captureView: view => captureRef(view, {format: 'png', result: 'base64'}),
    },
    Menu,
    TimePicker,
    WebView,
  };
}
