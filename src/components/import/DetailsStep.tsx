import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Progress } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Rows';
import { FootBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { shopOf } from '@/domain/links';
import { hasLink } from '@/domain/priceCheck';
import { CHECK_FAILURES } from '@/domain/priceCheckWords';
import { countWishes } from '@/domain/text';
import type { Wish } from '@/domain/types';
import { useJob } from '@/hooks/useJob';
import { useOffline } from '@/hooks/useOffline';
import { deviceLocale } from '@/services/device/locale';
import {
  loadImportedDetails,
  takeImportBack,
  type ImportRun,
  type LoadedDetails,
} from '@/stores/actions/importActions';
import { hideMessage, showMessage, tellIfFails } from '@/stores/screen/messageStore';
import { column, spacing } from '@/theme';
import { useLeaveImport } from './useLeaveImport';

const FAILURES = { ...CHECK_FAILURES, empty: 'The page shows no product' };

interface Props {
  wishes: readonly Wish[];
  run: ImportRun;
  onUndone: () => void;
}

/** The last step: it offers to load the links, which is the import's only request, and to undo. */
export function DetailsStep({ wishes, run, onUndone }: Props): ReactElement {
  const { show } = useLeaveImport();
  const offline = useOffline();
  const { progress, start, cancel } = useJob<number>();
  const [result, setResult] = useState<LoadedDetails | null>(null);
  // The message's Undo would not outlast the first page that loads.
  useEffect(hideMessage, []);

  const locale = deviceLocale();
  const linked = wishes.filter(hasLink);
  const total = countWishes(linked.length, locale);
  const outOfAll = (count: number): string => `${count.toLocaleString(locale)} of ${total}`;
  const load = (): unknown =>
    offline
      ? showMessage("You're offline. Try again once you are connected.")
      : tellIfFails(
          start(0, (signal, report) => loadImportedDetails(linked, run, signal, report)).then(
            setResult
          )
        );
  const undo = (): unknown => tellIfFails(takeImportBack(run).then(onUndone), 'undone');

  if (progress !== null) {
    return (
      <View style={styles.middle}>
        <Progress
          label={`Loading details: ${outOfAll(progress)}`}
          done={progress}
          total={linked.length}
          onCancel={cancel}
        />
      </View>
    );
  }
  return (
    <>
      {result ? (
        <FlatList
          tabIndex={0}
          data={result.failed}
          contentContainerStyle={styles.middle}
          ListHeaderComponent={
            <Text variant="title" role="heading" style={styles.heading}>
              Loaded details for {result.loaded === linked.length ? total : outOfAll(result.loaded)}
            </Text>
          }
          renderItem={({ item: { wish, failure } }) => (
            <Row
              icon="alert-circle-outline"
              label={wish.name}
              hint={`${shopOf(wish.url)} · ${FAILURES[failure]}`}
            />
          )}
        />
      ) : (
        <EmptyState
          icon="images-outline"
          title="Add pictures and prices?"
          text={`Imported ${countWishes(wishes.length, locale)}, ${linked.length.toLocaleString(locale)} with a link. The app can ask the shops and fill in what is missing. What you wrote stays.`}
          action="Load details"
          onPress={load}
        />
      )}
      <FootBar>
        <View style={styles.ways}>
          <Button kind="plain" label="Undo import" onPress={undo} style={styles.way} />
          <Button
            kind={result ? undefined : 'outlined'}
            label={result ? 'Done' : 'Not now'}
            onPress={() => show(wishes)}
            style={styles.way}
          />
        </View>
      </FootBar>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { ...column, flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  heading: { textAlign: 'center', paddingBottom: spacing.md },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  way: { flexGrow: 1 },
});
