import { LIMITS } from '@/domain/limits';
import { isWebLink } from '@/domain/links/links';
import { toAbsoluteUrl, getMetaTags, type Page } from '../page/page';
import { isShopName, mentionsShop } from './shop';
import { anyWord, toKey, paddedWords, toFoldedWords } from './words';

const MAX_LIST_URLS = 20;
const UNSUPPORTED_FORMAT = /\.(?:svgz?|ico|mp4|webm|html?)$/i;
const NOT_THE_PRODUCT = anyWord(
  '[a-z]*logo(?:s|type|tipo)?\\d*|favicon|apple touch icon|android chrome|mstile|icon \\d+x\\d+|sprites?|spinner|loader|loading|spacer',
  'placeholder|no ?(?:image|photo|picture|img)|image not (?:found|available)|coming soon|1x1',
  '(?:transparent|grey) pixel|(?:og|social|share|facebook|fb) (?:default|shar(?:e|ing))|default (?:og|share|social)'
);
const PLACEHOLDER_FOLDER = /\/(?:logos?|placeholders?|favicons?)\//i;
const ICON_LINKS = ['link:icon', 'link:shortcut icon', 'link:apple-touch-icon'];
const PLACEHOLDER_FILE = /^ (?:blank|pixel|transparent|clear|empty|undefined|null) $/;

const FOR_SHARING = anyWord(
  'shar(?:e|ing)|social|facebook|fb|open ?graph|ogp|og ?image|default|banner|homepage'
);
const STARTS_WITH_ID = /^[a-z]{0,3}\d{2}/i;
export const PRODUCT_FOLDER = /\/(?:product|goods|item|sku)[\w-]{0,8}\//i;
const THEME_FOLDER = /\/(?:themes?|skins?|templates?|icons?)\//i;

/** The parts of a URL that is already normalised, without the cost of parsing it again. */
function splitUrl(url: string): { pathname: string; search: string } {
  const [, pathname = '', search = ''] = /\/\/[^/]*([^?#]*)\??([^#]*)/.exec(url) ?? [];
  return { pathname, search };
}

function getFileName(pathname: string): string {
  return pathname
    .slice(pathname.lastIndexOf('/') + 1)
    .replace(/\.\w{3,4}$/, '')
    .slice(0, 200);
}

/** A "Crest T-shirt" may well have a picture called crest-logo-front.jpg. */
function isNamedAfter(page: Page, file: string, name: string): boolean {
  const words = toFoldedWords(name || page.title);
  return toFoldedWords(file).some(
    (word) => word.length > 3 && words.includes(word) && !mentionsShop(page, word)
  );
}

/** The addresses in a value that is meant to hold one, and may hold a list. */
export function splitUrlList(written: string): string[] {
  if (!/^\s*\[|,\s*https?:/.test(written)) return [written];
  return written
    .replace(/\\\//g, '/')
    .split(/^\s*\[\s*["']?|["']?\s*\]\s*$|["']\s*,\s*["']|,\s*(?=https?:)/, MAX_LIST_URLS)
    .filter(Boolean);
}

/** The address of a picture that a phone can draw and that may be of the product, or null. */
export function parseImageUrl(page: Page, written: string, name: string): string | null {
  const address = (splitUrlList(written)[0] ?? '').trim().replace(/&amp;/g, '&');
  // A template may print the name of an object, which would pass for a relative address.
  if (!/[/?]|\.(?:jpe?g|png|webp|avif|gif)$/i.test(address)) return null;
  if (address.length > LIMITS.link || /\{\{|\$\{|^#/.test(address)) return null;
  const url = toAbsoluteUrl(address.replace(/^https?:(?=https?:)/, ''), page.base);
  if (!url || url.length > LIMITS.link || !isWebLink(url) || url === page.url) return null;

  const { pathname, search } = splitUrl(url);
  if (UNSUPPORTED_FORMAT.test(pathname) || (pathname === '/' && search === '')) return null;
  const file = getFileName(pathname);
  const isPlaceholder =
    PLACEHOLDER_FOLDER.test(pathname) ||
    PLACEHOLDER_FILE.test(paddedWords(file)) ||
    (isShopName(page, file) && !toKey(name).includes(toKey(file))) ||
    (NOT_THE_PRODUCT.test(paddedWords(file)) && !isNamedAfter(page, file, name));
  return isPlaceholder ? null : url;
}

/**
 * Whether a picture is likely the shop's default for all pages, going by its URL or by
 * `inShopTags`.
 */
export function looksSiteWide(page: Page, url: string, name: string, inShopTags: boolean): boolean {
  const { pathname } = splitUrl(url);
  const file = getFileName(pathname);
  if (isNamedAfter(page, file, name) || PRODUCT_FOLDER.test(pathname)) return false;
  return (
    inShopTags ||
    (FOR_SHARING.test(paddedWords(file)) && !STARTS_WITH_ID.test(file)) ||
    THEME_FOLDER.test(pathname) ||
    getMetaTags(page, ...ICON_LINKS).some((icon) => toAbsoluteUrl(icon, page.base) === url)
  );
}
