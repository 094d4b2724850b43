import { screen } from '@testing-library/react-native';
import {
  button,
  currentPath,
  DESK_ROUTE,
  field,
  fire,
  heading,
  storeDesk,
  launch,
  launchIntoNewWish,
  onFreshPhone,
  pressBackKey,
  relaunch,
  tap,
  testOn,
  write,
  type Element,
} from '../support/phoneApp';

onFreshPhone();

const QUESTION = 'Discard this wish?';

testOn('android', 'the back key closes a sheet first, and then the screen', async () => {
  storeDesk();
  await launch();
  await tap(/^Desk, /);
  await tap('Add wish');

  await pressBackKey();
  expect(heading('Add wish')).toBeNull();
  expect(currentPath()).toBe(DESK_ROUTE);

  await pressBackKey();
  expect(currentPath()).toBe('/');
});

testOn('android', 'the back key leaves an untouched editor without a question', async () => {
  await launchIntoNewWish();
  await pressBackKey();
  expect(currentPath()).toBe(DESK_ROUTE);
});

testOn('android', 'the back key asks before it leaves an editor with changes', async () => {
  await launchIntoNewWish();
  await write('Name', 'Lamp');
  await pressBackKey();
  expect(heading(QUESTION)).toBeOnTheScreen();

  await pressBackKey();
  expect(field('Name')).toHaveDisplayValue('Lamp');

  await pressBackKey();
  await tap('Discard');
  expect(currentPath()).toBe(DESK_ROUTE);

  await relaunch();
  expect(button('Desk, 0 wishes')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

testOn('ios', 'the swipe back is held, and asks, once the editor has changes', async () => {
  const heldScreens = () =>
    screen.UNSAFE_root.findAll(
      (node: Element) => typeof node.type === 'string' && node.props.preventNativeDismiss === true
    );
  await launchIntoNewWish();
  expect(heldScreens()).toHaveLength(0);

  await write('Name', 'Lamp');
  await fire(heldScreens()[0], 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  expect(heading(QUESTION)).toBeOnTheScreen();

  await tap('Discard');
  expect(currentPath()).toBe(DESK_ROUTE);
});
