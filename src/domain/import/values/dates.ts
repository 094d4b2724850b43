import { addDays, formatDay, isDay } from '../../dates/dates';
import { memoize } from '../../utils/memoize';
import { fold, toAsciiDigits } from '../../text/text';
import type { Day } from '../../types';
import type { Ask } from '../types';

const [D, M, Y] = ['(?<day>\\d\\d?)', '(?<month>\\d\\d?)', '(?<year>\\d{4}|\\d\\d)(?!\\d)'];
const NAMED = '(?<month>[a-z]{3,})\\.?,?';
const DAY_FIRST = new RegExp(`^${D}[-/.] ?${M}[-/.] ?${Y}`);
/** Those who write dots put the day first. */
const MONTH_FIRST = new RegExp(`^${M}[-/]${D}[-/]${Y}`);
const FORMS = [
  DAY_FIRST,
  MONTH_FIRST,
  new RegExp(`^(?<year>\\d{4})[-/.年] ?${M}[-/.月] ?${D}(?!\\d)`),
  new RegExp(`\\b${D}(?:st|nd|rd|th|er|\\.| de)?[ -]${NAMED}(?: de)?[ -]${Y}`),
  new RegExp(`\\b${NAMED} ${D}(?:st|nd|rd|th)?,? (?<year>\\d{4})\\b`),
];
/** How months begin in English, German, Dutch, French, Spanish, Italian and Portuguese. */
const MONTHS = `jan|ene|gen feb|fev mar|maa|mrt apr|avr|abr may|mai|mag|mei jun|juin|giu
  jul|juil|lug aug|aou|ago sep|set oct|okt|ott|out nov dec|dez|dic`
  .split(/\s+/)
  .map((starts) => new RegExp(`^(?:${starts})`));
/** A spreadsheet's count of days, which shows where a cell has lost its format. */
const SERIAL = /^([345]\d)[.,'\s]?(\d{3})(?:[.,]\d+)?$/;
export const SERIAL_ZERO = '1899-12-30';
const LONGEST_DATE = 50;

/** The days that a cell can mean: two for 01/03/2026, the one with the day first leading. */
export function possibleDays(cell: string): Day[] {
  const text = cell.length > LONGEST_DATE ? '' : fold(toAsciiDigits(cell));
  const days = FORMS.map((form) => {
    const { year = '', month = '', day = '' } = form.exec(text)?.groups ?? {};
    const number = String(
      (month.length > 2 && MONTHS.findIndex((name) => name.test(month)) + 1) || month
    );
    return `${year.padStart(4, '20')}-${number.padStart(2, '0')}-${day.padStart(2, '0')}`;
  });
  return [...new Set(days)].filter(isDay);
}

function serialToDay(cell: string): Day | undefined {
  const digits = SERIAL.exec(cell)?.slice(1).join('');
  return digits && addDays(SERIAL_ZERO, Number(digits));
}

/** Reads each date of a table by the rest: one 13/02/2026 shows that all put the day first. */
export function createDateReader(
  cells: string[],
  locale: string,
  ask: Ask
): (cell: string) => Day | undefined {
  const meant = memoize(possibleDays);
  const isProven = memoize((form: RegExp) =>
    cells.some((cell) => Number(form.exec(cell)?.groups?.day) > MONTHS.length)
  );

  return (cell) => {
    const [dayFirst, monthFirst] = meant(cell);
    if (!dayFirst) return serialToDay(cell);
    if (!monthFirst) return dayFirst;
    if (isProven(DAY_FIRST) !== isProven(MONTH_FIRST))
      return isProven(DAY_FIRST) ? dayFirst : monthFirst;
    const order = ask('date order', () => {
      const options = [
        { value: 'day', label: formatDay(dayFirst, locale) },
        { value: 'month', label: formatDay(monthFirst, locale) },
      ];
      const monthLeads = /^\D/.test(formatDay(dayFirst, locale));
      return { text: `Which day is ${cell}?`, options: monthLeads ? options.reverse() : options };
    });
    return order === 'day' ? dayFirst : monthFirst;
  };
}
