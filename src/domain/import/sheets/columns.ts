// The first guess at what each column holds, from its heading and its cells.
import { isCurrencyCode } from '../../money/currencies';
import type { Steps } from '../../utils/steps';
import { toAsciiDigits } from '../../text/text';
import type { ListColumn, ColumnField, ListRow } from '../types';
import { isBlank, isPlaceholder, classifyCell, type CellKind } from '../values/cells';
import { basisInHeading, matchHeading, STRENGTHS, headingStrength } from '../values/headings';
import { hasMarkup, splitAtCuts, stripMarkup } from '../values/markup';
import { countInCell } from '../values/numbers';
import { currenciesInHeading } from '../values/prices';
import { findLineTotals, totalsFollowPrices, type LineTotals } from './lineTotals';
import { sampleRows } from './rows';

const MOST_LISTS = 25;
const MOST_NUMBER_COLUMNS = 8;

type Profile = ReturnType<typeof profileColumn>;

/** A cell as it shows: "[Buy](link)" is a link, and "[Lamp](link)" a name. */
function shown(cell: string): string {
  if (!hasMarkup(cell) || classifyCell(cell) !== 'text') return cell;
  const { text, links } = stripMarkup(cell);
  return splitAtCuts(text).join(' ') || (links[0] ?? '');
}

/** `filled` is a share of all the column's cells, and the other shares are of the filled ones. */
function profileColumn(sample: ListRow[], heading: string, at: number) {
  const cells = sample
    .map((row) => shown(toAsciiDigits(row.cells[at]?.trim().slice(0, 1000) ?? '')))
    .filter((cell) => !isBlank(cell));
  const kinds = cells.map(classifyCell);
  const distinct = new Set(cells).size;
  const of = (count: number): number => count / (cells.length || 1);
  return {
    at,
    heading,
    filled: cells.length / (sample.length || 1),
    share: (...wanted: CellKind[]) => of(kinds.filter((kind) => wanted.includes(kind)).length),
    shareThat: (test: (cell: string) => unknown) => of(cells.filter(test).length),
    variety: of(distinct),
    distinct,
    meanLength: of(cells.join('').length),
    hasCents: of(cells.filter((cell) => /\d[.,]\d\d$/.test(cell)).length) > 0.5,
    isRowNumbers: cells.every(
      (cell, row) =>
        /^\d+$/.test(cell) && (row === 0 ? at === 0 || +cell < 2 : +cell > Number(cells[row - 1]))
    ),
  };
}

const CODE_LIKE = /^(?=.*\d)[\w-]+$/;
const LONG_TEXT = 90;
const STAND_INS: Partial<Record<ColumnField, number>> = { notes: 2.9, brand: 2 };

/** How likely a column is to hold the names. Below zero, it cannot. */
function nameScore(column: Profile): number {
  const { heading, share, shareThat, variety, filled, meanLength, at } = column;
  const meaning = matchHeading(heading);
  const headed = meaning?.field === 'name';
  // Under "Title", 1984 is a name. Under "Item", it is a row's number.
  const mayBeNumbers =
    headed && !column.isRowNumbers && (meaning.strength > STRENGTHS.sure || share('number') < 0.8);
  if ((mayBeNumbers ? share('text', 'number', 'mark') : share('text')) < 0.4) return -1;
  // With no better column, an unknown heading, a description or a maker has to do.
  const byHeading = headed ? meaning.strength : meaning ? (STAND_INS[meaning.field] ?? 0) : 3;
  // A few names such as XR7 do not make a column one of codes.
  const codes = shareThat((cell) => CODE_LIKE.test(cell));
  const byCells = 4 * variety + 4 * filled + 2 * share('text') - (codes > 0.5 ? 3 * codes : 0);
  const byLength = meanLength > LONG_TEXT || meanLength < 4 ? -2 : 0;
  return byHeading + byCells + byLength - at * 0.3;
}

/** A rank, a count, a year, or a code however it is written. */
const NO_PRICE = /^(\d|10|(19[5-9]|20[0-3])\d|0\d+|\d{3,}\D?\d{3}(\.0)?|.*E\+0?[5-9])$/;

const isSigned = ({ share, heading }: Profile): boolean =>
  share('money') > 0.5 || currenciesInHeading(heading).length > 0;

const headedAs = ({ heading }: Profile): ColumnField | undefined => matchHeading(heading)?.field;

const isTotal = ({ heading }: Profile): boolean => basisInHeading(heading) === 'all';

function priceScore(column: Profile, hasHeader: boolean): number {
  const { heading, share, shareThat, filled, hasCents, at } = column;
  const { field, strength = 0 } = matchHeading(heading) ?? {};
  const amounts = share('money', 'number');
  const byCells = share('money') + Number(hasCents) / 2 + Math.min(filled, 0.5) - at / 100;
  if (field === 'price' && strength > STRENGTHS.vague && share('link', 'date') <= 0.5)
    return amounts > 0 ? strength + byCells : strength / 10;
  // Most cells must be amounts, not counting those that only stand in for one.
  if (amounts <= (1 - shareThat(isPlaceholder)) / 2) return -1;
  // With nothing better, a budget is the price.
  if (field && field !== 'price') return field === 'priceComfort' ? 2 : -1;
  if (isSigned(column)) return 2.5 + byCells;
  if (column.isRowNumbers || (hasHeader && heading && !field)) return -1;
  const unlike = shareThat((cell) => NO_PRICE.test(cell.replace(/^\D+/, ''))) / amounts;
  return unlike > 0.7 || (at === 0 && !hasCents) ? -1 : byCells + 1 - unlike;
}

const ASKED_FOR = /^(?:needs?|needed|requested|desired)$/i;

/** The field of a column that is neither the names' nor the prices'. */
function otherField(column: Profile, countsBought: boolean): ColumnField {
  const { heading, share, shareThat, isRowNumbers, filled, distinct } = column;
  const field = headedAs(column);
  if (field === 'skip') return 'skip';
  // Under "Link", a picture may be all that shows which thing is meant.
  if (share('picture') > 0.5) return field === 'url' ? 'extra' : 'skip';
  if (share('link') > 0.5) return 'url';
  // Beside a price, an "Amount" of 2 is a count. So is a "Need" of 10 beside a "Have" of 3.
  const mayCount = /^amount$/i.test(heading) || (countsBought && ASKED_FOR.test(heading));
  if (mayCount && shareThat((cell) => /^\d{1,3}$/.test(cell)) === 1) return 'quantity';
  if (field === 'name' || field === 'price') return 'extra';
  if (field === 'status' && share('date') > 0.5) return 'purchasedOn';
  if (field === 'status' && share('money') > 0.5) return 'amountPaid';
  if (field === 'amountPaid' && share('mark') > 0.5) return 'status';
  // A column of ids, or of very many values, does not name lists.
  if (field === 'list' && (share('number') > 0.5 || distinct > MOST_LISTS)) return 'extra';
  if (field) return field;
  if (isRowNumbers && filled > 0) return 'skip';
  return shareThat(isCurrencyCode) > 0.8 ? 'currency' : 'extra';
}

/** The quantity, unit price and line total, where they multiply out and are about money. */
function guessLineTotals(
  sample: ListRow[],
  profiles: Profile[],
  price?: Profile
): LineTotals | undefined {
  const numeric = profiles
    .filter((column) => column.share('money', 'number') > 0.5)
    .filter((column) => (headedAs(column) ?? 'price') === 'price')
    .slice(0, MOST_NUMBER_COLUMNS);
  const headed = profiles.filter((column) => headedAs(column) === 'quantity');
  // Of two columns of whole numbers, the counts are the shorter ones.
  const unheaded = numeric
    .filter((column) => !column.hasCents && column.shareThat(countInCell) > 0.8)
    .filter(({ heading }) => headingStrength(heading) <= STRENGTHS.vague)
    .sort((a, b) => a.meanLength - b.meanLength);
  const indexes = (columns: Profile[]): number[] => columns.map(({ at }) => at);
  const quantities = indexes(headed[0] ? headed : unheaded).slice(0, 2);
  // Weights multiply too, so a column that is headed as the price must take part.
  const sure = price && headingStrength(price.heading) > STRENGTHS.vague ? price.at : undefined;
  const exact = findLineTotals(sample, quantities, indexes(numeric), headed[0] ? 1 : 2).find(
    ({ each, all }) => sure === undefined || sure === each || sure === all
  );
  const total = numeric.find((column) => column !== price && isTotal(column));
  if (exact || !headed[0] || !price || !total || isTotal(price)) return exact;
  const byHeadings = { quantity: headed[0].at, each: price.at, all: total.at };
  return totalsFollowPrices(sample, byHeadings) ? byHeadings : undefined;
}

export function* guessColumns(headings: string[], rows: ListRow[]): Steps<ListColumn[]> {
  const sample = sampleRows(rows);
  const profiles: Profile[] = [];
  for (const [at, heading] of headings.entries()) {
    profiles.push(profileColumn(sample, heading, at));
    yield;
  }
  // Under headings in a language that is not known here, only the cells can tell.
  const hasHeader = profiles.some((column) => headedAs(column) === 'name');
  const ranked = (score: (column: Profile) => number): Profile[] =>
    profiles
      .map((column) => ({ column, score: score(column) }))
      .filter(({ score }) => score >= 0)
      .sort((a, b) => b.score - a.score)
      .map(({ column }) => column);

  const prices = ranked((column) => priceScore(column, hasHeader));
  const totals = guessLineTotals(sample, profiles, prices[0]);
  yield;
  const best = totals ? profiles[totals.each] : prices[0];
  const second = prices.find((column) => column !== best && column.at !== totals?.all);
  const hasLinks = profiles.some(({ share }) => share('link') > 0.5);
  // A link makes a better name than a category, a shop or a remark does.
  const hasOwnJob = ({ heading }: Profile): boolean =>
    headingStrength(heading) >= STRENGTHS.sure && matchHeading(heading)?.field !== 'name';
  const [name] = ranked(nameScore).filter(
    (column) => column !== best && !(hasLinks && hasOwnJob(column))
  );
  // Where only some rows have a sale price, the others have their usual one.
  const isPrice = (column: Profile): boolean =>
    column === best ||
    (column === second &&
      headedAs(second) === 'price' &&
      headingStrength(second.heading) > STRENGTHS.vague &&
      !isTotal(second) &&
      second.filled > (best?.filled ?? 0));
  const countsBought = profiles.some(
    (column) => headedAs(column) === 'status' && column.share('number') > 0.5
  );

  return profiles.map((column) => {
    const { heading, hasCents } = column;
    if (column.at === totals?.quantity) return { heading, field: 'quantity' };
    if (column.at === totals?.all) return { heading, field: 'lineTotal' };
    if (isPrice(column)) {
      const isPlain = totals || (!second && (isSigned(column) || hasCents || isTotal(column)));
      const sharesHeading = !totals && second?.heading === best?.heading;
      return {
        heading,
        field: 'price',
        inDoubt: sharesHeading || (headingStrength(heading) <= STRENGTHS.vague && !isPlain),
      };
    }
    const field = column === name ? 'name' : otherField(column, countsBought);
    return { heading, field: field === 'quantity' && totals ? 'extra' : field };
  });
}
