import type { FetchedMetadata, PagePrice, Variant } from '../types';
import {
  matchVariant,
  sharedValue,
  type VariantChoice,
  type VariantField,
  type VariantMatch,
} from './variants';

/** What a page has for each field of one wish. Null is nothing. */
export interface PageOffer {
  name: string | null;
  brand: string | null;
  size: string | null;
  color: string | null;
  /** In the shop's words. */
  category: string | null;
  /** The variant's picture, or else the page's main one. */
  imageUrl: string | null;
  variantImageUrl: string | null;
  /** The price to fill in. None where the variants that could be meant differ in price. */
  price: PagePrice | null;
  /** More readings of that price, where the page disagrees with itself. */
  otherPrices: PagePrice[];
  /** True marks the wish as sold out, false ends that mark, and null leaves it as it is. */
  soldOut: boolean | null;
}

export function variantPrice(
  { price, currency }: Pick<Variant, 'price' | 'currency'>,
  page: FetchedMetadata
): PagePrice | null {
  return price === null ? null : { price, currency: currency ?? page.currency };
}

const isSamePrice = (one: PagePrice | null, other: PagePrice | null): boolean =>
  one?.price === other?.price && one?.currency === other?.currency;

function isOnlyLinked([first, second]: readonly Variant[], page: FetchedMetadata): boolean {
  return page.linkedVariant !== null && first === page.variants[page.linkedVariant] && !second;
}

/** The price on which some of a page's variants agree. */
function agreedPrice(variants: readonly Variant[], page: FetchedMetadata): PagePrice | null {
  const [first = null, ...others] = variants.map((variant) => variantPrice(variant, page));
  if (!others.every((other) => isSamePrice(first, other))) return null;
  if (first !== null) return first;
  // The page's own price is that of the linked variant, or of all where none has its own.
  const isForAll = page.highestPrice === null && page.variants.every(({ price }) => price === null);
  return isOnlyLinked(variants, page) || isForAll ? variantPrice(page, page) : null;
}

/** The page's other prices are readings of its own price, and may hold another variant's. */
function otherReadings(price: PagePrice | null, page: FetchedMetadata): PagePrice[] {
  if (!isSamePrice(price, variantPrice(page, page))) return [];
  return page.otherPrices.filter(
    (other) => !page.variants.some((variant) => isSamePrice(other, variantPrice(variant, page)))
  );
}

/** The sizes of one colour look alike, so any picture of theirs will do. */
function candidatePicture(candidates: readonly Variant[]): string | null {
  if (sharedValue(candidates, 'color') === null) return sharedValue(candidates, 'imageUrl');
  return candidates.find(({ imageUrl }) => imageUrl !== null)?.imageUrl ?? null;
}

/** Many shops never say "in stock", so a price with no word of stock also means "not sold out". */
function toSoldOut(inStock: boolean | null, price: PagePrice | null): boolean | null {
  if (inStock !== null) return !inStock;
  return price === null ? null : false;
}

type VariantOffer = Pick<PageOffer, 'variantImageUrl' | 'price' | 'otherPrices' | 'soldOut'>;

function offerForAnyVariant(page: FetchedMetadata): VariantOffer {
  const { otherPrices, inStock } = page;
  const price = variantPrice(page, page);
  return { variantImageUrl: null, price, otherPrices, soldOut: toSoldOut(inStock, price) };
}

function offerForCandidates(candidates: readonly Variant[], page: FetchedMetadata): VariantOffer {
  const price = agreedPrice(candidates, page);
  // The page's own stock is that of the linked variant, or else "sold out" only if all are.
  const pageSpeaksForThem =
    page.linkedVariant === null ? page.inStock === false : isOnlyLinked(candidates, page);
  const inStock = sharedValue(candidates, 'inStock') ?? (pageSpeaksForThem ? page.inStock : null);
  const stockDiffers = candidates.some((one) => one.inStock !== candidates[0]?.inStock);
  return {
    variantImageUrl: candidatePicture(candidates),
    price,
    otherPrices: otherReadings(price, page),
    soldOut: stockDiffers ? null : toSoldOut(inStock, price),
  };
}

function offerForMatch(
  { variant, candidates, unlisted }: VariantMatch,
  { color }: VariantChoice,
  page: FetchedMetadata
): VariantOffer {
  // A choice that is not listed gets only its colour's picture and what all the variants share.
  if (unlisted.length > 0) {
    const { variants } = page;
    const ofColor = matchVariant({ size: null, color }, { variants, linkedVariant: null });
    const variantImageUrl = candidatePicture(ofColor.candidates);
    return { ...offerForCandidates(variants, page), variantImageUrl };
  }
  const isNarrowed = variant !== null || candidates.length < page.variants.length;
  return isNarrowed ? offerForCandidates(candidates, page) : offerForAnyVariant(page);
}

export function buildOffer(
  page: FetchedMetadata,
  choice: VariantChoice,
  match: VariantMatch
): PageOffer {
  const { title, brand, category, variants } = page;
  const meant = match.unlisted.length > 0 ? variants : match.candidates;
  const option = (field: VariantField): string | null =>
    variants.some((variant) => variant[field] !== null) ? sharedValue(meant, field) : page[field];
  const ofVariant = offerForMatch(match, choice, page);
  return {
    name: title,
    brand,
    category,
    size: option('size'),
    color: option('color'),
    imageUrl: ofVariant.variantImageUrl ?? page.imageUrl,
    ...ofVariant,
  };
}
