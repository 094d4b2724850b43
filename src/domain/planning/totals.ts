import { wishCost } from '../wish/cost';
import { formatMoney, toCents } from '../money/money';
import { alternativeGroups } from './alternatives';
import { STATUS_NAMES } from '../wish/status';
import type { Money, Status, Wish } from '../types';

export const TOTAL_NAMES: Record<Status, string> = {
  ...STATUS_NAMES,
  purchased: 'Paid',
  paused: 'Not spent',
};

type CentsByCurrency = Record<string, number>;

function add(cents: CentsByCurrency, { amount, currency }: Money): void {
  cents[currency] = (cents[currency] ?? 0) + toCents(amount);
}

function largestFirst(cents: CentsByCurrency): Money[] {
  return Object.entries(cents)
    .map(([currency, sum]) => ({ currency, amount: sum / 100 }))
    .sort((a, b) => b.amount - a.amount);
}

/**
 * What the wishes `shown` cost, by status and currency. Every purchase counts. Alternatives that are
 * still open count once, by the dearest. Paused alternatives count once too, and only if the whole group
 * among `all` is Paused: while one is open or bought, that money has not been saved.
 */
export function totalsByStatus(
  shown: readonly Wish[],
  all: readonly Wish[]
): Record<Status, Money[]> {
  const cents: Record<Status, CentsByCurrency> = {
    wanted: {},
    considering: {},
    purchased: {},
    paused: {},
  };
  const dearest = new Map<string, { status: Status; cost: Money }>();
  const allPaused = new Map<string, boolean>();
  const isAllPaused = (group: string): boolean => {
    if (!allPaused.has(group)) {
      const alternatives = alternativeGroups(all).get(group) ?? [];
      allPaused.set(group, !alternatives.some(({ status }) => status !== 'paused'));
    }
    return allPaused.get(group) === true;
  };
  for (let at = 0; at < shown.length; at += 1) {
    const wish = shown[at] as Wish;
    const cost = wishCost(wish, 'all');
    if (cost === null) continue;
    const { status, alternativeGroup } = wish;
    if (alternativeGroup === null || status === 'purchased') add(cents[status], cost);
    else if (status !== 'paused' || isAllPaused(alternativeGroup)) {
      const other = dearest.get(alternativeGroup);
      if (!other || isDearer(status, cost, other)) dearest.set(alternativeGroup, { status, cost });
    }
  }
  dearest.forEach(({ status, cost }) => add(cents[status], cost));
  return {
    wanted: largestFirst(cents.wanted),
    considering: largestFirst(cents.considering),
    purchased: largestFirst(cents.purchased),
    paused: largestFirst(cents.paused),
  };
}

/** By the bare amount, as the Price sort has it. No tie depends on the order of the wishes. */
function isDearer(status: Status, cost: Money, other: { status: Status; cost: Money }): boolean {
  if (cost.amount !== other.cost.amount) return cost.amount > other.cost.amount;
  return status === other.status ? cost.currency < other.cost.currency : status === 'wanted';
}

/** One sum per currency, whatever the status, with alternatives counted once. The largest comes first. */
export function sumByCurrency(wishes: readonly Wish[]): Money[] {
  const cents: CentsByCurrency = {};
  for (const sum of Object.values(totalsByStatus(wishes, wishes)).flat()) add(cents, sum);
  return largestFirst(cents);
}

/** "30.00 EUR + 5.00 GBP". A line breaks only at the `gap` before a plus. */
export function formatTotal(total: readonly Money[], locale: string, gap = ' '): string {
  return total
    .map(({ amount, currency }) => formatMoney(amount, currency, locale).replace(/ /g, '\u00a0'))
    .join(`${gap}+\u00a0`);
}
