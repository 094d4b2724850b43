import { joinChanges, stillStands, undoingBatch, type Change } from '@/domain/changes';
import { formatMoney } from '@/domain/money';
import { countWishes, quoted } from '@/domain/text';
import type { Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { PartlyStoredError, StorageRefusal } from '@/services/storage/errors';
import { noteFilters } from '../following/viewFilters';
import { changeLibrary, picturesDropped } from '../library/changeLibrary';
import { useLibraryStore } from '../library/libraryStore';
import {
  hideMessage,
  saveFailureText,
  showMessage,
  tellIfFails,
  useMessageStore,
  type MessageAction,
} from '../screen/messageStore';

export function undo(change: Change): Promise<Change> {
  return changeLibrary((library, now) => {
    if (stillStands(change, library)) return undoingBatch(change, library, now);
    throw new StorageRefusal("That has changed since, so it can't be undone.");
  });
}

export interface Offer {
  /** `what` is the one wish's name in quotes, or "3 wishes". It counts only those that changed. */
  describe: (what: string, changed: readonly Wish[]) => string;
  /** Said if nothing changed. */
  unchanged?: string;
  /** For a failure midway: "10 of 40 moved". */
  verb?: string;
  /** Shown before Undo, and withdrawn with it. */
  actions?: (changed: readonly Wish[]) => readonly MessageAction[];
  /** The same for each try at one job, so that Undo also takes back what a failed try stored. */
  job?: object;
  onUndone?: () => void;
}

const partlyStored = new WeakMap<object, Change>();

function withEarlierTries(change: Change, job: object | undefined): Change {
  const earlier = job && partlyStored.get(job);
  if (job) partlyStored.delete(job);
  const joined = earlier ? joinChanges(earlier, change) : change;
  return stillStands(joined, useLibraryStore.getState()) ? joined : change;
}

/** An amount paid goes when its wish leaves Purchased, and the user must hear of that. */
function describeLostPayments({ batch, reverse }: Change): string {
  const left = new Set(batch.putWishes.flatMap((wish) => (wish.purchasedAt ? [] : wish.id)));
  const lost = reverse.putWishes.flatMap(({ id, paid }) => (paid && left.has(id) ? paid : []));
  const [only, other] = lost;
  if (!only) return '';
  if (other) return `. What you paid for ${countWishes(lost.length, deviceLocale())} is removed.`;
  return `. The ${formatMoney(only.amount, only.currency, deviceLocale())} you paid is removed.`;
}

function showWithUndo(change: Change, text: string, offer: Partial<Offer>): void {
  if (picturesDropped(change).length > 0) return showMessage(text);
  const { putWishes } = change.batch;
  const onPress = async (): Promise<void> => {
    if (await tellIfFails(undo(change), 'undone')) offer.onUndone?.();
  };
  const actions = [...(offer.actions?.(putWishes) ?? []), { label: 'Undo', onPress }];
  useMessageStore.setState({ message: { text, actions, stays: putWishes.length > 1 } });
  const stopWatching = useLibraryStore.subscribe(
    (library) => stillStands(change, library) || hideMessage()
  );
  const stopWaiting = useMessageStore.subscribe(() => {
    stopWatching();
    stopWaiting();
  });
}

/**
 * Says what a change did and offers the way back, until the user changes one of its records again.
 * If it fails, says that instead. Resolves to whether it was stored.
 */
export async function offerUndo(changing: Promise<Change>, offer: Offer): Promise<boolean> {
  const { describe, unchanged = 'Nothing needed to change', verb, job } = offer;
  const restoreFilters = noteFilters();
  const onUndone = (): void => {
    restoreFilters();
    offer.onUndone?.();
  };
  let change: Change;
  try {
    change = withEarlierTries(await changing, job);
  } catch (error) {
    const text = saveFailureText(error, verb);
    if (error instanceof PartlyStoredError) {
      const part = withEarlierTries(error.change, job);
      if (job) partlyStored.set(job, part);
      showWithUndo(part, text, {});
    } else showMessage(text);
    return false;
  }
  const { putWishes, putLists, putHistories, removeWishes } = change.batch;
  const [first, second] = putWishes;
  const what =
    first && !second ? quoted(first.name) : countWishes(putWishes.length, deviceLocale());
  if ([putWishes, putLists, putHistories, removeWishes].some(({ length }) => length > 0)) {
    showWithUndo(change, describe(what, putWishes) + describeLostPayments(change), {
      ...offer,
      onUndone,
    });
  } else showMessage(unchanged);
  return true;
}
