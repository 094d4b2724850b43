import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  button,
  DESK_ROUTE,
  fire,
  heading,
  storeDesk,
  launch,
  launchIntoNewWish,
  onFreshPhone,
  reminderSwitch,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

type Action = { name: string; label: string };

const actionsOf = (name: string | RegExp): Action[] => button(name).props.accessibilityActions;
const labelsOf = (name: string | RegExp) => actionsOf(name).map(({ label }) => label);

function perform(label: string, on: string | RegExp): Promise<void> {
  const actionName = actionsOf(on).find((action) => action.label === label)?.name;
  return fire(button(on), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a list card offers Rename and Delete', async () => {
  storeDesk();
  await launch();
  expect(labelsOf('Desk, 0 wishes')).toEqual(['Rename or set budget', 'Delete']);

  await perform('Rename or set budget', 'Desk, 0 wishes');
  await write('Name', 'Study');
  await tap('Save');
  await perform('Delete', 'Study, 0 wishes');
  await tap('Delete list');
  expect(heading('No wishlists yet')).toBeOnTheScreen();
});

test.each(['grid', 'list'] as const)(
  'a wish in the %s offers what a swipe does',
  async (layout) => {
    storeDesk([sampleWish(1, { name: 'Lamp' })], { layout, defaultSort: 'name' });
    await launch(DESK_ROUTE);
    expect(labelsOf(/^Lamp, .*Wanted/)).toEqual([
      'Pause',
      'Mark purchased',
      'Select',
      'More actions',
    ]);

    await perform('Pause', /^Lamp, /);
    expect(labelsOf(/^Lamp, .*Paused/)).toEqual([
      'Resume',
      'Mark purchased',
      'Select',
      'More actions',
    ]);

    await perform('Mark purchased', /^Lamp, /);
    expect(labelsOf(/^Lamp, .*Purchased/)).toEqual(['Mark wanted', 'Select', 'More actions']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '“Lamp” marked as Purchased'
    );
  }
);

test.each(['grid', 'list'] as const)('wishes in the %s are selected and ticked', async (layout) => {
  storeDesk([sampleWish(1, { name: 'Lamp' }), sampleWish(2, { name: 'Mat' })], { layout });
  await launch(DESK_ROUTE);
  await perform('Select', /^Lamp, /);
  expect(screen.getByRole('checkbox', { name: /^Lamp, / })).toBeChecked();

  await fire(screen.getByRole('checkbox', { name: /^Mat, /, checked: false }), 'press');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 selected');
});

test("a reused cell neither offers nor obeys its former wish's actions", async () => {
  storeDesk([sampleWish(1, { name: 'Lamp' }), sampleWish(2, { name: 'Mat', status: 'purchased' })]);
  await launch(DESK_ROUTE);
  await fire(screen.getByLabelText('Purchased, 1'), 'press');
  await fire(button(/^Mat, /), 'accessibilityAction', { nativeEvent: { actionName: 'paused' } });
  expect(labelsOf(/^Mat, .*Purchased/)).toEqual(['Mark wanted', 'Select', 'More actions']);

  // Android keeps a view's actions unless it is given others, if only an empty list.
  await perform('Select', /^Mat, /);
  expect(screen.getByRole('checkbox', { name: /^Mat, / }).props.accessibilityActions).toEqual([]);
});

test('the fast scroll steps from section to section', async () => {
  storeDesk(Array.from({ length: 200 }, (_, at) => sampleWish(at, { brand: `Brand ${at % 50}` })));
  await launch(DESK_ROUTE);
  await tap(/^Sort:/);
  await fire(screen.getByRole('radio', { name: 'Brand' }), 'press');
  const thumb = () => screen.getByRole('adjustable', { name: 'Fast scroll' });
  const heard = [];
  for (const actionName of [...Array(20).fill('increment'), 'decrement']) {
    await fire(thumb(), 'accessibilityAction', { nativeEvent: { actionName } });
    heard.push(thumb().props['aria-valuetext']);
  }
  expect(heard).toEqual([...Array.from({ length: 20 }, (_, at) => `Brand ${at + 1}`), 'Brand 19']);
  expect(button('Brand 19, 4 wishes')).toBeExpanded();
});

test('a sheet hides the screen under it until the escape gesture closes it', async () => {
  storeDesk();
  await launch();
  await tap('Options for Desk');
  expect(heading('Wishlists')).toBeNull();

  await fire(screen.getByText('Rename or set budget'), 'accessibilityEscape');
  expect(heading('Wishlists')).toBeOnTheScreen();
});

test('the reminders switch has a name that the phone reads', async () => {
  await launch('/settings');
  // Unlike a View, a Switch does not turn `aria-label` into this.
  expect(reminderSwitch().props.accessibilityLabel).toBe('Decision-date reminders');
});

test('a failed save is spoken', async () => {
  await launchIntoNewWish();
  await write('Name', 'Lamp');
  device.diskFull = true;
  await tap('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Couldn't save/)
  );
});
