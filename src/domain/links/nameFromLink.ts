import { cutAtWord } from '../text/cutAtWord';
import { LIMITS } from '../limits';
import { shopHost } from './links';
import { tidyName, capCombiningMarks } from '../text/text';

const GENERIC_SEGMENT =
  /^(p|d|dp|gp|ip|pd|itm|item|items|product|products|produkt|listing|index|detail|details|shop|store|app|catalog|view|watch|[a-z]{2}([ ][a-z]{2})?)$/i;
/** An id wherever it stands: six digits in a row, a hash, an Amazon ASIN or a long token. */
const ID = /\d{6}|^(?=.*\d)(?:[\da-f]{8,}|b0[\da-z]{8}|[!-~]{15,})$/i;
/** Capitals, small letters and digits in no order, as in a short link's "x7Kp2Qa". */
const RANDOM_CODE = /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d[A-Za-z]+\d)\w{6,}$/;
/** Between words, as in "lego-75192-falcon", such a number is the model's. */
const ID_AT_EDGE = /^(?:p|id|sku)?\d{5}$/i;
/** With no words beside it, a model number cannot be told from an id. */
const ID_ALONE = /^(?=.*\d)[!-~]{5,}$/;
const ID_LABEL = /^(?:p|id|pid|sku|ref|item)$/i;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

/** The words of a path segment, with model numbers but without the shop's article numbers. */
function wordsInSegment(segment: string): string[] {
  const words = decodeSegment(segment)
    .replace(/\.(html?|php|aspx?)$/i, '')
    .replace(UUID, '')
    .split(/[-_+\s]+/)
    .filter(Boolean);
  if (words.length === 1) return words.filter((word) => !ID_ALONE.test(word));
  const isId = words.map(
    (word, at) =>
      ID.test(word) ||
      RANDOM_CODE.test(word) ||
      ((at === 0 || at === words.length - 1) && ID_AT_EDGE.test(word))
  );
  return words.filter((word, at) => !isId[at] && !(isId[at + 1] && ID_LABEL.test(word)));
}

/** Text as the editor would store it for a name, and null where it shows nothing. */
export const toWishName = (text: string): string | null =>
  cutAtWord(capCombiningMarks(tidyName(text)), LIMITS.name) || null;

/** "Alder stool" for pine.test/p/alder-stool, and null where the path has no words. */
export function nameInPath(url: string): string | null {
  const segments = url
    .replace(/[?#].*/, '')
    .split('/')
    .slice(3);
  let best: string[] = [];
  for (const segment of segments) {
    if (segment.includes('=')) continue;
    const words = wordsInSegment(segment);
    const text = words.join(' ');
    if (
      /\p{L}{2}/u.test(text) &&
      !GENERIC_SEGMENT.test(text) &&
      words.length >= Math.min(best.length, 2)
    )
      best = words;
  }
  return toWishName(best.join(' ').replace(/^\p{Ll}/u, (first) => first.toUpperCase()));
}

/** For a wish that must have a name: the path's words, or else the shop's address. */
export function nameFromLink(url: string): string {
  return nameInPath(url) ?? toWishName(shopHost(url)) ?? 'Link';
}
