import { parseAmount } from '@/domain/money/writtenAmount';
import type { Steps } from '@/domain/utils/steps';
import { contains, hasHint, getHints, runCount, runText } from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { paddedWords } from '../../values/words';
import { findPurchasePlan } from './choices';
import { findAmountsInRuns, shareSmallElement, type VisibleAmount } from './amounts';
import { PRICE_THRESHOLDS as LIMIT } from './priceThresholds';
import {
  COUNT_BEFORE,
  isPriceLabel,
  PRICE_HINT,
  SELF_CONTAINED,
  WITH_TAX,
  WITHOUT_TAX,
  WORD,
} from './priceWords';
import { getBranch, distanceTo } from './surroundings';

export interface PriceCandidate extends VisibleAmount {
  value: number;
  /** In runs of text from the name. */
  distance: number;
}

/** An amount near the product's name, with what stands around it. */
export interface AmountInContext extends PriceCandidate {
  page: Page;
  /** Its ancestors, short of the first that also holds the name. */
  branch: Element[];
  /** Its closest ancestors that hold no other amount. */
  own: Element[];
  /** The words before and after it, also where they stand in an element of their own. */
  label: string;
  following: string;
  /** A lower amount stands close by. */
  isUndercut: boolean;
  /** The values of the amounts near the name that nothing else rules out. */
  believableValues: () => number[];
  /** Whether the page says that it includes tax. */
  withTax: boolean | undefined;
  plan: ReturnType<typeof findPurchasePlan>;
}

const RUNS_PER_STEP = 8;
const MAX_CANDIDATES = 30;
const MAX_AMOUNTS = 300;
export const BLOCK_RUNS = 12;

/** Whether padded words say that an amount includes tax. Of two such notes the first counts. */
function taxIn(words: string): boolean | undefined {
  const [included, excluded] = [words.search(WITH_TAX), words.search(WITHOUT_TAX)];
  if (included < 0 && excluded < 0) return undefined;
  return excluded < 0 || (included >= 0 && included < excluded);
}

/**
 * A tax note between two amounts belongs to the second if it ends in a colon, and else to the
 * first.
 */
function readTaxNote(
  page: Page,
  own: Element[],
  label: string,
  following: string
): boolean | undefined {
  const leads = (note: string): boolean => /[:：]$/.test(note);
  const notes = leads(label) ? [label, following] : leads(following) ? [label] : [following, label];
  const names = own.map((element) => getHints(page, element));
  return taxIn([...notes.filter(Boolean).map(paddedWords), ...names].join('|'));
}

/** The words of the run beside a price, where they are its label and not another number's. */
function labelAt(page: Page, run: number, beside: number): string {
  const text = shareSmallElement(page, run, beside) ? runText(page, page.runs[beside]) : '';
  return text.length <= 60 && !SELF_CONTAINED.test(text) ? text : '';
}

function looksLikePrice(page: Page, figure: VisibleAmount): boolean {
  const { sign, before, after, holder, lastRun } = figure;
  if (sign !== '') return !after.startsWith('%');
  if (/[.,]\d\d$/.test(figure.digits) && taxIn(paddedWords(after.slice(0, 20))) !== undefined)
    return true;
  // A style sheet may draw the sign. A short word in its place is a unit or an unknown currency.
  return (
    before + after === '' &&
    hasHint(page, [holder], PRICE_HINT) &&
    !/^\p{L}{2,3}\.?$/u.test(labelAt(page, lastRun, lastRun + 1))
  );
}

export function* findPriceCandidates(page: Page, nameElements: Element[]): Steps<PriceCandidate[]> {
  const candidates: PriceCandidate[] = [];
  let next = 0;
  for (const { firstRun } of nameElements) {
    next = Math.max(next, firstRun - LIMIT.runsBefore);
    const end = Math.min(page.runs.length, firstRun + LIMIT.runsAfter);
    while (next < end && candidates.length < MAX_AMOUNTS) {
      const figures = findAmountsInRuns(page, next, Math.min(end, next + RUNS_PER_STEP));
      next = Math.max(next + RUNS_PER_STEP, (figures.at(-1)?.lastRun ?? 0) + 1);
      for (const figure of figures.filter((each) => looksLikePrice(page, each))) {
        const value = parseAmount(figure.digits);
        const distance = distanceTo(nameElements, figure.firstRun);
        if (value > 0) candidates.push({ ...figure, value, distance });
      }
      yield;
    }
  }
  return candidates.sort((a, b) => a.distance - b.distance).slice(0, MAX_CANDIDATES);
}

export function addContext(
  page: Page,
  nameElements: Element[],
  amount: PriceCandidate,
  all: PriceCandidate[]
): AmountInContext {
  const { holder, firstRun, lastRun, before, after, value } = amount;
  const branch = getBranch(holder, nameElements);
  const others = all.filter(
    (other) => other.value !== value && Math.abs(other.firstRun - firstRun) < BLOCK_RUNS
  );
  // A class on an element that holds two amounts does not tell which of them it describes.
  const own = branch
    .slice(0, 5)
    .filter(
      (element, level) =>
        level === 0 ||
        (runCount(page, element) <= 8 && !others.some((other) => contains(element, other.holder)))
    );
  // A sign in an element of its own is part of the amount.
  const start =
    amount.sign !== '' && runText(page, page.runs[firstRun - 1]) === amount.sign
      ? firstRun - 1
      : firstRun;
  // Neither another amount nor the name, which may be "Gift card holder", is this one's label.
  const hasNoLabel =
    all.some((other) => other.lastRun === start - 1) ||
    nameElements.some(({ endRun }) => endRun === start);
  const isBeforeAmount = all.some((other) => other.firstRun === lastRun + 1);
  const following = after || labelAt(page, lastRun, lastRun + 1);
  const label = before || (hasNoLabel ? '' : labelAt(page, start, start - 1));
  return {
    ...amount,
    page,
    branch,
    own,
    label,
    // A unit may stand in an element apart from its slash.
    following: /^(?:\/|per)$/.test(following)
      ? `${following} ${runText(page, page.runs[lastRun + (after ? 1 : 2)])}`
      : following,
    isUndercut: others.some((other) => other.value < value),
    believableValues: () => [],
    plan: findPurchasePlan(page, branch),
    withTax: readTaxNote(page, own, label, after || (isBeforeAmount ? '' : following)),
  };
}

export function isInstalment({
  page,
  firstRun,
  digits,
  label,
  value,
  believableValues,
}: AmountInContext): boolean {
  const line = runText(page, page.runs[firstRun]);
  const lead = `${label} ${line.slice(0, Math.max(0, line.lastIndexOf(digits)))}`;
  const count = Number(COUNT_BEFORE.exec(lead)?.[1]);
  return (
    count >= 3 && believableValues().some((total) => Math.abs(total - count * value) <= count / 100)
  );
}

/** Whether its own line says more than "Now" or "incl. VAT". Words in an element apart do not count. */
export function isAmongWords(amount: AmountInContext): boolean {
  const { page, holder, firstRun, lastRun, before, after, withTax } = amount;
  const [lead = '', trail = ''] = [page.runs[firstRun - 1], page.runs[lastRun + 1]].map((run) =>
    run && run.parent !== holder && contains(run.parent, holder) ? runText(page, run) : ''
  );
  const label = before || lead;
  return (
    withTax === undefined &&
    ((WORD.test(label) && !isPriceLabel(label)) || WORD.test(after || trail))
  );
}
