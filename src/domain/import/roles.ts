// Which lines of a text are wishes, which head a group of them, and which only talk.
import { shopOf } from '../links';
import { fold } from '../text';
import { wholeMeaningOf } from './headings';
import { hasGoods } from './nesting';
import type { Entry } from './outline';

/** `unsure` is a heading that says too little by itself, and follows the others of its level. */
export type Role = 'wish' | 'group' | 'prose' | 'unsure';

const TITLE =
  /wish ?-?list|wishes|want ?list|wants$|(shopping|gift|birthday|christmas|xmas) (list|ideas)|(things|stuff) (i|to|we)\b|^to buy$|wunsch(liste|zettel)|wunsche|liste? de (souhaits|cadeaux|noel|dese[oj]os)|liste d'envies|lista dei desideri|verlanglijst|onske(lista|liste|seddel)|вишлист|список (желании|покупок)|[ほ欲]しい(もの|物)|愿望|心愿/;
const TALK =
  /^(?:(?:this is|these are|here (?:is|are)|here's|below|please|feel free|if you|thanks?|thank you|last (?:updated?|edited|modified)|updated|in no particular|inspired by|see also|p\.?s\b|hi|hello|hey|dear)[\s,:!.]|(?:grand |sub)?(?:total|sum|summe|gesamt|итого)$)/;
const ASIDE =
  /^(?:(?:table of )?contents|toc|license|licence|contributing|about(?: me)?|legend|key|notes?|faq|credits|references|intro(?:duction)?|disclaimer|(?:my )?sizes|(?:shipping )?address|how .*)$/;
const WORDS_IN_A_SENTENCE = 6;
const WORDS_IN_A_LONG_SENTENCE = 10;
const MOST_SHOPS_FOR_ONE_WISH = 4;

export const isTitle = (text: string): boolean => TITLE.test(fold(text));

/** A section about the list, such as its licence. */
export const isAside = ({ form, name }: Entry): boolean =>
  form === 'heading' && ASIDE.test(fold(name).replace(/^[^a-z]+|[^a-z]+$/g, ''));

function isSentence({ name }: Entry, leastWords = WORDS_IN_A_SENTENCE): boolean {
  return name.split(' ').length >= leastWords && /[.!?…]$|[a-z]{3}[.!?] [A-Z]/.test(name);
}

const isTalk = ({ name }: Entry): boolean => TALK.test(fold(name));

const isDetail = ({ name, label }: Entry): boolean => name === '' || label === 'name';

/** What an entry's children say about it: details make it a wish, and wishes a group. */
function roleByChildren(entry: Entry): Role {
  const { children, form } = entry;
  if (children.some((child) => child.form === 'heading')) return 'group';
  const details = children.filter(isDetail);
  const named = children.filter((child) => !isDetail(child) && !isSentence(child));
  const labels = details.flatMap(({ label }) =>
    label && label !== 'url' && label !== 'extra' ? [label] : []
  );
  const bareLinks = details.flatMap(({ label, links, written }) =>
    !label && /^\W*http/.test(written) ? links : []
  );
  const goodsBelow = [...children, ...children.flatMap((child) => child.children)].filter(hasGoods);

  if (
    labels.length > new Set(labels).size ||
    details.some(({ label, children }) => label === 'name' && children.length > 0)
  )
    return 'group';
  if (labels.length > 0 && details.some(hasGoods)) return 'wish';
  if (named.length === 0) {
    const shops = new Set(bareLinks.map(shopOf));
    const areOffers =
      form === 'bullet' && shops.size === bareLinks.length && shops.size <= MOST_SHOPS_FOR_ONE_WISH;
    if (bareLinks.length > 1 && !areOffers) return 'group';
    return form === 'heading' && goodsBelow.length === 0 ? 'unsure' : 'wish';
  }
  if (named.some(({ hasCheckbox }) => hasCheckbox)) return 'group';
  if (form === 'heading') {
    const describeOne =
      named.every((child) => child.form === 'plain' && !hasGoods(child)) &&
      goodsBelow.every(isDetail) &&
      goodsBelow.filter(({ links }) => links.length > 0).length <= 1;
    return describeOne || (!named.some(hasGoods) && details.some(hasGoods)) ? 'unsure' : 'group';
  }
  if (named.some(hasGoods) || entry.written.endsWith(':')) return 'group';
  const areRemarks =
    named.every(({ name }) => /^\p{Ll}/u.test(name)) && /^\p{Lu}/u.test(entry.name);
  const isDescribed =
    details.some(hasGoods) || (form === 'bullet' && named.every((child) => child.form === 'plain'));
  return isDescribed || (form === 'bullet' && (entry.hasCheckbox || areRemarks)) ? 'wish' : 'group';
}

export interface Setting {
  /** Most wishes of the text are bullets or table rows, so a plain line is likely to be talk. */
  structured: boolean;
  /** Most plain lines are sentences, and so cannot all be talk. */
  wordy: boolean;
  /** The line of its title, or of whatever opens it. */
  firstLine: number;
}

export function settingOf(entries: Entry[], tableRows: number): Setting {
  const plain = entries.filter(({ form, name }) => form === 'plain' && name !== '');
  const sentences = plain.filter((entry) => isSentence(entry)).length;
  const listed =
    tableRows +
    entries.filter(({ form, name, links }) => form === 'bullet' && (name || links[0])).length;
  const structured = listed > 0 && 2 * listed >= plain.length - sentences;
  return {
    structured,
    wordy:
      !structured &&
      plain.length > 2 &&
      sentences > plain.length / 2 &&
      !entries.some(({ form }) => form === 'heading'),
    firstLine: entries[0]?.line ?? 0,
  };
}

function roleOfPlain(entry: Entry, { structured, wordy, firstLine }: Setting): Role {
  const { name, notes, written, children, values } = entry;
  const isFirst = entry.line === firstLine;
  if (isTalk(entry)) return 'prose';
  if (hasGoods(entry)) {
    const chats = isSentence(entry) && !written.startsWith('[') && values.price === undefined;
    return chats && !wordy ? 'prose' : 'wish';
  }
  if (isFirst && (isTitle(name) || [name, ...notes].every((piece) => wholeMeaningOf(piece))))
    return 'prose';
  if (children.length > 0 && roleByChildren(entry) === 'wish') return 'wish';
  if (isSentence(entry, structured || isFirst ? undefined : WORDS_IN_A_LONG_SENTENCE) && !wordy)
    return 'prose';
  if (
    children.some(({ form }) => form === 'bullet') ||
    /:\W*$|^(\*\*|__|\[).*(\*\*|__|\])$/.test(written)
  )
    return 'group';
  if (children.length > 0)
    return isFirst || children.some((child) => child.name) ? 'group' : 'wish';
  return structured ? 'prose' : 'wish';
}

function ownRole(entry: Entry, setting: Setting): Role {
  const { form, children } = entry;
  if (form === 'plain') return roleOfPlain(entry, setting);
  if (form === 'bullet') {
    if (hasGoods(entry)) return 'wish';
    return children.length > 0
      ? roleByChildren(entry)
      : entry.written.endsWith(':')
        ? 'group'
        : 'wish';
  }
  if (isTitle(entry.name) || children.some((child) => child.form === 'heading')) return 'group';
  const role = roleByChildren(entry);
  return hasGoods(entry) &&
    !children.some((child) => child.form === 'bullet' && child.name && hasGoods(child))
    ? 'wish'
    : role;
}

/** The roles of entries that stand side by side. Headings of one level are mostly of one role. */
export function rolesOf(siblings: Entry[], setting: Setting): Role[] {
  const roles = siblings.map((entry) => ownRole(entry, setting));
  const headings = siblings.flatMap((entry, at) =>
    entry.form === 'heading' && !isAside(entry) ? [{ entry, role: roles[at] }] : []
  );
  const count = (role: Role): number => headings.filter((each) => each.role === role).length;
  const [wishes, groups] = [count('wish'), count('group')];
  // With nothing else to go by, headings that each have a few lines and one link under them are wishes.
  const linked = headings.filter(
    ({ entry, role }) =>
      role === 'unsure' &&
      [...entry.children, ...entry.children.flatMap(({ children }) => children)].some(hasGoods)
  ).length;
  const onlyDescribed =
    !setting.structured &&
    headings.length > 1 &&
    headings.every(({ entry }) => entry.children.every((child) => isSentence(child)));
  const mostlyWishes =
    wishes + (linked > 1 ? linked : 0) > groups || (groups === 0 && onlyDescribed);
  return roles.map((role, at) => {
    const entry = siblings[at] as Entry;
    if (entry.form !== 'heading' || role === 'group' || hasGoods(entry)) return role;
    const hasDetails = entry.children.some(({ label, values }) => label || values.price);
    return mostlyWishes || (role === 'wish' && hasDetails) ? 'wish' : 'group';
  });
}
