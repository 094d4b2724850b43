import Papa from 'papaparse';
import { memoize } from '../../memoize';
import type { Steps } from '../../steps';
import { checkLimit } from '../intake';
import type { ListRow } from '../types';

const CHARACTERS_PER_STEP = 16_000;

/** The ways in which a cell that opens with a quote may end, in the order that they are tried. */
const quotedCell = memoize((delimiter: string) => {
  const end = ` *(?=[${delimiter}\\n]|$)`;
  return new RegExp(
    [
      `"([^"]*(?:""[^"]*)*)"${end}`,
      // "The 27" screen": quotes inside that nobody doubled.
      `"((?:(?![${delimiter}] *")[^\\n]){0,2000}?)"${end}`,
      // "Weird Al" poster: the cell is not quoted at all.
      `[^${delimiter}\\n]*`,
    ].join('|'),
    'y'
  );
});

/**
 * Cuts text into runs of whole records with the quoting that the standard asks for. In a typed
 * file, one space before a quote would split a cell, and one stray quote swallow the rows after it.
 */
function* wellQuotedRuns(text: string, delimiter: string): Generator<string> {
  const pattern = quotedCell(delimiter);
  const lineEndAfter = (at: number): number => {
    const end = text.indexOf('\n', at) + 1 || text.length;
    checkLimit('rowLength', end - at);
    return end;
  };
  let copied = 0;
  let quote = text.indexOf('"');
  while (copied < text.length) {
    let run = '';
    let end = lineEndAfter(copied + CHARACTERS_PER_STEP);
    for (; quote >= 0 && quote < end; quote = text.indexOf('"', Math.max(copied, quote + 1))) {
      let start = quote;
      while (text[start - 1] === ' ') start -= 1;
      if (start > 0 && text[start - 1] !== delimiter && text[start - 1] !== '\n') continue;
      pattern.lastIndex = quote;
      const [cell = '', proper, undoubled] = pattern.exec(text) ?? [];
      run += `${text.slice(copied, start)}"${proper ?? (undoubled ?? cell).replace(/"/g, '""')}"`;
      copied = quote + cell.length;
      if (copied >= end) end = lineEndAfter(copied);
    }
    yield run + text.slice(copied, text[end - 1] === '\n' ? end - 1 : end);
    copied = end;
  }
}

/** The records of delimited text whose lines end in \n, without the empty ones. */
export function* readRecords(text: string, delimiter: string): Steps<ListRow[]> {
  const rows: ListRow[] = [];
  let line = 0;
  for (const run of wellQuotedRuns(text, delimiter)) {
    for (const cells of Papa.parse<string[]>(run, { delimiter, newline: '\n' }).data) {
      line += 1;
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ line, cells });
    }
    checkLimit('lines', rows.length);
    yield;
  }
  return rows;
}
