import type { Source } from '../../findings';
import { ancestry, hintsOf, runText, textOf } from '../../page/elements';
import { OPEN, type Element } from '../../page/outline';
import { tagOf, type Page } from '../../page/page';
import { lastStartingBy, offsetsOf } from '../../page/search';
import { isShopName } from '../../values/shop';
import { anyWord, keyOf, plainText, shareIn } from '../../values/words';

export interface Heading {
  element: Element;
  /** Its whole text, then its longest part, as a heading may also hold a badge or an item number. */
  texts: string[];
}

const MOST_HEADINGS = 20;
const FURNITURE = anyWord('nav|footer|logo|modal|dialog|popup|cookies?|newsletter|breadcrumbs?');

function headingOf(page: Page, element: Element): Heading {
  const parts = page.runs
    .slice(element.firstRun, Math.min(element.endRun, element.firstRun + 8))
    .map((run) => plainText(runText(page, run)));
  const longest = [...parts].sort((a, b) => b.length - a.length)[0] ?? '';
  const texts = [plainText(textOf(page, element)), parts[0] ?? '', longest];
  return { element, texts: [...new Set(texts)].filter((text) => keyOf(text) !== '') };
}

function headingsAmong(page: Page, elements: Element[]): Heading[] {
  return elements
    .slice(0, MOST_HEADINGS)
    .map((element) => headingOf(page, element))
    .filter(({ texts: [text] }) => text !== undefined && !isShopName(page, text));
}

function isFurniture(page: Page, { element }: Heading): boolean {
  return ancestry(element, 4, ({ tag }) => tag !== 'body').some((each) =>
    FURNITURE.test(hintsOf(page, each))
  );
}

/** The headings that say the most of what the titles say. Pages often have one for each screen size. */
function likeTitles(page: Page, elements: Element[], titles: string, least: number): Heading[] {
  const scored = headingsAmong(page, elements).map((heading) => {
    const matched = heading.texts.map((text) => {
      const share = shareIn(text, titles);
      return share >= least ? share * keyOf(text).length : 0;
    });
    return { heading, matched: Math.max(...matched) };
  });
  const best = Math.max(...scored.map(({ matched }) => matched), 1);
  return scored.filter(({ matched }) => matched === best).map(({ heading }) => heading);
}

function titlesOf(page: Page): string {
  return `${plainText(tagOf(page, 'og:title'))} ${page.title}`;
}

const known = new WeakMap<Page, Heading[]>();

/** The headings that name the page's subject, going by its titles. */
export function titleHeadings(page: Page): Heading[] {
  let headings = known.get(page);
  if (!headings) {
    const closed = page.byTag.h1.slice(0, MOST_HEADINGS).filter(({ endRun }) => endRun !== OPEN);
    headings = likeTitles(page, closed, titlesOf(page), 0.6);
    known.set(page, headings);
  }
  return headings;
}

function firstHeading(page: Page): Heading[] {
  return headingsAmong(page, page.byTag.h1)
    .filter((heading) => !isFurniture(page, heading))
    .slice(0, 1);
}

/** Elements whose whole text is the name, for pages that put it in no heading. */
function namesakes(page: Page, name: string): Heading[] {
  const [part = ''] = name.split(/["'’&<>®™]/).sort((a, b) => b.length - a.length);
  const key = keyOf(name);
  return offsetsOf(page.html, part.trim().slice(0, 30), 40)
    .flatMap((at) => {
      const run = page.runs[lastStartingBy(page.runs, at, ({ start }) => start)];
      return run && at < run.end && keyOf(runText(page, run)) === key
        ? [{ element: run.parent, texts: [name] }]
        : [];
    })
    .filter((heading) => heading.element.tag !== 'a' && !isFurniture(page, heading));
}

/** Where the page shows the product's name: its details are what stands near. */
export function anchorsOf(page: Page, name: string): Element[] {
  const searches = [
    () => titleHeadings(page),
    () => likeTitles(page, page.byTag.h1, name, 0.6),
    () => (name ? namesakes(page, name) : []),
    () =>
      likeTitles(page, page.byTag.h2, name, 0.8).filter(
        ({ texts }) => shareIn(name, texts[0] ?? '') > 0.5
      ),
    () => firstHeading(page),
  ];
  for (const search of searches) {
    const found = search();
    if (found.length > 0) return found.slice(0, 3).map(({ element }) => element);
  }
  return [];
}

export const heading: Source = {
  gives: ['names'],
  read(page) {
    const [match] = titleHeadings(page);
    if (!match) {
      // A heading that shares nothing with a real title is a banner or a section's name.
      const hasTitle = page.title !== '' && !isShopName(page, page.title);
      return { names: hasTitle && page.byTag.h1.length > 1 ? [] : firstHeading(page)[0]?.texts };
    }
    const names = match.texts.filter((text) => shareIn(text, titlesOf(page)) >= 0.6);
    return { names: names.filter((text) => text.includes(' ') || shareIn(page.title, text) > 0.3) };
  },
};
