import { FIELD_NAMES } from '@/domain/import/columnFields';
import type { ColumnField } from '@/domain/import/types';
import { wordColumnId, type ColumnValue } from '@/domain/import/valueMeanings';
import { tidyWithin } from '@/domain/import/values/cells';
import type { ImportPreview } from './useImportPreview';

export interface ShownColumn {
  table: number;
  at: number;
  field: ColumnField;
  title: string;
  hint?: string;
  /** The distinct values of a status or priority column. */
  values: ColumnValue[];
}

export const MAIN_FIELDS: ColumnField[] = ['name', 'price', 'lineTotal', 'url', 'quantity'];

const ROWS_FOR_EXAMPLE = 200;
const MOST_VALUES = 12;
const SHORT = 40;

export const shorten = (text = ''): string => tidyWithin(text.slice(0, 4 * SHORT), SHORT) ?? '';

/** The columns of a preview's tables, without the empty ones. */
export function listColumns({ tables, columnValues }: ImportPreview): ShownColumn[] {
  return tables.flatMap(({ kind, columns, rows }, table) =>
    (kind === 'note' ? [] : columns).flatMap(({ heading, field }, at) => {
      const filled = rows
        .slice(0, ROWS_FOR_EXAMPLE)
        .find(({ cells }) => cells[at]?.trim() && cells[at] !== heading);
      const example = shorten(filled?.cells[at]);
      if (!heading && !example) return [];
      const all = [...(columnValues.get(wordColumnId(field, { at, heading }))?.values() ?? [])];
      const hint =
        all.length > MOST_VALUES
          ? `The first ${MOST_VALUES} of its ${all.length} values`
          : (all.length === 0 && example) || undefined;
      const title = shorten(heading) || `Column ${at + 1}`;
      return { table, at, field, title, hint, values: all.slice(0, MOST_VALUES) };
    })
  );
}

/** "Artikel as Name, Preis as Price, Link", or else the first value that was not understood. */
export function describeColumns(preview: ImportPreview): string {
  const columns = listColumns(preview);
  const main = columns
    .filter(({ field }) => MAIN_FIELDS.includes(field))
    .map(({ title, field }) => [...new Set([title, FIELD_NAMES[field]])].join(' as '));
  const unknown = columns
    .flatMap(({ values }) => values)
    .find(({ id, meaning }) => meaning === null && !(id in (preview.choices.meanings ?? {})));
  return unknown ? `What does “${shorten(unknown.text)}” mean?` : [...new Set(main)].join(', ');
}
