import { STATUS_NAMES } from '@/domain/status';
import { countWishes, inSentence } from '@/domain/text';
import type { Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { findList } from '@/stores/library/libraryStore';
import { showMessage, tellIfFails } from '@/stores/screen/messageStore';
import { coolOffActions } from '@/stores/actions/planActions';
import { stopSelecting } from '@/stores/screen/selectionStore';
import { offerUndo } from '@/stores/actions/undo';
import { changeWishes, deleteWishes } from '@/stores/actions/wishActions';

const idsOf = (wishes: readonly Wish[]): string[] => wishes.map(({ id }) => id);
const counted = (wishes: readonly Wish[]): string => countWishes(wishes.length, deviceLocale());

/** Leaves alone the wishes that have the value already. If it fails, the ticks stay for another try. */
async function setField<Field extends 'status' | 'wishlistId' | 'category'>(
  wishes: readonly Wish[],
  field: Field,
  value: Wish[Field],
  offer: Parameters<typeof offerUndo>[1]
): Promise<void> {
  const changing = changeWishes(idsOf(wishes), (wish) =>
    wish[field] === value ? null : { [field]: value }
  );
  if (await offerUndo(changing, offer)) stopSelecting();
}

export function setStatuses(wishes: readonly Wish[], status: Status): Promise<void> {
  const text = `${counted(wishes)} moved to ${STATUS_NAMES[status]}`;
  const actions = status === 'paused' ? coolOffActions(idsOf(wishes)) : [];
  return setField(wishes, 'status', status, { text, verb: 'moved', actions });
}

export function moveWishes(wishes: readonly Wish[], listId: string): Promise<void> {
  const text = `${counted(wishes)} moved to ${inSentence(findList(listId)?.name ?? '')}`;
  return setField(wishes, 'wishlistId', listId, { text, verb: 'moved' });
}

export function setCategories(wishes: readonly Wish[], category: string | null): Promise<void> {
  const text =
    category === null
      ? `Category removed from ${counted(wishes)}`
      : `${counted(wishes)} put in ${inSentence(category)}`;
  return setField(wishes, 'category', category, { text, verb: 'changed' });
}

export async function removeWishes(wishes: readonly Wish[]): Promise<void> {
  if (!(await tellIfFails(deleteWishes(idsOf(wishes)), 'deleted'))) return;
  stopSelecting();
  showMessage(`${counted(wishes)} deleted`);
}
