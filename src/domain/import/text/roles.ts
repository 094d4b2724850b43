// Which lines of a text are wishes, which head a group of them, and which only talk.
import { shopOf } from '../../links';
import type { Steps } from '../../steps';
import { wholeMeaningOf } from '../values/headings';
import { hasGoods } from './nesting';
import type { Entry } from './outline';
import { isAside, isSentence, isTalk, isTitle } from './wording';

/** `unsure` is a heading that says too little by itself, and follows the others of its level. */
export type Role = 'wish' | 'group' | 'prose' | 'unsure';

/** What the text as a whole is like. */
export interface Setting {
  /** Most wishes are bullets or table rows, so a plain line is likely to be talk. */
  structured: boolean;
  /** Most plain lines are sentences, and so cannot all be talk. */
  wordy: boolean;
  /** The line of its title, or of whatever opens it. */
  firstLine: number;
}

interface Facts extends Entry, Setting {
  isFirst: boolean;
  /** Children such as a bare link or "Price: 40". */
  details: Entry[];
  /** Children that could be wishes. */
  named: Entry[];
  bareLinks: string[];
}

/** The first rule that holds gives the role. */
type Rules = [Role, holds: (facts: Facts) => boolean][];

const MOST_SHOPS_FOR_ONE_WISH = 4;
/** Titles of books are sentences too, but shorter ones. */
const WORDS_IN_LONG_SENTENCE = 10;
const LIKE_A_HEADING = /:\W*$|^(\*\*|__|\[).*(\*\*|__|\])$/;

const isBullet = ({ form }: Entry): boolean => form === 'bullet';
const hasPrice = ({ values }: Entry): boolean => values.price !== undefined;
const goodsBelow = ({ children }: Entry): Entry[] =>
  children.flatMap((child) => [child, ...child.children]).filter(hasGoods);

/** Details alone, each field once and the links one wish's offers in a few shops. */
function describesOneWish({ details, named, bareLinks, form }: Facts): boolean {
  const labels = details.flatMap(({ label }) =>
    label && label !== 'url' && label !== 'extra' ? [label] : []
  );
  const areOffers =
    form === 'bullet' &&
    bareLinks.length <= Math.min(MOST_SHOPS_FOR_ONE_WISH, new Set(bareLinks.map(shopOf)).size);
  return (
    details.some(hasGoods) &&
    labels.length === new Set(labels).size &&
    (bareLinks.length <= 1 || areOffers) &&
    !named.some((child) => hasGoods(child) || child.hasCheckbox || child.children.length > 0)
  );
}

const isLabelled = ({ details }: Facts): boolean =>
  details.some((child) => hasPrice(child) || child.label !== undefined);

const HEADING_RULES: Rules = [
  ['group', ({ name, headsTable }) => headsTable || isTitle(name)],
  ['group', ({ children }) => children.some(({ form }) => form === 'heading')],
  [
    'wish',
    (facts) => hasGoods(facts) && !facts.named.some((child) => isBullet(child) && hasGoods(child)),
  ],
  ['wish', (facts) => describesOneWish(facts) && isLabelled(facts)],
  ['unsure', (facts) => describesOneWish(facts) && facts.named.length <= 1],
  // Nothing under it but sentences, and the links in them.
  [
    'unsure',
    ({ named, details, children }) =>
      named.length + details.length === 0 && !children.some(isBullet),
  ],
  ['group', () => true],
];

const BULLET_RULES: Rules = [
  ['wish', hasGoods],
  ['wish', describesOneWish],
  [
    'group',
    ({ named, bareLinks }) =>
      bareLinks.length > 1 || named.some((child) => hasGoods(child) || child.hasCheckbox),
  ],
  ['group', ({ written, details }) => written.endsWith(':') && details.length === 0],
  ['wish', ({ named, hasCheckbox }) => hasCheckbox || !named.some(isBullet)],
  // "Bike", and under it "blue" and "large frame".
  [
    'wish',
    ({ name, named }) =>
      /^\p{Lu}/u.test(name) && named.every((child) => /^\p{Ll}/u.test(child.name)),
  ],
  ['group', () => true],
];

const PLAIN_RULES: Rules = [
  ['prose', ({ name }) => isTalk(name)],
  ['wish', hasPrice],
  [
    'prose',
    ({ name, links, written, wordy }) =>
      links.length > 0 && isSentence(name) && !written.startsWith('[') && !wordy,
  ],
  ['wish', hasGoods],
  ['prose', ({ isFirst, name }) => isFirst && isTitle(name)],
  // The header of columns that are lined up with spaces.
  ['prose', ({ isFirst, name, notes }) => isFirst && [name, ...notes].every(wholeMeaningOf)],
  [
    'wish',
    (facts) => describesOneWish(facts) && (isLabelled(facts) || !facts.named.some(isBullet)),
  ],
  [
    'prose',
    ({ name, wordy, structured, isFirst }) =>
      !wordy && isSentence(name, structured || isFirst ? undefined : WORDS_IN_LONG_SENTENCE),
  ],
  ['group', ({ children, written }) => children.some(isBullet) || LIKE_A_HEADING.test(written)],
  ['group', ({ isFirst, bareLinks }) => isFirst && bareLinks.length > 1],
  ['prose', ({ structured, children }) => structured && children.length === 0],
  ['wish', () => true],
];

const RULES = { heading: HEADING_RULES, bullet: BULLET_RULES, plain: PLAIN_RULES };

function ownRole(entry: Entry, setting: Setting): Role {
  const details = entry.children.filter(({ name }) => name === '');
  const facts: Facts = {
    ...entry,
    ...setting,
    isFirst: entry.line === setting.firstLine,
    details,
    named: entry.children.filter(({ name }) => name !== '' && !isSentence(name)),
    bareLinks: details.flatMap(({ label, links, written }) =>
      !label && /^\W*http/.test(written) ? links : []
    ),
  };
  return RULES[entry.form].find(([, holds]) => holds(facts))?.[0] ?? 'wish';
}

export function settingOf(entries: Entry[], tableRows: number): Setting {
  const plain = entries.filter(({ form, name }) => form === 'plain' && name !== '');
  const sentences = plain.filter(({ name }) => isSentence(name)).length;
  const listed =
    tableRows + entries.filter((entry) => isBullet(entry) && (entry.name || entry.links[0])).length;
  const structured = listed > 0 && 2 * listed >= plain.length - sentences;
  const hasHeadings = entries.some(({ form }) => form === 'heading');
  return {
    structured,
    wordy: !structured && !hasHeadings && plain.length > 2 && sentences > plain.length / 2,
    firstLine: entries[0]?.line ?? 0,
  };
}

/** The roles of entries that stand side by side. Headings of one level are mostly of one role. */
export function* rolesOf(siblings: Entry[], setting: Setting): Steps<Role[]> {
  const roles: Role[] = [];
  const headings = { all: 0, groups: 0, withGoods: 0 };
  for (const entry of siblings) {
    const role = ownRole(entry, setting);
    roles.push(role);
    if (entry.form === 'heading' && !isAside(entry.name)) {
      headings.all += 1;
      if (role === 'group') headings.groups += 1;
      else if (role === 'wish' || goodsBelow(entry).length > 0) headings.withGoods += 1;
    }
    yield;
  }
  const { all, groups, withGoods } = headings;
  const areWishes = withGoods > groups || (all > 1 && groups === 0 && !setting.structured);
  return roles.map((role) => (role !== 'unsure' ? role : areWishes ? 'wish' : 'group'));
}
