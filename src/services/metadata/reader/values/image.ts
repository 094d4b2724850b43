import { LIMITS } from '../../../../domain/limits';
import { isWebLink } from '../../../../domain/links';
import { absolute, type Page } from '../page/page';
import { isShopName, mentionsShop } from './shop';
import { anyWord, keyOf, spaced, wordsOf } from './words';

const UNDRAWABLE = /\.(?:svgz?|ico|mp4|webm|html?)$/i;
const NOT_THE_PRODUCT = anyWord(
  '[a-z]*logo(?:s|type|tipo)?\\d*|favicon|apple touch icon|sprites?|spinner|loader|loading|spacer',
  'placeholder|no ?(?:image|photo|picture|img)|image not (?:found|available)|coming soon|1x1',
  '(?:transparent|grey) pixel|(?:og|social|share|facebook|fb) (?:default|shar(?:e|ing))|default (?:og|share|social)'
);
const STAND_IN = /^ (?:blank|pixel|transparent|clear|empty|undefined|null) $/;

/** A "Crest T-shirt" may well have a picture called crest-logo-front.jpg. */
function isNamedAfter(page: Page, file: string, name: string): boolean {
  const words = wordsOf(name || page.title);
  return wordsOf(file).some(
    (word) => word.length > 3 && words.includes(word) && !mentionsShop(page, word)
  );
}

/** The address of a picture that a phone can draw and that may be of the product, or null. */
export function imageOf(page: Page, written: string, name: string): string | null {
  const address = written.trim().replace(/&amp;/g, '&');
  if (address === '' || address.length > LIMITS.link || /\{\{|\$\{|^#/.test(address)) return null;
  const url = absolute(address.replace(/^https?:(?=https?:)/, ''), page.base);
  if (!url || url.length > LIMITS.link || !isWebLink(url) || url === page.url) return null;

  const { pathname, search } = new URL(url);
  if (UNDRAWABLE.test(pathname) || (pathname === '/' && search === '')) return null;
  const file = pathname
    .slice(pathname.lastIndexOf('/') + 1)
    .replace(/\.\w{3,4}$/, '')
    .slice(0, 200);
  const isStandIn =
    /\/(?:logos?|placeholders?)\//i.test(pathname) ||
    STAND_IN.test(spaced(file)) ||
    (isShopName(page, file) && !keyOf(name).includes(keyOf(file))) ||
    (NOT_THE_PRODUCT.test(spaced(file)) && !isNamedAfter(page, file, name));
  return isStandIn ? null : url;
}
