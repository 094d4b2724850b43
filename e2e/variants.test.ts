import assert from 'node:assert/strict';
import { variantPage } from '../scripts/samples/variantPage';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import type { Shop } from './support/shop';
import {
  control,
  countImageFiles,
  field,
  loadLink,
  onDesk,
  pictureSize,
  save,
  sees,
  seesNo,
  settles,
  storedRecords,
  tap,
} from './support/steps';

const SOLD_OUT = 'The page says that this is sold out.';

/** Each colour's picture is as wide as its price. Red is sold out in 39, and Blue has no 39. */
function shoePage(shop: Shop): string {
  const variants = Object.entries({ Black: 120, Red: 140, Blue: 90 }).flatMap(([color, price]) => {
    const imageUrl = shop.picture(`/${color}.png`, { width: price, height: 200 });
    const sizes = color === 'Blue' ? ['40', '41'] : ['39', '40', '41'];
    const inStock = (size: string) => color !== 'Red' || size !== '39';
    return sizes.map((size) => ({ color, size, price, imageUrl, inStock: inStock(size) }));
  });
  return shop.page('/shoe', variantPage('Trail shoe', variants));
}

const holds = (page, name, value) => settles(() => field(page, name).inputValue(), value);
const showsPicture = (page, width) =>
  settles(() => pictureSize(page, "The wish's picture"), [width, 200]);

appTest(
  'a colour, a size and Save give that variant, and no other picture is requested',
  async ({ page, shop }) => {
    const link = shoePage(shop);
    await loadLink(page, link);
    await showsPicture(page, 120);

    await tap(page, 'Red', 'radio');
    await tap(page, '40', 'radio');
    await save(page);

    assert.deepEqual(await pictureSize(page, 'Picture of Trail shoe'), [140, 200]);
    const [{ url, color, size, price, currency, soldOutOn }] = await storedRecords(page);
    assert.deepEqual(
      [url, color, size, price, currency, soldOutOn],
      [link, 'Red', '40', 140, 'EUR', undefined]
    );
    assert.deepEqual(
      shop.requests.map(({ path }) => path),
      ['/shoe', '/Black.png', '/Red.png']
    );
    await settles(() => countImageFiles(page), 1);
  },
  onDesk()
);

appTest(
  'sold-out and unlisted choices are marked and can be chosen, and all outlive a restart',
  async ({ page, shop }) => {
    await loadLink(page, shoePage(shop));
    await tap(page, 'Red', 'radio');
    await tap(page, '39, sold out', 'radio');
    await sees(page, SOLD_OUT);
    await showsPicture(page, 140);
    await audit(page, 'the editor with variants');

    await page.reload();
    assert.ok(await control(page, '39, sold out', 'radio').isChecked());
    await tap(page, 'Blue, not listed', 'radio');
    await sees(page, "The page doesn't list the size “39” in the colour “Blue”.");
    await holds(page, 'Price', '');
    await seesNo(page, SOLD_OUT);
    await tap(page, '41', 'radio');
    await holds(page, 'Price', '90');
    assert.equal(shop.requests.filter(({ path }) => path === '/shoe').length, 1);
  },
  { ...onDesk(), viewport: { width: 320, height: 640 } }
);

appTest(
  "a typed price stays, and the variant's is offered beside it",
  async ({ page, shop }) => {
    await loadLink(page, shoePage(shop));
    await field(page, 'Price').fill('99');
    await tap(page, 'Red', 'radio');
    await holds(page, 'Colour', 'Red');
    await holds(page, 'Price', '99');
    await tap(page, 'Use 140.00 EUR');
    await tap(page, 'Blue', 'radio');
    await holds(page, 'Price', '90');
  },
  onDesk()
);

appTest(
  'Load details gives a saved wish the choices',
  async ({ page, shop }) => {
    await loadLink(page, shoePage(shop));
    await showsPicture(page, 120);
    await save(page);
    await tap(page, 'Edit');
    await seesNo(page, 'Choose a colour');
    await tap(page, 'Load details');
    await sees(page, /You can choose a size and colour under the price/);
    await tap(page, 'Blue', 'radio');
    await showsPicture(page, 90);
    await save(page);
    await sees(page, '90.00 EUR');
  },
  onDesk()
);

appTest(
  "a page's choices show only beside its link, and what they gave outlasts a failed load",
  async ({ page, shop }) => {
    const link = shoePage(shop);
    await loadLink(page, link);
    await tap(page, 'Red', 'radio');
    await field(page, 'Link').fill(`${shop.origin}/gone`);
    await tap(page, 'Load details');
    await sees(page, /Couldn't load details/);
    await seesNo(page, 'Choose a size');
    await holds(page, 'Price', '140');
    await showsPicture(page, 140);

    await field(page, 'Link').fill(link);
    await tap(page, '39, sold out', 'radio');
    await sees(page, SOLD_OUT);
  },
  onDesk()
);

appTest(
  'a long row opens a sheet',
  async ({ page, shop }) => {
    const variants = Array.from({ length: 250 }, (_, at) => ({
      size: `${at + 1} kg`,
      price: at + 3,
    }));
    await loadLink(page, shop.page('/oats', variantPage('Rolled oats', variants)));
    await tap(page, 'All 250 sizes');
    await audit(page, 'the sheet of sizes');
    await page.getByLabel('Find a size').fill('217');
    await tap(page, '217 kg', 'radio');

    await holds(page, 'Price', '219');
    assert.ok(await control(page, '217 kg', 'radio').isChecked());
    await seesNo(page, 'Choose a colour');
    await audit(page, 'a long row');
  },
  onDesk()
);

appTest(
  "a duplicate's picture follows its new colour, and the original keeps its own",
  async ({ page, shop }) => {
    await loadLink(page, shoePage(shop));
    await tap(page, 'Red', 'radio');
    await showsPicture(page, 140);
    await tap(page, 'Save and add another');
    await sees(page, 'Saved “Trail shoe”');
    await holds(page, 'Colour', '');
    await seesNo(page, 'Choose a colour');

    const [{ id }] = await storedRecords(page);
    await page.goto(`/wish/${id}`);
    await tap(page, 'More');
    await tap(page, 'Duplicate');
    await sees(page, 'Duplicated. This is the copy.');
    await tap(page, 'Edit');
    await tap(page, 'Load details');
    await tap(page, 'Blue', 'radio');
    await showsPicture(page, 90);
    await save(page);
    await settles(() => countImageFiles(page), 2);

    await page.goto(`/wish/${id}`);
    await sees(page, '140.00 EUR');
    assert.deepEqual(await pictureSize(page, 'Picture of Trail shoe'), [140, 200]);
  },
  onDesk()
);
