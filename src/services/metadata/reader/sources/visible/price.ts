import type { Steps } from '@/domain/steps';
import { source, type Quote } from '../../findings';
import { contains, hasHint, runCount, runText } from '../../page/elements';
import type { Element } from '../../page/outline';
import { oncePerPage, type Page } from '../../page/page';
import { numberOf } from '../../values/money';
import { shareSmallElement, figuresOf, amountText, type ShownFigure } from './figures';
import { anchorsOf } from './heading';
import {
  isNamedOrLabelled,
  PRICE_CLUES,
  PRICE_THRESHOLDS as LIMIT,
  type Clue,
  type Sighting,
} from './priceClues';
import { PRICE_HINT, REGULAR, SELF_CONTAINED, WITH_TAX } from './priceWords';
import { branchOf, distanceTo } from './surroundings';

interface Candidate extends ShownFigure {
  value: number;
  distance: number;
}

export interface WeighedAmount extends Candidate {
  weight: number;
  /** Those that hold for it, up to the first that rules it out. */
  clues: Clue[];
  isWithTax: boolean;
  isRegular: boolean;
}

/** The amounts near the product's name, by what they seem to be. */
export interface AmountsOnShow {
  /** Every one, the heaviest first. */
  all: WeighedAmount[];
  /** Those that may be the price, the likeliest first. */
  current: WeighedAmount[];
  /** What the likeliest is reduced from. */
  former: WeighedAmount[];
  /** Others that the page presents nearly as strongly. */
  rivals: WeighedAmount[];
  isSure: boolean;
}

const RUNS_PER_STEP = 8;
const MOST_CANDIDATES = 30;
const MOST_FIGURES = 300;
const RUNS_OF_A_BLOCK = 12;

/** The words of the run beside a price, where they are its label and not another number's. */
function labelAt(page: Page, run: number, beside: number): string {
  const text = shareSmallElement(page, run, beside) ? runText(page, page.runs[beside]) : '';
  return text.length <= 60 && !SELF_CONTAINED.test(text) ? text : '';
}

function looksLikePrice(page: Page, figure: ShownFigure): boolean {
  const { sign, before, after, holder, lastRun } = figure;
  if (sign !== '') return !after.startsWith('%');
  // A style sheet may draw the sign. A short word in its place is a unit or an unknown currency.
  return (
    before + after === '' &&
    hasHint(page, [holder], PRICE_HINT) &&
    !/^\p{L}{2,3}\.?$/u.test(labelAt(page, lastRun, lastRun + 1))
  );
}

function* candidatesNear(page: Page, anchors: Element[]): Steps<Candidate[]> {
  const candidates: Candidate[] = [];
  let next = 0;
  for (const { firstRun } of anchors) {
    next = Math.max(next, firstRun - LIMIT.runsBefore);
    const end = Math.min(page.runs.length, firstRun + LIMIT.runsAfter);
    while (next < end && candidates.length < MOST_FIGURES) {
      const figures = figuresOf(page, next, Math.min(end, next + RUNS_PER_STEP));
      next = Math.max(next + RUNS_PER_STEP, (figures.at(-1)?.lastRun ?? 0) + 1);
      for (const figure of figures.filter((each) => looksLikePrice(page, each))) {
        const value = numberOf(figure.digits);
        const distance = distanceTo(anchors, figure.firstRun);
        if (value > 0) candidates.push({ ...figure, value, distance });
      }
      yield;
    }
  }
  return candidates.sort((a, b) => a.distance - b.distance).slice(0, MOST_CANDIDATES);
}

function sightingOf(page: Page, anchors: Element[], amount: Candidate, all: Candidate[]): Sighting {
  const { holder, firstRun, lastRun, before, after, value } = amount;
  const branch = branchOf(holder, anchors);
  const others = all.filter(
    (other) => other.value !== value && Math.abs(other.firstRun - firstRun) < RUNS_OF_A_BLOCK
  );
  // A name on an element that also holds another amount says nothing about which is which.
  const own = branch
    .slice(0, 5)
    .filter(
      (element, level) =>
        level === 0 ||
        (runCount(page, element) <= 8 && !others.some((other) => contains(element, other.holder)))
    );
  // Neither another amount nor the name, which may be "Gift card holder", is this one's label.
  const hasNoLabel =
    others.some((other) => other.lastRun === firstRun - 1) ||
    anchors.some(({ endRun }) => endRun === firstRun);
  const following = after || labelAt(page, lastRun, lastRun + 1);
  return {
    ...amount,
    page,
    branch,
    own,
    label: before || (hasNoLabel ? '' : labelAt(page, firstRun, firstRun - 1)),
    // A unit may stand in an element apart from its slash.
    following: /^(?:\/|per)$/.test(following)
      ? `${following} ${runText(page, page.runs[lastRun + (after ? 1 : 2)])}`
      : following,
    isUndercut: others.some((other) => other.value < value),
  };
}

function weighed(amount: Candidate, sighting: Sighting): WeighedAmount {
  let weight = 0;
  const clues = [];
  for (const clue of PRICE_CLUES) {
    const times = Number(clue.holds(sighting));
    if (times === 0) continue;
    clues.push(clue);
    weight += clue.weight * times;
    if (weight === -Infinity) break;
  }
  const { label, following } = sighting;
  const isWithTax = isNamedOrLabelled(sighting, WITH_TAX, `${label} ${following}`);
  return {
    ...amount,
    weight,
    clues,
    isWithTax,
    isRegular: isNamedOrLabelled(sighting, REGULAR, label),
  };
}

export function areSideBySide(one: ShownFigure, other: ShownFigure): boolean {
  return Math.max(one.firstRun - other.lastRun, other.firstRun - one.lastRun) <= LIMIT.sideBySide;
}

const mayBeReducedFrom = (lower: Candidate, higher: Candidate): boolean =>
  lower.value < higher.value && lower.value >= higher.value * LIMIT.deepestCut;

/** Whether `lower` is the reduced price, and `higher` is struck out only by a style sheet. */
function isReducedFrom(
  page: Page,
  lower: WeighedAmount,
  higher: WeighedAmount,
  all: Candidate[]
): boolean {
  if (!mayBeReducedFrom(lower, higher) || lower.sign !== higher.sign) return false;
  const isPair =
    areSideBySide(lower, higher) && shareSmallElement(page, lower.firstRun, higher.firstRun);
  if (isPair && !higher.isWithTax && lower.weight > higher.weight - LIMIT.rivalWithin) return true;
  // "Price 40, you save 11, you pay 29".
  const saving = higher.value - lower.value;
  return (
    lower.firstRun - higher.firstRun <= RUNS_OF_A_BLOCK &&
    all.some(
      ({ value, firstRun }) =>
        higher.firstRun < firstRun && firstRun < lower.firstRun && Math.abs(value - saving) < 0.005
    )
  );
}

export const amountsOnShow = oncePerPage(function* (page, name: string): Steps<AmountsOnShow> {
  const anchors = yield* anchorsOf(page, name);
  const candidates = yield* candidatesNear(page, anchors);
  const all: WeighedAmount[] = [];
  for (const candidate of candidates) {
    all.push(weighed(candidate, sightingOf(page, anchors, candidate, candidates)));
    yield;
  }
  all.sort((a, b) => (a.weight === b.weight ? 0 : b.weight - a.weight));
  const likely = all.filter(({ weight }) => weight >= LIMIT.enough);
  const [heaviest] = likely;
  if (!heaviest) return { all, current: [], former: [], rivals: [], isSure: false };

  const best = likely.find((other) => isReducedFrom(page, other, heaviest, all)) ?? heaviest;
  const rest = likely.filter((other) => other !== best);
  return {
    all,
    current: [best, ...rest],
    former: all.filter(
      (other) =>
        (other.clues.some(({ marksFormer }) => marksFormer) ||
          (other.isRegular && !best.isRegular && mayBeReducedFrom(best, other))) &&
        other.value > best.value &&
        areSideBySide(other, best)
    ),
    rivals: rest.filter(({ weight }) => weight > heaviest.weight - LIMIT.rivalWithin),
    isSure: heaviest.weight >= LIMIT.sure,
  };
});

export const quoteOf = (amount: WeighedAmount): Quote => ({ amount: amountText(amount) });

/** The price that the page shows beside the product's name. */
export const shownPrice = source('price on show', function* (page, name) {
  const { current, former } = yield* amountsOnShow(page, name);
  return { prices: current.map(quoteOf), formerPrices: former.map(quoteOf) };
});
