// Where the fast-scroll thumb leads, and what it says there. Offsets count from the grid's top.
import { instantToDay, formatShortDay } from '../dates/dates';
import { formatMoney } from '../money/money';
import { wishCost } from '../wish/cost';
import { wishScore } from '../wish/score';
import type { Day, Wish } from '../types';
import { describeMonth } from './captions';
import {
  cellTop,
  firstVisibleIndex,
  headingIndex,
  scrollOffsetFor,
  sectionBottom,
  type Grid,
} from './grid';
import type { Ranking } from './orders';
import { indexLetter } from './readingOrder';
import { isSection, nameSection, type Section, type ViewRow } from './sections';

/** A view's rows as they are laid out, and the offsets between which it scrolls. */
export interface ScrollMap {
  rows: readonly ViewRow[];
  grid: Grid;
  /** Below 0, as the search and the totals stand above the grid. */
  start: number;
  end: number;
  viewport: number;
  ranking: Ranking;
  today: Day;
  locale: string;
}

const LEAST_SCREENS = 5;

export function needsFastScroll(grid: Grid, viewport: number): boolean {
  return viewport > 0 && grid.height > LEAST_SCREENS * viewport;
}

const SORT_VALUES: Record<Ranking, (wish: Wish, map: ScrollMap) => string | null> = {
  score: (wish, { today }) =>
    wish.status === 'purchased' ? null : `Score ${wishScore(wish, today)}`,
  bought: ({ purchasedOn }, { today, locale }) =>
    purchasedOn && formatShortDay(purchasedOn, today, locale),
  newest: ({ createdAt }, { locale }) => describeMonth(instantToDay(createdAt), locale),
  price(wish, { locale }) {
    const cost = wishCost(wish, 'one');
    return cost && formatMoney(cost.amount, cost.currency, locale);
  },
  decisionDate: ({ decisionDate }, { today, locale }) =>
    decisionDate && formatShortDay(decisionDate, today, locale),
  name: ({ name }) => indexLetter(name),
  myOrder: ({ name }) => name,
};

/** The last wish on the first line in view, so that a letter is named as soon as it has begun. */
function wishOnLine({ rows, grid }: ScrollMap, index: number): Wish | null {
  let last = headingIndex(grid, index) === index ? index + 1 : index;
  while (last + 1 < grid.count && cellTop(grid, last + 1) === cellTop(grid, last)) last += 1;
  const row = rows[last];
  return row === undefined || isSection(row) ? null : row;
}

export interface ScrollLabel {
  section: string | null;
  /** The letter, price, score or date. A short section needs none. */
  value: string | null;
}

export function labelAt(map: ScrollMap, offset: number): ScrollLabel {
  const { rows, grid, viewport, ranking, locale } = map;
  const index = firstVisibleIndex(grid, offset);
  const heading = headingIndex(grid, index);
  const isLong =
    heading === null || sectionBottom(grid, index) - cellTop(grid, heading) > 2 * viewport;
  const wish = isLong ? wishOnLine(map, index) : null;
  return {
    section: heading === null ? null : nameSection(rows[heading] as Section, locale),
    value: wish && SORT_VALUES[ranking](wish, map),
  };
}

const clamp = ({ start, end }: ScrollMap, offset: number): number =>
  Math.min(Math.max(offset, start), end);

/** A drag stops at a section's heading if that is within this share of the whole way. */
const SNAP_SHARE = 0.02;

/** Where a drag over that share of the track leads: to a whole line, or to a nearby heading. */
export function offsetForDrag(map: ScrollMap, share: number): number {
  const { grid, start, end, viewport } = map;
  const offset = clamp(map, start + share * (end - start));
  if (offset <= 0 || offset === end) return offset;
  const index = firstVisibleIndex(grid, offset);
  const heading = headingIndex(grid, index);
  const reach = Math.min(SNAP_SHARE * (end - start), viewport);
  const snaps = heading !== null && offset - cellTop(grid, heading) <= reach;
  return clamp(map, scrollOffsetFor(grid, snaps ? heading : index));
}

const STEP_SHARE = 0.1;

/** The least offset in `(low, high]` that passes a test which, once passed, stays so. Else `high`. */
function bisect(low: number, high: number, passes: (offset: number) => boolean): number {
  while (high - low > 1) {
    const middle = (low + high) / 2;
    if (passes(middle)) high = middle;
    else low = middle;
  }
  return high;
}

/**
 * Where one step of a screen reader leads: to the start of the next or the previous section or
 * letter, but no further than a tenth of the view.
 */
export function offsetForStep(map: ScrollMap, from: number, direction: 1 | -1): number {
  const { grid, start, end, viewport, ranking } = map;
  const landmarkAt = (offset: number): string => {
    const { section, value } = labelAt(map, offset);
    return ranking === 'name' ? `${section} ${value}` : `${section}`;
  };
  const reach = Math.max(STEP_SHARE * (end - start), viewport);
  const limit = clamp(map, from + direction * reach);
  let found: number;
  if (direction === 1) {
    const here = landmarkAt(from);
    found = bisect(from, limit, (offset) => landmarkAt(offset) !== here);
  } else {
    const lineAbove = scrollOffsetFor(grid, Math.max(firstVisibleIndex(grid, from) - 1, 0));
    const above = landmarkAt(lineAbove);
    found = bisect(limit, lineAbove, (offset) => landmarkAt(offset) === above);
  }
  const index = firstVisibleIndex(grid, found);
  if (index === 0) return start;
  return found === end ? end : clamp(map, scrollOffsetFor(grid, index));
}
