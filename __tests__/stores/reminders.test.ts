import { addDays } from '@/domain/dates/dates';
import type { Settings, Wish } from '@/domain/types';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import { restart, startWith, withHeldClock, type App } from '../support/storedApp';
import { DESK, LAMP, NEW_ID, TRIPS } from './library';

withHeldClock();

let app: App;

async function open(wishes: Wish[] = [LAMP], settings: Partial<Settings> = {}): Promise<void> {
  const lists = [DESK, TRIPS];
  app = await startWith({ lists, wishes, settings: { remindersOn: true, ...settings } });
}

const inMarch = (day: number, hours = 9, minutes = 0): Date =>
  new Date(2027, 2, day, hours, minutes);

async function pending(): Promise<[wishId: unknown, at: Date][]> {
  await app.settle();
  return [...device.notifications.values()].map(({ data, fireAt }) => [
    data?.wishId,
    new Date(fireAt),
  ]);
}

const LAMP_REMINDER = [LAMP.id, inMarch(10)];
const remindersOn = (): boolean => app.useSettingsStore.getState().remindersOn;

test('reminders start off, and follow the switch', async () => {
  app = await startWith({ lists: [DESK], wishes: [LAMP] });
  expect(await pending()).toEqual([]);

  await app.setRemindersEnabled(true);
  expect(await pending()).toEqual([LAMP_REMINDER]);

  await app.setRemindersEnabled(false);
  expect(await pending()).toEqual([]);
});

test('saving a decision date schedules a reminder and stores its record', async () => {
  await open([], { reminderTime: '18:30' });
  await app.type(NEW_ID, { name: 'Mug', decisionDate: '2027-03-05' });
  await app.save(NEW_ID);

  expect(await pending()).toEqual([[NEW_ID, inMarch(5, 18, 30)]]);
  expect(JSON.parse(device.storage.get('wishlist:reminders') ?? '')).toEqual({
    wishId: NEW_ID,
    notificationId: [...device.notifications.keys()][0],
    fireAt: inMarch(5, 18, 30).toISOString(),
  });
});

test('a new date or time moves it', async () => {
  await open();
  await app.changeWish(LAMP.id, { decisionDate: '2027-03-12' });
  expect(await pending()).toEqual([[LAMP.id, inMarch(12)]]);

  await app.changeSetting('reminderTime', '20:15');
  expect(await pending()).toEqual([[LAMP.id, inMarch(12, 20, 15)]]);
});

test('a rename changes its words', async () => {
  await open();
  await app.changeWish(LAMP.id, { name: 'Lantern' });
  await app.settle();

  expect([...device.notifications.values()]).toMatchObject([
    { body: 'Do you still want Lantern?' },
  ]);
});

test('Purchased cancels it, leaving Purchased brings it back, and Paused keeps it', async () => {
  await open();
  await app.changeWish(LAMP.id, { status: 'purchased' });
  expect(await pending()).toEqual([]);

  for (const status of ['wanted', 'paused'] as const) {
    await app.changeWish(LAMP.id, { status });
    expect(await pending()).toEqual([LAMP_REMINDER]);
  }
});

test.each<[string, () => Promise<void>]>([
  ['clearing the date', () => app.changeWish(LAMP.id, { decisionDate: null })],
  ['deleting the wish', () => app.deleteWishes([LAMP.id])],
  ['deleting its list', () => app.deleteList(DESK.id, null)],
])('%s cancels it and removes its record', async (_name, act) => {
  await open();
  await act();

  expect(await pending()).toEqual([]);
  expect(device.storage.get('wishlist:reminders')).toBe('');
});

test('a time that has passed schedules nothing, and later today does', async () => {
  const today = sampleWish(1, { decisionDate: '2027-03-01' });
  await open([today, sampleWish(2, { decisionDate: '2027-02-28' })], { reminderTime: '12:00' });
  expect(await pending()).toEqual([]);

  await app.changeSetting('reminderTime', '12:01');
  expect(await pending()).toEqual([[today.id, inMarch(1, 12, 1)]]);
  expect(app.messages).toEqual([]);
});

test('one that the system is late to deliver is not cancelled', async () => {
  await open();
  jest.setSystemTime(inMarch(10, 9, 5));
  app = await restart(app);

  expect(await pending()).toEqual([LAMP_REMINDER]);
});

test('those that a forced stop has cleared are set again at the next start, once', async () => {
  await open();
  await pending();
  device.forceStop();
  app = await restart(app);

  expect(await pending()).toEqual([LAMP_REMINDER]);
  expect(device.lostAlarms.size).toBe(0);

  const notifee = require('@notifee/react-native').default;
  const scheduling = jest.spyOn(notifee, 'createTriggerNotification');
  await app.syncReminders();
  expect(scheduling).not.toHaveBeenCalled();
});

test('one that a forced stop has lost for good gives up its place', async () => {
  await open();
  await pending();
  device.forceStop();
  jest.setSystemTime(inMarch(12));
  app = await restart(app);

  expect(await pending()).toEqual([]);
});

test('one whose time passes while it is scheduled does not hold up the rest', async () => {
  await open([LAMP, sampleWish(2, { decisionDate: '2027-03-02' })], { remindersOn: false });
  const notifee = require('@notifee/react-native').default;
  jest.spyOn(notifee, 'createChannel').mockImplementation(() => jest.setSystemTime(inMarch(2)));

  await app.setRemindersEnabled(true);

  expect(await pending()).toEqual([LAMP_REMINDER]);
});

test('the soonest 50 are pending, and the next takes the place of one that has fired', async () => {
  const wishes = Array.from({ length: 70 }, (_, at) =>
    sampleWish(at, { decisionDate: addDays('2027-03-02', at) })
  );
  const reminders = wishes.map(({ id }, at) => [id, inMarch(2 + at)]);
  await open(wishes);
  expect(await pending()).toEqual(reminders.slice(0, 50));

  jest.setSystemTime(inMarch(2, 10));
  device.tapNotification([...device.notifications.keys()][0] as string);
  await app.syncReminders();
  expect(await pending()).toEqual(reminders.slice(1, 51));
});

test('a refusal leaves the switch off', async () => {
  await open([LAMP], { remindersOn: false });
  device.permissions.notifications = false;

  expect(await app.setRemindersEnabled(true)).toBe(false);
  expect(remindersOn()).toBe(false);
  expect(await pending()).toEqual([]);
});

test('a permission taken away turns the switch off, with a note, until it is given back', async () => {
  await open();
  device.permissions.notifications = false;
  await app.syncReminders();

  expect(await pending()).toEqual([]);
  expect(app.messages).toEqual([app.NOTIFICATIONS_REFUSED]);
  device.permissions.notifications = true;
  expect(remindersOn()).toBe(false);
  app = await restart(app);
  expect(await pending()).toEqual([LAMP_REMINDER]);
});

test('a permission taken away on a full disk is tried once, not for ever', async () => {
  await open();
  Object.assign(device, { diskFull: true, permissions: { notifications: false } });
  // Ends a loop, so that the test fails rather than hangs.
  app.useMessageStore.subscribe(() => app.messages.length > 3 && device.freeDisk());

  await app.syncReminders();
  await app.settle();

  expect(app.messages).toEqual(["Couldn't update your reminders."]);
});
