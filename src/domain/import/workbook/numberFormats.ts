// Turns a number cell into text that the rest of the importer can read in only one way.
import * as numfmt from 'numfmt';
import { addDays } from '../../dates/dates';
import { ambiguousMarkIn } from '../../money/writtenAmount';
import type { Day } from '../../types';
import { memoize } from '../../utils/memoize';
import type { Steps } from '../../utils/steps';
import { currenciesNamedBy } from '../values/writtenPrice';
import { getLocaleCurrency } from './localeCurrencies';
import { decodeAttribute, forEachElement } from './parts';

type Formatter = (value: number) => string;

const LAST_BUILT_IN_ID = 58;
const MAX_PATTERN_LENGTH = 255;
/** The serial number of 31 December 9999. */
const LAST_DAY = 2_958_465;
const DIGIT_TOKENS = new Set<numfmt.Token['type']>(['GENERAL', 'HASH', 'QMARK', 'TEXT', 'ZERO']);
const LITERAL_TOKENS = new Set<numfmt.Token['type']>([
  'CHAR',
  'CURRENCY',
  'ESCAPED',
  'SPACE',
  'STRING',
]);
/** A format such as 00000, which keeps the leading zeros of an article number. */
const ZERO_PADDED = /^000[0\\ -]*$/;

/** Never rounded to what the format shows. 1.299 becomes "1.2990", which cannot mean 1,299. */
const formatPlain: Formatter = (value) => {
  const digits = String(Number(value.toPrecision(15)));
  return ambiguousMarkIn(digits) ? `${digits}0` : digits;
};

/** Reads the inside of `[$kr.-406]`. The locale settles a sign that several currencies share. */
function readLocaleSign(code: string): string {
  const [, sign = '', locale = ''] = /^([^-]*)-?(.*)/.exec(code) ?? [];
  const currency = getLocaleCurrency(locale);
  return currency && currenciesNamedBy(sign).includes(currency) ? currency : sign;
}

/** The sign or the words that the tokens show beside a number. Bare punctuation is dropped. */
function joinLiterals(tokens: numfmt.Token[]): string {
  const pieces = tokens.map(({ type, value }) => {
    if (type === 'LOCALE') return readLocaleSign(value);
    return LITERAL_TOKENS.has(type) ? value : '';
  });
  const text = pieces.join('').replace(/^[\s.,\-–]+/, '');
  return /[\p{L}\p{Sc}]/u.test(text) ? text : '';
}

function createFormatter(pattern: string, dayZero: Day): Formatter {
  if (!numfmt.isValidFormat(pattern)) return formatPlain;
  const formatAsShown: Formatter = (value) =>
    numfmt.format(pattern, value, { throws: false }).trim() || formatPlain(value);

  const { day, year } = numfmt.getFormatDateInfo(pattern);
  if (day || year) {
    return (value) =>
      value > 0 && value < LAST_DAY ? addDays(dayZero, Math.floor(value)) : formatPlain(value);
  }

  // The first section of a pattern is the one for positive numbers.
  const tokens = numfmt.tokenize(pattern);
  const sectionEnd = tokens.findIndex(({ type }) => type === 'BREAK');
  const section = sectionEnd < 0 ? tokens : tokens.slice(0, sectionEnd);
  const isDigit = section.map(({ type }) => DIGIT_TOKENS.has(type));
  const { isDate: isTime, isPercent } = numfmt.getFormatInfo(pattern);
  if (isTime || isPercent || ZERO_PADDED.test(pattern) || !isDigit.includes(true)) {
    return formatAsShown;
  }

  const before = joinLiterals(section.slice(0, isDigit.indexOf(true)));
  const after = joinLiterals(section.slice(isDigit.lastIndexOf(true) + 1));
  const sign = `${before.trim()} ${after}`.trim();
  return currenciesNamedBy(sign).length > 0
    ? (value) => `${formatPlain(value)} ${sign}`
    : (value) => `${before}${formatPlain(value)} ${after}`.trim();
}

/** Reads the styles part, and gives a function that formats a number by its cell's style index. */
export function* readNumberFormats(
  styles: Uint8Array | undefined,
  dayZero: Day
): Steps<(value: number, style: number) => string> {
  const patterns = new Map<number, string>();
  const formatIds: number[] = [];
  yield* forEachElement(styles, ({ attributes: { numFmtId = 0, formatCode }, parent }) => {
    if (parent?.tag === 'numFmts') patterns.set(+numFmtId, decodeAttribute(formatCode));
    if (parent?.tag === 'cellXfs') formatIds.push(+numFmtId);
  });

  const getFormatter = memoize((id: number): Formatter => {
    const custom = patterns.get(id);
    if (custom) return createFormatter(custom.slice(0, MAX_PATTERN_LENGTH), dayZero);
    if (id === 0 || id > LAST_BUILT_IN_ID) return formatPlain;
    // A built-in format shows the currency of whichever computer opens the file.
    const builtIn = numfmt.getFormatFromId(id, 'en-US');
    return builtIn.includes('$') ? formatPlain : createFormatter(builtIn, dayZero);
  });
  return (value, style) => getFormatter(formatIds[style] ?? 0)(value);
}
