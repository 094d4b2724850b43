import { memoizeWeakly } from '../utils/memoize';
import { fold, tidyName } from '../text/text';
import type { Wish } from '../types';

/** Spellings that differ only in case are one category, brand or currency. */
export function spellingKey(value: string): string {
  return value.toLowerCase();
}

/** The user's own spelling of a value, or null if it is none of their `values`. */
export function findSpelling(values: readonly string[], value: string | null): string | null {
  const key = value && spellingKey(value);
  return values.find((own) => spellingKey(own) === key) ?? null;
}

type Field = 'category' | 'brand' | 'currency';

function gatherValues(wishes: readonly Wish[], field: Field): string[] {
  const uses = new Map<string, number>();
  for (const wish of wishes) {
    const value = wish[field];
    if (value !== null) uses.set(value, (uses.get(value) ?? 0) + 1);
  }
  const spellings = new Map<string, string>();
  for (const [value] of [...uses].sort((a, b) => b[1] - a[1])) {
    if (!spellings.has(spellingKey(value))) spellings.set(spellingKey(value), value);
  }
  return [...spellings.values()];
}

const gathered = memoizeWeakly<readonly Wish[], Partial<Record<Field, string[]>>>(() => ({}));

/** What the user has put in a field before, most used first, each in its most used spelling. */
export function valuesInUse(wishes: readonly Wish[], field: Field): readonly string[] {
  return (gathered(wishes)[field] ??= gatherValues(wishes, field));
}

/** Up to `most` values that have a word starting with what is typed, other than that text itself. */
export function suggest(values: readonly string[], typed: string, most: number): string[] {
  const start = ` ${fold(typed.trim())}`;
  const found: string[] = [];
  for (const value of values) {
    if (value !== typed.trim() && ` ${fold(value)}`.includes(start)) found.push(value);
    if (found.length === most) break;
  }
  return found;
}

/** The wishes that have this name, whatever its case or accents. */
export function findByName(wishes: readonly Wish[], typed: string): Wish[] {
  const name = tidyName(typed);
  const key = fold(name);
  // This runs at each keystroke, and the length rules out most names far faster than folding does.
  return wishes.filter((wish) => wish.name.length === name.length && fold(wish.name) === key);
}
