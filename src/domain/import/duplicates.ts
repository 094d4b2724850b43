// Unticks the rows that name a wish a second time, or one that is already saved.
import { linkKey } from '../links/links';
import { fold } from '../text/text';
import type { Wish } from '../types';
import type { Steps } from '../utils/steps';
import { REASONS } from './sheets/rows';
import type { ReadFields, ReadRow } from './types';

/** A row is compared with this many earlier ones of its name or link, so that no list is slow. */
const MOST_COMPARED = 8;
/** One product is two wishes in two sizes, or for two rooms. */
const DETAILS: (keyof ReadFields)[] = ['size', 'color', 'brand', 'category', 'status'];
/** With no link to go by, a game on two consoles differs only in these. */
const OTHER_FACTS: (keyof ReadFields)[] = ['price', 'notes'];

const differIn = (fields: (keyof ReadFields)[], a: ReadFields, b: ReadFields): boolean =>
  fields.some(
    (field) => a[field] !== null && b[field] !== null && fold(`${a[field]}`) !== fold(`${b[field]}`)
  );

function isSameWish(row: ReadRow, earlier: ReadRow): boolean {
  const [a, b] = [row.fields, earlier.fields];
  const bothLink = a.url !== null && b.url !== null;
  if (row.list !== earlier.list || (!bothLink && differIn(OTHER_FACTS, a, b))) return false;
  if (differIn(DETAILS, a, b)) return false;
  if (!bothLink || row.namedFromLink || earlier.namedFromLink) return true;
  // One page may sell "M3 screws" and "M4 screws", but "Lamp" is "Desk lamp".
  const [one, other] = [` ${fold(a.name)} `, ` ${fold(b.name)} `];
  return (
    one === other || ((one.includes(other) || other.includes(one)) && !differIn(['price'], a, b))
  );
}

type RowIndex = Map<string, ReadRow[]>;

const repeats = (row: ReadRow, earlier?: ReadRow[]): boolean =>
  earlier !== undefined && earlier.some((other) => isSameWish(row, other));

function addTo(index: RowIndex, key: string, row: ReadRow): void {
  const earlier = index.get(key);
  if (!earlier) index.set(key, [row]);
  else if (earlier.push(row) > MOST_COMPARED) earlier.shift();
}

export function* untickRepeated(rows: ReadRow[]): Steps {
  const byLink: RowIndex = new Map();
  const byName: RowIndex = new Map();
  const unlinkedByName: RowIndex = new Map();
  for (const row of rows) {
    yield;
    if (row.reason) continue;
    const name = fold(row.fields.name);
    const link = row.fields.url && linkKey(row.fields.url);
    // Rows with two different links are two wishes, whatever their names.
    const isRepeated = link
      ? repeats(row, byLink.get(link)) || repeats(row, unlinkedByName.get(name))
      : repeats(row, byName.get(name));
    if (isRepeated) row.reason = REASONS.repeated;
    else {
      addTo(byName, name, row);
      addTo(link ? byLink : unlinkedByName, link || name, row);
    }
  }
}

/** A row is saved already if its link is, or, where it has none, its name. */
export function* untickSaved(rows: ReadRow[], saved: readonly Wish[]): Steps {
  if (saved.length === 0) return;
  const [links, names] = [new Set<string>(), new Set<string>()];
  for (const { url, name } of saved) {
    if (url !== null) links.add(linkKey(url));
    names.add(fold(name));
    yield;
  }
  for (const row of rows) {
    const { url, name } = row.fields;
    if (url === null ? names.has(fold(name)) : links.has(linkKey(url)))
      row.reason ??= REASONS.saved;
    yield;
  }
}

/** Whether a row is a wish, though perhaps one that the user has already. */
export const isWishRow = ({ reason }: ReadRow): boolean =>
  reason === undefined || reason === REASONS.saved || reason === REASONS.repeated;
