// Turns the outline of a text into a table, in which every line is a row or part of one.
import type { Steps } from '../../utils/steps';
import { REASONS } from '../sheets/rows';
import type { Ask, ColumnField, ListRow, ListTable } from '../types';
import { hasLinkOrPrice, hasOwnPrice, nest } from './nesting';
import type { NoteLine, NoteOutline } from './outline';
import { assignRoles, isSeparateWish, type LineRole } from './roles';
import { isTitle } from './wording';

const FIELDS = `name url price priceComfort amountPaid quantity status priority brand size color
  category targetDate createdAt whyIWantIt notes`.split(/\s+/) as ColumnField[];
const INDENTED_ARE = { details: 'Details', wishes: 'Wishes', mixed: 'Some of each' };
const WORDS_IN_CATEGORY = 3;
const YEAR = /^(19|20)\d\d$/;
const WITH_CENTS = /[.,]\d\d$/;

type Indented = keyof typeof INDENTED_ARE;

/** What a line takes from those above it. `parent` opens the name of a variant, such as "Thin". */
type Inherited = Pick<ListRow, 'section' | 'reason'> & { parent?: string };
type Found = Inherited & { head: NoteLine; details: NoteLine[] };

const isIndented = (child: NoteLine, parent: NoteLine): boolean =>
  child.name !== '' && parent.form !== 'heading' && child.depth > parent.depth + 1;

/** "Lamp - 45" has a price where most lines end so, but "Dune - 1965" has a year. */
function numbersArePrices(heads: NoteLine[]): boolean {
  const numbers = heads.flatMap(({ unsigned }) => unsigned?.price ?? []);
  const areUsual = 2 * (numbers.length + heads.filter(hasOwnPrice).length) > heads.length;
  return numbers.length > 1 && areUsual && !numbers.every((number) => YEAR.test(number));
}

function toRow({ head, details, section, parent, reason }: Found, unsignedToo: boolean): ListRow {
  const all = [head, ...details];
  const { unsigned } = head;
  const isPriced =
    unsigned && !all.some(hasOwnPrice) && (unsignedToo || WITH_CENTS.test(unsigned.price));
  const own = isPriced ? unsigned : head;
  const [url, ...otherLinks] = new Set(all.flatMap(({ links }) => links));
  const name = own.name || (url ? '' : head.labelled);
  const values: NoteLine['values'] = { name: parent && name ? `${parent} – ${name}` : name, url };
  if (isPriced) values.price = unsigned.price;
  if (head.done) values.status = 'purchased';
  const notes = [...own.notes];
  for (const line of all) {
    if (line !== head) notes.push(line.name, ...line.notes);
    else if (name && !own.name) continue;
    for (const [field, value] of Object.entries(line.values) as [ColumnField, string][]) {
      if (values[field] || !FIELDS.includes(field)) notes.push(line.labelled ?? value);
      else values[field] = value;
    }
  }
  values.notes = [...notes, ...otherLinks].filter(Boolean).join('\n');
  const written = all.map((line) => line.written).join('\n');
  const cells = FIELDS.map((field) => values[field] ?? '');
  return { line: head.line, cells, written, section, reason, remark: head.doubt };
}

export function* noteToTable(outline: NoteOutline): Steps<ListTable> {
  const top = yield* nest(outline.lines);
  /** What became of the indented lines. */
  const taken = new Set<Indented>();

  function* rowsWith(indented: Indented): Steps<ListRow[]> {
    const found: Found[] = [];

    function* gather(wish: Found, children: NoteLine[], parent: NoteLine): Steps {
      for (const child of children) {
        yield;
        const isAsked = isIndented(child, parent);
        const isWish =
          isAsked && indented !== 'mixed'
            ? indented === 'wishes'
            : isSeparateWish(child, wish.head);
        if (isAsked) taken.add(isWish ? 'wishes' : 'details');
        const section = indented === 'wishes' ? wish.head.name : wish.section;
        if (isWish) yield* take(child, { section, reason: wish.reason });
        else {
          wish.details.push(child);
          yield* gather(wish, child.children, child);
        }
      }
    }

    function* take(head: NoteLine, inherited: Inherited): Steps {
      const wish = { ...inherited, head, details: [] };
      found.push(wish);
      yield* gather(wish, head.children, head);
    }

    function* visit(siblings: NoteLine[], inherited: Inherited): Steps {
      const roles = yield* assignRoles(siblings, outline);
      let own = inherited;
      for (const [at, line] of siblings.entries()) {
        yield;
        const { name, form, children } = line;
        const hasIndented = children.some((child) => isIndented(child, line));
        let role = roles[at] as LineRole;
        if (hasIndented && name && indented !== 'mixed')
          role = indented === 'details' || hasLinkOrPrice(line) ? 'wish' : 'heading';
        if (role === 'wish') {
          // "500" says nothing without the "Tokens" above it.
          const parent = own.parent ?? (/\p{L}/u.test(name) ? undefined : own.section);
          yield* take(line, { ...own, parent });
          continue;
        }
        found.push({ head: line, details: [], reason: REASONS[role] });
        if (hasIndented) taken.add('wishes');
        // What has a box to tick is a thing, and no category.
        const isThing = line.hasCheckbox && indented === 'mixed';
        const isCategory = hasIndented ? !isThing : name.split(' ').length <= WORDS_IN_CATEGORY;
        const below: Inherited = {
          section: role === 'heading' && isCategory && !isTitle(name) ? name : inherited.section,
          parent: isThing ? name : undefined,
          reason: role === 'aside' ? REASONS.aside : inherited.reason,
        };
        // A plain "Books:" heads the plain lines after it.
        if (role === 'heading' && form === 'plain' && children.length === 0) own = below;
        yield* visit(children, below);
      }
    }

    yield* visit(top, {});
    const unsignedToo = numbersArePrices(found.flatMap(({ head, reason }) => (reason ? [] : head)));
    const rows = [...outline.unread];
    for (const each of found) {
      rows.push(toRow(each, unsignedToo));
      yield;
    }
    return rows;
  }

  const rows = yield* rowsWith('mixed');
  const [guess] = taken.size > 1 ? ['mixed' as const] : taken;
  function* rowsAsAnswered(ask: Ask): Steps<ListRow[]> {
    const values = [...new Set([guess as Indented, 'details', 'wishes'] as const)];
    const answer = ask('indented', () => ({
      text: 'Are indented lines details of the line above, or wishes?',
      options: values.map((value) => ({ value, label: INDENTED_ARE[value] })),
    }));
    return answer === guess ? rows : yield* rowsWith(answer as Indented);
  }
  const columns = FIELDS.map((field) => ({ heading: '', field }));
  return { kind: 'note', columns, rows, rowsAsAnswered: guess && rowsAsAnswered };
}
