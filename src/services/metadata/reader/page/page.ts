import type { Steps } from '../pace';
import { plainText } from '../values/words';
import { attribute, firstAttribute, runText } from './elements';
import type { Outline } from './outline';

const MOST_LINKS = 300;

export interface Address {
  /** After redirects. */
  url: string;
  pastedUrl?: string;
}

/** The outline, with what every source needs to know about the page as a whole. */
export interface Page extends Outline, Address {
  /** What relative addresses start from. */
  base: string;
  /** In lower case, such as "de-ch", or empty. */
  locale: string;
  title: string;
  siteName: string;
  /** The contents of the meta tags, by lower-case `property` or `name`, and links by "link:" + `rel`. */
  tags: Map<string, string[]>;
}

export function absolute(address: string, base: string): string | null {
  try {
    return new URL(address, base).href;
  } catch {
    return null;
  }
}

/** The content of the first of these tags that the page has. */
export function tagOf({ tags }: Pick<Page, 'tags'>, ...keys: string[]): string {
  return keys.map((key) => tags.get(key)?.[0]).find(Boolean) ?? '';
}

function* tagsOf(outline: Outline): Steps<Page['tags']> {
  const tags: Page['tags'] = new Map();
  function add(key: string | null, content: string): void {
    if (!key || !content.trim()) return;
    const name = key.trim().toLowerCase();
    const contents = tags.get(name) ?? [];
    if (contents.length < 8) tags.set(name, [...contents, content.trim()]);
  }
  for (const meta of outline.byTag.meta) {
    const content = firstAttribute(outline, meta, ['content', 'value']);
    add(attribute(outline, meta, 'property'), content);
    add(attribute(outline, meta, 'name'), content);
    yield;
  }
  for (const link of outline.byTag.link.slice(0, MOST_LINKS)) {
    const rel = attribute(outline, link, 'rel');
    if (rel === 'canonical' || rel === 'image_src') {
      add(`link:${rel}`, firstAttribute(outline, link, ['href']));
    }
  }
  return tags;
}

export function* describePage(outline: Outline, address: Address): Steps<Page> {
  const tags = yield* tagsOf(outline);
  const [root] = outline.byTag.html;
  const [base] = outline.byTag.base;
  const language = root ? firstAttribute(outline, root, ['lang', 'xml:lang']) : '';
  const locale = language.length > 2 ? language : tagOf({ tags }, 'og:locale');
  return {
    ...outline,
    url: address.url,
    pastedUrl: address.pastedUrl,
    tags,
    base: (base && absolute(firstAttribute(outline, base, ['href']), address.url)) ?? address.url,
    locale: (locale.startsWith(language) ? locale || language : language)
      .toLowerCase()
      .replace('_', '-'),
    title: plainText(runText(outline, outline.titles[0])),
    siteName: plainText(tagOf({ tags }, 'og:site_name', 'application-name')),
  };
}

/** Works out something about a page once, however many sources ask for it. */
export function remembered<Rest extends unknown[], Value>(
  work: (page: Page, ...rest: Rest) => Steps<Value>
): (page: Page, ...rest: Rest) => Steps<Value> {
  const known = new WeakMap<Page, Value>();
  return function* (page, ...rest) {
    const value = known.get(page) ?? (yield* work(page, ...rest));
    known.set(page, value);
    return value;
  };
}
