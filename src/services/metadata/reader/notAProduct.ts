import { isWebLink, shopHost } from '@/domain/links/links';
import type { Steps } from '@/domain/utils/steps';
import { MetadataError, PageMovedError } from '../errors';
import { STRUCTURED_SOURCES } from './choose/order';
import type { Essentials } from './choose/product';
import { failureInTitle } from './errorTitles';
import {
  getAncestors,
  attribute,
  firstAttribute,
  getHints,
  runText,
  getText,
} from './page/elements';
import type { Element } from './page/outline';
import { toAbsoluteUrl, isProductType, getPath, getSlug, getMetaTag, type Page } from './page/page';
import { jsonLd } from './sources/jsonLd';
import { openGraph } from './sources/metaTags';
import { microdata } from './sources/microdata';
import { findNameElements } from './sources/visible/heading';
import { getBranch, isOutsideProduct, isHidden } from './sources/visible/surroundings';
import { anyWord, wordOverlap, paddedWords } from './values/words';

const MAX_REFRESH_SECONDS = 5;
const SHORT_PAGE = { runs: 60, characters: 2500 };
const RUNS_TO_PASSWORD = 12;
const MAX_TAGS = 300;
const MARKER_REACH = 100_000;
const REFRESH = /^\s*(\d{1,6})[\d.]*\s*(?:[;,]\s*(?:url\s*=\s*)?["']?([^"']+))?/i;

// Names in the scripts, forms and frames of bot checks, queues and consent pages. Real pages load
// these too, so they count only on a short page with no product.
const BLOCK_PAGE_MARKERS = new RegExp(
  [
    'captcha|altcha|/anubis/|perimeterx|datadome|sucuri|challenge(?!-platform/scripts/jsd)|turnstile|proof[-_]?of[-_]?work|anti-?bot|bot[-_]?check',
    '_Incapsula_|cf[-_]chl|awsWaf|bm-verify|sec-if-cpt|KPSDK|ddos|location\\.reload|waiting[-_]?room',
    '(?:id|class|src)=["\'][^"\']{0,200}queue|action=["\'][^"\']{0,200}(?:consent|log-?in|sign-?in)',
  ].join('|'),
  'i'
);
// A block page often shows an incident number or the visitor's IP address.
const INCIDENT =
  /\b(?:ray|incident|request|support|reference) ?(?:id|#)|\bIP\b\D{0,24}\d+\.\d+\.\d+\.\d+/i;
const BLOCK_PAGE_URL =
  /^[^/]*\/\/(?:consent|login|signin|auth|queue)\.|^[^?#]*\/(?:log[-_]?in|sign[-_]?in|password|consent|captcha|challenge|blocked|queue|waiting-?room)(?:\.\w+)?\/?(?:[?#]|$)/i;
const NOT_FOUND_URL = /\/(?:404|(?:page-?)?not-?found)(?:\.\w+)?$/i;
const NOT_FOUND_HINT = anyWord('(?:error|template|page) ?404|404 page|no ?route|not ?found');

interface Refresh {
  element: Element;
  seconds: number;
  target: string | null;
}

function findMetaRefresh(page: Page): Refresh | null {
  const element = page.byTag.meta
    .slice(0, MAX_TAGS)
    .find((meta) => /^refresh$/i.test(attribute(page, meta, 'http-equiv') ?? ''));
  const [, seconds, address] =
    REFRESH.exec((element && attribute(page, element, 'content')) ?? '') ?? [];
  if (!element || seconds === undefined) return null;
  const target = address ? toAbsoluteUrl(address.trim(), page.base) : null;
  return { element, seconds: Number(seconds), target };
}

/** All of the page's text, or null if it is too long for a block page. */
function getTextIfShort(page: Page): string | null {
  if (page.hasLargeMenu || page.runs.length > SHORT_PAGE.runs) return null;
  const text = page.runs.map((run) => runText(page, run)).join(' ');
  return text.length <= SHORT_PAGE.characters ? text : null;
}

/**
 * Any page may have a sign-in form in its menu, so on a long page the form must follow the heading.
 */
function asksForPassword(page: Page, nameElements: Element[], isShort: boolean): boolean {
  return page.byTag.input
    .slice(0, MAX_TAGS)
    .filter((input) => /^password$/i.test(firstAttribute(page, input, ['type'])))
    .some(
      ({ index, firstRun }) =>
        isShort ||
        nameElements.some(
          (nameElement) =>
            nameElement.index < index && firstRun - nameElement.endRun <= RUNS_TO_PASSWORD
        )
    );
}

/** Many shops answer for a product that they no longer sell by redirecting to their home page. */
function isRedirectedHome({ url, pastedUrl = url }: Page): boolean {
  const isHome = getPath(url) === '' && !url.includes('?');
  return isHome && getPath(pastedUrl) !== '' && shopHost(pastedUrl) === shopHost(url);
}

function isNotFoundPage(page: Page, titles: string[]): boolean {
  const body = page.elements.slice(0, MAX_TAGS * 3).filter(({ tag }) => tag === 'body');
  // A search box has a hidden "not found" too, so only a block around the first heading counts.
  const heading = page.byTag.h1[0] ?? page.byTag.h2[0];
  const wrappers = heading ? getBranch(heading, []) : [];
  const blocks =
    isHidden(page, wrappers) || isOutsideProduct(page, wrappers) ? body : [...body, ...wrappers];
  return (
    titles.some((title) => /^ 404 | 404 $/.test(paddedWords(title))) ||
    /^404$/.test(getMetaTag(page, 'prerender-status-code')) ||
    [page.url, getMetaTag(page, 'link:canonical')].some((url) =>
      NOT_FOUND_URL.test(getPath(url))
    ) ||
    blocks.some((element) => NOT_FOUND_HINT.test(getHints(page, element)))
  );
}

/** Recognises a bot check, a queue, a sign-in page or a consent page in any language. */
function* isBlockPage(
  page: Page,
  { name, image }: Essentials,
  refresh: Refresh | null
): Steps<boolean> {
  const text = getTextIfShort(page);
  if (BLOCK_PAGE_URL.test(page.url)) return true;
  // A page that is rendered in the browser is short too, but it has Open Graph tags.
  const isShort = text !== null && !(name?.source === openGraph && image);
  if (asksForPassword(page, yield* findNameElements(page, name?.value ?? ''), isShort)) return true;
  const isInAddress = name !== null && wordOverlap(name.value, getSlug(page.url)) >= 0.5;
  const isShell = name?.source === openGraph && page.byTag.h1.length === 0;
  if (!isShort || isShell || isInAddress) return false;
  return (
    refresh !== null ||
    INCIDENT.test(text) ||
    BLOCK_PAGE_MARKERS.test(page.html.slice(0, MARKER_REACH)) ||
    (!image && /noindex/i.test(getMetaTag(page, 'robots')))
  );
}

function* hasProductData(page: Page): Steps<boolean> {
  for (const source of [jsonLd, microdata]) {
    if ((yield* source.read(page, '')).names?.length) return true;
  }
  return isProductType(page);
}

/** Why the page gives no details, if it is not a product's page. */
export function* detectNonProductPage(
  page: Page,
  essentials: Essentials
): Steps<MetadataError | null> {
  const { name, image, price, brand } = essentials;
  // A page that states a price is selling something, even if that is a "404 Not Found" T-shirt.
  if (price && STRUCTURED_SOURCES.includes(price.source)) return null;
  if (isRedirectedHome(page)) return new MetadataError('failed');
  const showsProduct = price !== null || (yield* hasProductData(page));

  const refresh = showsProduct ? null : findMetaRefresh(page);
  if (refresh?.target && refresh.seconds <= MAX_REFRESH_SECONDS && isWebLink(refresh.target)) {
    // Real pages send browsers without scripts to a page that says so.
    const isFallback = getAncestors(refresh.element, 3).some(({ tag }) => tag === 'noscript');
    if (!(isFallback && name && image)) return new PageMovedError(refresh.target);
  }

  // If there are several headings, "Something went wrong" is likely a hidden dialog.
  const headings = page.byTag.h1.length === 1 ? page.byTag.h1 : [];
  const titles = [page.title, ...headings.map((heading) => getText(page, heading))];
  const announced = titles.map(failureInTitle).find(Boolean);
  if (announced) return new MetadataError(announced);
  if (!showsProduct && isNotFoundPage(page, titles)) return new MetadataError('failed');
  if (!showsProduct && (yield* isBlockPage(page, essentials, refresh)))
    return new MetadataError('refused');
  return name || image || price || brand ? null : new MetadataError('empty');
}
