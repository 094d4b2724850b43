// Starts an exported bundle with only what React Native provides. Jest sees neither Metro's
// exclusions nor its lazy loading, and a browser runs other files.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { setTimeout as rest } from 'node:timers/promises';
import { createContext, runInContext, type Context } from 'node:vm';
import { asStored, sampleList } from '../samples/records';
import { expoGlobal, idle, reactNativeModules, SAFE_AREA, type Phone } from './fakeModules';

const NOT_IN_HERMES = `
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'console']) delete globalThis[name];
  for (const name of ['Segmenter', 'RelativeTimeFormat', 'DisplayNames', 'PluralRules', 'ListFormat', 'supportedValuesOf']) delete Intl[name];`;
/** It runs nothing, so each shared value stays as it began. */
const ANIMATION_THREAD = `
  __workletsModuleProxy = __reanimatedModuleProxy =
    new Proxy({}, { get: (_, name) => () => name !== 'synchronizableGetBlocking' && [] });`;
const NOTIFEE_TASK = 'app.notifee.notification-event';
const DELIVERED = { type: 3, detail: {} };
const WARNING = 2;
const LONGEST_WAIT_MS = 60_000;

interface View {
  props: object;
  children: View[];
}

interface Fiber {
  pendingProps: { onInsetsChange?: (event: object) => void };
}

/** React Native's renderer, which keeps the tree and lays nothing out. */
function fakeFabric({ realm }: Phone, onCommit: (views: View[]) => void): object {
  // To the bundle a view is an empty object.
  const viewOf = (props: object | null, children: View[] = []): View =>
    realm.Object.create(realm.Object.prototype, {
      props: { value: props ?? {} },
      children: { value: children },
    });
  return idle({
    createNode(_tag: number, _name: string, _root: number, props: object, fiber: Fiber): View {
      // Nothing is drawn until the safe area is known.
      const { onInsetsChange } = fiber.pendingProps;
      if (onInsetsChange) setImmediate(onInsetsChange, { nativeEvent: SAFE_AREA });
      return viewOf(props);
    },
    cloneNodeWithNewProps: (view: View, props: object) =>
      viewOf({ ...view.props, ...props }, view.children),
    cloneNodeWithNewChildren: (view: View) => viewOf(view.props),
    cloneNodeWithNewChildrenAndProps: (view: View, props: object) =>
      viewOf({ ...view.props, ...props }),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot: (_root: number, set: View[]) => onCommit(set),
    unstable_getCurrentEventPriority: () => null,
  });
}

const valuesIn = (views: View[]): unknown[] =>
  views.flatMap(({ props, children }) => [...Object.values(props), ...valuesIn(children)]);

function hostOf(phone: Phone, faults: unknown[], ended: AbortSignal): Context {
  const timer = (start: typeof setInterval) => (run: () => void, ms?: number) =>
    Number(start(() => ended.aborted || run(), ms).unref());
  const callable: Record<string, () => unknown> = {};
  return {
    callable,
    TextEncoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true, useEngineQueue: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: (name: string, load: () => unknown) => (callable[name] = load),
    RN$handleException: (error: unknown) => faults.push(error) > 0,
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    nativeLoggingHook: (text: string, level: number) => level >= WARNING && faults.push(text),
    nativePerformanceNow: () => performance.now(),
    nativeModuleProxy: reactNativeModules(phone),
    expo: expoGlobal(phone),
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: (run: (now: number) => void) =>
      timer(setTimeout)(() => run(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

/**
 * The app's modules and those that they import, which are otherwise run only on their first use.
 * Metro ends each module with those ids, and lists the sources in the same order after its own.
 */
function appModuleIds(code: string, sources: string[]): number[] {
  const ends = [...code.matchAll(/\},(\d+),\[([^[\n]*)\]\);$/gm)];
  assert.equal(ends.length, code.match(/^__d\(/gm)?.length, 'Not every module was found');
  return ends
    .filter((_, at) => /^\/?(app|src)\//.test(sources.at(at - ends.length) ?? ''))
    .flatMap(([, id, imports]) => [Number(id), ...JSON.parse(`[${imports}]`)]);
}

export async function checkStart(platform: string, bundle: string): Promise<void> {
  const code = readFileSync(bundle, 'utf8');
  const map = new SourceMap(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
  const placeAt = (line: number, column: number): string => {
    const found = map.findEntry(line, column);
    return 'originalSource' in found ? `${found.originalSource}:${found.originalLine + 1}` : '';
  };
  const faults: unknown[] = [];
  const end = new AbortController();
  let screen: View[] = [];
  const app = createContext();
  const lists = [sampleList(0, { name: 'Desk' })];
  const phone: Phone = {
    realm: runInContext('globalThis', app),
    storage: new Map(Object.entries(asStored({ lists, wishes: [] }))),
    shared: [],
  };
  Object.assign(app, hostOf(phone, faults, end.signal), {
    nativeFabricUIManager: fakeFabric(phone, (views) => (screen = views)),
  });

  async function shows(text: string): Promise<void> {
    const deadline = Date.now() + LONGEST_WAIT_MS;
    const waiting = () => faults.length === 0 && !valuesIn(screen).includes(text);
    while (waiting() && Date.now() < deadline) await rest(20);
    assert.equal(faults.length, 0);
    const texts = valuesIn(screen).filter((value) => typeof value === 'string');
    assert.ok(texts.includes(text), `No "${text}" among ${[...new Set(texts)].join(', ')}`);
  }

  const noteFault = (error: unknown): number => faults.push(error);
  process.on('unhandledRejection', noteFault).on('uncaughtException', noteFault);
  try {
    runInContext(NOT_IN_HERMES + ANIMATION_THREAD, app);
    runInContext(code, app, 'bundle');
    // Android starts the app with no screen to say that a reminder was delivered.
    if (platform === 'android') app.RN$AppRegistry.startHeadlessTask(1, NOTIFEE_TASK, DELIVERED);
    app.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    await shows('Desk');

    phone.shared = [{ value: 'https://shop.test/chair', shareType: 'url' }];
    app.callable.RCTDeviceEventEmitter().emit('appStateDidChange', { app_state: 'active' });
    await shows('Oak Chair');

    // Last, so that nothing above is helped by a module that would not have run by then.
    for (const id of appModuleIds(code, map.payload.sources)) app.__r(id);
    await shows('Oak Chair');
  } catch (error) {
    const cause = faults[0] ?? error;
    const stack = String((cause as Error).stack ?? cause).replace(
      /bundle:(\d+):(\d+)/g,
      (_, line, column) => placeAt(line - 1, column - 1)
    );
    assert.fail(`The ${platform} bundle fails: ${stack}`);
  } finally {
    end.abort();
    process.off('unhandledRejection', noteFault).off('uncaughtException', noteFault);
  }
}
