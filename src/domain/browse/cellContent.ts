// What a tile or a row says about its wish, besides the name and the status.
import { shopHost } from '../links/links';
import { wishScore } from '../wish/score';
import { PRIORITY_NAMES } from '../wish/status';
import type { Day, Layout, Signal, Sort, Wish } from '../types';
import { describeCost, describeDate, SORTED_DATES } from './captions';
import { SIGNAL_NAMES } from './signals';

export interface CellSubject {
  wish: Wish;
  today: Day;
  sort: Sort;
  signal: Signal | null;
  /** How many wishes its group of alternatives holds. */
  alternatives: number;
}

export interface Fact {
  text: string;
  /** Facts are quiet, unless they name a signal or a High priority. */
  emphasis?: Signal | 'high';
}

export interface CellContent {
  /** Brand, size and colour. */
  details: string[];
  cost: string;
  facts: Fact[];
  /** Follows the facts, where there is room. */
  shop: string | null;
}

const isGiven = <Value>(value: Value | null | false): value is Value => Boolean(value);

const toFacts = (...facts: (Fact | string | null | false)[]): Fact[] =>
  facts.filter(isGiven).map((fact) => (typeof fact === 'string' ? { text: fact } : fact));

export function getCellContent(
  { wish, today, sort, signal, alternatives }: CellSubject,
  { layout, compact }: { layout: Layout; compact: boolean },
  locale: string
): CellContent {
  const details = [wish.brand, wish.size, wish.color].filter(isGiven);
  const cost = describeCost(wish, locale);
  const purchased = wish.status === 'purchased';
  const score = purchased ? null : `Score ${wishScore(wish, today)}`;
  const signalFact = signal && { text: SIGNAL_NAMES[signal], emphasis: signal };

  const sortedDate = SORTED_DATES[sort]?.(wish, today, locale) ?? null;
  const ownDate = purchased && sortedDate !== null ? null : describeDate(wish, today, locale);
  const isRepeat = ownDate === sortedDate || (signal === 'due' && wish.decisionDate === today);
  const date = isRepeat ? null : ownDate;

  if (compact) {
    const isWaiting = wish.status === 'paused' && (wish.decisionDate ?? '') > today;
    // A compact tile is mostly picture, and spares no line for the score.
    const rank = purchased ? date : layout === 'list' && score;
    const sortedBy = sort === 'score' ? rank : sortedDate;
    // A waiting wish is not ranked with the others, so its day says more than its score.
    const fact = isWaiting && sortedDate === null ? date : sortedBy;
    return { details, cost, facts: toFacts(fact, signalFact), shop: null };
  }

  const shop = wish.url && shopHost(wish.url);
  const count = purchased
    ? wish.quantity > 1 && `${wish.quantity} bought`
    : alternatives > 1 && `One of ${alternatives}`;
  if (layout === 'grid') {
    const facts = toFacts(score, sortedDate, signalFact, signal !== 'due' && date, count);
    return { details, cost, facts, shop };
  }
  const rank: Fact = {
    text: [PRIORITY_NAMES[wish.priority], score].filter(isGiven).join(' · '),
    emphasis: wish.priority === 3 ? 'high' : undefined,
  };
  return { details, cost, facts: toFacts(rank, sortedDate, date, signalFact, count), shop };
}
