import { dayToDate, isDay } from '../dates/dates';
import { LIMITS } from '../limits';
import { fitsWithin } from '../text/text';
import type { Day, Instant, Priority, Status } from '../types';
import { memoize } from '../utils/memoize';
import type { Steps } from '../utils/steps';
import type { ColumnPlace, ColumnPlaces } from './rowCells';
import type { ColumnField, ListTable, ReadContext } from './types';
import { tidyText, tidyWithin } from './values/cells';
import { createDateReader } from './values/dates';
import { createPriorityReader, statusInCell } from './values/marks';
import { countInCell } from './values/numbers';
import { createPriceReader, type PriceReader } from './values/prices';

/** Each gives nothing for text that is not of its kind. */
export interface CellReaders {
  price: PriceReader;
  count: (cell: string) => number | undefined;
  day: (cell: string) => Day | undefined;
  /** A moment as an export writes it, or noon of a day that has come. */
  pastMoment: (cell: string) => Instant | undefined;
  status: (cell: string, place: ColumnPlace) => Status | null;
  priority: (cell: string, place: ColumnPlace) => Priority | null;
  /** A brand, a size, a colour or a category. */
  detail: (cell: string) => string | null;
  listName: (cell: string) => string | null;
}

export const AMOUNTS: ColumnField[] = ['price', 'lineTotal', 'priceComfort', 'amountPaid'];
const DATES: ColumnField[] = ['targetDate', 'decisionDate', 'createdAt', 'purchasedOn', 'pausedAt'];
const INSTANT = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** Looks through a table's columns first, so that each cell can be read by the rest of its column. */
export function* createCellReaders(
  table: ListTable,
  places: ColumnPlaces,
  context: ReadContext
): Steps<CellReaders> {
  const { choices, ask, meanings } = context;
  function* distinctCells(fields: ColumnField[]): Steps<string[]> {
    const distinct = new Set<string>();
    for (const { at } of fields.flatMap((field) => places[field] ?? [])) {
      table.rows.forEach(({ cells }) => {
        const cell = cells[at];
        if (cell) distinct.add(cell.trim());
      });
      yield;
    }
    return [...distinct];
  }
  const day = createDateReader(yield* distinctCells(DATES), choices.locale, ask);
  const guessPriority = createPriorityReader(yield* distinctCells(['priority']), ask);
  const noon = memoize((each: Day) => dayToDate(each).toISOString());
  const isRealDay = memoize(isDay);
  return {
    price: yield* createPriceReader(yield* distinctCells(AMOUNTS), context),
    count: memoize(countInCell),
    day,
    pastMoment: (cell) => {
      if (INSTANT.test(cell) && isRealDay(cell.slice(0, 10))) return cell;
      const read = day(cell);
      return read && read <= choices.today ? noon(read) : undefined;
    },
    status: meanings.createReader('status', statusInCell),
    priority: meanings.createReader('priority', guessPriority),
    detail: memoize((cell: string) => {
      const detail = tidyText(cell);
      return detail && fitsWithin(detail, LIMITS.detail) ? detail : null;
    }),
    listName: memoize((cell: string) => tidyWithin(cell, LIMITS.listName)),
  };
}
