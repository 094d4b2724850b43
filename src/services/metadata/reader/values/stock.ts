import type { Stock } from '../findings';
import { toKey, paddedWords } from './words';

const SOLD_OUT_TERM = /(?:outofstock|soldout|discontinued|^oos|^(?:un|not)available)$/;
const ORDERABLE_TERM =
  /(?:^|org|schema|availability)(?:instock|limitedavailability|(?:online|instore)only|pre(?:order|sale)|backorder|madetoorder|available(?:fororder)?)$/;

const SOLD_OUT_PHRASES = [
  'sold ?out|out of stock|(?:currently|temporarily|is) unavailable|no longer available|discontinued',
  'ausverkauft|vergriffen|nicht (?:mehr )?(?:verfugbar|lieferbar|auf lager|vorratig)',
  'epuise|(?:en )?rupture de stock|indisponible|agotado|sin (?:stock|existencias)|no disponible',
  'esaurito|non disponibile|esgotado|indisponivel|uitverkocht|niet (?:op voorraad|(?:meer )?(?:leverbaar|verkrijgbaar))',
  'slutsald|slut i lager|ut?d?solgt|loppuunmyyty|wyprzedany?e?|niedostepny|brak w magazynie|vyprodano|tukendi',
  'нет в наличии|немає в наявності|売り切れ|在庫切れ|在庫なし|品切れ|完売|已?售完|已?售罄|缺[货貨]|품절',
];
const IN_STOCK_PHRASES = [
  'in stock|auf lager|vorratig|sofort lieferbar|en stock|em estoque|disponibilita immediata|op voorraad',
  'i lager|pa lager|varastossa|w magazynie|skladem|в наличии|в наявності|在庫あり',
];
// What may stand before the phrase in a line that says nothing else.
const LEAD_IN =
  'sorry|availability|stock|status|this|item|product|is|has|been|now|currently|temporarily|only|\\d+|left|' +
  'derzeit|leider|artikel|actuellement|produit|producto|produto|produkt|attualmente|momenteel|tijdelijk|現在';

function wholeLine(phrases: string[]): RegExp {
  return new RegExp(`^ (?:(?:${LEAD_IN}) )*(?:${phrases.join('|').normalize('NFKD')}) $`);
}

const SOLD_OUT_LINE = wholeLine(SOLD_OUT_PHRASES);
const IN_STOCK_LINE = wholeLine(IN_STOCK_PHRASES);

/** Reads an availability term such as "https://schema.org/InStock" or "oos". */
export function stockInTerm(term: string): boolean | undefined {
  const key = toKey(term.slice(-60));
  if (SOLD_OUT_TERM.test(key)) return false;
  return ORDERABLE_TERM.test(key) || undefined;
}

/** Reads a line such as "Sold out", if its first sentence says nothing else. */
export function stockInLine(line: string): boolean | undefined {
  const words = paddedWords(line.split(/[.!。] /, 1)[0] ?? '');
  if (SOLD_OUT_LINE.test(words)) return false;
  return IN_STOCK_LINE.test(words) || undefined;
}

/** A product is in stock if any of its offers is, and sold out only if each of them says so. */
export function stockAmong(offers: (boolean | undefined)[], linked = false): Stock | undefined {
  if (offers.includes(true)) return { inStock: true, linked };
  return offers.length > 0 && !offers.includes(undefined) ? { inStock: false, linked } : undefined;
}
