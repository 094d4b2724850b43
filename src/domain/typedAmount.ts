import { isCurrencyCode } from './currencies';
import { currenciesOfSign } from './currencySigns';
import { LIMITS } from './limits';
import { formatMoney, separatorsOf } from './money';
import { toAsciiDigits } from './text';

export type TypedAmount =
  | {
      ok: true;
      amount: number | null;
      /** The currency typed with it, where a sign or code names exactly one. */
      currency: string | null;
    }
  | { ok: false; message: string };

const LONGEST = 60;
const PARTS = /^(\D*?)((?:[.,]?\d)(?:[\d.,' ]*\d)?)(?:[.,][-–—]{0,2})?(\D*)$/;
// Signs and words that several currencies share.
const SHARED_SIGN =
  /^(\p{L}{0,3}(?!¢)\p{Sc}|kr|fr|ft|rs|rp|rm|r|tl|lei|zl|kc|лв|руб|р|грн|元|euros?|dollars?|pounds?|yen)\.?$/u;
const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])(?:\d{2,3}\1)*\d{3})$/;

const refuse = (message: string): TypedAmount => ({ ok: false, message });

function inPlainCharacters(text: string): string {
  return toAsciiDigits(text.normalize('NFKC'))
    .replace(/[\u200b-\u200f\u061c\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[’٬]/g, "'")
    .replace(/、/g, ',')
    .replace(/[٫。]/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A currency code, null for a sign that names no single one, undefined for any other text. */
function currencyOf(affix: string): string | null | undefined {
  const sign = affix.trim().toLowerCase();
  if (isCurrencyCode(sign.toUpperCase())) return sign.toUpperCase();
  const [only, other] = currenciesOfSign(sign);
  if (only && !other) return only;
  return sign === '' || SHARED_SIGN.test(sign) ? null : undefined;
}

function splitAtDecimal(digits: string, localeGroup: string): [whole: string, fraction: string] {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const mark = digits.charAt(at);
  const repeated = digits.indexOf(mark) !== at;
  const grouping = at < 0 || repeated || (mark === localeGroup && GROUPED.test(digits));
  return grouping ? [digits, ''] : [digits.slice(0, at), digits.slice(at + 1)];
}

/** Reads a price as people type it. Empty text is no price. */
export function readTypedAmount(text: string, locale: string): TypedAmount {
  if (text.trim() === '') return { ok: true, amount: null, currency: null };
  const { group, decimal } = separatorsOf(locale);
  const notANumber = refuse(`Enter a number, such as 24${decimal === ',' ? ',' : '.'}50`);
  // Normalizing would turn the ² of "10²" into a digit.
  if (text.length > LONGEST || /\p{No}/u.test(text)) return notANumber;

  // The dot of "Rs.499" belongs to the sign.
  const plain = inPlainCharacters(text).replace(/^(\p{L}{1,3})\./u, '$1 ');
  const [, before = '', digits, after = ''] = PARTS.exec(plain) ?? [];
  if (digits === undefined) return notANumber;
  if (/[-−–]/.test(before)) return refuse("An amount can't be negative");

  const [leading, trailing] = [currencyOf(before), currencyOf(after)];
  const [whole, fraction] = splitAtDecimal(digits, group);
  const wellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
  if (leading === undefined || trailing === undefined || !wellFormed) return notANumber;
  if (fraction.length > 2) return refuse('Use at most 2 decimals');

  const amount = Number(`0${whole.replace(/\D/g, '')}.${fraction}`);
  if (amount > LIMITS.price)
    return refuse(`The most is ${formatMoney(LIMITS.price, '', locale).trim()}`);
  return { ok: true, amount, currency: trailing ?? leading };
}
