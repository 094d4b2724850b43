// The words and marks with which people note a wish's status and priority.
import { fold } from '../../text/text';
import type { Priority, Status } from '../../types';
import type { Ask } from '../types';
import { STRENGTHS, headingStrength, qualifiesStatus } from './headings';

/** Folded words, with _ for a space, by what they mean. */
function vocabulary<Value>(entries: [Value, string][]): (text: string) => Value | undefined {
  const meanings = new Map(
    entries.flatMap(([value, words]) =>
      fold(words)
        .split(/\s+/)
        .map((word) => [word, value] as const)
    )
  );
  return (text) => {
    const key = fold(text).replace(/\ufe0f/g, '');
    return meanings.get(key.match(/\p{L}+/gu)?.join('_') ?? key.trim());
  };
}

const statusWord = vocabulary<Status>([
  [
    'purchased',
    `purchased bought owned own have got got_it received acquired obtained ordered done gifted
    fulfilled gekauft bestellt erledigt erhalten achete achetes comprado comprados
    comprato acquistato gekocht kopt куплено 購入済 已购`,
  ],
  [
    'considering',
    'considering maybe thinking undecided researching vielleicht peut_etre quizas forse talvez',
  ],
  ['paused', 'paused on_hold hold later someday postponed pausiert'],
  [
    'wanted',
    `wanted want wish wishlist wishlisted need needed to_buy to_read todo open pending planned
    available not_owned not_bought not_purchased unpurchased offen`,
  ],
]);

export const ALREADY = 'already|schon|bereits|déjà|ya|già|já|al|уже';
const OPENS_WITH_ALREADY = new RegExp(`^\\P{L}*(?:${fold(ALREADY)})[ _-]`, 'u');

export const statusNamed = (text: string): Status | undefined =>
  statusWord(fold(text).replace(OPENS_WITH_ALREADY, ''));

export const yesOrNo = vocabulary<Status>([
  ['purchased', 'yes y x true wahr vrai verdadero ja oui si sim tak да はい 是 ✓ ✔ ✅ ☑'],
  ['wanted', 'no n false falsch faux falso nein nee nej non nao nie нет いいえ 否 0 ✗ ✘ ❌ ☐ ⬜'],
]);

export const priorityNamed = vocabulary<Priority>([
  [
    3,
    `high highest very_high high_priority top top_priority urgent must must_have must_haves
    essential h hoch haute alta alto hoog hog высокий 高 🔴`,
  ],
  [
    2,
    'medium med mid middle normal moderate medium_priority m mittel moyenne media medio средний 中 🟡',
  ],
  [
    1,
    `low lowest very_low low_priority nice_to_have optional l niedrig gering basse baja bajo bassa
    baixa laag lag низкий 低 🟢`,
  ],
]);

const MARKDOWN_MARKS = new Map([
  ['[ ]', '☐'],
  [':x:', '❌'],
  [':white_check_mark:', '✅'],
  [':heavy_check_mark:', '✔'],
]);

/** A yes means Purchased, and so does a count under a heading such as "Owned". */
export function statusInCell(cell: string, heading: string): Status | undefined {
  if (qualifiesStatus(heading)) return statusNamed(cell);
  const isCount = /^\d/.test(cell) && headingStrength(heading) < STRENGTHS.sure;
  if (isCount) return /^0+(?:[.,]0+)?$/.test(cell) ? 'wanted' : 'purchased';
  return yesOrNo(MARKDOWN_MARKS.get(cell) ?? cell) ?? statusNamed(cell);
}

const STARS = /^(?:[★⭐❤♥🔥*!☆♡\s]|\ufe0f)+$/u;
const FULL_STAR = /[★⭐❤♥🔥*!]/gu;
const RANK = /^p?(\d{1,4})(?:[.,]0+)?(?: ?\/ ?(\d+))?$/i;
const LEVELS = 3;

const starsIn = (cell: string): number | undefined =>
  STARS.test(cell) ? (cell.match(FULL_STAR)?.length ?? 0) : undefined;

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
    // In "4/5" and in stars, more is higher.
    const outOf = Number(RANK.exec(cell)?.[2]);
    const top = Math.max(2, outOf || highest);
    const falls = !outOf && starsIn(cell) === undefined && oneIsHigh();
    const share = (falls ? top - rank : rank - 1) / (top - 1);
    return share >= 0.75 ? 3 : share >= 0.25 ? 2 : 1;
  };
}
