import type { Steps } from '@/domain/utils/steps';
import type { PagePrice } from '@/domain/types';
import { chooseName } from './choose/name';
import { chooseBrand, chooseEssentials, type Essentials } from './choose/product';
import type { PageOutline } from './page/outline';
import { describePage, type Address, type Page } from './page/page';
import { offsetsOf } from './page/search';
import { jsonLd } from './sources/jsonLd';
import { openGraph } from './sources/metaTags';
import { microdata } from './sources/microdata';
import { largeShops } from './sources/largeShops';
import { mainHeadings } from './sources/visible/heading';
import { amountsOnShow } from './sources/visible/price';

const RUNS_OF_A_BUY_BOX = 100;
const MOST_ATTEMPTS = 3;
const MOST_LATE_TAGS = 500;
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
  return offsetsOf(rest, '<meta', MOST_LATE_TAGS).some((at) =>
    SHARING_TAG.test(rest.slice(at, at + 300))
  );
}

/** Whether the rest seems to show this price, which must then not give way to another. */
function mayShowLater(outline: PageOutline, { price }: PagePrice): boolean {
  const rest = unparsedPart(outline);
  const [units = '', cents] = price.toFixed(2).slice(-6).split('.');
  return offsetsOf(rest, units, MOST_LATE_TAGS).some(
    (at) =>
      IN_TEXT.test(rest.slice(Math.max(0, at - 30), at)) &&
      (cents === '00' || rest.slice(at + units.length).startsWith(`${cents}`, 1))
  );
}

/** The essentials, if the part that is parsed has them all and the rest is not likely to differ. */
function* settled(page: Page): Steps<Essentials | null> {
  if (hasLateTag(page) || (yield* largeShops.read(page, '')).names) return null;
  const name = (yield* chooseName(page))?.value ?? '';
  // The brand is what pages most often lack, and asking for it first spares the rest of the work.
  if (!(yield* chooseBrand(page, name))) return null;
  const essentials = yield* chooseEssentials(page);
  const { image, price, brand } = essentials;
  if (!image || !price || !brand) return null;
  if (price.overruled && mayShowLater(page, price.overruled)) return null;
  const isStated = [image, price, brand].every(({ source }) => FIRST_SOURCES.includes(source));
  const mayBeOutranked = !isStated && /itemprop="(?:image|price|brand)/.test(unparsedPart(page));
  const isPriceFirm =
    FIRST_SOURCES.includes(price.source) || (yield* amountsOnShow(page, name)).isSure;
  return isPriceFirm && !mayBeOutranked ? essentials : null;
}

/**
 * Returns a check to run between the parser's steps. It may give the reading once the product's
 * heading and the text after it are parsed, as reviews, other products and the footer follow.
 */
export function earlyStop(
  outline: PageOutline,
  address: Address
): () => Steps<PageWithEssentials | null> {
  const { runs, byTag } = outline;
  const isPassed = (firstRun = Infinity): boolean => runs.length - firstRun >= RUNS_OF_A_BUY_BOX;
  let awaited = 0;
  let attempts = 0;
  return function* settle() {
    if (attempts === MOST_ATTEMPTS || !isPassed(byTag.h1[awaited]?.firstRun)) return null;
    attempts += 1;
    const page = yield* describePage(outline, address);
    const heading = (yield* mainHeadings(page)).at(-1)?.element;
    if (!heading || !isPassed(heading.firstRun)) {
      awaited = heading ? byTag.h1.indexOf(heading) : byTag.h1.length;
      return null;
    }
    attempts = MOST_ATTEMPTS;
    const essentials = yield* settled(page);
    return essentials && { page, essentials };
  };
}
