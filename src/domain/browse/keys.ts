import { wishCost } from '../wish/cost';
import { dayNumber } from '../dates/dates';
import { linkKey, readLink, shopHost } from '../links/links';
import { memoize, memoizeWeakly } from '../utils/memoize';
import { scoreBasis, type ScoreBasis } from '../wish/score';
import { spellingKey } from '../wish/suggestions';
import { fold } from '../text/text';
import type { Money, Wish } from '../types';
import { newestFirst } from '../wish/wishes';
import { getOrderKey } from './myOrder';
import { readingOrderKey } from './readingOrder';
import { getSectionKeys } from './sections';

/** A wish with all that browsing compares, worked out once. The text keys wait for first use. */
export interface IndexedWish {
  wish: Wish;
  basis: ScoreBasis;
  cost: Money | null;
  category: string | null;
  decisionDay: number | null;
  name: string | undefined;
  text: string | undefined;
  shop: string | undefined;
  link: string | undefined;
  orderKey: string | undefined;
}

export const indexWish = memoizeWeakly((wish: Wish): IndexedWish => ({
  wish,
  basis: scoreBasis(wish),
  cost: wishCost(wish, 'one'),
  category: wish.category === null ? null : spellingKey(wish.category),
  decisionDay: wish.decisionDate === null ? null : dayNumber(wish.decisionDate),
  name: undefined,
  text: undefined,
  shop: undefined,
  link: undefined,
  orderKey: undefined,
}));

export function nameKey(entry: IndexedWish): string {
  return (entry.name ??= readingOrderKey(entry.wish.name));
}

export function cachedOrderKey(entry: IndexedWish): string {
  return (entry.orderKey ??= getOrderKey(entry.wish));
}

/** Search ignores the dashes in a number such as an ISBN, which may end in X or be half typed. */
const DASH_IN_NUMBER = /(\d)-(?=\d|x\b|$)/g;

const withoutNumberDashes = (text: string): string =>
  text.includes('-') ? text.replace(DASH_IN_NUMBER, '$1') : text;

function searchText(entry: IndexedWish): string {
  const { name, brand, size, color, category, notes, whyIWantIt } = entry.wish;
  return (entry.text ??= withoutNumberDashes(
    fold([name, brand, size, color, category, notes, whyIWantIt].join('\n'))
  ));
}

const HOST_ENDING = /(?:\.(?:com?|org?|net?|ac|edu|gov)(?=\.[a-z]{2}(?::|$)))?\.[^.]*$/;

/** A line for each place where a shop's name may begin: "\nuk.pine.test\npine.test". */
const shopLines = memoize((shop: string): string => {
  const labels = fold(shop).split('.');
  const named = shop.replace(HOST_ENDING, '').split('.');
  return named.map((_label, at) => `\n${labels.slice(at).join('.')}`).join('');
});

function shopText(entry: IndexedWish): string {
  const { url } = entry.wish;
  return (entry.shop ??= url === null ? '' : shopLines(shopHost(url)));
}

function linkText(entry: IndexedWish): string {
  const { url } = entry.wish;
  return (entry.link ??= url === null ? '' : fold(linkKey(url)));
}

const ADDRESS = /^(?:https?:\/\/|www\.).|^[^/]+\.[^/]+\//;

/** How the link of a wish would begin, if the word is an address. */
function linkStartIn(word: string): string | null {
  if (!ADDRESS.test(word)) return null;
  const reading = readLink(word.includes('://') ? word : `https://${word}`);
  return reading.ok ? linkKey(reading.url) : null;
}

/** Whether a folded word occurs in a wish's text, or begins the name of its shop or its link. */
export function matchesWord(word: string): (entry: IndexedWish) => boolean {
  const searched = withoutNumberDashes(word);
  const lineStart = `\n${word}`;
  const linkStart = linkStartIn(word);
  return (entry) =>
    (entry.text ?? searchText(entry)).includes(searched) ||
    (entry.shop ?? shopText(entry)).includes(lineStart) ||
    (linkStart !== null && (entry.link ?? linkText(entry)).startsWith(linkStart));
}

/** Builds every key of a wish ahead of need. */
export function prepareKeys(wish: Wish): void {
  const entry = indexWish(wish);
  nameKey(entry);
  searchText(entry);
  shopText(entry);
  linkText(entry);
  cachedOrderKey(entry);
  getSectionKeys(wish);
}

/** After an edit, only the edited wishes need new entries. Null if the wishes or their order differ. */
function updateIndex(index: readonly IndexedWish[], wishes: readonly Wish[]): IndexedWish[] | null {
  if (index.length !== wishes.length) return null;
  const updated = index.slice();
  for (let at = 0; at < wishes.length; at += 1) {
    const wish = wishes[at] as Wish;
    const old = (index[at] as IndexedWish).wish;
    if (wish === old) continue;
    if (wish.id !== old.id || wish.createdAt !== old.createdAt) return null;
    updated[at] = indexWish(wish);
  }
  return updated;
}

let latestIndex: readonly IndexedWish[] = [];

/** The wishes with their keys, newest first. */
export const indexWishes = memoizeWeakly((wishes: readonly Wish[]): readonly IndexedWish[] => {
  latestIndex = updateIndex(latestIndex, wishes) ?? newestFirst(wishes).map(indexWish);
  return latestIndex;
});
