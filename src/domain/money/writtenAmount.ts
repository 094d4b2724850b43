// Reads amounts as shops' pages, people's lists and the price field write them. A caller only says
// what a lone mark means where the currency leaves that open, by its own clues.
import { hasMinorUnits, hasThreeDecimals } from './currencies';
import { toAsciiDigits } from '../text/text';

/** An amount's digits on either side of its decimal mark. `whole` keeps its grouping marks. */
export interface AmountParts {
  whole: string;
  fraction: string;
}

/** A number in a text. */
export interface WrittenNumber {
  /** With its marks. "24€95" gives "24,95", "-,79" gives "0,79", and "89.-" gives "89". */
  digits: string;
  /** The currency sign that stands in place of the decimal mark, as in "24€95". Mostly empty. */
  innerSign: string;
  start: number;
  end: number;
}

const BEYOND_ASCII = /[^ -~]/;
const DIRECTION_MARKS = /[\u200b-\u200f\u061c\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Small and full-width forms only: to normalise all of the text would make "10²" into 102.
const WIDE_FORM = /[\ufe50-\ufe6b\uff01-\uff5e\uff61\uff64\uffe0-\uffe6]/g;
const READS_TWO_WAYS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DIGITS = /\d+(?:[.,]\d+|'\d{3}(?!\d))*|(?:[-–][.,]|(?<![A-Za-zА-я.])\.)\d\d?(?![.,]?\d)/g;
const SPACED_THOUSANDS = /\d{1,3}(?: \d{3}(?!\d))+(?:[.,]\d+)?/y;
const CENTS_AFTER_SIGN = /^([€$])(\d\d)(?![.,]?\d)/;
const DASH_FOR_CENTS = /^(?:[.,:][-–—]{1,2}(?!\d)|\/-)/;
const GROUPING_MARKS = /[.,' ]/g;
const LETTERS_AT_END = /[A-Za-z]*$/;
/** ISO 4217 gives these minor units, which no shop charges. */
const CENTS_UNUSED = ['ARS', 'COP', 'HUF', 'IDR', 'IQD'];

/**
 * The text with the digits 0 to 9, and one kind of dot, comma, apostrophe and space. Direction marks
 * go, and every other character keeps its place.
 */
export function inPlainCharacters(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text;
  return toAsciiDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(WIDE_FORM, (form) => form.normalize('NFKC'))
    .replace(/[’‘ʼ´٬]/g, "'")
    .replace(/、/g, ',')
    .replace(/[٫。]/g, '.')
    .replace(/\s/g, ' ');
}

function numberAt(text: string, start: number, digits: string): WrittenNumber {
  const end = start + digits.length;
  const after = text.slice(end, end + 5);
  const [withCents = '', innerSign = '', cents] = CENTS_AFTER_SIGN.exec(after) ?? [];
  // "$20$30", "9.99$12" and "PS5$99" each hold two numbers.
  if (cents && !/[€$A-Za-z]/.test(text.charAt(start - 1)) && !/[.,]\d\d?$/.test(digits)) {
    const mark = digits.includes(',') ? '.' : ',';
    return { digits: digits + mark + cents, innerSign, start, end: end + withCents.length };
  }
  return {
    digits: digits.replace(/^[-–]/, '0'),
    innerSign: '',
    start,
    end: end + (DASH_FOR_CENTS.exec(after)?.[0].length ?? 0),
  };
}

/**
 * The numbers in a text of plain characters. After letters, a space groups thousands only if
 * `isSign` accepts them: "CHF1 299" is one number, and "S24 799" is two.
 */
export function findNumbers(text: string, isSign: (letters: string) => boolean): WrittenNumber[] {
  const numbers: WrittenNumber[] = [];
  for (let from = 0; ;) {
    DIGITS.lastIndex = from;
    const match = DIGITS.exec(text);
    if (!match) return numbers;
    const start = (SPACED_THOUSANDS.lastIndex = match.index);
    const spaced = SPACED_THOUSANDS.exec(text)?.[0];
    const letters = spaced && LETTERS_AT_END.exec(text.slice(Math.max(0, start - 8), start))?.[0];
    const number = numberAt(
      text,
      start,
      spaced && (!letters || isSign(letters)) ? spaced : match[0]
    );
    numbers.push(number);
    from = number.end;
  }
}

/** Whether a lone mark groups thousands, where the currency tells: "8,400" yen, "12,500" dinars. */
export function groupsInCurrency(currency: string): boolean | undefined {
  if (!hasMinorUnits(currency) || CENTS_UNUSED.includes(currency)) return true;
  return hasThreeDecimals(currency) ? false : undefined;
}

/** The lone dot or comma of "1.299", which may be a decimal mark or group thousands. */
export function ambiguousMarkIn(digits: string): string | undefined {
  return READS_TWO_WAYS.exec(digits)?.[1];
}

/** Splits plain digits at their decimal mark. `groups` is asked only about an ambiguous mark. */
export function splitAmount(digits: string, groups: (mark: string) => boolean): AmountParts {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const mark = digits.charAt(at);
  const isGrouping =
    at < 0 || digits.indexOf(mark) !== at || (READS_TWO_WAYS.test(digits) && groups(mark));
  return isGrouping
    ? { whole: digits, fraction: '' }
    : { whole: digits.slice(0, at), fraction: digits.slice(at + 1) };
}

/** The number that the parts spell, or NaN where the marks group no thousands, as in "1.2.3". */
export function numberFrom({ whole, fraction }: AmountParts): number {
  const units = whole.replace(GROUPING_MARKS, '');
  if (units !== whole && /[.,]/.test(whole) && !/[.,' ]\d{3}$/.test(whole)) return NaN;
  return Number(`0${units}.${fraction}`);
}

/** Rounds half up as on paper. In binary, 1.005 × 100 falls just short of 100.5. */
export function roundToCents(value: number): number {
  return Math.round(Number((value * 100).toPrecision(15))) / 100;
}

/** The amount that the digits spell, to two decimals. `times` is 1,000 for "2k". */
export function parseAmount(
  digits: string,
  groups: (mark: string) => boolean = () => true,
  times = 1
): number {
  const parts = splitAmount(digits, groups);
  const amount = numberFrom(parts);
  return times === 1 && parts.fraction.length <= 2 ? amount : roundToCents(amount * times);
}
