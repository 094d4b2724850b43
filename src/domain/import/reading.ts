import type { Steps } from '../utils/steps';
import { createRowReader } from './rowReader';
import type { Ask, ImportChoices, ImportQuestion, ListReading, ListTable } from './types';

/** Every row of a list, with its columns as they are set and its questions as they are answered. */
export function* readRows(tables: ListTable[], choices: ImportChoices): Steps<ListReading> {
  const questions = new Map<string, ImportQuestion>();
  const ask: Ask = (id, word) => {
    let question = questions.get(id);
    if (!question) {
      const { text, options } = word();
      question = { id, text, options, answer: choices.answers[id] ?? options[0]?.value ?? '' };
      questions.set(id, question);
    }
    return question.answer;
  };

  const rows: ListReading['rows'] = [];
  for (const [at, found] of tables.entries()) {
    const table = found.rowsAsAnswered
      ? { ...found, rows: yield* found.rowsAsAnswered(ask) }
      : found;
    const read = yield* createRowReader(table, choices, ask);
    let part = 0;
    for (const row of table.rows) {
      // A line of links holds several wishes.
      part = row.line === rows.at(-1)?.line ? part + 1 : 0;
      rows.push(read(row, `${at} ${row.line} ${part}`));
      yield;
    }
  }
  // Each sheet of a workbook counts its rows afresh.
  if (!tables[0]?.list) rows.sort((a, b) => a.line - b.line);
  return { rows, questions: [...questions.values()] };
}
