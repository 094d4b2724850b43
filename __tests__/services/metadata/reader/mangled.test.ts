import fc from 'fast-check';
import { isCurrencyCode } from '@/domain/money/currencies';
import { LIMITS } from '@/domain/limits';
import { isWebLink } from '@/domain/links/links';
import { fitsWithin, singleLine } from '@/domain/text/text';
import { MetadataError } from '@/services/metadata/errors';
import { HEADING, jsonLd, offer, priceTags, product, read, tags } from './pages';

const SETTINGS = { seed: 20_270_106, numRuns: 800 };

const PARTS = [
  '<html lang="de-CH"><base href="/shop/">',
  HEADING,
  tags({
    'og:title': 'Buy Käse &amp; Brot 🧀 | Pine',
    'og:image': '../a.jpg',
    'og:site_name': 'Pine',
  }),
  priceTags('1.299,95', 'EUR'),
  jsonLd({
    '@graph': [
      product({
        brand: { name: 'Alder' },
        image: ['//img.test/a.png'],
        offers: [offer(29.999), offer('1,5')],
      }),
    ],
  }),
  '<p itemscope itemtype="https://schema.org/Product"><b itemprop="name">Oak stool</b><b itemprop="price">$ 29<sup>95</sup></b></p>',
  '<script>var meta = {"product":{"vendor":"Alder","variants":[{"id":2,"price":2650}]}};</script>',
  "<script>push({ name: 'Oak stool', brand: 'Alder', price: { value: 1299 }, image: '/b.jpg' })</script>",
  '<s>40 kr</s><p class="price">3 480,50 zł</p><img alt="Oak stool" srcset="/a.jpg 2x"><p>Brand: Alder</p>',
];
const DEBRIS = [
  ...'<>"\'\\{}[]&;,.-09 \0',
  '<!--',
  '</script>',
  '<svg>',
  '&#xD800;',
  '\\ud83d',
  '1e999',
  '9'.repeat(30),
  'x'.repeat(200),
  '.svg',
  '%',
];

const edit = fc.record({
  at: fc.nat(),
  drop: fc.nat(12),
  insert: fc.oneof(
    fc.constantFrom(...DEBRIS).map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 4 })
  ),
});

const mangledPage = fc
  .tuple(
    fc.shuffledSubarray(PARTS, { minLength: 1 }),
    fc.array(edit, { maxLength: 8 }),
    fc.option(fc.nat(), { freq: 2 })
  )
  .map(([parts, edits, cut]) => {
    let bytes = Buffer.from(parts.join(''));
    for (const { at, drop, insert } of edits) {
      const start = at % (bytes.length + 1);
      bytes = Buffer.concat([bytes.subarray(0, start), insert, bytes.subarray(start + drop)]);
    }
    return cut === null ? bytes : bytes.subarray(0, cut % (bytes.length + 1));
  });

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.double(),
  fc.string({ unit: 'binary', maxLength: 200 })
);
const oddProduct = fc
  .record({
    name: anyValue,
    brand: anyValue,
    image: anyValue,
    url: anyValue,
    color: anyValue,
    size: anyValue,
    category: anyValue,
    additionalProperty: anyValue,
    variesBy: anyValue,
    hasVariant: fc.oneof(
      anyValue,
      fc.array(
        fc.record({
          name: anyValue,
          color: anyValue,
          size: anyValue,
          image: anyValue,
          offers: fc.record({ price: anyValue, url: anyValue }),
        }),
        { maxLength: 3 }
      )
    ),
    offers: fc.record({ price: anyValue, priceCurrency: anyValue, priceSpecification: anyValue }),
  })
  .map((members) => Buffer.from(jsonLd(product(members))));

function isLine(text: string | null, limit: number): boolean {
  return (
    text === null ||
    (text !== '' &&
      text === singleLine(text) &&
      fitsWithin(text, limit) &&
      Buffer.from(text).toString() === text)
  );
}

function isPrice(price: number): boolean {
  return price > 0 && price <= LIMITS.price && Number(price.toFixed(2)) === price;
}

async function expectAcceptable(bytes: Uint8Array): Promise<void> {
  const details = await read('', { bytes, pastedUrl: 'https://s.test/k?variant=2' }).catch(
    (error) => {
      expect(error).toBeInstanceOf(MetadataError);
    }
  );
  if (!details) return;
  const { title, brand, siteName, imageUrl, price, currency, color, size, category } = details;
  expect({
    title: isLine(title, LIMITS.name),
    brand: isLine(brand, LIMITS.detail),
    siteName: isLine(siteName, LIMITS.detail),
    traits: [color, size, category].every((text) => isLine(text, LIMITS.detail)),
    variants: details.variants.every(
      (variant) =>
        [variant.size, variant.color].every((text) => isLine(text, LIMITS.detail)) &&
        (variant.price === null || isPrice(variant.price)) &&
        (variant.imageUrl === null || isWebLink(variant.imageUrl))
    ),
    otherPrices:
      details.otherPrices.length <= 3 &&
      details.otherPrices.every(
        (other) => isPrice(other.price) && (other.price !== price || other.currency !== currency)
      ),
    imageUrl:
      imageUrl === null || (isWebLink(imageUrl) && !/\.svg$/.test(new URL(imageUrl).pathname)),
    price: price === null || isPrice(price),
    currency: currency === null || (price !== null && isCurrencyCode(currency)),
  }).toEqual({
    title: true,
    brand: true,
    siteName: true,
    traits: true,
    variants: true,
    otherPrices: true,
    imageUrl: true,
    price: true,
    currency: true,
  });
}

it.each([
  ['cut and mangled pages', mangledPage],
  ['products with values of any type', oddProduct],
])('gives only what the editor accepts on %s', async (_, pages) => {
  await fc.assert(fc.asyncProperty(pages, expectAcceptable), SETTINGS);
});
