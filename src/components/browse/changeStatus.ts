import { STATUS_NAMES } from '@/domain/status';
import { quoted } from '@/domain/text';
import type { Status, Wish } from '@/domain/types';
import { reported, showToast } from '@/stores/toastStore';
import { changeWish } from '@/stores/wishActions';

/** The wish may leave the screen, so a toast says where it went and offers the way back. */
export async function changeStatus(wish: Wish, status: Status): Promise<void> {
  if (!(await reported(changeWish(wish.id, { status })))) return;
  const { pausedAt, purchasedAt } = wish;
  showToast(`${quoted(wish.name)} moved to ${STATUS_NAMES[status]}`, {
    label: 'Undo',
    onPress: () => reported(changeWish(wish.id, { status: wish.status, pausedAt, purchasedAt })),
  });
}
