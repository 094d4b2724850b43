// Runs an exported bundle in a context of its own, with only the globals that React Native provides.
import { createContext, runInContext } from 'node:vm';
import { expoGlobal } from './expoModules';
import { reactNativeModules } from './reactNativeModules';
import { createRenderer, type View } from './renderer';
import type { Phone, Realm } from './state';

const REMOVE_WHAT_HERMES_LACKS = `
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'console']) delete globalThis[name];
  for (const name of ['Segmenter', 'RelativeTimeFormat', 'DisplayNames', 'PluralRules', 'ListFormat', 'supportedValuesOf']) delete Intl[name];`;
/** It runs no worklet, so each shared value keeps its first value. */
const STUB_UI_THREAD = `
  __workletsModuleProxy = __reanimatedModuleProxy =
    new Proxy({}, { get: (_, name) => () => name !== 'synchronizableGetBlocking' && [] });`;
const WARNING_LEVEL = 2;

interface Listeners {
  onCommit(views: View[]): void;
  /** An uncaught error, or a warning in the log. */
  onError(error: unknown): void;
}

export interface Runtime {
  load(code: string): void;
  showApp(): void;
  runHeadlessTask(name: string, data: object): void;
  /** Sends an event from a native module. */
  emit(event: string, payload: object): void;
  requireModule(id: number): void;
  /** Stops the app's timers for good. */
  stop(): void;
}

function createTimers(stopped: AbortSignal): object {
  const timer = (start: typeof setInterval) => (run: () => void, ms?: number) =>
    Number(start(() => stopped.aborted || run(), ms).unref());
  return {
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: (run: (now: number) => void) =>
      timer(setTimeout)(() => run(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

export function createRuntime(phone: Phone, { onCommit, onError }: Listeners): Runtime {
  const context = createContext();
  const realm: Realm = runInContext('globalThis', context);
  const stopping = new AbortController();
  const callableModules: Record<string, () => Pick<Runtime, 'emit'>> = {};

  Object.assign(context, createTimers(stopping.signal), {
    TextEncoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true, useEngineQueue: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: (name: string, load: () => never) => (callableModules[name] = load),
    RN$handleException(error: unknown) {
      onError(error);
      return true;
    },
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: (text: string, level: number) => level >= WARNING_LEVEL && onError(text),
    nativePerformanceNow: () => performance.now(),
    nativeFabricUIManager: createRenderer(realm, onCommit),
    nativeModuleProxy: reactNativeModules(phone, realm),
    expo: expoGlobal(phone, realm),
  });
  runInContext(REMOVE_WHAT_HERMES_LACKS + STUB_UI_THREAD, context);

  return {
    load: (code) => runInContext(code, context, 'bundle'),
    showApp: () =>
      context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true }),
    runHeadlessTask: (name, data) => context.RN$AppRegistry.startHeadlessTask(1, name, data),
    emit: (event, payload) => callableModules.RCTDeviceEventEmitter!().emit(event, payload),
    requireModule: (id) => context.__r(id),
    stop: () => stopping.abort(),
  };
}
