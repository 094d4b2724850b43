// The one way from a page to a wish. The editor, an import and a price check present its answer.
import { toCents } from '../money/money';
import type { FetchedMetadata, Money, PagePrice, Variant, Wish } from '../types';
import { buildOffer, variantPrice, type PageOffer } from './offer';
import { isSameProduct, type ReadPurpose } from './sameProduct';
import { matchVariant, varyingFields, type VariantMatch } from './variants';

/** A saved wish, or what the editor's form holds so far. `url` is the link that was read. */
export type WishToMatch = Pick<
  Wish,
  'name' | 'pageName' | 'size' | 'color' | 'price' | 'currency'
> & {
  url: string;
};

/** Why a page's price may not be the wish's new price. */
export type Doubt =
  | 'otherProduct'
  | 'soldOut'
  | 'unlistedVariant'
  /** The saved price stands only in the page's hidden data, and the page shows another. */
  | 'supersededPrice'
  | 'severalPrices'
  | 'otherCurrency'
  | 'largeChange';

export interface PageMatch extends VariantMatch {
  /** If not, nothing of the offer may be taken without the user's tick. */
  sameProduct: boolean;
  offer: PageOffer;
  /** The price depends on a variant that the wish does not name, so only the user can say. */
  needsVariant: boolean;
  /** The saved price is still among those that could be this wish's. */
  holdsSavedPrice: boolean;
  /** The other prices that could be this wish's, each once, with those in its currency first. */
  newPrices: Money[];
  /** The gravest first. */
  doubts: Doubt[];
}

/** The upper end of the page's range, unless the variants' own prices say more. */
function rangeEnd({ highestPrice, currency, variants }: FetchedMetadata): PagePrice | null {
  if (highestPrice === null || variants.some(({ price }) => price !== null)) return null;
  return { price: highestPrice, currency };
}

function differInPrice(variants: readonly Variant[]): boolean {
  return variants.some(({ price }) => price !== variants[0]?.price);
}

function possiblePrices(page: FetchedMetadata, match: VariantMatch, offer: PageOffer): PagePrice[] {
  const ofVariants = match.candidates.map((variant) => variantPrice(variant, page));
  const end = match.unlisted.length > 0 ? null : rangeEnd(page);
  return [
    ...(offer.price ? [offer.price, ...offer.otherPrices] : []),
    ...(differInPrice(match.candidates) ? ofVariants : []),
    ...(end ? [variantPrice(page, page), end] : []),
  ].filter((price) => price !== null);
}

/** A price that names no currency is taken to be in the wish's. */
const toMoney = ({ price, currency }: PagePrice, wish: WishToMatch): Money => ({
  amount: price,
  currency: currency ?? wish.currency,
});

function isSavedPrice(price: PagePrice, wish: WishToMatch): boolean {
  return price.price === wish.price && toMoney(price, wish).currency === wish.currency;
}

function isWithinRange(wish: WishToMatch, page: FetchedMetadata): boolean {
  const end = rangeEnd(page);
  if (end === null || page.price === null || wish.price === null) return false;
  const sameCurrency = toMoney(end, wish).currency === wish.currency;
  return sameCurrency && page.price <= wish.price && wish.price <= end.price;
}

function distinctAmounts(prices: PagePrice[], wish: WishToMatch): Money[] {
  const amounts = prices.map((price) => toMoney(price, wish));
  const distinct = new Map(amounts.map((money) => [`${money.amount} ${money.currency}`, money]));
  const isForeign = (money: Money): number => Number(money.currency !== wish.currency);
  return [...distinct.values()].sort((a, b) => isForeign(a) - isForeign(b));
}

function doubtAboutChange(
  [found, another]: Money[],
  { price, currency }: WishToMatch
): Doubt | null {
  if (!found) return null;
  if (another) return 'severalPrices';
  if (found.currency !== currency) return 'otherCurrency';
  if (price === null) return null;
  const change = Math.abs(toCents(found.amount) - toCents(price));
  return 2 * change > toCents(price) ? 'largeChange' : null;
}

/** Says whether a page is the wish's product, which variant is meant, and what the page offers. */
export function matchPage(
  wish: WishToMatch,
  page: FetchedMetadata,
  purpose: ReadPurpose
): PageMatch {
  const sameProduct = isSameProduct(wish, page, purpose);
  const match = matchVariant(wish, page);
  const offer = buildOffer(page, wish, match);

  const prices = possiblePrices(page, match, offer);
  const saved = prices.filter((price) => isSavedPrice(price, wish));
  const holdsSavedPrice = saved.some(({ superseded }) => !superseded) || isWithinRange(wish, page);
  const newPrices = distinctAmounts(
    prices.filter((price) => !isSavedPrice(price, wish)),
    wish
  );

  const doubts: Doubt[] = [];
  if (!sameProduct) doubts.push('otherProduct');
  if (sameProduct && offer.soldOut) doubts.push('soldOut');
  if (sameProduct && match.unlisted.length > 0 && offer.price === null)
    doubts.push('unlistedVariant');
  // One variant's price is not sure where another, which could be meant too, has none.
  const aboutChange = differInPrice(match.candidates)
    ? 'severalPrices'
    : doubtAboutChange(newPrices, wish);
  const aboutPrice = saved.length > 0 ? 'supersededPrice' : aboutChange;
  if (aboutPrice && !holdsSavedPrice) doubts.push(aboutPrice);

  const needsVariant =
    doubts.includes('unlistedVariant') ||
    (sameProduct && differInPrice(match.candidates) && varyingFields(match.candidates).length > 0);
  return { ...match, sameProduct, offer, needsVariant, holdsSavedPrice, newPrices, doubts };
}
