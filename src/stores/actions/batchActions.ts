// What a selection does to its wishes. Each ends the selection once it is stored.
import { PRIORITY_NAMES } from '@/domain/wish/status';
import { countWishes, inSentence } from '@/domain/text/text';
import type { Priority, Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { showMessage, showErrorOnFailure } from '../screen/messageStore';
import { moveToList } from './listActions';
import { changeStatuses } from './planActions';
import { makeAlternatives } from './alternativeActions';
import { stopSelecting, useSelectionStore } from '../screen/selectionStore';
import { offerUndo, type Offer } from './undo';
import { changeWishes, deleteWishes, toIds } from './wishActions';

const counted = (wishes: readonly Wish[]): string => countWishes(wishes.length, deviceLocale());

/** After a failure the selection stays, for another try. */
async function endSelectionAfter(storing: Promise<boolean>): Promise<void> {
  if (await storing) stopSelecting();
}

/** Leaves alone the wishes that have the value already. */
function setField<Field extends 'category' | 'priority'>(
  wishes: readonly Wish[],
  field: Field,
  value: Wish[Field],
  describe: Offer['describe']
): Promise<void> {
  const changing = changeWishes(toIds(wishes), (wish) =>
    wish[field] === value ? null : { [field]: value }
  );
  return endSelectionAfter(offerUndo(changing, { describe, verb: 'changed' }));
}

export function setStatuses(wishes: readonly Wish[], status: Status): Promise<void> {
  return endSelectionAfter(changeStatuses(wishes, status));
}

export function moveWishes(wishes: readonly Wish[], listId: string): Promise<void> {
  const selection = useSelectionStore.getState().ticked ?? undefined;
  return endSelectionAfter(moveToList(wishes, listId, selection));
}

export function setAlternatives(wishes: readonly Wish[]): Promise<void> {
  return endSelectionAfter(makeAlternatives(wishes));
}

export function setCategories(wishes: readonly Wish[], category: string | null): Promise<void> {
  const describe = (what: string): string =>
    category === null ? `Category removed from ${what}` : `${what} put in ${inSentence(category)}`;
  return setField(wishes, 'category', category, describe);
}

export function setPriorities(wishes: readonly Wish[], priority: Priority): Promise<void> {
  const describe = (what: string): string => `${what} set to ${PRIORITY_NAMES[priority]} priority`;
  return setField(wishes, 'priority', priority, describe);
}

export async function removeWishes(wishes: readonly Wish[]): Promise<void> {
  if (!(await showErrorOnFailure(deleteWishes(toIds(wishes)), 'deleted'))) return;
  stopSelecting();
  showMessage(`${counted(wishes)} deleted`);
}
