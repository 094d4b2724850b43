// Which product and which variant a check's answer, and the sold-out mark, belong to.
import { screen } from '@testing-library/react-native';
import { allWishes } from '@/stores/library/libraryStore';
import { sampleWish } from '../../scripts/samples/records';
import {
  fire,
  launch,
  onFreshPhone,
  readLinksLocally,
  storeDesk,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

const LINK = 'https://pine.test/shoe';
const SHOE = { title: 'Trail shoe', price: 120, currency: 'EUR' };
const DOUBT = 'The page has another name: is it the same product?';

const sees = (words) => expect(screen.getByText(words)).toBeOnTheScreen();
const seesNo = (words) => expect(screen.queryByText(words)).toBeNull();
const variant = (size, price, inStock) => ({
  size,
  color: null,
  price,
  currency: 'EUR',
  inStock,
  imageUrl: null,
});

async function open(fields) {
  const wish = sampleWish(0, { name: 'Gift for Dad', url: LINK, price: 120, ...fields });
  storeDesk([wish]);
  await launch(`/wish/${wish.id}`);
}

async function check(page) {
  readLinksLocally().replyWith({ ...SHOE, ...page });
  await tap('Check price');
}

test.each([
  ['a name of its own', {}, {}],
  ['a redirect within the shop', { pageName: 'Trail shoe 1' }, { redirectedTo: `${LINK}-2` }],
])('"Use this page" ends the doubt about %s for good', async (_case, wish, page) => {
  await open(wish);
  await check(page);
  sees(DOUBT);
  await tap('Use this page');
  sees(/^120.00 EUR, the same/);
  expect(allWishes()).toMatchObject([{ name: 'Gift for Dad', url: LINK, pageName: 'Trail shoe' }]);

  await tap('Done');
  await check({ ...page, price: 100 });
  seesNo(DOUBT);
  sees('20.00 EUR (17%) lower');
});

test('"Use this page" stores the stock but no price, and Undo brings the doubt back', async () => {
  await open({});
  await check({ price: 100, inStock: false });
  await tap('Use this page');
  expect(allWishes()).toMatchObject([{ price: 120, soldOutOn: expect.any(String) }]);
  await tap('Undo');
  sees(DOUBT);
  expect(allWishes()).toMatchObject([{ pageName: null, soldOutOn: null }]);
});

test('a page with no name stays accepted while a size is picked', async () => {
  await open({ pageName: 'Trail shoe' });
  const variants = [variant('39', 110, true), variant('40', 100, true)];
  await check({ title: null, price: 110, redirectedTo: `${LINK}-2`, variants });
  for (const step of ['Use this page', 'Choose size or colour', /^40, /, 'Use new price'])
    await tap(step);
  expect(allWishes()).toMatchObject([{ size: '40', price: 100, pageName: 'Trail shoe' }]);
});

test("Undo of another product's price brings back the page's earlier name", async () => {
  await open({ pageName: 'Steel kettle' });
  await check({ price: 100 });
  await fire(screen.getByRole('checkbox'), 'press');
  await tap('Use new price');
  expect(allWishes()).toMatchObject([{ price: 100, pageName: 'Trail shoe' }]);
  await tap('Undo');
  expect(allWishes()).toMatchObject([{ price: 120, pageName: 'Steel kettle' }]);
});

test.each([
  ['EU 40', null],
  ['eu39', '2026-01-02'],
])('a duplicate of a sold-out EU 39 in the size %s has the mark %s', async (size, soldOutOn) => {
  await open({ size: 'EU 39', soldOutOn: '2026-01-02' });
  for (const step of ['More', 'Duplicate', 'Edit']) await tap(step);
  await write('Size', size);
  expect(screen.queryAllByText("It's in stock")).toHaveLength(soldOutOn ? 1 : 0);
  await tap('Save');
  expect(allWishes()).toMatchObject([{ size, soldOutOn }, { soldOutOn: '2026-01-02' }]);
});

test('the sold-out mark follows each size that is picked in a check', async () => {
  await open({ name: 'Trail shoe' });
  const variants = [
    variant('39', 110, false),
    variant('40', 100, false),
    variant('41', null, null),
  ];
  await check({ price: 110, variants });
  for (const step of ['Choose size or colour', /^39, /, 'Change size or colour', /^40, /])
    await tap(step);
  expect(allWishes()).toMatchObject([{ size: '40', soldOutOn: expect.any(String) }]);
  for (const step of ['Change size or colour', /^41/]) await tap(step);
  expect(allWishes()).toMatchObject([{ size: '41', soldOutOn: null }]);
});

test('another size than the sold-out one is not "Back in stock"', async () => {
  await open({ name: 'Trail shoe', size: '38', soldOutOn: '2026-01-02' });
  await check({ variants: [variant('39', 120, true), variant('40', 100, false)] });
  for (const step of ['Choose size or colour', /^39, /]) await tap(step);
  seesNo('Back in stock');
  expect(allWishes()).toMatchObject([{ size: '39', soldOutOn: null }]);
});
