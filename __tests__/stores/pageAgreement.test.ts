// Three copies of one wish meet one page: in the editor, in an import and in a price check.
import fc from 'fast-check';
import { checkPage, preselectedPrice } from '@/domain/prices/priceCheck';
import { sampleWish } from '../../scripts/samples/records';
import { NO_DETAILS } from '../support/localMetadataSource';
import { startWith, withHeldClock } from '../support/storedApp';
import { DESK } from './library';

jest.mock('@/services/metadata/source', () => ({
  metadataSource: require('../support/localMetadataSource').localMetadataSource(),
}));

const LINK = 'https://pine.test/shoe';
const price = fc.constantFrom(90, 120, 120, 139.95, null);
const currency = fc.constantFrom('EUR', 'EUR', 'GBP', null);
const inStock = fc.constantFrom(true, false, null);

const anyVariant = fc.record({
  size: fc.constantFrom('39', '40', 'EU 41', null),
  color: fc.constantFrom('Black', 'Écru', null),
  price,
  currency,
  inStock,
  imageUrl: fc.constant(null),
});

const anyPage = fc
  .record({
    title: fc.constantFrom('Trail shoe', 'Trail shoe', 'Trail shoe Pro', 'Steel kettle', null),
    price,
    currency,
    inStock,
    otherPrices: fc.constantFrom([], [], [{ price: 99, currency: 'EUR' }]),
    variants: fc.uniqueArray(anyVariant, {
      maxLength: 5,
      selector: ({ size, color }) => `${size} ${color}`,
    }),
    linked: fc.nat(9),
    redirectedTo: fc.constantFrom(undefined, undefined, `${LINK}-2`, 'https://ash.test/shoe'),
  })
  .map(({ linked, ...page }) => ({
    ...NO_DETAILS,
    ...page,
    linkedVariant: linked < page.variants.length ? linked : null,
  }));

const anyWish = fc.record({
  name: fc.constantFrom('Trail shoe', 'Gift for Dad'),
  pageName: fc.constantFrom('Trail shoe', 'Trail shoe', null),
  size: fc.constantFrom('39', 'eu41', '47', null, null),
  color: fc.constantFrom('black', 'ECRU', null, null),
  soldOutOn: fc.constantFrom('2027-02-01', null),
});

withHeldClock();

test('the editor, an import and a price check agree on product, price and stock', async () => {
  const app = await startWith({ lists: [DESK], wishes: [] });
  const { metadataSource: shop } = require('@/services/metadata/source');
  const { newImportRun } = require('@/stores/actions/importActions');
  const { loadImportedDetails } = require('@/stores/actions/importDetailsActions');
  const { recordChecks } = require('@/stores/actions/priceActions');
  const seen = new Set<string>();

  const agree = async (fields, page) => {
    const copies = [0, 1, 2].map((at) =>
      sampleWish(at, { ...fields, url: LINK, price: null, currency: 'EUR' })
    );
    await app.changeLibrary(() => ({ putWishes: copies }));
    const [forEditor, forImport, forCheck] = copies;

    await app.type(forEditor.id, {});
    app.applyDetails(forEditor.id, page);
    const isOtherProduct = app.getDraftView(forEditor.id).match === null;
    await app.save(forEditor.id);

    shop.replyWith(page);
    const { signal } = new AbortController();
    const [outcome] = await loadImportedDetails([forImport], newImportRun(), signal, () => {});

    const check = checkPage(forCheck, page);
    await recordChecks([check]);

    const [edited, imported, checked] = copies.map(({ id }) => {
      const { pageName, size, color, price, currency, soldOutOn } = app.findWish(id);
      const money = price === null ? null : { amount: price, currency };
      return { pageName, size, color, money, soldOutOn };
    });
    expect(outcome.status).toBe(isOtherProduct ? 'otherProduct' : 'loaded');
    expect(imported).toEqual(edited);

    // Only a check lets the wish's own name stand in for a page name that is not kept.
    const checkDoubts = check.doubts.includes('otherProduct');
    if (checkDoubts && !isOtherProduct) return expect(fields.pageName).toBeNull();
    expect(checkDoubts).toBe(isOtherProduct);
    expect([checked.pageName, checked.soldOutOn]).toEqual([edited.pageName, edited.soldOutOn]);

    if (isOtherProduct) {
      seen.add('another product');
      expect(edited.money).toBeNull();
    } else if (preselectedPrice(check)) {
      seen.add('one price');
      expect(edited.money).toEqual(preselectedPrice(check));
    } else if (edited.money && check.choices.length === 0) {
      seen.add(check.soldOut ? 'sold out' : 'a price in doubt');
      expect(check.newPrices).toContainEqual(edited.money);
    }
  };

  await fc.assert(fc.asyncProperty(anyWish, anyPage, agree), { seed: 27, numRuns: 400 });
  expect(seen.size).toBe(4);
}, 60_000);

test.each([
  ['39', expect.any(String)],
  [null, expect.any(String)],
  ['40', null],
])(
  "a check of the size %s outdates a draft's sold-out 40 only if it is that size",
  async (size, soldOutOn) => {
    const wish = sampleWish(0, { name: 'Trail shoe', url: LINK, size, price: 120 });
    const app = await startWith({ lists: [DESK], wishes: [wish] });
    const { recordChecks } = require('@/stores/actions/priceActions');
    const offer = { price: 120, currency: 'EUR', color: null, imageUrl: null };
    const pageWith40 = (inStock) => ({
      ...NO_DETAILS,
      ...offer,
      title: 'Trail shoe',
      variants: [
        { ...offer, size: '39', inStock: true },
        { ...offer, size: '40', inStock },
      ],
    });
    await app.type(wish.id, { size: '40' });
    app.applyDetails(wish.id, pageWith40(false));
    await recordChecks([checkPage(wish, pageWith40(size === '40'))]);
    await app.save(wish.id);
    expect(app.findWish(wish.id)).toMatchObject({ size: '40', soldOutOn });
  }
);
