import type { Steps } from '../../utils/steps';
import { checkLimit } from '../intake';
import type { ListRow } from '../types';
import { hasWebScheme } from '../values/cells';
import { findFormulaLink, withLinks } from './hyperlinks';
import {
  decodeAttribute,
  decodeEscapes,
  forEachElement,
  getRelationshipId,
  readRelationships,
  refuseAsDamaged,
  type WorkbookParts,
  type XmlElement,
} from './parts';

/** What the sheets of one workbook share. */
export interface WorkbookContext {
  parts: WorkbookParts;
  sharedStrings: readonly string[];
  formatNumber: (value: number, style: number) => string;
  /** Running totals. A small file can repeat one long string or link in any number of cells. */
  size: { lines: number; characters: number };
}

/** What the children of a cell's element hold. */
interface CellContent {
  value: string;
  inlineText: string;
  formula: string;
}

interface Hyperlink {
  /** One cell or a range, such as "B7" or "A2:C9". */
  range: string;
  url: string;
}

const ROWS_PER_STEP = 200;

const emptyContent = (): CellContent => ({ value: '', inlineText: '', formula: '' });

/** The row and the column of an address such as "B7", counted from 1. */
function parseAddress(address: string): [row: number, column: number] {
  let [at, column] = [0, 0];
  for (; address.charCodeAt(at) > 64; at += 1) column = 26 * column + address.charCodeAt(at) - 64;
  return [parseInt(address.slice(at)), column];
}

/** A piece of a string. Japanese text has its pronunciation in `rPh`, which a cell does not show. */
function isVisibleText({ tag, parent }: XmlElement): boolean {
  const owner = parent?.tag === 'r' ? parent.parent : parent;
  return tag === 't' && (owner?.tag === 'si' || owner?.tag === 'is');
}

const cleanText = (text: string): string =>
  decodeEscapes(text)
    .replace(/\r+\n?/g, '\n')
    .trim();

export function* readSharedStrings(part: Uint8Array | undefined): Steps<string[]> {
  const strings: string[] = [];
  let text = '';
  yield* forEachElement(part, (element) => {
    if (isVisibleText(element)) text += element.text;
    if (element.tag !== 'si') return;
    strings.push(cleanText(text));
    text = '';
  });
  return strings;
}

function getCellText(cell: XmlElement, content: CellContent, workbook: WorkbookContext): string {
  const { t: type = 'n', s: style = 0 } = cell.attributes;
  const value = content.value.trim();
  if (value === '' || (type === 'inlineStr' && content.inlineText)) {
    return content.inlineText && cleanText(content.inlineText);
  }
  if (type === 's') return workbook.sharedStrings[+value] ?? refuseAsDamaged();
  if (type === 'n' && Number.isFinite(+value)) return workbook.formatNumber(+value, +style);
  if (type === 'b') return value === '1' || value === 'true' ? 'TRUE' : 'FALSE';
  return type === 'd' ? value.replace(/T.*/, '') : cleanText(value);
}

/** A link over several cells of a row goes to the first that has text, so that the row has it once. */
function* addHyperlinks(rows: ListRow[], links: Hyperlink[], { size }: WorkbookContext): Steps {
  if (links.length === 0) return;
  const byLine = new Map<number, { cells: string[]; length: number; targets: string[][] }>();
  let lastLine = 0;
  for (const { line, cells } of rows) {
    const length = cells.reduce((sum, cell) => sum + cell.length, 0);
    byLine.set(line, { cells, length, targets: [] });
    lastLine = Math.max(lastLine, line);
    if (byLine.size % ROWS_PER_STEP === 0) yield;
  }

  for (const { range, url } of links) {
    const [from = '', to = from] = range.replace(/\$/g, '').split(':');
    const [[top, left], [bottom, right]] = [parseAddress(from), parseAddress(to)];
    for (let line = top; line <= Math.min(bottom, lastLine); line += 1) {
      if ((line - top) % ROWS_PER_STEP === 0) yield;
      checkLimit('characters', (size.characters += url.length));
      const row = byLine.get(line);
      if (!row) continue;
      checkLimit('rowLength', (row.length += url.length));
      const filled = row.cells.slice(left - 1, right).findIndex(Boolean);
      if (filled >= 0) (row.targets[left - 1 + filled] ??= []).push(url);
    }
  }

  for (const { cells, targets } of byLine.values()) {
    targets.forEach((urls, at) => (cells[at] = withLinks(cells[at] ?? '', urls)));
    if (targets.length > 0) yield;
  }
}

/** The rows of a sheet that hold anything, all of one width. */
export function* readWorksheet(path: string, workbook: WorkbookContext): Steps<ListRow[]> {
  const { parts, size } = workbook;
  const relationships = yield* readRelationships(parts, path);
  const rows: ListRow[] = [];
  const links: Hyperlink[] = [];
  let content = emptyContent();
  let cells: string[] = [];
  let [line, column, rowLength, width] = [0, 0, 0, 0];

  function endCell(cell: XmlElement): void {
    column = cell.attributes.r ? parseAddress(cell.attributes.r)[1] : column + 1;
    const shown = getCellText(cell, content, workbook);
    const url = content.formula && findFormulaLink(content.formula);
    const text = url ? withLinks(shown, [url]) : shown;
    content = emptyContent();
    if (text === '') return;
    if (column < 1) refuseAsDamaged();
    checkLimit('columns', column);
    checkLimit('rowLength', (rowLength += text.length));
    while (cells.length < column) cells.push('');
    cells[column - 1] = text;
  }

  function endRow({ attributes }: XmlElement): void {
    line = Number(attributes.r) || line + 1;
    if (cells.length > 0) {
      checkLimit('lines', (size.lines += 1));
      checkLimit('characters', (size.characters += rowLength));
      rows.push({ line, cells });
      width = Math.max(width, cells.length);
    }
    [cells, column, rowLength] = [[], 0, 0];
  }

  function endHyperlink(link: XmlElement): void {
    const { ref: range = '', location } = link.attributes;
    const target = relationships.get(getRelationshipId(link))?.target.trim() ?? '';
    const fragment = location ? `#${decodeAttribute(location)}` : '';
    if (hasWebScheme(target)) links.push({ range, url: target + fragment });
  }

  yield* forEachElement(parts.get(path) ?? refuseAsDamaged(), (element) => {
    const { tag, text } = element;
    if (tag === 'v') content.value = text;
    else if (tag === 'c') endCell(element);
    else if (tag === 'row') endRow(element);
    else if (tag === 'f') content.formula = text;
    else if (tag === 'hyperlink') endHyperlink(element);
    else if (isVisibleText(element)) content.inlineText += text;
  });

  // Empty cells at the end of a row are not stored.
  for (const [at, row] of rows.entries()) {
    while (row.cells.length < width) row.cells.push('');
    if (at % ROWS_PER_STEP === 0) yield;
  }
  yield* addHyperlinks(rows, links, workbook);
  return rows;
}
