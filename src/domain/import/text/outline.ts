// Cuts Markdown or plain text into its tables and its other lines.
import { shopHost } from '../../links/links';
import type { Steps } from '../../utils/steps';
import { checkLimit, LIST_LIMITS } from '../intake';
import { REASONS } from '../sheets/rows';
import type { ListRow } from '../types';
import { statusNamed } from '../values/marks';
import { LONGEST_LINE, readLine, type LineParts } from './line';
import { mentionsSum } from './wording';

export interface NoteLine extends LineParts {
  line: number;
  written: string;
  form: 'heading' | 'bullet' | 'plain';
  /** A line belongs to the nearest one above it with a lower depth. */
  depth: number;
  hasCheckbox: boolean;
  headsTable?: boolean;
  /** It has no name, and still is no detail of the wish above it. */
  closesList?: boolean;
  /** Counts the runs of lines between empty ones. */
  paragraph: number;
  children: NoteLine[];
}

export interface NoteOutline {
  lines: NoteLine[];
  /** The rows of each table, its header included. */
  grids: ListRow[][];
  /** Lines that say nothing to a reader of the page. */
  unread: ListRow[];
  hasBullets: boolean;
}

export const TABLE_RULE = /^(?=.*\|)(?=.*--)[\s|:+-]+$|^\s*\|(?:\s*:?-:?\s*\|)+\s*$/;
export const BULLET =
  /^(?:<li>|[-*+•◦▪‣·–—○●]\s+|[-•◦▪・](?=\p{L}|\[)|\(?\d{1,4}[.)](?:\s+|(?=\p{L}{2}))|(?=\[[ xX]?\]\s|[☐☑☒✅⬜]))/u;
const CHECKBOX = /^\[([ xX✓✔]?)\](?!\()\s*/;
const HEADING =
  /^(#{1,6})(?:\s+|(?=\p{Lu}))|^<h([1-6])\b[^>]*>|^<summary>|^[=-]{2,}(?=.*[=-]{2}$)/u;
export const STYLED = /^(\*\*|__|\[).*(\*\*|__|\])$/;
const UNDERLINE = /^(?:=+|-{2,})$/;
const SAYS_SOMETHING = /[\p{L}\p{N}\p{So}]/u;
const DEFINITION = /^ {0,3}\[([^\]\n]+)\]:[ \t]*(\S+).*$/gm;
const FRONT_MATTER = /^(---|\+\+\+)\s+[a-z][\w-]* ?[:=][^]{0,2000}?\n\1(?=\s|$)/;
const HIDDEN = /<!--[^]*?(?:-->|$)|<(style|script)\b[^]*?(?:<\/\1>|$)/gi;
const REFERENCE = /\[([^[\]\n]+)\](?:\[([^[\]\n]*)\])?(?!\()/g;
const FENCE_OR_JUMP = /^(```|~~~)|^[-*+\d. ]*\[[^\]]*\]\(#[^)]*\)$/;
const DEEPEST_HEADING = 6;
const DEEPEST_INDENT = 40;

/** Blanks what a reader of the page would not see, and writes out reference links. Lines keep their numbers. */
function visibleText(text: string): string {
  const blank = (hidden: string): string => hidden.replace(/[^\n]+/g, '');
  const targets = new Map<string, string>();
  const visible = text
    .replace(FRONT_MATTER, blank)
    .replace(HIDDEN, blank)
    .replace(DEFINITION, (_, label: string, target: string) => {
      targets.set(label.toLowerCase(), target);
      return '';
    });
  if (targets.size === 0) return visible;
  let size = visible.length;
  return visible.replace(REFERENCE, (whole, label: string, key?: string) => {
    const target = targets.get((key || label).toLowerCase());
    checkLimit('bytes', (size += target?.length ?? 0));
    return target ? `[${label}](${target})` : whole;
  });
}

function splitTableRow(row: string): string[] {
  return row
    .replace(/^\||\|$/g, '')
    .split(/(?<!\\)\|/)
    .map((cell) => cell.trim().replace(/\\\|/g, '|'));
}

/** A line's form and depth, and its text without the marks that give them. */
function readLineForm(
  text: string,
  indent: number,
  next: string
): [NoteLine['form'], number, string] {
  const heading = HEADING.exec(text);
  if (heading) {
    const words = text.slice(heading[0].length).replace(/\s#+$|[=-]{2,40}$|^\d{1,3}[.)]\s+/g, '');
    return ['heading', heading[1]?.length ?? Number(heading[2] ?? DEEPEST_HEADING), words];
  }
  // One space is a slip of the thumb, not a level.
  const depth = DEEPEST_HEADING + 1 + (indent < 2 ? 0 : 2 * Math.min(indent, DEEPEST_INDENT));
  const bullet = BULLET.exec(text);
  // One deeper, so that bullets belong to the plain line above them.
  if (bullet) return ['bullet', depth + 1, text.slice(bullet[0].length)];
  if (!UNDERLINE.test(next) || text.includes('://')) return ['plain', depth, text];
  return ['heading', next[0] === '=' ? 1 : 2, text];
}

/** A line of bare links holds a wish for each, unless they are one wish's offers in several shops. */
function splitAtLinks(whole: NoteLine): NoteLine[] {
  const { form, name, label, links, values, written, line } = whole;
  if (links.length < 2 || form !== 'plain' || label || values.price) return [whole];
  const areOffers = name !== '' && line > 1 && new Set(links.map(shopHost)).size > 1;
  if (areOffers || /\]\(|href=/.test(written)) return [whole];
  const notes = [name, ...whole.notes];
  return links.map((link) => ({ ...whole, name: '', links: [link], notes, children: [] }));
}

const headsPurchases = ({ form, name, written }: NoteLine): boolean =>
  (form === 'heading' || written !== name) && statusNamed(name) === 'purchased';

/** The first line of a text can be its title, but not if it is "Bought:" or "## Bought". */
export const mayBeTitle = (line: NoteLine, { lines }: NoteOutline): boolean =>
  line === lines[0] && !headsPurchases(line);

const isPageTitle = (heading: NoteLine, outline: NoteOutline): boolean =>
  heading.depth === 1 && mayBeTitle(heading, outline);

export function* parseOutline(text: string): Steps<NoteOutline> {
  const typed = text.split('\n', LIST_LIMITS.lines + 1);
  checkLimit('lines', typed.length);
  const shown = visibleText(text).split('\n');
  const outline: NoteOutline = { lines: [], grids: [], unread: [], hasBullets: false };
  let grid: ListRow[] | undefined;
  /** Those that the line stands under, the outermost first. */
  let headings: NoteLine[] = [];
  let sections: string[] = [];
  let paragraph = 0;

  for (const [at, raw] of shown.entries()) {
    yield;
    const [line, written] = [at + 1, typed[at]?.trim() ?? ''];
    const leaveUnread = (reason: string): void => {
      if (SAYS_SOMETHING.test(written)) outline.unread.push({ line, cells: [], written, reason });
    };
    if (raw.length > LONGEST_LINE) {
      leaveUnread(REASONS.long);
      continue;
    }
    const margin = /^[\s>]*/.exec(raw)?.[0] ?? '';
    const words = raw
      .slice(margin.length)
      .replace(/\u00a0/g, ' ')
      .trimEnd();
    const next = shown[at + 1]?.slice(0, LONGEST_LINE).trim() ?? '';
    const isFramed = words[0] === '|' && next[0] === '|';
    if (words.includes('|') && (grid || isFramed || TABLE_RULE.test(next))) {
      const heading = headings.at(-1);
      if (heading) heading.headsTable = true;
      if (!grid) outline.grids.push((grid = []));
      if (!TABLE_RULE.test(words)) grid.push({ line, cells: splitTableRow(words), sections });
      continue;
    }
    grid = undefined;
    if (!SAYS_SOMETHING.test(words) || FENCE_OR_JUMP.test(words)) {
      paragraph += 1;
      leaveUnread(REASONS.hidden);
      continue;
    }
    // A rule that closes a block of labelled lines, or stands above a sum, underlines no heading.
    const closesBlock =
      UNDERLINE.test(next) &&
      ((words.includes(': ') && Boolean(shown[at - 1]?.trim())) ||
        (/\d/.test(words) && mentionsSum(shown[at + 2] ?? '')));
    const [form, depth, rest] = readLineForm(
      words,
      margin.replace(/\t/g, '    ').length,
      closesBlock ? '' : next
    );
    const box = CHECKBOX.exec(rest);
    const parts = readLine(
      rest.slice(box?.[0].length ?? 0),
      form === 'heading' || STYLED.test(words)
    );
    parts.done ||= Boolean(box?.[1]?.trim());
    const hasCheckbox = box !== null;
    const read = Object.assign(parts, {
      line,
      written,
      form,
      depth,
      paragraph,
      hasCheckbox,
      children: [],
    });
    if (form === 'heading') {
      const outer = headings.filter((each) => each.depth < depth && !isPageTitle(each, outline));
      headings = [...outer, read];
      sections = headings.map(({ name }) => name);
    }
    outline.hasBullets ||= form === 'bullet';
    if (read.name || read.label || read.links[0] || read.values.price) {
      outline.lines.push(...splitAtLinks(read));
    } else leaveUnread(REASONS.nameless);
  }
  return outline;
}
