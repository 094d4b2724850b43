import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { findWish } from '@/stores/library/libraryStore';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  button,
  DESK_ROUTE,
  fire,
  heading,
  launch,
  onFreshPhone,
  readLinksLocally,
  storeDesk,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

const LAMP = sampleWish(1, { name: 'Lamp', price: 200, url: 'https://pine.test/lamp' });
const lamp = () => findWish(LAMP.id);

const choose = (name: string, role = 'radio') => fire(screen.getByRole(role, { name }), 'press');
const sees = (words: string | RegExp) => expect(screen.getByText(words)).toBeOnTheScreen();

async function openLamp(fields = {}, reply = {}) {
  storeDesk([{ ...LAMP, ...fields }]);
  const source = readLinksLocally();
  source.replyWith(reply);
  await launch(`/wish/${LAMP.id}`);
  return source;
}

describe('what was paid', () => {
  test.each([false, true])(
    'stays through a new price and currency (confirmed: %s)',
    async (confirmed) => {
      await openLamp({}, { price: 260, currency: 'USD' });
      await choose('Purchased');
      if (confirmed) {
        await tap('Amount paid, 200.00 EUR');
        await tap('Save');
      }
      await tap('Check price');
      await choose('260.00 USD, was 200.00 EUR on Jan 1, 2026', 'checkbox');
      await tap('Use new price');
      expect(lamp()).toMatchObject({ price: 260, currency: 'USD' });
      expect(button('Amount paid, 200.00 EUR')).toBeOnTheScreen();
    }
  );

  test('stays not given when a first price is taken', async () => {
    await openLamp({ price: null, status: 'purchased' }, { price: 250 });
    await tap('Check price');
    await tap('Use new price');
    expect(lamp()).toMatchObject({ price: 250, paid: null });
  });

  test('starts at the whole quantity, and follows a typed currency only while it stands', async () => {
    await openLamp({ quantity: 3 });
    await choose('Purchased');
    await tap('Amount paid, 600.00 EUR');
    await write('Amount paid', '£520');
    expect(button('Currency: GBP')).toBeOnTheScreen();
    await write('Amount paid', '520');
    expect(button('Currency: EUR')).toBeOnTheScreen();
    await write('Amount paid', '650 USD');
    await tap('Save');
    expect(lamp()).toMatchObject({ currency: 'EUR', paid: { amount: 650, currency: 'USD' } });
  });
});

describe('a check', () => {
  test("takes none of a page's several prices until one is ticked", async () => {
    await openLamp(
      {},
      { title: 'Arc Lamp', price: 190, otherPrices: [{ price: 226.1, currency: null }] }
    );
    await tap('Check price');
    sees('pine.test: Arc Lamp');
    expect(screen.queryByText(/lower|Use new price/)).toBeNull();
    await choose('190.00 EUR, was 200.00 on Jan 1, 2026', 'checkbox');
    await choose('226.10 EUR, was 200.00 on Jan 1, 2026', 'checkbox');
    await tap('Use new price');
    expect(lamp().price).toBe(226.1);
  });

  test('notes sold out and back in stock, and nothing else', async () => {
    const source = await openLamp({}, { price: 180, inStock: false });
    await tap('Check price');
    await tap('Done');
    sees('Sold out on Mar 1');
    expect(lamp()).toEqual({ ...LAMP, soldOutOn: '2027-03-01', updatedAt: expect.any(String) });

    source.replyWith({ price: 200, inStock: true });
    await tap('Check price');
    sees('Back in stock');
    expect(lamp().soldOutOn).toBeNull();
  });

  test('asks which variant is meant, and knows it the next time', async () => {
    const variant = (color, price, inStock) => ({
      size: null,
      color,
      price,
      inStock,
      currency: 'EUR',
      imageUrl: null,
    });
    const variants = [variant('Black', 150, false), variant('Brass', 180, true)];
    await openLamp({}, { title: 'Arc Lamp', price: 150, variants });
    await tap('Check price');
    await tap('Choose size or colour');
    await tap('Black, Sold out, 150.00 EUR');
    expect(lamp()).toMatchObject({ color: 'Black', soldOutOn: '2027-03-01', pageName: 'Arc Lamp' });
    await tap('Undo');
    expect(lamp()).toMatchObject({ color: null, soldOutOn: null });

    await tap('Choose size or colour');
    await tap('Brass, 180.00 EUR');
    await tap('Keep as it is');
    expect(lamp()).toMatchObject({ color: 'Brass', price: 200 });
    await tap('Check price');
    sees('Brass');
    await tap('Use new price');
    expect(lamp().price).toBe(180);
  });

  test("keeps another product's name only once its price is taken", async () => {
    await openLamp({ pageName: 'Arc Lamp' }, { title: 'Bogenleuchte', price: 180 });
    await tap('Check price');
    expect(lamp().pageName).toBe('Arc Lamp');
    await choose('180.00 EUR, was 200.00 on Jan 1, 2026', 'checkbox');
    await tap('Use new price');
    expect(lamp()).toMatchObject({ price: 180, pageName: 'Bogenleuchte' });
  });

  test('says that a slow page took too long', async () => {
    await openLamp({}, 'timeout');
    await tap('Check price');
    sees('The page took too long.');
  });

  test('stays on show on a full disk, and can be taken once there is room', async () => {
    const source = await openLamp({}, { price: 180 });
    await tap('Check price');
    device.diskFull = true;
    await tap('Use new price');
    sees(/^Couldn't save/);

    device.freeDisk();
    await tap('Use new price');
    expect([lamp().price, source.requests]).toEqual([180, [LAMP.url]]);
  });

  test('of a list that fills the disk midway is finished by a second try, which has its own Undo', async () => {
    const wishes = [2, 3, 4, 5].map((at) => sampleWish(at, { price: 200, url: LAMP.url }));
    const prices = () => wishes.map(({ id }) => findWish(id).price).sort();
    storeDesk(wishes);
    readLinksLocally().replyWith({ price: 180 });
    await launch(DESK_ROUTE);
    await tap('List options');
    await tap('Check prices');
    // Four histories are written first, and then the wishes.
    device.fillDiskAtWrite(7);
    await tap('Use 4 new prices');
    sees(/^2 of 4 changed/);

    device.freeDisk();
    await tap('Use 4 new prices');
    expect(prices()).toEqual([180, 180, 180, 180]);
    await tap('Undo');
    expect(prices()).toEqual([180, 180, 200, 200]);
  });

  test('after a search with no match says so', async () => {
    storeDesk([LAMP]);
    await launch(DESK_ROUTE);
    await fire(screen.getByPlaceholderText(/^Search/), 'changeText', 'sofa');
    await tap('List options');
    await tap('Check prices');
    sees(/^No wish is shown/);
  });
});

test('"Pause instead" settles a due wish, which keeps its status row', async () => {
  await openLamp({ decisionDate: '2027-02-20' });
  expect(screen.getByRole('radio', { name: 'Wanted' })).toBeChecked();
  await tap('More');
  await tap('Delete');
  await tap('Pause instead');
  expect(lamp()).toMatchObject({ status: 'paused', decisionDate: null });
  expect(heading('Decided')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Paused' })).toBeChecked();
});

test('a copy of a purchase whose decision date is past is a fresh wish', async () => {
  await openLamp({ status: 'purchased', decisionDate: '2027-02-20' });
  await tap('More');
  await tap('Duplicate');
  expect(heading('Time to decide')).toBeNull();
  expect(screen.getByRole('radio', { name: 'Wanted' })).toBeChecked();
});

test('the priority changes without the editor', async () => {
  await openLamp();
  await tap('Priority, Medium');
  await choose('High');
  sees('40 of 40');
});

test('brand, reason and notes come before the score', async () => {
  await openLamp({ brand: 'Lumo', whyIWantIt: 'To read by', notes: 'Brass' });
  const texts = screen.getAllByText(/^(Lumo|To read by|Brass|Wish score)/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Lumo',
    'To read by',
    'Brass',
    'Wish score 52',
  ]);
});

test('a Paused wish offers to ask again until it has a date', async () => {
  await openLamp({ status: 'paused' });
  expect(button('Ask in 7 days, Mar 8')).toBeOnTheScreen();
  await tap('Ask in 30 days, Mar 31');
  await tap('No thanks');
  expect(lamp()).toMatchObject({ status: 'paused', decisionDate: '2027-03-31' });
  expect(screen.queryByText('Ask in 7 days')).toBeNull();
});

test('notes are shared only when asked for', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openLamp({ url: null, notes: 'The brass one' });
  for (const answer of ['Close', 'Share without notes', 'Share with notes']) {
    await tap('Share');
    await tap(answer);
  }
  expect(share.mock.calls.map(([{ message }]) => message)).toEqual([
    'Lamp – 200.00 EUR',
    'Lamp – 200.00 EUR\nNote: The brass one',
  ]);
});

test('a new list takes its budget along, in the currency typed', async () => {
  storeDesk();
  await launch();
  await tap('Add list');
  await write('Budget (optional)', '-5');
  await tap('Save');
  sees('Enter a name');
  sees("An amount can't be negative");
  await write('Name', 'Trip');
  await write('Budget (optional)', '£800');
  await tap('Save');
  expect(button('Trip, 0 wishes, 0 GBP spent, 800 GBP left')).toBeOnTheScreen();
});
