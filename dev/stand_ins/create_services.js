import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {captureRef} from 'react-native-view-shot';
import {createFakeBilling} from '../../test/fakes/billing';
import {createFakeCacheFiles} from '../../test/fakes/cache_files';
import {createEventSource} from '../../test/fakes/event_source';
import {createFakeNetwork} from '../../test/fakes/network';
import {createFakeTokenStorage} from '../../test/fakes/token_storage';
import {createBrowserStandIn} from './browser';
import {createShareStandIn, filePicker} from './files';
import Menu from './menu';
import {createFakeNotifier} from './notifier';
import TimePicker from './time_picker';
import WebView from './web_view';

function createClipboardStandIn() {
  const clipboard = {
    text: '',
    setText(text) {
      clipboard.text = text;
      navigator.clipboard.writeText(text).catch(() => {});
    },
  };
  return clipboard;
}

/** The preview's version of each service that index.js builds from src/native/. */
export function createPreviewServices({isPro, isOnline}) {
  const network = createFakeNetwork({isOnline});
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return {
    appearance: {setTheme() {}},
    billing: createFakeBilling({isPro, backingStore: window.localStorage}),
    browser: createBrowserStandIn(),
    cacheFiles: createFakeCacheFiles(createAsyncStorage('starwake-cache')),
    clipboard: createClipboardStandIn(),
    filePicker,
    links: createEventSource(),
    network,
    notifier: createFakeNotifier(),
    random: {getBytes: count => crypto.getRandomValues(new Uint8Array(count))},
    share: createShareStandIn(),
    storage: createAsyncStorage('starwake'),
    tokenStorage: createFakeTokenStorage(window.localStorage),
    viewCapture: {captureView: view => captureRef(view, {result: 'base64'})},
    Menu,
    TimePicker,
    WebView,
  };
}
