import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

// Links come first, so that the shared page wins over a link among the words beside it.
const TAKEN = ['url', 'text'];

/**
 * What another app last shared with this one, handed over once. The library's hook and its
 * "resolved" payloads are not used, as they request the link by themselves.
 */
export function takeSharedText(): string | null {
  try {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    // A share that cannot be cleared is not handed over, or it would come back on every return.
    clearSharedPayloads();
    const parts = TAKEN.flatMap((type) => payloads.filter(({ shareType }) => shareType === type));
    return [...new Set(parts.map(({ value }) => value.trim()))].join('\n').trim() || null;
  } catch {
    return null;
  }
}
