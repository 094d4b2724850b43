// The distinct values of status and priority columns, and what each became. The user can change that,
// so the importer need not know the words of every language.
import { fold } from '../text/text';
import type { Priority, Status } from '../types';
import { memoize } from '../utils/memoize';

export type WordField = 'status' | 'priority';

/** Null sends the value to the notes. */
export type Meaning = Status | Priority | null;

export interface ColumnValue {
  id: string;
  text: string;
  meaning: Meaning;
}

interface Column {
  at: number;
  heading: string;
}

/** The same for columns with one heading, so that one answer serves all the sheets of a workbook. */
export const wordColumnId = (field: string, { at, heading }: Column): string =>
  `${field} ${heading || at}`;

export class ValueMeanings {
  /** By `wordColumnId`, then by the value's id, in the order of the file. */
  readonly columns = new Map<string, Map<string, ColumnValue>>();

  /** `chosen` holds the user's answers, by the value's id. */
  constructor(private readonly chosen: Record<string, Meaning> = {}) {}

  createReader<Value extends Status | Priority>(
    field: WordField,
    guess: (cell: string, heading: string) => Value | undefined
  ): (cell: string, column: Column) => Value | null {
    const columnReader = memoize((column: Column) => {
      const columnId = wordColumnId(field, column);
      const values = this.columns.get(columnId) ?? new Map<string, ColumnValue>();
      this.columns.set(columnId, values);
      return memoize((text: string) => {
        const id = `${columnId}\n${fold(text)}`;
        const meaning = (id in this.chosen ? this.chosen[id] : guess(text, column.heading)) ?? null;
        if (!values.has(id)) values.set(id, { id, text, meaning });
        return meaning as Value | null;
      });
    });
    return (cell, column) => columnReader(column)(cell);
  }
}
