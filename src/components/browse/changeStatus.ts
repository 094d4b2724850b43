import { STATUS_NAMES } from '@/domain/status';
import { quoted } from '@/domain/text';
import type { Status, Wish } from '@/domain/types';
import { tellIfFails, showMessage } from '@/stores/messageStore';
import { changeWish } from '@/stores/wishActions';

/** The wish may leave the screen, so a message says where it went and offers the way back. */
export async function changeStatus(wish: Wish, status: Status): Promise<void> {
  if (!(await tellIfFails(changeWish(wish.id, { status })))) return;
  const { pausedAt, purchasedAt } = wish;
  showMessage(`${quoted(wish.name)} moved to ${STATUS_NAMES[status]}`, {
    label: 'Undo',
    onPress: () => tellIfFails(changeWish(wish.id, { status: wish.status, pausedAt, purchasedAt })),
  });
}
