import type { Source } from '../../findings';
import type { Steps } from '../../pace';
import { ancestry, hintsOf, runText, textOf } from '../../page/elements';
import type { Element } from '../../page/outline';
import { remembered, tagOf, type Page } from '../../page/page';
import { lastStartingBy, offsetsOf, plainestPart } from '../../page/search';
import { completes, CUT_SHORT } from '../../values/name';
import { isShopName } from '../../values/shop';
import { anyWord, keyOf, plainText, shareIn } from '../../values/words';

interface Heading {
  element: Element;
  /** Its whole text, then its longest part, as a heading may also hold a badge or an item number. */
  texts: string[];
}

const MOST_HEADINGS = 20;
const MOST_MENTIONS = 40;
const RESEMBLES = 0.6;
const FURNITURE = anyWord('nav|footer|logo|modal|dialog|popup|cookies?|newsletter|breadcrumbs?');

function headingOf(page: Page, element: Element): Heading {
  const parts = page.runs
    .slice(element.firstRun, Math.min(element.endRun, element.firstRun + 8))
    .map((run) => plainText(runText(page, run)));
  const longest = [...parts].sort((a, b) => b.length - a.length)[0] ?? '';
  const texts = [plainText(textOf(page, element)), parts[0] ?? '', longest];
  return { element, texts: [...new Set(texts)].filter((text) => keyOf(text) !== '') };
}

function* headingsAmong(page: Page, elements: Element[]): Steps<Heading[]> {
  const headings = [];
  for (const element of elements.slice(0, MOST_HEADINGS)) {
    const heading = headingOf(page, element);
    if (heading.texts[0] && !isShopName(page, heading.texts[0])) headings.push(heading);
    yield;
  }
  return headings;
}

function isFurniture(page: Page, { element }: Heading): boolean {
  return ancestry(element, 4, ({ tag }) => tag !== 'body').some((each) =>
    FURNITURE.test(hintsOf(page, each))
  );
}

/** The headings that say the most of what `titles` says. Pages often have one for each screen size. */
function* resembling(page: Page, elements: Element[], titles: string): Steps<Heading[]> {
  const scored = [];
  for (const heading of yield* headingsAmong(page, elements)) {
    const matched = heading.texts.map((text) => {
      const share = shareIn(text, titles);
      return share >= RESEMBLES || completes(text, titles) ? share * keyOf(text).length : 0;
    });
    scored.push({ heading, matched: Math.max(...matched) });
    yield;
  }
  const best = Math.max(...scored.map(({ matched }) => matched), 1);
  return scored.filter(({ matched }) => matched === best).map(({ heading }) => heading);
}

function titlesOf(page: Page): string {
  return `${plainText(tagOf(page, 'og:title'))} ${page.title}`;
}

/** The headings that name the page's subject, going by its titles. */
export const titleHeadings = remembered((page) => resembling(page, page.byTag.h1, titlesOf(page)));

/** How the page's own heading spells the name. A lesser heading must say most of the title. */
export const headingTexts = remembered(function* (page) {
  const [main] = yield* titleHeadings(page);
  return (
    (main ?? (yield* subheadings(page, plainText(tagOf(page, 'og:title')) || page.title))[0])
      ?.texts ?? []
  );
});

function* firstHeading(page: Page): Steps<Heading[]> {
  const headings = yield* headingsAmong(page, page.byTag.h1);
  return headings.filter((each) => !isFurniture(page, each)).slice(0, 1);
}

/** Elements whose whole text is the name, for pages that put it in no heading. */
function* namesakes(page: Page, name: string): Steps<Heading[]> {
  const key = keyOf(name);
  const headings = [];
  for (const at of offsetsOf(page.html, plainestPart(name), MOST_MENTIONS)) {
    const run = page.runs[lastStartingBy(page.runs, at, ({ start }) => start)];
    if (run && at < run.end && run.parent.tag !== 'a' && keyOf(runText(page, run)) === key) {
      headings.push({ element: run.parent, texts: [name] });
    }
    yield;
  }
  return headings.filter((each) => !isFurniture(page, each));
}

function* subheadings(page: Page, name: string): Steps<Heading[]> {
  const headings = yield* resembling(page, page.byTag.h2, name);
  return headings.filter(({ texts }) => shareIn(name, texts[0] ?? '') > 0.5);
}

/** Where the page shows the product's name: its details are what stands near. */
export const anchorsOf = remembered(function* (page, name: string) {
  const searches = [
    titleHeadings(page),
    resembling(page, page.byTag.h1, name),
    namesakes(page, name),
    subheadings(page, name),
    firstHeading(page),
  ];
  for (const search of searches) {
    const found = yield* search;
    if (found.length > 0) return found.slice(0, 3).map(({ element }) => element);
  }
  return [];
});

export const heading: Source = {
  gives: ['name'],
  *read(page) {
    const [match] = yield* titleHeadings(page);
    if (!match) {
      // A heading that shares nothing with a real title is a banner or a section's name.
      const hasTitle = page.title !== '' && !isShopName(page, page.title);
      return {
        names: hasTitle && page.byTag.h1.length > 1 ? [] : (yield* firstHeading(page))[0]?.texts,
      };
    }
    const [whole = ''] = match.texts;
    const share = (text: string): number => shareIn(text, titlesOf(page));
    const names = match.texts
      .filter((text) => share(text) >= RESEMBLES && text.length >= whole.length / 2)
      .filter(
        (text) => !CUT_SHORT.test(text) && (text.includes(' ') || shareIn(page.title, text) > 0.3)
      );
    return { names: names.sort((a, b) => share(b) - share(a)) };
  },
};
