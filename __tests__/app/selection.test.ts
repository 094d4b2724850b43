import { screen } from '@testing-library/react-native';
import { allWishes } from '@/stores/library/libraryStore';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  DESK_ROUTE,
  fire,
  heading,
  launch,
  onFreshPhone,
  pressBackKey,
  storeDesk,
  tap,
  testOn,
} from '../support/phoneApp';

onFreshPhone();

const statuses = () => allWishes().map(({ status }) => status);

async function selectAll(): Promise<void> {
  storeDesk([sampleWish(1, { status: 'paused' }), sampleWish(2), sampleWish(3)]);
  await launch(DESK_ROUTE);
  for (const step of ['List options', 'Select wishes', 'Select all']) await tap(step);
}

test('a batch that cannot be stored says so and keeps the ticks for another try', async () => {
  await selectAll();
  device.diskFull = true;
  await tap('Status');
  await tap('Purchased');
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(heading('3 selected')).toBeOnTheScreen();
  expect(statuses()).toEqual(['wanted', 'wanted', 'paused']);

  device.diskFull = false;
  await tap('Status');
  await tap('Purchased');
  expect(statuses()).toEqual(['purchased', 'purchased', 'purchased']);
});

test('Pause instead of Delete keeps the wishes, and leaves a paused one as it was', async () => {
  await selectAll();
  const alreadyPaused = allWishes()[2];
  await tap('Delete');
  await tap('Pause instead');
  expect(statuses()).toEqual(['paused', 'paused', 'paused']);
  expect(allWishes()[2]).toBe(alreadyPaused);
});

testOn('android', 'the back key closes a sheet, then the selection, and not the view', async () => {
  await selectAll();
  await tap('Status');
  await pressBackKey();
  expect(heading('3 selected')).toBeOnTheScreen();
  await pressBackKey();
  expect(screen.getByRole('button', { name: /^Wish 2, / })).toBeOnTheScreen();
});

test('a wish that is unticked is left out of the batch', async () => {
  await selectAll();
  await fire(screen.getByRole('checkbox', { name: /^Wish 2, / }), 'press');
  await tap('Delete');
  await tap('Delete 2 wishes');
  expect(allWishes().map(({ name }) => name)).toEqual(['Wish 2']);
});

test('a message counts only the wishes that changed', async () => {
  storeDesk([
    sampleWish(1, { status: 'paused' }),
    sampleWish(2, { status: 'paused' }),
    sampleWish(3),
  ]);
  await launch(DESK_ROUTE);
  for (const step of ['List options', 'Select wishes', 'Select all', 'Status', 'Paused'])
    await tap(step);
  expect(screen.getByText('“Wish 3” marked as Paused')).toBeOnTheScreen();
});

test('a selection sets a priority with one Undo', async () => {
  const priorities = () => allWishes().map(({ priority }) => priority);
  await selectAll();
  await tap('More');
  await tap('Priority');
  await fire(screen.getByRole('radio', { name: 'High' }), 'press');
  expect(screen.getByText('3 wishes set to High priority')).toBeOnTheScreen();
  expect(priorities()).toEqual([3, 3, 3]);
  await tap('Undo');
  expect(priorities()).toEqual([2, 2, 2]);
});
