import { LIMITS } from '@/domain/limits';
import { fitsWithin } from '@/domain/text/text';
import { getSlug, getMetaTag, type Page } from '../page/page';
import { runsMentioning } from '../page/search';
import { fieldForLabel } from './labels';
import { toKey, paddedWords, plainText } from './words';

export const BRAND_FOLDERS = 'brand designer manufacturer marke marque marca merken vendor'.split(
  ' '
);
export const BRAND_LINK = new RegExp(`/(?:${BRAND_FOLDERS.join('|')})[sn]?[/?].`, 'i');

// "Visit the Pine Store", "Brand: Pine" and "by Pine", in the languages of the largest shops.
const WRAPPERS = [
  /^visit the (.+) store$/i,
  /^besuchen? (?:sie )?den (.+?)[- ]store$/i,
  /^(?:visiter la boutique|visita (?:lo store di|la tienda de|la store de)|visite a loja) (.+)$/i,
  /^(?:bezoek de|de) (.+?)[- ]store(?: openen)?$/i,
  /^(.+)のストアを表示$/,
  /^[^:：]{2,14}[:：]\s*(.+)$/,
  /^(?:by|(?:shop|view|see) (?:all|more)(?: from| by)?|more (?:from|by)) (.+)$/i,
];
const NO_BRAND =
  /^(?:\d*|na|brands?|nobrand|noname|oem|nonbranded|unbranded|unknown|generic|generique|generico|generisch|default|other|notset|notspecified|mystore|true|false|nomarca|sinmarca|sansmarque|markenlos|senzamarca|semmarca|merkloos|bezmarki|doesnotapply|нетбренда|безбренда)$/;
// An address, a title, or a variable that a template left unfilled.
const NOT_A_NAME = /^(?:https?:)?\/|^#| \| |^[$%[][a-z_.]{4,}[%\]]?$/;

export function parseBrand(written: string): string | null {
  const text = plainText(written);
  if (NOT_A_NAME.test(text) || fieldForLabel(text)) return null;
  const brand = WRAPPERS.map((wrapper) => wrapper.exec(text)?.[1]).find(Boolean) ?? text;
  return NO_BRAND.test(toKey(brand)) || !fitsWithin(brand, LIMITS.detail) ? null : brand;
}

/** Whether shoppers can read the brand anywhere: in the page's title, summary, address or text. */
export function isMentioned(page: Page, brand: string): boolean {
  const titles = paddedWords(
    `${page.title} ${getMetaTag(page, 'description')} ${getSlug(page.url)}`
  );
  return titles.includes(paddedWords(brand)) || runsMentioning(page, brand).length > 0;
}
