import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { escapeText } from 'entities/escape';
import { Platform } from 'react-native';
import { rememberTap } from './taps';
import type { Notifications } from './types';

const CHANNEL = { id: 'decisions', name: 'Decision reminders', sound: 'default' };

const listeners = new Set<(wishId: string) => void>();
const seenTaps = new Set<string>();
let pendingWishId: string | null = null;

function deliverTap(): void {
  const wishId = pendingWishId;
  if (wishId === null || listeners.size === 0) return;
  pendingWishId = null;
  listeners.forEach((listener) => listener(wishId));
}

/** One tap can arrive both as an event and as the notification that opened the app. */
async function handleTap(notification: Notification | undefined): Promise<void> {
  const { wishId, fireAt } = notification?.data ?? {};
  const tap = `${wishId} ${fireAt}`;
  if (typeof wishId !== 'string' || seenTaps.has(tap)) return;
  seenTaps.add(tap);
  if (!(await rememberTap(tap))) return;
  pendingWishId = wishId;
  deliverTap();
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) await handleTap(detail.notification);
}

// notifee drops events that have no handler, and a tap can come before the first screen.
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

async function allowsReminders({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id))
  );
}

/** Android reads a notification's title and body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? escapeText(text) : text;
}

export const notifications: Notifications = {
  supported: true,
  requestPermission: async () => allowsReminders(await notifee.requestPermission()),
  isPermitted: async () => allowsReminders(await notifee.getNotificationSettings()),
  pendingIds: () => notifee.getTriggerNotificationIds(),

  async schedule({ notificationId, wishId, fireAt, title, body }) {
    await notifee.createChannel(CHANNEL);
    await notifee.createTriggerNotification(
      {
        id: notificationId,
        title: asPlainText(title),
        body: asPlainText(body),
        data: { wishId, fireAt },
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'ic_reminder',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(fireAt),
        // Android's Doze holds back the default trigger. This one needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      }
    );
  },

  async cancel(ids) {
    if (ids.length > 0) await notifee.cancelTriggerNotifications(ids);
  },

  onOpen(listener) {
    listeners.add(listener);
    deliverTap();
    notifee.getInitialNotification().then(
      (initial) => handleTap(initial?.notification),
      // The app then opens on its first screen, as it does from its icon.
      () => undefined
    );
    return () => {
      listeners.delete(listener);
    };
  },
};
