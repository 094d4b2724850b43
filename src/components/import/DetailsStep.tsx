import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Progress } from '@/components/ui/Progress';
import { FootBar } from '@/components/ui/Screen';
import { hasLink } from '@/domain/prices/priceCheck';
import { countWishes } from '@/domain/text/text';
import type { Wish } from '@/domain/types';
import { useJob } from '@/hooks/async/useJob';
import { useOffline } from '@/hooks/device/useOffline';
import { deviceLocale } from '@/services/device/locale';
import { takeImportBack, type ImportRun } from '@/stores/actions/importActions';
import {
  acceptPage,
  loadImportedDetails,
  type DetailsOutcome,
} from '@/stores/actions/importDetailsActions';
import { hideMessage, showMessage, showErrorOnFailure } from '@/stores/screen/messageStore';
import { column, spacing } from '@/theme';
import { DetailsReport } from './DetailsReport';
import { useLeaveImport } from './useLeaveImport';

function describeResult(notLoaded: number, otherProducts: number): string {
  const locale = deviceLocale();
  const sentences = [
    notLoaded > 0 && `${countWishes(notLoaded, locale)} did not load.`,
    otherProducts > 0 && `${countWishes(otherProducts, locale)} may link to another product.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'What you wrote stays.';
}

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
  // By wish id. Null until the first load has ended.
  const [outcomeById, setOutcomeById] = useState<Map<string, DetailsOutcome> | null>(null);
  // The message's Undo would not outlast the first page that loads.
  useEffect(hideMessage, []);

  const locale = deviceLocale();
  const linked = wishes.filter(hasLink);
  const outcomes = linked.flatMap(({ id }) => outcomeById?.get(id) ?? []);
  const loaded = outcomes.filter(({ status }) => status === 'loaded').length;
  const remaining = linked.filter(
    ({ id }) => (outcomeById?.get(id)?.status ?? 'failed') === 'failed'
  );
  const countOutOf = (count: number, all: readonly Wish[]): string =>
    `${count.toLocaleString(locale)} of ${countWishes(all.length, locale)}`;

  const record = (latest: DetailsOutcome[] | null): void =>
    setOutcomeById((earlier) => {
      const merged = new Map(earlier);
      latest?.forEach((outcome) => merged.set(outcome.wish.id, outcome));
      return merged;
    });
  const load = (): unknown =>
    offline
      ? showMessage("You're offline. Try again once you are connected.")
      : showErrorOnFailure(
          start(0, (signal, report) => loadImportedDetails(remaining, run, signal, report)).then(
            record
          )
        );
  const undo = (): unknown => showErrorOnFailure(takeImportBack(run).then(onUndone), 'undone');

  if (progress !== null) {
    return (
      <View style={styles.middle}>
        <Progress
          label={`Loading details: ${countOutOf(progress, remaining)}`}
          done={progress}
          total={remaining.length}
          onCancel={cancel}
        />
      </View>
    );
  }
  return (
    <>
      {outcomeById ? (
        <EmptyState
          icon={loaded > 0 ? 'checkmark' : 'images-outline'}
          title={`Loaded details for ${loaded === linked.length ? countWishes(loaded, locale) : countOutOf(loaded, linked)}`}
          text={describeResult(remaining.length, linked.length - loaded - remaining.length)}
          action="Done"
          onPress={() => show(wishes)}
        >
          <DetailsReport
            outcomes={outcomes}
            onAccept={(held) =>
              showErrorOnFailure(acceptPage(held, run).then((outcome) => record([outcome])))
            }
          />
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
        <View style={styles.buttons}>
          <Button kind="plain" label="Undo import" onPress={undo} style={styles.button} />
          {outcomeById && remaining.length > 0 && (
            <Button kind="outlined" label="Try the rest" onPress={load} style={styles.button} />
          )}
          {!outcomeById && (
            <Button
              kind="outlined"
              label="Not now"
              onPress={() => show(wishes)}
              style={styles.button}
            />
          )}
        </View>
      </FootBar>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { ...column, flexGrow: 1, justifyContent: 'center', padding: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
