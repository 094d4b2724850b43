import { useMemo, useState, type ReactElement } from 'react';
import { ListPicker } from '@/components/lists/ListPicker';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { Row, RowGroup } from '@/components/ui/Rows';
import type { ReadWish } from '@/domain/import/types';
import type { Wishlist } from '@/domain/types';
import type { ImportPreview } from '@/hooks/useImportPreview';
import { useLists } from '@/hooks/useLibrary';
import { listNamed } from '@/domain/lists';
import type { Target } from '@/stores/actions/importActions';
import { usePastedListStore } from '@/stores/screen/pastedListStore';
import { ColumnsSheet, describeColumns } from './ColumnsSheet';
import { Questions } from './Questions';
import { SkippedSheet } from './SkippedSheet';

const LISTS_NAMED = 3;

/** "Birthday", or "Books (new), Games". */
function describeLists(
  names: (string | null)[],
  target: Target,
  lists: readonly Wishlist[]
): string {
  const all = [
    ...new Set(names.length > 0 ? names.map((name) => name ?? target.name) : [target.name]),
  ];
  if (all.length > LISTS_NAMED) return `${all.length} lists, as in the file`;
  return all.map((name) => listNamed(lists, name)?.name ?? `${name} (new)`).join(', ');
}

const hasBarePrice = ({ fields }: ReadWish): boolean =>
  fields.price !== null && fields.currency === null;

/** Where the wishes go and how the text was read, each a tap from being changed. */
export function PreviewSettings({
  preview,
  target,
}: {
  preview: ImportPreview;
  target: Target;
}): ReactElement {
  const { source, choices, outcome, choose, setFields } = preview;
  const lists = useLists();
  const [sheet, setSheet] = useState<'list' | 'columns' | 'currency' | 'skipped' | null>(null);
  const close = (): void => setSheet(null);
  const listNames = useMemo(() => [...new Set(outcome?.wishes.map(({ list }) => list))], [outcome]);
  const needsCurrency = useMemo(() => outcome?.wishes.some(hasBarePrice), [outcome]);
  const usesOwnLists = listNames.some((name) => name !== null);
  const skipped = outcome?.skipped ?? [];

  const chooseList = (listId: string): void => {
    usePastedListStore.setState({ listId });
    if (usesOwnLists) setFields((field) => (field === 'list' ? 'extra' : field));
  };

  return (
    <>
      <RowGroup>
        <Row
          label="List"
          value={describeLists(listNames, target, lists)}
          onPress={() => setSheet('list')}
        />
        {source.tables.some(({ kind }) => kind !== 'lines') && (
          <Row
            label="Columns"
            hint={describeColumns(source)}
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
        {skipped.length > 0 && (
          <Row
            label="Left out"
            value={`${skipped.length.toLocaleString(choices.locale)} ${skipped.length === 1 ? 'row' : 'rows'}`}
            onPress={() => setSheet('skipped')}
          />
        )}
      </RowGroup>
      <Questions preview={preview} />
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
      {sheet === 'skipped' && <SkippedSheet skipped={skipped} onClose={close} />}
    </>
  );
}
