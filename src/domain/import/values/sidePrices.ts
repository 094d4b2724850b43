// Amounts that stand beside a price and are not it: a former price, a saving, or postage.
import { priceAmongWords } from './writtenPrice';

const SIDE_WORDS = [
  'was|were|originally|orig\\.?|usually|normally|regularly|reg\\.?|retail|msrp|rrp|instead of',
  '(?:list|regular|original|old|full) price|(?:down|reduced) from|save|shipping|postage',
  '(?:an)?statt|vorher|uvp|versand|au lieu de|avant|antes|en vez de|invece di|i\\.?p\\.?v\\.?',
  'zamiast|вместо|было',
].join('|');
const CURRENT_WORDS = 'now|sale|jetzt|maintenant|ahora|agora|ora|nu|teraz|сейчас';
const ARROWS = '-+>|=>|→';

const BEFORE_SIDE_PRICE = new RegExp(`(?<!\\p{L})(?:${SIDE_WORDS})[\\s:]*$`, 'iu');
const AFTER_SIDE_PRICE = new RegExp(
  `^\\s*(?:(?:off|msrp|rrp|uvp)\\b|(?:${ARROWS})(?=\\s*\\D{0,4}\\d))`,
  'i'
);
const BEFORE_CURRENT_PRICE = new RegExp(
  `^[\\s,;(–-]*(?:${CURRENT_WORDS})[\\s:]+(?:only |nur )?\\D{0,4}\\d`,
  'i'
);
/** These two rule out most text far faster than looking for its prices. */
const TWO_NUMBERS = /\d\D{2,}\d/;
const ANY_CUE = new RegExp(`(?:^|[^a-z])(?:${SIDE_WORDS}|${CURRENT_WORDS}|off)(?![a-z])|[>→]`, 'i');
const MOST_SIDE_PRICES = 3;

/**
 * Replaces side prices by `gap` until the first price left is the one to pay. "Rain jacket was $180
 * now $129" loses "was $180". A text's only price always stays.
 */
export function takeSidePrices(written: string, gap: string): { text: string; taken: string[] } {
  let text = written;
  const taken: string[] = [];
  while (taken.length < MOST_SIDE_PRICES && TWO_NUMBERS.test(text) && ANY_CUE.test(text)) {
    const price = priceAmongWords(text);
    if (!price) break;
    const [before, after] = [text.slice(0, price.start), text.slice(price.end)];
    const lead = BEFORE_SIDE_PRICE.exec(before.slice(-30))?.[0] ?? '';
    const tail = AFTER_SIDE_PRICE.exec(after)?.[0] ?? '';
    if (!(lead || tail || BEFORE_CURRENT_PRICE.test(after)) || !priceAmongWords(after)) break;
    const [start, end] = [price.start - lead.length, price.end + tail.length];
    const isNamed = lead !== '' || /\p{L}/u.test(tail);
    taken.push(isNamed ? text.slice(start, end) : `was ${text.slice(price.start, price.end)}`);
    text = text.slice(0, start) + gap + text.slice(end);
  }
  return { text, taken };
}
