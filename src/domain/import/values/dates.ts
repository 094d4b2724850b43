import { addDays, formatDay, isDay } from '../../dates';
import { memoize } from '../../memoize';
import { fold, toAsciiDigits } from '../../text';
import type { Day } from '../../types';
import type { Ask } from '../types';

const YEAR_FIRST = /^(\d{4})[-/.年]\s?(\d\d?)[-/.月]\s?(\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.])\s?(\d\d?)\2\s?(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_MONTH =
  /\b(\d\d?)(?:st|nd|rd|th|er|\.| de)?[ -]([a-z]{3,})\.?(?: de|,)?[ -](\d{4}|\d\d)\b/;
const MONTH_THEN_DAY = /\b([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})\b/;
/** A spreadsheet's count of days, which shows where a cell has lost its format. */
const SERIAL = /^[345]\d{4}(\.\d+)?$/;
export const SERIAL_ZERO = '1899-12-30';
/** How months begin in English, German, French, Spanish, Italian and Portuguese. */
const MONTHS =
  'jan|ene|gen feb|fev mar apr|avr|abr may|mai|mag jun|juin|giu jul|juil|lug aug|aou|ago sep|set oct|okt|ott|out nov dec|dez|dic'
    .split(' ')
    .map((starts) => new RegExp(`^(${starts})`));
const LONGEST_DATE = 50;
const MONTHS_IN_YEAR = 12;

function dayFrom(year = '', month: string | number = '', day = ''): Day | undefined {
  const text = [year.padStart(4, '20'), `${month}`.padStart(2, '0'), day.padStart(2, '0')].join(
    '-'
  );
  return isDay(text) ? text : undefined;
}

const monthNamed = (name = ''): number => MONTHS.findIndex((month) => month.test(name)) + 1;

/** The days that a cell can mean: two for 01/03/2026, the one with the day first leading. */
export function daysMeantBy(cell: string): Day[] {
  if (cell.length > LONGEST_DATE) return [];
  const text = fold(toAsciiDigits(cell));
  const some = (...days: (Day | undefined)[]): Day[] =>
    [...new Set(days)].filter((day) => day !== undefined);
  let parts = YEAR_FIRST.exec(text);
  if (parts) return some(dayFrom(parts[1], parts[2], parts[3]));
  if ((parts = YEAR_LAST.exec(text))) {
    const [, first, mark, second, year] = parts;
    const dayFirst = dayFrom(year, second, first);
    // Those who write dots put the day first.
    return dayFirst && mark === '.' ? [dayFirst] : some(dayFirst, dayFrom(year, first, second));
  }
  if ((parts = DAY_THEN_MONTH.exec(text)))
    return some(dayFrom(parts[3], monthNamed(parts[2]), parts[1]));
  if ((parts = MONTH_THEN_DAY.exec(text)))
    return some(dayFrom(parts[3], monthNamed(parts[1]), parts[2]));
  return [];
}

/** Reads each date of a table by the rest: one 13/02/2026 shows that all put the day first. */
export function dateReaderFor(
  cells: string[],
  locale: string,
  ask: Ask
): (cell: string) => Day | undefined {
  const meant = memoize(daysMeantBy);
  const orderOf = memoize((): string | undefined => {
    const orders = new Set<string>();
    for (const cell of new Set(cells)) {
      const [, first = 0, , second = 0] = YEAR_LAST.exec(cell) ?? [];
      if (+first > MONTHS_IN_YEAR) orders.add('day');
      if (+second > MONTHS_IN_YEAR) orders.add('month');
    }
    return orders.size === 1 ? [...orders][0] : undefined;
  });

  return (cell) => {
    const [dayFirst, monthFirst] = meant(cell);
    if (dayFirst === undefined)
      return SERIAL.test(cell) ? addDays(SERIAL_ZERO, parseInt(cell)) : undefined;
    if (monthFirst === undefined) return dayFirst;
    const order =
      orderOf(null) ??
      ask('date order', () => {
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
