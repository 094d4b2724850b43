import type { Steps } from '@/domain/utils/steps';
import { pageSource } from '../../findings';
import {
  getAncestors,
  firstAttribute,
  hasHint,
  runCount,
  untrimmedText,
} from '../../page/elements';
import type { Element } from '../../page/outline';
import { oncePerPage, getSlug, getMetaTag, type Page } from '../../page/page';
import { longestUnescapedPart, runsMentioning } from '../../page/search';
import {
  bareName,
  startsLikeCutTitle,
  isPriceTag,
  isRewording,
  stripSalesWords,
} from '../../values/name';
import { isShopName } from '../../values/shop';
import { anyWord, toKey, plainText, wordOverlap, toFoldedWords } from '../../values/words';
import { jsonLd } from '../jsonLd';
import { linksToOtherPage } from './surroundings';

export interface Heading {
  element: Element;
  /** Without a badge, a price or an item number that stands in it beside the name. */
  text: string;
}

/** What the page's tags and data call its subject. */
interface Titles {
  /** All of them, as one text. */
  words: string;
  /** Each title without the shop's name and sales words. */
  names: string[];
}

const MAX_HEADINGS = 20;
const MAX_PARTS = 8;
const MAX_NAME_ELEMENTS = 3;
const MAX_PART_LENGTH = 300;
const MIN_SIMILARITY = 0.6;
const SITE_CHROME = anyWord('nav|footer|logo|modal|dialog|popup|cookies?|newsletter|breadcrumbs?');
const NAMED_AS_HEADING = /^ h[23] | (?:product|prod|item|page|pdp|goods) ?(?:name|title)| name $/;
const NAMED_AS_PRODUCT = / (?:product|prod|item|pdp|goods) ?(?:name|title)/;
const SELLER_HINT = /(?<! best| top) (?:seller|merchant) /;
const SELLER_LINK = /\/(?:sellers?|shops?|stores?|vendors?|users?)\/[^/]+\/?$/i;
const ITEM_NUMBER = /^(?:#|[^\s:#№]+(?: [^\s:#№]+)? ?[:#№] ?)\S*\d\S*$/;

const getTitles = oncePerPage(function* (page): Steps<Titles> {
  const { names: [stated = ''] = [] } = yield* jsonLd.read(page, '');
  const titles = [...new Set([getMetaTag(page, 'og:title'), page.title, stated].map(plainText))];
  return {
    words: titles.join(' '),
    names: titles.flatMap((title) => bareName(page, title) ?? []),
  };
});

/** A heading's pieces of text. Two that touch are one, as in "H₂O", unless a new word starts. */
function getParts(page: Page, { firstRun, endRun }: Element): string[] {
  const parts: string[] = [];
  for (const run of page.runs.slice(firstRun, Math.min(endRun, firstRun + MAX_PARTS))) {
    const text = untrimmedText(page.html, run).slice(0, MAX_PART_LENGTH);
    const last = parts.at(-1) ?? ' ';
    const isApart = run.spaced || /\s$/.test(last) || /^\s/.test(text);
    const startsWord = last.length > 2 && /^[\p{Lu}\d#$€£].{2}/u.test(text) && !/[-(/]$/.test(last);
    parts.push(isApart || startsWord ? text : parts.pop() + text);
  }
  return parts.map(plainText).filter(Boolean);
}

/** The heading's parts, from the first to the last that the titles have too. */
function readHeading(page: Page, element: Element, titles: string): Heading {
  const all = getParts(page, element);
  const parts = all.filter(
    (part, index) => index === 0 || !(ITEM_NUMBER.test(part) || isPriceTag(part))
  );
  const known = parts.map((part) => parts.length > 1 && wordOverlap(part, titles) >= 0.5);
  const kept = known.includes(true)
    ? parts.slice(known.indexOf(true), known.lastIndexOf(true) + 1)
    : parts;
  return { element, text: stripSalesWords(page, kept.join(' ')) };
}

/** On a marketplace the seller's name may be the main heading, and stand in the title too. */
function isSellerName(page: Page, { element, text }: Heading): boolean {
  const around = getAncestors(
    element,
    3,
    (each) => runCount(page, each) <= runCount(page, element) + 2
  );
  const inner = getAncestors(page.runs[element.firstRun]?.parent ?? element, 3);
  const linksToSeller =
    runCount(page, element) === 1 &&
    linksToOtherPage(page, inner) &&
    inner.some((each) => SELLER_LINK.test(firstAttribute(page, each, ['href'])));
  return (
    (linksToSeller || hasHint(page, around, SELLER_HINT)) &&
    wordOverlap(text, getSlug(page.url)) < 0.5
  );
}

function* headingsAmong(page: Page, elements: Element[], titles: string): Steps<Heading[]> {
  const headings = [];
  for (const element of elements.slice(0, MAX_HEADINGS)) {
    const heading = readHeading(page, element, titles);
    if (
      toKey(heading.text) !== '' &&
      !isShopName(page, heading.text) &&
      !isSellerName(page, heading)
    )
      headings.push(heading);
    yield;
  }
  return headings;
}

function isSiteChrome(page: Page, element: Element): boolean {
  return hasHint(
    page,
    getAncestors(element, 4, ({ tag }) => tag !== 'body'),
    SITE_CHROME
  );
}

/**
 * The headings that best match the titles and the URL. A page may have one for each screen size.
 */
function* headingsMostLike(
  page: Page,
  elements: Element[],
  { words, names }: Titles
): Steps<Heading[]> {
  const scored = [];
  for (const heading of yield* headingsAmong(page, elements, words)) {
    const { text } = heading;
    const share = wordOverlap(text, `${words} ${getSlug(page.url)}`);
    const resembles =
      share >= MIN_SIMILARITY ||
      names.some((name) => startsLikeCutTitle(text, name) || isRewording(text, name));
    // Words that the titles lack count against it, and a word that it repeats counts once.
    const length = [...new Set(toFoldedWords(text))].join('').length;
    scored.push({ heading, matched: resembles ? share ** 2 * length : 0 });
    yield;
  }
  const best = Math.max(...scored.map(({ matched }) => matched), 1);
  return scored.filter(({ matched }) => matched === best).map(({ heading }) => heading);
}

/** Whether the element is, or mainly holds, a link to another page, as a tile's name does. */
function holdsLinkToOtherPage(page: Page, element: Element): boolean {
  const last = page.runs[Math.min(element.endRun, page.runs.length) - 1];
  return last !== undefined && linksToOtherPage(page, getAncestors(last.parent, 5));
}

/** Small elements that show the name's first words, or those after a brand that stands apart. */
function* findElementsShowing(page: Page, name: string): Steps<Element[]> {
  const words = longestUnescapedPart(name).split(' ');
  const holders = new Set<Element>();
  for (const start of words.length > 3 ? [0, 2] : [0]) {
    const runs = runsMentioning(page, words.slice(start, start + 2).join(' '));
    for (const { parent } of runs.slice(0, MAX_HEADINGS)) {
      if (
        runCount(page, parent) <= 3 &&
        !holdsLinkToOtherPage(page, parent) &&
        !isSiteChrome(page, parent)
      ) {
        holders.add(parent);
      }
      yield;
    }
  }
  return [...holders];
}

const isNamedAsHeading = (page: Page, element: Element): boolean =>
  hasHint(page, getAncestors(element, 2), NAMED_AS_HEADING);

/** For a page whose name is in no `h1`: a lesser heading that has the name in a title. */
function* lesserHeadings(page: Page, titles: Titles): Steps<Heading[]> {
  const [name] = titles.names;
  if (name === undefined) return [];
  const holders = (yield* findElementsShowing(page, name)).filter((each) =>
    isNamedAsHeading(page, each)
  );
  const subheadings = page.byTag.h2
    .slice(0, MAX_HEADINGS)
    .filter((h2) => !holdsLinkToOtherPage(page, h2));
  const elements = [...new Set([...holders, ...subheadings])];
  const isNameIn = (title: string, { element, text }: Heading): boolean =>
    wordOverlap(text, title) >= 0.9 &&
    (wordOverlap(title, text) > 0.5 ||
      wordOverlap(getSlug(page.url), text) >= 0.9 ||
      (title.startsWith(text) && hasHint(page, [element], NAMED_AS_PRODUCT)));
  return (yield* headingsMostLike(page, elements, titles)).filter((heading) =>
    titles.names.some((title) => isNameIn(title, heading))
  );
}

/** The `h1` elements that name the page's subject, going by its titles and data. */
export const mainHeadings = oncePerPage(function* (page) {
  return yield* headingsMostLike(page, page.byTag.h1, yield* getTitles(page));
});

/** The main headings, or lesser ones if no `h1` names the product. */
export const productHeadings = oncePerPage(function* (page) {
  const main = yield* mainHeadings(page);
  return main.length > 0 ? main : yield* lesserHeadings(page, yield* getTitles(page));
});

/** For a page whose titles do not help: its first `h1`, or the one `h2` that is called the product's name. */
function* firstHeading(page: Page): Steps<Heading[]> {
  const isOwn = ({ element }: Heading): boolean => !isSiteChrome(page, element);
  const [first] = (yield* headingsAmong(page, page.byTag.h1, '')).filter(isOwn);
  if (first) return [first];
  const named = page.byTag.h2
    .slice(0, MAX_HEADINGS)
    .filter(
      (h2) =>
        hasHint(page, getAncestors(h2, 2), NAMED_AS_PRODUCT) && !holdsLinkToOtherPage(page, h2)
    );
  return named.length === 1 ? (yield* headingsAmong(page, named, '')).filter(isOwn) : [];
}

/** The elements that show the product's name. Its other details are searched for near them. */
export const findNameElements = oncePerPage(function* (page, name: string): Steps<Element[]> {
  const titles = { words: name, names: [name] };
  let headings = yield* productHeadings(page);
  if (headings.length === 0) headings = yield* headingsMostLike(page, page.byTag.h1, titles);
  if (headings.length === 0) {
    headings = (yield* headingsMostLike(
      page,
      yield* findElementsShowing(page, name),
      titles
    )).filter(({ text }) => isRewording(text, name));
  }
  if (headings.length === 0) headings = yield* firstHeading(page);
  return headings.slice(0, MAX_NAME_ELEMENTS).map(({ element }) => element);
});

/**
 * Gives a heading that matches no title. A heading that does match is used by `chooseName` to trim
 * it.
 */
export const heading = pageSource('heading', function* (page) {
  const { names } = yield* getTitles(page);
  const [backed] = yield* productHeadings(page);
  if (backed)
    return {
      names: names.some((name) => wordOverlap(backed.text, name) > 0.3) ? [] : [backed.text],
    };
  // If there are several headings, one that matches no title is a banner or a section's name.
  if (names.length > 0 && page.byTag.h1.length !== 1) return {};
  return { names: (yield* firstHeading(page)).map(({ text }) => text) };
});
