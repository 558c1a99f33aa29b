/**
 * Fakes the native half of each library, and restores it before each test, so
 * that the adapters run against the libraries' real JavaScript. Import it first.
 */
import fs from 'node:fs';
import {NativeModules} from 'react-native';
import {createEventSource} from '../../fakes/event_source';
import {CACHES_DIRECTORY, createFakeFileModule} from './fake_file_module';

const resolveWith = value => jest.fn(async () => value);
const createEmitterMethods = () => ({addListener() {}, removeListeners() {}});

function createNotifeeModule() {
  const triggers = new Map();
  return {
    ...createEmitterMethods(),
    ANDROID_API_LEVEL: 36,
    triggers,
    cancelAllNotifications: async () => triggers.clear(),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => triggers.delete(id)),
    cancelTriggerNotification: async id => triggers.delete(id),
    createChannel: resolveWith(),
    createTriggerNotification: async (notification, trigger) =>
      triggers.set(notification.id, {notification, trigger}),
    getInitialNotification: resolveWith(null),
    getNotificationSettings: resolveWith({authorizationStatus: 1}),
    getTriggerNotificationIds: async () => [...triggers.keys()],
    getTriggerNotifications: async () => [...triggers.values()],
    isChannelBlocked: resolveWith(false),
    openNotificationSettings: resolveWith(),
    requestPermission: resolveWith({authorizationStatus: 1}),
  };
}

function createKeychainModule() {
  const passwords = new Map();
  return {
    setGenericPasswordForOptions: jest.fn(async ({service}, _, password) => {
      passwords.set(service, password);
      return {service};
    }),
    getGenericPasswordForOptions: async ({service}) =>
      passwords.has(service) && {password: passwords.get(service)},
    resetGenericPasswordForOptions: async ({service}) =>
      passwords.delete(service),
  };
}

function createStorageModule() {
  const values = new Map();
  return {
    getKeys: async () => [...values.keys()],
    getValues: async (_, keys) =>
      keys.map(key => ({key, value: values.get(key) ?? null})),
    setValues: jest.fn(async (_, entries) =>
      entries.forEach(({key, value}) => values.set(key, value)),
    ),
    removeValues: async (_, keys) => keys.forEach(key => values.delete(key)),
  };
}

function createBillingModule() {
  const changes = createEventSource();
  return {
    emitPurchasesChanged: changes.emit,
    getProducts: resolveWith([
      {id: 'starwake.pro.monthly', price: '2,99 €', amount: 2.99},
      {id: 'starwake.pro.yearly', price: '19,99 €', amount: 19.99},
    ]),
    getPurchases: resolveWith([]),
    onPurchasesChanged: listener => ({remove: changes.subscribe(listener)}),
    purchase: jest.fn(),
    restorePurchases: resolveWith({isCancelled: false, purchases: []}),
    showSubscriptions: resolveWith(),
  };
}

function createModules() {
  return {
    NotifeeApiModule: createNotifeeModule(),
    ReactNativeFs: createFakeFileModule(),
    RNAsyncStorage: createStorageModule(),
    RNCClipboard: {...createEmitterMethods(), setString: jest.fn()},
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: {
      ...createEmitterMethods(),
      configure() {},
      getCurrentState: async () => ({type: 'wifi', isConnected: true}),
    },
    RNCTimePicker: {open: jest.fn(), dismiss: jest.fn()},
    RNCWebViewModule: {shouldStartLoadWithLockIdentifier: jest.fn()},
    RNInAppBrowser: {
      close: jest.fn(),
      isAvailable: resolveWith(true),
      open: resolveWith({type: 'cancel'}),
      openAuth: resolveWith({type: 'cancel'}),
    },
    RNKeychainManager: createKeychainModule(),
    RNShare: {
      getConstants: () => ({}),
      isBase64File: resolveWith(false),
      open: resolveWith({success: true}),
    },
    RNViewShot: {captureRef: resolveWith('iVBORw0KGgo=')},
    StoreBilling: createBillingModule(),
  };
}

// The libraries keep a reference to each module, so it is changed in place.
function resetModules() {
  for (const [name, members] of Object.entries(createModules())) {
    NativeModules[name] = Object.assign(NativeModules[name] ?? {}, members);
  }
}

resetModules();
beforeEach(() => {
  jest.clearAllMocks();
  resetModules();
  fs.mkdirSync(CACHES_DIRECTORY, {recursive: true});
});
afterEach(() => fs.rmSync(CACHES_DIRECTORY, {recursive: true}));

export const nativeModules = NativeModules;
