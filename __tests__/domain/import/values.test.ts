import { readFields, read } from './read';

const column = (heading: string, ...cells: string[]): string =>
  [`Item\t${heading}`, ...cells.map((cell, at) => `Wish ${at}\t${cell}`)].join('\n');

test.each<[string, number | null, string | null]>([
  ['S$1,899', 1899, 'SGD'],
  ['CDN$ 199.99', 199.99, 'CAD'],
  ['R$ 1.299,90', 1299.9, 'BRL'],
  ['Rs.299', 299, 'INR'],
  ['₹1,23,456/-', 123456, 'INR'],
  ['1 299 руб.', 1299, 'RUB'],
  ['US $4.20', 4.2, 'USD'],
  ['$40 CAD', 40, 'CAD'],
  ['1.980円', 1980, 'JPY'],
  ['20,- €', 20, 'EUR'],
  ['٤٠ €', 40, 'EUR'],
  ['20-30€', 20, 'EUR'],
  ['$5.00 - $9.99', 5, 'USD'],
  ['~15 eur', 15, 'EUR'],
  ['about 20', 20, null],
  ['$12.50 + shipping', 12.5, 'USD'],
  ['2 for $10', 10, 'USD'],
  ['~~$60~~ $30', 30, 'USD'],
  ['$1.5k', 1500, 'USD'],
  ['0', 0, null],
  ['-5', null, null],
  ['500 coins', null, null],
  ['n/a', null, null],
  ['9999999999999', null, null],
])('the price %s is %s %s', (cell, price, currency) => {
  expect(readFields(column('Price', cell))).toMatchObject([{ price, currency }]);
});

test('a range is kept in the notes', () => {
  expect(readFields(column('Price', '$20-30'))[0].notes).toBe('Price: $20-30');
});

test('the rest of its column settles 1.299, and otherwise it is asked', () => {
  const settled = read(column('Price', '1.299', '18,75'));
  expect([settled.wishes[0].fields.price, settled.questions]).toEqual([1299, []]);

  const alone = column('Price', '1.299', '40');
  const [question] = read(alone).questions;
  expect(question.options.map(({ label }) => label)).toEqual(['1,299.00 USD', '1.30 USD']);
  const answers = { [question.id]: question.options[1].value };
  expect(readFields(alone, '', { answers })[0].price).toBe(1.3);
  expect(read(alone, '', { locale: 'de-DE' }).questions).toEqual([]);
});

test('$ is the user’s own dollar or the one that the row names, and otherwise it is asked', () => {
  expect(readFields(column('Price', '$40'), '', { currency: 'AUD' })[0].currency).toBe('AUD');
  expect(readFields(column('Price\tCurrency', '$40\tNZD'))[0].currency).toBe('NZD');
  const { questions } = read(column('Price', '$40', '$50'), '', { currency: 'EUR' });
  expect(questions).toMatchObject([{ text: 'Which currency is $?', answer: 'USD' }]);
});

test('a comfort in another currency than the price is not re-labelled', () => {
  expect(readFields(column('Price\tBudget', '£40\t€30', '£40\t30'))).toMatchObject([
    { currency: 'GBP', priceComfort: null, notes: 'Budget: €30' },
    { currency: 'GBP', priceComfort: 30 },
  ]);
});

test.each([
  '2026-03-14',
  '2026/3/14 10:00',
  '14.03.26',
  '3/14/2026',
  '14 March 2026',
  '14. März 2026',
  'Added Mar 14th, 2026',
  '14 de marzo de 2026',
  '14 mrt 2026',
  '46095',
  '46,095',
])('%s is 14 March', (cell) =>
  expect(readFields(column('Due', cell))[0].targetDate).toBe('2026-03-14')
);

test.each([
  ['1er août 2026', '2026-08-01'],
  ['3 juillet 2026', '2026-07-03'],
  ['24. Dez. 2026', '2026-12-24'],
  ['5 maggio 2026', '2026-05-05'],
  ['6 de enero de 2026', '2026-01-06'],
  ['12-out-26', '2026-10-12'],
])('%s is %s', (cell, day) => expect(readFields(column('Due', cell))[0].targetDate).toBe(day));

test('the rest of its column settles 01/03/2026, and otherwise it is asked', () => {
  const first = (text: string, choices = {}) => readFields(text, '', choices)[0].targetDate;
  expect(first(column('Due', '01/03/2026', '13/02/2026'))).toBe('2026-03-01');
  expect(first(column('Due', '01/03/2026', '02/13/2026'))).toBe('2026-01-03');

  const alone = column('Due', '01/03/2026');
  const [{ id, text }] = read(alone).questions;
  expect(text).toBe('Which day is 01/03/2026?');
  expect([
    first(alone),
    first(alone, { locale: 'en-GB' }),
    first(alone, { answers: { [id]: 'day' } }),
  ]).toEqual(['2026-01-03', '2026-03-01', '2026-03-01']);
});

test('a column’s own scale of priorities is spread over the three', () => {
  const priorities = (...cells: string[]) =>
    readFields(column('Priority', ...cells)).map(({ priority }) => priority);
  expect(priorities('low', 'Mittel', 'Must have', '')).toEqual([1, 2, 3, 2]);
  expect(priorities('⭐', '⭐⭐⭐', '⭐⭐⭐⭐⭐')).toEqual([1, 2, 3]);
  expect(priorities('1/5', '5/5', 'Need it now!')).toEqual([1, 3, 2]);
  expect(priorities('1', '3', '5')).toEqual([3, 2, 1]);
  expect(read(column('Priority', '1')).questions[0].text).toBe('Which priority is 1?');
});

test('a yes or a count under Owned makes a wish Purchased, whatever its status says', () => {
  const text = column(
    'Status\tOwned',
    'to-read\t0',
    'to-read\t1',
    '\t✅',
    'On hold\tno',
    'maybe\t',
    '\t:x:'
  );
  expect(readFields(text).map(({ status }) => status)).toEqual([
    'wanted',
    'purchased',
    'purchased',
    'paused',
    'considering',
    'wanted',
  ]);
});

test('each distinct status and priority is listed with what it became, and can be changed', () => {
  const text = column('Status\tPriority', 'Ostettu\tkiire', 'ostettu\tlow', 'done\t');
  const values = [...read(text).columnValues.values()].flatMap((each) => [...each.values()]);
  expect(values.map(({ text, meaning }) => [text, meaning])).toEqual([
    ['Ostettu', null],
    ['done', 'purchased'],
    ['kiire', null],
    ['low', 1],
  ]);
  const meanings = { [values[0].id]: 'purchased', [values[1].id]: null, [values[2].id]: 3 };
  expect(readFields(text, '', { meanings })).toMatchObject([
    { status: 'purchased', priority: 3, notes: null },
    { status: 'purchased', priority: 1 },
    { status: 'wanted', notes: 'Status: done' },
  ]);
});
