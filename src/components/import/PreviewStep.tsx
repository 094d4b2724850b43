import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { FootBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isWishRow } from '@/domain/import/duplicates';
import type { ParsedList, ReadRow } from '@/domain/import/types';
import { countWishes } from '@/domain/text/text';
import type { Wish } from '@/domain/types';
import { useLists } from '@/hooks/library/useLibrary';
import { useSingleRun } from '@/hooks/async/useSingleRun';
import { importWishes, newImportRun, takeImportBack } from '@/stores/actions/importActions';
import { offerUndo } from '@/stores/actions/undo';
import { endImportEdits } from '@/stores/screen/importEditsStore';
import { clearImportedText, usePastedListStore } from '@/stores/screen/pastedListStore';
import { column, row as inRow, spacing } from '@/theme';
import { CorrectionSheet } from './CorrectionSheet';
import { DetailsStep } from './DetailsStep';
import { PreviewRow } from './PreviewRow';
import { PreviewSettings } from './PreviewSettings';
import { TickedSum } from './TickedSum';
import { useImportPreview } from './useImportPreview';
import { useLeaveImport } from './useLeaveImport';
import { useReadAs } from './useReadAs';

interface Props {
  list: ParsedList;
  /** While there are any, the last step shows. The ticks and corrections are kept for an Undo. */
  imported: readonly Wish[] | null;
  onImported: (wishes: readonly Wish[] | null) => void;
}

export function PreviewStep({ list, imported, onImported }: Props): ReactElement {
  const readAs = useReadAs(list);
  const preview = useImportPreview(readAs.list);
  const upToDate = preview.upToDate && !readAs.switching;
  const { rows, currency, ticked, isTicked, setTicked } = preview;
  const { locale } = preview.choices;
  const listId = usePastedListStore((state) => state.listId);
  const target = useLists().find(({ id }) => id === listId) ?? { name: readAs.list.name };
  const { show, leaveMadeList } = useLeaveImport();
  const [storing, once] = useSingleRun();
  const [run] = useState(newImportRun);
  const [refused, setRefused] = useState(false);
  const [correcting, setCorrecting] = useState<ReadRow | null>(null);
  if (imported)
    return <DetailsStep wishes={imported} run={run} onUndone={() => onImported(null)} />;

  const count = countWishes(ticked.length, locale);
  const store = async (): Promise<void> => {
    const importing = importWishes(ticked, target, currency, run);
    const onUndone = (): unknown => run.listIds.size > 0 && leaveMadeList();
    const offer = {
      describe: () => `Imported ${count}`,
      verb: 'imported',
      undoWith: () => takeImportBack(run),
      onUndone,
    };
    if (!(await offerUndo(importing, offer))) return;
    const wishes = (await importing).batch.putWishes;
    endImportEdits();
    clearImportedText();
    if (wishes.some(({ url }) => url)) onImported(wishes);
    else show(wishes);
  };
  const press = (): void => {
    setRefused(upToDate && ticked.length === 0);
    if (upToDate && ticked.length > 0) once(store);
  };

  const wishes = rows.filter(isWishRow);
  const all = wishes.every(isTicked);
  const header = (
    <View style={styles.header}>
      <PreviewSettings preview={preview} readAs={readAs} target={target} />
      {rows.length > 0 && (
        <View style={styles.countLine}>
          <Text variant="subheading" role="heading" style={styles.fill}>
            {countWishes(wishes.length, locale)} found
          </Text>
          {wishes.length > 1 && (
            <Button
              kind="plain"
              label={all ? 'Untick all' : 'Tick all'}
              onPress={() => setTicked(all ? rows : wishes, !all)}
            />
          )}
        </View>
      )}
    </View>
  );
  return (
    <>
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <PreviewRow
            row={item}
            currency={currency}
            ticked={isTicked(item)}
            onTick={setTicked}
            onCorrect={setCorrecting}
          />
        )}
        ListHeaderComponent={header}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
      <FootBar>
        <TickedSum preview={preview} />
        <ErrorText>{refused && ticked.length === 0 ? 'Tick at least one wish.' : null}</ErrorText>
        <Button
          label={upToDate ? `Import ${count}` : 'Reading…'}
          busy={storing || !upToDate}
          onPress={press}
        />
      </FootBar>
      {correcting && (
        <CorrectionSheet row={correcting} preview={preview} onClose={() => setCorrecting(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...column, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  countLine: { ...inRow, gap: spacing.sm, marginEnd: -spacing.md },
  fill: { flex: 1 },
});
