// Amounts that stand beside a price and are not it: a former price, a saving, or postage.
import { priceAmongWords } from './writtenPrice';

const BEFORE_SIDE_PRICE =
  /(?<!\p{L})(?:was|were|originally|orig\.?|usually|normally|regularly|reg\.?|(?:list|regular|original|old|full) price|retail|msrp|rrp|(?:down|reduced) from|instead of|save|shipping|postage|(?:an)?statt|vorher|uvp|versand|au lieu de|avant|antes|en vez de|invece di|i\.?p\.?v\.?|zamiast|вместо|было)[\s:]*$/iu;
const AFTER_SIDE_PRICE = /^\s*(?:(?:off|msrp|rrp|uvp)\b|(?:-+>|=>|→)(?=\s*\D{0,4}\d))/i;
const BEFORE_CURRENT_PRICE =
  /^[\s,;(–-]*(?:now|sale|jetzt|maintenant|ahora|agora|ora|nu|teraz|сейчас)[\s:]+(?:only |nur )?\D{0,4}\d/iu;
const TWO_NUMBERS = /\d\D{2,}\d/;
const MOST_SIDE_PRICES = 3;

/**
 * Replaces side prices by `gap` until the first price left is the one to pay. "Rain jacket was $180
 * now $129" loses "was $180". A text's only price always stays.
 */
export function takeSidePrices(written: string, gap: string): { text: string; taken: string[] } {
  let text = written;
  const taken: string[] = [];
  while (taken.length < MOST_SIDE_PRICES && TWO_NUMBERS.test(text)) {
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
