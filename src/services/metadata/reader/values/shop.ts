import { shopHost } from '@/domain/links/links';
import { isProductType, getMetaTag, getMetaTags, valuePerPage, type Page } from '../page/page';
import { toKey, plainText, toFoldedWords } from './words';

const FILLER = new Set(
  `www com co org net the and official site website online shop store onlineshop webshop boutique
  tienda loja sklep eshop inc ltd llc gmbh us usa uk eu ca au nz de fr it es nl ru jp united states
  kingdom canada australia ireland europe india deutschland france wholesale espana italia nederland
  schweiz osterreich интернет магазин
  公式 通販`.split(/\s+/)
);

function keyWithoutFiller(text: string): string {
  return toFoldedWords(text)
    .filter((word) => !FILLER.has(word))
    .join('');
}

/** What the shop calls itself: its host, and its name in the page's tags. */
const getShopNames = valuePerPage((page) => {
  const host = shopHost(page.url).replace(/:\d+$/, '');
  // Some themes fill the site's name with the page's title.
  const isTitle = isProductType(page) && page.siteName === plainText(getMetaTag(page, 'og:title'));
  const siteName = isTitle && page.siteName.split(' ').length > 3 ? '' : page.siteName;
  return [host, ...host.split('.').slice(0, -1), siteName, siteName.split(/ [|–-] /)[0] ?? '']
    .filter((name) => name !== '')
    .map((name) => ({ key: toKey(name), core: keyWithoutFiller(name) }));
});

/** Whether the text is only the shop's name: "Pine", "Pine.test" or "The Pine Online Store". */
export function isShopName(page: Page, text: string): boolean {
  const [key, core] = [toKey(text), keyWithoutFiller(text)];
  return getShopNames(page).some((name) => name.key === key || (core !== '' && name.core === core));
}

/** Like `isShopName`, but the shop's Twitter handle and app name count too. */
export function isShopSignature(page: Page, text: string): boolean {
  const aliases = getMetaTags(page, 'twitter:site', 'al:ios:app_name').map((tag) =>
    keyWithoutFiller(plainText(tag))
  );
  return (
    isShopName(page, text) ||
    (keyWithoutFiller(text) !== '' && aliases.includes(keyWithoutFiller(text)))
  );
}

/** Whether the shop's name is among the words of the text. */
export function mentionsShop(page: Page, text: string): boolean {
  const key = toKey(text);
  return getShopNames(page).some(({ core }) => core.length > 2 && key.includes(core));
}

/** "The Pine Online Store" as "Pine". */
export function withoutFiller(shopName: string): string {
  return shopName
    .replace(/[®™]|\.\w+$/g, '')
    .split(' ')
    .filter((word) => !FILLER.has(toKey(word)))
    .join(' ');
}
