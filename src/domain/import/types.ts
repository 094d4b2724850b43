import type { ExportColumn } from '../export/columns';
import type { Instant, Wish } from '../types';

/** What a column can become. `extra` goes to the notes if the user wants, and `skip` nowhere. */
export type Field = Exclude<ExportColumn, 'updatedAt'> | 'extra' | 'skip';

export interface Row {
  /** Its line in a text, or its row in a spreadsheet, from 1. */
  line: number;
  cells: string[];
  /** The heading that it stands under. */
  section?: string;
}

export interface Column {
  /** Empty in a table with no header. */
  heading: string;
  field: Field;
}

export interface Table {
  /**
   * `export` is this app's own CSV, whose cells are taken as they are. `lines` holds the wishes of
   * running text, in columns of the importer's own making.
   */
  kind: 'sheet' | 'export' | 'lines';
  columns: Column[];
  rows: Row[];
}

export interface Skipped {
  line: number;
  text: string;
  reason: string;
}

/** A text cut into tables, with a first guess at what each column holds. */
export interface Source {
  tables: Table[];
  skipped: Skipped[];
}

/** A value that can be read in several ways, where the rest of its column does not say which. */
export interface Question {
  id: string;
  text: string;
  options: { value: string; label: string }[];
  /** The user's, or else the likeliest. */
  answer: string;
}

/** Puts a question to the user once, the likeliest option first, and gives the answer so far. */
export type Ask = (id: string, word: () => Pick<Question, 'text' | 'options'>) => string;

export interface Choices {
  locale: string;
  /** The default one, which a sign such as $ means wherever it can. */
  currency: string;
  keepExtras: boolean;
  /** By question id. */
  answers: Record<string, string>;
}

type SetOnImport =
  | 'id'
  | 'wishlistId'
  | 'imagePath'
  | 'pendingImageUrl'
  | 'pendingImageTries'
  | 'paid'
  | 'soldOutOn'
  | 'place'
  | 'rivalGroup'
  | 'currency'
  | 'createdAt'
  | 'updatedAt';

export interface ReadFields extends Omit<Wish, SetOnImport> {
  /** None where the text names none. */
  currency: string | null;
  amountPaid: number | null;
  createdAt: Instant | null;
}

export interface ReadWish {
  /** Stays the same when the columns are set another way. */
  key: number;
  line: number;
  /** The name of its list, where the file has a column for that. */
  list: string | null;
  fields: ReadFields;
  /** What could not be taken as it stood. Such text is kept in the notes. */
  remarks: string[];
}

export interface Reading {
  wishes: ReadWish[];
  skipped: Skipped[];
  questions: Question[];
}

/** Refuses a whole file. The message names the cause and what to do. */
export class ImportRefusal extends Error {}
