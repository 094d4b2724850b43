import { Tokenizer } from 'htmlparser2';
import {
  OPEN,
  TEXT_JOINT,
  type Element,
  type PageOutline,
  type RawText,
  type Run,
} from './outline';
import { tagKindOf, type TagKind } from './tags';

const CHARACTERS_PER_STEP = 8192;
const MOST_ATTRIBUTE_OFFSETS = 64 * 4;
// Browsers also stop nesting at some depth, and it bounds every walk towards the root.
const DEEPEST = 400;
// Real pages of 2 MB have a tenth of this.
const MOST_ELEMENTS = 150_000;
const ANNOTATIONS = new Set(['itemprop', 'itemtype', 'property', 'typeof']);

interface PageParser {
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
export function pageParser(html: string): PageParser {
  const elements: Element[] = [];
  const runs: Run[] = [];
  const attributes: number[] = [];
  const byTag = { html: [], base: [], meta: [], link: [], img: [], input: [], h1: [], h2: [] };
  const outline: PageOutline = {
    html,
    elements,
    runs,
    attributes,
    titleText: null,
    annotated: [],
    byTag,
  };

  const kinds = new Map(Object.entries(byTag).map(([tag, list]) => [tag, tagKindOf(tag, list)]));
  const svg = kindAt('svg');
  const openKinds: TagKind[] = [];
  let current = create('', null, 0);
  let opening = current;
  let openingKind = svg;
  let raw: RawText | null = null;
  let silenced = 0;
  let spaced = true;
  let lastRun: Run | null = null;
  let valueSlot = -1;
  let position = 0;

  function kindAt(written: string): TagKind {
    let kind = kinds.get(written);
    if (kind === undefined) {
      const name = written.toLowerCase();
      kind = kinds.get(name) ?? tagKindOf(name, undefined);
      kinds.set(name, kind).set(written, kind);
    }
    return kind;
  }

  function create(tag: string, parent: Element | null, offset: number): Element {
    return {
      tag,
      parent,
      index: elements.length,
      endElement: OPEN,
      offset,
      firstAttribute: attributes.length,
      endAttribute: attributes.length,
      firstRun: runs.length,
      endRun: OPEN,
      hints: null,
    };
  }

  function close(): TagKind | undefined {
    const kind = openKinds.pop();
    if (kind === undefined) return undefined;
    kind.open -= 1;
    if (kind.isSilent) silenced -= 1;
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
    if (kind.isVoid || (openKinds.length >= DEEPEST && !kind.isSilent)) {
      opening.endElement = elements.length;
      opening.endRun = runs.length;
      return;
    }
    current = opening;
    openKinds.push(kind);
    kind.open += 1;
    if (!kind.isSilent) return;
    silenced += 1;
    if (svg.open === 0 && kind.name === 'title' && outline.titleText === null) {
      raw = outline.titleText = { start: end + 1, end: end + 1 };
    }
  }

  const tokenizer = new Tokenizer(
    { decodeEntities: false },
    {
      onopentagname(start, end) {
        openingKind = kindAt(html.slice(start, end));
        while (openingKind.ends?.includes(current.tag)) close();
        if (openKinds.length > DEEPEST) close();
        opening = create(openingKind.name, current, start);
      },
      onattribname(start, end) {
        valueSlot = -1;
        if (attributes.length - opening.firstAttribute >= MOST_ATTRIBUTE_OFFSETS) return;
        valueSlot = attributes.push(start, end, 0, 0) - 2;
        const length = end - start;
        if (
          (length === 8 || length === 6) &&
          ANNOTATIONS.has(html.slice(start, end).toLowerCase()) &&
          outline.annotated[outline.annotated.length - 1] !== opening
        ) {
          outline.annotated.push(opening);
        }
      },
      onattribdata(start, end) {
        if (valueSlot < 0) return;
        // A value that spans two steps arrives in pieces.
        if (attributes[valueSlot] === 0) attributes[valueSlot] = start;
        attributes[valueSlot + 1] = end;
      },
      onopentagend: open,
      onselfclosingtag(end) {
        open(end);
        if (svg.open > 0 && current === opening) close();
      },
      onclosetag(start, end) {
        const kind = kindAt(html.slice(start, end));
        if (kind.open > 0) while (close() !== kind);
      },
      ontext(start, end) {
        if (silenced > 0) {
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
        const from = start - '<!--'.length;
        if (lastRun?.end === from && html.startsWith(TEXT_JOINT, from)) lastRun.end = end + 1;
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

  return {
    outline,
    step() {
      tokenizer.write(html.slice(position, position + CHARACTERS_PER_STEP));
      position += CHARACTERS_PER_STEP;
      return position < html.length && elements.length < MOST_ELEMENTS;
    },
  };
}
