import { parseText } from '@/domain/import/source';
import { runSteps } from '@/domain/utils/steps';
import { briefs, readingOf } from './read';

test.each([
  ['a .csv file', 'Lamp,40\nRug,30', 'a.csv', 'table'],
  ['known headings under a title', 'Gifts\nItem,Price\nLamp,40', '', 'table'],
  ['tabs', 'Lamp\t40\nRug\t30\nHat', '', 'table'],
  ['semicolons', 'Lamp;40\nRug;30', 'a.txt', 'table'],
  ['bars', 'Lamp | 40\nRug | 30', '', 'table'],
  ['a Markdown table in a cell', 'Item,Notes\nLamp,"Name | Price\n--- | ---\nA | 4"', '', 'table'],
  ['bullets in a cell', 'Item,Notes\nLamp,"Needs:\n- a\n- b\n- c"', '', 'table'],
  ['quoted cells', '"Lamp","40"\n"Rug","30"', 'a.txt', 'table'],
  ['quoted titles', '"Dune", "Emma"\n"Ulysses", "Kim"', '', 'note'],
  ['commas alone', 'Lamp, 40 €\nRug, 30 €', 'a.txt', 'note'],
  ['bars in bullets', '- Lamp | 40 €\n- Rug | 30 €', '', 'note'],
  ['tabs that only indent', 'Books\n\tDune\n\tEmma', '', undefined],
  ['a Markdown table', 'Item | Price\n--- | ---\nLamp, tall | 4', '', undefined],
])('the switch for text with %s', (_, text, fileName, form) => {
  expect(runSteps(parseText(text, fileName)).source?.readAs).toBe(form);
});

test('a decimal comma cuts no price, however many lines have a comma', () => {
  expect(
    briefs('Stehlampe, 18,75 €\nLampe 34,95 €\nTeppich, 120 €\nKissen, 9 €\nTuch, 4 €')
  ).toEqual([
    'Stehlampe | 18.75 EUR',
    'Lampe | 34.95 EUR',
    'Teppich | 120 EUR',
    'Kissen | 9 EUR',
    'Tuch | 4 EUR',
  ]);
});

test('a pasted CSV with no header leaves no quotes in names, and no cents as prices', () => {
  expect(briefs('"Lampe"," 18","75 €"\n"Socken"," 9","99 €"')).toEqual([
    'Lampe | 18.75 EUR',
    'Socken | 9.99 EUR',
  ]);
});

test('the user’s choice overrules the default, either way', () => {
  const names = (text, form) =>
    readingOf(runSteps(parseText(text, '', form))).wishes.map(({ fields }) => fields.name);
  expect(names('Boots; brown\nScarf; wool', 'note')).toEqual(['Boots; brown', 'Scarf; wool']);
  expect(names('Boots, brown\nScarf, wool', 'table')).toEqual(['Boots', 'Scarf']);
});
