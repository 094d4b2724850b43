import type { PagePrice } from '@/domain/types';
import type { Steps } from '@/domain/utils/steps';
import { runText } from '../page/elements';
import type { Page } from '../page/page';
import { jsonLd } from '../sources/jsonLd';
import { microdata } from '../sources/microdata';
import { weighVisibleAmounts, areSideBySide, type WeighedAmount } from '../sources/visible/price';
import { isSamePrice } from '../values/price';
import { includesPrice, toPrices, readSourcePrice } from './sourcePrice';

const RANGE_JOINT = /^(?:[-–—~〜]|to|bis|à|a|tot|до)$/i;

/** Whether only a dash or a word such as "to" stands between the two amounts. */
function isRange(page: Page, low: WeighedAmount, high: WeighedAmount): boolean {
  if (high.value <= low.value || high.firstRun < low.firstRun || !areSideBySide(low, high))
    return false;
  const between = page.runs.slice(low.lastRun + 1, high.firstRun).map((run) => runText(page, run));
  const words = [low.after, ...between, high.before].map((text) =>
    text.replace(high.sign, '').trim()
  );
  return RANGE_JOINT.test([...new Set(words)].join(''));
}

/** The upper end of a range that begins at the chosen price, on show or in the page's data. */
export function* findHighestPrice(
  page: Page,
  name: string,
  chosen: PagePrice
): Steps<number | null> {
  const { all } = yield* weighVisibleAmounts(page, name);
  const former = all.filter(({ clues }) => clues.some(({ marksFormer }) => marksFormer));
  const lows = all.filter(({ value, weight }) => value === chosen.price && Number.isFinite(weight));
  const highs = all.filter(
    (high) => !former.includes(high) && lows.some((low) => isRange(page, low, high))
  );
  const [shown] = toPrices(page, highs, chosen.currency);
  if (shown?.currency === chosen.currency) return shown.price;

  for (const source of [jsonLd, microdata]) {
    const stated = yield* readSourcePrice(page, name, source);
    if (!stated?.highest || !isSamePrice(chosen, stated.value)) continue;
    // Some shops state a sale as a range from the new price to the old one.
    const isFormer = includesPrice(toPrices(page, former, chosen.currency), stated.highest);
    if (stated.highest.price > chosen.price && !isFormer) return stated.highest.price;
  }
  return null;
}
