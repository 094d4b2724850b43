import { pageSource, type Quote } from '../findings';
import { tagOf, tagsOf, type Page } from '../page/page';
import { taggedCurrency } from '../values/currency';
import { findingsOfRows } from '../values/labels';
import { priceOf } from '../values/price';
import { stockAmong, stockInTerm } from '../values/stock';

const PRICE_LABEL = /^(?:price|preis|prix|precio|prezzo|prijs|preço|cena|цена)/i;

function quotes(page: Page, ...prefixes: string[]): Quote[] {
  return prefixes.flatMap((prefix) => {
    const currency = tagOf(page, `${prefix}:currency`) || taggedCurrency(page);
    return tagsOf(page, `${prefix}:amount`).map((amount) => ({ amount, currency }));
  });
}

/** The sale's price, if it is one, and then the usual prices. */
function withSale(page: Page, usual: Quote[]): Quote[] {
  const amountOf = (quote?: Quote): number => (quote && priceOf(page, quote)?.price) ?? Infinity;
  const [sale] = quotes(page, 'product:sale_price');
  return sale && amountOf(sale) < amountOf(usual[0]) ? [sale, ...usual] : usual;
}

/** A picture's https address, where the page gives one beside its http address. */
function secured(page: Page, image: string, index: number): string[] {
  const secure = tagsOf(page, 'og:image:secure_url')[index] ?? '';
  return /^http:/i.test(image) && /^https:/i.test(secure) ? [secure, image] : [image];
}

export const openGraph = pageSource('Open Graph', (page) => ({
  names: tagsOf(page, 'og:title'),
  images: tagsOf(page, 'og:image').flatMap((image, index) => secured(page, image, index)),
  prices: withSale(page, quotes(page, 'product:price')),
}));

/** A tag that is repeated lists what there is to choose from. */
function onlyTag(page: Page, key: string): string[] {
  const contents = [...new Set(tagsOf(page, key))];
  return contents.length === 1 ? contents : [];
}

export const productTags = pageSource('product tags', (page) => ({
  images: tagsOf(page, 'og:image:secure_url', 'og:image:url'),
  prices: quotes(page, 'og:price', 'og:product:price'),
  brands: tagsOf(page, 'product:brand', 'og:brand', 'og:product:brand', 'brand'),
  colors: onlyTag(page, 'product:color'),
  sizes: onlyTag(page, 'product:size'),
  categories: tagsOf(page, 'product:category'),
  stock: stockAmong(tagsOf(page, 'product:availability', 'og:availability').map(stockInTerm)),
}));

export const twitterCard = pageSource('Twitter card', (page) => {
  const rows = [1, 2].map((row): [string, string] => [
    tagOf(page, `twitter:label${row}`),
    tagOf(page, `twitter:data${row}`),
  ]);
  return {
    names: tagsOf(page, 'twitter:title'),
    images: tagsOf(page, 'twitter:image', 'twitter:image:src', 'link:image_src'),
    prices: rows.filter(([label]) => PRICE_LABEL.test(label)).map(([, amount]) => ({ amount })),
    brands: findingsOfRows(rows).brands,
  };
});

export const documentTitle = pageSource('title', (page) => ({ names: [page.title] }));
