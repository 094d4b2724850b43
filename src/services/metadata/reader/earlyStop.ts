import type { Steps } from './pace';
import { OPEN, type Outline } from './page/outline';
import { describePage, type Address, type Page } from './page/page';
import { offsetsOf } from './page/search';
import { emptyChoice, isPriceInDoubt, LEADING_SOURCES, rank, type Choice } from './rank';
import { openGraph, PRICE_TAG } from './sources/metaTags';
import { titleHeadings } from './sources/visible/heading';

const JSON_LD = 'ld+json';
const MOST_ATTEMPTS = 2;
const MOST_SCRIPTS = 1000;

interface Settled {
  page: Page;
  choice: Choice;
}

function isMentionedLater({ html, elements }: Outline, text: string): boolean {
  return html.includes(text, elements.at(-1)?.offset);
}

function* isFinal({ page, choice }: Settled): Steps<boolean> {
  const { from } = choice;
  return (
    from.name === openGraph &&
    from.image === openGraph &&
    choice.brand !== null &&
    choice.price !== null &&
    !isPriceInDoubt(choice) &&
    (from.price === openGraph || !isMentionedLater(page, PRICE_TAG)) &&
    (yield* titleHeadings(page)).length > 0
  );
}

/**
 * Returns a check to run between the parser's steps. It gives the answer once all JSON-LD is read,
 * the leading sources fill every field and a heading confirms the name, as nothing outranks that.
 */
export function earlyStop(outline: Outline, address: Address): () => Steps<Settled | null> {
  const { html, elements, byTag } = outline;
  let lastJsonLd: number | undefined;
  let headingsTried = 0;
  let attempts = 0;
  return function* settle() {
    if (byTag.h1.length === headingsTried || byTag.h1.at(-1)?.endRun === OPEN) return null;
    lastJsonLd ??= offsetsOf(html, JSON_LD, MOST_SCRIPTS).at(-1) ?? Infinity;
    if (attempts === MOST_ATTEMPTS || (elements.at(-1)?.offset ?? 0) < lastJsonLd) return null;
    headingsTried = byTag.h1.length;
    attempts += 1;
    const page = yield* describePage(outline, address);
    const settled = { page, choice: yield* rank(page, LEADING_SOURCES, emptyChoice()) };
    return (yield* isFinal(settled)) ? settled : null;
  };
}
