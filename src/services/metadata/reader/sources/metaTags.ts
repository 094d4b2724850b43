import type { Quote, Source } from '../findings';
import { tagOf, type Page } from '../page/page';

export const PRICE_TAG = 'product:price:amount';

function contents(page: Page, ...keys: string[]): string[] {
  return keys.flatMap((key) => page.tags.get(key) ?? []);
}

function quotes(page: Page, prefix: string): Quote[] {
  const currency = tagOf(page, `${prefix}:currency`);
  return contents(page, `${prefix}:amount`).map((amount) => ({ amount, currency }));
}

/** The values of a Twitter card's rows, such as label1 "Price" with data1 "$20". */
function cardRows(page: Page, label: RegExp): string[] {
  return [1, 2]
    .filter((row) => label.test(tagOf(page, `twitter:label${row}`)))
    .map((row) => tagOf(page, `twitter:data${row}`));
}

export const openGraph: Source = {
  gives: ['name', 'image', 'price'],
  read: (page) => ({
    names: contents(page, 'og:title'),
    images: contents(page, 'og:image'),
    prices: quotes(page, 'product:price'),
  }),
};

export const productTags: Source = {
  gives: ['image', 'price', 'brand'],
  read: (page) => ({
    images: contents(page, 'og:image:secure_url', 'og:image:url'),
    prices: ['product:sale_price', 'og:price', 'og:product:price'].flatMap((prefix) =>
      quotes(page, prefix)
    ),
    brands: contents(page, 'product:brand', 'og:brand', 'og:product:brand', 'brand'),
  }),
};

export const twitterCard: Source = {
  gives: ['name', 'image', 'price', 'brand'],
  read: (page) => ({
    names: contents(page, 'twitter:title'),
    images: contents(page, 'twitter:image', 'twitter:image:src', 'link:image_src'),
    prices: cardRows(page, /^(?:price|preis|prix|precio|prezzo|prijs|preço|cena|цена)/i).map(
      (amount) => ({ amount })
    ),
    brands: cardRows(page, /^(?:brand|marke|marque|marca)/i),
  }),
};

export const documentTitle: Source = {
  gives: ['name'],
  read: (page) => ({ names: [page.title] }),
};
