import type { Source } from '../../findings';
import type { Steps } from '../../pace';
import { ancestry, contains, hintsOf, runCount, runText } from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { valueOf } from '../../values/money';
import { spaced } from '../../values/words';
import { areTogether, figuresOf, spelled, type ShownFigure } from './figures';
import { anchorsOf } from './heading';
import {
  BUY_BUTTON,
  CURRENT_HINT,
  CURRENT_LABEL,
  CURRENT_LABEL_WITHIN,
  isStruck,
  OTHER_AMOUNT_AFTER,
  OTHER_AMOUNT_BEFORE,
  OTHER_AMOUNT_HINT,
  OTHER_AMOUNT_WITHIN,
  PER_UNIT,
  PRICE_HINT,
  REGULAR_HINT,
  SELF_CONTAINED,
  WITHOUT_TAX,
} from './priceClues';
import { branchOf, distanceTo, isElsewhere, isHidden, isInTile, leadsAway } from './surroundings';

interface Candidate extends ShownFigure {
  value: number;
}

interface Weighed extends Candidate {
  weight: number;
}

const RUNS_BEFORE = 80;
const RUNS_AFTER = 200;
const RUNS_PER_STEP = 8;
const MOST_CANDIDATES = 40;
const ENOUGH = 1.5;
const SURE = 5;

function hasHint(page: Page, elements: Element[], hint: RegExp): boolean {
  return elements.some((element) => hint.test(hintsOf(page, element)));
}

function looksLikePrice(page: Page, { sign, before, after, holder }: ShownFigure): boolean {
  if (after.startsWith('%')) return false;
  // A style sheet may draw the sign.
  return sign !== '' || (before + after === '' && hasHint(page, [holder], PRICE_HINT));
}

function* candidatesNear(page: Page, anchors: Element[]): Steps<Candidate[]> {
  const candidates: Candidate[] = [];
  let next = 0;
  for (const { firstRun } of anchors) {
    next = Math.max(next, firstRun - RUNS_BEFORE);
    const end = Math.min(page.runs.length, firstRun + RUNS_AFTER);
    while (next < end) {
      const figures = figuresOf(page, next, next + RUNS_PER_STEP);
      next = Math.max(next + RUNS_PER_STEP, (figures.at(-1)?.lastRun ?? 0) + 1);
      for (const figure of figures) {
        const value = valueOf(figure.digits);
        if (value > 0 && looksLikePrice(page, figure)) candidates.push({ ...figure, value });
      }
      yield;
    }
  }
  return candidates;
}

/** The words of the run beside a price, where they are its label and not another number's. */
function labelAt(page: Page, run: number, beside: number): string {
  const text = areTogether(page, run, beside) ? runText(page, page.runs[beside]) : '';
  return text.length <= 60 && !SELF_CONTAINED.test(text) ? text : '';
}

function followingOf(page: Page, { after, lastRun }: Candidate): string {
  return after || labelAt(page, lastRun, lastRun + 1);
}

function isOtherAmount(page: Page, candidate: Candidate, label: string): boolean {
  const { before, after } = candidate;
  const following = followingOf(page, candidate);
  const lastWords = spaced(label).split(' ').slice(-6).join(' ');
  return (
    /^[-–−]$|[+=]$/.test(before) ||
    OTHER_AMOUNT_WITHIN.test(label) ||
    OTHER_AMOUNT_BEFORE.test(` ${lastWords}`) ||
    PER_UNIT.test(following) ||
    OTHER_AMOUNT_AFTER.test(spaced(after || (following.length < 5 ? following : '')))
  );
}

function isNearBuyButton(page: Page, { lastRun }: Candidate): boolean {
  return page.runs
    .slice(lastRun + 1, lastRun + 13)
    .some((run) => run.end - run.start < 200 && BUY_BUTTON.test(spaced(runText(page, run))));
}

/** How strongly the page presents this as the product's current price, or null if it is not. */
function weigh(
  page: Page,
  anchors: Element[],
  candidate: Candidate,
  others: Candidate[]
): number | null {
  const { holder, firstRun, before, after, value, sign } = candidate;
  const branch = branchOf(holder, anchors);
  const rivals = others.filter(
    (other) => other.value !== value && Math.abs(other.firstRun - firstRun) < 12
  );
  // A name on an element that also holds another amount says nothing about which is which.
  const own = branch
    .slice(0, 5)
    .filter(
      (element, level) =>
        level === 0 ||
        (runCount(page, element) <= 8 && !rivals.some((rival) => contains(element, rival.holder)))
    );
  const label = before || labelAt(page, firstRun, firstRun - 1);
  const isLabelOfRival = !before && rivals.some(({ lastRun }) => lastRun === firstRun - 1);
  if (
    own.some((element) => isStruck(page, element)) ||
    hasHint(page, own, OTHER_AMOUNT_HINT) ||
    isOtherAmount(page, candidate, isLabelOfRival ? '' : label) ||
    isElsewhere(page, branch) ||
    leadsAway(page, branch)
  ) {
    return null;
  }
  const isProse = spaced(`${before} ${after}`).split(' ').length > 6;
  return (
    5 -
    Math.log2(1 + distanceTo(anchors, firstRun) / 3) +
    2 * Number(hasHint(page, ancestry(holder, 4), PRICE_HINT)) +
    Number(hasHint(page, own, CURRENT_HINT)) +
    0.5 * Number(CURRENT_LABEL.test(spaced(label)) || CURRENT_LABEL_WITHIN.test(label)) +
    Number(isNearBuyButton(page, candidate)) -
    0.5 * Number(hasHint(page, own, REGULAR_HINT)) -
    2 * Number(isHidden(page, branch)) -
    2 * Number(sign === '') -
    2.5 * Number(WITHOUT_TAX.test(spaced(`${before} ${followingOf(page, candidate)}`))) -
    3 * Number(isInTile(page, branch)) -
    5 * Number(isProse)
  );
}

/** Whether `lower` is the reduced price, and `higher` is struck out only by a style sheet. */
function replaces(page: Page, lower: Weighed, higher: Weighed, all: Candidate[]): boolean {
  const saving = higher.value - lower.value;
  const gap = Math.abs(lower.firstRun - higher.firstRun);
  if (saving <= 0 || lower.value < higher.value / 4) return false;
  if (gap <= 3 && areTogether(page, lower.firstRun, higher.firstRun))
    return lower.weight > higher.weight - 1.5;
  // "Price 40, you save 11, you pay 29".
  return (
    gap <= 12 &&
    all.some(
      ({ value, firstRun }) =>
        higher.firstRun < firstRun && firstRun < lower.firstRun && Math.abs(value - saving) < 0.005
    )
  );
}

/** The price that the page shows beside the product's name. */
export const shownPrice: Source = {
  gives: ['price'],
  *read(page, name) {
    const anchors = yield* anchorsOf(page, name);
    const candidates = yield* candidatesNear(page, anchors);
    const nearest = [...candidates]
      .sort((a, b) => distanceTo(anchors, a.firstRun) - distanceTo(anchors, b.firstRun))
      .slice(0, MOST_CANDIDATES);
    const weighed: Weighed[] = [];
    for (const candidate of nearest) {
      const weight = weigh(page, anchors, candidate, nearest);
      if (weight !== null && weight >= ENOUGH) weighed.push({ ...candidate, weight });
      yield;
    }
    const [best] = weighed.sort((a, b) => b.weight - a.weight);
    if (!best) return {};
    const current = weighed.find((other) => replaces(page, other, best, nearest)) ?? best;
    const prices = [current, ...weighed].map((figure) => ({
      amount: spelled(figure),
      sure: best.weight >= SURE,
    }));
    return { prices };
  },
};
