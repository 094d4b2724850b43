import fc from 'fast-check';
import { matchPage } from '@/domain/page/matchPage';
import { NO_DETAILS } from '../../support/localMetadataSource';

const LINK = 'https://pine.test/trail-shoe';
const WISH = {
  url: LINK,
  name: 'Trail shoe',
  pageName: null,
  size: null,
  color: null,
  price: null,
  currency: 'EUR',
};

const variant = (size, color, price, inStock = true) => ({
  size,
  color,
  price,
  currency: 'EUR',
  inStock,
  imageUrl: color && `https://pine.test/${color}.jpg`,
});

const PLAIN = {
  ...NO_DETAILS,
  title: 'Trail shoe',
  price: 120,
  currency: 'EUR',
  imageUrl: 'https://pine.test/main.jpg',
};
const SHOES = {
  ...PLAIN,
  inStock: true,
  variants: [
    variant('EU 39', 'Black', 120),
    variant('EU 40', 'Black', 125),
    variant('EU 39', 'Red', 140, false),
    variant('EU 40', 'Red', 140),
    variant('EU 41', 'Crème', 90),
  ],
};

const check = (wish, page) => matchPage({ ...WISH, ...wish }, page, 'priceCheck');
const load = (wish, page) => matchPage({ ...WISH, ...wish }, page, 'details');
const euros = (price) => ({ price, currency: 'EUR' });
const amounts = ({ newPrices }) => newPrices.map(({ amount }) => amount);

describe('which variant is meant', () => {
  test('size and colour name it, and it gives the price, the stock and the picture', () => {
    expect(check({ size: 'eu39', color: ' RED', price: 140 }, SHOES)).toMatchObject({
      variant: SHOES.variants[2],
      offer: { price: euros(140), soldOut: true, imageUrl: 'https://pine.test/Red.jpg' },
      holdsSavedPrice: true,
      newPrices: [],
      doubts: ['soldOut'],
    });
  });

  test('a colour that comes in one size names that variant, whatever its accents', () => {
    expect(load({ color: 'creme' }, SHOES).offer).toMatchObject({
      size: 'EU 41',
      price: euros(90),
    });
  });

  test.each([
    ['42,5', '42.5'],
    ['42.5', '42,5'],
  ])("the size %s names the page's %s", (size, listed) => {
    const page = { ...PLAIN, variants: [variant('425', null, 120), variant(listed, null, 150)] };
    expect(load({ size }, page).variant).toBe(page.variants[1]);
  });

  test("the link names it, unless the wish's size and colour rule that one out", () => {
    const linked = { ...SHOES, linkedVariant: 3 };
    expect(load({}, linked).offer).toMatchObject({
      size: 'EU 40',
      color: 'Red',
      price: euros(140),
    });
    expect(load({ color: 'Red' }, linked).variant).toBe(SHOES.variants[3]);
    expect(load({ color: 'Black' }, linked).variant).toBeNull();
  });

  test("with none, the page's own values fill the fields, and size and colour stay empty", () => {
    expect(load({}, { ...SHOES, color: 'Black' }).offer).toMatchObject({
      price: euros(120),
      imageUrl: PLAIN.imageUrl,
      size: null,
      color: null,
    });
  });

  test('of several, only a price or a stock on which they agree counts', () => {
    expect(load({ color: 'Red' }, SHOES).offer).toMatchObject({ price: euros(140), soldOut: null });
    const black = check({ color: 'Black', price: 130 }, SHOES);
    expect(black).toMatchObject({
      offer: { price: null, soldOut: false },
      doubts: ['severalPrices'],
    });
    expect(amounts(black)).toEqual([120, 125]);
  });

  test('a field in which the variants do not differ is not compared', () => {
    const page = { ...PLAIN, variants: SHOES.variants.slice(0, 2) };
    expect(load({ size: 'EU 40', color: 'Schwarz' }, page).variant).toBe(page.variants[1]);
    expect(load({}, page).offer.color).toBe('Black');
  });

  test.each([
    [{ size: 'EU 47', color: 'Red' }, ['size']],
    [{ size: 'EU 41', color: 'Red' }, ['size', 'color']],
  ])("%j is not listed, and gets no other variant's price or stock", (choice, unlisted) => {
    expect(check({ ...choice, price: 140 }, SHOES)).toMatchObject({
      unlisted,
      offer: { price: null, soldOut: null },
      holdsSavedPrice: false,
      newPrices: [],
      doubts: ['unlistedVariant'],
    });
  });

  test.each([
    [{ size: 'EU 47', color: 'Red' }, 'Red'],
    [{ size: 'EU 41', color: 'Red' }, 'Red'],
    [{ size: 'EU 41', color: 'Green' }, 'main'],
    [{ size: 'EU 47' }, 'main'],
  ])('%j is not listed, and gets the %s picture', (choice, name) => {
    expect(load(choice, SHOES).offer.imageUrl).toBe(`https://pine.test/${name}.jpg`);
  });

  test('what all variants share counts for a size that is not listed', () => {
    const page = { ...PLAIN, variants: [variant('S', null, 120, false), variant('M', null, 120)] };
    expect(load({ size: 'Large' }, page)).toMatchObject({
      unlisted: ['size'],
      offer: { price: euros(120), soldOut: null },
    });
  });

  test("variants with no prices of their own have the page's, unless that begins a range", () => {
    const page = { ...PLAIN, variants: [variant('S', null, null), variant('M', null, null)] };
    expect(load({ size: 'M' }, page).offer.price).toEqual(euros(120));
    expect(load({ size: 'M' }, { ...page, highestPrice: 150 }).offer.price).toBeNull();
  });

  test("another variant's price among the page's other prices is not this wish's", () => {
    const page = { ...SHOES, otherPrices: [euros(140)] };
    const match = check({ size: 'EU 39', color: 'Black', price: 140 }, page);
    expect(match).toMatchObject({ holdsSavedPrice: false, doubts: [] });
    expect(amounts(match)).toEqual([120]);
  });

  test('a wish that names a listed variant always gets its price and its stock', () => {
    const anyVariant = fc
      .tuple(
        fc.constantFrom('S', 'M', 'L'),
        fc.constantFrom('Red', 'Blue'),
        fc.integer({ min: 1, max: 4 }),
        fc.boolean()
      )
      .map((values) => variant(...values));
    const variantLists = fc.uniqueArray(anyVariant, {
      minLength: 2,
      selector: ({ size, color }) => size + color,
    });
    fc.assert(
      fc.property(variantLists, fc.nat(), fc.option(fc.nat(1)), (variants, at, linkedVariant) => {
        const { size, color, price, inStock } = variants[at % variants.length];
        const { offer } = load({ size, color }, { ...PLAIN, variants, linkedVariant });
        expect(offer).toMatchObject({ size, color, price: euros(price), soldOut: !inStock });
      }),
      { seed: 27 }
    );
  });
});

describe('the saved price', () => {
  test.each([
    ['a variant', SHOES],
    ['another price on show', { ...PLAIN, otherPrices: [euros(140)] }],
    ['a range', { ...PLAIN, highestPrice: 150 }],
  ])('stands while %s holds it', (_name, page) => {
    expect(check({ price: 140 }, page)).toMatchObject({ holdsSavedPrice: true, doubts: [] });
  });

  test.each([
    ['supersededPrice', { otherPrices: [{ ...euros(140), superseded: true }] }],
    ['severalPrices', { highestPrice: 130 }],
    ['otherCurrency', { currency: 'USD' }],
    ['largeChange', { price: 69 }],
  ])('is in doubt: %s', (doubt, page) => {
    expect(check({ price: 140 }, { ...PLAIN, ...page })).toMatchObject({
      holdsSavedPrice: false,
      doubts: [doubt],
    });
  });
});

test.each([
  [{ inStock: false }, true],
  [{ inStock: null }, false],
  [{ inStock: null, price: null }, null],
])('a page with %j gives sold out as %s', (page, soldOut) => {
  expect(check({}, { ...PLAIN, ...page }).offer.soldOut).toBe(soldOut);
});

describe('whether it is the same product', () => {
  test.each([
    ['Fjell Trail Shoe', 'Trail shoes, 2027 model', true],
    ['Lampe', 'Schreibtischlampe Nova', true],
    ['南部鉄器の急須', '急須 0.5L', true],
    ['Fjell', 'Fjell, 2027 model', true],
    ['TV', 'tv', true],
    ['Fjell Trail Shoe for men', 'Fjell Rain Hat for men', false],
    ['南部鉄器の急須', '木製の椅子', false],
  ])('a page that was "%s" and is "%s": %s', (pageName, title, same) => {
    const match = load({ name: 'Gift', pageName }, { ...PLAIN, title, brand: 'Fjell' });
    expect(match.sameProduct).toBe(same);
    expect(match.doubts.includes('otherProduct')).toBe(!same);
  });

  test('after a redirect within the shop, any other name is another product', () => {
    const page = { ...PLAIN, redirectedTo: 'https://www.pine.test/new' };
    expect(load({}, page).sameProduct).toBe(true);
    expect(load({}, { ...page, title: 'Trail shoe Pro' }).sameProduct).toBe(false);
  });

  test("the wish's own name stands in for a check, but not for a first load by a short link", () => {
    const gift = { name: 'Gift for Dad', url: 'https://s.test/k' };
    const page = { ...PLAIN, redirectedTo: LINK };
    expect(load(gift, page).sameProduct).toBe(true);
    expect(check(gift, page).sameProduct).toBe(false);
    expect(check({ ...gift, pageName: 'Trail shoe' }, page).sameProduct).toBe(true);
  });
});
