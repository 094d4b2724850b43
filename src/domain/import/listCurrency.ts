import type { Steps } from '../utils/steps';
import { AMOUNTS } from './cellReaders';
import type { ImportChoices, ListColumn, ListTable, ReadRow } from './types';
import { matchHeading } from './values/headings';
import { currenciesInHeading, signQuestionId } from './values/prices';
import { currenciesNamedBy, priceInCell } from './values/writtenPrice';

const NUMBER = /\d[\d.,]*/g;

const isAboutMoney = ({ field, heading }: ListColumn): boolean =>
  field === 'currency' || AMOUNTS.includes(field) || matchHeading(heading)?.field === 'price';

/** What each sign or code in a table's amounts, their headings and its currency column can mean. */
function* signsIn({ columns, rows }: ListTable): Steps<(readonly string[])[]> {
  const signs: (readonly string[])[] = [];
  for (const [at, column] of columns.entries()) {
    if (!isAboutMoney(column)) continue;
    signs.push(currenciesInHeading(column.heading));
    // Thousands of prices differ only in their digits, and need reading once.
    const seen = new Set<string>();
    for (const { cells } of rows) {
      const shape = cells[at]?.replace(NUMBER, '1').trim();
      if (!shape || seen.has(shape)) continue;
      seen.add(shape);
      signs.push(
        column.field === 'currency'
          ? currenciesNamedBy(shape)
          : (priceInCell(shape)?.currencies ?? [])
      );
      yield;
    }
    yield;
  }
  return signs.filter((codes) => codes.length > 0);
}

/** The currency of amounts with no sign: the user's choice, the list's only one, or the default. */
export function* unsignedCurrency(tables: ListTable[], choices: ImportChoices): Steps<string> {
  if (choices.currencyIsChosen) return choices.currency;
  let shared: readonly string[] | undefined;
  // Each row of an export names its own.
  for (const table of tables.filter(({ kind }) => kind !== 'export')) {
    for (const codes of new Set(yield* signsIn(table)))
      shared = shared?.filter((code) => codes.includes(code)) ?? codes;
  }
  if (!shared?.[0] || shared.includes(choices.currency)) return choices.currency;
  return choices.answers[signQuestionId(shared)] ?? shared[0];
}

export function hasUnsignedAmount({ fields }: ReadRow): boolean {
  const { currency, price, priceComfort, paid } = fields;
  const isPaidUnsigned = paid !== null && paid !== 'price' && paid.currency === null;
  return currency === null && (price !== null || priceComfort !== null || isPaidUnsigned);
}
