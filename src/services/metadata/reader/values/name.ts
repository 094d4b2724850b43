import { singleLine } from '@/domain/text/text';
import { getSlug, type Page } from '../page/page';
import { findAmountsInLine } from './amounts';
import { isShopName, isShopSignature, mentionsShop } from './shop';
import { anyWord, toKey, plainText, wordOverlap, paddedWords } from './words';

const MIN_CUT_TITLE_LENGTH = 40;
export const SEPARATOR = /(\s*[|｜]\s*|\s+(?:[-–—•·»>]|::|--)\s+|\s*:\s+|：)/;
const BAR = /\s*[|｜]\s*/;
const LEADING_SALES_WORDS =
  /^(?:\[[^\]]{0,3}[\d.,]+\]|save \d+% on|buy(?: online)?|acheter|achetez|comprar?|acquista|koop|kup|köp|kjøp|køb|osta|купить|купити)\s+|^【[^】]*(?:送料|公式|通販|楽天)[^】]*】\s*/i;
// In a heading it is more likely the name's own first word, as in "Shop light".
const SHOP_FOR = /^shop(?: for)? /i;
const GLUED_HOST = /\s*[-–—]\s*((?:www\.)?[\w-]+\.[a-z.]{2,6})$/i;
const TRAILING_SALES_WORDS =
  /\s+(?:(?:(?:jetzt|günstig|online) )*(?:kaufen|bestellen|kopen)|buy online|online (?:at|in|from)|for sale|(?:at (?:the )?)?(?:best|low(?:est)?) prices?|price in |pas cher|au meilleur prix|al mejor precio|купить|купити|по (?:низкой|выгодной|лучшей) цене|в интернет-магазине|satın al|の通販)(?:\b.*|\s.*|[?!.]?)$/i;
const AT_SHOP =
  /\s+(?:at|from|by|on|bei|von|chez|sur|en|su|bij|hos|@)\s+(?!.*\s(?:at|from|by|on)\s)(.{2,40})$/i;
const SALES_WORDS = anyWord(
  'buy|shop|sale|online|free (?:shipping|delivery|returns)|best price|official (?:site|store)|reviews',
  'kaufen|bestellen|kopen|acheter|achat|livraison|comprar|envio|acquista|sklep|купить|купити|цена'
);
const NOT_A_NAME =
  /^(?:home(?:page)?|index|untitled(?:document)?|document|loading|products?|product(?:details?|page)|shop|store|welcome|redirect(?:ing)?|reactapp|startseite|accueil|inicio|главная)?$/;

const ADDRESS = /^https?:\/\/\S+$/i;

export const CUT_SHORT = /(?:\.\.\.|…)$/;

/** Whether the text is only a price, such as "US $2.50" or "€29 30% off". */
export function isPriceTag(text: string): boolean {
  const [figure] = text.length < 24 ? findAmountsInLine(text.replace(/\d+% off$/i, '')) : [];
  return !!figure?.sign && figure.before + figure.after === '';
}

function withoutShop(page: Page, title: string): string {
  // Segments and their separators, in turn.
  const parts = title.split(SEPARATOR);
  while (parts.length > 1 && (isShopName(page, parts[0] ?? '') || isPriceTag(parts[0] ?? '')))
    parts.splice(0, 2);
  const end = parts.findIndex((part, index) => {
    if (index === 0 || index % 2 === 1) return false;
    if (isShopSignature(page, part) || isPriceTag(part)) return true;
    if (parts[index - 1]?.match(/[:：]/)) return false;
    return SALES_WORDS.test(paddedWords(part)) || mentionsShop(page, part);
  });
  return (end < 0 ? parts : parts.slice(0, end - 1)).join('');
}

/**
 * Text after a bar is usually a category or a slogan. It is kept if the URL has it, or a brand is
 * first.
 */
function nameAmongBars(page: Page, title: string): string {
  const [first = '', second = '', ...rest] = title.split(BAR);
  const slug = getSlug(page.url);
  const inAddress = [second, ...rest].find((part) => part.includes(' ') && isRewording(part, slug));
  if (inAddress && wordOverlap(first, slug) < 0.3) return inAddress;
  const isBrandFirst =
    first.split(' ').length < 3 && second.length > first.length && rest.length > 0;
  return isBrandFirst ? `${first} ${second}` : first;
}

/** The title without the sales words around it. */
export function stripSalesWords(page: Page, title: string): string {
  const opened = title.replace(LEADING_SALES_WORDS, '');
  const bare = (opened === title ? title : opened.replace(/ online$/i, '')).replace(
    TRAILING_SALES_WORDS,
    ''
  );
  const unlessShop = (all: string, place: string): string =>
    isShopSignature(page, place) ? '' : all;
  return bare.replace(AT_SHOP, unlessShop).replace(GLUED_HOST, unlessShop);
}

/** A title without the shop's name and well-known sales words, or null if nothing else is in it. */
export function bareName(page: Page, title: string): string | null {
  const bare = singleLine(
    stripSalesWords(page, nameAmongBars(page, withoutShop(page, title))).replace(SHOP_FOR, '')
  );
  return NOT_A_NAME.test(toKey(bare)) || ADDRESS.test(bare) || isShopName(page, bare) ? null : bare;
}

/** Whether a title starts as the heading does, for so long that the shop may have cut it to fit. */
export function startsLikeCutTitle(heading: string, title: string): boolean {
  const start = toKey(heading).slice(0, MIN_CUT_TITLE_LENGTH);
  return start.length === MIN_CUT_TITLE_LENGTH && toKey(title).startsWith(start);
}

/** Whether `heading` is the title without its extra words. This works in any language. */
export function isTitleCore(title: string, heading: string): boolean {
  if (wordOverlap(heading, title) < 1) return false;
  const key = toKey(heading);
  const isPhrase = heading.includes(' ');
  const segments = title.split(SEPARATOR).map(toKey);
  const segment = segments.find((each) => each.includes(key));
  if (segment === undefined) return isPhrase;
  return segment === key
    ? isPhrase || segment === segments[0]
    : key.length >= segment.length * 0.35;
}

/**
 * Whether two texts word the same name: most of one is in the other, and neither is a small
 * fragment.
 */
export function isRewording(one: string, other: string): boolean {
  const shares = [wordOverlap(one, other), wordOverlap(other, one)];
  return Math.max(...shares) >= 0.6 && Math.min(...shares) >= 0.35;
}

/** Cuts `name` at a separator, if the part before it is the name in the product's data. */
export function trimToStatedName(name: string, stated: string): string {
  const key = toKey(plainText(stated));
  const parts = name.split(SEPARATOR);
  for (let count = 1; count < parts.length; count += 2) {
    const start = parts.slice(0, count).join('');
    if (key !== '' && toKey(start) === key) return start;
  }
  return name;
}
