import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Platform, Switch } from 'react-native';
import type { Settings, Wish } from '@/domain/types';
import { metadataSource } from '@/services/metadata/source';
import { useDraftStore } from '@/stores/edit';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { useLoadStore } from '@/stores/library/loadStore';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { useMessageStore } from '@/stores/screen/messageStore';
import { usePurchaseQuestionStore } from '@/stores/screen/purchaseQuestionStore';
import { useShareStore } from '@/stores/screen/shareStore';
import { useViewStore } from '@/stores/preferences/viewStore';
import { asStored, sampleList } from '../../scripts/samples/records';
import { device } from './device';
import { localMetadataSource, type LocalMetadataSource } from './localMetadataSource';

// Hermes has no Buffer. Seeing Node's, the library would take Expo's UTF-8 decoder for a full one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  jest.requireActual('../../node_modules/@exodus/bytes/fallback/platform.native.js');
  Object.assign(globalThis, { Buffer });
  return jest.requireActual('@exodus/bytes/encoding.js');
});

export type Element = ReturnType<typeof screen.getByText>;

export const DESK = sampleList(0, { name: 'Desk' });
export const DESK_ROUTE = `/list/${DESK.id}`;

const NOW = new Date(2027, 2, 1, 12);
const STORES = [
  useDraftStore,
  useLibraryStore,
  useLoadStore,
  useSettingsStore,
  useShareStore,
  useMessageStore,
  usePurchaseQuestionStore,
  useViewStore,
];

/** Gives each test a fresh phone at noon on 1 March 2027, and fails it on any console warning. */
export function onFreshPhone(): void {
  let complaints: jest.SpyInstance[];
  beforeEach(() => {
    device.reset();
    jest.useFakeTimers({ now: NOW });
    complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  });
  afterEach(() => {
    const said = complaints.flatMap((spy) => spy.mock.calls);
    complaints.forEach((spy) => spy.mockRestore());
    expect(said).toEqual([]);
  });
}

export const testOn = (platform: 'ios' | 'android', name: string, run: () => Promise<void>) =>
  Platform.OS === platform && test(name, run);

/** Stores the list "Desk" with these wishes. */
export function storeDesk(wishes: Wish[] = [], settings: Partial<Settings> = {}): void {
  device.storage = new Map(Object.entries(asStored({ lists: [DESK], wishes, settings })));
}

export function readLinksLocally(): LocalMetadataSource {
  const source = localMetadataSource();
  jest.spyOn(metadataSource, 'load').mockImplementation(source.load);
  return source;
}

export async function settle(ms = 250): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

let running: ReturnType<typeof renderRouter>;

/** Starts the app with nothing in memory. */
export async function launch(initialUrl = '/'): Promise<void> {
  for (const store of STORES) store.setState(store.getInitialState() as never, true);
  running = renderRouter('app', { initialUrl });
  await settle();
  // The screens mount once the fonts have loaded, and start timers of their own.
  await settle();
}

export async function relaunch(): Promise<void> {
  screen.unmount();
  await launch();
}

export const currentPath = (): string => running.getPathname();

export const button = (name: string | RegExp): Element => screen.getByRole('button', { name });
export const field = (label: string): Element => screen.getByLabelText(label);
export const heading = (name: string): Element | null => screen.queryByRole('heading', { name });
/** Testing Library finds a switch by its role on iOS only. */
export const reminderSwitch = (): Element => screen.UNSAFE_getByType(Switch);

export async function fire(element: Element, event: string, ...data: unknown[]): Promise<void> {
  fireEvent(element, event, ...data);
  await settle();
}

export const tap = (name: string | RegExp): Promise<void> => fire(button(name), 'press');
export const write = (label: string, text: string): Promise<void> =>
  fire(field(label), 'changeText', text);

export async function pressBackKey(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

/** React Native's own mock keeps who listens for the app's state. */
async function changeAppState(state: 'active' | 'background'): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  act(() =>
    calls.forEach(([event, listener], at) => {
      const removed = results[at]?.value.remove.mock.calls.length > 0;
      if (event === 'change' && !removed) listener(state);
    })
  );
  await settle();
}

export const returnToApp = (): Promise<void> => changeAppState('active');
export const leaveApp = (): Promise<void> => changeAppState('background');

/** Opens the app on Desk and begins a wish by hand. */
export async function launchIntoNewWish(): Promise<void> {
  storeDesk();
  await launch(DESK_ROUTE);
  await tap('Add wish');
  await tap('Enter manually');
}

/** Taps a date or time field and answers the system's own picker. */
export async function pickMoment(label: string, moment: Date): Promise<void> {
  await tap(new RegExp(`^${label}$`));
  if (Platform.OS === 'android') device.dateDialog?.answer(moment);
  else {
    const picker = screen.UNSAFE_getByProps({ themeVariant: 'light', enabled: true });
    fireEvent(picker, 'change', { nativeEvent: { timestamp: moment.getTime() } });
  }
  await settle();
}
