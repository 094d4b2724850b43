import { LIMITS } from '../limits';
import { formatMoney, toCents } from '../money/money';
import type { CellReaders } from './cellReaders';
import type { ColumnPlace, RowCells } from './rowCells';
import type { TableSums } from './sums';
import type { Ask, PriceBasis, ReadFields } from './types';
import { basisInHeading } from './values/headings';
import { exactAmount, factorInCell, isNear, isProduct } from './values/numbers';

interface RowPrice extends Pick<ReadFields, 'price' | 'priceComfort' | 'currency' | 'quantity'> {
  /** How many the file asks for, also where that cannot be the quantity. */
  count: number;
}

interface PriceContext {
  readers: CellReaders;
  /** For amounts with no sign. */
  unsigned: string;
  locale: string;
  ask: Ask;
  /** What the row's currency cell can mean. */
  currencies: readonly string[] | null;
  /** Set where the row's words or the table's columns say what the price is for. */
  basis?: PriceBasis;
  sums: TableSums;
}

interface NumberCell {
  value: number;
  text: string;
  place: ColumnPlace;
}

interface CountCell extends NumberCell {
  /** The cell says more than a count, as "2 cans" does, and is kept in the notes. */
  hasUnit?: boolean;
}

const BASIS_OPTIONS = [
  { value: 'one', label: 'For one' },
  { value: 'all', label: 'For all' },
];

/** A row's price for one and its quantity, which together come to what the file says it costs. */
export function readRowPrice(cells: RowCells, context: PriceContext): RowPrice {
  const { readers, unsigned, ask, currencies, sums } = context;
  let currency = null as string | null;
  const takeAmount = (field: 'price' | 'lineTotal' | 'priceComfort'): NumberCell | null =>
    cells.take(field, (text, place) => {
      const price = readers.price(text, currency ? [currency] : (currencies ?? place.currencies));
      if (!price || (currency && price.currency !== currency)) return null;
      currency = price.currency;
      if (price.saysMore) cells.keep(text, place);
      return { value: price.amount, text, place };
    });
  const price = takeAmount('price');
  const lineTotal = takeAmount('lineTotal');
  const priceComfort = takeAmount('priceComfort')?.value ?? null;
  if (currency && currencies && !currencies.includes(currency))
    cells.remark('currency', `Its currency may be ${currencies[0]}`);
  currency ??= currencies?.[0] ?? null;
  const counted = cells.take('quantity', (text, place): CountCell | null => {
    const value = readers.count(text);
    if (value) return { value, text, place };
    if (!price || !lineTotal?.value) return null;
    cells.keep(text, place);
    const factor = factorInCell(text) ?? 1;
    const multiplies = isProduct(price.value, factor, lineTotal.value);
    return { value: multiplies ? factor : 1, text, place, hasUnit: true };
  });
  const count = counted?.value ?? 1;

  function askBasis({ value, place }: NumberCell): string {
    const headed = basisInHeading(place.heading);
    const settled = sums.basis === 'one' || headed === 'one' ? 'one' : sums.basis;
    const likeliest = settled ?? headed ?? sums.likelier ?? 'one';
    return ask(`price for ${likeliest}${settled ? ', settled' : ''}`, () => ({
      text: `Is ${formatMoney(value, currency ?? unsigned, context.locale)} the price for one, or for all ${count}?`,
      options: likeliest === 'all' ? [...BASIS_OPTIONS].reverse() : BASIS_OPTIONS,
      settled: settled !== undefined,
    }));
  }

  function costOfAll(): number | undefined {
    if (!price) return lineTotal?.value || undefined;
    if (lineTotal && isProduct(price.value, count, lineTotal.value)) return lineTotal.value;
    if (counted?.hasUnit) {
      // Beside "500 g" the price may be for a kilo, so only the total says what the row costs.
      cells.keep(price.text, price.place);
      return lineTotal?.value;
    }
    const exact = count === 1 ? price.value : (exactAmount(price.text) ?? 0);
    const multiplied = (Math.abs(exact - price.value) < 0.01 ? exact : price.value) * count;
    if (lineTotal) {
      // A total with postage or a discount in it still shows which reading is meant.
      cells.keep(lineTotal.text, lineTotal.place);
      if (isNear(price.value, lineTotal.value) && !isNear(multiplied, lineTotal.value))
        return price.value;
    }
    if (multiplied === price.value) return multiplied;
    return (context.basis ?? askBasis(price)) === 'all' ? price.value : multiplied;
  }

  const cost = costOfAll();
  const cents = toCents(cost ?? 0);
  const isQuantity = Number.isInteger(count) && count <= LIMITS.quantity;
  // Past the largest amount, cents are no longer exact.
  const isTooLarge = cents / 100 > LIMITS.price;
  if (isQuantity && (isTooLarge || cents % count === 0)) {
    const forOne = cost === undefined || isTooLarge ? (price?.value ?? null) : cents / count / 100;
    return { price: forOne, quantity: count, count, priceComfort, currency };
  }
  if (counted && !counted.hasUnit)
    cells.keep(counted.text, { heading: counted.place.heading || 'Quantity' });
  const isWhole = cost !== undefined && !isTooLarge;
  cells.remark(
    'quantity',
    isWhole
      ? `Its price is for all ${count}, and that count goes to the notes`
      : `A quantity of ${count} doesn't fit its field, and goes to the notes`
  );
  const whole = isWhole ? cents / 100 : (price?.value ?? null);
  return { price: whole, quantity: 1, count, priceComfort, currency };
}
