import { sortByMyOrder } from '@/domain/browse/sort';
import { sampleList, sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import { restart, startWith } from '../support/storedApp';

const [DESK, GIFTS] = [sampleList(0), sampleList(1)];
const WISHES = [...'EDCBA'].map((name, at) =>
  sampleWish(at, { name, wishlistId: name === 'B' ? GIFTS.id : DESK.id })
);
const BY_PRICE = { sort: 'price', reversed: false };
const BY_NAME = { sort: 'name', reversed: false };
const MY_ORDER = { sort: 'myOrder', reversed: false };

async function startSortedBy(order) {
  const app = await startWith({ lists: [DESK, GIFTS], wishes: WISHES });
  await app.changeView(DESK.id, { order });
  return app;
}

async function moveToTop(app, name) {
  const wish = WISHES.find((one) => one.name === name);
  await require('@/stores/actions/orderActions').moveToTop(wish, wish.wishlistId);
  await app.settle();
}

async function undoLast(app) {
  await app.useMessageStore.getState().message.actions.at(-1).onPress();
  await app.settle();
}

const namesInOrder = (app) =>
  sortByMyOrder(app.allWishes())
    .map(({ name }) => name)
    .join('');
const deskOrder = (app) => app.useViewStore.getState()[DESK.id].order;

test('Move to top passes every wish, also those that were moved or are in another list', async () => {
  const app = await startSortedBy(null);
  for (const [name, expected] of [
    ['D', 'DABCE'],
    ['B', 'BDACE'],
    ['E', 'EBDAC'],
    ['A', 'AEBDC'],
    ['A', 'AEBDC'],
  ]) {
    await moveToTop(app, name);
    expect(namesInOrder(app)).toBe(expected);
  }
  expect(namesInOrder(await restart(app))).toBe('AEBDC');
});

test.each([BY_PRICE, { ...MY_ORDER, reversed: true }, null])(
  'Undo of Move to top restores the order %j',
  async (order) => {
    const app = await startSortedBy(order);
    await moveToTop(app, 'D');
    expect(deskOrder(app)).toEqual(MY_ORDER);
    await undoLast(app);
    const restarted = await restart(app);
    expect([namesInOrder(restarted), deskOrder(restarted)]).toEqual(['ABCDE', order]);
  }
);

test('Undo leaves a sort that the user has chosen since', async () => {
  const app = await startSortedBy(BY_PRICE);
  await moveToTop(app, 'D');
  await app.changeView(DESK.id, { order: BY_NAME });
  await undoLast(app);
  expect([namesInOrder(app), deskOrder(app)]).toEqual(['ABCDE', BY_NAME]);
});

test('a move that cannot be stored leaves the sort', async () => {
  const app = await startSortedBy(BY_PRICE);
  device.diskFull = true;
  await moveToTop(app, 'D');
  expect([namesInOrder(app), deskOrder(app)]).toEqual(['ABCDE', BY_PRICE]);
});
