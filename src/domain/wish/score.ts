import { dayNumber } from '../dates/dates';
import { toCents } from '../money/money';
import type { Day, Wish } from '../types';

export type Scored = Pick<
  Wish,
  'priority' | 'price' | 'priceComfort' | 'decisionDate' | 'targetDate'
>;

export const SCORE_MAXIMUMS = { priority: 40, time: 30, price: 30 } as const;

export type ScoreParts = Record<keyof typeof SCORE_MAXIMUMS, number>;

/**
 * All of a score that does not change with the date. Parts are held in thirds of a point and the
 * price part as a fraction, so that a total of exactly 62.5 is not rounded down by float error.
 */
export interface ScoreBasis {
  priorityThirds: number;
  priceThirds: number;
  priceDivisor: number;
  dueDay: number | null;
}

export function scoreBasis(plan: Scored): ScoreBasis {
  const { price, priceComfort, decisionDate, targetDate } = plan;
  const due =
    decisionDate !== null && targetDate !== null && targetDate < decisionDate
      ? targetDate
      : (decisionDate ?? targetDate);
  let priceThirds = 45;
  let priceDivisor = 1;
  if (price !== null && priceComfort !== null) {
    if (price <= priceComfort) priceThirds = 90;
    else if (price >= 2 * priceComfort) priceThirds = 0;
    else {
      priceDivisor = toCents(priceComfort);
      priceThirds = 90 * (2 * priceDivisor - toCents(price));
    }
  }
  return {
    priorityThirds: plan.priority * 40,
    priceThirds,
    priceDivisor,
    dueDay: due === null ? null : dayNumber(due),
  };
}

function timeThirds(dueDay: number | null, today: number): number {
  if (dueDay === null) return 30;
  const days = dueDay - today;
  return days <= 0 ? 90 : days >= 90 ? 0 : 90 - days;
}

/** `today` is a day number. */
export function scoreOn(basis: ScoreBasis, today: number): number {
  const thirds = basis.priorityThirds + timeThirds(basis.dueDay, today);
  return Math.round((thirds * basis.priceDivisor + basis.priceThirds) / (3 * basis.priceDivisor));
}

export function wishScore(plan: Scored, today: Day): number {
  return scoreOn(scoreBasis(plan), dayNumber(today));
}

/**
 * Whole parts that add up to the score, each within a point of its exact value. Only time moves
 * with the date, so it takes up the rounding where it can, and priority never does.
 */
export function scoreParts(plan: Scored, today: Day): ScoreParts {
  const basis = scoreBasis(plan);
  const priority = Math.round(basis.priorityThirds / 3);
  const rest = wishScore(plan, today) - priority;
  const exactTime = timeThirds(basis.dueDay, dayNumber(today)) / 3;
  const besidePrice = rest - Math.round(basis.priceThirds / (3 * basis.priceDivisor));
  const time = Math.min(Math.ceil(exactTime), Math.max(Math.floor(exactTime), besidePrice));
  return { priority, time, price: rest - time };
}
