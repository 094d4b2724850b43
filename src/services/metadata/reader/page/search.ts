import { attribute, contains } from './elements';
import type { Element, PageOutline, Run } from './outline';

const MAX_MENTIONS = 200;

/** Where `needle` is written in `text`, up to `most` times. */
export function findOffsets(text: string, needle: string, most: number): number[] {
  const offsets = [];
  let at = needle === '' ? -1 : text.indexOf(needle);
  while (at >= 0 && offsets.push(at) < most) at = text.indexOf(needle, at + needle.length);
  return offsets;
}

/** The longest part of a name that markup and scripts would write without escapes. */
export function longestUnescapedPart(name: string): string {
  const [part = ''] = name.split(/["'’&<>/\\®™]/).sort((a, b) => b.length - a.length);
  return part.trim().slice(0, 40);
}

/** The index of the last item that starts at or before `offset`, or -1. */
function lastStartingBy<Item>(
  items: Item[],
  offset: number,
  getStart: (item: Item) => number
): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getStart(items[middle] as Item) <= offset) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** The elements whose tag or first text holds `needle`. Far cheaper than visiting every element. */
export function elementsMentioning(
  { html, elements }: PageOutline,
  needle: string,
  from = 0,
  to = html.length
): Element[] {
  const mentioning = findOffsets(html.slice(from, to), needle, MAX_MENTIONS).flatMap(
    (at) => elements[lastStartingBy(elements, from + at, ({ offset }) => offset)] ?? []
  );
  return [...new Set(mentioning)];
}

/** The runs of visible text that hold `needle`. */
export function runsMentioning({ html, runs }: PageOutline, needle: string): Run[] {
  const mentioning = findOffsets(html, needle, MAX_MENTIONS).flatMap((at) => {
    const run = runs[lastStartingBy(runs, at, ({ start }) => start)];
    return run && at < run.end ? run : [];
  });
  return [...new Set(mentioning)];
}

function matching(outline: PageOutline, selector: string, from: number, to: number): Element[] {
  const name = selector.slice(1);
  const key = selector.startsWith('#') ? 'id' : 'class';
  const needle = key === 'id' ? `"${name}"` : name;
  return elementsMentioning(outline, needle, from, to).filter((element) =>
    attribute(outline, element, key)?.split(/\s+/).includes(name)
  );
}

/** Finds the first element for a selector made of `#id` and `.class` steps, each inside the last. */
export function select(outline: PageOutline, selector: string): Element | undefined {
  let found: Element | undefined;
  for (const step of selector.split(' ')) {
    const outer = found;
    const after = outer && outline.elements[outer.endElement];
    found = matching(outline, step, outer?.offset ?? 0, after?.offset ?? outline.html.length).find(
      (element) => !outer || contains(outer, element)
    );
    if (!found) return undefined;
  }
  return found;
}
