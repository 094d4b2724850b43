import { STATUS_NAMES } from '@/domain/status';
import { quoted } from '@/domain/text';
import type { Status, Wish } from '@/domain/types';
import { offerUndo } from '@/stores/undo';
import { changeWish } from '@/stores/wishActions';

/** The wish may leave the screen, so a message says where it went and offers the way back. */
export function changeStatus(wish: Wish, status: Status): Promise<boolean> {
  const text = `${quoted(wish.name)} moved to ${STATUS_NAMES[status]}`;
  return offerUndo(changeWish(wish.id, { status }), { text });
}
