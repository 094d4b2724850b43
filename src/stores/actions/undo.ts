import { leavesWishWithoutList, type Library } from '@/domain/batch';
import { StorageRefusal } from '@/services/storage/errors';
import { changeLibrary, picturesDropped, type Change } from '../library/changeLibrary';
import { useLibraryStore } from '../library/libraryStore';
import {
  hideMessage,
  saveFailureText,
  showMessage,
  tellIfFails,
  useMessageStore,
  type MessageAction,
} from '../screen/messageStore';

/** Whether everything that the change stored is still as it left it. */
function stillStands({ batch, reverse }: Change, library: Library): boolean {
  return (
    batch.putWishes.every((wish) => library.wishById.get(wish.id) === wish) &&
    batch.putLists.every((list) => library.lists.includes(list)) &&
    !leavesWishWithoutList(reverse, library)
  );
}

export function undo(change: Change): Promise<Change> {
  const { reverse } = change;
  return changeLibrary((library, updatedAt) => {
    if (!stillStands(change, library)) {
      throw new StorageRefusal("That has changed since, so it can't be undone.");
    }
    // Stamped afresh, or a backup made meanwhile would count as the later one.
    return {
      ...reverse,
      putLists: reverse.putLists.map((list) => ({ ...list, updatedAt })),
      putWishes: reverse.putWishes.map((wish) => ({ ...wish, updatedAt })),
    };
  });
}

interface Offer {
  text: string;
  /** For a failure midway: "10 of 40 moved". */
  verb?: string;
  /** Shown before Undo, and withdrawn with it. */
  actions?: readonly MessageAction[];
}

function showUntilChanged(change: Change, text: string, actions: readonly MessageAction[]): void {
  showMessage(text, ...actions, { label: 'Undo', onPress: () => tellIfFails(undo(change)) });
  const stopWatching = useLibraryStore.subscribe(
    (library) => stillStands(change, library) || hideMessage()
  );
  const stopWaiting = useMessageStore.subscribe(() => {
    stopWatching();
    stopWaiting();
  });
}

/**
 * Says that a change was made and offers the way back, until one of its records changes again. If
 * it fails, says that instead. Resolves to whether it was stored.
 */
export async function offerUndo(changing: Promise<Change>, offer: Offer): Promise<boolean> {
  const { text, verb, actions = [] } = offer;
  try {
    const change = await changing;
    const { putLists, putWishes, removeWishes } = change.batch;
    const reversible =
      putLists.length + putWishes.length + removeWishes.length > 0 &&
      picturesDropped(change).length === 0;
    if (reversible) showUntilChanged(change, text, actions);
    else showMessage(text);
    return true;
  } catch (error) {
    showMessage(saveFailureText(error, verb));
    return false;
  }
}
