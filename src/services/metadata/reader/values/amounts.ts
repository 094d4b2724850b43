import { isCurrencyCode } from '@/domain/money/currencies';
import { currenciesForSign } from '@/domain/money/currencySigns';
import { findNumbers, inPlainCharacters } from '@/domain/money/writtenAmount';

/** A number in a line of text, with the currency sign or code beside it, if any. */
export interface TextAmount {
  digits: string;
  sign: string;
  before: string;
  after: string;
}

// A page may draw the parts of "24€95" and "89,-" apart.
const GAP_BEFORE_INNER_SIGN = /^([^€$]*\d) (?=[€$]\d\d(?![\d.,]))/;
const GAP_BEFORE_DASH = /(\d[.,:]) (?=[-–—])/g;
// "118, 99 TL", alone or after its label. In a sentence the same comma would part two numbers.
const GAP_BEFORE_CENTS = /^((?:\D{0,4}|\D*: ?\D{0,4})\d[\d.,]*?) ?([.,]) ?(\d\d)(?=\D*$)/;
const TWO_LETTERS = /[a-zà-ɏа-я]{2}/i;
const MAX_SIGN_LENGTH = 6;
// Currency codes that are far more often an English word or a maker's name.
const WORDS = new Set(['ALL', 'AMD', 'CUP', 'GEL', 'MAD', 'MOP', 'PEN', 'SOS', 'TOP', 'BOB']);

const CODES_IN_ANY_CASE = /^(?:eur|usd|gbp|chf|pln|czk|huf|sek|nok|dkk|uah)$/i;

export function isSign(text: string): boolean {
  if (CODES_IN_ANY_CASE.test(text)) return true;
  // Feet, where the forint is "Ft", and "a $50 deposit", where Australia's dollar is "A $".
  if (/^(?:ft\.?|[a-z] \$)$/.test(text)) return false;
  if (text.length === 1 && text !== 'R' && /[a-z]/i.test(text)) return false;
  return (isCurrencyCode(text) && !WORDS.has(text)) || currenciesForSign(text).length > 0;
}

export function signEnding(text: string): string {
  for (let length = Math.min(MAX_SIGN_LENGTH, text.length); length > 0; length -= 1) {
    const sign = text.slice(-length);
    const inWord = TWO_LETTERS.test(text.charAt(text.length - length - 1) + sign.charAt(0));
    if (!inWord && sign[0] !== ' ' && isSign(sign)) return sign;
  }
  return '';
}

export function signStarting(text: string): string {
  for (let length = Math.min(MAX_SIGN_LENGTH, text.length); length > 0; length -= 1) {
    const sign = text.slice(0, length);
    const inWord = TWO_LETTERS.test(text.slice(length - 1, length + 1));
    if (!inWord && sign !== 'R' && isSign(sign)) return sign;
  }
  return '';
}

/** The numbers in a short line, such as "Was 40 €, now 29 €". */
export function findAmountsInLine(line: string): TextAmount[] {
  const text = inPlainCharacters(line)
    .replace(/ {2,}/g, ' ')
    .replace(GAP_BEFORE_CENTS, '$1$2$3')
    .replace(GAP_BEFORE_INNER_SIGN, '$1')
    .replace(GAP_BEFORE_DASH, '$1');
  const numbers = findNumbers(text, isSign);
  let taken = 0;
  return numbers.map(({ digits, innerSign, start, end }, index) => {
    const left = text.slice(taken, start).trimEnd();
    const next = numbers[index + 1]?.start ?? text.length;
    const right = innerSign + text.slice(end, next).trimStart();
    const leading = signEnding(left);
    const trailing = signStarting(right);
    // In "$20 $30" the second sign is the next number's, but in "$20 CAD" the code is this one's.
    const own = leading === '' || isCurrencyCode(trailing) ? trailing : '';
    taken = next - right.length + own.length;
    const before = left.slice(0, left.length - leading.length).trimEnd();
    const code = /(?:^| )([A-Z]{3})$/.exec(before)?.[1] ?? '';
    return {
      digits,
      sign: own || (leading && isSign(code) ? code : leading),
      before,
      after: right.slice(own.length).trim(),
    };
  });
}
