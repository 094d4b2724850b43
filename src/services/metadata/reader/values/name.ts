import { LIMITS } from '../../../../domain/limits';
import type { Page } from '../page/page';
import { isShopName, mentionsShop } from './shop';
import { anyWord, cutAtWord, keyOf, plainText, shareIn, spaced } from './words';

const SEPARATOR = /(\s*[|｜]\s*|\s+(?:[-–—•·»>]|::|--)\s+|\s*:\s+)/;
const OPENING_PITCH =
  /^(?:\[[^\]]{0,3}[\d.,]+\]|【[^】]*(?:送料|公式|通販|楽天)[^】]*】|buy(?: online)?|shop(?: for)?|acheter|achetez|comprar?|acquista|koop|kup|köp|kjøp|køb|osta|купить|купити)\s+/i;
const CLOSING_PITCH =
  /\s+(?:(?:(?:jetzt|günstig|online) )*(?:kaufen|bestellen|kopen)|(?:buy )?online(?: (?:at|in|from) |$)|for sale|at (?:the )?(?:best|low(?:est)?) prices?|pas cher|au meilleur prix|al mejor precio|купить|купити|по (?:низкой|выгодной|лучшей) цене|в интернет-магазине|satın al|の通販)(?:\b.*|\s.*|[?!.]?)$/i;
const AT_SHOP =
  /\s+(?:at|from|by|on|bei|von|chez|sur|en|su|bij|hos|@)\s+(?!.*\s(?:at|from|by|on)\s)(.{2,40})$/i;
const PITCH = anyWord(
  'buy|shop|sale|online|free (?:shipping|delivery|returns)|best price|official (?:site|store)|reviews',
  'kaufen|bestellen|kopen|acheter|achat|livraison|comprar|envio|acquista|sklep|купить|купити|цена'
);
const NOT_A_NAME =
  /^(?:home(?:page)?|index|untitled(?:document)?|document|loading|products?|product(?:details?|page)|shop|store|welcome|redirecting|reactapp|startseite|accueil|inicio|главная)?$/;

function withoutShop(page: Page, title: string): string {
  // Segments and their separators, in turn.
  const parts = title.split(SEPARATOR);
  while (parts.length > 1 && isShopName(page, parts[0] ?? '')) parts.splice(0, 2);
  const end = parts.findIndex((part, index) => {
    if (index === 0 || index % 2 === 1) return false;
    const separator = parts[index - 1] ?? '';
    if (isShopName(page, part)) return true;
    if (separator.includes(':')) return false;
    const closes = index === parts.length - 1 && /[|｜]/.test(separator);
    return PITCH.test(spaced(part)) || mentionsShop(page, part) || (closes && !page.siteName);
  });
  return (end < 0 ? parts : parts.slice(0, end - 1)).join('');
}

function withoutPitch(page: Page, title: string): string {
  const bare = title.replace(OPENING_PITCH, '').replace(CLOSING_PITCH, '');
  return bare.replace(AT_SHOP, (all, place: string) => (isShopName(page, place) ? '' : all));
}

/** Whether `name` is what is left of `title` without padding. */
function isCoreOf(title: string, name: string): boolean {
  const key = keyOf(name);
  if (/(?:\.\.\.|…)$/.test(name) || shareIn(name, title) < 1) return false;
  const segments = title.split(SEPARATOR).map(keyOf);
  const segment = segments.find((each) => each.includes(key));
  if (segment === undefined) return name.includes(' ') && keyOf(title).length >= key.length;
  return segment === key
    ? segment === segments[0] || name.includes(' ')
    : key.length >= segment.length * 0.35;
}

/**
 * The product's name within a title. `witnesses` are the names that the page gives the product
 * elsewhere, which show where the padding starts in any language.
 */
export function nameOf(page: Page, written: string, witnesses: string[]): string | null {
  const title = plainText(written);
  const bare = withoutPitch(page, withoutShop(page, title));
  if (NOT_A_NAME.test(keyOf(bare)) || isShopName(page, bare)) return null;
  const cutShort = /(?:\.\.\.|…)$/.test(bare);
  const core = witnesses.find(
    (name) => isCoreOf(title, name) || (cutShort && keyOf(name).startsWith(keyOf(bare)))
  );
  const name = core && shareIn(core, bare) < 1 ? core : core ? withoutShop(page, core) : bare;
  return cutAtWord(name, LIMITS.name) || null;
}
