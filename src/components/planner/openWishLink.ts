import type { Linked } from '@/domain/prices/priceCheck';
import { openWebLink } from '@/services/device/system';
import { showMessage } from '@/stores/screen/messageStore';

export function openWishLink({ url }: Linked): void {
  openWebLink(url).catch(() => showMessage("Couldn't open the link."));
}
