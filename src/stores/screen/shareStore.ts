import { create } from 'zustand';
import { takeSharedText } from '@/services/device/shares';

/** What other apps have shared, until it has become a wish or the user has put it away. */
export const useShareStore = create<{ text: string | null }>(() => ({ text: null }));

/**
 * Takes a share from the system, which hands each over once, so it is safe to call at any time.
 * One that comes while another still waits joins it.
 */
export function receiveShare(): void {
  const shared = takeSharedText();
  if (shared === null) return;
  useShareStore.setState(({ text }) => ({
    text: text === null || text === shared ? shared : `${text}\n${shared}`,
  }));
}

export function endShare(): void {
  useShareStore.setState({ text: null });
}
