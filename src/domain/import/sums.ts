// What a table's own arithmetic shows: which rows are sums, and whether a price is for one or for all.
import type { Steps } from '../utils/steps';
import type { ColumnPlaces } from './rowCells';
import { findLineTotals } from './sheets/lineTotals';
import { hasLink, REASONS, sampleRows } from './sheets/rows';
import { mentionsSum } from './text/wording';
import type { ColumnField, ListRow, ListTable, PriceBasis } from './types';
import { countInCell, exactAmount } from './values/numbers';
import { priceInCell } from './values/writtenPrice';

export interface TableSums {
  /** None where the table's numbers do not settle it. */
  basis?: PriceBasis;
  /** The reading that comes nearer to a sum row which matches neither, as one with tax does. */
  likelier?: PriceBasis;
  /** Rows that add up those above them, under a label that did not give them away. */
  sumRows: Set<ListRow>;
}

/** What some rows add up to, by each reading of their prices. */
type Tally = Record<PriceBasis, number> & { rows: number; rowsWithCount: number };

/** With fewer rows above it, a price may equal their sum by chance. */
const ROWS_AGAINST_CHANCE = { withCents: 3, round: 6 };
const MOST_OTHER_COLUMNS = 8;
const ROWS_FOR_RUNNING_TOTAL = 30;

const emptyTally = (): Tally => ({ one: 0, all: 0, rows: 0, rowsWithCount: 0 });
const isSame = (a: number, b = NaN): boolean => Math.abs(a - b) < 0.015;

/** The readings by which the tally comes to one of these cells. None while both give the same. */
function matchingBases(tally: Tally, cells: (string | undefined)[]): PriceBasis[] {
  if (isSame(tally.one, tally.all)) return [];
  const amounts = cells.map((cell) => exactAmount(cell));
  return (['one', 'all'] as const).filter((basis) =>
    amounts.some((amount) => isSame(tally[basis], amount))
  );
}

function basisByColumns(
  rows: ListRow[],
  places: ColumnPlaces,
  others: number[]
): PriceBasis | undefined {
  const [price, quantity] = [places.price?.[0], places.quantity?.[0]];
  if (!price || !quantity) return undefined;
  const found = findLineTotals(sampleRows(rows), [quantity.at], [price.at, ...others], 1);
  if (found.some(({ each }) => each === price.at)) return 'one';
  return found.some(({ all }) => all === price.at) ? 'all' : undefined;
}

export function* checkSums({ rows, kind }: ListTable, places: ColumnPlaces): Steps<TableSums> {
  const sumRows = new Set<ListRow>();
  if (kind === 'export' || !(places.price || places.lineTotal)) return { sumRows };

  const cellIn = ({ cells }: ListRow, field: ColumnField): string | undefined => {
    const place = places[field]?.[0];
    return (place && cells[place.at]?.trim()) || undefined;
  };
  const others = (places.extra ?? []).slice(0, MOST_OTHER_COLUMNS).map(({ at }) => at);
  const lastPriced = rows.findLast(
    (row) => !row.reason && (cellIn(row, 'price') ?? cellIn(row, 'lineTotal'))
  );

  function addsUp(row: ListRow, amount: number, tally: Tally): boolean {
    if (tally.rows < 2 || !(isSame(tally.one, amount) || isSame(tally.all, amount))) return false;
    if (hasLink(row)) return false;
    if (mentionsSum(row.cells.join(' '))) return true;
    const aloneLacksCount = tally.rowsWithCount === tally.rows && !cellIn(row, 'quantity');
    const least = ROWS_AGAINST_CHANCE[Number.isInteger(amount) ? 'round' : 'withCents'];
    return row === lastPriced && (aloneLacksCount || tally.rows >= least);
  }

  const bySumRows = new Set<PriceBasis>();
  const runningTotals = { one: 0, all: 0 };
  const whole = emptyTally();
  let section = emptyTally();
  let largestSum = 0;
  for (const row of rows) {
    yield;
    const lineTotal = exactAmount(cellIn(row, 'lineTotal'));
    const amount = lineTotal ?? exactAmount(cellIn(row, 'price'));
    if (amount && (addsUp(row, amount, section) || addsUp(row, amount, whole))) sumRows.add(row);
    const isNameless = !cellIn(row, 'name') && !hasLink(row);
    if (sumRows.has(row) || row.reason === REASONS.sum || isNameless) {
      for (const tally of [section, whole]) {
        for (const basis of matchingBases(tally, row.cells)) bySumRows.add(basis);
      }
      if (row.reason === REASONS.sum) largestSum = Math.max(largestSum, amount ?? 0);
      section = emptyTally();
    } else if (amount && !row.reason) {
      const count = countInCell(cellIn(row, 'quantity'));
      const stated = lineTotal ? 'all' : row.basis;
      const multiplied = amount * (count ?? 1);
      for (const tally of [section, whole]) {
        tally.one += stated === 'all' ? amount : multiplied;
        tally.all += stated === 'one' ? multiplied : amount;
        tally.rows += 1;
        if (count) tally.rowsWithCount += 1;
      }
      if (whole.rows > 1 && whole.rows <= ROWS_FOR_RUNNING_TOTAL) {
        const cells = others.map((at) => row.cells[at]);
        for (const basis of matchingBases(whole, cells)) runningTotals[basis] += 1;
      }
    }
  }
  const byColumns = basisByColumns(rows, places, others);
  const currencies = sampleRows(rows).flatMap(
    (row) => priceInCell(cellIn(row, 'price') ?? '')?.currencies[0] ?? []
  );
  // A sum across currencies was made without thought, and proves nothing.
  if (byColumns || new Set(currencies).size > 1) return { basis: byColumns, sumRows };
  // People also add up a column of unit prices, so a sum that multiplies is the stronger proof.
  const bySums = (['one', 'all'] as const).find(
    (basis) => bySumRows.has(basis) || runningTotals[basis] > 1
  );
  const nearer =
    Math.abs(whole.all - largestSum) < Math.abs(whole.one - largestSum) ? 'all' : 'one';
  const likelier = largestSum > 0 ? nearer : undefined;
  return { basis: bySums, likelier, sumRows };
}
