// Finds the columns in which one number is another times the quantity, whatever their headings.
import type { ListRow } from '../types';
import { exactAmount, factorInCell, isNear, isProduct } from '../values/numbers';

/** Column indexes. */
export interface LineTotals {
  quantity: number;
  each: number;
  all: number;
}

/** A few totals hold a discount or postage. */
const LEAST_SHARE = 0.7;

/** Every way in which the rows multiply out. `least` rows must show it with a count other than 1. */
export function findLineTotals(
  rows: ListRow[],
  quantityColumns: number[],
  amountColumns: number[],
  least: number
): LineTotals[] {
  const amounts = amountColumns.map((at) => ({
    at,
    values: rows.map(({ cells }) => exactAmount(cells[at])),
  }));
  return quantityColumns.flatMap((quantity) => {
    const counts = rows.map(({ cells }) => factorInCell(cells[quantity]));
    const multiplies = (each: (number | undefined)[], all: (number | undefined)[]): boolean => {
      let [tried, agreeing, telling] = [0, 0, 0];
      for (let row = 0; row < counts.length; row += 1) {
        const count = counts[row];
        const one = each[row];
        const total = all[row];
        if (!count || !one || !total) continue;
        tried += 1;
        if (!isProduct(one, count, total)) continue;
        agreeing += 1;
        if (count !== 1) telling += 1;
      }
      return telling >= least && agreeing >= LEAST_SHARE * tried;
    };
    const others = amounts.filter(({ at }) => at !== quantity);
    return others.flatMap((each) =>
      others
        .filter((all) => all !== each && multiplies(each.values, all.values))
        .map((all) => ({ quantity, each: each.at, all: all.at }))
    );
  });
}

/** Whether most totals are near their row's price, or near that price times the quantity. */
export function totalsFollowPrices(rows: ListRow[], { quantity, each, all }: LineTotals): boolean {
  const results = rows.flatMap(({ cells }) => {
    const [price, total] = [exactAmount(cells[each]), exactAmount(cells[all])];
    if (!price || !total) return [];
    return isNear(price, total) || isNear(price * (factorInCell(cells[quantity]) ?? 1), total);
  });
  return results.filter(Boolean).length > LEAST_SHARE * results.length;
}
