import type { Share } from './shares.types';

/** Other apps cannot share to a web page. */
export function takeShare(): Share | null {
  return null;
}
