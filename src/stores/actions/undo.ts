import {
  notYetUndone,
  isStillCurrent,
  buildUndoBatch,
  type Change,
} from '@/domain/library/changes';
import { formatMoney } from '@/domain/money/money';
import { countWishes } from '@/domain/text/text';
import { nameOrCount } from '@/domain/wish/statusMessages';
import type { Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { PartlyStoredError, StorageError } from '@/services/storage/errors';
import { snapshotFilters } from '../preferences/viewFilters';
import { changeLibrary, findDroppedPictures } from '../library/changeLibrary';
import { useLibraryStore } from '../library/libraryStore';
import {
  hideMessage,
  describeSaveError,
  showMessage,
  useMessageStore,
  type MessageAction,
} from '../screen/messageStore';

export function undo(change: Change): Promise<Change> {
  return changeLibrary((library, now) => {
    if (isStillCurrent(change, library)) return buildUndoBatch(change, library, now);
    throw new StorageError("That has changed since, so it can't be undone.");
  });
}

export interface Offer {
  /** `what` is the one wish's name in quotes, or "3 wishes". It counts only those that changed. */
  describe: (what: string, changed: readonly Wish[], before: readonly Wish[]) => string;
  /** Said if nothing changed. */
  unchanged?: string;
  /** For a failure midway: "10 of 40 moved". */
  verb?: string;
  /** Shown before Undo, and withdrawn with it. */
  actions?: (changed: readonly Wish[]) => readonly MessageAction[];
  /** Takes the place of the change's own reverse, where Undo has more to take back. */
  undoWith?: () => Promise<unknown>;
  onUndone?: () => void;
}

/** An amount paid goes when its wish leaves Purchased, so the message says that too. */
function withLostPayments(text: string, { batch, reverse }: Change): string {
  const left = new Set(
    batch.putWishes.flatMap(({ id, status }) => (status === 'purchased' ? [] : id))
  );
  const lost = reverse.putWishes.flatMap(({ id, paid }) => (paid && left.has(id) ? paid : []));
  const [only, other] = lost;
  if (!only) return text;
  const payments = other
    ? `What you paid for ${countWishes(lost.length, deviceLocale())}`
    : `The ${formatMoney(only.amount, only.currency, deviceLocale())} you paid`;
  return `${text.replace(/\.$/, '')}. ${payments} is removed.`;
}

/** If the disk is full, Undo is offered again for whatever has not been undone yet. */
async function runUndo(change: Change, { undoWith, onUndone }: Partial<Offer>): Promise<void> {
  try {
    await (undoWith ? undoWith() : undo(change));
  } catch (error) {
    const text = describeSaveError(error, 'undone');
    if (error instanceof StorageError) return showMessage(text);
    return showWithUndo(
      notYetUndone(change, useLibraryStore.getState()),
      text,
      { undoWith, onUndone },
      true
    );
  }
  onUndone?.();
}

function showWithUndo(
  change: Change,
  text: string,
  offer: Partial<Offer>,
  stays = change.batch.putWishes.length > 1
): void {
  const next = offer.actions?.(change.batch.putWishes) ?? [];
  if (findDroppedPictures(change).length > 0) return showMessage(text, ...next);
  const actions = [...next, { label: 'Undo', onPress: () => runUndo(change, offer) }];
  useMessageStore.setState({ message: { text, actions, stays } });
  const stopWatching = useLibraryStore.subscribe(
    (library) => isStillCurrent(change, library) || hideMessage()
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
  const { describe, unchanged = 'Nothing needed to change', verb, undoWith } = offer;
  const restoreFilters = snapshotFilters();
  const onUndone = (): void => {
    restoreFilters();
    offer.onUndone?.();
  };
  let change: Change;
  try {
    change = await changing;
  } catch (error) {
    const text = describeSaveError(error, verb);
    if (error instanceof PartlyStoredError) {
      const part = error.change;
      showWithUndo(part, withLostPayments(text, part), { undoWith, onUndone: restoreFilters });
    } else showMessage(text);
    return false;
  }
  const { putWishes, putLists, putHistories, removeWishes } = change.batch;
  const what = nameOrCount(putWishes, deviceLocale());
  if ([putWishes, putLists, putHistories, removeWishes].some(({ length }) => length > 0)) {
    showWithUndo(
      change,
      withLostPayments(describe(what, putWishes, change.reverse.putWishes), change),
      {
        ...offer,
        onUndone,
      }
    );
  } else showMessage(unchanged);
  return true;
}
