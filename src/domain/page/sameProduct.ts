import { shopHost } from '../links/links';
import { fold } from '../text/text';
import type { FetchedMetadata, Wish } from '../types';

/** Why a page was read: to fill in a wish's details, or to check its price. */
export type ReadPurpose = 'details' | 'priceCheck';

/** Words that any two products may have in their names. */
const STOP_WORDS = new Set(
  `and the for with from new set pack sale buy online size men mens women womens kids unisex
  und der die das fur mit von aus damen herren les des pour avec femme homme los las del con para
  per mujer hombre donna uomo het een van voor met dames heren`.split(/\s+/)
);

const WORD = /[\p{L}\p{M}\p{N}+]+/gu;
/** Thai, Japanese and Chinese put no spaces between words. */
const UNSPACED_RUN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]{2,}/g;
const LETTERS_AND_DIGITS = /\p{L}\d|\d\p{L}/u;
const MIN_WORD_LENGTH = 3;
const MIN_STEM_LENGTH = 4;

const splitWords = (text: string): string[] => fold(text).match(WORD) ?? [];

const characterPairs = (run: string): string[] =>
  Array.from({ length: run.length - 1 }, (_, at) => run.slice(at, at + 2));

/** The words that can tell one product from another. Unspaced text gives pairs of characters. */
function significantWords(text: string): string[] {
  const pairs = (fold(text).match(UNSPACED_RUN) ?? []).flatMap(characterPairs);
  return splitWords(text.replace(UNSPACED_RUN, ' '))
    .filter((word) => word.length >= MIN_WORD_LENGTH || LETTERS_AND_DIGITS.test(word))
    .filter((word) => !STOP_WORDS.has(word))
    .concat(pairs);
}

/** Also true of a plural or a compound, as in "shoe" and "shoes", or "Lampe" and "Tischlampe". */
function isSameWord(one: string, other: string): boolean {
  const [short, long] = one.length <= other.length ? [one, other] : [other, one];
  if (short.length < MIN_STEM_LENGTH) return long === short || long === `${short}s`;
  return long.startsWith(short) || long.endsWith(short);
}

function shareSignificantWord(known: string, title: string, ignoredText: string): boolean {
  const ignored = significantWords(ignoredText);
  const knownWords = significantWords(known);
  const ownWords = knownWords.filter((word) => !ignored.includes(word));
  const titleWords = significantWords(title);
  // A product may be named after its brand and nothing else.
  return (ownWords.length > 0 ? ownWords : knownWords).some((word) =>
    titleWords.some((other) => isSameWord(word, other))
  );
}

/** Whether the page at a wish's link still shows the product that the wish is for. */
export function isSameProduct(
  { name, pageName, url }: Pick<Wish, 'name' | 'pageName'> & { url: string },
  { title, brand, siteName, redirectedTo }: FetchedMetadata,
  purpose: ReadPurpose
): boolean {
  const redirectedInShop = redirectedTo !== undefined && shopHost(redirectedTo) === shopHost(url);
  // The user's own name may be "Gift for Dad", which must not keep a first load from filling it.
  const known = pageName ?? (redirectedInShop || purpose === 'priceCheck' ? name.trim() : '');
  if (known === '') return true;
  if (title === null) return !redirectedInShop;
  if (splitWords(title).join('') === splitWords(known).join('')) return true;
  // Shops redirect a product to its successor, whose name may differ by only a "Pro".
  if (redirectedInShop) return false;
  // A shop repeats its own name and the brand in every title. A user who types the brand means it.
  const repeated = [siteName, pageName === null ? null : brand].join(' ');
  return shareSignificantWord(known, title, repeated);
}
