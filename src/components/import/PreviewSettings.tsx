import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { ListPicker } from '@/components/lists/ListPicker';
import { Choices } from '@/components/ui/Choices';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { Row, RowGroup } from '@/components/ui/Rows';
import type { ReadRow } from '@/domain/import/types';
import type { ImportPreview } from './useImportPreview';
import { useLists } from '@/hooks/library/useLibrary';
import { listNamed } from '@/domain/library/lists';
import type { ImportTarget } from '@/stores/actions/importActions';
import { usePastedListStore } from '@/stores/screen/pastedListStore';
import { ColumnsSheet, describeColumns, withField } from './ColumnsSheet';

const LISTS_NAMED = 3;
/** Only a currency's sign has more meanings. */
const MOST_CHIPS = 3;

const hasBarePrice = ({ fields }: ReadRow): boolean =>
  fields.price !== null && fields.currency === null;

/** Where the wishes go and how the text was read, each a tap from being changed. */
export function PreviewSettings(props: {
  preview: ImportPreview;
  target: ImportTarget;
}): ReactElement {
  const { preview, target } = props;
  const { tables, choices, rows, choose, setTables } = preview;
  const lists = useLists();
  const [sheet, setSheet] = useState<string | null>(null);
  const close = (): void => setSheet(null);
  const listNames = useMemo(
    () => [...new Set(rows.filter((row) => row.list || !row.reason).map(({ list }) => list))],
    [rows]
  );
  const needsCurrency = useMemo(() => rows.some(hasBarePrice), [rows]);
  const usesOwnLists = listNames.some((name) => name !== null);
  const described = (usesOwnLists ? listNames : [null])
    .map((name) => name ?? target.name)
    .map((name) => listNamed(lists, name)?.name ?? `${name} (new)`);

  const chooseList = (listId: string): void => {
    usePastedListStore.setState({ listId });
    if (usesOwnLists)
      setTables(tables.map((table) => ({ ...withField(table, 'list'), list: undefined })));
  };

  return (
    <>
      <RowGroup>
        <Row
          label="List"
          value={
            described.length > LISTS_NAMED
              ? `${described.length} lists, as in the file`
              : described.join(', ')
          }
          onPress={() => setSheet('list')}
        />
        {tables.some(({ kind }) => kind !== 'note') && (
          <Row
            label="Columns"
            hint={describeColumns(tables)}
            value=""
            onPress={() => setSheet('columns')}
          />
        )}
        {needsCurrency && (
          <Row
            label="Currency"
            hint="For prices with no sign"
            value={choices.currency}
            onPress={() => setSheet('currency')}
          />
        )}
      </RowGroup>
      {preview.questions.map(({ id, text, options, answer }) => {
        const value = choices.answers[id] ?? answer;
        const pick = (picked: string): void =>
          choose({ answers: { ...choices.answers, [id]: picked } });
        const names = Object.fromEntries(options.map((each) => [each.value, each.label]));
        return options.length <= MOST_CHIPS ? (
          <Choices
            key={id}
            label={text}
            values={Object.keys(names)}
            names={names}
            value={value}
            onChange={pick}
          />
        ) : (
          <Fragment key={id}>
            <RowGroup>
              <Row label={text} value={value} onPress={() => setSheet(id)} />
            </RowGroup>
            {sheet === id && (
              <CurrencySheet title={text} value={value} onChoose={pick} onClose={close} />
            )}
          </Fragment>
        );
      })}
      {sheet === 'list' && (
        <ListPicker
          title="Import to"
          value={usesOwnLists ? undefined : target.id}
          onChoose={chooseList}
          onClose={close}
        />
      )}
      {sheet === 'columns' && <ColumnsSheet preview={preview} onClose={close} />}
      {sheet === 'currency' && (
        <CurrencySheet
          title="Currency"
          value={choices.currency}
          onChoose={(currency) => choose({ currency })}
          onClose={close}
        />
      )}
    </>
  );
}
