// What a selection does to its wishes. Each ends the selection once it is stored.
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/status';
import { countWishes, inSentence } from '@/domain/text';
import type { Priority, Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { findList } from '../library/libraryStore';
import { showMessage, tellIfFails } from '../screen/messageStore';
import { coolOffActions } from './planActions';
import { stopSelecting, useSelectionStore } from '../screen/selectionStore';
import { offerUndo, type Offer } from './undo';
import { changeWishes, deleteWishes } from './wishActions';

const idsOf = (wishes: readonly Wish[]): string[] => wishes.map(({ id }) => id);
const counted = (wishes: readonly Wish[]): string => countWishes(wishes.length, deviceLocale());

/** Leaves alone the wishes that have the value already. If it fails, the ticks stay for another try. */
async function setField<Field extends 'status' | 'wishlistId' | 'category' | 'priority'>(
  wishes: readonly Wish[],
  field: Field,
  value: Wish[Field],
  offer: Offer
): Promise<void> {
  const changing = changeWishes(idsOf(wishes), (wish) =>
    wish[field] === value ? null : { [field]: value }
  );
  if (
    await offerUndo(changing, { ...offer, job: useSelectionStore.getState().ticked ?? undefined })
  )
    stopSelecting();
}

export function setStatuses(wishes: readonly Wish[], status: Status): Promise<void> {
  const describe = (what: string): string => `${what} moved to ${STATUS_NAMES[status]}`;
  const actions = status === 'paused' ? coolOffActions : undefined;
  return setField(wishes, 'status', status, { describe, verb: 'moved', actions });
}

export function moveWishes(wishes: readonly Wish[], listId: string): Promise<void> {
  const describe = (what: string): string =>
    `${what} moved to ${inSentence(findList(listId)?.name ?? '')}`;
  return setField(wishes, 'wishlistId', listId, { describe, verb: 'moved' });
}

export function setCategories(wishes: readonly Wish[], category: string | null): Promise<void> {
  const describe = (what: string): string =>
    category === null ? `Category removed from ${what}` : `${what} put in ${inSentence(category)}`;
  return setField(wishes, 'category', category, { describe, verb: 'changed' });
}

export function setPriorities(wishes: readonly Wish[], priority: Priority): Promise<void> {
  const describe = (what: string): string => `${what} set to ${PRIORITY_NAMES[priority]} priority`;
  return setField(wishes, 'priority', priority, { describe, verb: 'changed' });
}

export async function removeWishes(wishes: readonly Wish[]): Promise<void> {
  if (!(await tellIfFails(deleteWishes(idsOf(wishes)), 'deleted'))) return;
  stopSelecting();
  showMessage(`${counted(wishes)} deleted`);
}
