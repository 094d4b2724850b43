// Cuts a grid of cells into tables, and leaves out the rows that are no wishes.
import { EXPORT_COLUMNS, EXPORT_HEADINGS } from '../../export/columns';
import type { Steps } from '../../steps';
import { fold } from '../../text';
import { isTitle } from '../text/wording';
import type { Column, Row, Skipped, Table } from '../types';
import { kindOf } from '../values/cells';
import { meaningOf } from '../values/headings';
import { piecesOf, plainOf } from '../values/markup';
import { guessColumns } from './columns';
import { findHeader, isLaterHeader, isValue } from './header';
import { realignerFor } from './realign';
import { commonest, filledCells, sampleOf, skippedRow } from './rows';

const MOST_COLUMNS = 100;
const LONGEST_HEADING = 200;
const LONGEST_SUM = 30;
const SUM =
  /^\W*(?:(?:grand|sub|running|estimated) ?-?)?(?:totals?|totale|totaal|totalt|sum|summe|summa|suma|somme|gesamt(?:summe|preis)?|razem|итого|всего|合計|合计|总计)(?: (?:cost|price|amount|value|items|spent|general))?\W*(?:\(.*\))?$/;

const EXPORTED: Column[] = EXPORT_COLUMNS.map((column) => ({
  heading: EXPORT_HEADINGS[column],
  field: column === 'updatedAt' ? 'skip' : column,
}));

interface Part {
  header?: Row;
  body: Row[];
}

function isSum({ cells }: Row): boolean {
  const label = cells.find((cell) => cell.trim() !== '' && !/^\W*\d/.test(cell)) ?? '';
  return label.length <= LONGEST_SUM && SUM.test(fold(label)) && !cells.join().includes('://');
}

/** The name in a row such as "## Books", "BOOKS" or "Books:" that heads the rows below it. */
function sectionIn(row: Row, isStyled: boolean): string | undefined {
  if (row.cells[0] && row.cells[1]) return undefined;
  const [only = '', other] = filledCells(row);
  const isMarked =
    /^(#+ |\/\/|[-=]{2})|:$/.test(only) ||
    (isStyled && /^([\p{Lu} &]{4,}|\*\*.*\*\*)$/u.test(only));
  return isMarked && other === undefined ? only.replace(/^[#/\-=*\s]+|[-=*:\s]+$/g, '') : undefined;
}

/** With no header, an empty heading for each column. */
function headingsOf({ header, body }: Part): string[] {
  if (!header) {
    const widths = sampleOf(body).map(({ cells }) => cells.length);
    return Array<string>(commonest(widths.filter((width) => width > 1)) ?? 1).fill('');
  }
  const headings = header.cells
    .map((cell) => cell.trim().slice(0, LONGEST_HEADING))
    .map((cell) => (/[*[<`]|^_/.test(cell) ? piecesOf(plainOf(cell).text).join(' ') : cell));
  // Data tools leave the column of row numbers out of the header.
  const isNumbered = ({ cells }: Row): boolean =>
    cells.length === headings.length + 1 && /^\d+$/.test(cells[0] ?? '');
  const lacksFirst =
    body.length > 1 && body.every(isNumbered) && meaningOf(headings[0] ?? '')?.field !== 'skip';
  return lacksFirst ? ['', ...headings] : headings;
}

function* tableOf(part: Part, delimiter: string, skipped: Skipped[]): Steps<Table> {
  const { body } = part;
  const headings = headingsOf(part).slice(0, MOST_COLUMNS);
  const isRagged = delimiter === ',' && body.some(({ cells }) => cells.length > headings.length);
  const realign = isRagged ? realignerFor(headings, body, delimiter) : undefined;
  const rowsAreFull = (commonest(sampleOf(body).map((row) => filledCells(row).length)) ?? 0) > 2;

  // Capitals or bold type mark sections only where the table opens with one.
  const isStyled = rowsAreFull && body[0] !== undefined && sectionIn(body[0], true) !== undefined;

  const rows: Row[] = [];
  let section: string | undefined;
  let widest = headings.length;
  for (const row of body) {
    yield;
    const heads = sectionIn(row, isStyled);
    if (heads !== undefined) {
      section = heads;
      if (heads) skipped.push(skippedRow(row, 'Heads the rows below it'));
    } else if (row.cells[0]?.startsWith('# ')) skipped.push(skippedRow(row, 'A comment'));
    else if (isSum(row)) skipped.push(skippedRow(row, 'A sum'));
    else {
      const cells = realign?.(row.cells) ?? row.cells;
      widest = Math.max(widest, cells.length);
      rows.push({ line: row.line, cells, section: section ?? row.section });
    }
  }
  const all = Array.from({ length: Math.min(widest, MOST_COLUMNS) }, (_, at) => headings[at] ?? '');
  return { kind: 'sheet', columns: yield* guessColumns(all, rows), rows };
}

function* partsOf(header: Row | undefined, rows: Row[]): Steps<Part[]> {
  let part: Part = { header, body: [] };
  const parts = [part];
  for (const row of rows) {
    const above = part.body.at(-1);
    const repeats =
      row.cells[0] === part.header?.cells[0] && row.cells.join() === part.header?.cells.join();
    if (repeats || (above && isLaterHeader(row, above))) {
      // A lone cell above a header is its table's title.
      const [title, more] = above ? filledCells(above) : [];
      const isTitled = above && more === undefined;
      if (isTitled) part.body.pop();
      if (!repeats) parts.push((part = { header: row, body: [] }));
      if (isTitled) part.body.push({ line: above.line, cells: [`${title}:`] });
    } else part.body.push(row);
    yield;
  }
  return parts;
}

function opensWithTitle([first, second]: Row[]): boolean {
  const [title = '', more] = first ? filledCells(first) : [];
  const standsApart = first !== undefined && second !== undefined && second.line > first.line + 1;
  return more === undefined && !isValue(title) && (standsApart || isTitle(title));
}

/** One table for each header in the grid. With `headed`, as in Markdown, its first row is one. */
export function* tablesOfGrid(
  grid: Row[],
  delimiter: string,
  skipped: Skipped[],
  headed = false
): Steps<Table[]> {
  const first = grid[0]?.cells ?? [];
  if (first.join() === EXPORTED.map(({ heading }) => heading).join()) {
    return [{ kind: 'export', columns: EXPORTED, rows: grid.slice(1) }];
  }
  const opensWithWish = first.some((cell) => cell.includes('://') || kindOf(cell) === 'money');
  const at = headed && !opensWithWish ? 0 : findHeader(grid);
  const above = at >= 0 ? at : Number(opensWithTitle(grid));
  for (const row of grid.slice(0, above)) skipped.push(skippedRow(row, 'Stands above the list'));

  const tables = [];
  for (const part of yield* partsOf(grid[at], grid.slice(Math.max(above, at + 1)))) {
    tables.push(yield* tableOf(part, delimiter, skipped));
  }
  return tables;
}
