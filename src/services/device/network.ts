import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

// Left alone, NetInfo keeps polling a Google address on iOS, and the app's own in a browser.
NetInfo.configure({ reachabilityShouldRun: () => false });

// `isConnected` is null while unknown, and with the polling off `isInternetReachable` means nothing.
const isDisconnected = (state: NetInfoState): boolean => state.isConnected === false;

/** Asks the system each time, because iOS reports no changes to an app in the background. */
export function isOffline(): Promise<boolean> {
  return NetInfo.refresh().then(isDisconnected, () => false);
}

/** Reports the present state and every later one, until the returned function is called. */
export function watchOffline(listener: (offline: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(isDisconnected(state)));
}
