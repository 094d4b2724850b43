// What the editor, the importer and the page reader share in reading an amount. Each of them decides
// for itself what a lone separator means, and what becomes of a third decimal.
import { toAsciiDigits } from '../text/text';

/** An amount's digits on either side of its decimal mark. `whole` keeps its grouping marks. */
export interface AmountParts {
  whole: string;
  fraction: string;
}

const BEYOND_ASCII = /[^ -~]/;
const DIRECTION_MARKS = /[\u200b-\u200f\u061c\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Small and full-width forms only: to normalise all of the text would make "10²" into 102.
const WIDE_FORM = /[\ufe50-\ufe6b\uff01-\uff5e\uff61\uff64\uffe0-\uffe6]/g;
const READS_TWO_WAYS = /^[1-9]\d{0,2}([.,])\d{3}$/;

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
  if (/[.,]/.test(whole) && !/[.,' ]\d{3}$/.test(whole)) return NaN;
  const units = whole.replace(/[.,' ]/g, '');
  return Number(`0${units}.${fraction}`);
}
