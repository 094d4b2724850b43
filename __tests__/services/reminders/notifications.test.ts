import { Platform } from 'react-native';
import type { Notifications, ReminderNotification } from '@/services/reminders/types';
import { device } from '../../support/device';

const DAY = 86_400_000;
const inDays = (days: number): string => new Date(Date.now() + days * DAY).toISOString();
const settle = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

let notifications: Notifications;

function startApp(): void {
  jest.resetModules();
  ({ notifications } = require('@/services/reminders/notifications'));
}

function schedule(id: string, change: Partial<ReminderNotification> = {}): Promise<void> {
  const reminder = { notificationId: id, wishId: `wish-${id}`, title: 'Lamp', body: 'Decide' };
  return notifications.schedule({ ...reminder, fireAt: inDays(1), ...change });
}

beforeEach(() => {
  device.reset();
  startApp();
});

test.each([true, false])("reports the user's answer: %s", async (allowed) => {
  device.permissions.notifications = allowed;

  expect(await notifications.requestPermission()).toBe(allowed);
  expect(await notifications.isPermitted()).toBe(allowed);
});

test('a channel switched off counts as a refusal on Android', async () => {
  device.channelBlocked = true;
  expect(await notifications.isPermitted()).toBe(Platform.OS !== 'android');
});

test('scheduling an id again moves it, and a tap on it opens the app', async () => {
  const fireAt = inDays(2);
  await schedule('a');
  await schedule('a', { fireAt });

  expect(await notifications.pendingIds()).toEqual(['a']);
  expect(device.notifications.get('a')).toMatchObject({
    fireAt: Date.parse(fireAt),
    android: { pressAction: { id: 'default' } },
  });
});

test('a reminder does not wait for an idle phone to wake, and has its own icon', async () => {
  await schedule('a');
  expect(device.notifications.get('a')).toMatchObject({
    whileIdle: true,
    android: { smallIcon: 'ic_reminder' },
  });
});

test('a time that has passed is rejected', async () => {
  await expect(schedule('a', { fireAt: inDays(-1) })).rejects.toThrow('must be in the future');
});

test('markup in a name stays text', async () => {
  const text = '<b>Käse</b> & Brot';
  await schedule('a', { title: text, body: text });

  const sent = Platform.OS === 'android' ? '&lt;b&gt;Käse&lt;/b&gt; &amp; Brot' : text;
  expect(device.notifications.get('a')).toMatchObject({ title: sent, body: sent });
});

test('cancels the ids given and no others', async () => {
  await schedule('a');
  await schedule('b');
  await notifications.cancel([]);
  await notifications.cancel(['a', 'unknown']);

  expect(await notifications.pendingIds()).toEqual(['b']);
});

describe('a tap', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    listener.mockClear();
    await schedule('a');
  });

  test.each(['foreground', 'background'] as const)('in the %s is reported once', async (where) => {
    const stop = notifications.onOpen(listener);
    await settle();
    device.tapNotification('a', where);
    await settle();
    expect(listener).toHaveBeenCalled();

    stop();
    notifications.onOpen(listener);
    await settle();
    expect(listener.mock.calls).toEqual([['wish-a']]);
  });

  test('that starts the app is reported once, also when the first listener leaves', async () => {
    device.tapNotification('a', 'closed');
    startApp();
    notifications.onOpen(listener)();
    await settle();
    notifications.onOpen(listener);
    await settle();

    expect(listener.mock.calls).toEqual([['wish-a']]);
  });

  test.each(['closed', 'background'] as const)(
    'with the app %s is not reported again when Android restarts the app with it',
    async (where) => {
      device.tapNotification('a', where);
      const { launchTap } = device;
      notifications.onOpen(listener);
      await settle();

      startApp();
      device.launchTap = launchTap;
      notifications.onOpen(listener);
      await settle();

      expect(listener.mock.calls).toEqual([['wish-a']]);
    }
  );

  test('is reported on a full disk too', async () => {
    device.diskFull = true;
    notifications.onOpen(listener);
    device.tapNotification('a');
    await settle();

    expect(listener.mock.calls).toEqual([['wish-a']]);
  });

  test('before anything listens is kept', async () => {
    device.tapNotification('a', 'background');
    notifications.onOpen(listener);
    await settle();

    expect(listener.mock.calls).toEqual([['wish-a']]);
  });

  test('on a later reminder with the same id is reported too', async () => {
    notifications.onOpen(listener);
    device.tapNotification('a');
    await schedule('a', { fireAt: inDays(7) });
    device.tapNotification('a');
    await settle();

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
