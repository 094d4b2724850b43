import { act, screen } from '@testing-library/react-native';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  currentPath,
  field,
  fire,
  heading,
  storeDesk,
  launch,
  onFreshPhone,
  pickMoment,
  readLinksLocally,
  reminderSwitch,
  settle,
  tap,
} from '../support/phoneApp';

onFreshPhone();

const pendingTimes = () => [...device.notifications.values()].map(({ fireAt }) => new Date(fireAt));

describe('the switch', () => {
  beforeEach(async () => {
    storeDesk([sampleWish(1, { decisionDate: '2027-03-09' })]);
    await launch('/settings');
  });

  test('schedules a reminder, moves it with the time, and cancels it', async () => {
    await fire(reminderSwitch(), 'valueChange', true);
    expect(reminderSwitch().props.value).toBe(true);
    expect(pendingTimes()).toEqual([new Date(2027, 2, 9, 9, 0)]);

    await pickMoment('Reminder time', new Date(2001, 0, 15, 18, 30));
    expect(pendingTimes()).toEqual([new Date(2027, 2, 9, 18, 30)]);

    await fire(reminderSwitch(), 'valueChange', false);
    expect(pendingTimes()).toEqual([]);
  });

  test('stays off with a note when notifications are refused', async () => {
    device.permissions.notifications = false;
    await fire(reminderSwitch(), 'valueChange', true);

    expect(reminderSwitch().props.value).toBe(false);
    expect(screen.getByRole('alert')).toHaveTextContent(/notifications are not allowed/);
    expect(pendingTimes()).toEqual([]);
  });
});

describe('a tap on a reminder', () => {
  let count = 0;
  let reminderId: string;

  beforeEach(async () => {
    // The app acts on one reminder only once, so each test has its own.
    const lamp = sampleWish(++count, { name: 'Lamp', decisionDate: '2027-03-09' });
    storeDesk([lamp], { remindersOn: true });
    await launch();
    [reminderId = ''] = device.notifications.keys();
  });

  async function expectLampOverLists(): Promise<void> {
    await settle();
    expect(heading('Lamp')).toBeOnTheScreen();
    await tap('Back');
    expect(currentPath()).toBe('/');
  }

  test.each(['foreground', 'background'] as const)('opens the wish from the %s', async (where) => {
    await act(async () => device.tapNotification(reminderId, where));
    await expectLampOverLists();
  });

  test('opens the wish when it starts the app', async () => {
    screen.unmount();
    device.tapNotification(reminderId, 'closed');
    await launch();
    await expectLampOverLists();
  });

  test('does not cost a shared link that is still loading', async () => {
    screen.unmount();
    let reply: (details: object) => void;
    readLinksLocally().replyWith(new Promise((done) => (reply = done)));
    device.shareIn('https://pine.test/stool');
    await launch();
    await act(async () => device.tapNotification(reminderId, 'background'));
    await settle();
    expect(currentPath()).toMatch(/^\/wish\/[^/]+$/);

    reply({ title: 'Stool' });
    await settle();
    await settle();
    expect(field('Name').props.value).toBe('Stool');
  });

  test('does not leave the wish under a sheet that was open', async () => {
    await tap('Add a wish');
    await act(async () => device.tapNotification(reminderId, 'background'));
    await expectLampOverLists();
  });
});
