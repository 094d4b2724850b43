import { readRows } from '@/domain/import/reading';
import { parseText } from '@/domain/import/source';
import type { ImportChoices, ParsedList } from '@/domain/import/types';
import { runSteps } from '@/domain/utils/steps';

export function readingOf({ tables }: ParsedList, choices: Partial<ImportChoices> = {}) {
  const usual = {
    locale: 'en-US',
    today: '2027-01-06',
    currency: 'USD',
    keepExtras: true,
    answers: {},
  };
  const reading = runSteps(readRows(tables, { ...usual, ...choices }));
  const rows = reading.rows.map((row) => ({
    ...row,
    remarks: row.remarks.map(({ text }) => text),
  }));
  const skipped = rows.flatMap(({ line, written: text, reason }) =>
    reason ? { line, text, reason } : []
  );
  return { ...reading, rows, wishes: rows.filter(({ reason }) => !reason), skipped };
}

export const read = (text: string, fileName = '', choices: Partial<ImportChoices> = {}) =>
  readingOf(runSteps(parseText(text, fileName)), choices);

export const readFields = (...given: Parameters<typeof read>) =>
  read(...given).wishes.map(({ fields }) => fields);

/** Each wish as "name | 12.5 EUR | link", without the parts that it lacks. */
export const briefs = (...given: Parameters<typeof read>): string[] =>
  readFields(...given).map(({ name, price, currency, url }) =>
    [name, price !== null && [price, currency].join(' ').trim(), url?.replace('https://', '')]
      .filter(Boolean)
      .join(' | ')
  );
