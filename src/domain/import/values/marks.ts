// The words and marks with which people note a wish's status and priority.
import { memoize } from '../../memoize';
import { fold } from '../../text';
import type { Priority, Status } from '../../types';
import type { Ask } from '../types';
import { STRENGTHS, strengthOf } from './headings';

/** Folded words, with _ for a space, by what they mean. */
function vocabulary<Value>(entries: [Value, string][]): (text: string) => Value | undefined {
  const meanings = new Map(
    entries.flatMap(([value, words]) =>
      fold(words)
        .split(' ')
        .map((word): [string, Value] => [word, value])
    )
  );
  return (text) => {
    const key = fold(text)
      .replace(/\ufe0f/g, '')
      .trim();
    const words = key.match(/\p{L}+/gu);
    return meanings.get(words ? words.join('_') : key);
  };
}

export const statusNamed = vocabulary<Status>([
  [
    'purchased',
    'purchased bought owned own have got got_it received acquired obtained ordered done gifted fulfilled already_have already_own already_owned already_bought already_purchased gekauft erledigt erhalten achete comprado comprato acquistato gekocht kopt куплено 購入済 已购',
  ],
  [
    'considering',
    'considering maybe thinking undecided researching vielleicht peut_etre quizas forse talvez',
  ],
  ['paused', 'paused on_hold hold later someday postponed pausiert'],
  [
    'wanted',
    'wanted want wish wishlist wishlisted need needed to_buy to_read todo open pending planned available not_owned not_bought not_purchased unpurchased offen',
  ],
]);

export const yesOrNo = vocabulary([
  [true, 'yes y x true wahr vrai verdadero vero waar истина ja oui si sim tak да はい 是 ✓ ✔ ✅ ☑'],
  [
    false,
    'no n false falsch faux falso onwaar ложь nein nee nej non nao nie нет いいえ 否 0 ✗ ✘ ❌ ☐ ⬜',
  ],
]);

export const priorityNamed = vocabulary<Priority>([
  [
    3,
    'high highest very_high high_priority top top_priority urgent must must_have must_haves essential h hoch haute alta alto hoog hog высокий 高 🔴',
  ],
  [
    2,
    'medium med mid middle normal moderate medium_priority m mittel moyenne media medio средний 中 🟡',
  ],
  [
    1,
    'low lowest very_low low_priority nice_to_have optional l niedrig gering basse baja bajo bassa baixa laag lag низкий 低 🟢',
  ],
]);

/** A yes means Purchased, and so does a count under a heading such as "Owned". */
export function statusInCell(cell: string, heading: string): Status | undefined {
  const countsOwned = /^\d/.test(cell) && strengthOf(heading) < STRENGTHS.sure;
  const owned = yesOrNo(cell) ?? (countsOwned || undefined);
  return owned === undefined ? statusNamed(cell) : owned ? 'purchased' : 'wanted';
}

const STARS = /^(?:[★⭐❤♥🔥*!☆♡\s]|\ufe0f)+$/u;
const FULL_STAR = /[★⭐❤♥🔥*!]/gu;
const RANK = /^p?(\d{1,4})(?:\.0)?(?:\s?\/\s?(\d+))?$/i;
const LEVELS = 3;

const starsIn = (cell: string): number | undefined =>
  STARS.test(cell) ? (cell.match(FULL_STAR)?.length ?? 0) : undefined;

/** Spreads a column's own scale, of stars or numbers, over Low, Medium and High. */
export function priorityReaderFor(
  cells: string[],
  ask: Ask
): (cell: string) => Priority | undefined {
  const steps = [...new Set(cells)].map(
    (cell) => starsIn(cell) ?? Number(RANK.exec(cell)?.[1] ?? 0)
  );
  const highest = steps.reduce((most, step) => Math.max(most, step), LEVELS);
  const levelOf = (step: number, top = highest): Priority =>
    (1 +
      Math.round(
        ((LEVELS - 1) * Math.min(Math.max(step - 1, 0), top - 1)) / Math.max(top - 1, 1)
      )) as Priority;

  return memoize((cell: string) => {
    const stars = starsIn(cell);
    if (stars !== undefined) return levelOf(stars);
    const [, rank, outOf] = RANK.exec(cell) ?? [];
    if (rank === undefined) return priorityNamed(cell);
    if (outOf !== undefined) return levelOf(+rank, +outOf);
    const first = ask('priority order', () => ({
      text: 'Which priority is 1?',
      options: [
        { value: 'high', label: 'High' },
        { value: 'low', label: 'Low' },
      ],
    }));
    return levelOf(first === 'high' ? highest + 1 - +rank : +rank);
  });
}
