import type { Steps } from '@/domain/steps';
import { pageSource } from '../../findings';
import { ancestry, attribute, firstAttribute, hintsOf, runText } from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { stockInLine } from '../../values/stock';
import { anyWord, paddedWords } from '../../values/words';
import { isInChoice } from './choices';
import { anchorsOf } from './heading';
import { PRICE_THRESHOLDS } from './priceThresholds';
import { BUY_BUTTON } from './priceWords';
import { branchOf, isElsewhere, isHidden, isInTile, leadsAway } from './surroundings';

const RUNS_BEFORE = 20;
const RUNS_AFTER = 60;
const LONGEST_LINE = 120;
const MOST_ELEMENTS = 3000;
const BUY_HINT =
  /add ?(?:to|2) ?(?:cart|bag|basket)| atc | buy (?:now|button|btn) | product form submit /;
// What a buy button says before it can be used, or where the goods come later.
const OTHER_BUY_BUTTON = anyWord(
  'pre ?order|back ?order|(?:select|choose) (?:a |an |your )?(?:size|colou?r|options?)'
);

function isUsable(page: Page, control: Element): boolean {
  return ancestry(control, 3).every(
    (element) =>
      attribute(page, element, 'disabled') === null &&
      attribute(page, element, 'aria-disabled') !== 'true' &&
      !/ disabled /.test(hintsOf(page, element))
  );
}

/** Whether the product has a buy button that can be pressed, by its words or by what it is called. */
export function* canBeBought(page: Page, name: string): Steps<boolean> {
  const anchors = yield* anchorsOf(page, name);
  const at = anchors[0]?.firstRun ?? 0;
  const from = page.runs[Math.max(0, at - RUNS_BEFORE)]?.parent.index ?? 0;
  for (const element of page.elements.slice(from, from + MOST_ELEMENTS)) {
    if (element.firstRun > at + PRICE_THRESHOLDS.runsAfter) break;
    const { tag, firstRun, endRun } = element;
    const run = endRun > firstRun ? page.runs[firstRun] : undefined;
    const isControl = tag === 'button' || tag === 'input' || tag === 'a';
    if (!isControl && run?.parent !== element) continue;
    const words = run ? runText(page, run) : firstAttribute(page, element, ['value', 'alt']);
    const buys =
      [BUY_BUTTON, OTHER_BUY_BUTTON].some((button) =>
        button.test(paddedWords(words.slice(0, LONGEST_LINE)))
      ) ||
      (isControl && BUY_HINT.test(hintsOf(page, element)) && stockInLine(words) !== false);
    const branch = buys && isUsable(page, element) ? branchOf(element, anchors) : null;
    if (branch && !isElsewhere(page, branch) && !isInTile(page, branch)) return true;
    yield;
  }
  return false;
}

/**
 * A line by the name that says "In stock" or "Sold out". Themes keep both ready and hide one by a
 * style sheet, so "Sold out" counts only where nothing says otherwise and nothing can be bought.
 */
export const shownStock = pageSource('stock on show', function* (page, name) {
  const anchors = yield* anchorsOf(page, name);
  const [anchor] = anchors;
  if (!anchor) return {};
  const said = new Set<boolean>();
  for (const run of page.runs.slice(
    Math.max(0, anchor.firstRun - RUNS_BEFORE),
    anchor.firstRun + RUNS_AFTER
  )) {
    const line = runText(page, run);
    const inStock = line.length <= LONGEST_LINE ? stockInLine(line) : undefined;
    yield;
    if (inStock === undefined) continue;
    const branch = branchOf(run.parent, anchors);
    const isAboutOther = [isHidden, isElsewhere, isInTile, leadsAway, isInChoice].some((holds) =>
      holds(page, branch)
    );
    if (!isAboutOther) said.add(inStock);
  }
  const [inStock, other] = said;
  if (inStock === undefined || other !== undefined) return {};
  return inStock || !(yield* canBeBought(page, name)) ? { stock: { inStock } } : {};
});
