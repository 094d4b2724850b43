import assert from 'node:assert/strict';
import { appTest } from './support/appTest';
import { audit } from './support/audit';
import { control, field, onDesk, save, sees, settles, storedRecords, tap } from './support/steps';

const values = (page, ...names) => Promise.all(names.map((name) => field(page, name).inputValue()));

/** Types with the keyboard alone, so it fails unless the field took the focus by itself. */
async function typeLine(page, text) {
  await field(page, 'Link or name').waitFor();
  await page.keyboard.type(text);
}

appTest('a fresh install has a first wish with a price after three taps', async ({ page }) => {
  await sees(page, 'No wishlists yet');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await tap(page, 'Add a wish');
  await typeLine(page, 'Wool socks 12€');
  await tap(page, 'Enter manually');
  await save(page);

  assert.equal(await page.evaluate(() => window.taps), 3);
  const [list, ...otherLists] = await storedRecords(page, 'lists');
  const [{ name, price, currency, wishlistId }] = await storedRecords(page);
  assert.deepEqual([list.name, otherLists], ['My wishes', []]);
  assert.deepEqual([name, price, currency, wishlistId], ['Wool socks', 12, 'EUR', list.id]);
});

appTest(
  'the empty home tells of shop links, and offers Import beside Restore',
  async ({ page }) => {
    await sees(page, /paste a shop link/);
    await control(page, 'Create').waitFor();
    await audit(page, 'the empty home');
    const top = async (name) => (await control(page, name).boundingBox()).y;
    assert.equal(await top('Import wishes'), await top('Restore from a backup'));
    await tap(page, 'Import wishes');
    await page.waitForURL('**/import');
  },
  { viewport: { width: 320, height: 640 } }
);

appTest(
  'Enter opens the editor for words, and loads the details for a link',
  async ({ page, sampleUrl, relayed }) => {
    await tap(page, 'Add wish');
    await typeLine(page, '2x Mug');
    await audit(page, 'Add wish with a name');
    await page.keyboard.press('Enter');
    assert.deepEqual(await values(page, 'Name', 'Price', 'Quantity'), ['Mug', '', '2']);
    await save(page);
    await tap(page, 'Back');
    assert.deepEqual(relayed, []);

    await tap(page, 'Add wish');
    await typeLine(page, sampleUrl);
    await page.keyboard.press('Enter');
    await sees(page, 'from website');
    assert.equal(relayed[0], sampleUrl);
  },
  { ...onDesk(), reducedMotion: 'reduce' }
);

appTest(
  'pasted words with an address are all kept, and nothing is requested',
  async ({ page, relayed }) => {
    await tap(page, 'Add wish');
    await page.evaluate(() => navigator.clipboard.writeText('Lamp from pine.test/lamp'));
    await tap(page, 'Paste from clipboard');
    await settles(() => values(page, 'Link or name'), ['Lamp from pine.test/lamp']);
    assert.equal(await page.getByRole('alert').count(), 0);
    await tap(page, 'Enter manually');
    assert.deepEqual(await values(page, 'Name', 'Link'), ['Lamp', 'https://pine.test/lamp']);
    assert.deepEqual(relayed, []);
  },
  onDesk()
);

appTest(
  'a typed dollar price is not saved until the editor knows which dollar',
  async ({ page }) => {
    await tap(page, 'Add wish');
    await typeLine(page, 'Lamp $40');
    await tap(page, 'Enter manually');
    await tap(page, 'Save');
    await page.getByRole('alert').first().waitFor();
    await tap(page, /CAD/);
    await save(page);
    const [{ price, currency }] = await storedRecords(page);
    assert.deepEqual([price, currency], [40, 'CAD']);
  },
  onDesk([], { defaultCurrency: 'EUR' })
);
