// The first guess at which lines are wishes, which head a group of them, and which are commentary.
import { shopHost } from '../../links/links';
import { groupBy } from '../../utils/groupBy';
import type { Steps } from '../../utils/steps';
import { matchWholeHeading } from '../values/headings';
import { hasLinkOrPrice, hasOwnLink, hasOwnPrice, isBareSum, isNameless } from './nesting';
import { mayBeTitle, STYLED, type NoteLine, type NoteOutline } from './outline';
import {
  isAboutTheList,
  isDetail,
  isRemark,
  isSentence,
  isSumLabel,
  isCommentary,
  isTitle,
} from './wording';

export type LineRole = 'wish' | 'title' | 'heading' | 'aside' | 'remark' | 'sum' | 'nameless';

/** A line is judged by this many of those under it. */
const SAMPLE = 50;
/** Titles of books are sentences too, but shorter ones. */
const WORDS_IN_LONG_SENTENCE = 10;
/** Up to three words, and no number. */
const GROUP_NAME = /^\p{L}[\p{L}'’-]*(?: [\p{L}&'’-]+){0,2} ?:?$/u;

const isBullet = ({ form }: NoteLine): boolean => form === 'bullet';
const isSum = (line: NoteLine): boolean =>
  !hasOwnLink(line) && isSumLabel(line.unsigned?.name ?? line.name);
const isInCapitals = ({ written }: NoteLine): boolean => /^[\p{Lu} &/]{4,}$/u.test(written);
const under = ({ children }: NoteLine): NoteLine[] => children.slice(0, SAMPLE);
const namedUnder = (line: NoteLine): NoteLine[] => under(line).filter(({ name }) => name);
const looksLikeWish = (line: NoteLine): boolean =>
  line.hasCheckbox || hasLinkOrPrice(line) || line.children.some(hasLinkOrPrice);

const bareLinksUnder = (line: NoteLine): string[] =>
  under(line).flatMap(({ name, written, links }) =>
    !name && /^[\W\d]*http/.test(written) ? links : []
  );

/** A price or a link stands under it, and the links are one wish's offers in several shops. */
function hasOwnDetails(line: NoteLine): boolean {
  const links = bareLinksUnder(line);
  return (
    under(line).some((child) => !child.name && hasLinkOrPrice(child) && !child.closesList) &&
    links.length <= (isBullet(line) ? new Set(links.map(shopHost)).size : 1) &&
    !namedUnder(line).some((child) => !isSentence(child.name) && looksLikeWish(child))
  );
}

const hasLabelledDetails = (line: NoteLine): boolean =>
  hasOwnDetails(line) &&
  line.children.some((child) => !child.name && (child.label || hasOwnPrice(child)));

/** "blue" or "Size M" under "Bike", a sentence, or the second line of a bullet. */
const describes = ({ name, form }: NoteLine, parent: NoteLine): boolean =>
  (form === 'plain' && isBullet(parent)) ||
  (/^\p{Ll}/u.test(name) && /^\p{Lu}/u.test(parent.name)) ||
  (isDetail(name) && !/^\S+ \p{Lu}\p{Ll}/u.test(name)) ||
  isRemark(name);

/** Whether the lines under a bullet or a plain line are wishes, with it as their heading. */
function isGroupHeading(line: NoteLine, amongWishes: boolean): boolean {
  const named = namedUnder(line);
  const own = named.filter((child) => !describes(child, line));
  if (hasLinkOrPrice(line) || hasLabelledDetails(line)) return false;
  if (hasOwnDetails(line) && (isBullet(line) || !own.some(isBullet))) return false;
  if (/:\W{0,9}$/.test(line.written) && !line.children.some(({ name }) => !name)) return true;
  if (bareLinksUnder(line).length > 1 && (isBullet(line) || line.line === 1)) return true;
  if (named.filter(looksLikeWish).length > 1 || own.some(looksLikeWish)) return true;
  // Bullets that are not indented are a list, whatever they say.
  const isListed = (child: NoteLine): boolean =>
    child.hasCheckbox || child.depth === line.depth + 1;
  const isPriced = (child: NoteLine): boolean => hasOwnPrice(child) && isSeparateWish(child, line);
  if (named.some(isListed) || named.some(isPriced)) return true;
  const namesGroup = !line.hasCheckbox && !/^an? |\d/i.test(line.name);
  return namesGroup && 2 * own.length > named.length && (own.length > 1 || !amongWishes);
}

/** Undefined for a heading that says too little by itself, and follows the others of its level. */
function guessHeadingRole(line: NoteLine): LineRole | undefined {
  const { name, headsTable, children } = line;
  const isNotes = /^notes?$/i.test(name) && children.some((child) => isSentence(child.name));
  const lists = children.some((child) => child.hasCheckbox || hasOwnPrice(child));
  if ((isNotes || isAboutTheList(name)) && !lists) return 'aside';
  if (headsTable || isTitle(name) || children.some(({ form }) => form === 'heading'))
    return 'heading';
  const named = namedUnder(line).filter((child) => !isSentence(child.name));
  const overWishes = named.some((child) => isBullet(child) && hasLinkOrPrice(child));
  if ((hasLinkOrPrice(line) && !overWishes) || hasLabelledDetails(line)) return 'wish';
  const onlyCommentary = children.every((child) => !isBullet(child) && isSentence(child.name));
  return onlyCommentary || (hasOwnDetails(line) && named.length <= 1) ? undefined : 'heading';
}

/**
 * "Kitchen" above "Toaster $30" and "Kettle $25" could be a wish with no price. It is a heading only
 * where there are several paragraphs of wishes, and all have that shape.
 */
function findParagraphHeadings(siblings: NoteLine[]): Set<NoteLine> {
  const plain = siblings.filter(({ form, name }) => form === 'plain' && name);
  const runs = [...groupBy(plain, (line) => line.paragraph).values()].filter((run) => run[1]);
  const isHeaded = ([head, ...rest]: NoteLine[]): boolean =>
    head !== undefined &&
    GROUP_NAME.test(head.written) &&
    !head.children[0] &&
    rest.every(hasOwnPrice);
  const areHeaded = runs.filter((run) => run[2]).length > 1 && runs.every(isHeaded);
  return new Set(areHeaded ? runs.map(([head]) => head as NoteLine) : []);
}

/** The roles of lines that stand side by side. */
export function* assignRoles(siblings: NoteLine[], outline: NoteOutline): Steps<LineRole[]> {
  const [first, second, third] = outline.lines;
  // A line by itself above a run of lines with prices or links.
  const standsApart =
    first?.paragraph !== second?.paragraph &&
    [second, third].every(
      (line) => line?.name && line.paragraph === second?.paragraph && hasLinkOrPrice(line)
    );
  const sample = siblings.slice(0, SAMPLE);
  const plain = sample.filter((line) => line.form === 'plain' && !line.children.some(isBullet));
  // Beside headings or tables, plain lines are commentary. Elsewhere they may be the list.
  const besideHeadings = siblings.some(({ form }) => form === 'heading');
  const plainIsCommentary =
    outline.grids[0] || (besideHeadings && (outline.hasBullets || !plain[1]));
  // A text that is mostly sentences cannot be all commentary.
  const sentences = plain.filter(({ name }) => siblings[0] === first && isSentence(name));
  const isWordy = !outline.hasBullets && 2 * sentences.length > Math.max(2, plain.length);
  const amongWishes = sample.some(
    (line) => line.name && (hasLinkOrPrice(line) || !namedUnder(line)[0])
  );

  // Capitals head groups only where the other lines are written otherwise.
  const capitals = plain.filter(isInCapitals);
  const capitalsHead =
    capitals.length > 1 &&
    capitals.every((line) => plain[plain.indexOf(line) - 1]?.paragraph !== line.paragraph);
  const paragraphHeadings = findParagraphHeadings(siblings);

  function guessRole(line: NoteLine, next?: NoteLine): LineRole | undefined {
    const { name, written } = line;
    if (isBareSum(line)) return 'sum';
    if (isNameless(line)) return 'nameless';
    if (isSum(line)) return 'sum';
    if (line.form === 'heading') return guessHeadingRole(line);
    if (isBullet(line)) return isGroupHeading(line, amongWishes) ? 'heading' : 'wish';
    if (isCommentary(name)) return 'remark';
    if (hasOwnPrice(line)) return 'wish';
    if (hasOwnLink(line))
      return isSentence(name) && written[0] !== '[' && !isWordy ? 'remark' : 'wish';
    if (mayBeTitle(line, outline) && (isTitle(name) || standsApart))
      return isRemark(name) ? 'remark' : 'title';
    if (paragraphHeadings.has(line)) return 'heading';
    // The header of one column, or of several that are lined up with spaces.
    if (
      mayBeTitle(line, outline) &&
      !line.children[0] &&
      matchWholeHeading(name) &&
      line.notes.every(matchWholeHeading)
    )
      return 'remark';
    if (hasOwnDetails(line) && !isGroupHeading(line, amongWishes)) return 'wish';
    const leastWords = outline.hasBullets || line === first ? undefined : WORDS_IN_LONG_SENTENCE;
    if (!isWordy && isSentence(name, leastWords)) return 'remark';
    const overPlain = next?.form === 'plain' && !STYLED.test(next.written) && !isRemark(next.name);
    const isStyled =
      STYLED.test(written) ||
      (capitalsHead && isInCapitals(line) && next?.paragraph === line.paragraph);
    if ((overPlain && isStyled) || isGroupHeading(line, amongWishes)) return 'heading';
    const introducesBullets =
      outline.hasBullets && (line === first || /[.!?]$|( \p{Ll}\S*){3}/u.test(name));
    return (plainIsCommentary || introducesBullets) && line.children.length === 0
      ? 'remark'
      : 'wish';
  }

  const roles: (LineRole | undefined)[] = [];
  let [all, singles, groups] = [0, 0, 0];
  for (const [at, line] of siblings.entries()) {
    yield;
    const role = guessRole(line, siblings[at + 1]);
    const isOnly =
      line.form === 'heading'
        ? siblings.length === 1 || isTitle(line.name)
        : role === 'heading' &&
          siblings.length === 1 &&
          first?.paragraph !== second?.paragraph &&
          !isBullet(line);
    roles.push(mayBeTitle(line, outline) && role !== 'wish' && isOnly ? 'title' : role);
    if (line.form !== 'heading' || role === 'aside') continue;
    all += 1;
    if (role && role !== 'wish') groups += 1;
    else if (role === 'wish' || line.children.some(looksLikeWish)) singles += 1;
  }
  const areWishes = singles > groups || (groups === 0 && all > 1 && !outline.hasBullets);
  return roles.map((role) => role ?? (areWishes ? 'wish' : 'heading'));
}

/** Whether a line under a wish is a wish of its own, such as an accessory with its own price. */
export function isSeparateWish(child: NoteLine, wish: NoteLine): boolean {
  if (child.label || isSum(child)) return false;
  const bothLink = hasOwnLink(child) && hasOwnLink(wish);
  if (child.name === '') return bothLink && wish.form === 'plain' && child.form === 'plain';
  if (hasOwnPrice(child)) {
    const isOnlyPrice =
      !hasOwnPrice(wish) && !wish.children.some((other) => other !== child && hasOwnPrice(other));
    return !isOnlyPrice || (isBullet(child) && !isRemark(child.name));
  }
  const isLinkedName = bothLink && child.written.includes('](');
  return isBullet(child) && wish.form !== 'heading' && (child.hasCheckbox || isLinkedName);
}
