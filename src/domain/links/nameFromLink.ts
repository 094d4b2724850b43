import { cutAtWord } from '../text/cutAtWord';
import { LIMITS } from '../limits';
import { shopHost } from './links';
import { tidyName, withoutPiledMarks } from '../text/text';

const NO_NAME =
  /^(p|d|dp|gp|ip|pd|itm|item|items|product|products|produkt|listing|index|detail|details|shop|store|app|catalog|view|watch|[a-z]{2}([ ][a-z]{2})?)$/i;
/** An article number or a hash, but not the 2000 of "lamp-2000". */
const CODE = /^(?=.*\d).{6,}$/;

function decoded(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

/** Text as the editor would store it for a name, and null where it shows nothing. */
export const asName = (text: string): string | null =>
  cutAtWord(withoutPiledMarks(tidyName(text)), LIMITS.name) || null;

/** "Alder stool" for pine.test/p/alder-stool, and null where the path has no words. */
export function nameInPath(url: string): string | null {
  const segments = url
    .replace(/[?#].*/, '')
    .split('/')
    .slice(3);
  let best: string[] = [];
  for (const segment of segments) {
    if (segment.includes('=')) continue;
    const words = decoded(segment)
      .replace(/\.(html?|php|aspx?)$/i, '')
      .split(/[-_+\s]+/)
      .filter((word) => word && !CODE.test(word));
    const text = words.join(' ');
    if (/\p{L}{2}/u.test(text) && !NO_NAME.test(text) && words.length >= Math.min(best.length, 2))
      best = words;
  }
  return asName(best.join(' ').replace(/^\p{Ll}/u, (first) => first.toUpperCase()));
}

/** For a wish that must have a name: the path's words, or else the shop's address. */
export function nameFromLink(url: string): string {
  return nameInPath(url) ?? asName(shopHost(url)) ?? 'Link';
}
