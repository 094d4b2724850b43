import { screen } from '@testing-library/react-native';
import { device } from '../support/device';
import {
  button,
  field,
  fire,
  heading,
  launch,
  launchIntoNewWish,
  onFreshPhone,
  relaunch,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

test('a fresh install gets a list and a wish, which outlive a restart', async () => {
  await launch();
  expect(heading('No wishlists yet')).toBeOnTheScreen();

  await tap('Create');
  await write('Name', 'Desk');
  await tap('Save');
  await tap('Desk, 0 wishes');
  await tap('Add a wish');
  await tap('Enter manually');
  await write('Name', 'Lamp');
  await write('Price', '40 €');
  await fire(screen.getByRole('radio', { name: 'High' }), 'press');
  await tap('Save');
  expect(heading('Lamp')).toBeOnTheScreen();

  await tap('Back');
  expect(button(/^Lamp, 40.00 EUR, Wanted/)).toBeOnTheScreen();

  await relaunch();
  await tap('Desk, 1 wish');
  expect(button(/^Lamp, 40.00 EUR, Wanted, Score 65/)).toBeOnTheScreen();
  expect(device.requests).toEqual([]);
});

test('with no list, Save makes "My wishes" once', async () => {
  await launch();
  await tap('Add a wish');
  await tap('Enter manually');
  await write('Name', 'Lamp');
  await tap('Save and add another');
  await write('Name', 'Mug');
  await tap('Save');

  await relaunch();
  expect(button('My wishes, 2 wishes')).toBeOnTheScreen();
});

test('a wish that the app was closed on is offered again', async () => {
  await launchIntoNewWish();
  await write('Name', 'Lamp');

  await relaunch();
  await tap('Continue');
  expect(field('Name')).toHaveDisplayValue('Lamp');
});
