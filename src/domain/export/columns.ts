import type { Wish } from '../types';

/** What means nothing outside the device. A backup holds these. */
type Omitted =
  | 'id'
  | 'orderKey'
  | 'pageName'
  | 'purchasedAt'
  | 'imagePath'
  | 'pendingImageUrl'
  | 'imageFromWebsite'
  | 'pendingImageTries';

/** A new field of a wish needs a heading, or a place among the omitted. */
export type ExportColumn =
  Exclude<keyof Wish, Omitted | 'wishlistId' | 'paid'> | 'list' | 'amountPaid' | 'paidCurrency';

/** The columns of a CSV export, in order. The importer knows them by these headings. */
export const EXPORT_HEADINGS: Record<ExportColumn, string> = {
  name: 'Name',
  price: 'Price',
  currency: 'Currency',
  url: 'Link',
  list: 'List',
  status: 'Status',
  priority: 'Priority',
  quantity: 'Quantity',
  brand: 'Brand',
  size: 'Size',
  color: 'Colour',
  category: 'Category',
  priceComfort: 'Price comfort',
  targetDate: 'Target date',
  decisionDate: 'Decision date',
  whyIWantIt: 'Why I want it',
  notes: 'Notes',
  alternativeGroup: 'Only one of',
  soldOutOn: 'Sold out on',
  amountPaid: 'Amount paid',
  paidCurrency: 'Paid in',
  purchasedOn: 'Purchased on',
  pausedAt: 'Paused on',
  createdAt: 'Added on',
  updatedAt: 'Changed on',
  source: 'Entered from',
};

export const EXPORT_COLUMNS = Object.keys(EXPORT_HEADINGS) as ExportColumn[];

// A spreadsheet of another locale splits a row at other separators, and inside quotes too.
const CELL_START = '(^|[,;\\t\\r\\n])';
const FORMULA = `(?=['"]*[=+\\-@＝＋－＠])`;
const UNGUARDED = new RegExp(CELL_START + FORMULA, 'g');
const GUARDED = new RegExp(`${CELL_START}'${FORMULA}`, 'g');

/**
 * Puts an apostrophe before whatever a spreadsheet could run. Text that has such apostrophes of its
 * own gets one too, so that taking one off always gives it back.
 */
export const withGuards = (text: string): string => text.replace(UNGUARDED, "$1'");

export const withoutGuards = (cell: string): string =>
  cell.includes("'") ? cell.replace(GUARDED, '$1') : cell;
