import type { Steps } from '../utils/steps';
import { untickRepeated } from './duplicates';
import { hasUnsignedAmount, unsignedCurrency } from './listCurrency';
import { createRowReader } from './rowReader';
import type { Ask, ImportChoices, ImportQuestion, ListReading, ListTable } from './types';
import { ValueMeanings } from './valueMeanings';

/** Keys rows by their text, so that a row keeps its key when lines are added above it. */
function createKeyMaker(): (text: string) => string {
  const counts = new Map<string, number>();
  return (text) => {
    const count = (counts.get(text) ?? 0) + 1;
    counts.set(text, count);
    return `${count} ${text}`;
  };
}

/** Every row of a list, with its columns as they are set and its questions as they are answered. */
export function* readRows(tables: ListTable[], choices: ImportChoices): Steps<ListReading> {
  const questions = new Map<string, ImportQuestion>();
  const ask: Ask = (id, describe) => {
    let question = questions.get(id);
    if (!question) {
      const described = describe();
      const answer = choices.answers[id] ?? described.options[0]?.value ?? '';
      question = { id, ...described, answer };
      questions.set(id, question);
    }
    return question.answer;
  };
  const meanings = new ValueMeanings(choices.meanings);
  const currency = yield* unsignedCurrency(tables, choices);
  const context = { choices, currency, ask, meanings, createKey: createKeyMaker() };

  const rows: ListReading['rows'] = [];
  for (const found of tables) {
    const table = found.rowsAsChosen
      ? { ...found, rows: yield* found.rowsAsChosen(context) }
      : found;
    const read = yield* createRowReader(table, context);
    for (const row of table.rows) {
      rows.push(read(row));
      yield;
    }
  }
  // Each sheet of a workbook counts its rows afresh.
  if (!tables[0]?.list) rows.sort((a, b) => a.line - b.line);
  yield;
  // Two equal wishes in an export were two in the app, and come back so.
  if (tables.some(({ kind }) => kind !== 'export')) yield* untickRepeated(rows);
  const all = [...questions.values()];
  return {
    rows,
    currency: rows.some(hasUnsignedAmount) ? currency : choices.currency,
    questions: all.filter(({ settled }) => !settled),
    settledQuestions: all.filter(({ settled }) => settled),
    columnValues: meanings.columns,
  };
}
