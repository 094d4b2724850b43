import type { Steps } from '@/domain/utils/steps';
import type { PagePrice } from '@/domain/types';
import { pageSource, type RawPrice } from '../../findings';
import { oncePerPage, type Page } from '../../page/page';
import { isSamePrice, parsePrice } from '../../values/price';
import { amountText, findAmountsInRuns, shareSmallElement, type VisibleAmount } from './amounts';
import { findNameElements } from './heading';
import { isNamedOrLabelled, PRICE_CLUES, type Clue } from './priceClues';
import { PRICE_THRESHOLDS as LIMIT } from './priceThresholds';
import { REGULAR } from './priceWords';
import {
  findPriceCandidates,
  BLOCK_RUNS,
  addContext,
  type PriceCandidate,
  type AmountInContext,
} from './priceCandidates';

export interface WeighedAmount extends PriceCandidate {
  weight: number;
  /** The clues that apply, up to the first that rules the amount out. */
  clues: Clue[];
  withTax: boolean | undefined;
  isRegular: boolean;
  plan: AmountInContext['plan'];
}

/** The amounts near the product's name, by what they seem to be. */
export interface VisibleAmounts {
  /** All the amounts, by descending weight. */
  all: WeighedAmount[];
  /** Those that may be the price, the likeliest first. */
  current: WeighedAmount[];
  /** Higher prices beside the likeliest one that no longer apply. */
  former: WeighedAmount[];
  /** Others that the page presents nearly as strongly. */
  alternatives: WeighedAmount[];
  isSure: boolean;
}

const MAX_RUNS = 10_000;
const MAX_MENTIONS = 200;

function weighAmount(amount: PriceCandidate, context: AmountInContext): WeighedAmount {
  let weight = 0;
  const clues = [];
  for (const clue of PRICE_CLUES) {
    const times = Number(clue.holds(context));
    if (times === 0) continue;
    clues.push(clue);
    weight += clue.weight * times;
    if (weight === -Infinity) break;
  }
  const isRegular = isNamedOrLabelled(context, REGULAR, context.label);
  return { ...amount, weight, clues, withTax: context.withTax, isRegular, plan: context.plan };
}

export const isInDoubt = ({ clues }: WeighedAmount): boolean =>
  clues.some((clue) => clue.marksDoubt);

export function areSideBySide(one: VisibleAmount, other: VisibleAmount): boolean {
  return Math.max(one.firstRun - other.lastRun, other.firstRun - one.lastRun) <= LIMIT.sideBySide;
}

const mayBeReducedFrom = (lower: PriceCandidate, higher: PriceCandidate): boolean =>
  lower.value < higher.value && lower.value >= higher.value * LIMIT.deepestCut;

/** Whether `lower` is the reduced price, and `higher` is struck out only by a style sheet. */
function isReducedFrom(
  page: Page,
  lower: WeighedAmount,
  higher: WeighedAmount,
  all: PriceCandidate[]
): boolean {
  if (!mayBeReducedFrom(lower, higher) || lower.sign !== higher.sign || isInDoubt(lower))
    return false;
  const isPair =
    areSideBySide(lower, higher) && shareSmallElement(page, lower.firstRun, higher.firstRun);
  if (
    isPair &&
    !(higher.withTax && lower.withTax !== true) &&
    lower.weight > higher.weight - LIMIT.alternativeWithin
  )
    return true;
  // "Price 40, you save 11, you pay 29".
  const saving = higher.value - lower.value;
  return (
    lower.firstRun - higher.firstRun <= BLOCK_RUNS &&
    all.some(
      ({ value, firstRun }) =>
        higher.firstRun < firstRun && firstRun < lower.firstRun && Math.abs(value - saving) < 0.005
    )
  );
}

export const weighVisibleAmounts = oncePerPage(function* (
  page,
  name: string
): Steps<VisibleAmounts> {
  const nameElements = yield* findNameElements(page, name);
  const candidates = yield* findPriceCandidates(page, nameElements);
  // Computing these weighs every amount again, so it is done only when a clue asks.
  let believable: number[] | undefined;
  const believableValues = (): number[] =>
    (believable ??= candidates
      .filter(
        (each) =>
          weighAmount(each, addContext(page, nameElements, each, candidates)).weight > -Infinity
      )
      .map(({ value }) => value));
  const all: WeighedAmount[] = [];
  for (const candidate of candidates) {
    const context = addContext(page, nameElements, candidate, candidates);
    all.push(weighAmount(candidate, { ...context, believableValues }));
    yield;
  }
  all.sort((a, b) => (a.weight === b.weight ? 0 : b.weight - a.weight));
  const likely = all.filter(({ weight }) => weight >= LIMIT.enough);
  const [heaviest] = likely;
  if (!heaviest) return { all, current: [], former: [], alternatives: [], isSure: false };

  const best = likely.find((other) => isReducedFrom(page, other, heaviest, all)) ?? heaviest;
  const rest = likely.filter((other) => other !== best);
  return {
    all,
    current: [best, ...rest],
    former: all.filter(
      (other) =>
        (other.clues.some(({ marksFormer }) => marksFormer) ||
          (other.isRegular &&
            !best.isRegular &&
            !isInDoubt(best) &&
            mayBeReducedFrom(best, other))) &&
        other.value > best.value &&
        areSideBySide(other, best)
    ),
    alternatives: rest.filter(({ weight }) => weight > heaviest.weight - LIMIT.alternativeWithin),
    isSure: heaviest.weight >= LIMIT.sure && !isInDoubt(best),
  };
});

/** Whether the page shows this price anywhere, also far from the name. */
export function* isShownAnywhere(page: Page, stated: PagePrice): Steps<boolean> {
  // However its thousands are grouped, the last three digits of its units stand together.
  const digits = String(Math.floor(stated.price)).slice(-3);
  let mentions = 0;
  for (const [at, { start, end }] of page.runs.slice(0, MAX_RUNS).entries()) {
    if (at % 100 === 0) yield;
    if (!page.html.slice(start, end).includes(digits)) continue;
    if (++mentions > MAX_MENTIONS) break;
    const shown = findAmountsInRuns(page, at, at + 1)
      .filter(({ sign }) => sign !== '')
      .map((figure) => parsePrice(page, toRawPrice(figure), stated.currency));
    if (shown.some((each) => each && isSamePrice(each, stated))) return true;
    yield;
  }
  return false;
}

export const toRawPrice = (amount: VisibleAmount): RawPrice => ({ amount: amountText(amount) });

/** The price that the page shows beside the product's name. */
export const shownPrice = pageSource('price on show', function* (page, name) {
  const { current, former } = yield* weighVisibleAmounts(page, name);
  return { prices: current.map(toRawPrice), formerPrices: former.map(toRawPrice) };
});
