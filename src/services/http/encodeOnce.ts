/**
 * Escapes what a URL may not hold, and keeps the escapes that are there. Given one such character,
 * iOS escapes the whole link again, so that "%20" becomes "%2520".
 */
export function encodeOnce(text: string): string {
  const [beforeFragment = '', ...fragment] = encodeURI(text)
    .replace(/%25(?=[\da-f]{2})/gi, '%')
    .split('#');
  return fragment.length > 0 ? `${beforeFragment}#${fragment.join('%23')}` : beforeFragment;
}
