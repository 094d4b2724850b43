import { fold } from '@/domain/text/text';
import { pageSource } from '../../findings';
import {
  getAncestors,
  attribute,
  contains,
  firstAttribute,
  hasHint,
  runCount,
  runText,
} from '../../page/elements';
import type { Element, Run } from '../../page/outline';
import { getMetaTag, type Page } from '../../page/page';
import { findOffsets } from '../../page/search';
import { BRAND_FOLDERS, BRAND_LINK } from '../../values/brand';
import { fieldForLabel } from '../../values/labels';
import { SEPARATOR } from '../../values/name';
import { isShopName, withoutFiller } from '../../values/shop';
import { anyWord, toKey, plainText, paddedWords } from '../../values/words';
import { findNameElements } from './heading';
import { getBranch, isOutsideProduct } from './surroundings';

const RUNS_AROUND = 8;
const RUNS_NEAR = 400;
const RUNS_AFTER = 1500;
const MAX_ROW_LENGTH = 300;
const MAX_LINKS = 200;
const MAX_LINK_LENGTH = 500;
// The rest of a link's address, and its text. It is read from the page's text, as menus are not parsed.
const LINK_TEXT = /^([^"'\s>]+)[^<>]*>\s*(?:<(?:span|b|div)[^>]*>\s*)?([^<]+)/;
const MAX_BRAND_LENGTH = 40;
const BRAND_HINT = anyWord('brand(?:name)?|vendor|manufacturer|designer');
const SHOP_HINT = anyWord('navbar|site|logo|header|btn|button|color|text brand|bg brand');
// A link to one category of a brand, whose text is "Stools" and not the brand.
const BRAND_SECTION = new RegExp(`${BRAND_LINK.source}[^/?]*[a-z]{2}[^/?]*/[a-z-]{3,}/?$`, 'i');

function isPlausible(brand: string, name: string): boolean {
  return (
    brand.length > 1 &&
    brand.length <= MAX_BRAND_LENGTH &&
    !/^(?:by|from)$|[:：]$/i.test(brand) &&
    fieldForLabel(brand) === undefined &&
    toKey(brand) !== toKey(name)
  );
}

const isIn = (name: string, brand: string): boolean =>
  toKey(brand) !== '' && paddedWords(name).includes(paddedWords(brand));

/** The value of a row such as "Brand: Pine", which may be in the same run or the next. */
function labelledBrand(page: Page, index: number): string {
  const [label = '', value] = runText(page, page.runs[index]).split(/\s?[:：]\s?/, 2);
  // A link that says "Brand" is a menu entry.
  if (fieldForLabel(label) !== 'brands' || page.runs[index]?.parent.tag === 'a') return '';
  const next = runText(page, page.runs[index + 1]);
  return value || (next === ':' ? runText(page, page.runs[index + 2]) : next.replace(/^: ?/, ''));
}

/** A row that is labelled as the brand, by the heading or in the table of details below it. */
export const brandRow = pageSource('brand row', function* (page, name) {
  const nameElements = yield* findNameElements(page, name);
  const start = nameElements[0]?.firstRun ?? Infinity;
  const end = Math.min(page.runs.length, start + RUNS_AFTER);
  for (let index = Math.max(0, start - RUNS_AROUND); index < end; index += 1) {
    if (index % 20 === 0) yield;
    const run = page.runs[index];
    const brand = run && run.end - run.start <= MAX_ROW_LENGTH ? labelledBrand(page, index) : '';
    // Far down the page, a table may be about another product.
    if (
      run &&
      isPlausible(brand, name) &&
      (index < start + RUNS_NEAR || isIn(name, brand)) &&
      !isOutsideProduct(page, getBranch(run.parent, nameElements))
    ) {
      return { brands: [brand] };
    }
  }
  return {};
});

function isMarkedAsBrand(page: Page, inner: Element): boolean {
  return getAncestors(inner, 3, (element) => runCount(page, element) <= 2).some(
    (element) =>
      (hasHint(page, [element], BRAND_HINT) && !hasHint(page, [element], SHOP_HINT)) ||
      BRAND_LINK.test(attribute(page, element, 'href') ?? '')
  );
}

/** Shops link the brand at the start of the heading, or next to it where the name starts with it. */
function isLinkedByHeading(page: Page, run: Run, nameElement: Element, name: string): boolean {
  const text = runText(page, run);
  // A link above the heading must be the first text of their block, or it may be a breadcrumb.
  const block = getAncestors(run.parent, 5).find((each) => contains(each, nameElement));
  const isNext = run.start > nameElement.offset || block?.firstRun === nameElement.firstRun - 1;
  return (
    getAncestors(run.parent, 2).some((each) => each.tag === 'a' && runCount(page, each) === 1) &&
    (contains(nameElement, run.parent)
      ? run === page.runs[nameElement.firstRun] && runCount(page, nameElement) > 1
      : isNext && name.startsWith(`${text} `))
  );
}

/** Whether the title starts with this text and then the name. */
function leadsNameInTitle(page: Page, text: string, name: string): boolean {
  const title = plainText(getMetaTag(page, 'og:title')) || page.title;
  return /^\p{L}/u.test(text) && fold(title).startsWith(fold(`${text} ${name}`));
}

/** A name or a logo beside the heading that the markup or a title shows to be the brand. */
export const brandByHeading = pageSource('brand by the heading', function* (page, name) {
  const nameElements = yield* findNameElements(page, name);
  const [nameElement] = nameElements;
  if (!nameElement) return {};
  const [from, to] = [
    Math.max(0, nameElement.firstRun - RUNS_AROUND),
    nameElement.firstRun + RUNS_AROUND,
  ];
  const texts = page.runs
    .slice(from, to + 1)
    .filter(
      (run) =>
        isMarkedAsBrand(page, run.parent) ||
        isLinkedByHeading(page, run, nameElement, name) ||
        leadsNameInTitle(page, runText(page, run), name)
    )
    .map((run) => ({ element: run.parent, brand: runText(page, run) }));
  yield;
  const logos = page.byTag.img
    .filter(({ firstRun }) => from <= firstRun && firstRun <= to)
    .slice(0, 30)
    .filter((image) => isMarkedAsBrand(page, image))
    .map((element) => ({
      element,
      brand: firstAttribute(page, element, ['alt', 'title']).replace(/ logo$|^logo /i, ''),
    }))
    .filter(({ brand }) => !isShopName(page, brand));
  yield;
  const brands = [...texts, ...logos]
    .filter(({ brand }) => isPlausible(brand, name))
    .filter(({ element }) => !isOutsideProduct(page, getBranch(element, nameElements)))
    .map(({ brand }) => brand);
  return { brands };
});

/** A link to a brand's page, as in the shop's menu, where the product's name starts with that brand. */
export const brandLink = pageSource('link to a brand', function* (page, name) {
  for (const folder of BRAND_FOLDERS) {
    for (const at of findOffsets(page.html, `/${folder}`, MAX_LINKS)) {
      const [, href = '', text = ''] =
        LINK_TEXT.exec(page.html.slice(at, at + MAX_LINK_LENGTH)) ?? [];
      const brand = BRAND_LINK.test(href) && !BRAND_SECTION.test(href) ? plainText(text) : '';
      if (brand && isPlausible(brand, name) && isIn(name.split(' ', 4).join(' '), brand)) {
        return { brands: [brand] };
      }
      yield;
    }
  }
  return {};
});

/** The shop's bare name, as its titles spell it. */
export function shopSpellings(page: Page): string[] {
  const spellings = [page.siteName, page.title, plainText(getMetaTag(page, 'og:title'))]
    .flatMap((title) => title.split(SEPARATOR, 12))
    .filter((part) => toKey(part) !== '' && isShopName(page, part))
    .map(withoutFiller);
  return [...new Set(spellings)].filter(Boolean);
}

/** If a shop writes its own name before the product's, the shop is the brand. */
export const ownBrand = pageSource("the shop's own brand", (page, name) => {
  const words = name.split(' ');
  const starts = [1, 2, 3].map((count) => words.slice(0, count).join(' '));
  return {
    brands: [
      ...starts.filter(
        (start) => paddedWords(start) !== paddedWords(name) && isShopName(page, start)
      ),
      ...shopSpellings(page).filter(
        (shop) => name !== '' && page.html.includes(`${shop} ${starts[1]}`)
      ),
    ],
  };
});
