import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { LIMITS } from '@/domain/limits';
import { singleLine } from '@/domain/text/text';
import { TEXT_JOINT, type Element, type PageOutline, type RawText, type Run } from './outline';

// One more than a link may have, so that a longer one is refused and not cut short.
const MAX_VALUE_LENGTH = LIMITS.link + 1;
const MAX_TEXT_LENGTH = 1000;
const MAX_RUN_LENGTH = 4000;
const MAX_RUNS = 40;
const MAX_HINT_LENGTH = 300;

function rawAttribute(
  { html, attributes }: PageOutline,
  element: Element,
  name: string
): string | null {
  for (let at = element.firstAttribute; at < element.endAttribute; at += 4) {
    const start = attributes[at] ?? 0;
    if (attributes[at + 1] !== start + name.length) continue;
    if (html.slice(start, start + name.length).toLowerCase() !== name) continue;
    const valueStart = attributes[at + 2] ?? 0;
    return html.slice(valueStart, Math.min(attributes[at + 3] ?? 0, valueStart + MAX_VALUE_LENGTH));
  }
  return null;
}

/** The attribute's value, or null where the element has none. `name` is in lower case. */
export function attribute(outline: PageOutline, element: Element, name: string): string | null {
  const value = rawAttribute(outline, element, name);
  return value?.includes('&') ? decodeHTMLAttribute(value) : value;
}

/** The first of these attributes that is not empty. */
export function firstAttribute(outline: PageOutline, element: Element, names: string[]): string {
  for (const name of names) {
    const value = attribute(outline, element, name);
    if (value) return value;
  }
  return '';
}

/** The text as written, entities decoded. A space at either end stays. */
export function untrimmedText(html: string, { start, end }: RawText): string {
  const written = html.slice(start, Math.min(end, start + MAX_RUN_LENGTH));
  const text = written.split(TEXT_JOINT).join('').replace(/\s+/g, ' ').slice(0, MAX_TEXT_LENGTH);
  return text.includes('&') ? decodeHTML(text) : text;
}

export function runText({ html }: PageOutline, run: Run | undefined): string {
  return run ? (run.text ??= singleLine(untrimmedText(html, run))) : '';
}

/** The start of the element's visible text, on one line. */
export function getText({ html, runs }: PageOutline, element: Element): string {
  let text = '';
  const end = Math.min(element.endRun, element.firstRun + MAX_RUNS);
  for (const run of runs.slice(element.firstRun, end)) {
    text += (run.spaced ? ' ' : '') + untrimmedText(html, run);
    if (text.length > MAX_TEXT_LENGTH) break;
  }
  return singleLine(text.slice(0, MAX_TEXT_LENGTH));
}

const NAMING_ATTRIBUTES = new Set(
  'class id itemprop data-testid data-test data-test-id data-qa data-hook data-price-type'.split(
    ' '
  )
);

/**
 * The element's tag, classes and ids as lower-case words, with a space on either side: `<s
 * class="oldPrice__2">` gives " s old price 2 ".
 */
export function getHints(outline: PageOutline, element: Element): string {
  if (element.hints === null) {
    let written = element.tag.slice(0, MAX_HINT_LENGTH);
    const { html, attributes } = outline;
    for (let at = element.firstAttribute; at < element.endAttribute; at += 4) {
      if (!NAMING_ATTRIBUTES.has(html.slice(attributes[at], attributes[at + 1]).toLowerCase()))
        continue;
      const start = attributes[at + 2] ?? 0;
      written += ` ${html.slice(start, Math.min(attributes[at + 3] ?? 0, start + MAX_HINT_LENGTH))}`;
    }
    // "hover:line-through" applies only some of the time, and "top-[var(--nav)]" is no name.
    written = written.replace(/ [^ :[]*[:[][^ ]*/g, '');
    const words = written.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
    element.hints = ` ${words.replace(/[^a-z0-9]+/g, ' ')} `;
  }
  return element.hints;
}

export function hasHint(outline: PageOutline, elements: Element[], hint: RegExp): boolean {
  return elements.some((element) => hint.test(getHints(outline, element)));
}

export function contains(outer: Element, inner: Element): boolean {
  return outer.parent === null || (outer.index <= inner.index && inner.index < outer.endElement);
}

export function runCount({ runs }: PageOutline, element: Element): number {
  return Math.min(element.endRun, runs.length) - element.firstRun;
}

/** The element and its ancestors, innermost first, for as long as `belongs` holds. */
export function getAncestors(
  element: Element,
  most: number,
  belongs: (ancestor: Element) => boolean = () => true
): Element[] {
  const line: Element[] = [];
  for (let at: Element | null = element; at && line.length < most && belongs(at); at = at.parent) {
    line.push(at);
  }
  return line;
}
