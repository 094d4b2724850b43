import { useState, type ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import { EXPORT_COLUMNS } from '@/domain/export/columns';
import { FIELD_NAMES, withField } from '@/domain/import/columnFields';
import type { ColumnField, ListTable } from '@/domain/import/types';
import type { ColumnValue, Meaning } from '@/domain/import/valueMeanings';
import { PRIORITIES, STATUSES } from '@/domain/types';
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/wish/status';
import { Question } from './Question';
import { listColumns, MAIN_FIELDS, shorten, type ShownColumn } from './shownColumns';
import type { ImportPreview } from './useImportPreview';

const FIELDS = [
  ...new Set([...MAIN_FIELDS, 'status', 'priority', 'extra', 'skip', ...EXPORT_COLUMNS]),
].filter((field) => field !== 'updatedAt' && field !== 'source') as ColumnField[];
const KEEP_EXTRAS = 'Keep other columns in the notes';

interface OptionsProps<Value> {
  values: readonly Value[];
  value: Value;
  name: (value: Value) => string;
  onPick: (value: Value) => void;
}

function ReadAsOptions<Value>({ values, value, name, onPick }: OptionsProps<Value>): ReactElement {
  return (
    <RowGroup>
      {values.map((each) => (
        <Row
          key={String(each)}
          label={name(each)}
          chosen={each === value}
          onPress={() => onPick(each)}
        />
      ))}
    </RowGroup>
  );
}

/** Which field each column became, and what each value of a status or priority column means. */
export function ColumnsSheet(props: { preview: ImportPreview; onClose: () => void }): ReactElement {
  const { preview, onClose } = props;
  const { tables, choices, choose, setColumns } = preview;
  const { keepExtras, meanings = {} } = choices;
  const columns = listColumns(preview);
  const [open, setOpen] = useState<{ column: ShownColumn; value?: ColumnValue } | null>(null);

  const fieldName = (field: ColumnField): string =>
    FIELD_NAMES[field === 'extra' && !keepExtras ? 'skip' : field];
  const meaningName = (meaning: Meaning): string =>
    meaning === null ? fieldName('extra') : { ...STATUS_NAMES, ...PRIORITY_NAMES }[meaning];
  // The user's answer shows at once, before a long list has been read again.
  const currentMeaning = ({ id, meaning }: ColumnValue): Meaning =>
    id in meanings ? (meanings[id] ?? null) : meaning;

  if (open) {
    const { column, value } = open;
    const close = (): void => setOpen(null);
    return (
      <Sheet
        key="options"
        title={`Read “${value ? shorten(value.text) : column.title}” as`}
        onClose={close}
      >
        {value ? (
          <ReadAsOptions<Meaning>
            values={[...(column.field === 'status' ? STATUSES : PRIORITIES), null]}
            value={currentMeaning(value)}
            name={meaningName}
            onPick={(meaning) => {
              close();
              choose({ meanings: { ...meanings, [value.id]: meaning } });
            }}
          />
        ) : (
          <ReadAsOptions
            values={FIELDS}
            value={column.field}
            name={(field) => FIELD_NAMES[field]}
            onPick={(field) => {
              close();
              setColumns(
                column.table,
                withField(tables[column.table] as ListTable, field, column.at)
              );
            }}
          />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title="Columns" onClose={onClose}>
      <RowGroup>
        {columns.flatMap((column) => [
          <Row
            key={`${column.table} ${column.at}`}
            label={column.title}
            hint={column.hint}
            value={fieldName(column.field)}
            onPress={() => setOpen({ column })}
          />,
          ...column.values.map((value) => (
            <Row
              key={`${column.table} ${column.at} ${value.id}`}
              icon="return-down-forward"
              label={shorten(value.text)}
              value={meaningName(currentMeaning(value))}
              onPress={() => setOpen({ column, value })}
            />
          )),
        ])}
      </RowGroup>
      {preview.settledQuestions.map((question) => (
        <Question key={question.id} question={question} preview={preview} />
      ))}
      {(!keepExtras || columns.some(({ field }) => field === 'extra')) && (
        <TickRow
          label={KEEP_EXTRAS}
          ticked={keepExtras}
          onToggle={() => choose({ keepExtras: !keepExtras })}
        >
          <Text>{KEEP_EXTRAS}</Text>
        </TickRow>
      )}
    </Sheet>
  );
}
