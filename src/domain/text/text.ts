import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as people see them: a flag or a letter with its accents is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** The longest emoji takes 15 UTF-16 units. */
const UNITS_PER_CHARACTER = 16;

/**
 * The greatest `length` allowed for a limit in characters, since one character can be of any
 * length.
 */
export function maxCodeUnits(limit: number): number {
  return limit * UNITS_PER_CHARACTER;
}

export function fitsWithin(text: string, limit: number): boolean {
  if (text.length > maxCodeUnits(limit)) return false;
  return text.length <= limit || firstCharacters(text, limit).length === text.length;
}

export function firstCharacters(text: string, count: number): string {
  let kept = '';
  let left = count;
  for (const character of splitGraphemes(text)) {
    if (left-- === 0 || kept.length + character.length > maxCodeUnits(count)) break;
    kept += character;
  }
  return kept;
}

// 30 is Unicode's bound for stream-safe text. Sorting and drawing more takes quadratic time.
const EXCESS_MARKS = /(\p{M}{30})\p{M}+/gu;
// A much faster test that rules out most text.
const MAY_HAVE_EXCESS_MARKS = /[\u0300-\uffff]{31}/;

/** Keeps at most 30 accents on a letter, which is more than any script needs. */
export function capCombiningMarks(text: string): string {
  return MAY_HAVE_EXCESS_MARKS.test(text) ? text.replace(EXCESS_MARKS, '$1') : text;
}

/** One line with single spaces. */
export function singleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

// Control characters, and those that set the direction of whatever follows them.
const CONTROLS = /(?!\s)[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
// The last five are letters and signs that are drawn as blanks.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** A name as it is stored: one line with no control characters, and empty if it shows nothing. */
export function tidyName(text: string): string {
  return VISIBLE_CHARACTER.test(text) ? singleLine(text.replace(CONTROLS, '')) : '';
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;

/** Stops right-to-left text from reordering the sentence around it. */
function isolateRightToLeft(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
}

/** A whole name, safe to put among the app's own words. */
export function inSentence(name: string): string {
  return isolateRightToLeft(tidyName(capCombiningMarks(name)));
}

const QUOTED = { whole: 36, start: 22, end: 12 };

/**
 * A name in quotes, for use in a sentence. A long one is shortened in the middle, because its end
 * may be what tells it apart.
 */
export function quoted(name: string): string {
  const characters = [...splitGraphemes(tidyName(capCombiningMarks(name)))];
  const parts =
    characters.length > QUOTED.whole
      ? [characters.slice(0, QUOTED.start), characters.slice(-QUOTED.end)]
      : [characters];
  return `“${isolateRightToLeft(parts.map((part) => part.join('').trim()).join('…'))}”`;
}

const NON_ASCII = /[\u0080-\uffff]/;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks that make another
// letter, as in Japanese or Hindi, stay.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(UNDECOMPOSED).join('')}]`, 'g');

const DASHES = /[\u2010-\u2015\u2212\u05be\ufe58]/g;
const APOSTROPHES = /[`´‘’‚‛′ʹʻʼ׳]/g;
const QUOTES = /[“”„‟″״]/g;
const NEEDS_FOLDING = /[`\u0080-\uffff]/;

/** The form in which text is compared: no case, no accents, one kind of dash, straight quotes. */
export function fold(text: string): string {
  if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
  return capCombiningMarks(text)
    .replace(DASHES, '-')
    .replace(APOSTROPHES, "'")
    .replace(QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED_LETTER, (letter) => UNDECOMPOSED[letter] ?? letter);
}

const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGIT = /(?![0-9])\p{Nd}/gu;

/** Rewrites any script's digits as 0 to 9. */
export function toAsciiDigits(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  // Unicode keeps each script's digits in an unbroken run from zero to nine.
  return text.replace(FOREIGN_DIGIT, (digit) => {
    const code = digit.codePointAt(0) ?? 0;
    let zero = code;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
    return String((code - zero) % 10);
  });
}

/** "1 wish", "2 wishes". */
export function countWishes(count: number, locale: string): string {
  return `${count.toLocaleString(locale)} ${count === 1 ? 'wish' : 'wishes'}`;
}
