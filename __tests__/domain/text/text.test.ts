import { planReminder } from '@/domain/planning/reminders';
import { firstCharacters, fitsWithin, fold, inSentence, quoted } from '@/domain/text/text';
import { sampleWish } from '../../../scripts/samples/records';

const PILE = `a${'\u0301\u0323'.repeat(40_000)}`;

test('long names that differ only at the end are told apart', () => {
  const name = 'Solid oak dining chair with a woven paper cord seat, ';
  expect(quoted(`${name}black`)).toBe('“Solid oak dining chair…seat, black”');
  expect(quoted(`${name}white`)).toBe('“Solid oak dining chair…seat, white”');
  expect(quoted('Lamp')).toBe('“Lamp”');
  expect(quoted('🇸🇪'.repeat(40))).toBe(`“${'🇸🇪'.repeat(22)}…${'🇸🇪'.repeat(12)}”`);
});

test("a stored name cannot turn the app's own words", () => {
  expect(quoted('\u202eLamp')).toBe('“Lamp”');
  expect(quoted('מנורה\u2069')).toBe('“\u2068מנורה\u2069”');
  expect(inSentence('مصباح')).toBe('\u2068مصباح\u2069');
  const wish = sampleWish(0, { name: '\u202eLamp', decisionDate: '2027-03-01' });
  expect(planReminder(wish, '09:00').body).not.toContain('\u202e');
});

test('a letter under a pile of accents fits no limit, and is cut down where it is already stored', () => {
  expect(fitsWithin(PILE, 120)).toBe(false);
  expect(firstCharacters(`Lamp ${PILE}`, 120)).toBe('Lamp ');
  expect(quoted(PILE)).toHaveLength(33);
  expect(fold(PILE)).toBe('a');
});

test.each([
  ['T‑shirt', 'T–shirt', 'T—shirt', 'T−shirt', 'T－shirt', 't-shirt'],
  ['Levi’s', 'Levi´s', 'Levi`s', 'Leviʼs', 'Levi′s', "levi's"],
  ['27″', '27”', '27"'],
])('%s folds like its other spellings', (...spellings) => {
  expect(new Set(spellings.map(fold))).toEqual(new Set([spellings.at(-1)]));
});
