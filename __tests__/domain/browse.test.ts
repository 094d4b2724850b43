import fc from 'fast-check';
import {
  countFilters,
  filtersInUse,
  NO_FILTERS,
  offerCategories,
  signalsInUse,
} from '@/domain/browse/filters';
import { getOrderKey } from '@/domain/browse/myOrder';
import { browse } from '@/domain/browse/pipeline';
import { isSection, nameSection } from '@/domain/browse/sections';
import { addDays } from '@/domain/dates/dates';
import { wishScore } from '@/domain/wish/score';
import { PRIORITIES, SORTS, STATUSES } from '@/domain/types';
import { sampleWish } from '../../scripts/samples/records';

const TODAY = '2027-01-06';
const order = (sort, reversed = false) => ({ sort, reversed });
const run = (wishes, { unfolded = false, ...query } = {}) =>
  browse(
    wishes,
    {
      search: '',
      filters: NO_FILTERS,
      tab: 'all',
      order: order('score'),
      grouping: 'none',
      today: TODAY,
      histories: new Map(),
      ...query,
    },
    unfolded ? () => false : undefined
  );
const lines = (wishes, query) =>
  run(wishes, query).rows.map((row) => row.name ?? `[${nameSection(row, 'en')}]`);
const made = (...all) => all.map((fields, at) => sampleWish(at, fields));

describe('the Active sort', () => {
  const wishes = made(
    { name: 'Low', priority: 1, status: 'considering', category: 'Home' },
    { name: 'High', priority: 3, category: 'home' },
    { name: 'Resting', priority: 3, status: 'paused' },
    { name: 'Bought', priority: 3, status: 'purchased' },
    { name: 'Dozing', priority: 1, status: 'paused' }
  );
  const FOLD = '[2 paused, 1 purchased]';

  test('folds Paused and Purchased into one row at the end', () => {
    expect(lines(wishes)).toEqual(['High', 'Low', FOLD]);
    expect(lines(wishes, { unfolded: true })).toEqual([
      'High',
      'Low',
      FOLD,
      'Resting',
      'Dozing',
      'Bought',
    ]);
  });

  test('a search or a status filter unfolds it', () => {
    expect(lines(wishes, { search: 'ing' })).toEqual(['[2 paused]', 'Resting', 'Dozing']);
    const filters = { ...NO_FILTERS, statuses: ['purchased'] };
    expect(lines(wishes, { filters })).toEqual(['[1 purchased]', 'Bought']);
  });

  test('the status filter narrows the All tab and its count only', () => {
    const filters = { ...NO_FILTERS, statuses: ['wanted'] };
    expect(run(wishes, { filters }).counts).toEqual({
      all: 1,
      wanted: 1,
      considering: 1,
      paused: 2,
      purchased: 1,
    });
    expect(lines(wishes, { filters, tab: 'paused' })).toEqual(['Resting', 'Dozing']);
  });

  test('counts follow the other filters, and categories match in any case', () => {
    const filters = { ...NO_FILTERS, categories: ['home'] };
    expect(run(wishes, { filters }).counts).toEqual({
      all: 2,
      wanted: 1,
      considering: 1,
      paused: 0,
      purchased: 0,
    });
  });

  test('a category that no wish has leaves the filter', () => {
    const filters = { ...NO_FILTERS, categories: ['home', 'gone'] };
    expect(filtersInUse(filters, wishes).categories).toEqual(['home']);
  });
});

test('names sort as people read them', () => {
  const names = [
    '3D pen',
    '10 mugs',
    'Äpfel',
    '“Bowl”',
    'éclair',
    'Lamp',
    'lamp 2',
    'Lamp 10',
    'Łódź',
    'Zip',
    'Ящик',
  ];
  expect(lines(made(...names.map((name) => ({ name }))), { order: order('name') })).toEqual(names);
});

test.each([
  [['Cable 0.125 m', 'Cable 0.5 m', 'Cable 1 m', 'Cable 1.25 m', 'Cable 1.5 m', 'Cable 10 m']],
  [['1m', '1,25m', '1,5m', '2m']],
  [
    [
      'Puzzle 500',
      'Puzzle 1,000',
      'Puzzle 1500',
      'Puzzle 2.000',
      'Puzzle 3\u00a0000',
      '“Puzzle 4’000',
    ],
  ],
  [['1.125 in', '1.2 in', '999', '1,299.5', '1.299,75', '1,00,000', '1.000.001']],
  [['v1.2.9', 'v1.2.10', 'v1.10.1']],
  [['Vol ٩', 'Vol 10']],
])('numbers in names sort by their value: %j', (names) => {
  expect(lines(made(...names.map((name) => ({ name }))), { order: order('name') })).toEqual(names);
});

test('wishes with no price stand last under a heading, in both directions', () => {
  const wishes = made({ name: 'Free', price: 0 }, { name: 'Unknown' }, { name: 'Dear', price: 9 });
  expect(lines(wishes, { order: order('price') })).toEqual([
    'Free',
    'Dear',
    '[No price]',
    'Unknown',
  ]);
  expect(lines(wishes, { order: order('price', true) })).toEqual([
    'Dear',
    'Free',
    '[No price]',
    'Unknown',
  ]);
});

test.each([
  ['SISTER', true],
  ['creme  PINE', true],
  ['strasse', true],
  ["mum's", true],
  ['kitchen gift', true],
  ['sister brother', false],
  ['teal', true],
  ['750ML teal', true],
  ['navy', false],
  ['.*', false],
])('searching %j finds the wish: %s', (search, found) => {
  const wishes = made({
    name: 'Crème jug',
    brand: 'Pine',
    category: 'Kitchen',
    notes: 'gift for sister',
    whyIWantIt: 'Like mum’s in the Hauptstraße',
    size: '750ml',
    color: 'teal',
  });
  expect(run(wishes, { search }).counts.all).toBe(found ? 1 : 0);
});

test.each([
  ['wi-fi', 'Wi‑Fi plug'],
  ['wi–fi', 'Wi-Fi plug'],
  ["l'eau", 'Lʼeau'],
  ['mum’s', "Mum's jug"],
  ['9780156027601', 'Solaris 978-0-15-602760-1'],
  ['978–0–15-602760-1', 'Solaris 9780156027601'],
  ['978-0156', 'Solaris 978-0-15-602760-1'],
  ['978-0-', 'Solaris 978-0-15-602760-1'],
  ['080442957X', 'Solaris 0-8044-2957-X'],
  ['0-8044-2957-X', 'Solaris 080442957X'],
  ['3-seater', '3-seater sofa'],
])('searching %j finds %j', (search, name) => {
  expect(lines(made({ name }), { search })).toEqual([name]);
});

test.each([
  ['https://www.Pine.test/stool', ['pine', 'PI', 'pine.test', 'lamp pine'], ['ine', 'www', 'test']],
  ['https://uk.heron.co.uk:8443/p', ['heron', 'uk.her'], ['co', '8443', 'https']],
  ['https://bücher.test/stool', ['bucher', 'Büch'], ['stool']],
])('a search finds the shop of %s by how its name begins', (url, finding, missing) => {
  const finds = (search) => run(made({ name: 'Lamp', url }), { search }).counts.all === 1;
  expect([...finding, ...missing].filter(finds)).toEqual(finding);
});

test.each([
  ['www.pine.test', ['Stool', 'Lamp']],
  ['https://www.pine.test/p/Stool?size=M', ['Stool']],
  ['HTTP://pine.test/p/stool/?size=m&utm_source=x', ['Stool']],
  ['pine.test/p/la', ['Lamp']],
  ['https://bücher.test/ä', ['Book']],
  ['https://heron.test/p/lamp', []],
])('searching the address %j finds %j', (search, names) => {
  const wishes = made(
    { name: 'Book', url: 'https://bücher.test/ä' },
    { name: 'Lamp', url: 'https://pine.test/p/lamp' },
    { name: 'Stool', url: 'https://www.pine.test/p/Stool?size=M' }
  );
  expect(lines(wishes, { search })).toEqual(names);
});

const paid = (amount, currency = 'EUR') => ({ status: 'purchased', paid: { amount, currency } });

test('purchases sort by the amount that their cells show', () => {
  const wishes = made(
    { name: '5', price: 300, ...paid(5) },
    { name: '80', ...paid(80) },
    { name: '12', price: 12, status: 'purchased' },
    { name: 'Not given', price: 1, status: 'purchased', paid: null }
  );
  expect(lines(wishes, { tab: 'purchased', order: order('price') })).toEqual([
    '5',
    '12',
    '80',
    '[No price]',
    'Not given',
  ]);
});

test("the Purchased tab falls into the device's months, the latest first", () => {
  const on = (...when) => ({ status: 'purchased', purchasedAt: new Date(...when).toISOString() });
  const wishes = made(
    { name: 'New year', ...on(2027, 0, 1, 0, 0) },
    { name: 'Eve', ...on(2026, 11, 31, 23, 59) },
    { name: 'A year before', ...on(2025, 11, 31) },
    { name: 'Advent', ...on(2026, 11, 1, 0, 0) },
    { name: 'Wanted' }
  );
  const months = [
    ['[January 2027]', 'New year'],
    ['[December 2026]', 'Eve', 'Advent'],
    ['[December 2025]', 'A year before'],
  ];
  expect(lines(wishes, { tab: 'purchased' })).toEqual(months.flat());
  expect(lines(wishes, { tab: 'purchased', order: order('score', true) })).toEqual(
    months.reverse().flatMap(([heading, ...names]) => [heading, ...names.reverse()])
  );
  const { rows, headings } = run(wishes, { tab: 'purchased' });
  expect(headings.map((at) => rows[at].wishes.length)).toEqual([1, 2, 1]);
});

describe('filters by price and signal', () => {
  const wishes = made(
    { name: 'Six', price: 30, quantity: 6, soldOutOn: TODAY, priceComfort: 40 },
    { name: 'Dear', price: 30.01, decisionDate: TODAY },
    { name: 'Dollars', price: 5, currency: 'USD' },
    { name: 'Unpriced' },
    { name: 'Bargain', price: 300, priceComfort: 400, soldOutOn: TODAY, ...paid(5) }
  );
  const point = (price) => ({ day: TODAY, price, currency: 'USD' });
  const histories = new Map([[wishes[2].id, { id: wishes[2].id, points: [point(9), point(5)] }]]);
  const priceUpTo = { amount: 30, currency: 'EUR' };

  test.each([
    [{ priceUpTo }, ['Bargain', 'Six']],
    [{ signals: ['soldOut'] }, ['Six']],
    [{ signals: ['underComfort'] }, ['Six']],
    [{ signals: ['dropped'] }, ['Dollars']],
    [{ signals: ['due', 'dropped'] }, ['Dear', 'Dollars']],
    [{ priceUpTo, signals: ['due', 'soldOut'] }, ['Six']],
  ])('%j leaves %j', (chosen, names) => {
    const filters = { ...NO_FILTERS, ...chosen };
    expect(lines(wishes, { filters, histories, order: order('name') })).toEqual(names);
    expect(countFilters(filters)).toBe(Object.values(chosen).flat().length);
  });

  test('a signal is in use only if filtering by it would find a wish', () => {
    const [six, dear, dollars, unpriced, bargain] = wishes;
    expect(signalsInUse([six], TODAY, histories)).toEqual(['soldOut', 'underComfort']);
    expect(signalsInUse([dollars, dear], TODAY, histories)).toEqual(['due', 'dropped']);
    expect(signalsInUse([unpriced, bargain], TODAY, histories)).toEqual([]);
  });
});

test('totals are exact, per status and currency, and a purchase counts what was paid', () => {
  const wishes = made(
    { price: 0.1 },
    { price: 0.2 },
    { price: 5, currency: 'USD' },
    { price: 3, status: 'considering' },
    { status: 'paused' },
    { price: 9, status: 'purchased' },
    { price: 9, paid: { amount: 0, currency: 'EUR' }, status: 'purchased' },
    { paid: { amount: 4, currency: 'GBP' }, status: 'purchased' }
  );
  expect(run(wishes).totals).toEqual({
    wanted: [
      { currency: 'USD', amount: 5 },
      { currency: 'EUR', amount: 0.3 },
    ],
    considering: [{ currency: 'EUR', amount: 3 }],
    paused: [],
    purchased: [
      { currency: 'EUR', amount: 9 },
      { currency: 'GBP', amount: 4 },
    ],
  });
});

test('of many categories, the filter offers the chosen, the most used and the sought', () => {
  const wishes = made(
    ...['Tech', 'Tech', 'Home', 'Home', 'Art', 'Café'].map((category) => ({ category }))
  );
  const offer = (chosen, typed) => {
    const { offered, more } = offerCategories(wishes, chosen, typed, 2);
    return [offered.map(({ name }) => name), more];
  };
  expect(offer([], '')).toEqual([['Home', 'Tech'], true]);
  expect(offer(['art'], '')).toEqual([['Art', 'Home', 'Tech'], true]);
  expect(offer(['tech'], 'CAFE')).toEqual([['Café', 'Tech'], false]);
});

describe('against a plain reference', () => {
  const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
  const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
  const VALUES = {
    score: (wish) => (wish.status === 'purchased' ? null : -wishScore(wish, TODAY)),
    newest: (wish) => -Date.parse(wish.createdAt),
    price: (wish) => wish.price,
    decisionDate: (wish) => wish.decisionDate,
    name: (wish) => wish.name,
    myOrder: (wish) => getOrderKey(wish),
    bought: (wish) => -Date.parse(wish.purchasedAt),
  };

  function reference(wishes, { sort: chosen, reversed }, tab) {
    const sort = chosen === 'score' && tab === 'purchased' ? 'bought' : chosen;
    const band = (wish) =>
      Number(sort === 'score' && wish.status === 'paused') +
      2 * Number(VALUES[sort](wish) === null);
    const byValue = sort === 'name' ? collator.compare : compare;
    return wishes
      .filter((wish) => tab === 'all' || wish.status === tab)
      .sort(
        (a, b) =>
          band(a) - band(b) ||
          byValue(VALUES[sort](a), VALUES[sort](b)) * (reversed ? -1 : 1) ||
          compare(b.createdAt, a.createdAt) ||
          compare(a.id, b.id)
      );
  }

  const word = fc.constantFrom('lamp', 'Lamp', 'Écru', 'ecru', 'zebra', '2', '10', '007', 'Öl');
  const amount = fc.option(fc.nat(12).map((count) => count * 2.5));
  const fields = fc.record({
    name: fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' ')),
    price: amount,
    priceComfort: amount,
    priority: fc.constantFrom(...PRIORITIES),
    status: fc.constantFrom(...STATUSES),
    decisionDate: fc.option(
      fc.integer({ min: -3, max: 12 }).map((days) => addDays(TODAY, days * 9))
    ),
    createdAt: fc.nat(4).map((hour) => `2027-01-01T0${hour}:00:00.000Z`),
  });
  const shuffled = fc
    .array(fields, { maxLength: 30, size: 'max' })
    .chain((all) => fc.shuffledSubarray(made(...all), { minLength: all.length }));

  test.each(SORTS)(
    '%s gives one order from any input order, with no wish lost or doubled',
    (sort) => {
      fc.assert(
        fc.property(
          shuffled,
          fc.boolean(),
          fc.constantFrom('all', 'all', ...STATUSES),
          (wishes, reversed, tab) => {
            const query = { order: order(sort, reversed), tab, unfolded: true };
            const ids = (all) => all.filter((row) => !isSection(row)).map(({ id }) => id);
            const expected = ids(reference(wishes, query.order, tab));
            const { rows, counts, tabWishes, headings } = run(wishes, query);
            expect(ids(tabWishes)).toEqual(expected);
            expect(headings).toEqual(rows.flatMap((row, at) => (isSection(row) ? at : [])));
            expect(ids(rows)).toEqual(expected);
            expect(ids(run([...wishes].reverse(), query).rows)).toEqual(expected);
            expect(counts[tab]).toBe(expected.length);
          }
        ),
        { seed: 5, numRuns: 200 }
      );
    }
  );
});
