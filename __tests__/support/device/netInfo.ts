import { app, state } from './state';

const current = () => ({
  type: state.offline ? 'none' : 'wifi',
  isConnected: !state.offline,
  // What the library reports with its reachability polling switched off.
  isInternetReachable: false,
});

type Listener = (connection: ReturnType<typeof current>) => void;

const listeners = new Set<Listener>();
app.onConnectionChange = () => listeners.forEach((listener) => listener(current()));

export default {
  configure: () => listeners.clear(),
  refresh: async () => current(),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener(current());
    return () => void listeners.delete(listener);
  },
};
