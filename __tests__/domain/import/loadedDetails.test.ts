import { fillFromOffer } from '@/domain/import/loadedDetails';
import { matchPage } from '@/domain/page/matchPage';
import type { FetchedMetadata } from '@/domain/types';
import { sampleWish } from '../../../scripts/samples/records';

const PAGE: FetchedMetadata = {
  title: 'Oak Bench 120',
  imageUrl: 'https://a.test/b.jpg',
  price: 80,
  currency: 'GBP',
  brand: 'Pine',
  siteName: null,
  color: null,
  size: null,
  category: 'home',
  otherPrices: [],
  highestPrice: null,
  variants: [],
  linkedVariant: null,
  inStock: null,
  otherImages: [],
};
const KNOWN = { categories: [], today: '2027-03-01' };
const url = 'https://a.test/p/oak-bench';

const changesFromPage = (wish, page, context) =>
  fillFromOffer(wish, matchPage(wish, page, 'details').offer, context);

test('a page fills what is empty or was named from the link', () => {
  expect(
    changesFromPage(sampleWish(1, { name: 'Oak bench', url }), PAGE, {
      ...KNOWN,
      categories: ['Home'],
      madeUpName: 'Oak bench',
    })
  ).toEqual({
    name: 'Oak Bench 120',
    pageName: 'Oak Bench 120',
    price: 80,
    currency: 'GBP',
    brand: 'Pine',
    category: 'Home',
    pendingImageUrl: PAGE.imageUrl,
  });
});

test('what the user wrote stays', () => {
  const wish = sampleWish(1, {
    name: 'Oak bench',
    url,
    price: 0,
    brand: 'Elm',
    imagePath: 'a.webp',
  });
  expect(changesFromPage(wish, PAGE, KNOWN)).toEqual({ pageName: PAGE.title });
  expect(changesFromPage({ ...wish, pageName: PAGE.title }, PAGE, KNOWN)).toBeNull();
});

test('a price in another currency does not re-label a comfort', () => {
  const wish = sampleWish(1, { url, priceComfort: 50 });
  expect(Object.keys(changesFromPage(wish, PAGE, KNOWN))).toEqual([
    'pageName',
    'brand',
    'pendingImageUrl',
  ]);
  expect(changesFromPage(wish, { ...PAGE, currency: 'EUR' }, KNOWN)).toMatchObject({ price: 80 });
});

test('a page says whether its product is sold out', () => {
  const wish = sampleWish(1, { url });
  expect(changesFromPage(wish, { ...PAGE, inStock: false }, KNOWN).soldOutOn).toBe('2027-03-01');
  expect(changesFromPage(wish, { ...PAGE, inStock: true }, KNOWN)).not.toHaveProperty('soldOutOn');
});

test('a wish with a size gets the price, stock and picture of that size', () => {
  const variants = [
    { size: 'S', color: null, price: 80, currency: 'GBP', inStock: true, imageUrl: null },
    { size: 'L', color: null, price: 95, currency: 'GBP', inStock: false, imageUrl: `${url}.jpg` },
  ];
  const fill = (size) =>
    changesFromPage(sampleWish(1, { url, size }), { ...PAGE, variants }, KNOWN);
  expect(fill('l')).toMatchObject({
    price: 95,
    soldOutOn: KNOWN.today,
    pendingImageUrl: `${url}.jpg`,
  });
  expect(fill('XXL')).not.toHaveProperty('price');
});
