import type { Steps } from '@/domain/utils/steps';
import { pageSource } from '../../findings';
import {
  getAncestors,
  attribute,
  firstAttribute,
  getHints,
  runText,
  getText,
} from '../../page/elements';
import type { Element } from '../../page/outline';
import { oncePerPage, type Page } from '../../page/page';
import { elementsMentioning } from '../../page/search';
import { stockInLine } from '../../values/stock';
import { anyWord, paddedWords } from '../../values/words';
import { isInChoice } from './choices';
import { findNameElements } from './heading';
import { PRICE_THRESHOLDS } from './priceThresholds';
import { BUY_BUTTON } from './priceWords';
import { getBranch, isOutsideProduct, isHidden, isInTile, linksToOtherPage } from './surroundings';

const RUNS_BEFORE = 20;
const RUNS_AFTER = 60;
const MAX_LINE_LENGTH = 120;
const MAX_ELEMENTS = 3000;
const MAX_DISABLED = 20;
const BUY_HINT =
  /add ?(?:to|2) ?(?:cart|bag|basket)| atc | buy (?:now|button|btn) | product form submit /;
const ORDER_AHEAD = anyWord('(?:pre|back) ?order|vorbestellen|precommander');
// What a buy button says before it can be used.
const PROMPT = anyWord('(?:select|choose) (?:a |an |your )?(?:size|colou?r|options?)');
const PICKUP = anyWord('pick ?up|collect|in store');

interface BuyButton {
  /** It is a visible button with words such as "Add to cart", and not just named like one. */
  isPlain: boolean;
  ordersAhead: boolean;
}

function isUsable(page: Page, control: Element): boolean {
  return getAncestors(control, 3).every(
    (element) =>
      attribute(page, element, 'disabled') === null &&
      attribute(page, element, 'aria-disabled') !== 'true' &&
      !/ disabled /.test(getHints(page, element))
  );
}

/** The product's buy buttons that can be pressed, by their words or by what they are called. */
function* buyButtons(page: Page, nameElements: Element[]): Steps<BuyButton[]> {
  const start = nameElements[0]?.firstRun ?? 0;
  const from = page.runs[Math.max(0, start - RUNS_BEFORE)]?.parent.index ?? 0;
  const buttons = [];
  for (const element of page.elements.slice(from, from + MAX_ELEMENTS)) {
    if (element.firstRun > start + PRICE_THRESHOLDS.runsAfter) break;
    const { tag, firstRun, endRun } = element;
    // An icon may stand before a button's own words.
    const at = page.runs[endRun - 1]?.parent === element ? endRun - 1 : firstRun;
    const run = endRun > firstRun ? page.runs[at] : undefined;
    const isControl = tag === 'button' || tag === 'input' || tag === 'a';
    if (!isControl && run?.parent !== element) continue;
    yield;
    const text = run ? runText(page, run) : firstAttribute(page, element, ['value', 'alt']);
    const words = paddedWords(text.slice(0, MAX_LINE_LENGTH));
    const ordersAhead = ORDER_AHEAD.test(words);
    const saysSo = ordersAhead || BUY_BUTTON.test(words);
    const isNamedSo =
      isControl &&
      (BUY_HINT.test(getHints(page, element)) || attribute(page, element, 'name') === 'add');
    const buys = saysSo || PROMPT.test(words) || (isNamedSo && stockInLine(text) !== false);
    if (!buys || !isUsable(page, element)) continue;
    const branch = getBranch(run?.parent ?? element, nameElements);
    if (isOutsideProduct(page, branch) || isInTile(page, branch)) continue;
    const isPlain = saysSo && isControl && tag !== 'a' && !isHidden(page, branch);
    buttons.push({ isPlain, ordersAhead });
  }
  return buttons;
}

/** The lines by the name that say "In stock" or "Sold out", also hidden or of one size or store. */
const stockLines = oncePerPage(function* (page, name: string) {
  const nameElements = yield* findNameElements(page, name);
  const at = nameElements[0]?.firstRun ?? Infinity;
  const lines = [];
  let previous = '';
  for (const run of page.runs.slice(Math.max(0, at - RUNS_BEFORE), at + RUNS_AFTER)) {
    const line = runText(page, run);
    const inStock = line.length <= MAX_LINE_LENGTH ? stockInLine(line) : undefined;
    const isIn = (place: typeof isHidden): boolean =>
      place(page, getBranch(run.parent, nameElements));
    if (inStock !== undefined && ![isOutsideProduct, isInTile, linksToOtherPage].some(isIn)) {
      const isOfPickup = PICKUP.test(paddedWords(previous));
      lines.push({ inStock, applies: !isOfPickup && ![isHidden, isInChoice].some(isIn) });
    }
    previous = line.slice(0, MAX_LINE_LENGTH);
    yield;
  }
  return lines;
});

export function* mayBeBought(page: Page, name: string): Steps<boolean> {
  return (yield* buyButtons(page, yield* findNameElements(page, name))).length > 0;
}

/** Whether the page says "Sold out" and has switched its buy button off. */
export function* isPlainlySoldOut(page: Page, name: string): Steps<boolean> {
  const nameElements = yield* findNameElements(page, name);
  const [nameElement] = nameElements;
  if (!nameElement) return false;
  const end = page.runs[nameElement.firstRun + RUNS_AFTER]?.start;
  const hasDisabledButton = elementsMentioning(page, 'disabled', nameElement.offset, end)
    .filter(({ tag }) => tag === 'button' || tag === 'input')
    .slice(0, MAX_DISABLED)
    .some((control) => {
      const text = (getText(page, control) || firstAttribute(page, control, ['value'])).slice(
        0,
        MAX_LINE_LENGTH
      );
      const buys = BUY_BUTTON.test(paddedWords(text)) || stockInLine(text) === false;
      return (
        buys &&
        !isUsable(page, control) &&
        !isOutsideProduct(page, getBranch(control, nameElements))
      );
    });
  return hasDisabledButton && (yield* shownStock.read(page, name)).stock?.inStock === false;
}

/** Whether a button on show takes an order ahead, or any order where no line says "Sold out". */
export function* isPlainlyForSale(page: Page, name: string): Steps<boolean> {
  const buttons = yield* buyButtons(page, yield* findNameElements(page, name));
  const isDenied = (yield* stockLines(page, name)).some(({ inStock }) => !inStock);
  return buttons.some(({ isPlain, ordersAhead }) => isPlain && (ordersAhead || !isDenied));
}

/**
 * Themes often include both "In stock" and "Sold out", and hide one with CSS. So "Sold out" counts
 * only if no other line disagrees and no buy button works.
 */
export const shownStock = pageSource('stock on show', function* (page, name) {
  const own = (yield* stockLines(page, name)).filter(({ applies }) => applies);
  const [inStock, other] = new Set(own.map((line) => line.inStock));
  if (inStock === undefined || other !== undefined) return {};
  return inStock || !(yield* mayBeBought(page, name)) ? { stock: { inStock } } : {};
});
