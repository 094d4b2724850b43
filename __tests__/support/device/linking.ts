import { state } from './state';

export default {
  openURL: async (url: string) => void state.openedLinks.push(url),
  openSettings: async () => void (state.settingsOpened += 1),
  getInitialURL: async () => null,
  addEventListener: () => ({ remove: () => undefined }),
};
