import type { Steps } from '@/domain/utils/steps';
import type { PagePrice, Variant } from '@/domain/types';
import { getSlug, getMetaTag, type Page } from '../page/page';
import { openGraph, productTags, twitterCard } from '../sources/metaTags';
import { brandRow, shopSpellings } from '../sources/visible/brand';
import { parseBrand, isMentioned } from '../values/brand';
import { parseCategory, parseColor, parseSize } from '../values/details';
import { parseImageUrl, looksSiteWide } from '../values/image';
import { isShopName, mentionsShop } from '../values/shop';
import { paddedWords } from '../values/words';
import { firstValid, type Chosen } from './firstValid';
import { hasSiteWideTags, chooseName } from './name';
import { findOtherPrices } from './otherPrices';
import { choosePrice, type ChosenPrice } from './price';
import { findHighestPrice } from './priceRange';
import { chooseStock } from './stock';
import { withVariants } from './withVariants';

/** The fields that nearly every product page has. */
export interface Essentials {
  name: Chosen<string> | null;
  image: Chosen<string> | null;
  price: ChosenPrice | null;
  brand: Chosen<string> | null;
}

export interface Product extends Essentials {
  color: Chosen<string> | null;
  size: Chosen<string> | null;
  category: Chosen<string> | null;
  otherPrices: PagePrice[];
  highestPrice: number | null;
  inStock: Chosen<boolean> | null;
  variants: Variant[];
  linkedVariant: number | null;
}

const SHARING_SOURCES = [openGraph, productTags, twitterCard];

/** A picture that looks site-wide is used only if the page has no other. */
function* chooseImage(page: Page, name: Chosen<string> | null): Steps<Chosen<string> | null> {
  const title = name?.value ?? '';
  const areTagsSiteWide =
    hasSiteWideTags(page) && getMetaTag(page, 'og:title') !== '' && name?.source !== openGraph;
  let passedOver: Chosen<string> | null = null;
  const own = yield* firstValid(page, 'images', title, (written, source) => {
    const value = parseImageUrl(page, written, title);
    if (!value || !SHARING_SOURCES.includes(source)) return value;
    if (!looksSiteWide(page, value, title, areTagsSiteWide)) return value;
    passedOver ??= { value, source, note: "it may be the whole shop's, but there is no other" };
    return null;
  });
  return own ?? passedOver;
}

/** Replaces an account name that shoppers never see, such as "pine-dev", with the shop's name. */
function withoutAccountName(page: Page, brand: Chosen<string>): Chosen<string> {
  const words = paddedWords(brand.value);
  const shop = mentionsShop(page, brand.value)
    ? shopSpellings(page).find((each) => words.includes(paddedWords(each)))
    : undefined;
  return shop && !isMentioned(page, brand.value)
    ? { ...brand, value: shop, note: 'as the shop spells its name' }
    : brand;
}

/**
 * A shop that sells many brands often puts its own name in the data, and the real brand in a table
 * row. The row wins only if a title or the URL has it too, since it may also name a factory.
 */
export function* chooseBrand(page: Page, name: string): Steps<Chosen<string> | null> {
  const stated = yield* firstValid(page, 'brands', name, parseBrand);
  const brand = stated && withoutAccountName(page, stated);
  if (!brand || !isShopName(page, brand.value)) return brand;
  const row = yield* firstValid(page, 'brands', name, parseBrand, [brandRow]);
  const titles = paddedWords(`${name} ${page.title} ${getSlug(page.url)}`);
  return row && !mentionsShop(page, row.value) && titles.includes(paddedWords(row.value))
    ? { ...row, note: "the stated brand is the shop's name" }
    : brand;
}

/** The name is chosen first, because the other fields are searched for near it. */
export function* chooseEssentials(page: Page): Steps<Essentials> {
  const name = yield* chooseName(page);
  return {
    name,
    image: yield* chooseImage(page, name),
    price: yield* choosePrice(page, name?.value ?? ''),
    brand: yield* chooseBrand(page, name?.value ?? ''),
  };
}

export function* completeProduct(page: Page, essentials: Essentials): Steps<Product> {
  const name = essentials.name?.value ?? '';
  const brand = essentials.brand?.value ?? '';
  const fields = yield* withVariants(page, name, {
    price: essentials.price,
    image: essentials.image,
    color: yield* firstValid(page, 'colors', name, parseColor),
    size: yield* firstValid(page, 'sizes', name, parseSize),
    inStock: yield* chooseStock(page, name),
  });
  return {
    ...essentials,
    ...fields,
    category: yield* firstValid(page, 'categories', name, (written) =>
      parseCategory(page, written, name, brand)
    ),
    otherPrices: yield* findOtherPrices(page, name, fields.price),
    highestPrice: fields.price && (yield* findHighestPrice(page, name, fields.price.value)),
  };
}
