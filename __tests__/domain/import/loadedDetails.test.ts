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
const url = 'https://a.test/p/oak-bench';

test('a page fills what is empty or was named from the link', () => {
  expect(changesFromPage(sampleWish(1, { name: 'Oak bench', url }), PAGE, ['Home'])).toEqual({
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
    name: 'For the porch',
    url,
    price: 0,
    brand: 'Elm',
    imagePath: 'a.webp',
  });
  expect(changesFromPage(wish, PAGE, [])).toBeNull();
});

test('a price in another currency does not re-label a comfort', () => {
  const wish = sampleWish(1, { url, priceComfort: 50 });
  expect(Object.keys(changesFromPage(wish, PAGE, []))).toEqual(['brand', 'pendingImageUrl']);
  expect(changesFromPage(wish, { ...PAGE, currency: 'EUR' }, [])).toMatchObject({ price: 80 });
});
