// The native side of a phone, as little of it as a start and one page load need.
import { expo } from '../../app.json';

export interface Phone {
  storage: Map<string, string>;
  /** What another app has shared, until the app takes it. */
  shared: { value: string; shareType: string }[];
  /** The bundle's globals. Libraries refuse objects that were made with others. */
  realm: typeof globalThis;
}

/** Has the given members. Any other is a method that succeeds and does nothing. */
export function idle(members: object = {}): object {
  return new Proxy(members, {
    get: (known, name) =>
      name in known || name === 'then' || typeof name === 'symbol'
        ? Reflect.get(known, name)
        : async () => undefined,
  });
}

/** Libraries look for these, and do without. */
const ABSENT =
  /^(Expo(Go|Updates)|EXDev\w+|NativeUnimoduleProxy|NativePerformanceCxx|PlatformLocalStorage|RNC_\w+)$/;

/** Each module by its name, and an idle one for any other name. */
function registry(modules: Record<string, object>): object {
  return new Proxy(modules, {
    get: (known, name: string) => (ABSENT.test(name) ? null : idle(known[name])),
  });
}

class Emitter {
  addListener = () => ({ remove() {} });
  removeListener(): void {}
  removeAllListeners(): void {}
}

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1, densityDpi: 480 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
export const SAFE_AREA = { insets: INSETS, frame: { x: 0, y: 0, ...SCREEN } };
/** The reply to every request. */
const PAGE = `<meta property="og:title" content="Oak Chair">
  <meta property="product:price:amount" content="120"><meta property="product:price:currency" content="EUR">`;
const FOLDERS = { documentDirectory: 'file:///documents/', cacheDirectory: 'file:///cache/' };
const LOCALE = { languageTag: 'en-US', regionCode: 'US', languageRegionCode: 'US' };

export function reactNativeModules({ storage, realm }: Phone): object {
  const constants = (values: object): object => ({
    getConstants: () => realm.JSON.parse(JSON.stringify(values)),
  });
  type Done = (error: null, result?: unknown) => void;
  return registry({
    AppState: constants({ initialAppState: 'active' }),
    BlobModule: constants({}),
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    I18nManager: constants({ isRTL: false }),
    PlatformConstants: constants({ osVersion: '18.0', Version: 35, reactNativeVersion: {} }),
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: constants({ HEIGHT: INSETS.top }),
    NativeMicrotasksCxx: { queueMicrotask },
    // No answer leaves each flag at its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => () => null }),
    RNCAsyncStorage: {
      getAllKeys: (done: Done) => done(null, [...storage.keys()]),
      multiGet: (keys: string[], done: Done) =>
        done(
          null,
          keys.map((key) => [key, storage.get(key) ?? null])
        ),
      multiSet: (pairs: [string, string][], done: Done) =>
        done(
          null,
          pairs.forEach(([key, value]) => storage.set(key, value))
        ),
      multiRemove: (keys: string[], done: Done) =>
        done(
          null,
          keys.forEach((key) => storage.delete(key))
        ),
    },
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: SAFE_AREA,
    }),
    NotifeeApiModule: {
      getNotificationSettings: async () => ({ authorizationStatus: 1 }),
      getTriggerNotificationIds: async () => [],
    },
  });
}

export function expoGlobal(phone: Phone): object {
  class Entry {
    exists = false;
    validatePath(): void {}
  }
  class NativeResponse extends Emitter {
    startStreaming = async () => phone.realm.Uint8Array.from(Buffer.from(PAGE));
  }
  const headers = [['content-type', 'text/html']];
  Object.defineProperties(NativeResponse.prototype, {
    status: { value: 200 },
    _rawHeaders: { value: headers },
  });
  class NativeRequest {
    async start(): Promise<void> {}
    cancel(): void {}
  }
  const modules = registry({
    ExponentConstants: { manifest: expo, executionEnvironment: 'bare' },
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoFetchModule: { NativeRequest, NativeResponse },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoImage: { Image: Emitter },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: { getLocales: () => [LOCALE], getCalendars: () => [{ timeZone: null }] },
    ExpoSharing: {
      getSharedPayloads: () => phone.shared,
      clearSharedPayloads: () => void (phone.shared = []),
    },
    ExponentFileSystem: { ...FOLDERS, bundleDirectory: null },
    FileSystem: {
      FileSystemFile: Entry,
      FileSystemDirectory: Entry,
      FileSystemUploadTask: Emitter,
      FileSystemDownloadTask: Emitter,
      ...FOLDERS,
    },
  });
  return {
    modules,
    EventEmitter: Emitter,
    NativeModule: Emitter,
    SharedObject: Emitter,
    SharedRef: Emitter,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
