import { cutAtWord } from '@/domain/cutAtWord';
import { LIMITS } from '@/domain/limits';
import type { Steps } from '@/domain/steps';
import type { FetchedMetadata } from '@/domain/types';
import { chooseEssentials, completeProduct, type Product } from './choose/product';
import { earlyStop, type PageWithEssentials } from './earlyStop';
import { failureOf } from './notAProduct';
import { describePage, type Address, type Page } from './page/page';
import { pageParser } from './page/parse';

function* parseAndChoose(html: string, address: Address): Steps<PageWithEssentials> {
  const parser = pageParser(html);
  const settle = earlyStop(parser.outline, address);
  while (parser.step()) {
    const reading = yield* settle();
    if (reading) return reading;
    yield;
  }
  const page = yield* describePage(parser.outline, address);
  return { page, essentials: yield* chooseEssentials(page) };
}

/** The page's product, with the source of each field. Throws a `MetadataError` if it has none. */
export function* readProduct(
  html: string,
  address: Address
): Steps<{ page: Page; product: Product }> {
  const { page, essentials } = yield* parseAndChoose(html, address);
  const failure = yield* failureOf(page, essentials);
  if (failure) throw failure;
  return { page, product: yield* completeProduct(page, essentials) };
}

export function detailsOf(page: Page, product: Product): FetchedMetadata {
  return {
    title: product.name?.value ?? null,
    imageUrl: product.image?.value ?? null,
    price: product.price?.value.price ?? null,
    currency: product.price?.value.currency ?? null,
    brand: product.brand?.value ?? null,
    siteName: cutAtWord(page.siteName, LIMITS.detail) || null,
    color: product.color?.value ?? null,
    size: product.size?.value ?? null,
    category: product.category?.value ?? null,
    otherPrices: product.otherPrices,
    inStock: null,
    otherImages: [],
  };
}

/** From a page's text to the product's details. */
export function* readHtml(html: string, address: Address): Steps<FetchedMetadata> {
  const { page, product } = yield* readProduct(html, address);
  return detailsOf(page, product);
}
