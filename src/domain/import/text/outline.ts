// Cuts Markdown or plain text into its tables and a tree of its other lines.
import { shopOf } from '../../links';
import type { Steps } from '../../steps';
import { MOST_ROWS, TOO_MANY_ROWS } from '../intake';
import { ImportRefusal, type Row, type Skipped } from '../types';
import { LONGEST_LINE, readLine, type Line } from './line';

export interface Entry extends Line {
  line: number;
  written: string;
  form: 'heading' | 'bullet' | 'plain';
  /** An entry belongs to the nearest one above it with a lower depth. */
  depth: number;
  hasCheckbox: boolean;
  headsTable: boolean;
  /** Counts the runs of lines between empty ones. */
  paragraph: number;
  children: Entry[];
}

export interface Outline {
  entries: Entry[];
  /** The rows of each table, its header included. */
  grids: Row[][];
}

export const TABLE_RULE = /^(?=.*\|)(?=.*--)[\s|:+-]+$|^\s*\|(?:\s*:?-:?\s*\|)+\s*$/;
export const BULLET =
  /^(?:<li>|[-*+•◦▪‣·–—○●]\s+|[-•◦▪・](?=\p{L}|\[)|\(?\d{1,4}[.)](?:\s+|(?=\p{L}{2}))|(?=\[[ xX]?\]\s|[☐☑☒✅⬜]))/u;
const CHECKBOX = /^\[([ xX✓✔]?)\](?!\()\s*/;
const HEADING =
  /^(#{1,6})(?:\s+|(?=\p{Lu}))|^<h([1-6])\b[^>]*>|^(?=<summary>)|^(?:={2,}|-{2,})\s*(?=\p{L}.*[=-]{2}$)/u;
const UNDERLINE = /^(?:=+|-{2,})$/;
const RULE = /^(?:[-*_=~#]\s*){3,}$/;
const DEFINITION = /^ {0,3}\[([^\]\n]+)\]:[ \t]*(\S+).*$/gm;
const FRONT_MATTER = /^(---|\+\+\+)\n(?:[\w-]+ ?[:=].*\n(?:[ \t-].*\n)*)+\1$/m;
const HIDDEN = /<!--[^]*?(?:-->|$)|<(style|script)\b[^]*?(?:<\/\1>|$)/gi;
const FENCE = /^(```|~~~)/;
const JUMP_LINK = /^\[[^\]]*\]\(#[^)]*\)$/;
const DEEPEST_HEADING = 6;
const DEEPEST_INDENT = 40;
const LINES_PER_WISH = 5;

/** Blanks what a reader of the page would not see, and writes out reference links. Lines keep their numbers. */
function visibleText(text: string): string {
  const blank = (hidden: string): string => hidden.replace(/[^\n]+/g, '');
  const targets = new Map<string, string>();
  const frontMatter = FRONT_MATTER.exec(text.slice(0, 2000));
  const body = frontMatter?.index === 0 ? text.replace(frontMatter[0], blank) : text;
  const visible = body
    .replace(HIDDEN, blank)
    .replace(DEFINITION, (_, label: string, target: string) => {
      targets.set(label.toLowerCase(), target);
      return '';
    });
  if (targets.size === 0) return visible;
  return visible.replace(
    /\[([^[\]\n]+)\](?:\[([^[\]\n]*)\])?(?!\()/g,
    (whole, label: string, key?: string) => {
      const target = targets.get((key || label).toLowerCase());
      return target ? `[${label}](${target})` : whole;
    }
  );
}

function cellsOf(row: string): string[] {
  return row
    .replace(/^\||\|$/g, '')
    .split(/(?<!\\)\|/)
    .map((cell) => cell.trim().replace(/\\\|/g, '|'));
}

/** A line's form and depth, and its text without the marks that give them. */
function formOf(
  written: string,
  indent: number,
  next: string
): Pick<Entry, 'form' | 'depth'> & { text: string } {
  const heading = HEADING.exec(written);
  if (heading) {
    const text = written
      .slice(heading[0].length)
      .replace(/\s*(?:\s#+|[=-]{2,})$|^\d{1,3}[.)]\s+/g, '');
    return {
      form: 'heading',
      depth: heading[1]?.length ?? Number(heading[2] ?? DEEPEST_HEADING),
      text,
    };
  }
  const depth = DEEPEST_HEADING + 1 + 2 * Math.min(indent, DEEPEST_INDENT);
  const bullet = BULLET.exec(written);
  // One deeper, so that bullets belong to the plain line above them.
  if (bullet) return { form: 'bullet', depth: depth + 1, text: written.slice(bullet[0].length) };
  if (!UNDERLINE.test(next) || written.includes('://'))
    return { form: 'plain', depth, text: written };
  return { form: 'heading', depth: next[0] === '=' ? 1 : 2, text: written };
}

function entryOf(written: string, indent: number, next: string): Omit<Entry, 'line' | 'paragraph'> {
  const { form, depth, text } = formOf(written, indent, next);
  const box = CHECKBOX.exec(text);
  const line = readLine(text.slice(box?.[0].length ?? 0));
  const done = line.done || Boolean(box?.[1]?.trim());
  return {
    ...line,
    written,
    form,
    depth,
    done,
    hasCheckbox: box !== null,
    headsTable: false,
    children: [],
  };
}

/** A line of bare links holds a wish for each, unless they are one wish's offers in several shops. */
function splitAtLinks(entry: Entry): Entry[] {
  const { form, name, label, links, values, written } = entry;
  if (links.length < 2 || form !== 'plain' || label || values.price || /\]\(|href=/.test(written))
    return [entry];
  const areOffers = name !== '' && entry.line > 1 && new Set(links.map(shopOf)).size > 1;
  if (areOffers) return [entry];
  return links.map((link) => ({
    ...entry,
    name: '',
    written: link,
    links: [link],
    values: {},
    notes: [],
    children: [],
  }));
}

export function* outlineOf(text: string, skipped: Skipped[]): Steps<Outline> {
  const lines = visibleText(text).split('\n');
  if (lines.length > LINES_PER_WISH * MOST_ROWS) throw new ImportRefusal(TOO_MANY_ROWS);
  const outline: Outline = { entries: [], grids: [] };
  let grid: Row[] | undefined;
  let heading: Entry | undefined;
  let paragraph = 0;

  for (const [at, raw] of lines.entries()) {
    yield;
    const line = at + 1;
    if (raw.length > LONGEST_LINE) {
      skipped.push({ line, text: raw, reason: 'Longer than 12,000 characters' });
      continue;
    }
    const written = raw
      .replace(/^[\s>]*/, '')
      .replace(/\u00a0/g, ' ')
      .trimEnd();
    const next = lines[at + 1]?.slice(0, LONGEST_LINE).trim() ?? '';
    if (
      written.includes('|') &&
      (grid || TABLE_RULE.test(next) || (written[0] === '|' && next[0] === '|'))
    ) {
      if (heading) heading.headsTable = true;
      if (!grid) outline.grids.push((grid = []));
      if (!TABLE_RULE.test(written))
        grid.push({ line, cells: cellsOf(written), section: heading?.name });
      continue;
    }
    if (grid && /^\+[-+=]+$/.test(written)) continue;
    grid = undefined;
    if (written === '' || RULE.test(written) || UNDERLINE.test(written) || FENCE.test(written)) {
      paragraph += 1;
      continue;
    }
    if (JUMP_LINK.test(written.replace(BULLET, ''))) continue;
    const indent = (/^[\s>]*/.exec(raw)?.[0] ?? '').replace(/\t/g, '    ').length;
    // One space is a slip of the thumb, not a level.
    const entry = { ...entryOf(written, indent < 2 ? 0 : indent, next), line, paragraph };
    if (entry.form === 'heading') heading = entry;
    const saysSomething = entry.name || entry.label || entry.links[0] || entry.values.price;
    if (saysSomething) outline.entries.push(...splitAtLinks(entry));
  }
  return outline;
}
