import { isCurrencyCode } from './currencies';
import { currenciesForTypedSign } from './currencySigns';
import { LIMITS } from '../limits';
import { formatMoney, numberSeparators } from './money';
import { singleLine } from '../text/text';
import { inPlainCharacters, numberFrom, splitAmount } from './writtenAmount';

export type TypedAmount =
  | {
      ok: true;
      amount: number | null;
      /** The currency typed with it, where a sign or code names exactly one. */
      currency: string | null;
      /** All that its sign can mean, the likeliest first. Empty where it has no sign. */
      currencies: string[];
    }
  | { ok: false; message: string };

const LONGEST = 60;
/** Reads the same in every locale, and is most of what an import holds. */
const BARE_NUMBER = /^\d{1,12}(?:[.,]\d\d?)?$/;
const PARTS = /^(\D*?)((?:[.,]?\d)(?:[\d.,' ]*\d)?)(?:[.,][-–—]{0,2})?(\D*)$/;
const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])(?:\d{2,3}\1)*\d{3})$/;

const refuse = (message: string): TypedAmount => ({ ok: false, message });

function possibleCurrencies(sign: string): string[] {
  const code = sign.toUpperCase();
  return isCurrencyCode(code) ? [code] : currenciesForTypedSign(sign);
}

/** What all of an amount's signs can mean: CAD for "$40 CAD", and nothing for "€40 CAD". */
function sharedMeanings(signs: string[]): string[] {
  const [first = [], ...others] = signs.map(possibleCurrencies);
  return first.filter((code) => others.every((meanings) => meanings.includes(code)));
}

/** One side of an amount may hold a code and a sign, as in "CAD $40". */
function signsIn(affix: string): string[] {
  const text = affix.trim();
  if (possibleCurrencies(text).length > 0) return [text];
  return text.match(/\p{Sc}|[^\s\p{Sc}]+/gu) ?? [];
}

/** Reads a price as people type it. Empty text is no price. */
export function readTypedAmount(text: string, locale: string): TypedAmount {
  if (text.trim() === '') return { ok: true, amount: null, currency: null, currencies: [] };
  if (BARE_NUMBER.test(text)) {
    return { ok: true, amount: Number(text.replace(',', '.')), currency: null, currencies: [] };
  }
  const { group, decimal } = numberSeparators(locale);
  const notANumber = refuse(`Enter a number, such as 24${decimal === ',' ? ',' : '.'}50`);
  if (text.length > LONGEST) return notANumber;

  // The dot of "Rs.499" belongs to the sign.
  const plain = singleLine(inPlainCharacters(text)).replace(/^(\p{L}{1,3})\./u, '$1 ');
  const [, before = '', digits, after = ''] = PARTS.exec(plain) ?? [];
  if (digits === undefined) return notANumber;
  if (/[-−–]/.test(before)) return refuse("An amount can't be negative");

  const signs = [before, after].flatMap(signsIn);
  const currencies = sharedMeanings(signs);
  const { whole, fraction } = splitAmount(digits, (mark) => mark === group);
  const wellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
  if (!wellFormed || signs.some((sign) => possibleCurrencies(sign).length === 0)) return notANumber;
  if (signs.length > 0 && currencies.length === 0) return refuse('Use one currency');
  if (fraction.length > 2) return refuse('Use at most 2 decimals');

  const amount = numberFrom({ whole, fraction });
  if (amount > LIMITS.price)
    return refuse(`The most is ${formatMoney(LIMITS.price, '', locale).trim()}`);
  const [only = null, other] = currencies;
  return { ok: true, amount, currency: other ? null : only, currencies };
}
