import type { ExportColumn } from '../export/columns';
import type { Steps } from '../utils/steps';
import type { Day, Instant, Wish } from '../types';

/** What a column can become. `extra` goes to the notes if the user wants, and `skip` nowhere. */
export type ColumnField = Exclude<ExportColumn, 'updatedAt'> | 'extra' | 'skip';

export interface ListRow {
  /** Its line in a text, or its row in a spreadsheet, from 1. */
  line: number;
  cells: string[];
  /** The lines that it was made of, where those are not its cells. */
  written?: string;
  /** The heading that it stands under. */
  section?: string;
  /** Why it seems to be no wish. */
  reason?: string;
  remark?: string;
}

export interface ListColumn {
  /** Empty in a table with no header. */
  heading: string;
  field: ColumnField;
  /** Its numbers were taken for the prices, though no heading says so. */
  inDoubt?: boolean;
}

export interface ListTable {
  /** `export` is this app's own CSV, and `note` running text in columns of the importer's making. */
  kind: 'sheet' | 'export' | 'note';
  columns: ListColumn[];
  rows: ListRow[];
  /** Its sheet's name, in a workbook of several. */
  list?: string;
  /** For a note with indented lines: its rows by the user's answer on those. */
  rowsAsAnswered?: (ask: Ask) => Steps<ListRow[]>;
}

/** A text or a workbook cut into tables, with a first guess at what each column holds. */
export interface ParsedList {
  tables: ListTable[];
  /** For a new list: its title, or else its file's name. */
  name: string;
}

/** What can be read in several ways, where the rest of the list does not say which. */
export interface ImportQuestion {
  id: string;
  text: string;
  options: { value: string; label: string }[];
  /** The user's, or else the likeliest. */
  answer: string;
}

/** Puts a question to the user once, the likeliest option first, and gives the answer so far. */
export type Ask = (id: string, word: () => Pick<ImportQuestion, 'text' | 'options'>) => string;

export interface ImportChoices {
  locale: string;
  today: Day;
  /** The default one, which a sign such as $ means wherever it can. */
  currency: string;
  keepExtras: boolean;
  /** By question id. */
  answers: Record<string, string>;
}

type NotInLists =
  | 'id'
  | 'wishlistId'
  | 'orderKey'
  | 'pageName'
  | 'purchasedOn'
  | 'updatedAt'
  | 'imagePath'
  | `pending${string}`;

export interface ReadFields extends Omit<Wish, NotInLists | 'currency' | 'createdAt' | 'paid'> {
  /** None where the text names none. */
  currency: string | null;
  createdAt: Instant | null;
  /** Null is "not given". Where it is left out, a purchase cost its full price. */
  paid?: { amount: number; currency: string | null } | null;
}

/** A row of the preview. */
export interface ReadRow extends Pick<ListRow, 'line' | 'reason'> {
  /** Stays the same when the list is read another way. */
  key: string;
  written: string;
  /** The name of its list, where the file has a column or a sheet for that. */
  list: string | null;
  fields: ReadFields;
  namedFromLink: boolean;
  /** What is in doubt, or could not be taken as it stood. */
  remarks: string[];
}

export interface ListReading {
  rows: ReadRow[];
  questions: ImportQuestion[];
}

/** Refuses a whole file. The message names the cause and what to do. */
export class ImportError extends Error {}
