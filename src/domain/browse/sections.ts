// How one tab's sorted wishes fall into sections.
import { dayToDate, instantToDay } from '../dates/dates';
import type { Day, Wish } from '../types';

/** A line across the layout, over the wishes of its section. */
export type Divider = { id: string } & (
  | { divider: 'heading' | 'folded' | 'unfolded'; text: string }
  | { divider: 'month'; firstDay: Day; purchases: Wish[] }
);

export type WishOrDivider = Wish | Divider;

export interface Arranged {
  rows: WishOrDivider[];
  /** Where the dividers stand among the rows. */
  dividers: number[];
  /** The tab's wishes in order, with those that are folded away. */
  held: Wish[];
}

/** The divider stands only if there are wishes `after` it. */
export function inTwoSections(before: Wish[], divider: Divider | null, after: Wish[]): Arranged {
  const held = before.concat(after);
  if (divider === null || after.length === 0) return { rows: held, dividers: [], held };
  const below = divider.divider === 'folded' ? [] : after;
  const rows = (before as WishOrDivider[]).concat([divider], below);
  return { rows, dividers: [before.length], held };
}

/** Wanted and Considering by score, then Paused and Purchased behind one row. */
export function activeFirst(
  scored: Wish[],
  purchased: Wish[],
  divider: 'heading' | 'folded' | 'unfolded'
): Arranged {
  const active: Wish[] = [];
  const paused: Wish[] = [];
  for (let at = 0; at < scored.length; at += 1) {
    const wish = scored[at] as Wish;
    (wish.status === 'paused' ? paused : active).push(wish);
  }
  const text = Object.entries({ paused, purchased })
    .flatMap(([status, { length }]) => (length > 0 ? `${length} ${status}` : []))
    .join(', ');
  return inTwoSections(active, { id: 'resting', divider, text }, paused.concat(purchased));
}

export const boughtAt = ({ purchasedAt, updatedAt }: Wish): string => purchasedAt ?? updatedAt;

/** The device's month around an instant. Its ends are instants, which compare as text. */
function monthAround(instant: string): { firstDay: Day; from: string; until: string } {
  const firstDay = `${instantToDay(instant).slice(0, 8)}01`;
  const next = new Date(firstDay);
  next.setUTCMonth(next.getUTCMonth() + 1);
  const startOf = (day: Day): string => dayToDate(day, '00:00').toISOString();
  // No day can be written after the year 9999.
  const until = next.getUTCFullYear() > 9999 ? '~' : startOf(next.toISOString().slice(0, 10));
  return { firstDay, from: startOf(firstDay), until };
}

/** `held` is in order of purchase, either way. */
export function byMonth(held: Wish[]): Arranged {
  const rows: WishOrDivider[] = [];
  const dividers: number[] = [];
  let month: ReturnType<typeof monthAround> | undefined;
  let purchases: Wish[] = [];
  for (let at = 0; at < held.length; at += 1) {
    const wish = held[at] as Wish;
    const instant = boughtAt(wish);
    if (month === undefined || instant < month.from || instant >= month.until) {
      month = monthAround(instant);
      purchases = [];
      dividers.push(rows.length);
      rows.push({
        id: `month of ${wish.id}`,
        divider: 'month',
        firstDay: month.firstDay,
        purchases,
      });
    }
    purchases.push(wish);
    rows.push(wish);
  }
  return { rows, dividers, held };
}
