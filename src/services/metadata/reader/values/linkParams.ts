import type { PageUrls } from '../page/page';

const MAX_LINK_LENGTH = 1000;
const IGNORED_PARAM = /^(?:utm_|_)|^(?:ref|page|q|qty|quantity|lang|locale|country|currency)$/;

/** The `key=value` pairs of a link's query and fragment. A bare fragment has an empty key. */
function getParams(link: string): string[] {
  const [, ...parts] = link
    .slice(0, MAX_LINK_LENGTH)
    .toLowerCase()
    .replace(/&amp;/g, '&')
    .replace(/\+|%20/g, ' ')
    .split(/[?#&]/, 30);
  return parts
    .map((part) => (part.includes('=') ? part : `=${part}`))
    .filter((pair) => !pair.endsWith('=') && !IGNORED_PARAM.test(pair.split('=')[0] ?? ''));
}

/** The link's parameters, any of which may select a variant. */
export function getLinkParams({ url, pastedUrl = '' }: PageUrls): string[] {
  return [...new Set([...getParams(pastedUrl), ...getParams(url)])];
}

/** The link's parameters that match a variant with these URLs and ids. */
export function matchLinkParams(choices: string[], links: string[], ids: string[]): string[] {
  const pairs = links.flatMap(getParams);
  const values = ids.map((id) => id.toLowerCase());
  return choices.filter(
    (choice) => pairs.includes(choice) || values.includes(choice.slice(choice.indexOf('=') + 1))
  );
}

/** The one value that all of these variants have, if they agree. */
export function commonValue<Variant>(
  variants: Variant[],
  getValue: (one: Variant) => string
): string {
  const [only = '', other] = new Set(variants.map(getValue));
  return other === undefined ? only : '';
}

/** Whether the URL has another value for one of the link's parameters. */
export function namesOtherVariant(choices: string[], address: string): boolean {
  const getParamName = (pair: string): string => pair.slice(0, pair.indexOf('='));
  const keys = choices.map(getParamName).filter(Boolean);
  return getParams(address).some(
    (pair) => keys.includes(getParamName(pair)) && !choices.includes(pair)
  );
}

/** The variants that the link may mean: those that it matches best, which may be all. */
export function bestMatches<Entry extends { linkMatches: number }>(entries: Entry[]): Entry[] {
  const most = Math.max(...entries.map(({ linkMatches }) => linkMatches));
  return entries.filter(({ linkMatches }) => linkMatches === most);
}
