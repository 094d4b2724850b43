import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as people see them: a flag or a letter with its accents is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function fitsWithin(text: string, limit: number): boolean {
  return text.length <= limit || firstCharacters(text, limit).length === text.length;
}

export function firstCharacters(text: string, count: number): string {
  let kept = '';
  let left = count;
  for (const character of splitGraphemes(text)) {
    if (left-- === 0) break;
    kept += character;
  }
  return kept;
}

/** For naming something inside a sentence, where a long name would crowd out the rest. */
export function quoted(name: string): string {
  const start = firstCharacters(name, 32);
  return `“${start === name ? name : `${start.trimEnd()}…`}”`;
}

/** One line with single spaces, as a name is stored. */
export function singleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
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
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(UNDECOMPOSED).join('')}]`, 'g');

/** The form in which text is compared: no case, no accents, straight quotes. */
export function fold(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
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
