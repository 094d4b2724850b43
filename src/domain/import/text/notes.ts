// Turns the outline of a text into a table with one row for each wish.
import type { Steps } from '../../steps';
import type { Field, Skipped, Table } from '../types';
import { hasGoods, nest } from './nesting';
import type { Entry, Outline } from './outline';
import { rolesOf, settingOf } from './roles';
import { isAside, isTitle } from './wording';

const FIELDS: Field[] = [
  'name',
  'url',
  'price',
  'priceComfort',
  'status',
  'priority',
  'brand',
  'size',
  'color',
  'category',
  'targetDate',
  'createdAt',
  'whyIWantIt',
  'notes',
];
/** Labels that never open a wish of their own. */
const TELLING_LABELS: Field[] = [
  'url',
  'price',
  'notes',
  'whyIWantIt',
  'size',
  'color',
  'priority',
  'priceComfort',
  'status',
  'skip',
  'createdAt',
];
const WORDS_IN_CATEGORY = 3;
const YEAR = /^(19|20)\d\d$/;
const WITH_CENTS = /[.,]\d\d$/;

interface Found {
  entry: Entry;
  section?: string;
}

/** Moves what a line below a wish says into that wish. */
function absorb(wish: Entry, detail: Entry): void {
  wish.links.push(...detail.links);
  wish.notes.push(...(detail.name ? [detail.name] : []), ...detail.notes);
  wish.values = { ...detail.values, ...wish.values };
}

/** Whether a line under a wish is a wish of its own, such as an accessory with its own link. */
function standsAlone(child: Entry, parent: Entry): boolean {
  if (child.name === '') {
    return (
      parent.form === 'plain' &&
      child.form === 'plain' &&
      !child.label &&
      child.links.length > 0 &&
      parent.links.length > 0
    );
  }
  if (child.form !== 'bullet' || child.label || parent.form === 'heading') return false;
  return (
    child.hasCheckbox ||
    (child.links.length > 0 && child.written.includes('](') && parent.links.length > 0)
  );
}

/** Among bullets that are wishes, "Console: PS5" is one too. */
function restoreLabel(entry: Entry): void {
  const { form, name, label, labelled } = entry;
  if (form !== 'bullet' || name !== '' || !label || TELLING_LABELS.includes(label)) return;
  Object.assign(entry, { name: labelled, notes: [], values: {} });
}

/** A price or a labelled value that follows a wish, or the link that it still lacks. */
function tellsOf({ name, label, links }: Entry, wish: Entry): boolean {
  return name === '' && (links.length === 0 || (label !== undefined && wish.links.length === 0));
}

function isAboutTheList({ form, name, children }: Entry): boolean {
  const holdsWishes = (child: Entry): boolean =>
    child.form === 'heading' || child.hasCheckbox || child.values.price !== undefined;
  return form === 'heading' && isAside(name) && !children.some(holdsWishes);
}

const namesCategory = (heading: string): boolean =>
  heading.split(' ').length <= WORDS_IN_CATEGORY && !isTitle(heading);

/** "Lamp - 45" has a price where most lines end so, but "Dune - 1965" has a year. */
function takeUnsignedPrices(wishes: Entry[]): void {
  const closing = wishes.flatMap(({ unsigned }) => (unsigned ? [unsigned.price] : []));
  const priced = wishes.filter(({ values }) => values.price).length;
  const areUsual =
    closing.length > 1 &&
    closing.length + priced > wishes.length / 2 &&
    !closing.every((number) => YEAR.test(number));
  for (const wish of wishes) {
    const { unsigned } = wish;
    if (!unsigned || wish.values.price || !(areUsual || WITH_CENTS.test(unsigned.price))) continue;
    const rest = wish.name === unsigned.name ? [] : unsigned.notes;
    wish.name = unsigned.name;
    wish.values.price = unsigned.price;
    wish.notes = [...new Set([...rest, ...wish.notes])].filter((note) => note !== unsigned.price);
  }
}

function cellsOf({ name, links, values, notes, done }: Entry): string[] {
  const [url, ...otherLinks] = new Set(links);
  const own: typeof values = {
    ...values,
    name,
    url,
    status: done ? 'purchased' : values.status,
    notes: [...notes, ...otherLinks].join('\n'),
  };
  return FIELDS.map((field) => own[field] ?? '');
}

export function* tableOfLines({ entries, grids }: Outline, skipped: Skipped[]): Steps<Table> {
  const setting = settingOf(entries, grids.flat().length);
  const found: Found[] = [];
  const skip = ({ line, written }: Entry, reason: string): void =>
    void skipped.push({ line, text: written, reason });

  function* gather(wish: Entry, children: Entry[], section?: string): Steps {
    for (const child of children) {
      if (standsAlone(child, wish)) yield* take(child, section);
      else {
        absorb(wish, child);
        yield* gather(wish, child.children, section);
      }
    }
  }

  function* take(entry: Entry, section?: string): Steps {
    found.push({ entry, section });
    yield* gather(entry, entry.children, section);
  }

  function* visit(siblings: Entry[], section?: string): Steps {
    const roles = yield* rolesOf(siblings, setting);
    let heading = section;
    let previous: Entry | undefined;
    for (const [at, entry] of siblings.entries()) {
      yield;
      const role = roles[at];
      if (previous?.label !== 'name') restoreLabel(entry);
      const isSoleTitle = entry.line === setting.firstLine && siblings.length === 1;
      if (!isSoleTitle && isAboutTheList(entry)) skip(entry, 'A section about the list');
      else if (previous && tellsOf(entry, previous)) {
        yield* gather(previous, [entry], heading);
      } else if (entry.name === '' && entry.links.length === 0) {
        if (entry.children.length === 0) skip(entry, 'No name or link');
        yield* visit(entry.children, heading);
      } else if (role === 'wish') {
        previous = entry;
        yield* take(entry, heading);
      } else {
        previous = undefined;
        if (role === 'prose' || hasGoods(entry)) skip(entry, 'Reads as a title or a remark');
        const isCategory = role === 'group' && !isSoleTitle && namesCategory(entry.name);
        const own = isCategory ? entry.name : section;
        // A plain "Books:" heads the plain lines after it.
        if (role === 'group' && entry.form === 'plain' && entry.children.length === 0)
          heading = own;
        yield* visit(entry.children, own);
      }
    }
  }

  yield* visit(nest(entries));
  takeUnsignedPrices(found.map(({ entry }) => entry));
  const rows = [];
  for (const { entry, section } of found) {
    rows.push({ line: entry.line, cells: cellsOf(entry), section });
    yield;
  }
  return { kind: 'lines', columns: FIELDS.map((field) => ({ heading: '', field })), rows };
}
