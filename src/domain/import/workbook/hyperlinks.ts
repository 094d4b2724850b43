import { readLinks } from '../../links/links';
import { hasWebScheme } from '../values/cells';
import { parseHyperlinkFormula } from '../values/hyperlinkFormula';

/** Words that can stand as the label of a Markdown link: one short line, with its brackets in pairs. */
const LABEL = /^(?:[^[\]\n]|\[[^[\]\n]*\]){1,500}$/;

/** The address of a HYPERLINK formula that spells it out. */
export function findFormulaLink(formula: string): string | undefined {
  const url = parseHyperlinkFormula(formula)?.url;
  return url && hasWebScheme(url) ? url : undefined;
}

/** A spreadsheet that makes a link of a typed address adds the scheme and a final slash. */
const bareAddress = (url: string): string => url.replace(/^https?:\/\/|\/$/gi, '');

/** Whether the text is the address itself, or its start without a path, a query or a cut-off end. */
function isAddressOnly(text: string, url: string): boolean {
  const start = text.replace(/(\.{3}|…)$/, '');
  const [shown, whole] = [bareAddress(start), bareAddress(url)];
  if (!shown.includes('.') || !whole.startsWith(shown)) return false;
  return start !== text || /^($|[/?#&])/.test(whole.slice(shown.length));
}

/**
 * A cell's text together with the links behind it. Words become a Markdown link. Any other text is
 * followed by the links that it does not already show.
 */
export function withLinks(text: string, targets: readonly string[]): string {
  const links = [...new Set(targets.map((url) => url.replace(/ /g, '%20')))];
  if (text === '' || targets.some((url) => isAddressOnly(text, url))) return links.join(' ');

  if (!text.includes('://') && /\p{L}/u.test(text) && LABEL.test(text)) {
    return [`[${text}](${links[0]})`, ...links.slice(1)].join(' ');
  }
  const shown = new Set(
    readLinks(text).map(({ start, end }) => bareAddress(text.slice(start, end)))
  );
  return [text, ...links.filter((url) => !shown.has(bareAddress(url)))].join(' ');
}
