import { act } from '@testing-library/react-native';
import { allDrafts } from '@/stores/edit';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  currentPath,
  DESK_ROUTE,
  heading,
  launch,
  onFreshPhone,
  settle,
  storeDesk,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

test('deleting a wish that its reminder opened closes its editor below', async () => {
  storeDesk([sampleWish(1, { name: 'Lamp', decisionDate: '2027-03-09' })], { remindersOn: true });
  await launch(DESK_ROUTE);
  await tap(/^Lamp, /);
  await tap('Edit');
  await write('Notes', 'Brass');
  act(() => device.tapNotification([...device.notifications.keys()][0]!));
  await settle();

  await tap('More');
  await tap('Delete');
  await tap('Delete wish');
  await settle();

  expect(currentPath()).toBe(DESK_ROUTE);
  expect(heading('Edit wish')).toBeNull();
  expect(allDrafts()).toEqual([]);
});
