import fc from 'fast-check';
import { read } from './read';

const costs = ({ wishes }) => wishes.map(({ fields }) => `${fields.quantity} at ${fields.price}`);

test.each([
  ['a column for one', 'Item,Qty,Each,Price\nChair,6,59.00,354.00\nCushion,4,12.00,48.00'],
  [
    'a total before the unit price',
    'Item,Total cost,Qty,Est. cost\nChair,354,6,59\nCushion,48,4,12',
  ],
  [
    'unknown headings',
    'Towar;Sztuk;Za szt.;Wartość\nKrzesło;6;59,00;354,00\nPoduszka;4;12,00;48,00\nŁącznie;;;402,00',
  ],
  ['a sum of the prices', 'Item,Qty,Cost\nChair,6,354\nCushion,4,48\nTotal,,402'],
  ['a sum of the products', 'Item,Qty,Cost\nChair,6,59\nCushion,4,12\nTotal,,402'],
  ['a sum with no label', 'Item,Qty,Cost\nChair,6,354\nCushion,4,48\n,,402'],
  ['a sum in other words', 'Item,Qty,Cost\nChair,6,354\nCushion,4,48\nThe whole room,,402'],
  ['totals with postage', 'Item,Qty,Price,Post,Total\nChair,6,354,20,374\nCushion,4,48,5,53'],
  ['each row’s own total', 'Item,Qty,Price,Total\nChair,6,59,354\nCushion,4,48,48'],
  ['its heading', 'Item,Qty,Unit price\nChair,6,59\nCushion,4,12'],
  ['a note’s sum', '- 6x Chair 354 €\n- 4x Cushion 48 €\nTotal: 402 €'],
])('%s settles what a price is for', (_, text) => {
  const reading = read(text);
  expect([costs(reading), reading.questions]).toEqual([['6 at 59', '4 at 12'], []]);
});

test('a running total settles it too', () => {
  const reading = read('Item,Qty,Cost,So far\nA,2,8,8\nB,7,21,29\nC,5,20,49');
  expect([costs(reading), reading.questions]).toEqual([['2 at 4', '7 at 3', '5 at 4'], []]);
});

test('where nothing settles it, one question does', () => {
  const text = 'Item,Qty,Cost\nChair,6,354\nCushion,4,48';
  const { questions } = read(text);
  expect(questions).toMatchObject([
    { text: 'Is 354.00 USD the price for one, or for all 6?', answer: 'one' },
  ]);
  const answers = { [questions[0].id]: 'all' };
  expect(costs(read(text, '', { answers }))).toEqual(['6 at 59', '4 at 12']);
  expect(read('Item,Qty,Cost\nChair,1,59').questions).toEqual([]);
});

test('a sum with tax in it makes the nearer answer the likeliest', () => {
  const { questions } = read('Item,Qty,Cost\nChair,6,354\nCushion,4,48\nTotal,,430.14');
  expect(questions).toMatchObject([{ answer: 'all' }]);
});

test.each([
  ['100,0.065,6.50', 6.5],
  ['2000,0.01,20', 20],
  ['2.5,2,5', 5],
  ['100,0.0017,', 0.17],
  ['3,,10', 10],
])('a row of %s keeps its whole price, with the count in the notes', (cells, price) => {
  const [, { fields, remarks }] = read(`Item,Qty,Price,Total\nHinge,4,2,8\nScrew,${cells}`).wishes;
  expect(fields).toMatchObject({ price, quantity: 1, notes: `Qty: ${cells.split(',')[0]}` });
  expect(remarks).toEqual([expect.stringContaining('is for all')]);
});

test('a round price that equals the few above it by chance is a wish', () => {
  expect(read('Item,Price\nA,10\nB,15\nC,25\nD,50').wishes).toHaveLength(4);
});

test('the wishes of a parts list add up to its sum, however it gives its prices', () => {
  const part = fc.record({
    count: fc.integer({ min: 1, max: 1200 }),
    cents: fc.integer({ min: 1, max: 99_999 }),
  });
  const layout = fc.constantFrom('for one', 'for all', 'both');
  const money = (cents) => (cents / 100).toFixed(2);
  fc.assert(
    fc.property(fc.array(part, { minLength: 1, maxLength: 8 }), layout, (parts, given) => {
      const total = ({ count, cents }) => (given === 'for all' ? cents : count * cents);
      const sum = parts.reduce((all, each) => all + total(each), 0);
      const rows = parts.map((each, at) =>
        [
          `Part ${'ABCDEFGH'[at]}`,
          each.count,
          money(each.cents),
          given === 'both' ? money(total(each)) : '',
        ].join()
      );
      const { wishes, questions } = read(
        ['Item,Qty,Cost,', ...rows, `Total,,${money(sum)},`].join('\n')
      );
      const readCents = wishes.map(
        ({ fields }) => Math.round(100 * fields.price) * fields.quantity
      );
      expect([readCents, questions]).toEqual([parts.map(total), []]);
    }),
    { seed: 31, numRuns: 300 }
  );
});

test('a quantity with a unit follows the line total, and the unit is kept', () => {
  const reading = read(
    'Item,Qty,Price,Total\nPaint,2 cans,30.00,60.00\nTiles,12 m²,25.00,300.00\nHose,2.5m,2.00,5.00\nNails,500 g,8.00,4.00'
  );
  expect([costs(reading), reading.questions]).toEqual([
    ['2 at 30', '12 at 25', '1 at 5', '1 at 4'],
    [],
  ]);
  expect(reading.wishes.map(({ fields }) => fields.notes)).toEqual([
    'Qty: 2 cans',
    'Qty: 12 m²',
    'Qty: 2.5m',
    'Qty: 500 g\nPrice: 8.00',
  ]);
});

test('with no total, a quantity with a unit multiplies nothing', () => {
  expect(read('Item,Qty,Price\nFlour,500 g,2.00').wishes).toMatchObject([
    { fields: { price: 2, quantity: 1, notes: 'Qty: 500 g' }, remarks: [expect.any(String)] },
  ]);
});
