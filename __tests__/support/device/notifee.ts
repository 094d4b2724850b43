import type { Event, Notification, TimestampTrigger } from '@notifee/react-native';
import { AuthorizationStatus } from '@notifee/react-native/dist/types/Notification';
import { AlarmType } from '@notifee/react-native/dist/types/Trigger';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';
import { failIfStopped } from './faults';
import { app, state } from './state';

export { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification';
export { AlarmType, TriggerType } from '@notifee/react-native/dist/types/Trigger';

type Handler = (event: Event) => unknown;

const onAndroid = Platform.OS === 'android';
const PENDING_LIMIT = onAndroid ? 50 : 64;

const handlers: { foreground?: Handler; background?: Handler } = {};
app.onNotification = (event, where) => void handlers[where]?.(event);

async function settings() {
  const { AUTHORIZED, DENIED } = AuthorizationStatus;
  return { authorizationStatus: state.permissions.notifications ? AUTHORIZED : DENIED };
}

export default {
  requestPermission: settings,
  getNotificationSettings: settings,
  isChannelBlocked: async () => onAndroid && state.channelBlocked,
  createChannel: async ({ id }: { id: string }) => void state.channels.add(id),
  getTriggerNotificationIds: async () => [...state.notifications.keys()],
  onForegroundEvent: (handler: Handler) => void (handlers.foreground = handler),
  onBackgroundEvent: (handler: Handler) => void (handlers.background = handler),

  /** Phones lose a notification with no channel, or over the limit, in silence. This throws. */
  async createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
    failIfStopped();
    const { id = '' } = validateNotification(notification);
    const { alarmManager } = validateTrigger(trigger) as { alarmManager?: { type: AlarmType } };
    const whileIdle = alarmManager?.type === AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    if (onAndroid && !state.channels.has(notification.android?.channelId ?? '')) {
      throw new Error('The channel does not exist');
    }
    if (!state.notifications.has(id) && state.notifications.size >= PENDING_LIMIT) {
      throw new Error('Too many pending notifications');
    }
    state.notifications.set(id, { ...notification, fireAt: trigger.timestamp, whileIdle });
    state.lostAlarms.delete(id);
    return id;
  },

  async cancelTriggerNotifications(ids = [...state.notifications.keys()]) {
    failIfStopped();
    ids.forEach((id) => state.notifications.delete(id));
  },

  async getInitialNotification() {
    const notification = state.launchTap;
    state.launchTap = null;
    return notification && { notification, pressAction: { id: 'default' } };
  },
};
