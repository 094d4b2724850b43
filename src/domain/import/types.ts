import type { ExportColumn } from '../export/columns';
import type { Steps } from '../utils/steps';
import type { Day, Instant, Wish } from '../types';
import type { Meaning, ValueMeanings } from './valueMeanings';

/**
 * What a column can become. `lineTotal` is the price for all of the quantity, `extra` goes to the
 * notes if the user wants, and `skip` is left out.
 */
export type ColumnField = Exclude<ExportColumn, 'updatedAt'> | 'lineTotal' | 'extra' | 'skip';

/** Whether a price beside a quantity is for one, or for all. */
export type PriceBasis = 'one' | 'all';

export type TextForm = 'note' | 'table';

/** A line of a note that was read as part of the wish above it. */
export interface JoinedLine {
  id: string;
  written: string;
}

export interface ListRow {
  /** Its line in a text, or its row in a spreadsheet, from 1. */
  line: number;
  cells: string[];
  /** The lines that it was made of, where those are not its cells. */
  written?: string;
  /** The headings that it stands under, the outermost first. */
  sections?: readonly string[];
  /** Why it seems to be no wish. */
  reason?: string;
  /** What is in doubt about its price. */
  remark?: string;
  /** Set where the row's own words say so, as "each" does. */
  basis?: PriceBasis;
  /** In a note, the line that names the wish. */
  firstLine?: string;
  joinedLines?: JoinedLine[];
}

export interface ListColumn {
  /** Empty in a table with no header. */
  heading: string;
  field: ColumnField;
  /** Its numbers were taken for the prices, though no heading singles them out. */
  inDoubt?: boolean;
}

export interface ListTable {
  /** `export` is this app's own CSV, and `note` running text in columns of the importer's making. */
  kind: 'sheet' | 'export' | 'note';
  columns: ListColumn[];
  rows: ListRow[];
  /** Its sheet's name, in a workbook of several. */
  list?: string;
  /** A note's rows, by what the user chose for its indented and joined lines. */
  rowsAsChosen?: (context: ReadContext) => Steps<ListRow[]>;
}

/** A text or a workbook cut into tables, with a first guess at what each column holds. */
export interface ParsedList {
  tables: ListTable[];
  /** For a new list: its title, or else its file's name. */
  name: string;
  /** Set for a text that can be read both as a note and as a table. */
  source?: { text: string; fileName: string; readAs: TextForm };
}

/** What can be read in several ways, where the rest of the list does not say which. */
export interface ImportQuestion {
  id: string;
  text: string;
  options: { value: string; label: string }[];
  /** The user's, or else the likeliest. */
  answer: string;
  /** The list itself gives the answer. It is not put to the user, who can still overrule it. */
  settled?: boolean;
}

/** Puts a question to the user once, the likeliest option first, and gives the answer so far. */
export type Ask = (id: string, describe: () => Omit<ImportQuestion, 'id' | 'answer'>) => string;

export interface ImportChoices {
  locale: string;
  today: Day;
  /** The default one, which a sign such as $ means wherever it can. */
  currency: string;
  /** The user chose `currency`, so the list's own does not replace it for amounts with no sign. */
  currencyIsChosen?: boolean;
  keepExtras: boolean;
  /** The user chose one list for all the sheets of a workbook. */
  oneList?: boolean;
  /** By question id. */
  answers: Record<string, string>;
  /** What the user says that the values of status and priority columns mean, by their ids. */
  meanings?: Record<string, Meaning>;
  /** The ids of the joined lines that the user made rows of their own. */
  separatedLines?: string[];
}

/** What the tables of one list share while they are read. */
export interface ReadContext {
  choices: ImportChoices;
  /** For amounts with no sign. */
  currency: string;
  ask: Ask;
  meanings: ValueMeanings;
  createKey: (text: string) => string;
}

type NotInLists =
  | 'id'
  | 'wishlistId'
  | 'orderKey'
  | 'pageName'
  | 'updatedAt'
  | `image${string}`
  | `pending${string}`;

export interface ReadFields extends Omit<Wish, NotInLists | 'currency' | 'createdAt' | 'paid'> {
  /** None where the text names none. */
  currency: string | null;
  createdAt: Instant | null;
  /** Null is "not given", and 'price' the full price, however the user corrects that. */
  paid: { amount: number; currency: string | null } | 'price' | null;
}

/** What is in doubt about a field, or could not be taken as it stood. */
export interface Remark {
  field: ColumnField;
  text: string;
}

/** A row of the preview. */
export interface ReadRow extends Pick<ListRow, 'line' | 'reason' | 'joinedLines'> {
  /** Stays the same when the list is read another way, or other lines change. */
  key: string;
  written: string;
  /** The name of its list, where the file has a column or a sheet for that. */
  list: string | null;
  fields: ReadFields;
  namedFromLink: boolean;
  remarks: Remark[];
}

export interface ListReading {
  rows: ReadRow[];
  /** For the rows that name none. */
  currency: string;
  questions: ImportQuestion[];
  settledQuestions: ImportQuestion[];
  columnValues: ValueMeanings['columns'];
}

/** Refuses a whole file. The message names the cause and what to do. */
export class ImportError extends Error {}
