import { dayNumber } from '../dates';
import { shopOf } from '../links';
import { memoize, memoizeWeakly } from '../memoize';
import { scoreBasis, type ScoreBasis } from '../score';
import { spellingKey } from '../suggestions';
import { fold } from '../text';
import type { Wish } from '../types';
import { newestFirst } from '../wishes';
import { readingOrderKey } from './readingOrder';

/** A wish with all that browsing compares, worked out once. The text keys wait for first use. */
export interface Keyed {
  wish: Wish;
  basis: ScoreBasis;
  category: string | null;
  decisionDay: number | null;
  name: string | undefined;
  text: string | undefined;
  shop: string | undefined;
}

const keyed = memoizeWeakly((wish: Wish): Keyed => ({
  wish,
  basis: scoreBasis(wish),
  category: wish.category === null ? null : spellingKey(wish.category),
  decisionDay: wish.decisionDate === null ? null : dayNumber(wish.decisionDate),
  name: undefined,
  text: undefined,
  shop: undefined,
}));

export function nameKey(entry: Keyed): string {
  return (entry.name ??= readingOrderKey(entry.wish.name));
}

function searchText(entry: Keyed): string {
  const { name, brand, category, notes, whyIWantIt } = entry.wish;
  return (entry.text ??= fold([name, brand, category, notes, whyIWantIt].join('\n')));
}

const HOST_ENDING = /(?:\.(?:com?|org?|net?|ac|edu|gov)(?=\.[a-z]{2}(?::|$)))?\.[^.]*$/;

/** A line for each place where a shop's name may begin: "\nuk.pine.test\npine.test". */
const shopLines = memoize((shop: string): string => {
  const labels = fold(shop).split('.');
  const named = shop.replace(HOST_ENDING, '').split('.');
  return named.map((_label, at) => `\n${labels.slice(at).join('.')}`).join('');
});

function shopText(entry: Keyed): string {
  const { url } = entry.wish;
  return (entry.shop ??= url === null ? '' : shopLines(shopOf(url)));
}

/** Whether a folded word occurs in a wish's text, or begins the name of its shop. */
export function matchesWord(word: string): (entry: Keyed) => boolean {
  const lineStart = `\n${word}`;
  return (entry) =>
    (entry.text ?? searchText(entry)).includes(word) ||
    (entry.shop ?? shopText(entry)).includes(lineStart);
}

/** Builds every key of a wish ahead of need. */
export function prepareKeys(wish: Wish): void {
  const entry = keyed(wish);
  nameKey(entry);
  searchText(entry);
  shopText(entry);
}

/** The wishes with their keys, newest first. */
export const indexOf = memoizeWeakly((wishes: readonly Wish[]): readonly Keyed[] =>
  newestFirst(wishes).map(keyed)
);
