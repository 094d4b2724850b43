import { cutAtWord } from '../cutAtWord';
import { dateOf } from '../dates';
import { LIMITS } from '../limits';
import { memoize } from '../memoize';
import type { Steps } from '../steps';
import { withoutPiledMarks } from '../text';
import type { Instant } from '../types';
import { placesIn, RowCells } from './rowCells';
import { strengthOf } from './sheets/columns';
import { isTitle } from './text/wording';
import type { Ask, Choices, Field, ReadFields, ReadWish, Row, Table } from './types';
import { fitted, isPicture, linkInCell, tidied } from './values/cells';
import { dateReaderFor } from './values/dates';
import { priorityNamed, priorityReaderFor, statusInCell, statusNamed } from './values/marks';
import { nameFromLink } from '../nameFromLink';
import { priceReaderFor } from './values/prices';
import { currenciesNamedBy } from './values/writtenPrice';

const AMOUNTS: Field[] = ['price', 'priceComfort', 'amountPaid'];
const DATES: Field[] = ['targetDate', 'decisionDate', 'createdAt', 'purchasedAt', 'pausedAt'];
const INSTANT = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const NO_CURRENCIES: readonly string[] = [];

const REMARKS = {
  price: "Couldn't read its price, which goes to the notes",
  amount: "An amount that isn't in its price's currency goes to the notes",
  currency: "Couldn't read its currency, which goes to the notes",
  link: "Its link isn't a web link, and goes to the notes",
  date: "Couldn't read a date, which goes to the notes",
  name: 'Its name is shortened, and whole in the notes',
  notes: 'Its notes are cut at 2,000 characters',
};

function noteOf(parts: string[], remarks: string[]): string | null {
  if (parts.length === 0) return null;
  const whole = withoutPiledMarks(parts.join('\n'));
  const note = cutAtWord(whole, LIMITS.note);
  if (note !== whole) remarks.push(REMARKS.notes);
  return note.trim() || null;
}

/** What a heading above some rows says of them: "Bought", "Must have", or else their category. */
function meaningOfSection(
  section: string
): Partial<Pick<ReadFields, 'status' | 'priority' | 'category'>> {
  const [status, priority] = [statusNamed(section), priorityNamed(section)];
  if (status || priority || isTitle(section)) return { status, priority };
  return { category: fitted(section, LIMITS.detail) };
}

/** Looks through the table, then makes a wish of any row that has a name or a link. */
export function* rowReaderFor(
  table: Table,
  choices: Choices,
  ask: Ask
): Steps<(row: Row) => Omit<ReadWish, 'key' | 'line'> | null> {
  const places = placesIn(table);
  function* cellsOf(fields: Field[]): Steps<string[]> {
    const distinct = new Set<string>();
    for (const { at } of fields.flatMap((field) => places[field] ?? [])) {
      for (const { cells } of table.rows) distinct.add(cells[at]?.trim() ?? '');
      yield;
    }
    return [...distinct];
  }
  const priceIn = yield* priceReaderFor(yield* cellsOf(AMOUNTS), choices, ask);
  const dayIn = dateReaderFor(yield* cellsOf(DATES), choices.locale, ask);
  const priorityIn = priorityReaderFor(yield* cellsOf(['priority']), ask);
  const statusUnder = memoize((heading: string) =>
    memoize((cell: string) => statusInCell(cell, strengthOf(heading) < 9))
  );
  const detailIn = memoize((cell: string) => fitted(cell, LIMITS.detail));
  const listIn = memoize((cell: string) => fitted(cell, LIMITS.listName));
  const sectionMeans = memoize(meaningOfSection);
  const noonOf = memoize((day: string) => dateOf(day).toISOString());
  const momentIn = (cell: string): Instant | undefined => {
    if (INSTANT.test(cell) && !Number.isNaN(Date.parse(cell))) return cell;
    const day = dayIn(cell);
    return day && noonOf(day);
  };
  const currenciesIn = (cell: string) =>
    currenciesNamedBy(cell).length > 0 ? currenciesNamedBy(cell) : null;

  return (row) => {
    const cells = new RowCells(row, table.kind, places);
    const { unfit, extras, remarks, links } = cells;
    const written = cells.take('name', tidied) || null;
    const linked = cells.take('url', linkInCell, REMARKS.link);

    const named = cells.take('currency', currenciesIn, REMARKS.currency) ?? NO_CURRENCIES;
    let currency: string | null = null;
    const amountOf = (field: Field): number | null =>
      cells.take(
        field,
        (text, place) => {
          const price = priceIn(
            text,
            currency ? [currency] : named.length > 0 ? named : place.currencies
          );
          if (!price || (currency && price.currency !== currency)) return null;
          currency = price.currency;
          if (price.saysMore) cells.keep(unfit, text, place);
          return price.amount;
        },
        field === 'price' ? REMARKS.price : REMARKS.amount
      );
    const price = amountOf('price');
    const priceComfort = amountOf('priceComfort');
    const amountPaid = amountOf('amountPaid');

    const section = row.section ? sectionMeans(row.section) : {};
    const purchasedAt = cells.take('purchasedAt', momentIn, REMARKS.date);
    const pausedAt = cells.take('pausedAt', momentIn, REMARKS.date);
    // "To read" beside "Owned: yes" is Purchased.
    const statuses = cells.every('status', (text, { heading }) => statusUnder(heading)(text));
    const said = statuses.find((each) => each !== 'wanted') ?? statuses[0];
    const status = cells.struck
      ? 'purchased'
      : (said ?? (purchasedAt ? 'purchased' : (section.status ?? 'wanted')));
    const notes = cells.every('notes', String);
    const why = cells.every('whyIWantIt', String);
    cells.take('extra', () => null);

    const url = linked ?? links.find((link) => !isPicture(link)) ?? null;
    if (written === null && url === null) return null;
    const name = written === null ? nameFromLink(url as string) : cutAtWord(written, LIMITS.name);
    if (written !== null && name !== written) {
      unfit.unshift(written);
      remarks.push(REMARKS.name);
    }
    const fields: ReadFields = {
      name,
      url,
      price,
      quantity: 1,
      currency: currency ?? named[0] ?? null,
      brand: cells.take('brand', detailIn),
      size: cells.take('size', detailIn),
      color: cells.take('color', detailIn),
      category: cells.take('category', detailIn) ?? section.category ?? null,
      targetDate: cells.take('targetDate', dayIn, REMARKS.date),
      decisionDate: cells.take('decisionDate', dayIn, REMARKS.date),
      priority: cells.take('priority', priorityIn) ?? section.priority ?? 2,
      priceComfort,
      status,
      pausedAt: status === 'paused' ? pausedAt : null,
      purchasedAt: status === 'purchased' ? purchasedAt : null,
      amountPaid: status === 'purchased' ? amountPaid : null,
      whyIWantIt: noteOf(why, remarks),
      notes: null,
      source:
        cells.take('source', (text) => (text === 'link' ? 'link' : 'manual')) ??
        (url ? 'link' : 'manual'),
      createdAt: cells.take('createdAt', momentIn, REMARKS.date),
    };
    for (const link of links) {
      if (link !== url && ![...notes, ...extras].some((text) => text.includes(link)))
        unfit.push(link);
    }
    fields.notes = noteOf(notes.concat(unfit, choices.keepExtras ? extras : []), remarks);
    return { list: cells.take('list', listIn), fields, remarks };
  };
}
