import { LIMITS } from '../limits';
import { nameFromLink } from '../links/nameFromLink';
import { cutAtWord } from '../text/cutAtWord';
import { capCombiningMarks } from '../text/text';
import type { Steps } from '../utils/steps';
import { createCellReaders } from './cellReaders';
import { columnsByField, RowCells } from './rowCells';
import { readRowPrice } from './rowPrice';
import { readRowPurchase } from './rowPurchase';
import { createSectionReader } from './sections';
import { REASONS, rowText } from './sheets/rows';
import { checkSums } from './sums';
import type { ListRow, ListTable, ReadContext, ReadFields, ReadRow } from './types';
import { linkInCell, tidyText } from './values/cells';

/** The id of the question whether purchases cost their prices. */
const PRICES_PAID = 'prices paid';

/** Left out of a row's key, so that it is the same whether the text is read as a note or a table. */
const SEPARATORS = / ?[,;|"\t][\s,;|"]*/g;

function joinNotes(parts: string[], cells: RowCells): string | null {
  if (parts.length === 0) return null;
  const whole = capCombiningMarks(parts.join('\n'));
  const note = cutAtWord(whole, LIMITS.note);
  if (note !== whole) cells.remark('notes', 'Its notes are cut at 2,000 characters');
  return note.trim() || null;
}

/** Looks through the table, then makes a wish of any row. */
export function* createRowReader(
  table: ListTable,
  context: ReadContext
): Steps<(row: ListRow) => ReadRow> {
  const { choices, ask, createKey } = context;
  const isExport = table.kind === 'export';
  const places = columnsByField(table);
  const readers = yield* createCellReaders(table, places, context);
  const sums = yield* checkSums(table, places);
  const sheetList = (!choices.oneList && table.list) || null;
  const readSections = createSectionReader();
  const priceInDoubt = table.columns.some(({ inDoubt }) => inDoubt);

  function pricesWerePaid(row: ListRow): boolean {
    // Release 1.1 had no "Paid in" column, and left the amount out where it was the price.
    if (isExport) return !places.paidCurrency;
    if (row.reason) return choices.answers[PRICES_PAID] === 'yes';
    const answer = ask(PRICES_PAID, () => ({
      text: 'What did you pay for the purchased wishes?',
      options: [
        { value: 'no', label: 'Not known' },
        { value: 'yes', label: 'Their prices' },
      ],
    }));
    return answer === 'yes';
  }

  return (row) => {
    const cells = new RowCells(row, table.kind, places);
    const { unfit, extras, links } = cells;
    if (row.remark) cells.remark('price', row.remark);
    const ownName = cells.take('name', tidyText) || null;
    const linked = cells.take('url', linkInCell);

    const currencies = cells.takeCurrencies('currency');
    const basis = isExport || places.lineTotal ? 'one' : row.basis;
    const cost = readRowPrice(cells, {
      readers,
      unsigned: context.currency,
      locale: choices.locale,
      ask,
      currencies,
      basis,
      sums,
    });
    if (priceInDoubt && cost.price !== null)
      cells.remark('price', 'Its price is a guess: see Columns');

    const section = readSections(row.sections);
    const purchase = readRowPurchase(cells, {
      readers,
      currencies,
      sectionStatus: section.status,
      count: cost.count,
      isExport,
    });
    const lacksAmount = purchase.status === 'purchased' && !purchase.paid && cost.price !== null;
    const notes = cells.every('notes', String);
    cells.take('extra', () => null);

    const url = linked ?? links[0] ?? null;
    const written = rowText(row);
    const wholeName =
      ownName ?? (url ? nameFromLink(url) : tidyText(written.slice(0, LIMITS.typed)) || '?');
    const name = cutAtWord(wholeName, LIMITS.name);
    if (name !== wholeName) {
      unfit.unshift(wholeName);
      cells.remark('name', 'Its name is shortened, and whole in the notes');
    }
    const fields: ReadFields = {
      name,
      url,
      price: cost.price,
      quantity: cost.quantity,
      currency: cost.currency,
      priceComfort: cost.priceComfort,
      brand: cells.take('brand', readers.detail),
      size: cells.take('size', readers.detail),
      color: cells.take('color', readers.detail),
      category: cells.take('category', readers.detail) ?? section.category ?? null,
      targetDate: cells.take('targetDate', readers.day),
      decisionDate: cells.take('decisionDate', readers.day),
      soldOutOn: cells.take('soldOutOn', readers.day),
      priority: cells.take('priority', readers.priority) ?? section.priority ?? 2,
      status: purchase.status,
      pausedAt: cells.take('pausedAt', readers.pastMoment),
      purchasedOn: purchase.purchasedOn,
      purchasedAt: purchase.purchasedAt,
      paid: lacksAmount && pricesWerePaid(row) ? 'price' : purchase.paid,
      alternativeGroup: cells.take('alternativeGroup', String),
      whyIWantIt: joinNotes(cells.every('whyIWantIt', String), cells),
      notes: null,
      source:
        cells.take('source', (text) => (text === 'link' ? 'link' : 'manual')) ??
        (url ? 'link' : 'manual'),
      createdAt: cells.take('createdAt', readers.pastMoment),
    };
    const list = cells.take('list', readers.listName) ?? sheetList;
    if (links.length > 0) unfit.push(...new Set(links.filter((link) => link !== url)));
    fields.notes = joinNotes(notes.concat(unfit, choices.keepExtras ? extras : []), cells);
    const ownReason = sums.sumRows.has(row) ? REASONS.sum : row.reason;
    return {
      key: createKey(
        isExport ? written : (row.firstLine ?? written).replace(SEPARATORS, ' ').trim()
      ),
      line: row.line,
      written,
      reason: ownReason ?? (ownName || url ? undefined : REASONS.nameless),
      list,
      fields,
      namedFromLink: ownName === null && url !== null,
      remarks: cells.remarks,
      joinedLines: row.joinedLines,
    };
  };
}
