import { briefs } from '../../../domain/import/read';
import { HEADING, read } from './pages';

test.each([
  ['Fr. 89.-', '89 CHF'],
  ['CHF 450.–', '450 CHF'],
  ["CHF 1'299.50", '1299.5 CHF'],
  ['24€95', '24.95 EUR'],
  ['-,79 €', '0.79 EUR'],
  ['3 480,50 zł', '3480.5 PLN'],
  ['12,500 KWD', '12.5 KWD'],
  ['1.005 KWD', '1.01 KWD'],
  ['Rp 125.000', '125000 IDR'],
  ['8.400 JPY', '8400 JPY'],
])('a page, a note and a table all read %s as %s', async (written, meant) => {
  const { price, currency } = await read(`${HEADING}<p class="price">${written}</p>`);
  expect(`${price} ${currency}`).toBe(meant);
  expect(briefs(`Stool - ${written}`)).toEqual([`Stool | ${meant}`]);
  expect(briefs(`Name\tPrice\nStool\t${written}`)).toEqual([`Stool | ${meant}`]);
});

test('in a note, "Fr." before an amount is francs, and before a date it is not', () => {
  expect(briefs('Fondue set Fr. 89.-')).toEqual(['Fondue set | 89 CHF']);
  expect(briefs('Konzert Fr. 12.3.27')).toEqual(['Konzert Fr. 12.3.27']);
});
