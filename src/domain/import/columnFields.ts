import { EXPORT_HEADINGS } from '../export/columns';
import type { ColumnField, ListColumn, ListTable } from './types';

export const FIELD_NAMES: Record<ColumnField, string> = {
  ...EXPORT_HEADINGS,
  lineTotal: 'Price for all',
  extra: 'Goes to notes',
  skip: 'Left out',
};

/** Equal for tables of one sheet whose columns were guessed alike. */
export const tableId = ({ columns, list }: ListTable): string => JSON.stringify([columns, list]);

/** Several columns can feed each of these. */
const SHARED: ColumnField[] = ['url', 'notes', 'status', 'extra', 'skip'];

/** Gives the field to the column at `to`, or to none. The column that had it goes to the notes. */
export function withField(table: ListTable, chosen: ColumnField, to?: number): ListColumn[] {
  return table.columns.map(({ heading, field }, at) => {
    const loses = field === chosen && !SHARED.includes(field);
    return { heading, field: at === to ? chosen : loses ? 'extra' : field };
  });
}
