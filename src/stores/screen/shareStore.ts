import { create } from 'zustand';
import { takeShare } from '@/services/device/shares';
import type { Share } from '@/services/device/shares.types';
import { discardTemporary } from '@/services/images/temporary';
import { coalesceCalls } from '@/services/scheduling/coalesceCalls';

/** What other apps have shared, until it becomes a wish or the user dismisses it. */
export const useShareStore = create<{ share: Share | null }>(() => ({ share: null }));

/**
 * Takes a share from the system, if there is one. It is safe to call at any time. A share that
 * arrives while another is waiting is merged with it: both texts are kept, and the later picture.
 */
export const receiveShare = coalesceCalls(async (): Promise<void> => {
  const share = await takeShare();
  if (share === null) return;
  const waiting = useShareStore.getState().share ?? share;
  const picture = share.picture ?? waiting.picture;
  if (waiting.picture !== null && waiting.picture !== picture) discardTemporary(waiting.picture);
  const text = [...new Set([waiting.text, share.text])].join('\n').trim();
  useShareStore.setState({ share: { ...share, text, picture } });
});

/** Ends the share, and hands its picture to the caller. */
export function claimShare(): string | null {
  const picture = useShareStore.getState().share?.picture ?? null;
  useShareStore.setState({ share: null });
  return picture;
}

export function endShare(): void {
  const picture = claimShare();
  if (picture !== null) discardTemporary(picture);
}
