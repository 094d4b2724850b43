import { appTest } from './support/appTest';
import { audit } from './support/audit';
import { FIRST_WISH, inMarch, linkTo, priced, SHOP, SMALL_PHONE, stored } from './support/planning';
import { control, field, sees, settles, tap } from './support/steps';

appTest(
  'what was paid is checked, stays through a new price, and goes with Purchased',
  async ({ page, shop }) => {
    shop.page('/desk', priced('379'));
    await linkTo(page, shop.origin);
    await tap(page, 'Check price');
    await tap(page, 'Use new price');
    await tap(page, 'Amount paid, 449.00 EUR');
    await field(page, 'Amount paid').fill('-5');
    await page.getByRole('dialog').getByLabel('Purchased on').fill('2027-03-02');
    await tap(page, 'Save');
    await sees(page, "An amount can't be negative");
    await sees(page, "That day hasn't come yet");
    await audit(page, 'what you paid');
    await tap(page, 'Close');

    await tap(page, 'Wanted', 'radio');
    await sees(page, /^You bought “Wish 0” for 449.00 EUR on Jan 1, 2026/);
    await audit(page, 'the question before a purchase is removed');
    await tap(page, 'Remove the purchase');
    await settles(() => stored(page, 'paid', 'purchasedAt'), [[null, null]]);
    await tap(page, 'Undo');
    await control(page, 'Amount paid, 449.00 EUR').waitFor();
  },
  inMarch([{ url: `${SHOP}/desk`, pageName: 'Oak Chair', price: 449, status: 'purchased' }], {
    ...FIRST_WISH,
    ...SMALL_PHONE,
  })
);

appTest(
  'a budget is checked, ignores the search, says when it is overspent, and can be removed',
  async ({ page }) => {
    await tap(page, 'Options for Desk');
    await tap(page, /^Rename/);
    await field(page, 'Budget (optional)').fill('$100');
    await tap(page, 'Save');
    await sees(page, /but the budget is in EUR$/);
    await audit(page, 'Edit list');
    await field(page, 'Budget (optional)').fill('100');
    await tap(page, 'Save');
    await tap(
      page,
      /^Desk, 41 wishes, 140 EUR spent, 400 EUR wanted, 40 EUR over, Buying all would go 440 EUR over$/
    );
    await page.getByRole('searchbox').fill('Wish 3');
    await tap(
      page,
      'Budget: 140 EUR spent, 400 EUR wanted, 40 EUR over, Buying all would go 440 EUR over'
    );
    await sees(page, 'Nothing is left to spend');
    await tap(page, 'Change budget');
    await field(page, 'Budget (optional)').fill('500');
    await field(page, 'Budget (optional)').press('Enter');
    await tap(
      page,
      'Budget: 140 EUR spent, 400 EUR wanted, 360 EUR left, Buying all would go 40 EUR over'
    );
    await sees(page, 'These 36 fit, and take 360 of the 360 EUR left');
    await audit(page, 'What fits');
    await tap(page, 'Change budget');
    await tap(page, 'Currency: EUR');
    await page.getByRole('searchbox').fill('yen');
    await tap(page, 'JPY, Yen', 'radio');
    await tap(page, 'Save');
    await tap(page, 'Budget: 0 JPY spent, 500 JPY left, 1 purchase not counted');
    await sees(page, 'Not counted: 41 in another currency.');
    await tap(page, 'Change budget');
    await field(page, 'Budget (optional)').fill('');
    await tap(page, 'Save');
    await control(page, /^Budget:/).waitFor({ state: 'detached' });
  },
  inMarch([{ status: 'purchased', price: 140 }, ...Array(40).fill({ price: 10 })], {
    path: '/',
    ...SMALL_PHONE,
  })
);
