import { getAncestors, hasHint, runText } from '../../page/elements';
import { stockInLine } from '../../values/stock';
import { paddedWords, toFoldedWords } from '../../values/words';
import { isInUnselectedChoice } from './choices';
import * as words from './priceWords';
import { isAmongWords, isInstalment, type AmountInContext } from './priceCandidates';
import {
  followsLink,
  followsLinkedName,
  isOutsideProduct,
  isHidden,
  isInTile,
  linksToOtherPage,
} from './surroundings';

export interface Clue {
  name: string;
  weight: number;
  reason: string;
  /** Whether the clue applies. A number multiplies its weight. */
  holds: (amount: AmountInContext) => boolean | number;
  /** An amount that it rules out is a former price. */
  marksFormer?: boolean;
  /**
   * The amount may fill an empty price, but it never overrules another and is not offered beside
   * one.
   */
  marksDoubt?: boolean;
}

const RULES_OUT = -Infinity;

/** The last words of a label, since only those describe the amount after it. */
function lastWords(label: string): string {
  const last = ` ${paddedWords(label).split(' ').slice(-6).join(' ')}`;
  return words.CURRENT_ENDING.test(last) ? '' : last;
}

/** Whether the amount's class names, or these words beside it, match the pattern. */
export function isNamedOrLabelled(
  { page, own }: AmountInContext,
  pattern: RegExp,
  beside: string
): boolean {
  return pattern.test(paddedWords(beside)) || hasHint(page, own, pattern);
}

/** An amount's weight is the sum of the clues that hold for it. The tests have a page that needs each. */
export const PRICE_CLUES: Clue[] = [
  {
    name: 'struck out',
    weight: RULES_OUT,
    reason: 'A tag, a style or a class name says that it no longer applies.',
    holds: ({ page, own }) => own.some((element) => words.isStruck(page, element)),
    marksFormer: true,
  },
  {
    name: 'labelled as former',
    weight: RULES_OUT,
    reason: '"Was", "RRP" and their like stand before a price that nobody pays.',
    holds: ({ label }) => words.FORMER_LABEL.test(lastWords(label)),
    marksFormer: true,
  },
  {
    name: 'undercut list price',
    weight: RULES_OUT,
    reason: 'A list price is what people pay only where no lower one stands by it.',
    holds: ({ page, own, label, isUndercut }) =>
      isUndercut &&
      (words.LIST_LABEL.test(lastWords(label)) || words.isNamedAs(page, own, words.LIST_HINT)),
    marksFormer: true,
  },
  {
    name: 'labelled as another amount',
    weight: RULES_OUT,
    reason: 'The words beside it make it a saving, a fee, a threshold or an instalment.',
    holds: ({ before, after, label, following }) =>
      /^[-–−]$|[+=]$/.test(before) ||
      /^[x×]$/.test(after) ||
      words.OTHER_AMOUNT_WITHIN.test(label) ||
      words.OTHER_AMOUNT_BEFORE.test(lastWords(label)) ||
      words.OTHER_AMOUNT_AFTER.test(paddedWords(after || (following.length < 5 ? following : ''))),
  },
  {
    name: 'named as another amount',
    weight: RULES_OUT,
    reason: 'Its class name says the same, in English on pages of any language.',
    holds: ({ page, own }) => words.isNamedAs(page, own, words.OTHER_AMOUNT_HINT),
  },
  {
    name: 'per unit',
    weight: RULES_OUT,
    reason: 'It is for a kilogram or a month, and not for the product.',
    holds: ({ following }) => words.PER_UNIT.test(following),
  },
  {
    name: 'in another part of the page',
    weight: RULES_OUT,
    reason: 'Menus, the basket and rows of related products have prices of their own.',
    holds: ({ page, branch }) => isOutsideProduct(page, branch),
  },
  {
    name: 'links away',
    weight: RULES_OUT,
    reason: "A price that is a link to another page is that page's.",
    holds: ({ page, branch }) => linksToOtherPage(page, branch),
  },
  {
    name: 'under a linked name',
    weight: RULES_OUT,
    reason: "A price below another page's linked name is that page's too.",
    holds: ({ page, branch, firstRun }) => followsLinkedName(page, branch, firstRun),
  },
  {
    name: 'linked, below "sold out"',
    weight: RULES_OUT,
    reason: 'Below the news that the product is gone, a shop shows what to buy in its place.',
    holds: ({ page, branch, firstRun, distance }) =>
      followsLink(page, branch, firstRun) &&
      page.runs
        .slice(Math.max(0, firstRun - distance), firstRun)
        .some((run) => stockInLine(runText(page, run)) === false),
  },
  {
    name: 'in a choice that is not selected',
    weight: RULES_OUT,
    reason: 'It is what another size, a plan or an extra would cost.',
    holds: ({ page, branch, plan }) => plan !== 'oneTime' && isInUnselectedChoice(page, branch),
  },
  {
    name: 'for a subscription',
    weight: RULES_OUT,
    reason: 'A wish is bought once, even where the shop has selected its subscription.',
    holds: ({ plan, value, believableValues }) =>
      plan === 'subscription' && believableValues().some((other) => other > value),
  },
  {
    name: 'an instalment of another amount',
    weight: RULES_OUT,
    reason: 'The count before it, times the amount, makes another. That holds in any language.',
    holds: isInstalment,
  },
  {
    name: 'for a used copy',
    weight: RULES_OUT,
    reason: 'A used or refurbished copy is offered beside the new one, for less.',
    holds: ({ label, value, believableValues }) =>
      words.USED_LABEL.test(paddedWords(label)) &&
      believableValues().some((other) => other > value),
  },
  {
    name: 'far from the name',
    weight: -1,
    reason:
      'The price follows the name closely. It counts once each time that the distance doubles.',
    holds: ({ distance }) => Math.log2(1 + distance / 3),
  },
  {
    name: 'named as a price',
    weight: 2,
    reason: 'Nearly every theme has "price" in a class name around it.',
    holds: ({ page, holder }) => hasHint(page, getAncestors(holder, 4), words.PRICE_HINT),
  },
  {
    name: 'called current',
    weight: 1,
    reason: 'A class name or a label such as "sale" or "now" picks it out among several.',
    holds: ({ page, own, label }) =>
      hasHint(page, own, words.CURRENT_HINT) || words.isPriceLabel(label),
  },
  {
    name: 'before the buy button',
    weight: 1,
    reason: 'A buy box far from the name still shows what the button charges.',
    holds: ({ page, lastRun }) =>
      page.runs
        .slice(lastRun + 1, lastRun + 13)
        .some(
          (run) =>
            run.end - run.start < 200 && words.BUY_BUTTON.test(paddedWords(runText(page, run)))
        ),
  },
  {
    name: 'hidden',
    weight: -2,
    reason:
      "Other variants' prices wait hidden, though so does the only price until a script runs.",
    holds: ({ page, branch }) => isHidden(page, branch),
    marksDoubt: true,
  },
  {
    name: 'no currency',
    weight: -2,
    reason: 'A style sheet may draw the sign, but a bare number is more often a count.',
    holds: ({ sign }) => sign === '',
  },
  {
    name: 'before tax',
    weight: -2.5,
    reason: 'Where both are shown, people pay the one with tax.',
    holds: ({ withTax }) => withTax === false,
  },
  {
    name: 'in a tile',
    weight: -3,
    reason: 'A small block whose picture links away shows another product.',
    holds: ({ page, branch }) => isInTile(page, branch),
    marksDoubt: true,
  },
  {
    name: 'among other words',
    weight: -0.5,
    reason: 'Words that are no price label make it a threshold or an offer, in any language.',
    holds: isAmongWords,
    marksDoubt: true,
  },
  {
    name: 'in a sentence',
    weight: -5,
    reason: 'Descriptions and reviews mention amounts. A price stands nearly alone.',
    holds: ({ before, after }) =>
      toFoldedWords(`${before} ${after.replace(words.TAX_NOTE, '')}`).length > 4,
  },
];
