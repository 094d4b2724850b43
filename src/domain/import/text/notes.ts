// Turns the outline of a text into a table, in which every line is a row or part of one.
import { quoted } from '../../text/text';
import type { Steps } from '../../utils/steps';
import { REASONS } from '../sheets/rows';
import type { Ask, ColumnField, JoinedLine, ListRow, ListTable, ReadContext } from '../types';
import { statusNamed } from '../values/marks';
import type { UnsignedPrice } from './line';
import { hasLinkOrPrice, hasOwnPrice, isNameless, nest } from './nesting';
import type { NoteLine, NoteOutline } from './outline';
import { assignRoles, isSeparateWish, type LineRole } from './roles';
import { isTitle } from './wording';

const FIELDS = `name url price priceComfort amountPaid quantity status priority brand size color
  category targetDate decisionDate purchasedOn createdAt whyIWantIt notes`.split(
  /\s+/
) as ColumnField[];
const INDENTED_ARE = { details: 'Details', wishes: 'Wishes', mixed: 'Some of each' };
const NUMBERS_ARE = [
  { value: 'prices', label: 'Prices' },
  { value: 'names', label: 'Part of the name' },
];
const LINES_JUDGED = 500;
const WORDS_IN_CATEGORY = 3;
const YEAR = /^(19|20)\d\d$/;
const WITH_CENTS = /[.,]\d\d$/;

type ReadUnsigned = (line: NoteLine) => UnsignedPrice | undefined;
type Indented = keyof typeof INDENTED_ARE;

/** What a line takes from those above it. `parent` opens the name of a variant, such as "Thin". */
type Inherited = Pick<ListRow, 'sections' | 'reason'> & { parent?: string };
type Found = Inherited & { head: NoteLine; details: NoteLine[]; joinedLines?: JoinedLine[] };

const isIndented = (child: NoteLine, parent: NoteLine): boolean =>
  child.name !== '' && parent.form !== 'heading' && child.depth > parent.depth + 1;

const reasonIfNameless = (line: NoteLine): string | undefined =>
  isNameless(line) ? REASONS.nameless : undefined;

/** "Books (bought)" counts as two headings. A tick beside a heading may be only decoration. */
function withSection({ sections = [] }: Inherited, { name, doneMark }: NoteLine): string[] {
  return doneMark && statusNamed(doneMark) ? [...sections, doneMark, name] : [...sections, name];
}

const nearestGroup = ({ sections }: Inherited): string | undefined =>
  sections?.findLast((section) => !isTitle(section));

/** An empty line ends a block of several wishes under "Bought:", so that no purchase is invented. */
const lastParagraphUnder = ({ name, paragraph }: NoteLine, secondBelow?: NoteLine): number =>
  secondBelow?.paragraph === paragraph && statusNamed(name) === 'purchased' ? paragraph : Infinity;

/** "Lamp - 45" may have a price where most lines end so, but "Dune - 1965" has a year. */
function usualNumbers(heads: NoteLine[], read: ReadUnsigned): UnsignedPrice[] {
  const numbers = heads.flatMap((head) => read(head) ?? []);
  const areUsual = 2 * (numbers.length + heads.filter(hasOwnPrice).length) > heads.length;
  const areYears = numbers.every(({ price }) => YEAR.test(price));
  return numbers.length > 1 && areUsual && !areYears ? numbers : [];
}

const withCents: ReadUnsigned = ({ unsigned }) =>
  unsigned && WITH_CENTS.test(unsigned.price) ? unsigned : undefined;
const setApart: ReadUnsigned = ({ unsigned }) => unsigned;
const atEnd: ReadUnsigned = ({ unsigned, trailing }) => unsigned ?? trailing;

/** Which numbers with no sign are prices. Those that only end a name are not, until the user says so. */
function chooseUnsigned(heads: NoteLine[], ask?: Ask): ReadUnsigned {
  const read = usualNumbers(heads, setApart)[0] ? setApart : atEnd;
  const example = usualNumbers(heads, read).find(({ price }) => !WITH_CENTS.test(price));
  if (!example) return withCents;
  const options = read === setApart ? NUMBERS_ARE : [...NUMBERS_ARE].reverse();
  const answer = ask?.('numbers', () => ({
    text: `What are numbers like the ${example.price} after ${quoted(example.name)}?`,
    options,
  }));
  return (answer ?? options[0]?.value) === 'prices' ? read : withCents;
}

function toRow(found: Found, readUnsigned: ReadUnsigned): ListRow {
  const { head, details, sections, parent, reason, joinedLines } = found;
  const all = [head, ...details];
  const unsigned = readUnsigned(head);
  const isPriced = unsigned && !all.some(hasOwnPrice);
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
  const { doubt: remark, basis } = all.find(hasOwnPrice) ?? head;
  const { line, written: firstLine } = head;
  return { line, cells, written, firstLine, joinedLines, sections, reason, remark, basis };
}

export function* noteToTable(outline: NoteOutline): Steps<ListTable> {
  const top = yield* nest(outline.lines);
  /** What became of the indented lines. */
  const taken = new Set<Indented>();

  function* findWishes(indented: Indented, separated: string[] = []): Steps<Found[]> {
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
        const sections = indented === 'wishes' ? withSection(wish, wish.head) : wish.sections;
        const joined = { id: `${wish.head.written}\n${child.written}`, written: child.written };
        if (!isWish) (wish.joinedLines ??= []).push(joined);
        if (isWish || separated.includes(joined.id))
          yield* take(child, { sections, reason: wish.reason ?? reasonIfNameless(child) });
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
      let ownUntil = Infinity;
      for (const [at, line] of siblings.entries()) {
        yield;
        const { name, form, children } = line;
        if (line.paragraph > ownUntil) own = inherited;
        const hasIndented = children.some((child) => isIndented(child, line));
        let role = roles[at] as LineRole;
        if (hasIndented && name && indented !== 'mixed')
          role = indented === 'details' || hasLinkOrPrice(line) ? 'wish' : 'heading';
        if (role === 'wish') {
          // "500" says nothing without the "Tokens" above it.
          const parent = own.parent ?? (/\p{L}/u.test(name) ? undefined : nearestGroup(own));
          yield* take(line, { ...own, parent });
          continue;
        }
        found.push({ head: line, details: [], reason: REASONS[role] });
        if (hasIndented) taken.add('wishes');
        // A line with a checkbox names a product, not a category.
        const isThing = line.hasCheckbox && indented === 'mixed';
        const isCategory = hasIndented ? !isThing : name.split(' ').length <= WORDS_IN_CATEGORY;
        const below: Inherited = {
          sections:
            role === 'heading' && isCategory ? withSection(inherited, line) : inherited.sections,
          parent: isThing ? name : undefined,
          reason: role === 'aside' ? REASONS.aside : inherited.reason,
        };
        // A plain "Books:" heads the plain lines after it.
        if (role === 'heading' && form === 'plain' && children.length === 0)
          [own, ownUntil] = [below, lastParagraphUnder(line, siblings[at + 2])];
        yield* visit(children, below);
      }
    }

    yield* visit(top, {});
    return found;
  }

  function* toRows(found: Found[], readUnsigned: ReadUnsigned): Steps<ListRow[]> {
    const rows = [...outline.unread];
    for (const each of found) {
      rows.push(toRow(each, readUnsigned));
      yield;
    }
    return rows;
  }

  const guessed = yield* findWishes('mixed');
  const heads = guessed.slice(0, LINES_JUDGED).flatMap(({ head, reason }) => (reason ? [] : head));
  const guessedUnsigned = chooseUnsigned(heads);
  const rows = yield* toRows(guessed, guessedUnsigned);
  const [guess] = taken.size > 1 ? ['mixed' as const] : taken;
  function* rowsAsChosen({ ask, choices }: ReadContext): Steps<ListRow[]> {
    const values = [...new Set([guess as Indented, 'details', 'wishes'] as const)];
    const answer =
      guess &&
      ask('indented', () => ({
        text: 'Are indented lines details of the line above, or wishes?',
        options: values.map((value) => ({ value, label: INDENTED_ARE[value] })),
      }));
    const { separatedLines = [] } = choices;
    const readUnsigned = chooseUnsigned(heads, ask);
    if (answer === guess && separatedLines.length === 0 && readUnsigned === guessedUnsigned)
      return rows;
    const indented = answer === guess ? 'mixed' : (answer as Indented);
    return yield* toRows(yield* findWishes(indented, separatedLines), readUnsigned);
  }
  const columns = FIELDS.map((field) => ({ heading: '', field }));
  return { kind: 'note', columns, rows, rowsAsChosen };
}
