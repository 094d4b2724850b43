import { describeDate, signalOf } from '@/domain/browse/captions';
import { sampleWish } from '../../scripts/samples/records';

const TODAY = '2027-01-06';
const CHEAP = { price: 40, priceComfort: 50 };

test.each([
  [{ ...CHEAP, decisionDate: TODAY }, true, 'due'],
  [{ status: 'paused', decisionDate: '2027-01-01' }, false, 'due'],
  [{ ...CHEAP, decisionDate: '2027-01-07' }, true, 'dropped'],
  [CHEAP, false, 'underComfort'],
  [{ price: 50, priceComfort: 50 }, false, null],
  [{ priceComfort: 50, targetDate: TODAY }, false, null],
  [{ ...CHEAP, status: 'purchased', decisionDate: TODAY }, true, null],
])('%j with a dropped price (%s) signals %s', (fields, dropped, signal) => {
  expect(signalOf(sampleWish(0, fields), TODAY, dropped)).toBe(signal);
});

const boughtAt = new Date(2027, 1, 6, 23, 30).toISOString();

test.each([
  [{ decisionDate: '2027-01-13', targetDate: '2027-01-08' }, 'Decide 13 Jan'],
  [{ decisionDate: TODAY }, 'Decide today'],
  [{ decisionDate: '2028-01-13' }, 'Decide 13 Jan 2028'],
  [{ targetDate: '2027-03-01' }, 'By 1 Mar'],
  [{ targetDate: '2027-01-07' }, 'By tomorrow'],
  [{ status: 'purchased', purchasedAt: boughtAt, decisionDate: '2027-01-13' }, 'Bought 6 Feb'],
  [{}, null],
])('the date of %j reads %j', (fields, text) => {
  expect(describeDate(sampleWish(0, fields), TODAY, 'en-GB')).toBe(text);
});
