// The words and marks with which people note a wish's status and priority.
import { fold } from '../../text/text';
import type { Priority, Status } from '../../types';
import type { Ask } from '../types';
import { STRENGTHS, headingStrength } from './headings';

/** Folded words, with _ for a space, by what they mean. */
function vocabulary<Value>(entries: [Value, string][]): (text: string) => Value | undefined {
  const meanings = new Map(
    entries.flatMap(([value, words]) => words.split(' ').map((word) => [word, value] as const))
  );
  return (text) => {
    const key = fold(text).replace(/\ufe0f/g, '');
    return meanings.get(key.match(/\p{L}+/gu)?.join('_') ?? key.trim());
  };
}

export const statusNamed = vocabulary<Status>([
  [
    'purchased',
    'purchased bought owned own have got got_it received acquired ordered done gifted already_have already_own already_bought gekauft achete comprado куплено',
  ],
  ['considering', 'considering maybe vielleicht'],
  ['paused', 'paused on_hold later someday'],
  ['wanted', 'wanted want wish wishlist need needed to_buy to_read open pending available offen'],
]);

export const yesOrNo = vocabulary<Status>([
  ['purchased', 'yes y x true wahr vrai verdadero ja oui si sim да ✓ ✔ ✅ ☑'],
  ['wanted', 'no n false falsch faux falso nein nee non nao нет 0 ✗ ❌ ☐'],
]);

export const priorityNamed = vocabulary<Priority>([
  [3, 'high highest very_high high_priority top_priority urgent must_have hoch haute alta 高'],
  [2, 'medium med mid normal medium_priority mittel moyenne media 中'],
  [1, 'low lowest very_low low_priority nice_to_have niedrig basse baja bassa baixa 低'],
]);

/** A yes means Purchased, and so does a count under a heading such as "Owned". */
export function statusInCell(cell: string, heading: string): Status | undefined {
  const isCount = /^\d/.test(cell) && headingStrength(heading) < STRENGTHS.sure;
  return yesOrNo(cell) ?? (isCount ? 'purchased' : statusNamed(cell));
}

const STAR = /[★⭐❤♥🔥*!]/gu;
const RANK = /^p?(\d{1,4})(?:\.0)?$/i;
const LEVELS = 3;

const starsIn = (cell: string): number | undefined => cell.match(STAR)?.length;

/** Spreads a column's own scale, of stars or numbers, over Low, Medium and High. */
export function createPriorityReader(
  cells: string[],
  ask: Ask
): (cell: string) => Priority | undefined {
  const rankIn = (cell: string): number => starsIn(cell) ?? Number(RANK.exec(cell)?.[1]);
  const highest = cells.reduce((most, cell) => Math.max(most, rankIn(cell) || 0), LEVELS);
  const oneIsHigh = (): boolean =>
    'high' ===
    ask('priority order', () => ({
      text: 'Which priority is 1?',
      options: [
        { value: 'high', label: 'High' },
        { value: 'low', label: 'Low' },
      ],
    }));
  return (cell) => {
    const [named, rank] = [priorityNamed(cell), rankIn(cell)];
    if (named || Number.isNaN(rank)) return named;
    const share = (!starsIn(cell) && oneIsHigh() ? highest - rank : rank - 1) / (highest - 1);
    return share >= 0.75 ? 3 : share >= 0.25 ? 2 : 1;
  };
}
