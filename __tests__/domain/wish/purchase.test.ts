import fc from 'fast-check';
import { describeDate } from '@/domain/browse/captions';
import { NO_FILTERS } from '@/domain/browse/filters';
import { browse } from '@/domain/browse/pipeline';
import { nameSection } from '@/domain/browse/sections';
import { dayToDate } from '@/domain/dates/dates';
import { setTimeZone } from '@/domain/dates/timeZone';
import { wouldLosePurchase } from '@/domain/wish/purchase';
import { changedWish } from '@/domain/wish/wishes';
import { sampleWish } from '../../../scripts/samples/records';

const TODAY = '2027-03-01';
const NOW = dayToDate(TODAY).toISOString();

test('leaving Purchased asks exactly when coming back would not give the same purchase', () => {
  const currency = fc.constantFrom('EUR', 'USD');
  const anyPurchase = fc.record({
    price: fc.constantFrom(null, 0, 10),
    quantity: fc.constantFrom(1, 2),
    currency,
    paid: fc.option(fc.record({ amount: fc.constantFrom(0, 10, 20), currency })),
    purchasedOn: fc.constantFrom(null, '2027-02-28', TODAY, TODAY),
  });
  const facts = ({ paid, purchasedOn }) => [paid?.amount, paid?.currency, purchasedOn].join();
  fc.assert(
    fc.property(anyPurchase, (fields) => {
      const wish = { ...sampleWish(0, { status: 'purchased' }), ...fields };
      const wanted = changedWish(wish, { status: 'wanted' }, NOW);
      const again = changedWish(wanted, { status: 'purchased' }, NOW);
      expect(wouldLosePurchase(wish, TODAY)).toBe(facts(again) !== facts(wish));
      expect(wouldLosePurchase(wanted, TODAY)).toBe(false);
    }),
    { seed: 30, numRuns: 300 }
  );
});

afterEach(() => setTimeZone(null));

test('a purchase late in the evening keeps its day and month in another time zone', () => {
  setTimeZone('America/Los_Angeles');
  const evening = dayToDate('2027-01-31', '23:30').toISOString();
  const bought = changedWish(sampleWish(0), { status: 'purchased' }, evening);
  setTimeZone('Asia/Tokyo');
  const edited = changedWish(bought, { notes: 'Arrived' }, NOW);

  const { rows } = browse([edited], {
    search: '',
    filters: NO_FILTERS,
    tab: 'purchased',
    order: { sort: 'score', reversed: false },
    grouping: 'none',
    today: TODAY,
    histories: new Map(),
  });
  expect(nameSection(rows[0], 'en-US')).toBe('January 2027');
  expect(describeDate(edited, TODAY, 'en-US')).toBe('Bought Jan 31');
});
