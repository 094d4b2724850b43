import { Tokenizer } from 'htmlparser2';
import {
  emptyOutline,
  nextElement,
  TEXT_JOINT,
  type PageOutline,
  type RawText,
  type Run,
} from './outline';
import { createTagKind, type TagKind } from './tagKinds';
import { createSkipFinder, type SkippedElement } from './skippedElements';

const CHARACTERS_PER_STEP = 8192;
// A skipped element counts as this many characters, so that thousands of them still take many
// steps.
const SKIP_COST = 40;
const MAX_ATTRIBUTE_OFFSETS = 64 * 4;
// Browsers limit nesting too. The limit also bounds every walk up to the root.
const MAX_DEPTH = 400;
// Real pages of 2 MB have a tenth of this.
const MAX_ELEMENTS = 150_000;
const ANNOTATIONS = new Set(['itemprop', 'itemtype', 'property', 'typeof']);

export interface PageParser {
  /** Grows with each step. */
  outline: PageOutline;
  /** Reads a little more, and says whether any of the page is left. */
  step: () => boolean;
}

function ignore(): void {}

/**
 * The one pass over the page. It uses htmlparser2's tokenizer and not its parser, which builds a
 * string for every name, value and text, and whose stack makes deep nesting quadratic.
 */
export function createPageParser(html: string): PageParser {
  const outline = emptyOutline(html);
  const { elements, runs, attributes, byTag } = outline;
  const kinds = new Map(
    Object.entries(byTag).map(([tag, list]) => [tag, createTagKind(tag, list)])
  );
  const svg = kindAt('svg');
  const openKinds: TagKind[] = [];
  let current = nextElement(outline, '', null, 0);
  let opening = current;
  let openingKind = svg;
  let raw: RawText | null = null;
  let invisibleDepth = 0;
  let spaced = true;
  let lastRun: Run | null = null;
  let valueSlot = -1;
  let position = 0;
  // The tokenizer is reset after a skipped element, and its offsets then start from here.
  let base = 0;
  let skipped: SkippedElement | null = null;
  const findSkipped = createSkipFinder(html);

  function kindAt(written: string): TagKind {
    let kind = kinds.get(written);
    if (kind === undefined) {
      const name = written.toLowerCase();
      kind = kinds.get(name) ?? createTagKind(name, undefined);
      kinds.set(name, kind).set(written, kind);
    }
    return kind;
  }

  function close(): TagKind | undefined {
    const kind = openKinds.pop();
    if (kind === undefined) return undefined;
    kind.open -= 1;
    if (kind.hasNoVisibleText) invisibleDepth -= 1;
    if (!kind.isInline) spaced = true;
    current.endElement = elements.length;
    current.endRun = runs.length;
    current = current.parent ?? current;
    raw = null;
    return kind;
  }

  function open(end: number): void {
    const kind = openingKind;
    opening.endAttribute = attributes.length;
    elements.push(opening);
    kind.list?.push(opening);
    if (!kind.isInline) spaced = true;
    if (kind.isVoid || (openKinds.length >= MAX_DEPTH && !kind.hasNoVisibleText)) {
      opening.endElement = elements.length;
      opening.endRun = runs.length;
      return;
    }
    current = opening;
    openKinds.push(kind);
    kind.open += 1;
    if (!kind.hasNoVisibleText) return;
    invisibleDepth += 1;
    if (svg.open === 0 && kind.name === 'title' && outline.titleText === null) {
      raw = outline.titleText = { start: base + end + 1, end: base + end + 1 };
    }
  }

  const tokenizer = new Tokenizer(
    { decodeEntities: false },
    {
      onopentagname(start, end) {
        const written = html.slice(base + start, base + end);
        openingKind = kindAt(written);
        while (openingKind.ends?.includes(current.tag)) close();
        if (openKinds.length > MAX_DEPTH) close();
        opening = nextElement(outline, openingKind.name, current, base + start);
        skipped = findSkipped(written, base + end);
        if (skipped !== null) tokenizer.pause();
      },
      onattribname(start, end) {
        valueSlot = -1;
        if (attributes.length - opening.firstAttribute >= MAX_ATTRIBUTE_OFFSETS) return;
        valueSlot = attributes.push(base + start, base + end, 0, 0) - 2;
        const length = end - start;
        if (
          (length === 8 || length === 6) &&
          ANNOTATIONS.has(html.slice(base + start, base + end).toLowerCase()) &&
          outline.annotated[outline.annotated.length - 1] !== opening
        ) {
          outline.annotated.push(opening);
        }
      },
      onattribdata(start, end) {
        if (valueSlot < 0) return;
        // A value that spans two steps arrives in pieces.
        if (attributes[valueSlot] === 0) attributes[valueSlot] = base + start;
        attributes[valueSlot + 1] = base + end;
      },
      onopentagend: open,
      onselfclosingtag(end) {
        open(end);
        if (svg.open > 0 && current === opening) close();
      },
      onclosetag(start, end) {
        const kind = kindAt(html.slice(base + start, base + end));
        if (kind.open > 0) while (close() !== kind);
      },
      ontext(from, to) {
        const start = base + from;
        const end = base + to;
        if (invisibleDepth > 0) {
          if (raw !== null) raw.end = end;
        } else if (lastRun !== null && lastRun.end === start) {
          lastRun.end = end;
          lastRun.text = null;
        } else if (html.charCodeAt(start) <= 32 && html.slice(start, end).trim() === '') {
          spaced = true;
        } else {
          lastRun = { start, end, parent: current, spaced, text: null };
          runs.push(lastRun);
          spaced = false;
        }
      },
      oncomment(start, end) {
        // React puts an empty comment between the parts of one text.
        const from = base + start - '<!--'.length;
        if (lastRun?.end === from && html.startsWith(TEXT_JOINT, from))
          lastRun.end = base + end + 1;
      },
      isInForeignContext: () => svg.open > 0,
      onattribend: ignore,
      onattribentity: ignore,
      oncdata: ignore,
      ondeclaration: ignore,
      onend: ignore,
      onprocessinginstruction: ignore,
      ontextentity: ignore,
    }
  );

  /** Records the element that is opening as empty, and goes on at its end tag. */
  function skip({ end, isMenu }: SkippedElement): void {
    // The tokenizer has already opened an element that has no attributes.
    if (elements.at(-1) !== opening) open(0);
    if (isMenu) outline.hasLargeMenu = true;
    tokenizer.reset();
    base = position = end;
    skipped = null;
  }

  return {
    outline,
    step() {
      for (let left = CHARACTERS_PER_STEP; left > 0 && position < html.length;) {
        const from = position;
        tokenizer.write(html.slice(from, (position += left)));
        if (skipped === null) break;
        left -= Math.max(opening.offset - from, 0) + SKIP_COST;
        skip(skipped);
      }
      return position < html.length && elements.length < MAX_ELEMENTS;
    },
  };
}
