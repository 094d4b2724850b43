import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { FootBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ReadWish, Source } from '@/domain/import/types';
import { fitted } from '@/domain/import/values/cells';
import { LIMITS } from '@/domain/limits';
import { memoize } from '@/domain/memoize';
import { countWishes } from '@/domain/text';
import type { Wish } from '@/domain/types';
import { useImportPreview } from '@/hooks/useImportPreview';
import { useLists } from '@/hooks/useLibrary';
import { useSingleRun } from '@/hooks/useSingleRun';
import { newId } from '@/services/storage/ids';
import { importWishes, type Target } from '@/stores/actions/importActions';
import { usePastedListStore } from '@/stores/screen/pastedListStore';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { offerUndo } from '@/stores/actions/undo';
import { column, row, spacing } from '@/theme';
import { PreviewRow } from './PreviewRow';
import { PreviewSettings } from './PreviewSettings';

interface Props {
  source: Source;
  fileName?: string;
  /** Keeps the user's ticks and columns while the import can still be undone. */
  hidden: boolean;
  onImported: (wishes: readonly Wish[]) => void;
}

const keyOf = ({ key }: ReadWish): string => String(key);
const FIXED_OFFSET = { disabled: true };

/** The chosen list, else the last one used. With no list yet, a new one named after the file. */
function useTarget(fileName = ''): Target {
  const lists = useLists();
  const chosen = usePastedListStore((state) => state.listId);
  const last = useSettingsStore((state) => state.lastListId);
  const [list = lists[0]] = [chosen, last].flatMap(
    (id) => lists.find((each) => each.id === id) ?? []
  );
  const stem = fitted(fileName.replace(/\.\w+$/, '').replace(/_/g, ' '), LIMITS.listName);
  return list ?? { name: stem ?? 'My wishes' };
}

export function PreviewStep({ source, fileName, hidden, onImported }: Props): ReactElement | null {
  const preview = useImportPreview(source);
  const { outcome, fresh, ticked, isTicked, setTicked, choices } = preview;
  const { currency, locale } = choices;
  const target = useTarget(fileName);
  const [storing, run] = useSingleRun();
  // A second try after a full disk replaces the wishes that the first one stored.
  const [idOf] = useState(() => memoize<number, string>(newId));
  const [refused, setRefused] = useState(false);

  const renderItem: ListRenderItem<ReadWish> = useCallback(
    ({ item }) => (
      <PreviewRow
        wish={item}
        currency={currency}
        saved={outcome?.saved.has(item.key) ?? false}
        ticked={isTicked(item.key)}
        onTick={setTicked}
      />
    ),
    [currency, outcome, isTicked, setTicked]
  );
  if (hidden) return null;

  const count = countWishes(ticked.length, locale);
  const store = async (): Promise<void> => {
    const importing = importWishes(ticked, target, { currency, idOf });
    if (
      !(await offerUndo(importing, {
        describe: () => `Imported ${count}`,
        verb: 'imported',
        job: idOf,
      }))
    )
      return;
    onImported((await importing).batch.putWishes);
  };
  const press = (): void => {
    setRefused(fresh && ticked.length === 0);
    if (fresh && ticked.length > 0) run(store);
  };

  const wishes = outcome?.wishes ?? [];
  const all = ticked.length === wishes.length;
  const header = (
    <View style={styles.header}>
      <PreviewSettings preview={preview} target={target} />
      {outcome && (
        <View style={styles.countLine}>
          <Text variant="subheading" role="heading" style={styles.fill}>
            {countWishes(wishes.length, locale)} found
          </Text>
          {wishes.length > 1 && (
            <Button
              kind="plain"
              label={all ? 'Untick all' : 'Tick all'}
              onPress={() =>
                setTicked(
                  wishes.map(({ key }) => key),
                  !all
                )
              }
            />
          )}
        </View>
      )}
      {outcome?.wishes.length === 0 && (
        <Text quiet>
          No row has a name or a link. Under Columns, choose the one with the names.
        </Text>
      )}
    </View>
  );
  return (
    <>
      <View style={styles.page}>
        <FlashList
          data={wishes}
          renderItem={renderItem}
          keyExtractor={keyOf}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={FIXED_OFFSET}
          contentContainerStyle={styles.content}
        />
      </View>
      <FootBar>
        <ErrorText>{refused && ticked.length === 0 ? 'Tick at least one wish.' : null}</ErrorText>
        <Button
          label={fresh ? `Import ${count}` : 'Reading…'}
          busy={storing || !fresh}
          onPress={press}
        />
      </FootBar>
    </>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  countLine: { ...row, gap: spacing.sm },
  fill: { flex: 1 },
});
