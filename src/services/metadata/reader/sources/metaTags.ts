import { pageSource, type RawPrice } from '../findings';
import { getMetaTag, getMetaTags, type Page } from '../page/page';
import { taggedCurrency } from '../values/currency';
import { rowsToFindings } from '../values/labels';
import { parsePrice } from '../values/price';
import { stockAmong, stockInTerm } from '../values/stock';

const PRICE_LABEL = /^(?:price|preis|prix|precio|prezzo|prijs|preço|cena|цена)/i;

function readPriceTags(page: Page, ...prefixes: string[]): RawPrice[] {
  return prefixes.flatMap((prefix) => {
    const currency = getMetaTag(page, `${prefix}:currency`) || taggedCurrency(page);
    return getMetaTags(page, `${prefix}:amount`).map((amount) => ({ amount, currency }));
  });
}

/** The sale's price, if it is one, and then the usual prices. */
function withSale(page: Page, usual: RawPrice[]): RawPrice[] {
  const readAmount = (rawPrice?: RawPrice): number =>
    (rawPrice && parsePrice(page, rawPrice)?.price) ?? Infinity;
  const [sale] = readPriceTags(page, 'product:sale_price');
  return sale && readAmount(sale) < readAmount(usual[0]) ? [sale, ...usual] : usual;
}

/** A picture's https address, where the page gives one beside its http address. */
function preferHttps(page: Page, image: string, index: number): string[] {
  const secure = getMetaTags(page, 'og:image:secure_url')[index] ?? '';
  return /^http:/i.test(image) && /^https:/i.test(secure) ? [secure, image] : [image];
}

export const openGraph = pageSource('Open Graph', (page) => ({
  names: getMetaTags(page, 'og:title'),
  images: getMetaTags(page, 'og:image').flatMap((image, index) => preferHttps(page, image, index)),
  prices: withSale(page, readPriceTags(page, 'product:price')),
}));

/** A repeated tag lists the available options, so it gives no single value. */
function onlyTag(page: Page, key: string): string[] {
  const contents = [...new Set(getMetaTags(page, key))];
  return contents.length === 1 ? contents : [];
}

export const productTags = pageSource('product tags', (page) => ({
  images: getMetaTags(page, 'og:image:secure_url', 'og:image:url'),
  prices: readPriceTags(page, 'og:price', 'og:product:price'),
  brands: getMetaTags(page, 'product:brand', 'og:brand', 'og:product:brand', 'brand'),
  colors: onlyTag(page, 'product:color'),
  sizes: onlyTag(page, 'product:size'),
  categories: getMetaTags(page, 'product:category'),
  stock: stockAmong(getMetaTags(page, 'product:availability', 'og:availability').map(stockInTerm)),
}));

export const twitterCard = pageSource('Twitter card', (page) => {
  const rows = [1, 2].map((row): [string, string] => [
    getMetaTag(page, `twitter:label${row}`),
    getMetaTag(page, `twitter:data${row}`),
  ]);
  return {
    names: getMetaTags(page, 'twitter:title'),
    images: getMetaTags(page, 'twitter:image', 'twitter:image:src', 'link:image_src'),
    prices: rows.filter(([label]) => PRICE_LABEL.test(label)).map(([, amount]) => ({ amount })),
    brands: rowsToFindings(rows).brands,
  };
});

export const documentTitle = pageSource('title', (page) => ({ names: [page.title] }));
