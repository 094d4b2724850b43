import { cutAtWord } from '@/domain/text/cutAtWord';
import { LIMITS } from '@/domain/limits';
import type { Steps } from '@/domain/utils/steps';
import { isProductType, oncePerPage, getPath, getSlug, getMetaTag, type Page } from '../page/page';
import { jsonLd } from '../sources/jsonLd';
import { documentTitle, openGraph, twitterCard } from '../sources/metaTags';
import { microdata } from '../sources/microdata';
import { heading as headingSource, productHeadings } from '../sources/visible/heading';
import {
  bareName,
  startsLikeCutTitle,
  CUT_SHORT,
  isTitleCore,
  isRewording,
  SEPARATOR,
  trimToStatedName,
} from '../values/name';
import { isShopName } from '../values/shop';
import { toKey, plainText, wordOverlap } from '../values/words';
import { firstValid, type Chosen } from './firstValid';

/** Shops write these for search engines and link previews, so they often hold extra words. */
const TITLE_SOURCES = [openGraph, twitterCard, documentTitle];
const KEYWORDS = /^(?:[^,]{2,40},){2}/;

/** Whether the page's Open Graph tags say that they are about the whole shop. */
export function hasSiteWideTags(page: Page): boolean {
  const url = getMetaTag(page, 'og:url');
  const isHome = url !== '' && getPath(url) === '' && getPath(page.url) !== '';
  return !isProductType(page) && (isHome || /^website$/i.test(getMetaTag(page, 'og:type')));
}

/**
 * Whether the title is a slogan ("Pine – furniture for life") or a list of keywords, and not the
 * name.
 */
function isSlogan(page: Page, title: string, name: string): boolean {
  return (
    name !== '' &&
    wordOverlap(name, title) < 0.2 &&
    (hasSiteWideTags(page) ||
      KEYWORDS.test(title) ||
      isShopName(page, title.split(SEPARATOR)[0] ?? ''))
  );
}

/** Whether the heading is the better spelling of the name in this title. */
function isBetterSpelling(
  page: Page,
  heading: string,
  title: string,
  bare: string,
  stated: string
): boolean {
  if (heading === '' || CUT_SHORT.test(heading)) return false;
  // A heading that matches little of the title may be a category, if the URL or the data has the
  // rest.
  const isCategory =
    wordOverlap(heading, bare) < 0.3 && wordOverlap(bare, `${getSlug(page.url)} ${stated}`) > 0.6;
  if (isTitleCore(title, heading) && !isCategory) return true;
  if (
    toKey(heading).startsWith(toKey(bare)) &&
    (CUT_SHORT.test(bare) || startsLikeCutTitle(heading, bare))
  ) {
    return true;
  }
  // A title that equals the name in the product's data is already right.
  if (toKey(bare) === toKey(stated)) return false;
  if (toKey(heading) === toKey(stated) && toKey(page.title).startsWith(toKey(bare))) return true;
  if (bare === title && title !== page.title) return false;
  return isRewording(heading, bare) || (heading.includes(' ') && wordOverlap(heading, bare) >= 0.7);
}

/** Takes the first source's name, and uses the heading or the product's data to trim it. */
export const chooseName = oncePerPage(function* (page): Steps<Chosen<string> | null> {
  const heading = (yield* productHeadings(page))[0]?.text ?? '';
  const data = yield* jsonLd.read(page, '');
  const { names: [written = ''] = [] } =
    data.names?.length || heading ? data : yield* microdata.read(page, '');
  const stated = bareName(page, plainText(written)) ?? '';

  let note: string | undefined;
  const chosen = yield* firstValid(page, 'names', '', (text, source) => {
    const title = plainText(text);
    const bare = bareName(page, title);
    const isTitle = TITLE_SOURCES.includes(source);
    if (bare === null || (isTitle && isSlogan(page, title, heading || stated))) return null;
    if (source === headingSource) return title;
    // Product data has the brand in its own field, while the heading may have it before the name.
    const addsBrand =
      !isTitle && toKey(heading).endsWith(toKey(title)) && wordOverlap(heading, title) > 0.5;
    if (addsBrand || isBetterSpelling(page, heading, title, bare, isTitle ? stated : title)) {
      if (heading !== bare) note = 'as the heading spells it';
      return heading;
    }
    if (!isTitle || stated === '') return bare;
    const trimmed =
      isTitleCore(title, stated) && !heading ? stated : trimToStatedName(bare, stated);
    if (trimmed !== bare) note = "as the product's data spells it";
    return trimmed;
  });
  return chosen && { ...chosen, note, value: cutAtWord(chosen.value, LIMITS.name) };
});
