import { useState, type ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import { EXPORT_COLUMNS, EXPORT_HEADINGS } from '@/domain/export/columns';
import type { ColumnField, ListColumn, ListTable } from '@/domain/import/types';
import { tidyWithin } from '@/domain/import/values/cells';
import type { ImportPreview } from './useImportPreview';

const FIELD_NAMES: Record<ColumnField, string> = {
  ...EXPORT_HEADINGS,
  extra: 'No field',
  skip: 'Left out',
};
const MAIN: ColumnField[] = ['name', 'price', 'url', 'quantity'];
const CHOICES = [...new Set([...MAIN, 'notes', 'extra', 'skip', ...EXPORT_COLUMNS])].filter(
  (field) => field !== 'updatedAt' && field !== 'source'
) as ColumnField[];
const SHARED: ColumnField[] = ['url', 'notes', 'status', 'extra', 'skip'];
const KEEP_EXTRAS = 'Put columns with no field in the notes';
const ROWS_FOR_EXAMPLE = 200;
const SHORT = 40;

const shortened = (text = ''): string => tidyWithin(text.slice(0, 4 * SHORT), SHORT) ?? '';

function listColumns(tables: ListTable[]) {
  return tables.flatMap(({ kind, columns, rows }, table) =>
    (kind === 'note' ? [] : columns).flatMap(({ heading, field }, column) => {
      const filled = rows.slice(0, ROWS_FOR_EXAMPLE).find(({ cells }) => cells[column]?.trim());
      const title = shortened(heading) || `Column ${column + 1}`;
      const example = shortened(filled?.cells[column]);
      return heading || example ? { table, column, field, title, example } : [];
    })
  );
}

/** "Artikel as Name, Preis as Price, Link". */
export function describeColumns(tables: ListTable[]): string {
  const described = listColumns(tables)
    .filter(({ field }) => MAIN.includes(field))
    .map(({ title, field }) => [...new Set([title, FIELD_NAMES[field]])].join(' as '));
  return [...new Set(described)].join(', ');
}

/** Gives the field to the column at `to`, or to none. The one that had it is left with no field. */
export function withField(table: ListTable, chosen: ColumnField, to?: number): ListTable {
  const columns = table.columns.map(({ heading, field }, at): ListColumn => {
    const loses = field === chosen && !SHARED.includes(field);
    return { heading, field: at === to ? chosen : loses ? 'extra' : field };
  });
  return { ...table, columns };
}

export function ColumnsSheet(props: { preview: ImportPreview; onClose: () => void }): ReactElement {
  const { preview, onClose } = props;
  const { tables, choices, choose, setTables } = preview;
  const columns = listColumns(tables);
  const [open, setOpen] = useState<(typeof columns)[number] | null>(null);

  if (open) {
    const pick = (chosen: ColumnField): void => {
      setOpen(null);
      setTables(
        tables.map((table, at) =>
          at === open.table ? withField(table, chosen, open.column) : table
        )
      );
    };
    return (
      <Sheet key="field" title={`Read “${open.title}” as`} onClose={() => setOpen(null)}>
        <RowGroup>
          {CHOICES.map((field) => (
            <Row
              key={field}
              label={FIELD_NAMES[field]}
              chosen={field === open.field}
              onPress={() => pick(field)}
            />
          ))}
        </RowGroup>
      </Sheet>
    );
  }
  const keepExtras = (
    <TickRow
      label={KEEP_EXTRAS}
      ticked={choices.keepExtras}
      onToggle={() => choose({ keepExtras: !choices.keepExtras })}
    >
      <Text>{KEEP_EXTRAS}</Text>
    </TickRow>
  );
  return (
    <Sheet title="Columns" onClose={onClose}>
      <RowGroup>
        {columns.map((each) => (
          <Row
            key={`${each.table} ${each.column}`}
            label={each.title}
            hint={each.example}
            value={FIELD_NAMES[each.field]}
            onPress={() => setOpen(each)}
          />
        ))}
      </RowGroup>
      {columns.some(({ field }) => field === 'extra') && keepExtras}
    </Sheet>
  );
}
