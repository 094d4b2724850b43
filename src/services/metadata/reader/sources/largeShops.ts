import { shopHost } from '@/domain/links/links';
import { pageSource } from '../findings';
import type { Steps } from '@/domain/utils/steps';
import { firstAttribute, runCount, runText, getText } from '../page/elements';
import { textsAt, valuesAt } from '../page/json';
import { parseLoosely } from '../page/looseJson';
import type { Element } from '../page/outline';
import type { Page } from '../page/page';
import { select } from '../page/search';
import { stockAmong, stockInLine } from '../values/stock';
import { findAmountsInElement, amountText } from './visible/amounts';

/** Where a shop keeps each detail, as selectors in order of trust. */
interface ShopRule {
  host: RegExp;
  name: string[];
  image: string[];
  price: string[];
  brand: string[];
  color: string[];
  size: string[];
  stock: string[];
  /** If this button exists, "Temporarily out of stock" means a back order. */
  buyButton?: string;
}

const SHOPS: ShopRule[] = [
  {
    host: /(?:^|\.)amazon\.[a-z.]+$/,
    name: ['#productTitle', '#ebooksProductTitle', '#btAsinTitle', '#title'],
    image: ['#landingImage', '#imgBlkFront', '#ebooksImgBlkFront', '#main-image'],
    price: [
      '#corePriceDisplay_desktop_feature_div .priceToPay',
      '#corePriceDisplay_mobile_feature_div .priceToPay',
      '#corePriceDisplay_desktop_feature_div .apex-pricetopay-value',
      '#corePrice_desktop .apexPriceToPay',
      '#corePrice_feature_div .a-price',
      '#corePrice_mobile_feature_div .a-price',
      '#apex_desktop .priceToPay',
      '#apex_desktop .apexPriceToPay',
      '#priceblock_dealprice',
      '#priceblock_saleprice',
      '#priceblock_ourprice',
      '#price_inside_buybox',
      '#newBuyBoxPrice',
      '#kindle-price',
      '#price',
      '#buybox .offer-price',
      '#buybox .kindle-price',
      '#tmmSwatches .selected',
    ],
    brand: [
      '.po-brand .a-span9',
      '#bylineInfo',
      '#bylineInfo .contributorNameID',
      '#bylineInfo .author .a-link-normal',
      '#brand',
    ],
    color: [
      '#inline-twister-expanded-dimension-text-color_name',
      '#variation_color_name .selection',
      '.po-color .a-span9',
    ],
    size: [
      '#inline-twister-expanded-dimension-text-size_name',
      '#variation_size_name .selection',
      '.po-size .a-span9',
    ],
    stock: ['#availability', '#outOfStock'],
    buyButton: '#add-to-cart-button',
  },
  {
    host: /(?:^|\.)ebay\.[a-z.]+$/,
    name: ['.x-item-title__mainTitle'],
    image: [],
    price: ['.x-price-primary', '#prcIsum', '#mm-saleDscPrc'],
    brand: ['.ux-labels-values--brand .ux-labels-values__values'],
    color: ['.ux-labels-values--color .ux-labels-values__values'],
    size: ['.ux-labels-values--size .ux-labels-values__values'],
    stock: ['#qtyAvailability'],
  },
];

const GALLERY_DATA = /colorImages['"]: ?\{ ?['"]initial/;
const MAX_GALLERY_LENGTH = 30_000;
const MAX_PICTURES = 12;

function* firstValues<Value>(
  page: Page,
  selectors: string[],
  getValues: (element: Element) => Value[]
): Steps<Value[]> {
  for (const selector of selectors) {
    const element = select(page, selector);
    const values = element ? getValues(element).filter(Boolean) : [];
    if (values.length > 0) return values;
    yield;
  }
  return [];
}

/** The largest shops, whose pages carry few tags and are too crowded for the general rules. */
export const largeShops = pageSource('large shops', function* (page) {
  const rule = SHOPS.find(({ host }) => host.test(shopHost(page.url)));
  if (!rule) return {};
  const text = (element: Element): string[] => [getText(page, element)];
  const names = yield* firstValues(page, rule.name, text);
  const [stock] = yield* firstValues(page, rule.stock, (element) => [
    stockAmong(
      runCount(page, element) > 0 ? [stockInLine(runText(page, page.runs[element.firstRun]))] : []
    ),
  ]);
  const isBackOrder = stock?.inStock === false && rule.buyButton && select(page, rule.buyButton);
  return {
    names,
    images: yield* firstValues(page, rule.image, (element) => [
      firstAttribute(page, element, ['data-old-hires', 'data-a-hires']),
      /"(https?:[^"]+)"/.exec(firstAttribute(page, element, ['data-a-dynamic-image']))?.[1] ?? '',
      firstAttribute(page, element, ['src']),
    ]),
    prices: yield* firstValues(page, rule.price, (element) =>
      findAmountsInElement(page, element)
        .filter(({ sign }) => sign !== '')
        .map((figure) => ({ amount: amountText(figure) }))
    ),
    // A book's byline lists authors, formats and links, so a later selector picks the author.
    brands: yield* firstValues(page, rule.brand, (element) =>
      element.endRun - element.firstRun <= 2 ? text(element) : []
    ),
    colors: yield* firstValues(page, rule.color, text),
    sizes: yield* firstValues(page, rule.size, text),
    stock: isBackOrder ? { inStock: true } : stock,
    exhausted: names.length > 0 ? ['prices'] : [],
  };
});

/** Amazon's gallery, which its script lists in full size. Each picture comes as the addresses of its sizes. */
export function* largeShopGallery(page: Page): Steps<string[][]> {
  const at = page.html.search(GALLERY_DATA);
  if (at < 0) return [];
  const [gallery] = yield* parseLoosely(page.html.slice(at, at + MAX_GALLERY_LENGTH), 1);
  return valuesAt(gallery, 'initial')
    .slice(0, MAX_PICTURES)
    .map((picture) => textsAt(picture, ['hires', 'large']));
}
