import { copyInto, launchUrl, SAFE_AREA, SCREEN, type Phone, type Realm } from './state';
import { moduleRegistry } from './stubs';

type Callback = (error: null, result?: unknown) => void;

function asyncStorageModule({ storage }: Phone): object {
  return {
    getAllKeys: (done: Callback) => done(null, [...storage.keys()]),
    multiGet(keys: string[], done: Callback) {
      const pairs = keys.map((key) => [key, storage.get(key) ?? null]);
      done(null, pairs);
    },
    multiSet(pairs: [string, string][], done: Callback) {
      for (const [key, value] of pairs) storage.set(key, value);
      done(null);
    },
    multiRemove(keys: string[], done: Callback) {
      for (const key of keys) storage.delete(key);
      done(null);
    },
  };
}

/** The native modules of React Native, and of the libraries that are not Expo's. */
export function reactNativeModules(phone: Phone, realm: Realm): object {
  const constants = (values: object): object => ({
    getConstants: () => copyInto(realm, values),
  });
  return moduleRegistry({
    AppState: constants({ initialAppState: 'active' }),
    BlobModule: constants({}),
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    I18nManager: constants({ isRTL: false }),
    PlatformConstants: constants({ osVersion: '27.0', Version: 35, reactNativeVersion: {} }),
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: constants({ HEIGHT: SAFE_AREA.insets.top }),
    IntentAndroid: { getInitialURL: async () => launchUrl(phone) },
    NativeMicrotasksCxx: { queueMicrotask },
    // A null answer leaves each flag at its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => () => null }),
    RNCAsyncStorage: asyncStorageModule(phone),
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
    RNCSafeAreaContext: constants({ initialWindowMetrics: SAFE_AREA }),
    NotifeeApiModule: {
      getNotificationSettings: async () => ({ authorizationStatus: 1 }),
      getTriggerNotificationIds: async () => [],
    },
  });
}
