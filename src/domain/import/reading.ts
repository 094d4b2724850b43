import type { Steps } from '../steps';
import { rowReaderFor } from './rowReader';
import { skippedRow } from './sheets/rows';
import type { Ask, Choices, Question, Reading, Source } from './types';
import { kindOf } from './values/cells';

/** The wishes of a source, with its columns as they are now set. */
export function* readWishes(source: Source, choices: Choices): Steps<Reading> {
  const questions = new Map<string, Question>();
  const ask: Ask = (id, word) => {
    let question = questions.get(id);
    if (!question) {
      const { text, options } = word();
      question = { id, text, options, answer: choices.answers[id] ?? options[0]?.value ?? '' };
      questions.set(id, question);
    }
    return question.answer;
  };

  const reading: Reading = { wishes: [], skipped: [...source.skipped], questions: [] };
  let key = 0;
  for (const table of source.tables) {
    const wishOf = yield* rowReaderFor(table, choices, ask);
    for (const row of table.rows) {
      const wish = wishOf(row);
      key += 1;
      if (wish) reading.wishes.push({ key, line: row.line, ...wish });
      // A sheet's unused rows often hold an unticked box.
      else if (row.cells.some((cell) => !['empty', 'mark'].includes(kindOf(cell)))) {
        reading.skipped.push(skippedRow(row, 'No name or link'));
      }
      yield;
    }
  }
  if (source.tables.length > 1) reading.wishes.sort((a, b) => a.line - b.line);
  reading.skipped.sort((a, b) => a.line - b.line);
  return { ...reading, questions: [...questions.values()] };
}
