// The first guess at what each column holds, from its heading and its cells.
import { isCurrencyCode } from '../../currencies';
import type { Steps } from '../../steps';
import { fold, toAsciiDigits } from '../../text';
import type { ListColumn, ColumnField, ListRow } from '../types';
import { isBlank, cellKindOf, type CellKind } from '../values/cells';
import { meaningOf, STRENGTHS, strengthOf, wholeMeaningOf } from '../values/headings';
import { priorityNamed, statusNamed } from '../values/marks';
import { hasMarkup, piecesOf, plainOf } from '../values/markup';
import { currenciesInHeading } from '../values/prices';
import { sampleOf } from './rows';

const MOST_LISTS = 25;

type Profile = ReturnType<typeof profileOf>;

/** A cell as it shows: "[Buy](link)" is a link, and "[Lamp](link)" a name. */
function shown(cell: string): string {
  if (!hasMarkup(cell) || cellKindOf(cell) !== 'text') return cell;
  const { text, links } = plainOf(cell);
  return piecesOf(text).join(' ') || (links[0] ?? (/^(!\[|<img|\[!)/.test(cell) ? '.png' : text));
}

/** `filled` is a share of all the column's cells, and the other shares are of the filled ones. */
function profileOf(sample: ListRow[], heading: string, at: number) {
  const cells = sample
    .map((row) => shown(toAsciiDigits(row.cells[at]?.trim().slice(0, 1000) ?? '')))
    .filter((cell) => !isBlank(cell));
  const kinds = cells.map(cellKindOf);
  const distinct = new Set(cells.map((cell) => fold(cell).replace(/\.$/, ''))).size;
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
    isRowNumbers: cells.every(
      (cell, row) =>
        /^\d+$/.test(cell) && (row === 0 ? at === 0 || +cell < 2 : +cell > Number(cells[row - 1]))
    ),
  };
}

const CODE_LIKE = /^(?=.*\d)[\w-]+$/;
const LONG_TEXT = 90;
const NAME_STAND_INS: Partial<Record<ColumnField, number>> = { notes: 2, brand: 2 };

/** How likely a column is to hold the names. Below zero, it cannot. */
function nameScore(column: Profile): number {
  const { heading, share, shareThat, variety, filled, meanLength, at } = column;
  const meaning = meaningOf(heading);
  const headed = meaning?.field === 'name';
  // Under "Title", 1984 is a name. Under "Item", it is a row's number.
  const mayBeNumbers =
    headed && !column.isRowNumbers && (meaning.strength > STRENGTHS.sure || share('number') < 0.8);
  const textual = mayBeNumbers ? share('text', 'number', 'mark', 'date') : share('text');
  if (textual < 0.4) return -1;
  // With no better column, a description, a maker or an unknown heading has to do.
  const byHeading = headed
    ? meaning.strength
    : meaning === undefined
      ? 3
      : (NAME_STAND_INS[meaning.field] ?? 0);
  // A few names such as XR7 do not make a column one of codes.
  const codes = shareThat((cell) => CODE_LIKE.test(cell));
  const byCells = 4 * variety + 4 * filled + 2 * share('text') - (codes > 0.5 ? 3 * codes : 0);
  const byLength = meanLength > LONG_TEXT || meanLength < 4 ? -2 : 0;
  return byHeading + byCells + byLength - at * 0.3;
}

function priceScore(column: Profile, hasHeader: boolean): number {
  const { heading, share, shareThat, filled, isRowNumbers, at } = column;
  const meaning = meaningOf(heading);
  const [money, amounts] = [share('money'), share('money', 'number')];
  const cents = shareThat((cell) => /\d[.,]\d\d$/.test(cell));
  const byCells = money + cents / 2 + Math.min(filled, 0.5) - at / 100;
  if (meaning?.field === 'price') {
    // A plain "Amount" is as often a quantity.
    const isQuantity =
      meaning.strength === STRENGTHS.vague && shareThat((cell) => /^\d$/.test(cell)) > 0.8;
    if (isQuantity || share('link', 'date') > 0.5) return -1;
    return amounts > 0 ? meaning.strength + byCells : meaning.strength / 10;
  }
  // With nothing better, a budget or a "Price with shipping" is the price.
  const willDo = meaning?.field === 'priceComfort' || /^price (with|inc)/i.test(heading);
  if (willDo) return amounts > 0.5 ? 2 : -1;
  if (meaning && !(meaning.field === 'extra' && money > 0.5 && /store|shop/i.test(heading)))
    return -1;
  if (money > 0.5 || (amounts > 0.5 && currenciesInHeading(heading).length > 0))
    return 2.5 + byCells;
  if (amounts < 0.6 || isRowNumbers) return -1;
  if (hasHeader && heading !== '')
    return cents > 0.5 && /[^\p{ASCII}]/u.test(heading) ? byCells : -1;
  // Whole numbers with no heading may also be years, isRowNumbers, ranks or codes.
  const unlike = shareThat((cell) => /^(\d|10|(19[5-9]|20[0-3])\d|\d{6,}(\.0)?|0\d+)$/.test(cell));
  return unlike > 0.7 || (at === 0 && cents === 0) ? -1 : byCells + 1 - unlike;
}

/** The field of a column that is neither the names' nor the prices'. */
function otherField({
  heading,
  share,
  shareThat,
  isRowNumbers,
  filled,
  distinct,
}: Profile): ColumnField {
  const field = meaningOf(heading)?.field;
  if (share('picture') > 0.5 || field === 'skip') return 'skip';
  if (share('link') > 0.5 || field === 'url')
    return field === 'notes' && share('link') < 1 ? 'notes' : 'url';
  if (field === 'name' || field === 'price') return 'extra';
  if (field === 'amountPaid' && share('mark') > 0.5) return 'status';
  // A list's id is no name for it.
  if ((field === 'list' || field === 'category') && share('number') > 0.5) return 'extra';
  if (field === 'list' && distinct > MOST_LISTS) return 'extra';
  if (field || filled === 0) return field ?? 'extra';
  if (isRowNumbers) return 'skip';
  if (shareThat(isCurrencyCode) > 0.8) return 'currency';
  if (shareThat((cell) => cell.length > 1 && priorityNamed(cell)) > 0.8) return 'priority';
  return shareThat(statusNamed) > 0.8 ? 'status' : 'extra';
}

/** Whether several columns can feed a field. Any other is one column's alone. */
export const isShared = (field: ColumnField): boolean =>
  ['url', 'notes', 'status', 'extra', 'skip'].includes(field);

export function* guessColumns(headings: string[], rows: ListRow[]): Steps<ListColumn[]> {
  const sample = sampleOf(rows);
  const profiles: Profile[] = [];
  for (const [at, heading] of headings.entries()) {
    profiles.push(profileOf(sample, heading, at));
    yield;
  }
  // Under headings in a language that is not known here, only the cells can tell.
  const hasHeader = headings.some((heading) => meaningOf(heading)?.field === 'name');
  const ranked = (score: (column: Profile) => number): Profile[] =>
    profiles
      .map((column) => ({ column, score: score(column) }))
      .filter(({ score }) => score >= 0)
      .sort((a, b) => b.score - a.score)
      .map(({ column }) => column);

  const prices = ranked((column) => priceScore(column, hasHeader));
  const hasLinks = profiles.some(({ share }) => share('link') > 0.5);
  // A link makes a better name than a category, a shop or a remark does.
  const hasOwnJob = ({ heading }: Profile): boolean => {
    const meaning = wholeMeaningOf(heading);
    return meaning !== undefined && meaning.field !== 'name' && meaning.strength >= STRENGTHS.sure;
  };
  const [name] = ranked(nameScore).filter(
    (column) => column !== prices[0] && !(hasLinks && hasOwnJob(column))
  );
  const [best, second] = prices;
  // A total is the price of all, so it must not be multiplied.
  const isTotal = best !== undefined && strengthOf(best.heading) === STRENGTHS.vague;
  const fields = profiles
    .map((column) => (column === name ? 'name' : column === best ? 'price' : otherField(column)))
    .map((field) => (field === 'quantity' && isTotal ? 'extra' : field));
  // Where only some rows have a sale price, the others have their usual one.
  if (
    best &&
    second &&
    best.filled < second.filled &&
    meaningOf(second.heading)?.field === 'price' &&
    strengthOf(best.heading) > strengthOf(second.heading) &&
    strengthOf(second.heading) > STRENGTHS.vague
  ) {
    fields[second.at] = 'price';
  }

  return profiles.map(({ heading, at }) => {
    const field = fields[at] as ColumnField;
    const outranked = profiles.some(
      (other) =>
        fields[other.at] === field &&
        (strengthOf(other.heading) - strengthOf(heading) || at - other.at) > 0
    );
    return {
      heading,
      field: outranked && field !== 'price' && !isShared(field) ? 'extra' : field,
    };
  });
}
