import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Progress } from '@/components/ui/Progress';
import { FootBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { shopHost } from '@/domain/links/links';
import { hasLink } from '@/domain/prices/priceCheck';
import { CHECK_FAILURES } from '@/domain/prices/priceCheckWords';
import { countWishes, quoted } from '@/domain/text/text';
import type { Wish } from '@/domain/types';
import { useJob } from '@/hooks/async/useJob';
import { useOffline } from '@/hooks/device/useOffline';
import { deviceLocale } from '@/services/device/locale';
import {
  loadImportedDetails,
  takeImportBack,
  type ImportRun,
  type LoadedDetails,
} from '@/stores/actions/importActions';
import { hideMessage, showMessage, showErrorOnFailure } from '@/stores/screen/messageStore';
import { column, spacing } from '@/theme';
import { useLeaveImport } from './useLeaveImport';

const MOST_NAMED = 200;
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
      : showErrorOnFailure(
          start(0, (signal, report) => loadImportedDetails(linked, run, signal, report)).then(
            setResult
          )
        );
  const undo = (): unknown => showErrorOnFailure(takeImportBack(run).then(onUndone), 'undone');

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
        <EmptyState
          icon="checkmark"
          title={`Loaded details for ${result.loaded === linked.length ? total : outOfAll(result.loaded)}`}
          text={
            result.failed[0]
              ? `${countWishes(result.failed.length, locale)} could not be loaded.`
              : 'What you wrote stays.'
          }
          action="Done"
          onPress={() => show(wishes)}
        >
          {result.failed.slice(0, MOST_NAMED).map(({ wish, failure }) => (
            <Text key={wish.id} variant="small" style={styles.failure}>
              {quoted(wish.name)} at {shopHost(wish.url)}: {FAILURES[failure]}
            </Text>
          ))}
        </EmptyState>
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
          {!result && (
            <Button
              kind="outlined"
              label="Not now"
              onPress={() => show(wishes)}
              style={styles.way}
            />
          )}
        </View>
      </FootBar>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { ...column, flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  failure: { textAlign: 'center' },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  way: { flexGrow: 1 },
});
