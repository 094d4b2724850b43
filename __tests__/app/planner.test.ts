import { act, screen } from '@testing-library/react-native';
import { changeLibrary } from '@/stores/library/changeLibrary';
import { findWish } from '@/stores/library/libraryStore';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  button,
  currentPath,
  fire,
  heading,
  launch,
  launchIntoNewWish,
  onFreshPhone,
  relaunch,
  reminderSwitch,
  returnToApp,
  settle,
  storeDesk,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

const LAMP = sampleWish(1, { name: 'Lamp', price: 40, url: 'https://pine.test/lamp' });
const LAMP_ROUTE = `/wish/${LAMP.id}`;
const OFFER = 'Remind you on the day?';

const choose = (name: string) => fire(screen.getByRole('radio', { name }), 'press');
const pendingTimes = () => [...device.notifications.values()].map(({ fireAt }) => new Date(fireAt));

describe('the offer to turn reminders on', () => {
  test('follows a cool-off, and schedules its reminder', async () => {
    storeDesk([LAMP]);
    await launch(LAMP_ROUTE);
    await choose('Paused');
    expect(heading(OFFER)).toBeNull();
    await fire(screen.getByLabelText('Ask in 7 days'), 'press');
    await tap('Turn on reminders');

    expect(findWish(LAMP.id)).toMatchObject({ status: 'paused', decisionDate: '2027-03-08' });
    expect(pendingTimes()).toEqual([new Date(2027, 2, 8, 9)]);
  });

  test('outlasts leaving the editor, and is made once, also after a restart', async () => {
    await launchIntoNewWish();
    await write('Name', 'Lamp');
    await tap('In a week, to decide');
    await tap('Save');
    await tap('No thanks');
    const route = currentPath();

    screen.unmount();
    await launch(route);
    await choose('Paused');
    await tap('Ask in 30 days');
    expect(screen.getByText('Decide: In 30 days')).toBeOnTheScreen();
    expect(heading(OFFER)).toBeNull();
    expect(pendingTimes()).toEqual([]);
  });

  test('does not follow wishes that are brought in, or a change that keeps the date', async () => {
    storeDesk();
    await launch();
    const putWishes = [{ ...LAMP, decisionDate: '2027-03-09' }];
    act(() => void changeLibrary(() => ({ putWishes }), { imported: true }));
    await settle();
    act(() => void changeLibrary(() => ({ putWishes: [{ ...putWishes[0], name: 'Lantern' }] })));
    await settle();

    expect(findWish(LAMP.id).name).toBe('Lantern');
    expect(heading(OFFER)).toBeNull();
  });
});

describe('Settings', () => {
  const note = () => screen.queryByText(/notifications are not allowed.*They come on/);
  const allow = async (permissions: Partial<typeof device.permissions>): Promise<void> => {
    Object.assign(device.permissions, permissions);
    await returnToApp();
  };
  const open = async (remindersOn: boolean): Promise<void> => {
    storeDesk([{ ...LAMP, decisionDate: '2027-03-09' }], { remindersOn });
    await launch('/settings');
  };

  test('reminders that were refused come on once the system allows them', async () => {
    await open(false);
    device.permissions.notifications = false;
    await fire(reminderSwitch(), 'valueChange', true);
    expect(note()).toBeOnTheScreen();

    await allow({ notifications: true });
    expect(note()).toBeNull();
    expect(reminderSwitch().props.value).toBe(true);
    expect(pendingTimes()).toEqual([new Date(2027, 2, 9, 9)]);
  });

  test('says why reminders are off after notifications are revoked, until told to leave them', async () => {
    await open(true);
    await allow({ notifications: false });
    await relaunch();
    await tap('Settings');
    expect(note()).toBeOnTheScreen();
    expect(reminderSwitch().props.value).toBe(false);

    await tap('Leave them off');
    await allow({ notifications: true });
    expect(note()).toBeNull();
    expect(pendingTimes()).toEqual([]);
  });

  test("the camera's note stays until the system allows the camera", async () => {
    await open(false);
    device.permissions.camera = false;
    await tap('Ask again for camera and photo permission');
    await returnToApp();
    expect(screen.getByText(/camera isn't allowed/)).toBeOnTheScreen();

    await allow({ camera: true });
    expect(screen.queryByText(/camera isn't allowed/)).toBeNull();
  });
});

describe('on a full disk', () => {
  test('an answer that is not stored does not lead on', async () => {
    const due = { decisionDate: '2027-03-01' };
    storeDesk([{ ...LAMP, ...due }, sampleWish(2, due)]);
    await launch(LAMP_ROUTE);
    device.diskFull = true;
    await tap('Bought it');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(currentPath()).toBe(LAMP_ROUTE);
    expect(button('Bought it')).toBeOnTheScreen();
  });
});
