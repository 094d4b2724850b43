import { findOffsets } from './search';

/** An element whose contents the parser skips. */
export interface SkippedElement {
  /** Where its end tag starts, or where it ends if it has none. */
  end: number;
  isMenu: boolean;
}

const WITHOUT_WORDS = new Set(['script', 'style', 'svg', 'select']);
const MENU_TAGS = new Set(['nav', 'footer']);
const MENU_TAGS_BEFORE_HEADING = new Set(['header', 'div', 'ul']);
// Classes such as "has-menu" and "nav-open" are on a wrapper of the whole page, not on the menu.
const NAMED_AS_MENU = /(?<!(?:has|with|no)[-_]+)(?:menu|nav)(?![-_]*(?:is[-_])?(?:open|close))/i;
const NOT_IN_A_MENU = ['<h1', '<main', 'readcrumb'];
const LOADING_LINK = /^[^>]*?rel="(?:stylesheet|alternate|[a-z-]*pre[a-z]+)"[^<>]*>/;
// A smaller menu is cheap to parse, and may really be a strip of pictures or the product's tabs.
const MIN_MENU_LINKS = 25;
const MAX_NESTED = 3000;
const TAG_REACH = 300;

/** Where the end tag of an element starts, counting those of its kind inside it, or -1. */
function findEndTag(html: string, tag: string, from: number): number {
  const [start, end] = [`<${tag}`, `</${tag}`];
  // In code, a start tag is only text. An end tag in capitals is left to the tokenizer.
  if (tag === 'script' || tag === 'style') {
    const close = html.indexOf(end, from);
    return close < 0 || html.slice(from, close).includes(`${tag.toUpperCase()}>`) ? -1 : close;
  }
  let [at, open] = [from, 1];
  for (let nested = 0; nested < MAX_NESTED;) {
    const close = html.indexOf(end, at);
    if (close < 0) break;
    const opened = findOffsets(html.slice(at, close), start, MAX_NESTED).length;
    nested += opened;
    open += opened - 1;
    if (open === 0) return close;
    at = close + end.length;
  }
  return -1;
}

/**
 * Returns a function that says whether the element at a start tag can be skipped: a script, a
 * style, an SVG, a resource link, a `<select>` or a large menu. Without a JIT, searching for the
 * end tag is much faster than tokenizing, and menus are most of the markup before the product.
 */
export function createSkipFinder(
  html: string
): (tag: string, from: number) => SkippedElement | null {
  const heading = html.indexOf('<h1');
  const beforeHeading = html.slice(0, Math.max(0, heading));
  // Failed searches may cover the page's length once in total, which keeps parsing linear.
  let searchLeft = html.length;

  function mayBeMenu(tag: string, from: number): boolean {
    if (MENU_TAGS.has(tag)) return true;
    if (from > heading || !MENU_TAGS_BEFORE_HEADING.has(tag)) return false;
    const end = Math.min(html.indexOf('>', from), from + TAG_REACH);
    return tag === 'header' || NAMED_AS_MENU.test(html.slice(from, end));
  }

  return (tag, from) => {
    if (tag === 'link') {
      const loading = LOADING_LINK.exec(html.slice(from, from + TAG_REACH));
      return loading && { end: from + loading[0].length, isMenu: false };
    }
    const isMenu = !WITHOUT_WORDS.has(tag);
    if (searchLeft < 0 || (isMenu && !mayBeMenu(tag, from))) return null;
    const text = isMenu && from < heading ? beforeHeading : html;
    const end = findEndTag(text, tag, from);
    const inner = isMenu && end >= 0 ? html.slice(from, end) : '';
    const isRead =
      isMenu &&
      (findOffsets(inner, '<a ', MIN_MENU_LINKS).length < MIN_MENU_LINKS ||
        NOT_IN_A_MENU.some((mark) => inner.includes(mark)));
    if (end >= 0 && !isRead) return { end, isMenu };
    searchLeft -= (end < 0 ? text.length : end) - from;
    return null;
  };
}
