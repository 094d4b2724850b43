import type { Steps } from '../steps';
import { checkSize, MOST_ROWS, TOO_MANY_ROWS } from './intake';
import { findDelimiter } from './sheets/delimiter';
import { readRecords } from './sheets/records';
import { tablesOfGrid } from './sheets/sheet';
import { tableOfLines } from './text/notes';
import { outlineOf } from './text/outline';
import { ImportRefusal, type Skipped, type Source, type Table } from './types';

/** Excel's way to name the delimiter, on a line before the table. */
const NAMED_DELIMITER = /^"?sep=([,;|\t])"?[,;\t]*(?=\n)/i;
const QUOTED_LINE = /^"(.*)"$/gm;

/** Tables with the same columns, as under each heading of a Markdown page, are one. */
function merged(tables: Table[]): Table[] {
  const byColumns = new Map<string, Table>();
  for (const table of tables.filter(({ rows }) => rows.length > 0)) {
    const key = JSON.stringify(table.columns);
    const same = byColumns.get(key);
    if (same) for (const row of table.rows) same.rows.push(row);
    else byColumns.set(key, table);
  }
  return [...byColumns.values()];
}

function* tablesOfText(text: string, skipped: Skipped[]): Steps<Table[]> {
  const outline = yield* outlineOf(text, skipped);
  const tables: Table[] = [];
  for (const grid of outline.grids) tables.push(...(yield* tablesOfGrid(grid, '|', skipped, true)));
  return [...tables, yield* tableOfLines(outline, skipped)];
}

/** Finds the wishes' rows in a CSV, TSV, Markdown or plain text. The file's name is only a hint. */
export function* findSource(written: string, fileName = ''): Steps<Source> {
  checkSize(written.length);
  const unified = written.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const [declaration = '', declared] = NAMED_DELIMITER.exec(unified) ?? [];
  const text = unified.slice(declaration.length);
  yield;
  const namedTable = /\.[ct]sv$/i.test(fileName);
  const delimiter = declared ?? (yield* findDelimiter(text, namedTable));

  const skipped: Skipped[] = [];
  const unquoted = (): string =>
    text.replace(QUOTED_LINE, (_, cell: string) => cell.replace(/""/g, '"'));
  const tables = merged(
    delimiter === undefined
      ? yield* tablesOfText(namedTable ? unquoted() : text, skipped)
      : yield* tablesOfGrid(yield* readRecords(text, delimiter), delimiter, skipped)
  );
  if (tables.reduce((count, { rows }) => count + rows.length, 0) > MOST_ROWS) {
    throw new ImportRefusal(TOO_MANY_ROWS);
  }
  if (tables.length === 0) {
    throw new ImportRefusal('No wishes were found. Put each on a line or in a row of its own.');
  }
  return { tables, skipped };
}
