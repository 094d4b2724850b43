import { instantToDay } from '../dates/dates';
import { memoizeLast } from '../utils/memoize';
import type { Day, Instant, Priority, Status, Wish } from '../types';

export const STATUS_NAMES: Record<Status, string> = {
  wanted: 'Wanted',
  considering: 'Considering',
  purchased: 'Purchased',
  paused: 'Paused',
};

export const PRIORITY_NAMES: Record<Priority, string> = { 1: 'Low', 2: 'Medium', 3: 'High' };

export function isActive(status: Status): boolean {
  return status === 'wanted' || status === 'considering';
}

/** Its decision date has come. A Paused wish is due like any other; a purchase has been decided. */
export function isDue({ status, decisionDate }: Wish, today: Day): boolean {
  return status !== 'purchased' && decisionDate !== null && decisionDate <= today;
}

/** Paused with no decision date. A Paused wish that has a date is only waiting. */
export function isLetGo({ status, decisionDate }: Wish): boolean {
  return status === 'paused' && decisionDate === null;
}

type Stamped = Pick<Wish, 'status' | 'pausedAt' | 'purchasedAt' | 'purchasedOn'>;

/** All the wishes of a batch change at one instant, whose day is slow to work out for each. */
export const dayOfChange = memoizeLast(instantToDay);

/** Entering Paused or Purchased stamps it, staying keeps the stamp, and leaving clears it. */
export function statusStamps(before: Stamped | undefined, status: Status, now: Instant): Stamped {
  const stays = before?.status === status;
  return {
    status,
    pausedAt: status !== 'paused' ? null : stays ? before.pausedAt : now,
    purchasedAt: status !== 'purchased' ? null : stays ? before.purchasedAt : now,
    purchasedOn: status !== 'purchased' ? null : stays ? before.purchasedOn : dayOfChange(now),
  };
}

export interface StatusStep {
  label: string;
  to: Exclude<Status, 'considering'>;
}

/** The changes that a swipe or a long press offers. */
export function quickSteps(status: Status): StatusStep[] {
  if (status === 'purchased') return [{ label: 'Mark wanted', to: 'wanted' }];
  return [
    isActive(status) ? { label: 'Pause', to: 'paused' } : { label: 'Resume', to: 'wanted' },
    { label: 'Mark purchased', to: 'purchased' },
  ];
}
