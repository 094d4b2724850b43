import { LIMITS } from '../../../domain/limits';
import type { FetchedMetadata } from '../../../domain/types';
import { MetadataError } from '../errors';
import { earlyStop } from './earlyStop';
import type { Steps } from './pace';
import { describePage, type Address, type Page } from './page/page';
import { pageParser } from './page/parse';
import {
  confirmPrice,
  DECLARED_SOURCES,
  emptyChoice,
  INFERRED_SOURCES,
  rank,
  type Choice,
} from './rank';
import { isRefusal } from './refusal';

import { cutAtWord } from './values/words';

function detailsOf(page: Page, { name, image, price, brand }: Choice): FetchedMetadata {
  if (!name && !image && !price && !brand) throw new MetadataError('empty');
  return {
    title: name,
    imageUrl: image,
    price: price?.amount ?? null,
    currency: price?.currency ?? null,
    brand,
    siteName: cutAtWord(page.siteName, LIMITS.detail) || null,
    color: null,
    size: null,
    category: null,
    otherPrices: [],
  };
}

/** From a page's text to the product's details. */
export function* readHtml(html: string, address: Address): Steps<FetchedMetadata> {
  const parser = pageParser(html);
  const settle = earlyStop(parser.outline, address);
  while (parser.step()) {
    const settled = yield* settle();
    if (settled) return detailsOf(settled.page, settled.choice);
    yield;
  }

  const page = yield* describePage(parser.outline, address);
  const declared = yield* rank(page, DECLARED_SOURCES, emptyChoice());
  // A page that declares a price is selling something, even if that is a "404 Not Found" T-shirt.
  if (!declared.price && isRefusal(page)) throw new MetadataError('failed');
  const choice = yield* rank(page, INFERRED_SOURCES, declared);
  return detailsOf(page, yield* confirmPrice(page, choice));
}
