import type { Steps } from './pace';
import { OPEN, type Outline } from './page/outline';
import { describePage, type Address, type Page } from './page/page';
import { emptyChoice, LEADING_SOURCES, rank, type Choice } from './rank';
import { isJsonLd } from './sources/jsonLd';
import { openGraph, PRICE_TAG } from './sources/metaTags';
import { titleHeadings } from './sources/visible/heading';

const MOST_ATTEMPTS = 3;

interface Settled {
  page: Page;
  choice: Choice;
}

function isFinal({ page, choice }: Settled, position: number): boolean {
  const { from, prices, brands } = choice;
  return (
    from.names === openGraph &&
    from.images === openGraph &&
    Boolean(prices?.currency && brands) &&
    titleHeadings(page).length > 0 &&
    (from.prices === openGraph || !page.html.includes(PRICE_TAG, position - 1000))
  );
}

/**
 * Returns a check to run between the parser's steps. It gives the answer once the leading sources
 * have filled every field and the heading has confirmed the name: no later source outranks them.
 */
export function earlyStop(
  outline: Outline,
  address: Address
): (position: number) => Steps<Settled | null> {
  let scriptsSeen = 0;
  let hasNews = false;
  let attempts = 0;
  return function* settle(position) {
    for (
      let script;
      (script = outline.scripts[scriptsSeen]) && script.element.endRun !== OPEN;
      scriptsSeen += 1
    ) {
      hasNews ||= isJsonLd(outline, script);
    }
    const heading = outline.byTag.h1.at(-1);
    if (!hasNews || !heading || heading.endRun === OPEN || attempts === MOST_ATTEMPTS) return null;
    if (outline.html.includes('ld+json', position)) {
      hasNews = false;
      return null;
    }
    hasNews = false;
    attempts += 1;
    const page = yield* describePage(outline, address);
    const settled = { page, choice: yield* rank(page, LEADING_SOURCES, emptyChoice()) };
    return isFinal(settled, position) ? settled : null;
  };
}
