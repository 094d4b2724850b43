/** An element as offsets into the page. Its attributes and text are cut out only when asked for. */
export interface Element {
  tag: string;
  parent: Element | null;
  /** Its place in `PageOutline.elements`. Its descendants follow it, up to `endElement`. */
  index: number;
  endElement: number;
  /** Where its tag's name starts in the page. */
  offset: number;
  firstAttribute: number;
  endAttribute: number;
  /** Its text is `PageOutline.runs` from `firstRun` up to `endRun`. */
  firstRun: number;
  endRun: number;
  /** Cached by `getHints`. */
  hints: string | null;
}

/** A stretch of visible text between two tags. */
export interface Run {
  start: number;
  end: number;
  parent: Element;
  /** Whether white space or a block boundary separates it from the previous run. */
  spaced: boolean;
  /** Cached by `runText`. */
  text: string | null;
}

/** Text that holds no tags, as offsets into the page. */
export interface RawText {
  start: number;
  end: number;
}

/** The end of an element that is still open. */
const OPEN = 0x3fffffff;

/** React writes this comment between the parts of one text, so it does not end a run. */
export const TEXT_JOINT = '<!-- -->';

export interface PageOutline {
  html: string;
  elements: Element[];
  runs: Run[];
  /** Four offsets for each attribute: the start and end of its name, then of its value. */
  attributes: number[];
  titleText: RawText | null;
  /** The parser skipped a menu with many links, whose elements and text are not recorded. */
  hasLargeMenu: boolean;
  /** Elements with a microdata or RDFa attribute. */
  annotated: Element[];
  byTag: Record<'html' | 'base' | 'meta' | 'link' | 'img' | 'input' | 'h1' | 'h2', Element[]>;
}

export function emptyOutline(html: string): PageOutline {
  return {
    html,
    elements: [],
    runs: [],
    attributes: [],
    titleText: null,
    hasLargeMenu: false,
    annotated: [],
    byTag: { html: [], base: [], meta: [], link: [], img: [], input: [], h1: [], h2: [] },
  };
}

/** An open element that starts where the outline ends so far. */
export function nextElement(
  { elements, attributes, runs }: PageOutline,
  tag: string,
  parent: Element | null,
  offset: number
): Element {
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
