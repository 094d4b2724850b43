import {
  attribute,
  firstAttribute,
  getHints,
  runCount,
  runText,
  getText,
} from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { anyWord, paddedWords } from '../../values/words';
import { findAmountsInElement } from './amounts';
import { isPriceLabel, ONE_TIME_LABEL, PRICE_HINT, SUBSCRIPTION_LABEL } from './priceWords';

const MAX_CHOICE_RUNS = 12;
const MAX_CHOICE_ELEMENTS = 30;
const MAX_SIBLINGS = 20;
const MAX_LEVELS = 6;
const SELECTED_STATES = [
  'aria-checked',
  'aria-selected',
  'aria-pressed',
  'aria-current',
  'data-selected',
];
const SELECTED_HINT = /(?<! not| un| in| non) (?:selected|active|checked|chosen) /;
const CHOICE_HINT = anyWord('li|button|swatch|options?|variants?|variations?|choice|tile|tab');
const CHOICE_ROLE = /^(?:radio|checkbox|option)$/;

function isSelected(page: Page, element: Element): boolean {
  return element.tag === 'input'
    ? attribute(page, element, 'checked') !== null
    : firstAttribute(page, element, SELECTED_STATES) === 'true' ||
        SELECTED_HINT.test(getHints(page, element));
}

function isTickBox(page: Page, element: Element): boolean {
  return CHOICE_ROLE.test(
    firstAttribute(page, element, element.tag === 'input' ? ['type'] : ['role'])
  );
}

/** The element and its descendants. For a label, also an input just before or after it. */
function getParts({ elements }: Page, { tag, index, endElement }: Element): Element[] {
  const inside = elements.slice(index, Math.min(endElement, index + MAX_CHOICE_ELEMENTS));
  const box = [elements[index - 1], elements[endElement]].find((each) => each?.tag === 'input');
  return tag === 'label' && box && !inside.some((each) => each.tag === 'input')
    ? [...inside, box]
    : inside;
}

function getSiblings({ elements }: Page, element: Element): Element[] {
  const siblings = [];
  let next = element.parent ? elements[element.parent.index + 1] : undefined;
  while (next?.parent === element.parent && siblings.length < MAX_SIBLINGS) {
    siblings.push(next);
    next = elements[next.endElement];
  }
  return siblings.filter((each) => each !== element && each.tag === element.tag);
}

/** Some themes put a plain price, or "Price: 29", in a label. */
function isLabelOfChoice(page: Page, element: Element): boolean {
  return (
    element.tag === 'label' &&
    runCount(page, element) > 1 &&
    !PRICE_HINT.test(getHints(page, element)) &&
    /\p{L}{3}/u.test(runText(page, page.runs[element.firstRun])) &&
    !isPriceLabel(runText(page, page.runs[element.firstRun]))
  );
}

/** Whether a sibling is another of the same choices: it has the same class, or a price of its own. */
function isLikeChoice(page: Page, element: Element, sibling: Element): boolean {
  const [one, other] = [element, sibling].map(
    (each) => firstAttribute(page, each, ['class']).split(' ')[0]
  );
  return (
    runCount(page, sibling) <= MAX_CHOICE_RUNS &&
    ((one !== '' && one === other) ||
      findAmountsInElement(page, sibling).some(({ sign }) => sign !== ''))
  );
}

/** The small elements around a branch's start, any of which may be one of several choices. */
function smallAncestors(page: Page, branch: Element[]): Element[] {
  return branch.slice(0, MAX_LEVELS).filter((each) => runCount(page, each) <= MAX_CHOICE_RUNS);
}

/** Whether the branch is in an option or an extra that is not selected, such as another size. */
export function isInUnselectedChoice(page: Page, branch: Element[]): boolean {
  const around = smallAncestors(page, branch);
  const holdsSelection = (element: Element): boolean =>
    getParts(page, element).some((part) => isSelected(page, part));
  const choice = around.find(
    (element) =>
      isLabelOfChoice(page, element) ||
      (element.tag === 'label' ? getParts(page, element) : [element]).some((part) =>
        isTickBox(page, part)
      ) ||
      (CHOICE_HINT.test(getHints(page, element)) &&
        getSiblings(page, element).some(
          (sibling) => holdsSelection(sibling) && isLikeChoice(page, element, sibling)
        ))
  );
  return (
    choice !== undefined &&
    !holdsSelection(choice) &&
    !around.some((each) => isSelected(page, each))
  );
}

/** The way of buying that the branch is an option for, where the shopper can choose one. */
export function findPurchasePlan(page: Page, branch: Element[]): 'oneTime' | 'subscription' | null {
  for (const element of smallAncestors(page, branch)) {
    const boxes = getParts(page, element).filter(
      (part) => (part.tag === 'input' || part === element) && isTickBox(page, part)
    );
    if (boxes.length === 0) continue;
    const words = paddedWords(getText(page, element).slice(0, 200));
    const [isOneTime, isSubscription] = [
      ONE_TIME_LABEL.test(words),
      SUBSCRIPTION_LABEL.test(words),
    ];
    // A tick box that adds a subscription may stand in one block with the product's own price.
    const isOption =
      element.tag === 'label' || boxes.some((box) => attribute(page, box, 'type') !== 'checkbox');
    if (isOneTime === isSubscription || !isOption) return null;
    return isOneTime ? 'oneTime' : 'subscription';
  }
  return null;
}

/** Whether the branch is in any option, as a size's own "Sold out" is. */
export function isInChoice(page: Page, branch: Element[]): boolean {
  return smallAncestors(page, branch).some(
    (element) =>
      element.tag === 'label' ||
      (/^(?:li|button)$/.test(element.tag) && runCount(page, element) > 1) ||
      isTickBox(page, element) ||
      / (?:swatch|size|colou?r|option|variant|store|pickup|delivery|shipping)[a-z]* /.test(
        getHints(page, element)
      )
  );
}
