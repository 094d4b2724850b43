import { pageSource } from '../../findings';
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
import { elementsMentioning } from '../../page/search';
import { rowsToFindings } from '../../values/labels';
import { findNameElements } from './heading';
import { getBranch, isOutsideProduct } from './surroundings';
import { PRICE_THRESHOLDS } from './priceThresholds';

const MAX_TRAIL_RUNS = 24;
const CHOOSERS = ['select', 'input', 'button', 'a', 'img'];
const SIZE = /\d|^(?:x*[sl]|m|small|medium|large|one size)$/i;

const findCell = (element: Element, tags: string[]): Element | undefined =>
  getAncestors(element, 3).find(({ tag }) => tags.includes(tag));

/** The label and the value of a row of two cells that starts at this run, where nothing is to choose. */
function rowAt(page: Page, index: number): [string, string] | null {
  const [label, value] = [page.runs[index], page.runs[index + 1]];
  const first = label && findCell(label.parent, ['th', 'td', 'dt']);
  const second = first && value && findCell(value.parent, ['td', 'dd']);
  if (!second || second.index !== first.endElement || runCount(page, second) !== 1) return null;
  if (second.tag === 'td' && (!second.parent || runCount(page, second.parent) !== 2)) return null;
  const inside = page.elements.slice(second.index, Math.min(second.endElement, second.index + 20));
  if (inside.some(({ tag }) => CHOOSERS.includes(tag))) return null;
  return [runText(page, label), runText(page, value)];
}

/** The colour and the size in the table of details that follows the heading. */
export const detailRows = pageSource('table of details', function* (page, name) {
  const nameElements = yield* findNameElements(page, name);
  const start = nameElements[0]?.firstRun ?? Infinity;
  const end = Math.min(page.runs.length, start + PRICE_THRESHOLDS.runsAfter);
  const rows = [];
  for (let index = start; index < end; index += 1) {
    const row = rowAt(page, index);
    const holder = page.runs[index]?.parent;
    if (!row || !holder) continue;
    const { colors, sizes } = rowsToFindings([row]);
    if ((colors || sizes) && !isOutsideProduct(page, getBranch(holder, nameElements)))
      rows.push(row);
    yield;
  }
  const { colors, sizes } = rowsToFindings(rows);
  return { colors, sizes: sizes?.filter((size) => SIZE.test(size)) };
});

/** Leaves out "Back" and "Home" links by their targets, which works in any language. */
function isLinkToSection(page: Page, element: Element): boolean {
  return (
    element.tag === 'a' && !/^(?:javascript:|#|\/$)/.test(attribute(page, element, 'href') ?? '')
  );
}

/** The breadcrumb links, the last first. */
export const breadcrumbs = pageSource('breadcrumbs', (page) => {
  const trail = elementsMentioning(page, 'readcrumb').find(
    (element) =>
      runCount(page, element) > 1 &&
      runCount(page, element) <= MAX_TRAIL_RUNS &&
      getHints(page, element).includes('breadcrumb')
  );
  const links = page.runs
    .slice(trail?.firstRun, trail?.endRun ?? 0)
    .slice(0, MAX_TRAIL_RUNS)
    .filter(({ parent }) =>
      getAncestors(parent, 3).some(
        (each) => trail && contains(trail, each) && isLinkToSection(page, each)
      )
    );
  return { categories: links.map((run) => runText(page, run)).reverse() };
});
