import fc from 'fast-check';
import { labelAt, offsetForDrag, offsetForStep } from '@/domain/browse/fastScroll';
import { NO_FILTERS } from '@/domain/browse/filters';
import { layOut } from '@/domain/browse/grid';
import { getRanking, getTabOrder, orderChanges } from '@/domain/browse/orders';
import { browse } from '@/domain/browse/pipeline';
import { measureRowShift } from '@/domain/browse/rowShift';
import { nameSection } from '@/domain/browse/sections';
import { SORTS, STATUSES } from '@/domain/types';
import { sampleWish } from '../../scripts/samples/records';

const TODAY = '2027-01-06';
const QUERY = {
  search: '',
  filters: NO_FILTERS,
  tab: 'all',
  order: { sort: 'score', reversed: false },
  grouping: 'none',
  today: TODAY,
  histories: new Map(),
};
const by = (sort, reversed = false) => ({ order: { sort, reversed } });
const made = (...all) => all.map((fields, at) => sampleWish(at, fields));
const run = (wishes, query?, isFolded?) => browse(wishes, { ...QUERY, ...query }, isFolded);
const lines = (...given: Parameters<typeof run>) =>
  run(...given)
    .rows.map((row) => row.name ?? `[${nameSection(row, 'en')}]`)
    .join(' ');

describe('grouping', () => {
  const wishes = made(
    { name: 'A', brand: 'pine', price: 3, url: 'https://www.Pine.test/a' },
    { name: 'B', brand: 'Pine', price: 1, url: 'https://pine.test/b', category: 'Room 10' },
    { name: 'C', brand: 'Pine', category: 'Room 2' },
    { name: 'D', price: 2, url: 'https://alder.test/d' },
    { name: 'E', brand: 'Écru', price: 9, status: 'paused' }
  );

  test.each([
    ['brand', by('price'), '[Écru] E [Pine] B A C [No brand] D'],
    ['brand', by('price', true), '[Écru] E [Pine] A B C [No brand] D'],
    ['category', by('name'), '[Room 2] C [Room 10] B [No category] A D E'],
    ['shop', by('name'), '[alder.test] D [pine.test] A B [No shop] C E'],
    ['brand', by('score'), '[Pine] C B A [No brand] D [1 paused]'],
    ['brand', { tab: 'paused' }, '[Écru] E'],
  ])('by %s under %j gives %s', (grouping, query, expected) => {
    expect(lines(wishes, { grouping, ...query })).toBe(expected);
  });

  test('a folded section keeps its heading, and its wishes stay in the tab', () => {
    const isFolded = (section) => section.wishes.length > 1;
    const query = { grouping: 'brand', ...by('name') };
    expect(lines(wishes, query, isFolded)).toBe('[Écru] E [Pine] [No brand] D');
    expect(run(wishes, query, isFolded).tabWishes).toHaveLength(5);
  });

  test("keeps every wish and the sort, and the sections' sums add up to the tab's", () => {
    const oneOf = (...values) => fc.option(fc.constantFrom(...values));
    const fields = fc.record({
      brand: oneOf('Pine', 'pine', 'Alder'),
      category: oneOf('Home', 'Tech'),
      url: oneOf('https://pine.test/a', 'https://heron.test/b'),
      price: oneOf(1, 20, 300),
      currency: fc.constantFrom('EUR', 'JPY'),
      quantity: fc.constantFrom(1, 3),
      status: fc.constantFrom(...STATUSES),
      decisionDate: oneOf(TODAY, null),
      alternativeGroup: oneOf('sofas', 'lamps', null),
    });
    const queries = fc.record({
      grouping: fc.constantFrom('category', 'brand', 'shop'),
      tab: fc.constantFrom('all', 'all', ...STATUSES),
      order: fc.record({ sort: fc.constantFrom(...SORTS), reversed: fc.boolean() }),
    });
    const perCurrency = (sums) =>
      sums.reduce(
        (all, { currency, amount }) => ({ ...all, [currency]: (all[currency] ?? 0) + amount }),
        {}
      );
    fc.assert(
      fc.property(fc.array(fields, { maxLength: 25, size: 'max' }), queries, (all, query) => {
        const library = made(...all);
        const { sections, tabWishes, totals, sumSection } = run(library, query);
        const plain = run(library, { ...query, grouping: 'none' }).tabWishes;
        expect(tabWishes.map(({ id }) => id).sort()).toEqual(plain.map(({ id }) => id).sort());
        for (const section of sections)
          expect(section.wishes).toEqual(plain.filter((wish) => section.wishes.includes(wish)));
        const summed = query.tab === 'all' ? ['wanted', 'considering'] : [query.tab];
        expect(perCurrency(sections.flatMap(sumSection))).toEqual(
          perCurrency(summed.flatMap((status) => totals[status]))
        );
      }),
      { seed: 29, numRuns: 300 }
    );
  });
});

test('months go by the day of the purchase, and an unknown day comes last either way', () => {
  const bought = (name, purchasedOn, purchasedAt) => ({
    name,
    status: 'purchased',
    purchasedOn,
    purchasedAt,
  });
  const wishes = made(
    bought('Late', '2026-12-31', '2027-01-01T14:00:00.000Z'),
    bought('Early', '2027-01-01', '2026-12-31T10:00:00.000Z'),
    bought('Imported', null, null)
  );
  expect(lines(wishes, { tab: 'purchased' })).toBe(
    '[January 2027] Early [December 2026] Late [Day not known] Imported'
  );
  expect(lines(wishes, { tab: 'purchased', ...by('score', true) })).toBe(
    '[December 2026] Late [January 2027] Early [Day not known] Imported'
  );
});

test.each([
  ['purchased', 'all'],
  ['all', 'purchased'],
] as const)('reversing the Active sort in %s leaves %s as it was', (tab, other) => {
  const prefs = orderChanges({ sort: 'score', reversed: true }, 'score', tab);
  expect(getTabOrder(prefs, 'score', tab).reversed).toBe(true);
  expect(getTabOrder(prefs, 'score', other).reversed).toBe(false);
});

test.each([
  { priceUpTo: { amount: 10, currency: 'EUR' } },
  { signals: ['underComfort'] },
  { priorities: [3] },
  { categories: ['home'] },
])('the filter %j unfolds its Paused matches', (chosen) => {
  const paused = {
    name: 'Mug',
    status: 'paused',
    price: 5,
    priceComfort: 9,
    priority: 3,
    category: 'Home',
  };
  expect(lines(made(paused, { price: 50 }), { filters: { ...NO_FILTERS, ...chosen } })).toBe(
    '[1 paused] Mug'
  );
});

const ROWS = { columns: 1, cellHeight: 49, gap: 0, headingHeight: 45 };
const TILES = { columns: 2, cellHeight: 267, gap: 16, headingHeight: 49 };

function scrollMap(wishes, shape, query) {
  const { rows, headings } = run(wishes, query);
  const grid = layOut(shape, rows.length, headings);
  const ranking = getRanking(query.order.sort, 'all');
  return {
    rows,
    grid,
    start: -100,
    end: grid.height - 600,
    viewport: 600,
    ranking,
    today: TODAY,
    locale: 'en-GB',
  };
}

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXY'];
const BOOKS = made(
  ...Array.from({ length: 400 }, (_, at) => ({
    name: `${LETTERS[at % 25]} book ${at}`,
    brand: `Author ${Math.min(at >> 2, 90)}`,
    price: at,
    decisionDate: '2027-03-01',
  }))
);

describe.each([ROWS, TILES])('the fast scroll in $columns columns', (shape) => {
  const authors = Array.from({ length: 91 }, (_, at) => `Author ${at}`);

  test('a drag names every author on its way, and stops at both ends', () => {
    const map = scrollMap(BOOKS, shape, { grouping: 'brand', ...by('name') });
    const offsets = Array.from({ length: 501 }, (_, at) => offsetForDrag(map, at / 500));
    expect([...new Set(offsets.map((offset) => labelAt(map, offset).section))]).toEqual(authors);
    expect([offsetForDrag(map, -1), offsetForDrag(map, 2)]).toEqual([map.start, map.end]);
  });

  test.each([
    ['brand', 'section', authors],
    ['none', 'value', LETTERS],
  ])('grouped by %s, each step is one %s, there and back', (grouping, part, expected) => {
    const map = scrollMap(BOOKS.slice(1), shape, { grouping, ...by('name') });
    let offset = map.start;
    const walk = (direction) =>
      expected
        .slice(1)
        .map(() => labelAt(map, (offset = offsetForStep(map, offset, direction)))[part]);
    expect(walk(1)).toEqual(expected.slice(1));
    expect(walk(-1)).toEqual(expected.slice(0, -1).reverse());
    expect(offset).toBe(map.start);
  });

  test('with no sections or letters, about ten steps cross the view', () => {
    const map = scrollMap(BOOKS, shape, by('price'));
    let offset = map.start;
    for (let steps = 0; steps < 11; steps += 1) offset = offsetForStep(map, offset, 1);
    expect(offset).toBe(map.end);
  });
});

test.each([
  ['name', 'A'],
  ['price', '0.00 EUR'],
  ['score', 'Score 54'],
  ['decisionDate', '1 Mar'],
])('sorted by %s, the thumb begins at %j', (sort, value) => {
  expect(labelAt(scrollMap(BOOKS, ROWS, by(sort)), 0)).toEqual({ section: null, value });
});

test('the rows in view are followed through an edit, but the edited wish is not', () => {
  const shiftAfter = (at, price) => {
    const edited = BOOKS.map((wish) => (wish === BOOKS[at] ? { ...wish, price } : wish));
    const [before, after] = [BOOKS, edited].map((wishes) => scrollMap(wishes, ROWS, by('price')));
    return measureRowShift(before, after, 200, 600) / ROWS.cellHeight;
  };
  expect([
    shiftAfter(205, 0),
    shiftAfter(205, 999),
    shiftAfter(200, 0),
    shiftAfter(3, 999),
  ]).toEqual([1, 0, 0, -1]);
});

test('when all the rows in view change, the view skips none of those that follow', () => {
  const shiftAfter = (changes) => {
    const edited = BOOKS.map((wish, at) =>
      at >= 180 && at < 240 ? { ...wish, ...changes } : wish
    );
    const [before, after] = [BOOKS, edited].map((wishes) => scrollMap(wishes, ROWS, by('price')));
    return measureRowShift(before, after, 200, 600) / ROWS.cellHeight;
  };
  expect(shiftAfter({ priority: 3 })).toBe(0);
  expect(shiftAfter({ price: 999 })).toBe(-20);
});
