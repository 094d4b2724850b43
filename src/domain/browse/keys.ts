import { dayNumber } from '../dates';
import { memoizeWeakly } from '../memoize';
import { scoreBasis, type ScoreBasis } from '../score';
import { spellingKey } from '../suggestions';
import { fold } from '../text';
import type { Wish } from '../types';
import { newestFirst } from '../wishes';

/** A wish with all that browsing compares, worked out once. The text keys wait for first use. */
export interface Keyed {
  wish: Wish;
  basis: ScoreBasis;
  category: string | null;
  decisionDay: number | null;
  name: string | undefined;
  text: string | undefined;
}

const keyed = memoizeWeakly((wish: Wish): Keyed => ({
  wish,
  basis: scoreBasis(wish),
  category: wish.category === null ? null : spellingKey(wish.category),
  decisionDay: wish.decisionDate === null ? null : dayNumber(wish.decisionDate),
  name: undefined,
  text: undefined,
}));

const OPENING_MARKS = /^[^\p{L}\p{N}]+(?=[\p{L}\p{N}])/u;

/** A number is led by its length, so that plain text order puts "Lamp 2" before "Lamp 10". */
export function readingOrderKey(name: string): string {
  return fold(name)
    .replace(OPENING_MARKS, '')
    .replace(
      /0*(\d+)/g,
      (_all, digits: string) => `0${String.fromCharCode(digits.length)}${digits}`
    );
}

export function nameKey(entry: Keyed): string {
  return (entry.name ??= readingOrderKey(entry.wish.name));
}

export function searchText(entry: Keyed): string {
  const { name, brand, category, notes, whyIWantIt } = entry.wish;
  return (entry.text ??= fold([name, brand, category, notes, whyIWantIt].join('\n')));
}

/** Builds every key of a wish ahead of need. */
export function prepareKeys(wish: Wish): void {
  const entry = keyed(wish);
  nameKey(entry);
  searchText(entry);
}

/** The wishes with their keys, newest first. */
export const indexOf = memoizeWeakly((wishes: readonly Wish[]): readonly Keyed[] =>
  newestFirst(wishes).map(keyed)
);
