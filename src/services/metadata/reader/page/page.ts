import type { Steps } from '@/domain/utils/steps';
import { plainText } from '../values/words';
import { attribute, firstAttribute, untrimmedText } from './elements';
import type { PageOutline } from './outline';

const MAX_METAS = 1000;
const MAX_LINKS = 300;
const NORMAL_URL = /^https?:\/\/(?:[a-z\d-]+\.)+[a-z]+\/[\w./,+@=-]*(?:\?[\w.,+&=%-]+)?$/;
const LINKS_KEPT = /^(?:canonical|image_src|(?:shortcut |apple-touch-)?icon)$/;

export interface PageUrls {
  /** After redirects. */
  url: string;
  /** As pasted, which may choose a variant. */
  pastedUrl?: string;
}

/** The outline, with what every source needs to know about the page as a whole. */
export interface Page extends PageOutline, PageUrls {
  /** What relative addresses start from. */
  base: string;
  /** In lower case, such as "de-ch", or empty. */
  locale: string;
  title: string;
  siteName: string;
  /** The meta tags' contents by lower-case `property` or `name`, and links by "link:" + `rel`. */
  tags: Map<string, string[]>;
}

/** Puts the base's scheme before "//host/path", and its scheme and host before "/path". */
function withBaseOrigin(address: string, base: string): string {
  if (!address.startsWith('/')) return address;
  const [origin = '', scheme = ''] = /^(https?:)\/\/[^/?#]+/.exec(base) ?? [];
  return (address.startsWith('//') ? scheme : origin) + address;
}

export function toAbsoluteUrl(address: string, base: string): string | null {
  // A phone's `URL` is written in JavaScript and slow, and most addresses need no parsing.
  const joined = withBaseOrigin(address, base);
  if (NORMAL_URL.test(joined) && !/\/\.|xn--/.test(joined)) return joined;
  try {
    return new URL(address, base).href;
  } catch {
    return null;
  }
}

/** The address's path, without a closing slash. The home page's is empty. */
export function getPath(url: string): string {
  return (url.split(/[?#]/)[0] ?? '').replace(/^[^/]*\/\/[^/]*|\/$/g, '');
}

/** The longest segment of the URL's path, which is usually made from the product's name. */
export function getSlug(url: string): string {
  const [longest = ''] = getPath(url.slice(0, 500))
    .split('/')
    .sort((a, b) => b.length - a.length);
  return longest;
}

/** The contents of all of these tags. */
export function getMetaTags({ tags }: Pick<Page, 'tags'>, ...keys: string[]): string[] {
  return keys.flatMap((key) => tags.get(key) ?? []);
}

/** The content of the first of these tags that the page has. */
export function getMetaTag(page: Pick<Page, 'tags'>, ...keys: string[]): string {
  return getMetaTags(page, ...keys)[0] ?? '';
}

/** Whether the page's Open Graph type says that it is about a product. */
export function isProductType(page: Page): boolean {
  return /product|book/i.test(getMetaTag(page, 'og:type'));
}

function* collectTags(outline: PageOutline): Steps<Page['tags']> {
  const tags: Page['tags'] = new Map();
  function add(key: string | null, content: string): void {
    if (!key || !content.trim()) return;
    const name = key.trim().toLowerCase();
    const contents = tags.get(name) ?? [];
    if (contents.length < 8) tags.set(name, [...contents, content.trim()]);
  }
  for (const meta of outline.byTag.meta.slice(0, MAX_METAS)) {
    const content = firstAttribute(outline, meta, ['content', 'value']);
    add(attribute(outline, meta, 'property'), content);
    add(attribute(outline, meta, 'name'), content);
    yield;
  }
  for (const link of outline.byTag.link.slice(0, MAX_LINKS)) {
    const rel = attribute(outline, link, 'rel');
    if (rel && LINKS_KEPT.test(rel)) add(`link:${rel}`, firstAttribute(outline, link, ['href']));
  }
  return tags;
}

export function* describePage(outline: PageOutline, address: PageUrls): Steps<Page> {
  const tags = yield* collectTags(outline);
  const [root] = outline.byTag.html;
  const [base] = outline.byTag.base;
  const language = root ? firstAttribute(outline, root, ['lang', 'xml:lang']) : '';
  const locale = language.length > 2 ? language : getMetaTag({ tags }, 'og:locale');
  return {
    ...outline,
    url: address.url,
    pastedUrl: address.pastedUrl,
    tags,
    base:
      (base && toAbsoluteUrl(firstAttribute(outline, base, ['href']), address.url)) ?? address.url,
    locale: (locale.startsWith(language) ? locale || language : language)
      .toLowerCase()
      .replace('_', '-'),
    title: outline.titleText
      ? plainText(untrimmedText(outline.html, outline.titleText).trim())
      : '',
    siteName: plainText(getMetaTag({ tags }, 'og:site_name', 'application-name')),
  };
}

/** Caches a generator's result per page. The other arguments of later calls are ignored. */
export function oncePerPage<Rest extends unknown[], Value>(
  work: (page: Page, ...rest: Rest) => Steps<Value>
): (page: Page, ...rest: Rest) => Steps<Value> {
  const known = new WeakMap<Page, Value>();
  return function* (page, ...rest) {
    const value = known.get(page) ?? (yield* work(page, ...rest));
    known.set(page, value);
    return value;
  };
}

/** Caches a plain function's result per page. */
export function valuePerPage<Value>(work: (page: Page) => Value): (page: Page) => Value {
  const known = new WeakMap<Page, Value>();
  return (page) => known.get(page) ?? (known.set(page, work(page)).get(page) as Value);
}
