import { isWebLink, NOT_A_WEB_LINK } from '@/domain/links/links';
import { encodeOnce } from '@/services/http/encodeOnce';

/** Escapes a web link to plain ASCII. Throws if it is not a web link. */
export function toOpenableLink(url: string): string {
  if (!isWebLink(url)) throw new Error(NOT_A_WEB_LINK);
  return encodeOnce(url)
    .replace(/^https?/i, (scheme) => scheme.toLowerCase())
    .replace(/^(https?:\/\/)%5B([\da-f:.]+)%5D/i, '$1[$2]');
}
