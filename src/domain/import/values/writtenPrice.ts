import { memoize } from '../../utils/memoize';
import { readTypedAmount } from '../../money/typedAmount';
import { findNumbers, inPlainCharacters, type WrittenNumber } from '../../money/writtenAmount';
import { matchWholeHeading } from './headings';

/** A price as it stands in a text, before its column says what its marks mean. */
export interface WrittenPrice {
  digits: string;
  /** 1,000 for "$2k". */
  times: number;
  sign: string;
  /** What the sign can mean, the likeliest first. Empty with no sign. */
  currencies: readonly string[];
  /** The lower end stands for a range. */
  isRange: boolean;
  start: number;
  end: number;
  /** Set where a number beside it may be part of it, or its first digits part of a name. */
  doubt?: string;
}

const SYMBOLS = '$£¥֏؋৳฿៛\\u20a0-\\u20c0';
const LETTERS = 'A-Za-zÀ-žА-я\\u0590-\\u06ff\\u0e00-\\u0e7f';
const SIGN = `(?:[A-Z]{2,3} ?|[A-Za-z]{1,3})?[${SYMBOLS}](?: ?[A-Z]{2,3}\\b|[Ss])?|[円元원]|S/\\.?|[${LETTERS}]{1,8}\\.?`;
const SUFFIX = /^([kK]\b)?\+?/;
const RANGE_JOINT = new RegExp(`^(\\s?(?:[-–—~]|to|bis)\\s?)([${SYMBOLS}]?)$`);
const SIGN_BEFORE = new RegExp(`(?:^|[^${LETTERS}\\d])((?:${SIGN})\\s{0,4})$`);
const SIGN_AFTER = new RegExp(`\\s?(?:${SIGN})(?![${LETTERS}\\d])`, 'y');
const SIGN_REACH = 12;
const AROUND_SYMBOL = new RegExp(`^.*([${SYMBOLS}]\\s*)$|^(\\s?[${SYMBOLS}]).*$`);
/** Among other words, "AMD 5600", "6 ft" and "Type R 2" are no prices. These signs always are. */
const SURE_SIGN =
  /\p{Sc}|^(USD|EUR|GBP|CAD|AUD|NZD|CHF|SEK|NOK|DKK|PLN|CZK|HUF|RUB|UAH|INR|JPY|CNY|RMB|BRL|MXN|SGD|HKD|KRW|ZAR|euros?|dollars?|kr|zł|zl|kč|lei|руб|рублей|грн|лв|rs|rp|yen|円|元|원)\.?$/iu;
/** "Fr. 12.3." is a Friday, and "2 FR" a country. Francs are "Fr. 89", "Fr. 89.-" or "89.50 Fr.". */
const FRANCS = /^S?Fr\.? ?[\d']+(?:\.\d\d|\.[-–—]+)?(?![\d.:]| Uhr)|^[\d'.–—-]+ ?S?Fr\b/;
/** "49,-" is a price, but "3.- 5. Mai" is a span of days. */
const NO_CENTS = /^\d[\d.,' ]*[.,][-–—]{1,2}(?![-–—\p{L}]| ?\d)/u;
/** Signs that are a unit or part of a name more often than money, even between two dashes. */
const UNLIKELY = /^(ft|r|all|amd|bob|cup|gel|mad|mop|pen|php|sos|top|try)$/i;
/** What may stand beside a number with no sign, for it to be a price. */
const HEDGE = /^(?:[\s~≈<?*+]|\([^()]*\)|about|approx\.?|around|ca\.?|from|each|\/-|:-)*$/i;
const NUMBER_LABEL = /^(?:gr|sz|no|nr|vol|#)$/i;
/** What stands before a number of a name: a word, or the "42/" of "42/43". "ca." leads to a price. */
const INSIDE_NAME = /(?:\p{L}(?<!\b(?:ca|approx|env))(?:\.? |\.)|\d\/)$/iu;

/** What a sign, a code or a word such as "dollars" can mean. Empty for any other text. */
export const currenciesNamedBy = memoize((sign: string): readonly string[] => {
  const reading = readTypedAmount(`1 ${sign}`, 'en');
  return reading.ok && reading.amount === 1 ? reading.currencies : [];
});

/** The part of what stands beside a number that is a sign: all of "CA$", and the $ of "PS5 $". */
function signIn(beside = ''): string {
  const candidates = [beside, beside.replace(AROUND_SYMBOL, '$1$2')];
  return candidates.find((each) => currenciesNamedBy(each.trim()).length > 0) ?? '';
}

const wholePart = (digits: string): number => Number(digits.replace(/[.,]\d\d?$|\D/g, ''));

/** A number with the "k" of "2k" or the "+" of "50+". */
interface SuffixedNumber extends WrittenNumber {
  inThousands: boolean;
}

function findSuffixedNumbers(text: string): SuffixedNumber[] {
  return findNumbers(text, (letters) => SURE_SIGN.test(letters)).map((number) => {
    const { digits, innerSign, start, end } = number;
    const [suffix = '', k] = SUFFIX.exec(text.slice(end, end + 2)) ?? [];
    return { digits, innerSign, start, end: end + suffix.length, inThousands: k !== undefined };
  });
}

/** Whether two numbers are the ends of a range. "PS5 - $499" and "$20 - 2 colours" hold none. */
function isRange(
  text: string,
  low: SuffixedNumber,
  high: SuffixedNumber,
  signed: boolean
): boolean {
  const [, dash, symbol] = RANGE_JOINT.exec(text.slice(low.end, high.start)) ?? [];
  if (!dash) return false;
  const before = text.slice(Math.max(0, low.start - 2), low.start);
  const endsName = (dash.length > 1 ? /\p{L} ?$/u : /\p{L}$/u).test(before);
  const rises = high.inThousands || wholePart(high.digits) >= wholePart(low.digits);
  return rises && (signed || !(symbol || endsName));
}

/** Each number of the text, with the signs beside it. */
function amountsIn(text: string): WrittenPrice[] {
  const amounts: WrittenPrice[] = [];
  const numbers = findSuffixedNumbers(text);
  for (let number = numbers.shift(); number; number = numbers.shift()) {
    const { digits, innerSign, inThousands, start: at } = number;
    const before =
      at > 0 ? signIn(SIGN_BEFORE.exec(text.slice(Math.max(0, at - SIGN_REACH), at))?.[1]) : '';
    const [next] = numbers;
    const upper = next && isRange(text, number, next, before !== '') ? numbers.shift() : undefined;
    const { end } = upper ?? number;
    SIGN_AFTER.lastIndex = end;
    let after = end < text.length ? signIn(SIGN_AFTER.exec(text)?.[0]) : '';
    // In "Lamp 2 $40" the sign is the next number's, and in "$40 all" the word is no sign.
    const isNext =
      !before && after.startsWith(' ') && /^\s?\d/.test(text.slice(end + after.length));
    const both = `${before.trim()} ${after.trim()}`.trim();
    if (isNext || !currenciesNamedBy(both)[0]) after = '';
    const sign = innerSign || (after ? both : before.trim());
    amounts.push({
      digits,
      times: inThousands || (upper?.inThousands && digits.length < 3) ? 1000 : 1,
      sign,
      currencies: currenciesNamedBy(sign),
      isRange: upper !== undefined,
      start: at - before.length,
      end: end + after.length,
    });
  }
  return amounts;
}

/** Whether the text ends in a label whose value is a number, as "size:", "Gr." and "No." are. */
export function endsInNumberLabel(text: string): boolean {
  const label = /(\p{L}+|#)[.:]? ?$/u.exec(text.slice(-SIGN_REACH))?.[1] ?? '';
  const field = matchWholeHeading(label)?.field;
  return field === 'size' || field === 'quantity' || NUMBER_LABEL.test(label);
}

const mayBe = (digits: string, sign: string): string => `Its price may be ${digits} ${sign}`.trim();

/** In "Phone 15 999 €" the space may group thousands, or part the name's number from the price. */
function partFromName(price: WrittenPrice, first: string, before: string): WrittenPrice {
  const cut = first.length + 1;
  const short = { ...price, digits: price.digits.slice(cut), start: price.start + cut };
  const oftenThousands = !/^$|[$€£]/.test(price.sign);
  const isUsualAmount = oftenThousands || first.length === 1;
  const isLabelled = endsInNumberLabel(before);
  const standsApart = !isLabelled && !INSIDE_NAME.test(before.slice(-SIGN_REACH));
  if (standsApart && isUsualAmount) return price;
  if (isLabelled && !isUsualAmount) return short;
  return standsApart || first === '1' || (oftenThousands && !isLabelled)
    ? { ...price, doubt: mayBe(short.digits, price.sign) }
    : { ...short, doubt: mayBe(price.digits, price.sign) };
}

/** The first price with a sign among other words, or else with a dash for its cents: "49,-". */
export function priceAmongWords(written: string): WrittenPrice | undefined {
  // Direction marks would be dropped, and the price's place shifted.
  const text = inPlainCharacters(written.replace(/[\u061c\u200b-\u200f\u202a-\u206f\ufeff]/g, ' '));
  const amounts = amountsIn(text);
  const signed = amounts.find((each) => {
    const standsApart =
      /(^|[-–—:(,|])\s*$/.test(text.slice(Math.max(0, each.start - 3), each.start)) &&
      /^\s*($|[-–—),|])/.test(text.slice(each.end, each.end + 3));
    return (
      SURE_SIGN.test(each.sign) ||
      FRANCS.test(text.slice(each.start, each.end + 4)) ||
      (each.sign && standsApart && !UNLIKELY.test(each.sign))
    );
  });
  const price =
    signed ?? amounts.find(({ start, end }) => NO_CENTS.test(text.slice(start, end + 2)));
  if (!price) return undefined;
  const [before, rest] = [text.slice(0, price.start), text.slice(price.start)];
  const units = /^\d\d\b/.test(rest) && /\b(\d+) *, *$/.exec(before.slice(-SIGN_REACH));
  if (units && !endsInNumberLabel(before.slice(0, -units[0].length)))
    return { ...price, doubt: mayBe(`${units[1]},${price.digits}`, price.sign) };
  const stray = /^ *, *(\d+) *(?:,(?!\d)|$)/.exec(text.slice(price.end))?.[1];
  if (stray) price.doubt = `The ${stray} after its price may be a quantity, or part of the price`;
  const first = /^\d{1,3}(?= \d{3})/.exec(rest)?.[0];
  return first && /\p{L}/u.test(before) ? partFromName(price, first, before) : price;
}

const LONGEST_PRICE_CELL = 200;
const EXPONENT = /^\d(\.\d+)?E[+-]\d\d?$/i;
const PLAIN_PRICE = /^([$€£])?(\d+(?:[.,]\d+)?)(?: ?([$€£]))?$/;

/** The price in a cell that is meant to hold one. */
export function priceInCell(cell: string): WrittenPrice | undefined {
  if (cell.length > LONGEST_PRICE_CELL) return undefined;
  // Most cells are this plain, and a long list has thousands.
  const [, signBefore, digits, signAfter] =
    PLAIN_PRICE.exec(EXPONENT.test(cell) ? Number(cell).toFixed(2) : cell) ?? [];
  if (digits && !(signBefore && signAfter)) {
    const sign = signBefore ?? signAfter ?? '';
    const currencies = currenciesNamedBy(sign);
    return { digits, times: 1, sign, currencies, isRange: false, start: 0, end: cell.length };
  }
  const text = /^free$/i.test(cell)
    ? '0'
    : inPlainCharacters(cell).replace(/^(\D*\d+), (?=\d\d\D*$)/, '$1,');
  const amounts = amountsIn(text);
  const price = amounts.find(({ sign }) => sign !== '') ?? amounts[0];
  if (!price || (price.start === 0 && price.end === text.length)) return price;
  const [before, after] = [text.slice(0, price.start), text.slice(price.end)];
  if (/^[-−]\s*$/.test(before)) return undefined;
  return price.sign !== '' || HEDGE.test(before + after) ? price : undefined;
}
