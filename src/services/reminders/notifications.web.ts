import type { Notifications } from './types';

/** A browser cannot show a notification once its tab is closed. */
export const notifications: Notifications = {
  supported: false,
  requestPermission: async () => false,
  isPermitted: async () => false,
  pendingIds: async () => [],
  schedule: async () => undefined,
  cancel: async () => undefined,
  onOpen: () => () => undefined,
};
