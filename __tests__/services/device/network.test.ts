import { DeviceEventEmitter, NativeModules } from 'react-native';
import { isOffline, watchOffline } from '@/services/device/network';

// The real library runs here over jest-expo's native module, as the polling is the library's.
jest.unmock('@react-native-community/netinfo');

const system: { getCurrentState: jest.Mock } = NativeModules.RNCNetInfo;
const fetched = jest.fn(() => new Promise<Response>(() => {}));
Object.defineProperty(globalThis, 'fetch', { value: fetched });

/** As iOS reports it, with no word on whether the internet can be reached. */
const stateOf = (isConnected: boolean | null) => ({ type: 'other', isConnected, details: null });
const announce = (isConnected: boolean) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', stateOf(isConnected));

beforeEach(() => system.getCurrentState.mockResolvedValue(stateOf(true)));

it.each([
  [true, false],
  [false, true],
  [null, false],
])('with isConnected %s and no change announced, offline is %s', async (isConnected, offline) => {
  system.getCurrentState.mockResolvedValue(stateOf(isConnected));
  expect(await isOffline()).toBe(offline);
});

it('counts as online when the system cannot say', async () => {
  await isOffline();
  system.getCurrentState.mockRejectedValueOnce(new Error('No connectivity service'));
  expect(await isOffline()).toBe(false);
});

it('reports the present state and each change, until it is stopped', async () => {
  await isOffline();
  const listener = jest.fn();
  const stop = watchOffline(listener);
  announce(false);
  announce(true);
  stop();
  announce(false);

  expect(listener.mock.calls).toEqual([[false], [true], [false]]);
});

it('contacts no host to learn whether it is online', async () => {
  await isOffline();
  announce(false);
  announce(true);

  expect(fetched).not.toHaveBeenCalled();
});
