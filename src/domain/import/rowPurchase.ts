import { dayToDate, instantToDay } from '../dates/dates';
import type { Status } from '../types';
import type { CellReaders } from './cellReaders';
import type { RowCells } from './rowCells';
import type { ReadFields } from './types';

type RowPurchase = Pick<ReadFields, 'status' | 'purchasedOn' | 'purchasedAt' | 'paid'>;

interface PurchaseContext {
  readers: CellReaders;
  /** What the row's currency cell can mean. */
  currencies: readonly string[] | null;
  /** What the heading above the row says, such as "Bought". */
  sectionStatus?: Status;
  /** How many the row asks for. */
  count: number;
  isExport: boolean;
}

/** The end of "2 of 8" and "2/8". */
const OUT_OF = / ?(?:of|\/) ?\d+$/;

/** A count of those bought is a purchase only if it covers all that the row asks for. */
function readStatuses(cells: RowCells, { readers, count }: PurchaseContext): Status[] {
  return cells.every('status', (text, place) => {
    const status = readers.status(text, place);
    const bought = status === 'purchased' && readers.count(text.replace(OUT_OF, ''));
    if (!bought || bought === count) return status;
    cells.keep(text, place);
    if (bought > count) return status;
    cells.remark('status', `With ${bought} of ${count} bought, it stays Wanted`);
    return 'wanted';
  });
}

/** A row's status, with only the day and the amount of a purchase that the file gives as such. */
export function readRowPurchase(cells: RowCells, context: PurchaseContext): RowPurchase {
  const { readers, sectionStatus = 'wanted', isExport } = context;
  // "To read" beside "Owned: yes" is Purchased.
  const statuses = readStatuses(cells, context);
  const stated = cells.struck
    ? 'purchased'
    : (statuses.find((each) => each !== 'wanted') ?? statuses[0]);
  // Beside any other status, the day and the amount go to the notes.
  const mayBeBought = (stated ?? 'purchased') === 'purchased';

  const when = cells.take('purchasedOn', (text) => {
    const day = mayBeBought ? readers.day(text) : undefined;
    if (!day) return null;
    const moment = readers.pastMoment(text);
    // Releases 1.1 and 1.2 exported the moment in UTC, not the day.
    if (moment === text) return { day: instantToDay(moment), moment };
    if (moment) return { day, moment };
    // An export made further east can hold a day that has not begun here.
    return isExport ? { day, moment: dayToDate(day).toISOString() } : null;
  });
  const currencies = cells.takeCurrencies('paidCurrency') ?? context.currencies;
  const paid = cells.take('amountPaid', (text, place) => {
    const price = mayBeBought ? readers.price(text, currencies ?? place.currencies) : null;
    if (price?.saysMore) cells.keep(text, place);
    return price && { amount: price.amount, currency: price.currency };
  });
  return {
    status: stated ?? (when || paid?.amount ? 'purchased' : sectionStatus),
    purchasedOn: when?.day ?? null,
    purchasedAt: when?.moment ?? null,
    paid,
  };
}
