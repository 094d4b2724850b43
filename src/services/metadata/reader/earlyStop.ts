import type { Steps } from '@/domain/utils/steps';
import type { PagePrice } from '@/domain/types';
import { chooseName } from './choose/name';
import { chooseBrand, chooseEssentials, type Essentials } from './choose/product';
import type { PageOutline } from './page/outline';
import { describePage, type PageUrls, type Page } from './page/page';
import { findOffsets } from './page/search';
import { jsonLd } from './sources/jsonLd';
import { openGraph } from './sources/metaTags';
import { microdata } from './sources/microdata';
import { largeShops } from './sources/largeShops';
import { mainHeadings } from './sources/visible/heading';
import { weighVisibleAmounts } from './sources/visible/price';

const BUY_BOX_RUNS = 100;
const MAX_ATTEMPTS = 3;
const MAX_LATE_TAGS = 500;
const SHARING_TAG = /^[^>]*["'\s=](?:og:(?:title|image)|product:)/;
const IN_TEXT = />(?:[^<>"{]*[^<>"{\d])?$/;
const FIRST_SOURCES = [openGraph, jsonLd, microdata];

export interface PageWithEssentials {
  page: Page;
  essentials: Essentials;
}

const unparsedPart = ({ html, elements }: PageOutline): string =>
  html.slice(elements.at(-1)?.offset);

function hasLateTag(outline: PageOutline): boolean {
  const rest = unparsedPart(outline);
  return findOffsets(rest, '<meta', MAX_LATE_TAGS).some((at) =>
    SHARING_TAG.test(rest.slice(at, at + 300))
  );
}

/** Whether the unparsed rest of the page seems to show this price. If so, it is not superseded. */
function mayShowLater(outline: PageOutline, { price }: PagePrice): boolean {
  const rest = unparsedPart(outline);
  const [units = '', cents] = price.toFixed(2).slice(-6).split('.');
  return findOffsets(rest, units, MAX_LATE_TAGS).some(
    (at) =>
      IN_TEXT.test(rest.slice(Math.max(0, at - 30), at)) &&
      (cents === '00' || rest.slice(at + units.length).startsWith(`${cents}`, 1))
  );
}

/** The essentials, if the part that is parsed has them all and the rest is not likely to differ. */
function* chooseIfComplete(page: Page): Steps<Essentials | null> {
  if (hasLateTag(page) || (yield* largeShops.read(page, '')).names) return null;
  const name = (yield* chooseName(page))?.value ?? '';
  // The brand is missing most often, so checking it first saves the other work.
  if (!(yield* chooseBrand(page, name))) return null;
  const essentials = yield* chooseEssentials(page);
  const { image, price, brand } = essentials;
  if (!image || !price || !brand) return null;
  if (price.overruled && mayShowLater(page, price.overruled)) return null;
  const isStated = [image, price, brand].every(({ source }) => FIRST_SOURCES.includes(source));
  const mayBeOutranked = !isStated && /itemprop="(?:image|price|brand)/.test(unparsedPart(page));
  const isPriceFirm =
    FIRST_SOURCES.includes(price.source) || (yield* weighVisibleAmounts(page, name)).isSure;
  return isPriceFirm && !mayBeOutranked ? essentials : null;
}

/**
 * Returns a check to run between the parser's steps. The check gives the essentials once the
 * heading and the buy box are parsed, so that reviews, related products and the footer can be
 * skipped.
 */
export function createEarlyStop(
  outline: PageOutline,
  address: PageUrls
): () => Steps<PageWithEssentials | null> {
  const { runs, byTag } = outline;
  const isPassed = (firstRun = Infinity): boolean => runs.length - firstRun >= BUY_BOX_RUNS;
  let awaited = 0;
  let attempts = 0;
  return function* settle() {
    if (attempts === MAX_ATTEMPTS || !isPassed(byTag.h1[awaited]?.firstRun)) return null;
    attempts += 1;
    const page = yield* describePage(outline, address);
    const heading = (yield* mainHeadings(page)).at(-1)?.element;
    if (!heading || !isPassed(heading.firstRun)) {
      awaited = heading ? byTag.h1.indexOf(heading) : byTag.h1.length;
      return null;
    }
    attempts = MAX_ATTEMPTS;
    const essentials = yield* chooseIfComplete(page);
    return essentials && { page, essentials };
  };
}
