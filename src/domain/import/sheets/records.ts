import Papa from 'papaparse';
import type { Steps } from '../../utils/steps';
import { checkLimit } from '../intake';
import type { ListRow } from '../types';

const CHARACTERS_PER_STEP = 16_000;

/**
 * Cuts text into runs of whole records with the quoting that the standard asks for. In a typed
 * file, one space before a quote would split a cell, and one stray quote swallow the rows after it.
 */
function* wellQuotedRuns(text: string, delimiter: string): Generator<string> {
  // A cell that opens with a quote is quoted whole, or else not at all, as in: "Weird Al" poster.
  const pattern = new RegExp(
    `"([^"]*(?:""[^"]*)*)" *(?=[${delimiter}\\n]|$)|[^${delimiter}\\n]*`,
    'y'
  );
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
      const [cell = '', quoted] = pattern.exec(text) ?? [];
      run += `${text.slice(copied, start)}"${quoted ?? cell.replace(/"/g, '""')}"`;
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
