import { hasMinorUnits } from '../../currencies';
import { memoize } from '../../memoize';
import { formatMoney, separatorsOf } from '../../money';
import type { Steps } from '../../steps';
import { readTypedAmount } from '../../typedAmount';
import type { Ask, Choices } from '../types';
import { currenciesNamedBy, priceInCell, type WrittenPrice } from './writtenPrice';

export interface Price {
  amount: number;
  /** None where neither the cell, its row nor its heading names one. */
  currency: string | null;
  /** The cell says more than the amount, as a range or "$20 used" does. */
  saysMore: boolean;
}

/** `named` is what the row's currency cell or the column's heading can mean. */
export type PriceReader = (cell: string, named: readonly string[]) => Price | undefined;

const TWO_WAYS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const OTHER_MARK: Record<string, string> = { '.': ',', ',': '.' };
const LOCALE_OF_DECIMAL: Record<string, string> = { '.': 'en-US', ',': 'de-DE' };

/** The decimal mark that these digits prove, if any. */
function provenDecimal(digits: string): string | undefined {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (at < 0 || (at === digits.length - 4 && TWO_WAYS.test(digits))) return undefined;
  const mark = digits.charAt(at);
  return digits.indexOf(mark) === at ? mark : OTHER_MARK[mark];
}

/** A spreadsheet's formula leaves more than two decimals, which are rounded as on a shop's page. */
function amountOf({ digits, times }: WrittenPrice, decimal: string): number | undefined {
  const cut = digits.includes(decimal) ? digits.lastIndexOf(decimal) + 3 : digits.length;
  const reading = readTypedAmount(digits.slice(0, cut), LOCALE_OF_DECIMAL[decimal] as string);
  if (!reading.ok || reading.amount === null) return undefined;
  const cents = Math.round(reading.amount * 100) + (digits.charAt(cut) >= '5' ? 1 : 0);
  const amount = (cents * times) / 100;
  return times === 1 || readTypedAmount(String(amount), 'en-US').ok ? amount : undefined;
}

/** The currency in a heading such as "Preis (EUR)", "price_usd" or "Cost in £". */
export function currenciesInHeading(heading: string): readonly string[] {
  const words = heading.replace(/([a-z])([A-Z])/g, '$1 $2').split(/[\s()（）[\],_/:-]+/);
  const named = words.filter((word) => word !== '' && !/^(all|try|top)$/i.test(word));
  return named.map(currenciesNamedBy).find((currencies) => currencies.length > 0) ?? [];
}

/** Looks through the amounts of a table, so that each can be read by the rest. */
export function* priceReaderFor(cells: string[], choices: Choices, ask: Ask): Steps<PriceReader> {
  const written = memoize(priceInCell);
  // By sign, since a list may hold both $1,299 and 18,75 €.
  const decimalOfSign = new Map<string, string>();
  for (const cell of cells) {
    const price = written(cell);
    const decimal = price && !decimalOfSign.has(price.sign) && provenDecimal(price.digits);
    if (decimal) decimalOfSign.set(price.sign, decimal);
    yield;
  }

  function currencyOf(price: WrittenPrice, named: readonly string[]): string | null {
    const signed = price.currencies;
    const agreed = named.filter((code) => signed.length === 0 || signed.includes(code));
    const possible = agreed.length > 0 ? agreed : signed;
    if (possible.length < 2) return possible[0] ?? null;
    if (possible.includes(choices.currency)) return choices.currency;
    return ask(possible.join(), () => ({
      text: `Which currency is ${price.sign || 'meant'}?`,
      options: possible.map((code) => ({ value: code, label: code })),
    }));
  }

  function decimalOf(price: WrittenPrice, currency: string): string {
    const mark = TWO_WAYS.exec(price.digits)?.[1];
    if (mark === undefined) return provenDecimal(price.digits) ?? '.';
    const asGrouping = OTHER_MARK[mark] as string;
    const proven = [...decimalOfSign.values()];
    if (!hasMinorUnits(currency) || decimalOfSign.get(price.sign) === asGrouping) return asGrouping;
    if (
      !proven.includes(mark) &&
      (proven.length > 0 || separatorsOf(choices.locale).group === mark)
    ) {
      return asGrouping;
    }
    // Few prices have three decimals, so even a column that allows them does not settle it.
    const likeliestFirst =
      mark === '.' && decimalOfSign.get(price.sign) === mark
        ? [mark, asGrouping]
        : [asGrouping, mark];
    return ask(`mark ${mark}`, () => ({
      text: `How much is ${price.digits}?`,
      options: likeliestFirst.map((value) => ({
        value,
        label: formatMoney(amountOf(price, value) ?? 0, currency, choices.locale),
      })),
    }));
  }

  return (cell, named) => {
    const price = written(cell);
    if (!price) return undefined;
    const currency = currencyOf(price, named);
    const amount = amountOf(price, decimalOf(price, currency ?? choices.currency));
    const saysMore = price.isRange || (price.end - price.start < cell.length && /\d/.test(cell));
    return amount === undefined ? undefined : { amount, currency, saysMore };
  };
}
