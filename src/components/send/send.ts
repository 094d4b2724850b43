import type { Wish, Wishlist } from '@/domain/types';
import { sendAsCsv, sendAsText } from '@/services/send';
import { showMessage } from '@/stores/messageStore';

let sending = false;

/** One at a time: a second export would take the place of the file that the first is writing. */
async function send(work: () => Promise<unknown>, failure: string): Promise<void> {
  if (sending) return;
  sending = true;
  try {
    await work();
  } catch {
    showMessage(failure);
  } finally {
    sending = false;
  }
}

/** Shares exactly these wishes, whatever their status. */
export function shareWishes(wishes: readonly Wish[], title: string | null = null): Promise<void> {
  return send(async () => {
    if (wishes.length === 0)
      showMessage('Nothing to share: no wish here is Wanted or Considering.');
    else if (await sendAsText(wishes, title)) showMessage('Copied. Paste it into a message.');
  }, "Couldn't share. Try again.");
}

export function exportWishes(
  wishes: readonly Wish[],
  lists: readonly Wishlist[],
  title: string
): Promise<void> {
  return send(async () => {
    if (wishes.length === 0) showMessage('There are no wishes to export yet.');
    else await sendAsCsv(wishes, lists, title);
  }, "Couldn't export. The device may be out of space. Free some and try again.");
}
