import { LIMITS } from '../../../../domain/limits';
import { singleLine } from '../../../../domain/text';
import type { Page } from '../page/page';
import { isShopName, mentionsShop } from './shop';
import { anyWord, cutAtWord, keyOf, plainText, shareIn, spaced } from './words';

const KEY_OF_CUT_TITLE = 40;
export const SEPARATOR = /(\s*[|｜]\s*|\s+(?:[-–—•·»>]|::|--)\s+|\s*:\s+)/;
const BAR = /\s*[|｜]\s*/;
const OPENING_PITCH =
  /^(?:\[[^\]]{0,3}[\d.,]+\]|【[^】]*(?:送料|公式|通販|楽天)[^】]*】|buy(?: online)?|shop(?: for)?|acheter|achetez|comprar?|acquista|koop|kup|köp|kjøp|køb|osta|купить|купити)\s+/i;
const CLOSING_PITCH =
  /\s+(?:(?:(?:jetzt|günstig|online) )*(?:kaufen|bestellen|kopen)|buy online|online (?:at|in|from)|for sale|(?:at (?:the )?)?(?:best|low(?:est)?) prices?|price in |pas cher|au meilleur prix|al mejor precio|купить|купити|по (?:низкой|выгодной|лучшей) цене|в интернет-магазине|satın al|の通販)(?:\b.*|\s.*|[?!.]?)$/i;
const AT_SHOP =
  /\s+(?:at|from|by|on|bei|von|chez|sur|en|su|bij|hos|@)\s+(?!.*\s(?:at|from|by|on)\s)(.{2,40})$/i;
const PITCH = anyWord(
  'buy|shop|sale|online|free (?:shipping|delivery|returns)|best price|official (?:site|store)|reviews',
  'kaufen|bestellen|kopen|acheter|achat|livraison|comprar|envio|acquista|sklep|купить|купити|цена'
);
const NOT_A_NAME =
  /^(?:home(?:page)?|index|untitled(?:document)?|document|loading|products?|product(?:details?|page)|shop|store|welcome|redirecting|reactapp|startseite|accueil|inicio|главная)?$/;

export const CUT_SHORT = /(?:\.\.\.|…)$/;

function withoutShop(page: Page, title: string): string {
  // Segments and their separators, in turn.
  const parts = title.split(SEPARATOR);
  while (parts.length > 1 && isShopName(page, parts[0] ?? '')) parts.splice(0, 2);
  const end = parts.findIndex((part, index) => {
    if (index === 0 || index % 2 === 1) return false;
    if (isShopName(page, part)) return true;
    if (parts[index - 1]?.includes(':')) return false;
    return PITCH.test(spaced(part)) || mentionsShop(page, part);
  });
  return (end < 0 ? parts : parts.slice(0, end - 1)).join('');
}

/** What follows a bar is a category or a slogan, unless only a brand came before it. */
function beforeBar(title: string): string {
  const [first = '', second = '', ...rest] = title.split(BAR);
  const isBrandFirst =
    first.split(' ').length < 3 && second.length > first.length && rest.length > 0;
  return isBrandFirst ? `${first} ${second}` : first;
}

function withoutPitch(page: Page, title: string): string {
  const opened = title.replace(OPENING_PITCH, '');
  const bare = (opened === title ? title : opened.replace(/ online$/i, '')).replace(
    CLOSING_PITCH,
    ''
  );
  return bare.replace(AT_SHOP, (all, place: string) => (isShopName(page, place) ? '' : all));
}

/** "Pine – furniture for life" on a page whose heading and other title name a product. */
function isSlogan(page: Page, title: string, [heading]: string[]): boolean {
  return (
    heading !== undefined &&
    shareIn(heading, title) < 0.2 &&
    isShopName(page, title.split(SEPARATOR)[0] ?? '')
  );
}

/** Whether a title starts as the heading does, for so long that the shop may have cut it to fit. */
export function completes(heading: string, title: string): boolean {
  const start = keyOf(heading).slice(0, KEY_OF_CUT_TITLE);
  return start.length === KEY_OF_CUT_TITLE && keyOf(title).startsWith(start);
}

/** Whether `heading` is what is left of `title` without padding. */
function isCoreOf(title: string, heading: string): boolean {
  if (CUT_SHORT.test(heading) || shareIn(heading, title) < 1) return false;
  const key = keyOf(heading);
  const isPhrase = heading.includes(' ');
  const segments = title.split(SEPARATOR).map(keyOf);
  const segment = segments.find((each) => each.includes(key));
  if (segment === undefined) return isPhrase;
  return segment === key
    ? isPhrase || segment === segments[0]
    : key.length >= segment.length * 0.35;
}

/**
 * The product's name within a title. The page's `headings` show where the padding starts, in any
 * language; without one, only the shop's name and well-known sales words are dropped.
 */
export function nameOf(page: Page, written: string, headings: string[]): string | null {
  const title = plainText(written);
  const bare = singleLine(withoutPitch(page, beforeBar(withoutShop(page, title))));
  if (NOT_A_NAME.test(keyOf(bare)) || isShopName(page, bare)) return null;
  const core =
    headings.find((heading) => isCoreOf(title, heading)) ??
    headings.find(
      (heading) =>
        (CUT_SHORT.test(bare) || completes(heading, bare)) && keyOf(heading).startsWith(keyOf(bare))
    );
  if (core === undefined && isSlogan(page, title, headings)) return null;
  return cutAtWord(core ?? bare, LIMITS.name) || null;
}

/** `name` without what a separator adds to the name that the page's data states. */
export function trimmedTo(name: string, stated: string): string {
  const key = keyOf(plainText(stated));
  const parts = name.split(SEPARATOR);
  for (let count = 1; count < parts.length; count += 2) {
    const start = parts.slice(0, count).join('');
    if (key !== '' && keyOf(start) === key) return start;
  }
  return name;
}
