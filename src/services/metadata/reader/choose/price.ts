import type { Steps } from '@/domain/utils/steps';
import type { PagePrice } from '@/domain/types';
import type { PageSource } from '../findings';
import type { Page } from '../page/page';
import { jsonLd } from '../sources/jsonLd';
import { largeShops } from '../sources/largeShops';
import { openGraph } from '../sources/metaTags';
import { microdata } from '../sources/microdata';
import { scriptData } from '../sources/scriptData';
import {
  weighVisibleAmounts,
  areSideBySide,
  isShownAnywhere,
  shownPrice,
} from '../sources/visible/price';
import { PRICE_THRESHOLDS } from '../sources/visible/priceThresholds';
import { hasMisplacedPoint, isPriceFragment, isSamePrice } from '../values/price';
import { getLinkParams } from '../values/linkParams';
import type { Chosen } from './firstValid';
import { SOURCES_BY_FIELD, STRUCTURED_SOURCES } from './order';
import {
  includesPrice,
  isInRange,
  toPrices,
  readSourcePrice,
  type SourcePrice,
} from './sourcePrice';

export interface ChosenPrice extends Chosen<PagePrice> {
  /** A price that it overruled, and that may still be right. */
  overruled?: PagePrice;
  /** The variants' listed prices, where it is a sale price and nothing says which variants it is for. */
  listed?: PagePrice[];
}

function* findFirstPrice(page: Page, name: string): Steps<SourcePrice | null> {
  for (const source of SOURCES_BY_FIELD.prices) {
    const sourcePrice = yield* readSourcePrice(page, name, source);
    if (sourcePrice || (yield* source.read(page, name)).exhausted?.includes('prices'))
      return sourcePrice;
  }
  return null;
}

function* findLinkedPrice(page: Page, name: string): Steps<SourcePrice | null> {
  for (const source of getLinkParams(page).length > 0 ? STRUCTURED_SOURCES : []) {
    const sourcePrice = yield* readSourcePrice(page, name, source);
    if (sourcePrice?.rawPrice.linked) return sourcePrice;
  }
  return null;
}

/** Whether the page's data or scripts give this price too. */
function* isStated(page: Page, name: string, shown: PagePrice): Steps<boolean> {
  for (const source of [jsonLd, microdata, scriptData]) {
    const stated = yield* readSourcePrice(page, name, source);
    if (stated && includesPrice([stated.value, ...stated.alternatives], shown)) return true;
  }
  return false;
}

/** The distinct prices of the variants that a source lists. */
function* listVariantPrices(
  page: Page,
  name: string,
  source: PageSource
): Steps<Set<number | string>> {
  const { variants } = yield* source.read(page, name);
  const prices = variants?.entries.flatMap((entry) => entry.prices.slice(0, 1)) ?? [];
  return new Set(prices.map(({ amount }) => Number(amount) || amount));
}

/** Keeps a price from tags or data, unless the visible page shows that another one applies. */
function* checkAgainstPage(
  page: Page,
  name: string,
  stated: SourcePrice
): Steps<ChosenPrice | null> {
  const { source, rawPrice, value, alternatives } = stated;
  const amounts = yield* weighVisibleAmounts(page, name);
  const onShow = toPrices(page, amounts.all, value.currency);
  yield;
  const shops = yield* readSourcePrice(page, name, largeShops);
  const shown = shops?.value ?? toPrices(page, amounts.current.slice(0, 1), value.currency)[0];
  const isOnShow = onShow.some((each) => isSamePrice(each, value));

  if (!isOnShow && rawPrice.discontinued && !shown) return null;
  const currency = value.currency ?? shown?.currency ?? null;
  const kept = { source, value: { ...value, currency } };
  if (shown?.price === value.price) return kept;

  if (
    shown &&
    !isOnShow &&
    shown.currency === currency &&
    hasMisplacedPoint(value.price, shown.price)
  ) {
    // "1.500" on show may also be the stated 1500.
    const isSame = amounts.current[0]?.value === value.price;
    return isSame ? kept : { source, value: shown, note: 'with its point where the page shows it' };
  }
  const isStruckOut = includesPrice(toPrices(page, amounts.former, value.currency), value);
  if (rawPrice.linked) {
    // A page as served often shows its first variant, whichever one the link names.
    const listed = yield* listVariantPrices(page, name, source);
    const isReduced = shown && isStruckOut && listed.size > 0 && !listed.has(shown.price);
    if (listed.size !== 1 && !isReduced) return kept;
  }

  if (shown && isStruckOut) {
    return { source: shownPrice, value: shown, note: `the page strikes out ${value.price}` };
  }
  const data = source === openGraph ? yield* readSourcePrice(page, name, jsonLd) : null;
  if (data && includesPrice(data.former, value) && data.value.price < value.price) {
    return { source: jsonLd, value: data.value, note: `the data strikes out ${value.price}` };
  }
  if (!shown) return kept;
  const [best] = amounts.current;
  const subscriptions = amounts.all.filter(({ plan }) => plan === 'subscription');
  if (best?.plan === 'oneTime' && includesPrice(toPrices(page, subscriptions, currency), value)) {
    return { source: shownPrice, value: shown, note: `${value.price} is for a subscription` };
  }
  const variant = alternatives.find(({ price }) => price === shown.price);
  if (variant) {
    const picked = { ...variant, currency: variant.currency ?? currency };
    return { source, value: picked, note: 'of its several prices, the one on show' };
  }
  // The lowest of a range may be a used copy's or a spare part's.
  const isLowestOnShow = includesPrice(toPrices(page, amounts.current, value.currency), value);
  if (amounts.isSure && !isLowestOnShow && isInRange(stated, shown)) {
    return { source: shownPrice, value: shown, note: 'of its range, the price on show' };
  }
  if (isOnShow || isPriceFragment(shown.price, value.price)) return kept;
  // A script may have yet to draw the sale price beside the usual one.
  if (!shops && best?.isRegular && shown.currency === currency && shown.price > value.price)
    return kept;
  // If a script has not rendered the price yet, a far lower amount may be an accessory's. That does
  // not apply if the stated number is visible with another currency's sign.
  const isFarLower =
    shown.currency === currency &&
    shown.price < value.price * PRICE_THRESHOLDS.deepestCut &&
    !includesPrice(onShow, value);
  // A sold-out page often drops its price, and shows what to buy in its place.
  const isClear = amounts.isSure && !isFarLower && !rawPrice.soldOut;
  const isSure = shops !== null || isClear || (yield* isStated(page, name, shown));
  if (!isSure || (yield* isShownAnywhere(page, value))) return kept;
  const note = `the page nowhere shows ${value.price}`;
  return { source: shops?.source ?? shownPrice, value: shown, note, overruled: kept.value };
}

/** Chooses among equally likely visible amounts, preferring the one that script data has too. */
function* preferPriceInScript(page: Page, name: string, best: PagePrice): Steps<ChosenPrice> {
  const amounts = yield* weighVisibleAmounts(page, name);
  const [first] = amounts.current;
  // Scripts often hold the price before a reduction, which then stands beside the reduced one.
  const unreduced = amounts.alternatives.filter(
    (alternative) =>
      first && !(alternative.value > first.value && areSideBySide(alternative, first))
  );
  const alternatives = toPrices(page, unreduced, best.currency);
  const script = alternatives.length > 0 ? yield* readSourcePrice(page, name, scriptData) : null;
  const backed = alternatives.find(
    ({ price }) => price === script?.value.price && price !== best.price
  );
  return backed
    ? { source: shownPrice, value: backed, note: 'a script has it too', overruled: best }
    : { source: shownPrice, value: best };
}

export function* choosePrice(page: Page, name: string): Steps<ChosenPrice | null> {
  const first = yield* findFirstPrice(page, name);
  if (!first) return null;
  const { source, value } = first;
  if (source === largeShops) return { source, value };
  if (source === shownPrice) return yield* preferPriceInScript(page, name, value);

  const linked = first.rawPrice.linked ? null : yield* findLinkedPrice(page, name);
  if (!linked) return yield* checkAgainstPage(page, name, first);
  const isSame = linked.value.price === value.price;
  const currency = (isSame ? value.currency : null) ?? linked.value.currency ?? value.currency;
  const chosen = yield* checkAgainstPage(page, name, {
    ...linked,
    value: { ...linked.value, currency },
  });
  return chosen && { note: "the link's variant", ...chosen };
}
