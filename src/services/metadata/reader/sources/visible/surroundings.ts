import {
  getAncestors,
  attribute,
  contains,
  getHints,
  runCount,
  runText,
} from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { BRAND_LINK } from '../../values/brand';
import { anyWord, paddedWords } from '../../values/words';

const MAX_LEVELS = 25;
const MAX_TILE_RUNS = 14;
const OUTSIDE_PRODUCT = anyWord(
  'footer|nav|navigation|menu|megamenu|breadcrumbs?|mini ?(?:cart|basket)|cart (?:drawer|items?|summary)',
  'related[a-z]*|recommend[a-z]*|recs|similar|(?:up|cross) ?sell[a-z]*|also|recently|viewed|sponsored',
  'suggest[a-z]*|accessor(?:y|ies)|bought together|complete the look|complementary|best ?sellers?',
  'announcement|newsletter|cookies?|usps?|product (?:tile|list|grid item)|products grid'
);
const PRODUCT_CARD = / product card /;
const NAME_HINT = /^ (?:h\d|img) | (?:name|title) /;
const MAX_CARD_ELEMENTS = 100;
const OTHER_PRODUCTS = anyWord(
  'also (?:like|love|bought|viewed|need)|(?:related|similar|recommended) (?:products|items)|recently viewed',
  'pairs? well|bought together|ahnliche|auch gefallen|kauften auch|aimerez|similaires|relacionados|correlati',
  'vergelijkbare|podobne|похожие|関連商品|相關商品|相关商品'
);
const LINK_ABOUT_PRODUCT =
  /review|rating|\/(?:auth?or\w*|artists?|sellers?|shop|stores?|categor\w+)\/[^/]+\/?$/i;
const HIDDEN = anyWord('hidden|hide|d none|invisible|template|modal|popup|dialog|tooltip|popover');
const FOR_SCREEN_READERS = / (?:visually|overflow(?: [xy])?|aria) hidden/g;

/**
 * An element's branch is itself and its ancestors, up to the first that also holds the product's
 * name.
 */
export function getBranch(element: Element, nameElements: Element[]): Element[] {
  return getAncestors(
    element,
    MAX_LEVELS,
    (ancestor) =>
      ancestor.tag !== 'body' &&
      !nameElements.some((nameElement) => contains(ancestor, nameElement))
  );
}

function isHeadedAsOtherProducts(page: Page, element: Element): boolean {
  const run = runCount(page, element) > 1 ? page.runs[element.firstRun] : undefined;
  return (
    run !== undefined &&
    getAncestors(run.parent, 2).some(({ tag }) => /^h[2-5]$/.test(tag)) &&
    OTHER_PRODUCTS.test(paddedWords(runText(page, run)))
  );
}

/** A theme may call the product's own buy box a card. Another product's card has a link or a name. */
function isOtherProductCard(page: Page, branch: Element[]): boolean {
  const card = branch.filter((element) => PRODUCT_CARD.test(getHints(page, element))).at(-1);
  if (!card) return false;
  const end = Math.min(card.endElement, card.index + MAX_CARD_ELEMENTS);
  const parts = page.elements.slice(card.index, end);
  return (
    !parts.some(({ tag }) => tag === 'button' || tag === 'input') ||
    parts.some((part) => linksToOtherPage(page, [part]) || NAME_HINT.test(getHints(page, part)))
  );
}

/** Whether the branch is in a menu, a basket or a row of other products. */
export function isOutsideProduct(page: Page, branch: Element[]): boolean {
  return (
    branch.some(
      (element) =>
        OUTSIDE_PRODUCT.test(getHints(page, element)) || isHeadedAsOtherProducts(page, element)
    ) || isOtherProductCard(page, branch)
  );
}

export function isHidden(page: Page, branch: Element[]): boolean {
  return branch.some(
    (element) =>
      HIDDEN.test(getHints(page, element).replace(FOR_SCREEN_READERS, '')) ||
      attribute(page, element, 'hidden') !== null ||
      /display: ?none/.test(attribute(page, element, 'style') ?? '')
  );
}

/** Whether the branch is inside a link to another page. */
export function linksToOtherPage(page: Page, branch: Element[]): boolean {
  const link = branch.find(({ tag }) => tag === 'a');
  const target = (link && attribute(page, link, 'href')?.split(/[?#]/)[0]) ?? '';
  return (
    target !== '' &&
    !/^javascript:|\.(?:jpe?g|png|webp|avif|gif)$/i.test(target) &&
    !page.url.includes(target)
  );
}

/** The largest block around the branch's start that is small enough for a tile, with what it holds. */
function tileAround(page: Page, branch: Element[]): Element[] {
  const block = branch.filter((element) => runCount(page, element) <= MAX_TILE_RUNS).at(-1);
  return block
    ? page.elements.slice(block.index, Math.min(block.endElement, block.index + 100))
    : [];
}

function linksBefore(page: Page, tile: Element[], run: number): Element[] {
  return tile.filter(
    (each) =>
      each.tag === 'a' &&
      each.firstRun <= run &&
      linksToOtherPage(page, [each]) &&
      ![BRAND_LINK, LINK_ABOUT_PRODUCT].some((link) =>
        link.test(attribute(page, each, 'href') ?? '')
      )
  );
}

/** Whether the branch is in a small block with a picture that links away: another product's tile. */
export function isInTile(page: Page, branch: Element[]): boolean {
  return tileAround(page, branch).some(
    (element) => element.tag === 'img' && linksToOtherPage(page, getAncestors(element, 5))
  );
}

/** Whether a link to another page stands in the same small block, before this run. */
export function followsLink(page: Page, branch: Element[], run: number): boolean {
  return linksBefore(page, tileAround(page, branch), run).length > 0;
}

/**
 * Whether the run is under another product's linked name. A product's own price may follow a link
 * too, so the link needs a heading above it, or a picture with the same target.
 */
export function followsLinkedName(page: Page, branch: Element[], run: number): boolean {
  const tile = tileAround(page, branch);
  const links = linksBefore(page, tile, run);
  const name = links.filter((link) => link.endRun > link.firstRun).at(-1);
  const target = (name && attribute(page, name, 'href')) ?? '';
  if (!name) return false;
  return tile.some((element) =>
    element.tag === 'img'
      ? links.some((link) => contains(link, element) && attribute(page, link, 'href') === target)
      : /^h[2-5]$/.test(element.tag) && element.endRun <= name.firstRun
  );
}

/** How many runs of text lie between this one and the name. What stands above it counts as farther. */
export function distanceTo(nameElements: Element[], run: number): number {
  return Math.min(
    ...nameElements.map(({ firstRun, endRun }) =>
      run >= firstRun ? Math.max(0, run - Math.min(endRun, firstRun + 8)) : 3 * (firstRun - run)
    )
  );
}
