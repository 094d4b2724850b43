import type { VariantOption } from '../findings';
import { isColorOption } from './options';
import { wordOverlap } from './words';

const SEPARATORS = [' / ', ' | ', ', ', ' - ', ' – ', '/'];
const MAX_OPTIONS = 5;
const LEADING_PUNCTUATION = /^[\s,:|/]*(?:[-–—]\s+)?/;
const LABELLED = /^([^:]{2,24}): ?(.+)$/;

/** "Oak stool - Red" and "Oak stool (Red)" as "Red". Any other text stays as it is. */
export function stripProductName(text: string, name: string): string {
  const rest = text.slice(name.length);
  const startsWithName = text.slice(0, name.length).toLowerCase() === name.toLowerCase();
  if (name === '' || !startsWithName || /^[\p{L}\d]/u.test(rest)) return text;
  return rest
    .replace(/^-/, '')
    .replace(LEADING_PUNCTUATION, '')
    .replace(/^\(([^()]*)\)$/, '$1');
}

/** The start that all the names share, up to its last dash. It may word the product's name anew. */
function findSharedName([first = '', ...others]: string[]): string {
  const parts = first.split(/(?= [-–—] )/, MAX_OPTIONS);
  const starts = parts.map((_, count) => parts.slice(0, count).join('')).reverse();
  return starts.find((start) => others.every((name) => name.startsWith(`${start} `))) ?? '';
}

/** Splits at the first separator that gives every text the same number of parts. */
function splitEvenly(texts: string[]): { columns: string[][]; separator: string } {
  for (const separator of SEPARATORS) {
    const rows = texts.map((text) => text.split(separator, MAX_OPTIONS + 1));
    const [first = []] = rows;
    const isEven = rows.every((row) => row.length === first.length);
    if (isEven && first.length > 1 && first.length <= MAX_OPTIONS) {
      return { columns: first.map((_, at) => rows.map((row) => row[at] ?? '')), separator };
    }
  }
  return { columns: [texts], separator: '' };
}

function toOption(values: string[], findLabel: (value: string) => string): VariantOption {
  const label = LABELLED.exec(values[0] ?? '')?.[1];
  return label && values.every((value) => value.startsWith(`${label}:`))
    ? { label, values: values.map((value) => value.slice(label.length + 1).trim()) }
    : { label: findLabel(values[0] ?? ''), values };
}

/**
 * The options in variants' names, such as "Oak stool - Red / M". `findLabel` gives the page's own
 * label for the option that has a value.
 */
export function splitVariantNames(
  names: string[],
  productName: string,
  findLabel: (value: string) => string
): VariantOption[] {
  const shared = findSharedName(names);
  const isReworded =
    stripProductName(names[0] ?? '', productName) === names[0] &&
    (productName === '' || wordOverlap(shared, productName) > 0.5);
  const texts = names.map((name) => stripProductName(name, isReworded ? shared : productName));
  if (texts.includes('') || new Set(texts).size < 2) return [];

  const { columns, separator } = splitEvenly(texts);
  const repeatsName = (option: VariantOption): boolean =>
    new Set(option.values).size === 1 &&
    !isColorOption(option) &&
    (option.values[0] ?? '').length > 3 &&
    wordOverlap(option.values[0] ?? '', productName) === 1;
  const options = columns
    .map((values) => toOption(values, findLabel))
    .filter((option) => !repeatsName(option));
  const colors = options.filter(isColorOption);
  // The rest is joined again as it was written, since "XS - XL" and "1/2 in" are one value each.
  const rest = options.filter((option) => !colors.includes(option));
  if (rest.length < 2) return options;
  const values = names.map((_, at) => rest.map((option) => option.values[at]).join(separator));
  return [...colors, { label: 'size', values }];
}
