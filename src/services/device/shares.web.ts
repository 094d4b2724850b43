import type { Share } from './shares.types';

/** Other apps cannot share to a web page. */
export async function takeShare(): Promise<Share | null> {
  return null;
}
