// What a loaded page says of a wish. One rule serves a single check and a list of them.
import { toCents } from '../money/money';
import { soldOutSeen } from '../page/stock';
import { fold } from '../text/text';
import type { Day, FetchedMetadata, Money, Wish } from '../types';
import type { WishChanges } from '../wish/wishes';

/** Why a page gave nothing. `skipped` was never asked for, as its shop had refused twice. */
export type PageFailure = 'offline' | 'refused' | 'timeout' | 'failed' | 'empty' | 'skipped';

export type Linked = Wish & { url: string };

/** Why a page's price may not be this wish's new price. */
export type Doubt = 'otherProduct' | 'soldOut' | 'severalPrices' | 'otherCurrency' | 'largeChange';

export type Verdict =
  'fell' | 'rose' | 'first' | 'backInStock' | 'soldOut' | 'inDoubt' | 'stayed' | 'failed';

export interface PriceCheck {
  /** As it was when its page was loaded. */
  wish: Linked;
  verdict: Verdict;
  /** The product's name, as read. */
  title: string | null;
  /** The page's prices, each once, but for the saved one. */
  newPrices: Money[];
  holdsSaved: boolean;
  doubts: Doubt[];
  /** What the page says of this wish's product, if anything. */
  inStock: boolean | null;
  /** The news in that: `back` is said only of a wish that was sold out. */
  stock: 'soldOut' | 'back' | null;
  /** Why there is no price at all. */
  failure: PageFailure | null;
}

export function hasLink(wish: Wish): wish is Linked {
  return wish.url !== null;
}

/** Those with a link. What has been bought is left out, unless there is nothing else. */
export function worthChecking(wishes: readonly Wish[]): Linked[] {
  const linked = wishes.filter(hasLink);
  const open = linked.filter(({ status }) => status !== 'purchased');
  return open.length > 0 ? open : linked;
}

/** Those in the wish's currency come first. A price that names none is taken to be in that one. */
function pricesOn(details: FetchedMetadata, { currency }: Wish): Money[] {
  if (details.price === null) return [];
  const distinct = new Map<string, Money>();
  for (const one of [{ ...details, price: details.price }, ...details.otherPrices]) {
    const money = { amount: one.price, currency: one.currency ?? currency };
    distinct.set(`${money.amount} ${money.currency}`, money);
  }
  const isForeign = (money: Money): number => Number(money.currency !== currency);
  return [...distinct.values()].sort((a, b) => isForeign(a) - isForeign(b));
}

const wordsOf = (name: string): string => fold(name).replace(/[^\p{L}\p{M}\p{N}+]/gu, '');

/** One word more makes another product, as in "Aero 2" and "Aero 2 Pro". */
function isOtherProduct({ redirectedTo, title }: FetchedMetadata, { name }: Wish): boolean {
  return redirectedTo !== undefined && (title === null || wordsOf(title) !== wordsOf(name));
}

function stockNews(inStock: boolean | null, { soldOutOn }: Wish): PriceCheck['stock'] {
  if (inStock === false) return 'soldOut';
  return inStock && soldOutOn !== null ? 'back' : null;
}

function doubtsAbout([found, another]: Money[], { price, currency }: Wish): Doubt[] {
  if (!found) return [];
  if (another) return ['severalPrices'];
  if (found.currency !== currency) return ['otherCurrency'];
  if (price === null) return [];
  return 2 * Math.abs(toCents(found.amount) - toCents(price)) > toCents(price)
    ? ['largeChange']
    : [];
}

function verdictOf(check: Omit<PriceCheck, 'verdict'>): Verdict {
  const { wish, newPrices, holdsSaved, doubts, stock } = check;
  const [found] = newPrices;
  if (stock === 'soldOut') return 'soldOut';
  if (doubts.length > 0) return 'inDoubt';
  if (holdsSaved || !found)
    return stock !== null ? 'backInStock' : holdsSaved ? 'stayed' : 'failed';
  return wish.price === null ? 'first' : found.amount < wish.price ? 'fell' : 'rose';
}

export function failedCheck(wish: Linked, failure: PageFailure): PriceCheck {
  const nothing = { title: null, newPrices: [], holdsSaved: false, doubts: [], stock: null };
  return { ...nothing, wish, inStock: null, verdict: 'failed', failure };
}

export function checkOf(wish: Linked, details: FetchedMetadata): PriceCheck {
  const prices = pricesOn(details, wish);
  const newPrices = prices.filter(
    ({ amount, currency }) => amount !== wish.price || currency !== wish.currency
  );
  const holdsSaved = newPrices.length < prices.length;
  const otherProduct = isOtherProduct(details, wish);
  // Another product's shelf says nothing of this one.
  const inStock = otherProduct ? null : details.inStock;
  const stock = stockNews(inStock, wish);
  const doubts: Doubt[] = holdsSaved ? [] : doubtsAbout(newPrices, wish);
  if (stock === 'soldOut') doubts.unshift('soldOut');
  if (otherProduct) doubts.unshift('otherProduct');
  const failure = prices.length === 0 ? ('empty' as const) : null;
  const { title } = details;
  const check = { wish, title, newPrices, holdsSaved, doubts, inStock, stock, failure };
  return { ...check, verdict: verdictOf(check) };
}

/** The price that starts ticked. Any other waits for the user's own tick. */
export function surePrice({ newPrices, holdsSaved, doubts }: PriceCheck): Money | null {
  return holdsSaved || doubts.length > 0 ? null : (newPrices[0] ?? null);
}

/** All that a check changes by itself. `wish` is as it is now. */
export function notingStock(check: PriceCheck, wish: Wish, today: Day): WishChanges | null {
  const soldOutOn = check.wish.url === wish.url ? soldOutSeen(check.inStock, today) : undefined;
  return soldOutOn === undefined || soldOutOn === wish.soldOutOn ? null : { soldOutOn };
}

/** The comfort that taking this price would leave behind in the old currency. */
export function strandedComfort({ priceComfort, currency }: Wish, found: Money): Money | null {
  return priceComfort === null || found.currency === currency
    ? null
    : { amount: priceComfort, currency };
}

/** No amount is carried into another currency. */
export function takingPrice(wish: Wish, found: Money, newComfort: number | null): WishChanges {
  return {
    price: found.amount,
    currency: found.currency,
    priceComfort: found.currency === wish.currency ? wish.priceComfort : newComfort,
  };
}
