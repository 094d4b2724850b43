import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '../support/device';
import {
  button,
  field,
  heading,
  launch,
  launchIntoNewWish,
  onFreshPhone,
  relaunch,
  settle,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

async function doubleTapSave(): Promise<void> {
  const save = button('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
}

test('a failed save says so and keeps the form, and a second try stores it', async () => {
  await launchIntoNewWish();
  await write('Name', 'Lamp');
  device.diskFull = true;
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save/);
  expect(field('Name')).toHaveDisplayValue('Lamp');

  device.diskFull = false;
  await tap('Save');
  expect(heading('Lamp')).toBeOnTheScreen();
  await relaunch();
  expect(button('Desk, 1 wish')).toBeOnTheScreen();
});

test('a double tap saves a wish once', async () => {
  await launchIntoNewWish();
  await write('Name', 'Lamp');
  await doubleTapSave();
  expect(device.writes.filter(({ target }) => target.includes(':wishes:'))).toHaveLength(1);
  expect(screen.queryByRole('alert')).toBeNull();

  await tap('Back');
  expect(button(/^Lamp, /)).toBeOnTheScreen();
});

test('a double tap makes one list', async () => {
  await launch();
  await tap('Create');
  await write('Name', 'Desk');
  await doubleTapSave();
  expect(screen.getAllByRole('button', { name: 'Desk, 0 wishes' })).toHaveLength(1);
});
