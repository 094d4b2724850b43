import { cutAtWord } from '../text/cutAtWord';
import { dayToDate, isDay } from '../dates/dates';
import { LIMITS } from '../limits';
import { memoize } from '../utils/memoize';
import { nameFromLink } from '../links/nameFromLink';
import type { Steps } from '../utils/steps';
import { toAsciiDigits, withoutPiledMarks } from '../text/text';
import type { Instant } from '../types';
import { columnsByField, RowCells } from './rowCells';
import { REASONS, rowText } from './sheets/rows';
import { isTitle } from './text/wording';
import type {
  Ask,
  ColumnField,
  ImportChoices,
  ListRow,
  ListTable,
  ReadFields,
  ReadRow,
} from './types';
import { tidyWithin, isPicture, linkInCell, tidyText } from './values/cells';
import { createDateReader } from './values/dates';
import { priorityNamed, createPriorityReader, statusInCell, statusNamed } from './values/marks';
import { createPriceReader } from './values/prices';
import { currenciesNamedBy } from './values/writtenPrice';

const AMOUNTS: ColumnField[] = ['price', 'priceComfort', 'amountPaid'];
const DATES: ColumnField[] = ['targetDate', 'decisionDate', 'createdAt', 'purchasedAt', 'pausedAt'];
const INSTANT = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const QUANTITY = /^[x×]? ?([1-9]\d{0,2})(?:[.,]00?)? ?(?:[x×]|pcs?|stk?)?\.?$/i;

const quantityIn = (cell: string): number | null =>
  Number(QUANTITY.exec(toAsciiDigits(cell))?.[1]) || null;

function joinNotes(parts: string[], remarks: string[]): string | null {
  if (parts.length === 0) return null;
  const whole = withoutPiledMarks(parts.join('\n'));
  const note = cutAtWord(whole, LIMITS.note);
  if (note !== whole) remarks.push('Its notes are cut at 2,000 characters');
  return note.trim() || null;
}

/** What a heading above some rows says of them: "Bought", "Must have", or else their category. */
function meaningOfSection(section: string): Partial<ReadFields> {
  const [status, priority] = [statusNamed(section), priorityNamed(section)];
  if (status || priority || isTitle(section)) return { status, priority };
  return { category: tidyWithin(section, LIMITS.detail) };
}

/** Looks through the table, then makes a wish of any row. */
export function* createRowReader(
  table: ListTable,
  choices: ImportChoices,
  ask: Ask
): Steps<(row: ListRow, key: string) => ReadRow> {
  const places = columnsByField(table);
  function* cellsOf(fields: ColumnField[]): Steps<string[]> {
    const distinct = new Set<string>();
    for (const { at } of fields.flatMap((field) => places[field] ?? [])) {
      for (const { cells } of table.rows) distinct.add(cells[at]?.trim() ?? '');
      yield;
    }
    return [...distinct];
  }
  const priceIn = yield* createPriceReader(yield* cellsOf(AMOUNTS), choices, ask);
  const dayIn = createDateReader(yield* cellsOf(DATES), choices.locale, ask);
  const priorityIn = memoize(createPriorityReader(yield* cellsOf(['priority']), ask));
  const statusUnder = memoize((heading: string) =>
    memoize((cell: string) => statusInCell(cell, heading))
  );
  const detailIn = memoize((cell: string) => tidyWithin(cell, LIMITS.detail));
  const listIn = memoize((cell: string) => tidyWithin(cell, LIMITS.listName));
  const sectionMeans = memoize(meaningOfSection);
  const noonOf = memoize((day: string) => dayToDate(day).toISOString());
  const isRealDay = memoize(isDay);
  const momentIn = (cell: string): Instant | undefined => {
    if (INSTANT.test(cell) && isRealDay(cell.slice(0, 10))) return cell;
    const day = dayIn(cell);
    return day && day <= choices.today ? noonOf(day) : undefined;
  };
  const priceInDoubt = table.columns.some(({ inDoubt }) => inDoubt);
  const currenciesIn = (cell: string) =>
    currenciesNamedBy(cell)[0] ? currenciesNamedBy(cell) : null;

  return (row, key) => {
    const cells = new RowCells(row, table.kind, places);
    const { unfit, extras, remarks, links } = cells;
    if (row.remark) remarks.push(row.remark);
    const ownName = cells.take('name', tidyText) || null;
    const linked = cells.take('url', linkInCell);

    const named = cells.take('currency', currenciesIn);
    let currency: string | null = null;
    const amountOf = (field: 'price' | 'priceComfort'): number | null =>
      cells.take(field, (text, place) => {
        const price = priceIn(text, currency ? [currency] : (named ?? place.currencies));
        if (!price || (currency && price.currency !== currency)) return null;
        currency = price.currency;
        if (price.saysMore) cells.keep(unfit, text, place);
        return price.amount;
      });
    const [price, priceComfort] = [amountOf('price'), amountOf('priceComfort')];
    if (priceInDoubt && price !== null) remarks.push('Its price is a guess: see Columns');
    const paidIn = cells.take('paidCurrency', currenciesIn) ?? named;

    const section = row.section ? sectionMeans(row.section) : {};
    // "To read" beside "Owned: yes" is Purchased.
    const statuses = cells.every('status', (text, { heading }) => statusUnder(heading)(text));
    const said = cells.struck
      ? 'purchased'
      : (statuses.find((each) => each !== 'wanted') ?? statuses[0]);
    // Beside any other status, what tells of a purchase goes to the notes.
    const mayBeBought = (said ?? 'purchased') === 'purchased';
    const purchasedAt = cells.take('purchasedAt', (text) => (mayBeBought ? momentIn(text) : null));
    const paid = cells.take('amountPaid', (text, place) =>
      mayBeBought ? priceIn(text, paidIn ?? place.currencies) : null
    );
    const status =
      said ?? (purchasedAt || paid?.amount ? 'purchased' : (section.status ?? 'wanted'));
    const notes = cells.every('notes', String);
    cells.take('extra', () => null);

    const url = linked ?? links.find((link) => !isPicture(link)) ?? null;
    const written = rowText(row);
    const wholeName =
      ownName ?? (url ? nameFromLink(url) : tidyText(written.slice(0, LIMITS.typed)) || '?');
    const name = cutAtWord(wholeName, LIMITS.name);
    if (name !== wholeName) {
      unfit.unshift(wholeName);
      remarks.push('Its name is shortened, and whole in the notes');
    }
    const fields: ReadFields = {
      name,
      url,
      price,
      quantity: cells.take('quantity', quantityIn) ?? 1,
      currency: currency ?? named?.[0] ?? null,
      brand: cells.take('brand', detailIn),
      size: cells.take('size', detailIn),
      color: cells.take('color', detailIn),
      category: cells.take('category', detailIn) ?? section.category ?? null,
      targetDate: cells.take('targetDate', dayIn),
      decisionDate: cells.take('decisionDate', dayIn),
      soldOutOn: cells.take('soldOutOn', dayIn),
      priority: cells.take('priority', priorityIn) ?? section.priority ?? 2,
      priceComfort,
      status,
      pausedAt: cells.take('pausedAt', momentIn),
      purchasedAt,
      // Only a file with a column for its currency knows of an amount that is not given.
      paid: paid ?? (places.paidCurrency ? null : undefined),
      alternativeGroup: cells.take('alternativeGroup', String),
      whyIWantIt: joinNotes(cells.every('whyIWantIt', String), remarks),
      notes: null,
      source:
        cells.take('source', (text) => (text === 'link' ? 'link' : 'manual')) ??
        (url ? 'link' : 'manual'),
      createdAt: cells.take('createdAt', momentIn),
    };
    unfit.push(...new Set(links.filter((link) => link !== url)));
    fields.notes = joinNotes(notes.concat(unfit, choices.keepExtras ? extras : []), remarks);
    const list = cells.take('list', listIn) ?? table.list ?? null;
    const reason = row.reason ?? (ownName || url ? undefined : REASONS.nameless);
    const namedFromLink = ownName === null && url !== null;
    return { key, line: row.line, written, reason, list, fields, namedFromLink, remarks };
  };
}
