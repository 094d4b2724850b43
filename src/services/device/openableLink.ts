import { isWebLink, NOT_A_WEB_LINK } from '@/domain/links';

/**
 * The same web link in plain ASCII; anything else throws. Given one character that a URL may not
 * hold, iOS escapes the whole link again, which breaks the escapes that it already had.
 */
export function toOpenableLink(url: string): string {
  if (!isWebLink(url)) throw new Error(NOT_A_WEB_LINK);
  return encodeURI(url)
    .replace(/%25(?=[\da-f]{2})/gi, '%')
    .replace(/^https?/i, (scheme) => scheme.toLowerCase())
    .replace(/^(https?:\/\/)%5B([\da-f:.]+)%5D/i, '$1[$2]');
}
