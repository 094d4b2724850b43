import { changesFromPage } from '@/domain/import/loadedDetails';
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
  inStock: null,
  otherImages: [],
};
const KNOWN = { categories: [], today: '2027-03-01' };
const url = 'https://a.test/p/oak-bench';

test('a page fills what is empty or was named from the link', () => {
  expect(
    changesFromPage(sampleWish(1, { name: 'Oak bench', url }), PAGE, {
      ...KNOWN,
      categories: ['Home'],
      madeUpName: 'Oak bench',
    })
  ).toEqual({
    name: 'Oak Bench 120',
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
  expect(changesFromPage(wish, PAGE, KNOWN)).toBeNull();
});

test('a price in another currency does not re-label a comfort', () => {
  const wish = sampleWish(1, { url, priceComfort: 50 });
  expect(Object.keys(changesFromPage(wish, PAGE, KNOWN))).toEqual(['brand', 'pendingImageUrl']);
  expect(changesFromPage(wish, { ...PAGE, currency: 'EUR' }, KNOWN)).toMatchObject({ price: 80 });
});

test('a page says whether its product is sold out', () => {
  const wish = sampleWish(1, { url });
  expect(changesFromPage(wish, { ...PAGE, inStock: false }, KNOWN).soldOutOn).toBe('2027-03-01');
  expect(changesFromPage(wish, { ...PAGE, inStock: true }, KNOWN)).not.toHaveProperty('soldOutOn');
});
