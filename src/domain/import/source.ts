import { groupBy } from '../utils/groupBy';
import { LIMITS } from '../limits';
import type { Steps } from '../utils/steps';
import { tableId } from './columnFields';
import { checkLimit } from './intake';
import { findDelimiter } from './sheets/delimiter';
import { readRecords } from './sheets/records';
import { REASONS } from './sheets/rows';
import { gridToTables } from './sheets/sheet';
import { noteToTable } from './text/notes';
import { parseOutline } from './text/outline';
import { isAboutTheList } from './text/wording';
import { ImportError, type ListTable, type ParsedList, type TextForm } from './types';
import { tidyWithin } from './values/cells';
import { unescapeQuotes } from './values/hyperlinkFormula';
import type { WorkbookParts } from './workbook/parts';
import { readWorkbook } from './workbook/workbook';

/** Excel's way to name the delimiter, on a line before the table. */
const NAMED_DELIMITER = /^"?sep=([,;|\t])"?[,;\t]*(?=\n)/i;
const QUOTED_LINE = /^"(.*)"$/gm;

function toParsedList(found: ListTable[], fileName: string): ParsedList {
  // Tables with the same columns, as under each heading of a Markdown page, are one.
  const alike = groupBy(found, tableId);
  const tables = [...alike.values()]
    .map((same) => ({ ...(same[0] as ListTable), rows: same.flatMap(({ rows }) => rows) }))
    .filter(({ rows }) => rows.length > 0);
  const rows = tables.flatMap((table) => table.rows);
  checkLimit('wishes', rows.filter(({ reason }) => !reason).length);
  if (rows.every(({ reason }) => reason === REASONS.header)) {
    throw new ImportError('No wishes were found. Put each on a line or in a row of its own.');
  }
  const title = rows.find(({ reason }) => reason === REASONS.title);
  const name =
    (title && (title.cells[0] ?? title.written)) ??
    fileName.replace(/^.*\/|\.\w+$/g, '').replace(/_/g, ' ');
  return { tables, name: tidyWithin(name, LIMITS.listName) ?? 'Imported wishes' };
}

function* parseNote(text: string, isCsvFile: boolean): Steps<ListTable[]> {
  // A CSV of one column quotes the lines that hold a comma.
  const outline = yield* parseOutline(
    isCsvFile ? text.replace(QUOTED_LINE, (_, cell: string) => unescapeQuotes(cell)) : text
  );
  const tables: ListTable[] = [];
  for (const grid of outline.grids) tables.push(...(yield* gridToTables(grid, 'markdown')));
  return [...tables, yield* noteToTable(outline)];
}

/** Finds the rows of a CSV, TSV, Markdown or plain text. `chosen` is the user's "Read as". */
export function* parseText(written: string, fileName = '', chosen?: TextForm): Steps<ParsedList> {
  checkLimit('bytes', written.length);
  const unified = written.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const [declaration = '', declared] = NAMED_DELIMITER.exec(unified) ?? [];
  const text = unified.slice(declaration.length);
  yield;
  const isCsvFile = /\.[ct]sv$/i.test(fileName);
  const delimiter = declared
    ? { character: declared, isTable: true }
    : yield* findDelimiter(text, isCsvFile);
  if (!delimiter) return toParsedList(yield* parseNote(text, isCsvFile), fileName);

  const { character, isTable } = delimiter;
  const readAs = chosen ?? (isTable ? 'table' : 'note');
  const tables =
    readAs === 'table'
      ? yield* gridToTables(yield* readRecords(text, character), character)
      : yield* parseNote(text, isCsvFile);
  const list = toParsedList(tables, fileName);
  return tables[0]?.kind === 'export'
    ? list
    : { ...list, source: { text: written, fileName, readAs } };
}

export function* parseWorkbook(parts: WorkbookParts, fileName: string): Steps<ParsedList> {
  const sheets = yield* readWorkbook(parts);
  const tables: ListTable[] = [];
  for (const [name, grid] of sheets) {
    const list = (sheets.size > 1 && tidyWithin(name, LIMITS.listName)) || undefined;
    if (list && isAboutTheList(list)) for (const row of grid) row.reason = REASONS.aside;
    for (const table of yield* gridToTables(grid, 'workbook')) tables.push({ ...table, list });
  }
  return toParsedList(tables, fileName);
}
