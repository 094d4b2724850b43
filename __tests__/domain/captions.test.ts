import { describeCost, describeDate, SORTED_DATES } from '@/domain/browse/captions';
import { mostPressingSignal } from '@/domain/browse/signals';
import { sampleWish } from '../../scripts/samples/records';

const TODAY = '2027-01-06';
const CHEAP = { price: 40, priceComfort: 50 };

test.each([
  [{ ...CHEAP, decisionDate: TODAY, soldOutOn: TODAY }, true, 'soldOut'],
  [{ ...CHEAP, decisionDate: TODAY }, true, 'due'],
  [{ status: 'paused', decisionDate: '2027-01-01' }, false, 'due'],
  [{ ...CHEAP, decisionDate: '2027-01-07' }, true, 'dropped'],
  [CHEAP, false, 'underComfort'],
  [{ price: 50, priceComfort: 50 }, false, null],
  [{ priceComfort: 50, targetDate: TODAY }, false, null],
  [{ ...CHEAP, status: 'purchased', decisionDate: TODAY }, true, null],
])('%j with a dropped price (%s) signals %s', (fields, dropped, signal) => {
  expect(mostPressingSignal(sampleWish(0, fields), TODAY, dropped)).toBe(signal);
});

const boughtAt = new Date(2027, 1, 6, 23, 30).toISOString();

test.each([
  [{ decisionDate: '2027-01-13', targetDate: '2027-01-08' }, 'Decide 13 Jan'],
  [{ decisionDate: TODAY }, 'Decide today'],
  [{ decisionDate: '2028-01-13' }, 'Decide 13 Jan 2028'],
  [{ status: 'paused', decisionDate: '2027-02-05' }, 'Until 5 Feb'],
  [{ status: 'paused', decisionDate: '2027-01-05' }, 'Decide 5 Jan'],
  [{ targetDate: '2027-03-01' }, 'By 1 Mar'],
  [{ targetDate: '2027-01-07' }, 'By tomorrow'],
  [{ status: 'purchased', purchasedAt: boughtAt, decisionDate: '2027-01-13' }, 'Bought 6 Feb'],
  [{}, null],
])('the date of %j reads %j', (fields, text) => {
  expect(describeDate(sampleWish(0, fields), TODAY, 'en-GB')).toBe(text);
});

test('under the Decision date sort, a purchase shows that date', () => {
  const wish = sampleWish(0, { status: 'purchased', decisionDate: '2027-01-13' });
  expect(SORTED_DATES.decisionDate(wish, TODAY, 'en-GB')).toBe('Decision 13 Jan');
});

test.each([
  [{ price: 59, quantity: 6 }, '6 × 59.00 EUR'],
  [{ price: 59, quantity: 6, status: 'purchased' }, '354.00 EUR'],
  [{ price: 59, status: 'purchased', paid: null }, 'Paid: not given'],
  [{}, 'No price'],
  [{ quantity: 6 }, '6 × no price'],
])('the cost of %j reads %j', (fields, text) => {
  expect(describeCost(sampleWish(0, fields), 'en-GB')).toBe(text);
});
