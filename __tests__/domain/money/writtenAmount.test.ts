import fc from 'fast-check';
import {
  ambiguousMarkIn,
  findNumbers,
  inPlainCharacters,
  numberFrom,
  splitAmount,
} from '@/domain/money/writtenAmount';

const valueOf = (text: string, group: string) =>
  numberFrom(splitAmount(inPlainCharacters(text), (mark) => mark === group));

test.each([
  ['１，２９９．５０', '1,299.50'],
  ['￥８４００', '¥8400'],
  ['\u200f١٬٢٩٩٫٥٠\u200e', "1'299.50"],
  ['1’299\u00a0CHF', "1'299 CHF"],
  ['3\u202f480,50', '3 480,50'],
  ['10²', '10²'],
])('%s in plain characters is %s', (text, plain) => {
  expect(inPlainCharacters(text)).toBe(plain);
});

test.each([
  ['1.299', '.', 1299],
  ['1.299', ',', 1.299],
  ['0.299', '.', 0.299],
  ['1.299,5', ',', 1299.5],
  ['1,23,456', '.', 123456],
  ['.5', '.', 0.5],
  ['1.2.3', '.', NaN],
])('%s, where %s groups, is %d', (text, group, value) => {
  expect(valueOf(text, group)).toBe(value);
});

test('only a lone mark before three digits is ambiguous', () => {
  expect(['1,299', '1,29', '1,299.00', '1299,000'].map(ambiguousMarkIn)).toEqual([
    ',',
    undefined,
    undefined,
    undefined,
  ]);
});

test('an amount with its cents reads back, however a locale writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'fr-FR', 'en-IN', 'ar-EG', 'fa', 'bn');
  fc.assert(
    fc.property(fc.nat(), locales, fc.constantFrom('.', ','), (cents, locale, group) => {
      const written = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(valueOf(written, group)).toBe(cents / 100);
    }),
    { seed: 1 }
  );
});

test.each([
  ['24€95', ['24,95']],
  ['1.299€95', ['1.299,95']],
  ['$20$30', ['20', '30']],
  ['PS5$99', ['5', '99']],
  ['-,79 €', ['0,79']],
  ['$.50', ['.50']],
  ['Rs.49', ['49']],
  ['Lamp...49', ['49']],
  ["1'299.50", ["1'299.50"]],
  ['CHF1 299', ['1 299']],
  ['S24 799', ['24', '799']],
])('the numbers in %s are %j', (text, digits) => {
  const numbers = findNumbers(text, (letters) => letters === 'CHF');
  expect(numbers.map((number) => number.digits)).toEqual(digits);
});
