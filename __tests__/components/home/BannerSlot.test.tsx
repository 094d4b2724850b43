import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { BannerSlot } from '@/components/home/BannerSlot';
import { device } from '../../support/device';
import { onFreshPhone, settle } from '../../support/phoneApp';

onFreshPhone();

const arrivingAfter = (ms: number) => () =>
  new Promise<ReactElement>((resolve) => setTimeout(resolve, ms, <Text>Banner</Text>));

test('the placeholder shows only while online, and makes no request', async () => {
  device.offline = true;
  render(<BannerSlot />);
  await settle();
  expect(screen.toJSON()).toBeNull();

  await act(async () => device.setOffline(false));
  expect(screen.getByText('Advertisement')).toBeOnTheScreen();

  await act(async () => device.setOffline(true));
  expect(screen.toJSON()).toBeNull();
  expect(device.requests).toEqual([]);
});

test('a banner takes no room until it arrives', async () => {
  render(<BannerSlot load={arrivingAfter(1000)} />);
  expect(screen.toJSON()).toBeNull();
  await settle(1000);
  expect(screen.getByText('Banner')).toBeOnTheScreen();
});

test.each([
  ['slow', arrivingAfter(5000)],
  ['refused', () => Promise.reject(new Error('No fill'))],
])('a %s banner never takes room', async (_kind, load) => {
  render(<BannerSlot load={load} />);
  await settle(10_000);
  expect(screen.toJSON()).toBeNull();
});
