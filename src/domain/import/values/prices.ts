import { LIMITS } from '../../limits';
import { memoize } from '../../utils/memoize';
import { formatMoney, numberSeparators } from '../../money/money';
import type { Steps } from '../../utils/steps';
import {
  ambiguousMarkIn,
  groupsInCurrency,
  parseAmount,
  splitAmount,
} from '../../money/writtenAmount';
import type { ReadContext } from '../types';
import { takeSidePrices } from './sidePrices';
import { currenciesNamedBy, priceInCell, type WrittenPrice } from './writtenPrice';

interface ReadPrice {
  amount: number;
  /** None where neither the cell, its row nor its heading names one. */
  currency: string | null;
  /** The cell says more than the amount, as a range or "$20 used" does. */
  saysMore: boolean;
}

/** `named` is what the row's currency cell or the column's heading can mean. */
export type PriceReader = (cell: string, named: readonly string[]) => ReadPrice | undefined;

const OTHER_MARK: Record<string, string> = { '.': ',', ',': '.' };

/** The decimal mark that these digits prove, if any. */
function provenDecimal(digits: string): string | undefined {
  if (ambiguousMarkIn(digits)) return undefined;
  const { whole, fraction } = splitAmount(digits, () => true);
  return fraction ? digits[whole.length] : OTHER_MARK[/[.,]/.exec(whole)?.[0] ?? ''];
}

const currentPriceInCell = (cell: string): WrittenPrice | undefined =>
  priceInCell(takeSidePrices(cell, ' ').text);

/** The currency in a heading such as "Preis (EUR)", "price_usd" or "Cost in £". */
export function currenciesInHeading(heading: string): readonly string[] {
  const words = heading.replace(/([a-z])([A-Z])/g, '$1 $2').split(/[\s()（）[\],_/:-]+/);
  const named = words.filter((word) => !/^(all|try|top|)$/i.test(word));
  return named.map(currenciesNamedBy).find((currencies) => currencies.length > 0) ?? [];
}

/** The id of the question which of these currencies a sign means. */
export const signQuestionId = (currencies: readonly string[]): string => currencies.join();

/** Looks through the amounts of a table, so that each can be read by the rest. */
export function* createPriceReader(
  cells: string[],
  { choices, ask, currency: unsigned }: Pick<ReadContext, 'choices' | 'ask' | 'currency'>
): Steps<PriceReader> {
  const written = memoize(currentPriceInCell);
  const proven = new Set<string | undefined>();
  for (const cell of cells) {
    proven.add(provenDecimal(written(cell)?.digits ?? ''));
    yield;
  }

  function resolveCurrency(price: WrittenPrice, named: readonly string[]): string | null {
    const signed = price.currencies;
    const agreed = named.filter((code) => signed.length === 0 || signed.includes(code));
    const possible = agreed.length > 0 ? agreed : signed;
    if (possible.length < 2) return possible[0] ?? null;
    if (possible.includes(choices.currency)) return choices.currency;
    return ask(signQuestionId(possible), () => ({
      text: `Which currency is ${price.sign || 'meant'}?`,
      options: possible.map((code) => ({ value: code, label: code })),
    }));
  }

  function groupsThousands(mark: string, price: WrittenPrice, currency: string): boolean {
    const byCurrency = groupsInCurrency(currency);
    const isUsual =
      proven.has(OTHER_MARK[mark]) ||
      (byCurrency === undefined && numberSeparators(choices.locale).group === mark);
    if (isUsual && !proven.has(mark)) return true;
    if (byCurrency !== undefined) return byCurrency;
    const isDecimal = mark === '.' && proven.has('.') && !proven.has(',');
    // Few prices have three decimals, so even a column that allows them does not settle it.
    const answer = ask(`mark ${mark}`, () => ({
      text: `How much is ${price.digits}?`,
      options: [!isDecimal, isDecimal].map((groups) => ({
        value: String(groups),
        label: formatMoney(
          parseAmount(price.digits, () => groups, price.times),
          currency,
          choices.locale
        ),
      })),
    }));
    return answer === 'true';
  }

  return (cell, named) => {
    const price = written(cell);
    if (!price) return undefined;
    const currency = resolveCurrency(price, named);
    const groups = (mark: string): boolean => groupsThousands(mark, price, currency ?? unsigned);
    const amount = parseAmount(price.digits, groups, price.times);
    const saysMore =
      price.isRange || (price.end - price.start < cell.length - 1 && /\d/.test(cell));
    return amount <= LIMITS.price ? { amount, currency, saysMore } : undefined;
  };
}
