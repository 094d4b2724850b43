import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import { storeDesk, launch, onFreshPhone, tap } from '../support/phoneApp';

onFreshPhone();

beforeEach(async () => {
  const wish = sampleWish(1, { url: 'https://shop.test/stühle?size=m#oak' });
  storeDesk([wish]);
  await launch(`/wish/${wish.id}`);
});

test('Open link hands the link to the system, and the app requests nothing', async () => {
  await tap(/^Open link/);
  expect(device.openedLinks).toEqual(['https://shop.test/st%C3%BChle?size=m#oak']);
  expect(device.requests).toEqual([]);
});

test('a phone with no browser says that the link did not open', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
  await tap(/^Open link/);
  expect(screen.getByText("Couldn't open the link.")).toBeOnTheScreen();
});
