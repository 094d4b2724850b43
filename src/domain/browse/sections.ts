// How one tab's sorted wishes are cut into sections, and how those become the rows of a view.
import { shopHost } from '../links/links';
import { groupBy } from '../utils/groupBy';
import { memoize, memoizeWeakly } from '../utils/memoize';
import { spellingKey, valuesInUse } from '../wish/suggestions';
import type { Grouping, Wish } from '../types';
import { describeMonth } from './captions';
import { readingOrderKey } from './readingOrder';

export type GroupField = Exclude<Grouping, 'none'>;

export const GROUPING_NAMES: Record<Grouping, string> = {
  none: 'None',
  category: 'Category',
  brand: 'Brand',
  shop: 'Shop',
};

/** Wishes under one heading. It is never empty. */
export interface Section {
  /** Stays the same while wishes come and go. */
  id: string;
  /**
   * What its wishes share. A `missing` section holds those that lack the value grouped or sorted
   * by, and its id is its name. The `inactive` one holds Paused and Purchased under the Active sort.
   */
  kind: GroupField | 'month' | 'missing' | 'inactive';
  wishes: Wish[];
}

export interface SectionedWishes {
  /** These come first, under no heading. */
  leading: Wish[];
  sections: Section[];
}

/** A wish's cell, or a section's heading. */
export type ViewRow = Wish | Section;

export const isSection = (row: ViewRow): row is Section => 'wishes' in row;

/** The last section, such as "No price". There is none without wishes. */
export function missingSection(name: string, wishes: Wish[]): Section[] {
  return wishes.length > 0 ? [{ id: name, kind: 'missing', wishes }] : [];
}

/** Sorts as the name is read. Only names that differ in nothing but case share a key. */
const sectionKey = memoize((name: string) => `${readingOrderKey(name)}\0\0${spellingKey(name)}`);

const NO_KEY = '';

export const getSectionKeys = memoizeWeakly(
  ({ category, brand, url }: Wish): Record<GroupField, string> => ({
    category: category === null ? NO_KEY : sectionKey(category),
    brand: brand === null ? NO_KEY : sectionKey(brand),
    shop: url === null ? NO_KEY : sectionKey(shopHost(url)),
  })
);

/** Sections go by name, and the wishes keep their order inside each. */
export function sectionsByField(sorted: Wish[], field: GroupField): Section[] {
  const groups = groupBy(sorted, (wish) => getSectionKeys(wish)[field]);
  const lacking = groups.get(NO_KEY) ?? [];
  groups.delete(NO_KEY);
  return [...groups.keys()]
    .sort()
    .map((id): Section => ({ id, kind: field, wishes: groups.get(id) as Wish[] }))
    .concat(missingSection(`No ${field}`, lacking));
}

/** `purchases` is sorted by day, in either direction, and the months follow that. */
export function sectionsByMonth(purchases: Wish[]): Section[] {
  const months = groupBy(purchases, ({ purchasedOn }) => purchasedOn && purchasedOn.slice(0, 7));
  return Array.from(months, ([id, wishes]) => ({ id, kind: 'month', wishes }));
}

/** Takes the Paused wishes out of `scored`, and puts them in one section with the purchases. */
export function splitOffInactive(scored: Wish[], purchased: Wish[]): SectionedWishes {
  const active: Wish[] = [];
  const paused: Wish[] = [];
  for (let at = 0; at < scored.length; at += 1) {
    const wish = scored[at] as Wish;
    (wish.status === 'paused' ? paused : active).push(wish);
  }
  const wishes = paused.concat(purchased);
  return {
    leading: active,
    sections: wishes.length > 0 ? [{ id: 'inactive', kind: 'inactive', wishes }] : [],
  };
}

/** The Paused wishes come first. */
const countStatuses = memoizeWeakly((wishes: Wish[]): string[] => {
  const firstPurchase = wishes.findIndex(({ status }) => status === 'purchased');
  const paused = firstPurchase < 0 ? wishes.length : firstPurchase;
  return Object.entries({ paused, purchased: wishes.length - paused }).flatMap(([status, count]) =>
    count > 0 ? `${count} ${status}` : []
  );
});

/** Names are worked out only for the sections on screen, as a view can have thousands. */
export function nameSection({ id, kind, wishes }: Section, locale: string): string {
  switch (kind) {
    case 'category':
    case 'brand':
      return valuesInUse(wishes, kind)[0] as string;
    case 'shop':
      return shopHost(wishes[0]?.url as string);
    case 'month':
      return describeMonth(id, locale);
    case 'missing':
      return id;
    case 'inactive':
      return countStatuses(wishes).join(', ');
  }
}

/** Every wish in the order shown, whether or not its section is folded. */
export function listWishes({ leading, sections }: SectionedWishes): Wish[] {
  const all = leading.slice();
  sections.forEach(({ wishes }) => append(all, wishes));
  return all;
}

export interface ViewRows {
  rows: ViewRow[];
  /** The indexes of the headings among the rows. */
  headings: number[];
}

export function listRows(
  { leading, sections }: SectionedWishes,
  isFolded: (section: Section) => boolean
): ViewRows {
  const rows: ViewRow[] = leading.slice();
  const headings = sections.map((section) => {
    const index = rows.push(section) - 1;
    if (!isFolded(section)) append(rows, section.wishes);
    return index;
  });
  return { rows, headings };
}

/** Spreading is far quicker than a loop without a JIT, but too many arguments overflow the stack. */
const MOST_ARGUMENTS = 4096;

function append<Item>(target: Item[], items: readonly Item[]): void {
  if (items.length <= MOST_ARGUMENTS) return void target.push(...items);
  for (let at = 0; at < items.length; at += MOST_ARGUMENTS)
    target.push(...items.slice(at, at + MOST_ARGUMENTS));
}
