import { currentDay } from '@/domain/dates/dates';
import type { Change } from '@/domain/library/changes';
import { formatMoney } from '@/domain/money/money';
import { nameVariant } from '@/domain/page/variants';
import { changesForPrice, changesFromCheck, type PriceCheck } from '@/domain/prices/priceCheck';
import { getPriceHistory, samePrice, withFormerVariant } from '@/domain/prices/priceHistory';
import { inSentence } from '@/domain/text/text';
import type { Money, PricePoint, Wish } from '@/domain/types';
import { changedWish } from '@/domain/wish/wishes';
import { deviceLocale } from '@/services/device/locale';
import { forgetStockSeen } from '../edit';
import { changeLibrary } from '../library/changeLibrary';
import { showErrorOnFailure } from '../screen/messageStore';
import { offerUndo } from './undo';
import { changeWishes } from './wishActions';

function storeFindings(checks: readonly PriceCheck[]): Promise<Change> {
  for (const { wish, soldOut } of checks) if (soldOut !== null) forgetStockSeen(wish);
  const byId = new Map(checks.map((check) => [check.wish.id, check]));
  const today = currentDay();
  return changeWishes([...byId.keys()], (wish) =>
    changesFromCheck(byId.get(wish.id) as PriceCheck, wish, today)
  );
}

/** Stores what the checks found without asking: each page's name, and whether it is sold out. */
export async function recordChecks(checks: readonly PriceCheck[]): Promise<void> {
  await showErrorOnFailure(storeFindings(checks));
}

/** Stores the name and the stock of a page that the user says is the right one. */
export function saveAcceptedPage(check: PriceCheck, onUndone: () => void): Promise<boolean> {
  return offerUndo(storeFindings([check]), {
    describe: (what) => `This page is now used for ${what}`,
    unchanged: 'This page is used for this check',
    onUndone,
  });
}

/**
 * Stores the size and colour that the user picked in a check, and that variant's stock. If it has
 * another price, the history notes that the prices so far were not this variant's.
 */
export function saveVariant(check: PriceCheck, onUndone: () => void): Promise<boolean> {
  const { id, size, color } = check.wish;
  if (check.soldOut !== null) forgetStockSeen(check.wish);
  const changing = changeLibrary(({ wishById, histories }, now) => {
    const wish = wishById.get(id);
    if (!wish) return {};
    const picked = changedWish(wish, { size, color }, now);
    const findings = changesFromCheck(check, picked, currentDay()) ?? {};
    const points = withFormerVariant(getPriceHistory(wish, histories.get(id)), wish, picked);
    const hasOtherPrice = check.newPrices.length > 0 && !check.holdsSaved;
    return {
      putWishes: [changedWish(picked, findings, now)],
      putHistories: hasOtherPrice ? [{ id, points }] : [],
    };
  });
  const name = nameVariant(check.wish) || 'Your choice';
  return offerUndo(changing, {
    describe: (what) => `${inSentence(name)} saved for ${what}`,
    onUndone,
  });
}

export interface TakenPrice {
  /** As it was when its price was checked. */
  wish: Wish;
  price: Money;
  /** In the new currency, if there is one. */
  comfort: number | null;
  /** Taking a page's price confirms that it is the same product, so its name is kept too. */
  pageName: string | null;
}

function describeTaken(what: string, [first, second]: readonly Wish[]): string {
  if (!first || second) return `New prices for ${what}`;
  return `${what} is now ${formatMoney(first.price ?? 0, first.currency, deviceLocale())}`;
}

/** One batch, with one Undo. Resolves to whether it was stored. */
export function takePrices(taken: readonly TakenPrice[]): Promise<boolean> {
  const byId = new Map(taken.map((one) => [one.wish.id, one]));
  const changing = changeWishes([...byId.keys()], (wish) => {
    const { wish: checked, price, comfort, pageName } = byId.get(wish.id) as TakenPrice;
    // Another browser tab may have changed the wish since, and the user has not seen that.
    const asChecked =
      checked.url === wish.url &&
      checked.price === wish.price &&
      checked.currency === wish.currency &&
      (price.currency === wish.currency || checked.priceComfort === wish.priceComfort);
    if (!asChecked) return null;
    return { ...changesForPrice(wish, price, comfort), pageName: pageName ?? wish.pageName };
  });
  return offerUndo(changing, {
    describe: describeTaken,
    unchanged: 'No price was taken: what was checked has changed since.',
    verb: 'changed',
  });
}

/** `at` is the point's place in the history, oldest first. The wish's own price stays. */
export function removePricePoint(id: string, at: number, point: PricePoint): Promise<boolean> {
  const changing = changeLibrary(({ wishById, histories }) => {
    const wish = wishById.get(id);
    const points = wish ? getPriceHistory(wish, histories.get(id)) : [];
    const isCurrent = at === points.length - 1 && wish?.price !== null;
    if (isCurrent || points[at]?.day !== point.day || !samePrice(points[at], point)) return {};
    return { putHistories: [{ id, points: points.filter((_point, other) => other !== at) }] };
  });
  const price = formatMoney(point.price, point.currency, deviceLocale());
  return offerUndo(changing, { describe: () => `${price} removed from the history` });
}
