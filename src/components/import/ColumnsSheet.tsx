import { useState, type ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import { cutAtWord } from '@/domain/cutAtWord';
import { EXPORT_HEADINGS } from '@/domain/export/columns';
import { isShared } from '@/domain/import/sheets/columns';
import type { Field, Source } from '@/domain/import/types';
import { tidyName } from '@/domain/text';
import type { ImportPreview } from '@/hooks/useImportPreview';

const FIELD_NAMES: Record<Field, string> = {
  ...EXPORT_HEADINGS,
  extra: 'No field',
  skip: 'Left out',
};
const CHOICES: Field[] = [
  'name',
  'price',
  'url',
  'notes',
  'extra',
  'skip',
  'brand',
  'size',
  'color',
  'category',
  'list',
  'status',
  'priority',
  'currency',
  'priceComfort',
  'whyIWantIt',
  'targetDate',
  'decisionDate',
  'createdAt',
  'amountPaid',
  'purchasedAt',
];
const KEEP_EXTRAS = 'Put columns with no field in the notes';
const ROWS_FOR_EXAMPLE = 200;
const SHORT = 32;
const COLUMNS_NAMED = 5;

function shortened(text: string): string {
  const whole = tidyName(text.slice(0, 4 * SHORT));
  const short = cutAtWord(whole, SHORT);
  return short === whole ? whole : `${short}…`;
}

function columnsOf({ tables }: Source) {
  return tables.flatMap(({ kind, columns, rows }, table) =>
    (kind === 'lines' ? [] : columns).flatMap(({ heading, field }, column) => {
      const example = rows.slice(0, ROWS_FOR_EXAMPLE).find(({ cells }) => cells[column]?.trim())
        ?.cells[column];
      const title = shortened(heading) || `Column ${column + 1}`;
      return heading || example
        ? [{ table, column, field, title, example: example && shortened(example) }]
        : [];
    })
  );
}

/** "Artikel as Name, Preis as Price, Link". */
export function describeColumns(source: Source): string {
  const used = columnsOf(source)
    .filter(({ field }) => CHOICES.includes(field) && field !== 'extra' && field !== 'skip')
    .sort((a, b) => CHOICES.indexOf(a.field) - CHOICES.indexOf(b.field))
    .map(({ title, field }) =>
      title.toLowerCase() === FIELD_NAMES[field].toLowerCase()
        ? FIELD_NAMES[field]
        : `${title} as ${FIELD_NAMES[field]}`
    );
  const named = [...new Set(used)];
  const more = named.length - COLUMNS_NAMED;
  return named.slice(0, COLUMNS_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function ColumnsSheet({
  preview,
  onClose,
}: {
  preview: ImportPreview;
  onClose: () => void;
}): ReactElement {
  const { source, choices, choose, setFields } = preview;
  const columns = columnsOf(source);
  const [open, setOpen] = useState<(typeof columns)[number] | null>(null);

  if (open) {
    const pick = (chosen: Field): void => {
      setOpen(null);
      setFields((field, table, column) => {
        if (table !== open.table) return field;
        if (column === open.column) return chosen;
        return field === chosen && !isShared(field) ? 'extra' : field;
      });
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
