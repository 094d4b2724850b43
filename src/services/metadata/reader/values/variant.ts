import type { Address } from '../page/page';

const LONGEST_LINK = 1000;
const NOT_A_CHOICE = /^(?:utm_|_)|^(?:ref|page|q|qty|quantity|lang|locale|country|currency)$/;

/** The `key=value` pairs of a link's query and fragment. A bare fragment has an empty key. */
function pairsOf(link: string): string[] {
  const [, ...parts] = link
    .slice(0, LONGEST_LINK)
    .toLowerCase()
    .replace(/&amp;/g, '&')
    .replace(/\+|%20/g, ' ')
    .split(/[?#&]/, 30);
  return parts
    .map((part) => (part.includes('=') ? part : `=${part}`))
    .filter((pair) => !pair.endsWith('=') && !NOT_A_CHOICE.test(pair.split('=')[0] ?? ''));
}

/** What the link says about which variant is meant. */
export function choicesIn({ url, pastedUrl = '' }: Address): string[] {
  return [...new Set([...pairsOf(pastedUrl), ...pairsOf(url)])];
}

/** Those of the link's choices that a variant with these addresses and ids answers to. */
export function choicesMatched(choices: string[], links: string[], ids: string[]): string[] {
  const pairs = links.flatMap(pairsOf);
  const values = ids.map((id) => id.toLowerCase());
  return choices.filter(
    (choice) => pairs.includes(choice) || values.includes(choice.slice(choice.indexOf('=') + 1))
  );
}

/** The one value that all of these variants have, if they agree. */
export function sharedBy<Variant>(variants: Variant[], valueOf: (one: Variant) => string): string {
  const [only = '', other] = new Set(variants.map(valueOf));
  return other === undefined ? only : '';
}

/** Whether the address makes one of the link's choices differently, as `?variant=1` and `?variant=2` do. */
export function namesOtherChoice(choices: string[], address: string): boolean {
  const keyOfPair = (pair: string): string => pair.slice(0, pair.indexOf('='));
  const keys = choices.map(keyOfPair).filter(Boolean);
  return pairsOf(address).some((pair) => keys.includes(keyOfPair(pair)) && !choices.includes(pair));
}

/** The variants that the link may mean: those that it matches best, which may be all. */
export function bestMatches<Entry extends { linkMatches: number }>(entries: Entry[]): Entry[] {
  const most = Math.max(...entries.map(({ linkMatches }) => linkMatches));
  return entries.filter(({ linkMatches }) => linkMatches === most);
}
