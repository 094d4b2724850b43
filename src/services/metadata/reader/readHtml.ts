import { cutAtWord } from '@/domain/text/cutAtWord';
import { LIMITS } from '@/domain/limits';
import type { Steps } from '@/domain/utils/steps';
import type { FetchedMetadata } from '@/domain/types';
import { findOtherImages } from './choose/otherImages';
import { chooseEssentials, completeProduct, type Product } from './choose/product';
import { createEarlyStop, type PageWithEssentials } from './earlyStop';
import { detectNonProductPage } from './notAProduct';
import { describePage, type PageUrls, type Page } from './page/page';
import { createPageParser, type PageParser } from './page/parse';

export interface PageRequest extends PageUrls {
  /** Whether to find the product's other pictures too, which takes longer. */
  otherImages?: boolean;
}

function* parseAndChoose(parser: PageParser, address: PageUrls): Steps<PageWithEssentials> {
  const settle = createEarlyStop(parser.outline, address);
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
  request: PageRequest
): Steps<{ page: Page; product: Product; details: FetchedMetadata }> {
  const parser = createPageParser(html);
  const { page, essentials } = yield* parseAndChoose(parser, request);
  const failure = yield* detectNonProductPage(page, essentials);
  if (failure) throw failure;
  const product = yield* completeProduct(page, essentials);
  const details = toMetadata(page, product);
  if (request.otherImages) {
    // Only after the rest is chosen, so that asking for pictures changes no other field.
    while (parser.step()) yield;
    details.otherImages = yield* findOtherImages(page, details.title ?? '', details.imageUrl);
  }
  return { page, product, details };
}

function toMetadata(page: Page, product: Product): FetchedMetadata {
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
    highestPrice: product.highestPrice,
    variants: product.variants,
    linkedVariant: product.linkedVariant,
    inStock: product.inStock?.value ?? null,
    otherImages: [],
  };
}

/** From a page's text to the product's details. */
export function* readHtml(html: string, request: PageRequest): Steps<FetchedMetadata> {
  return (yield* readProduct(html, request)).details;
}
