import { isWebLink, shopHost } from '@/domain/links/links';
import type { Steps } from '@/domain/utils/steps';
import { MetadataError, PageMovedError } from '../errors';
import { STATING_SOURCES } from './choose/order';
import type { Essentials } from './choose/product';
import { failureInTitle } from './errorTitles';
import { ancestry, attribute, firstAttribute, hintsOf, runText, textOf } from './page/elements';
import type { Element } from './page/outline';
import { absolute, isProductType, pathOf, slugOf, tagOf, type Page } from './page/page';
import { jsonLd } from './sources/jsonLd';
import { openGraph } from './sources/metaTags';
import { microdata } from './sources/microdata';
import { anchorsOf } from './sources/visible/heading';
import { branchOf, isElsewhere, isHidden } from './sources/visible/surroundings';
import { anyWord, shareIn, paddedWords } from './values/words';

const SOONEST_SECONDS = 5;
const LITTLE_TEXT = { runs: 60, characters: 2500 };
const RUNS_TO_PASSWORD = 12;
const MOST_TAGS = 300;
const MARKER_REACH = 100_000;
const REFRESH = /^\s*(\d{1,6})[\d.]*\s*(?:[;,]\s*(?:url\s*=\s*)?["']?([^"']+))?/i;

// What the scripts, forms and frames of walls, queues and consent pages are called. Shops also load
// them on real pages, which have a product or far more text.
const GATE_MARKERS = new RegExp(
  [
    'captcha|altcha|/anubis/|perimeterx|datadome|sucuri|challenge(?!-platform/scripts/jsd)|turnstile|proof[-_]?of[-_]?work|anti-?bot|bot[-_]?check',
    '_Incapsula_|cf[-_]chl|awsWaf|bm-verify|sec-if-cpt|KPSDK|ddos|location\\.reload|waiting[-_]?room',
    '(?:id|class|src)=["\'][^"\']{0,200}queue|action=["\'][^"\']{0,200}(?:consent|log-?in|sign-?in)',
  ].join('|'),
  'i'
);
// What a block page gives its visitor to quote to the shop.
const INCIDENT =
  /\b(?:ray|incident|request|support|reference) ?(?:id|#)|\bIP\b\D{0,24}\d+\.\d+\.\d+\.\d+/i;
const GATE_ADDRESS =
  /^[^/]*\/\/(?:consent|login|signin|auth|queue)\.|^[^?#]*\/(?:log[-_]?in|sign[-_]?in|password|consent|captcha|challenge|blocked|queue|waiting-?room)(?:\.\w+)?\/?(?:[?#]|$)/i;
const GONE_ADDRESS = /\/(?:404|(?:page-?)?not-?found)(?:\.\w+)?$/i;
const GONE_HINT = anyWord('(?:error|template|page) ?404|404 page|no ?route|not ?found');

interface Refresh {
  element: Element;
  seconds: number;
  target: string | null;
}

function refreshOf(page: Page): Refresh | null {
  const element = page.byTag.meta
    .slice(0, MOST_TAGS)
    .find((meta) => /^refresh$/i.test(attribute(page, meta, 'http-equiv') ?? ''));
  const [, seconds, address] =
    REFRESH.exec((element && attribute(page, element, 'content')) ?? '') ?? [];
  if (!element || seconds === undefined) return null;
  const target = address ? absolute(address.trim(), page.base) : null;
  return { element, seconds: Number(seconds), target };
}

/** The whole of the page's text, or null where there is more than a wall has. */
function littleTextOf(page: Page): string | null {
  if (page.hasLargeMenu || page.runs.length > LITTLE_TEXT.runs) return null;
  const text = page.runs.map((run) => runText(page, run)).join(' ');
  return text.length <= LITTLE_TEXT.characters ? text : null;
}

/** A shop's every page may hold a sign-in form in its menu. On a sign-in page it follows the heading. */
function asksForPassword(page: Page, anchors: Element[], isShort: boolean): boolean {
  return page.byTag.input
    .slice(0, MOST_TAGS)
    .filter((input) => /^password$/i.test(firstAttribute(page, input, ['type'])))
    .some(
      ({ index, firstRun }) =>
        isShort ||
        anchors.some(
          (anchor) => anchor.index < index && firstRun - anchor.endRun <= RUNS_TO_PASSWORD
        )
    );
}

/** Many shops answer for a product that they no longer sell by redirecting to their home page. */
function isSentHome({ url, pastedUrl = url }: Page): boolean {
  const isHome = pathOf(url) === '' && !url.includes('?');
  return isHome && pathOf(pastedUrl) !== '' && shopHost(pastedUrl) === shopHost(url);
}

function isGone(page: Page, titles: string[]): boolean {
  const body = page.elements.slice(0, MOST_TAGS * 3).filter(({ tag }) => tag === 'body');
  // A search box has a hidden "not found" too, so only a block around the first heading counts.
  const heading = page.byTag.h1[0] ?? page.byTag.h2[0];
  const wrappers = heading ? branchOf(heading, []) : [];
  const blocks =
    isHidden(page, wrappers) || isElsewhere(page, wrappers) ? body : [...body, ...wrappers];
  return (
    titles.some((title) => /^ 404 | 404 $/.test(paddedWords(title))) ||
    /^404$/.test(tagOf(page, 'prerender-status-code')) ||
    [page.url, tagOf(page, 'link:canonical')].some((url) => GONE_ADDRESS.test(pathOf(url))) ||
    blocks.some((element) => GONE_HINT.test(hintsOf(page, element)))
  );
}

/** Tells a wall, a queue, a sign-in page or a consent page by its shape, whatever its language. */
function* isGate(page: Page, { name, image }: Essentials, refresh: Refresh | null): Steps<boolean> {
  const text = littleTextOf(page);
  if (GATE_ADDRESS.test(page.url)) return true;
  // A page that a script will draw has little text too, but it tells link previews what it shows.
  const isShort = text !== null && !(name?.source === openGraph && image);
  if (asksForPassword(page, yield* anchorsOf(page, name?.value ?? ''), isShort)) return true;
  const isInAddress = name !== null && shareIn(name.value, slugOf(page.url)) >= 0.5;
  const isShell = name?.source === openGraph && page.byTag.h1.length === 0;
  if (!isShort || isShell || isInAddress) return false;
  return (
    refresh !== null ||
    INCIDENT.test(text) ||
    GATE_MARKERS.test(page.html.slice(0, MARKER_REACH)) ||
    (!image && /noindex/i.test(tagOf(page, 'robots')))
  );
}

function* statesProduct(page: Page): Steps<boolean> {
  for (const source of [jsonLd, microdata]) {
    if ((yield* source.read(page, '')).names?.length) return true;
  }
  return isProductType(page);
}

/** Why the page gives no details, if it is not a product's page. */
export function* whyNotAProduct(page: Page, essentials: Essentials): Steps<MetadataError | null> {
  const { name, image, price, brand } = essentials;
  // A page that states a price is selling something, even if that is a "404 Not Found" T-shirt.
  if (price && STATING_SOURCES.includes(price.source)) return null;
  if (isSentHome(page)) return new MetadataError('failed');
  const showsProduct = price !== null || (yield* statesProduct(page));

  const refresh = showsProduct ? null : refreshOf(page);
  if (refresh?.target && refresh.seconds <= SOONEST_SECONDS && isWebLink(refresh.target)) {
    // Real pages send browsers without scripts to a page that says so.
    const isFallback = ancestry(refresh.element, 3).some(({ tag }) => tag === 'noscript');
    if (!(isFallback && name && image)) return new PageMovedError(refresh.target);
  }

  // Among several headings, "Something went wrong" is a dialog that waits hidden.
  const headings = page.byTag.h1.length === 1 ? page.byTag.h1 : [];
  const titles = [page.title, ...headings.map((heading) => textOf(page, heading))];
  const announced = titles.map(failureInTitle).find(Boolean);
  if (announced) return new MetadataError(announced);
  if (!showsProduct && isGone(page, titles)) return new MetadataError('failed');
  if (!showsProduct && (yield* isGate(page, essentials, refresh)))
    return new MetadataError('refused');
  return name || image || price || brand ? null : new MetadataError('empty');
}
