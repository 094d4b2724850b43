import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListPicker } from '@/components/lists/ListPicker';
import { Choices } from '@/components/ui/Choices';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { ErrorText } from '@/components/ui/Field';
import { Row, RowGroup } from '@/components/ui/Rows';
import { withField } from '@/domain/import/columnFields';
import { hasUnsignedAmount } from '@/domain/import/listCurrency';
import { useLists } from '@/hooks/library/useLibrary';
import { findListByName } from '@/domain/library/lists';
import type { ImportTarget } from '@/stores/actions/importActions';
import { usePastedListStore } from '@/stores/screen/pastedListStore';
import { ColumnsSheet } from './ColumnsSheet';
import { Question } from './Question';
import { describeColumns } from './shownColumns';
import type { ImportPreview } from './useImportPreview';
import type { ReadAs } from './useReadAs';

const LISTS_NAMED = 3;
const TEXT_FORMS = { note: 'Note', table: 'Table' };

/** Where the wishes go and how the text was read, each a tap from being changed. */
export function PreviewSettings(props: {
  preview: ImportPreview;
  readAs: ReadAs;
  target: ImportTarget;
}): ReactElement {
  const { preview, readAs, target } = props;
  const { tables, currency, rows, choose, setColumns } = preview;
  const lists = useLists();
  const [sheet, setSheet] = useState<string | null>(null);
  const close = (): void => setSheet(null);
  const listNames = useMemo(
    () => [...new Set(rows.filter((row) => row.list || !row.reason).map(({ list }) => list))],
    [rows]
  );
  const needsCurrency = useMemo(() => rows.some(hasUnsignedAmount), [rows]);
  const usesOwnLists = listNames.some((name) => name !== null);
  const described = (usesOwnLists ? listNames : [null])
    .map((name) => name ?? target.name)
    .map((name) => findListByName(lists, name)?.name ?? `${name} (new)`);

  const chooseList = (listId: string): void => {
    usePastedListStore.setState({ listId });
    if (!usesOwnLists) return;
    choose({ oneList: true });
    tables.forEach((table, at) => setColumns(at, withField(table, 'list')));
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
        {readAs.form && (
          <Row
            label="Read as"
            trailing={
              <View style={styles.switch}>
                <Choices
                  hideLabel
                  label="Read as"
                  values={['note', 'table']}
                  names={TEXT_FORMS}
                  value={readAs.form}
                  onChange={readAs.setForm}
                />
              </View>
            }
          />
        )}
        {tables.some(({ kind }) => kind !== 'note') && (
          <Row
            label="Columns"
            hint={describeColumns(preview)}
            value=""
            onPress={() => setSheet('columns')}
          />
        )}
        {needsCurrency && (
          <Row
            label="Currency"
            hint="For prices with no sign"
            value={currency}
            onPress={() => setSheet('currency')}
          />
        )}
      </RowGroup>
      <ErrorText>{readAs.failure}</ErrorText>
      {preview.questions.map((question) => (
        <Question key={question.id} question={question} preview={preview} />
      ))}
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
          value={currency}
          onChoose={(chosen) => choose({ currency: chosen, currencyIsChosen: true })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ switch: { flex: 1 } });
