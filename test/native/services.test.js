import {nativeModules} from './support/native_modules';
import {Appearance, DeviceEventEmitter, Linking, Platform} from 'react-native';
import {createServices} from '../../src/native/create_services';

const {
  RNAsyncStorage,
  RNCClipboard,
  RNInAppBrowser,
  RNKeychainManager,
  RNViewShot,
} = nativeModules;
const REDIRECT_URI = 'starwake://oauth/callback';
const CALLBACK_URL = `${REDIRECT_URI}?code=sample&state=sample`;
const REPOSITORY_LINK = 'starwake://github.com/acme/pagefold';
const services = createServices();

function emitUrl(url) {
  Linking.addEventListener.mock.calls.forEach(([, listener]) =>
    listener({url}),
  );
}

function flushPromises() {
  return new Promise(setImmediate);
}

describe('tokenStorage', () => {
  const {tokenStorage} = services;

  test('loads what it saved', async () => {
    await tokenStorage.save({token: 'sample'});

    expect(await tokenStorage.load()).toEqual({token: 'sample'});
  });

  test('loads null once cleared', async () => {
    await tokenStorage.save({token: 'sample'});

    await tokenStorage.clear();

    expect(await tokenStorage.load()).toBeNull();
  });

  test('saves for this device only', async () => {
    await tokenStorage.save({});

    const [options] =
      RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
    expect(options.accessible).toMatch(/ThisDeviceOnly$/);
  });

  test('rejects when the keychain refuses', async () => {
    RNKeychainManager.setGenericPasswordForOptions.mockResolvedValue(false);

    await expect(tokenStorage.save({})).rejects.toThrow('did not store');
  });
});

describe('network', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('isConnected %s is reported as %s', async (isConnected, expected) => {
    const listener = jest.fn();
    const unsubscribe = services.network.subscribe(listener);
    await flushPromises();

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});
    unsubscribe();

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  test('sends no reachability probe', async () => {
    const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
    const unsubscribe = services.network.subscribe(() => {});

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      isConnected: true,
    });
    await flushPromises();
    unsubscribe();

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('links', () => {
  test('reports the link that launched the app', async () => {
    const listener = jest.fn();
    Linking.getInitialURL.mockResolvedValueOnce(REPOSITORY_LINK);

    services.links.subscribe(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[REPOSITORY_LINK]]);
  });

  test('reports a repository link but not an OAuth callback', () => {
    const listener = jest.fn();
    services.links.subscribe(listener);

    emitUrl(CALLBACK_URL);
    emitUrl(REPOSITORY_LINK);

    expect(listener.mock.calls).toEqual([[REPOSITORY_LINK]]);
  });
});

describe('browser', () => {
  const {browser} = services;
  const PAGE_URL = 'https://starwake.example/';

  beforeAll(() => {
    // The library uses the native auth session from iOS 11 on.
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');
  });

  test('opens a web page in the in-app browser', async () => {
    await browser.openUrl(PAGE_URL);

    expect(RNInAppBrowser.open.mock.lastCall).toMatchObject([{url: PAGE_URL}]);
  });

  test('hands a mail address to the system', async () => {
    await browser.openUrl('mailto:team@starwake.example');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:team@starwake.example',
    );
  });

  test('hands a web page to the system when there is no in-app browser', async () => {
    RNInAppBrowser.isAvailable.mockResolvedValue(false);

    await browser.openUrl(PAGE_URL);

    expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
  });

  test('an auth session resolves with the callback URL', async () => {
    RNInAppBrowser.openAuth.mockResolvedValue({
      type: 'success',
      url: CALLBACK_URL,
    });
    RNInAppBrowser.open.mockReturnValue(new Promise(() => {}));

    const session = browser.openAuthSession(PAGE_URL, REDIRECT_URI);
    emitUrl(CALLBACK_URL);

    expect(await session).toBe(CALLBACK_URL);
  });

  test('a dismissed auth session resolves with null', async () => {
    expect(await browser.openAuthSession(PAGE_URL, REDIRECT_URI)).toBeNull();
  });
});

test('storage writes several keys in one call to the backed-up database', async () => {
  await services.storage.setMany({a: '1', b: '2'});

  expect(RNAsyncStorage.setValues.mock.calls).toEqual([
    [
      'starwake',
      [
        {key: 'a', value: '1'},
        {key: 'b', value: '2'},
      ],
    ],
  ]);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the theme %s sets the colour scheme %s', (theme, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(colorScheme);
});

test('clipboard copies text', () => {
  services.clipboard.setText('sample');

  expect(RNCClipboard.setString).toHaveBeenCalledWith('sample');
});

test('random gives different bytes each time', () => {
  const bytes = services.random.getBytes(32);

  expect(bytes).toHaveLength(32);
  expect(services.random.getBytes(32)).not.toEqual(bytes);
});

test('viewCapture asks for a base64 PNG', async () => {
  const viewTag = 7;

  await services.viewCapture.captureView(viewTag);

  expect(RNViewShot.captureRef.mock.lastCall).toMatchObject([
    viewTag,
    {format: 'png', result: 'base64'},
  ]);
});
