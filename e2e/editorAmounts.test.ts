import assert from 'node:assert/strict';
import { emptyDraft } from '@/domain/draft/drafts';
import { sampleWish } from '../scripts/samples/records';
import { appTest } from './support/appTest';
import { addByHand, control, field, onDesk, save, sees, storedRecords, tap } from './support/steps';

const IN_YEN = onDesk([{ name: 'Lamp', price: 45_000, currency: 'JPY' }]);
const TYPED_IN_EUROS = {
  ...emptyDraft(sampleWish(0).id, false, '2027-01-05T12:00:00.000Z'),
  changes: { price: '280' },
  givenIn: { price: 'EUR' },
};

for (const [answer, shown] of [
  ['EUR', '280.00 EUR'],
  ['Keep the saved 45,000 JPY', '45,000 JPY'],
]) {
  appTest(
    `a draft's price in another currency is asked about, and "${answer}" gives ${shown}`,
    async ({ page }) => {
      await tap(page, 'Continue');
      await sees(page, 'This is in EUR, but the wish is in JPY');
      await field(page, 'Price').focus();
      await tap(page, 'Save');
      await tap(page, answer);
      await save(page);
      await sees(page, shown);
    },
    { localStorage: { ...IN_YEN.localStorage, 'wishlist:drafts': JSON.stringify(TYPED_IN_EUROS) } }
  );
}

appTest(
  '"499 Rs" and three backspaces stay in rupees',
  async ({ page }) => {
    await addByHand(page);
    await field(page, 'Name').fill('Kettle');
    await field(page, 'Price').fill('499 Rs');
    for (let count = 0; count < 3; count += 1) await page.keyboard.press('Backspace');
    await save(page);
    await sees(page, '499.00 INR');
  },
  onDesk([], { defaultCurrency: 'INR' })
);

appTest(
  'what was paid can be in any currency, and a Save that drops it asks first',
  async ({ page }) => {
    await tap(page, /^Lamp,/);
    await tap(page, 'Edit');
    await tap(page, 'Purchased', 'radio');
    assert.equal(await field(page, 'Amount paid').inputValue(), '80');
    await field(page, 'Amount paid').fill('£70');
    await control(page, 'Paid in: GBP').waitFor();
    await save(page);
    assert.deepEqual((await storedRecords(page))[0].paid, { amount: 70, currency: 'GBP' });

    await tap(page, 'Edit');
    await tap(page, 'Wanted', 'radio');
    await sees(page, 'Saving removes the 70.00 GBP you paid.');
    await tap(page, 'Save');
    await tap(page, 'Cancel');
    assert.equal((await storedRecords(page))[0].status, 'purchased');
    await tap(page, 'Save');
    await tap(page, 'Remove the purchase');
    await sees(page, /^Saved “Lamp”.*70\.00 GBP you paid/);
  },
  onDesk([{ name: 'Lamp', price: 40, currency: 'EUR', quantity: 2 }])
);
