/** The columns of a CSV export, in order, by what each holds. The importer knows them by these headings. */
export const EXPORT_HEADINGS = {
  name: 'Name',
  price: 'Price',
  currency: 'Currency',
  url: 'Link',
  list: 'List',
  status: 'Status',
  priority: 'Priority',
  brand: 'Brand',
  size: 'Size',
  color: 'Colour',
  category: 'Category',
  priceComfort: 'Price comfort',
  targetDate: 'Target date',
  decisionDate: 'Decision date',
  whyIWantIt: 'Why I want it',
  notes: 'Notes',
  amountPaid: 'Amount paid',
  purchasedAt: 'Purchased on',
  pausedAt: 'Paused on',
  createdAt: 'Added on',
  updatedAt: 'Changed on',
  source: 'Entered from',
} as const;

export type ExportColumn = keyof typeof EXPORT_HEADINGS;

export const EXPORT_COLUMNS = Object.keys(EXPORT_HEADINGS) as ExportColumn[];

/**
 * Text that a spreadsheet would run, and so gets an apostrophe in front. Text that has such
 * apostrophes of its own gets one too, so that taking one off always gives it back.
 */
export const FORMULA = /^'*[=+\-@\t\r]/;
