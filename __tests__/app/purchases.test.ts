import { screen } from '@testing-library/react-native';
import { findWish } from '@/stores/library/libraryStore';
import { sampleWish } from '../../scripts/samples/records';
import {
  button,
  DESK_ROUTE,
  fire,
  heading,
  launch,
  onFreshPhone,
  storeDesk,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

const LAMP = sampleWish(1, {
  name: 'Lamp',
  price: 200,
  status: 'purchased',
  paid: { amount: 180, currency: 'EUR' },
  purchasedOn: '2027-02-20',
});
const LAMP_ROUTE = `/wish/${LAMP.id}`;
const lamp = () => findWish(LAMP.id);

const choose = (name) => fire(screen.getByRole('radio', { name }), 'press');
async function tapEach(...names) {
  for (const name of names) await tap(name);
}

test.each([
  ['the status row', LAMP_ROUTE, 'wanted', () => choose('Wanted')],
  ['Pause instead', LAMP_ROUTE, 'paused', () => tapEach('More', 'Delete', 'Pause instead')],
  [
    'a long press',
    DESK_ROUTE,
    'wanted',
    () => fire(button(/^Lamp, /), 'longPress').then(() => tap('Mark wanted')),
  ],
])('%s asks before a corrected purchase is removed', async (_name, route, status, leave) => {
  storeDesk([LAMP], { defaultSort: 'name' });
  await launch(route);
  await leave();
  expect(screen.getByText(/^You bought “Lamp” for 180.00 EUR on Feb 20, 2027/)).toBeOnTheScreen();
  await tap('Cancel');
  expect(lamp()).toEqual(LAMP);

  await leave();
  await tap('Remove the purchase');
  expect(lamp()).toMatchObject({ status, paid: null, purchasedOn: null });
  await tap('Undo');
  expect(lamp()).toEqual({ ...LAMP, updatedAt: expect.any(String) });
});

test('a selection asks once, and Cancel changes none of it', async () => {
  const wishes = [LAMP, sampleWish(2, { status: 'purchased' }), sampleWish(3)];
  const statuses = () => wishes.map(({ id }) => findWish(id).status);
  storeDesk(wishes, { defaultSort: 'name' });
  await launch(DESK_ROUTE);
  await tapEach('List options', 'Select wishes', 'Select all', 'Status', 'Paused', 'Cancel');
  expect(statuses()).toEqual(['purchased', 'purchased', 'wanted']);
  expect(heading('3 selected')).toBeOnTheScreen();

  await tapEach('Status', 'Paused', 'Remove 2 purchases');
  expect(statuses()).toEqual(['paused', 'paused', 'paused']);
});

test('a slip onto Purchased is taken back with no question', async () => {
  storeDesk([sampleWish(1, { price: 200 })]);
  await launch(LAMP_ROUTE);
  await choose('Purchased');
  await choose('Considering');
  expect(lamp().status).toBe('considering');
});

test('the amount of a purchase with no day is corrected without giving one', async () => {
  storeDesk([{ ...LAMP, purchasedOn: null, purchasedAt: null }]);
  await launch(LAMP_ROUTE);
  await tap('Amount paid, 180.00 EUR');
  await write('Amount paid', '175');
  await tap('Save');
  expect(lamp()).toMatchObject({ paid: { amount: 175 }, purchasedOn: null, purchasedAt: null });
  expect(button('Purchased on, Not given')).toBeOnTheScreen();
});
