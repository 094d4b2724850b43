import { getAncestors, getHints, runCount, runText } from '../../page/elements';
import type { Element, PageOutline, Run } from '../../page/outline';
import {
  findAmountsInLine,
  isSign,
  signEnding,
  signStarting,
  type TextAmount,
} from '../../values/amounts';

/** A visible number, which may be split over several elements. */
export interface VisibleAmount extends TextAmount {
  holder: Element;
  firstRun: number;
  lastRun: number;
}

const MAX_LINE_LENGTH = 90;
const MAX_WRITTEN_LENGTH = 4000;
const MAX_AMOUNTS_PER_LINE = 4;
const MAX_PRICE_RUNS = 12;
const DIGIT = /[\d٠-٩۰-۹０-９]/;
const WHOLE_NUMBER_END = /(?:^|[^\d.,])\d+(?:[., ]\d{3})*([.,]?)$/;
const ONLY_NUMBER = /^(?:.*: ?)?[\d., ]+$/;
const CENTS_HINT = / sup | small |cent|decimal|fraction|penn(?:y|ies)/;
const CENTS = /^([^\d\s.,]{0,3}) ?[.,]? ?(\d\d|[-–]{1,2})(?: ?(\D{1,4}))?$/;

/** Whether two runs sit in one small element, as the parts of a price and its label do. */
export function shareSmallElement(outline: PageOutline, first: number, second: number): boolean {
  const parent = outline.runs[first]?.parent;
  if (!parent || !outline.runs[second]) return false;
  const common = getAncestors(parent, 4).find(
    ({ firstRun, endRun }) => firstRun <= second && second < endRun
  );
  return common !== undefined && (common === parent || runCount(outline, common) <= 8);
}

function mayBeCents(outline: PageOutline, run: Run | undefined): boolean {
  return run !== undefined && (!run.spaced || CENTS_HINT.test(getHints(outline, run.parent)));
}

/** Joins the next run to `line` if it continues the same number, or returns null. */
function joinWithNext(line: string, next: string, takesCents: boolean): string | null {
  const whole = WHOLE_NUMBER_END.exec(line);
  if (whole && /^[.,]$/.test(next)) return whole[1] ? line : line + next;
  if (whole && /^[.,]?\d{3}(?:[.,]\d\d)?$/.test(next) && /^[.,]/.test(whole[1] + next))
    return line + next;
  const isSigned = (): boolean => !!findAmountsInLine(line).at(-1)?.sign;
  const [, lead = '', cents, trail = ''] = CENTS.exec(next) ?? [];
  const sign = lead || trail.replace('*', '');
  // After "Size 42", a "€95" or a "95 €" is a price of its own.
  const fitsSign = sign === '' || (isSign(sign) && !isSigned() && ONLY_NUMBER.test(line));
  const isFraction = takesCents || whole?.[1] || (lead === '' && next !== cents);
  if (whole && cents && isFraction && fitsSign) {
    const units = line.replace(/[.,]$/, '');
    const mark = /\.\d{3}$/.test(units) ? ',' : '.';
    return `${units}${DIGIT.test(cents) ? mark + cents : ''} ${sign}`.trim();
  }
  const takesSign = /[\d.,–-]$/.test(line) && !DIGIT.test(next) && signStarting(next) !== '';
  return takesSign && (!isSigned() || /^[A-Z]{3}$/.test(next)) ? `${line} ${next}` : null;
}

/** The numbers in the runs from `from` up to `to`. */
export function findAmountsInRuns(outline: PageOutline, from: number, to: number): VisibleAmount[] {
  const figures: VisibleAmount[] = [];
  const textAt = (index: number): string => runText(outline, outline.runs[index]);
  let free = Math.max(0, from - 1);
  for (let index = from; index < to; index += 1) {
    const run = outline.runs[index];
    // Most runs have no digit, and are passed over before their text is tidied.
    if (
      !run ||
      !DIGIT.test(
        run.text ?? outline.html.slice(run.start, Math.min(run.end, run.start + MAX_WRITTEN_LENGTH))
      )
    )
      continue;
    const holder = run.parent;
    let line = textAt(index);
    if (line.length > MAX_LINE_LENGTH || !DIGIT.test(line)) continue;

    const firstRun = index;
    if (
      index > free &&
      DIGIT.test(line.charAt(0)) &&
      shareSmallElement(outline, index, index - 1)
    ) {
      const lead = textAt(index - 1).slice(-MAX_LINE_LENGTH);
      if (!DIGIT.test(lead) && signEnding(lead)) line = `${lead} ${line}`;
    }
    while (index < firstRun + 4 && shareSmallElement(outline, firstRun, index + 1)) {
      const longer = joinWithNext(
        line,
        textAt(index + 1),
        mayBeCents(outline, outline.runs[index + 1])
      );
      if (longer === null) break;
      line = longer;
      index += 1;
    }
    free = index + 1;
    for (const figure of findAmountsInLine(line).slice(0, MAX_AMOUNTS_PER_LINE))
      figures.push({ ...figure, holder, firstRun, lastRun: index });
  }
  return figures;
}

/** The numbers at the start of an element. */
export function findAmountsInElement(
  outline: PageOutline,
  { firstRun, endRun }: Element
): VisibleAmount[] {
  return findAmountsInRuns(outline, firstRun, Math.min(endRun, firstRun + MAX_PRICE_RUNS));
}

export function amountText({ sign, digits }: TextAmount): string {
  return `${sign} ${digits}`;
}
