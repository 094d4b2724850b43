import Papa from 'papaparse';
import { memoize } from '../utils/memoize';
import { amountAsText, numberSeparators } from '../money/money';
import { alternativeGroups } from '../planning/alternatives';
import { PRIORITY_NAMES, STATUS_NAMES } from '../wish/status';
import type { Steps } from '../utils/steps';
import type { Wish, Wishlist } from '../types';
import { EXPORT_COLUMNS, EXPORT_HEADINGS, withGuards, type ExportColumn } from './columns';

const ROWS_PER_STEP = 50;
/** Without it Excel takes the file for the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Any locale's separator, but for a decimal comma. */
const NEEDS_QUOTES = /[;\t]|,\D|^'/;

/** Writes the wishes as a spreadsheet in that locale expects them, a few rows at a time. */
export function* writeCsv(
  wishes: readonly Wish[],
  lists: readonly Wishlist[],
  locale: string,
  write: (text: string) => void
): Steps {
  const listNames = new Map(lists.map(({ id, name }) => [id, name]));
  const delimiter = numberSeparators(locale).decimal === ',' ? ';' : ',';
  const lines = (rows: (string | null | undefined)[][]): string =>
    `${Papa.unparse(rows, { delimiter, quotes: (cell) => NEEDS_QUOTES.test(cell) })}\r\n`;

  let groups = 0;
  // A wish that is alone in its group is an ordinary one.
  const nameOfGroup = memoize((group: string) =>
    alternativeGroups(wishes).get(group)?.length === 1 ? null : `Group ${(groups += 1)}`
  );

  function cellValue(wish: Wish, column: ExportColumn): string | number | null | undefined {
    if (column === 'list') return listNames.get(wish.wishlistId);
    if (column === 'status') return STATUS_NAMES[wish.status];
    if (column === 'priority') return PRIORITY_NAMES[wish.priority];
    if (column === 'quantity') return String(wish.quantity);
    if (column === 'alternativeGroup')
      return wish.alternativeGroup && nameOfGroup(wish.alternativeGroup);
    if (column === 'amountPaid') return wish.paid?.amount;
    return column === 'paidCurrency' ? wish.paid?.currency : wish[column];
  }
  const toCells = (wish: Wish) =>
    EXPORT_COLUMNS.map((column) => {
      const value = cellValue(wish, column);
      return typeof value === 'number' ? amountAsText(value, locale) : value && withGuards(value);
    });

  write(BYTE_ORDER_MARK + lines([Object.values(EXPORT_HEADINGS)]));
  for (let start = 0; start < wishes.length; start += ROWS_PER_STEP) {
    write(lines(wishes.slice(start, start + ROWS_PER_STEP).map(toCells)));
    yield;
  }
}
