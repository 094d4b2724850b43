import type { Element } from './outline';

/** What HTML says about one tag name, and how many such elements are open. */
export interface TagKind {
  name: string;
  isVoid: boolean;
  isInline: boolean;
  /** Shoppers do not read its text as part of the page. */
  hasNoVisibleText: boolean;
  /** The open elements that its start tag ends. */
  ends: readonly string[] | undefined;
  list: Element[] | undefined;
  open: number;
}

const names = (list: string): Set<string> => new Set(list.split(' '));

const VOID = names('area base br col embed hr img input link meta param source track wbr');
const INLINE = names('a abbr b bdi bdo del em font i ins mark s small span strong sub sup u wbr');
const NO_VISIBLE_TEXT = names('script style title svg textarea iframe noembed noframes select');

const CELLS = ['td', 'th'];
const TERMS = ['dd', 'dt'];
const ENDS = new Map<string, readonly string[]>([
  ...[...names('p div ul ol table form section h1 h2 h3')].map((tag) => [tag, ['p']] as const),
  ...CELLS.map((tag) => [tag, CELLS] as const),
  ...TERMS.map((tag) => [tag, TERMS] as const),
  ['tr', ['tr', ...CELLS]],
  ['li', ['li', 'p']],
  ['a', ['a']],
  ['option', ['option']],
  ['body', ['head']],
]);

export function createTagKind(name: string, list: Element[] | undefined): TagKind {
  return {
    name,
    isVoid: VOID.has(name),
    isInline: INLINE.has(name),
    hasNoVisibleText: NO_VISIBLE_TEXT.has(name),
    ends: ENDS.get(name),
    list,
    open: 0,
  };
}
