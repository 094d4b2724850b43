import {
  describeAdded,
  describeDate,
  describeVariant,
  SORTED_DATES,
} from '@/domain/browse/captions';
import { SIGNAL_NAMES } from '@/domain/browse/signals';
import { shopHost } from '@/domain/links/links';
import { wishScore } from '@/domain/wish/score';
import { PRIORITY_NAMES } from '@/domain/wish/status';
import type { Day, Signal, Sort, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import type { CellSize } from './cellSize';

export interface CellSubject {
  wish: Wish;
  today: Day;
  signal: Signal | null;
  /** How many wishes its group of alternatives holds. */
  alternatives: number;
  sortedDate: (typeof SORTED_DATES)[Sort];
}

export interface CellWords {
  /** Stands beside a tile's status. */
  score: string | null;
  /** The most needed first: those that do not fit whole are left out. */
  facts: string[];
  /** All of both, for a screen reader. */
  spoken: string[];
}

const given = (...facts: (string | null | false)[]): string[] =>
  facts.filter((fact): fact is string => Boolean(fact));

/** What a cell says besides its name, cost and status. */
export function getCellTexts(subject: CellSubject, { look, stacked }: CellSize): CellWords {
  const { wish, today, signal, alternatives, sortedDate } = subject;
  const locale = deviceLocale();
  const purchased = wish.status === 'purchased';
  const score = purchased ? null : `Score ${wishScore(wish, today)}`;
  const sorted = sortedDate?.(wish, today, locale) ?? null;
  const own = purchased && sorted !== null ? null : describeDate(wish, today, locale);
  const saidAlready = own === sorted || (signal === 'due' && wish.decisionDate === today);
  const date = saidAlready ? null : own;
  const pressing = signal && SIGNAL_NAMES[signal];
  const shop = wish.url && shopHost(wish.url);
  const variant = describeVariant(wish);
  const telling = given(
    pressing,
    variant,
    purchased
      ? wish.quantity > 1 && `${wish.quantity} bought`
      : alternatives > 1 && `One of ${alternatives}`
  );

  if (look === 'row') {
    const priority = PRIORITY_NAMES[wish.priority];
    const rest = given(sorted, date, ...telling, shop);
    const facts = [given(priority, score).join(' · '), ...rest];
    return { score: null, facts, spoken: given(priority, score, ...rest) };
  }
  const all = given(sorted, purchased && date, ...telling, shop);
  // A tile with nothing else to say shows a date.
  const facts = all.length > 0 ? all : given(date ?? describeAdded(wish, today, locale));
  if (look === 'smallTile') {
    const shown = given(signal === 'soldOut' && pressing, wish.size, wish.color);
    // Its spoken name begins with the words that show, in their order.
    const rest = facts.filter((fact) => fact !== variant && !shown.includes(fact));
    return { score: null, facts: shown, spoken: given(...shown, score, ...rest) };
  }
  const spoken = given(score, ...facts);
  return stacked
    ? { score: null, facts: given(score, ...facts), spoken }
    : { score, facts, spoken };
}
